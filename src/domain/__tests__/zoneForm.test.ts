import { DEFAULT_SETTINGS } from '../settings';
import { buildZone2FormValues, parseZone2Form } from '../zone2Form';
import { buildZoneFormValues, parseZoneForm } from '../zoneForm';

describe('parseZoneForm', () => {
  const parseWith = (changes) => parseZoneForm({ ...buildZoneFormValues(DEFAULT_SETTINGS), ...changes });

  it.each([100, 230])('accepts a max heart rate of %d', (maxHr) => {
    expect(parseWith({ maxHr: String(maxHr) }).data).toEqual({ maxHr, zoneUpperPct: [60, 70, 80, 90] });
  });

  it.each(['99', '231'])('rejects a max heart rate of %s', (maxHr) => {
    expect(parseWith({ maxHr })).toEqual({ data: null, errors: { maxHr: 'Enter 100 to 230 bpm' } });
  });

  it('accepts bounds from 1 to 99 percent, with decimals', () => {
    const { data } = parseWith({ zone1UpperPct: '1', zone2UpperPct: '72,5', zone4UpperPct: '99' });

    expect(data.zoneUpperPct).toEqual([1, 72.5, 80, 99]);
  });

  it.each([
    ['zone1UpperPct', '0.9'],
    ['zone4UpperPct', '99.1'],
  ])('rejects %s of %s', (name, text) => {
    expect(parseWith({ [name]: text }).errors).toEqual({ [name]: 'Enter 1 to 99%' });
  });

  it.each(['70', '65'])('rejects a bound of %s after one of 70', (zone3UpperPct) => {
    expect(parseWith({ zone3UpperPct })).toEqual({
      data: null,
      errors: { zone3UpperPct: 'Enter more than zone 2’s 70%' },
    });
  });

  it('rejects increasing percentages that round to one bpm', () => {
    expect(parseWith({ zone2UpperPct: '60.2' }).errors).toEqual({
      zone2UpperPct: expect.stringContaining('114 bpm'),
    });
  });

  it('accepts bounds that round to adjacent bpm', () => {
    expect(parseWith({ zone2UpperPct: '60.3' }).errors).toEqual({});
  });
});

describe('parseZone2Form', () => {
  const parseRange = (zone2LowBpm, zone2HighBpm) =>
    parseZone2Form({ isFollowingZones: false, zone2LowBpm, zone2HighBpm });

  it.each([
    [25, 250],
    [120, 121],
  ])('accepts %d to %d', (zone2LowBpm, zone2HighBpm) => {
    expect(parseRange(String(zone2LowBpm), String(zone2HighBpm)).data).toEqual({ zone2LowBpm, zone2HighBpm });
  });

  it('rejects bounds that no heart rate source reports', () => {
    expect(parseRange('24', '251').errors).toEqual({
      zone2LowBpm: 'Enter 25 to 250 bpm',
      zone2HighBpm: 'Enter 25 to 250 bpm',
    });
  });

  it.each(['120', '119'])('rejects a high bound of %s with a low bound of 120', (highBpm) => {
    expect(parseRange('120', highBpm).errors).toEqual({
      zone2HighBpm: 'Enter more than the low end, 120 bpm',
    });
  });

  it('does not compare the bounds while one is malformed', () => {
    expect(Object.keys(parseRange('abc', '130').errors)).toEqual(['zone2LowBpm']);
  });

  it('stores no bounds while it follows the zones', () => {
    expect(parseZone2Form(buildZone2FormValues(DEFAULT_SETTINGS)).data).toEqual({
      zone2LowBpm: null,
      zone2HighBpm: null,
    });
  });
});
