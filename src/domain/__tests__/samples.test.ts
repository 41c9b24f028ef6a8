import { buildSamples } from '@/test/support/buildRecording';

import { expireStaleSamples, getCounterDelta, interpolateCounters } from '../samples';

describe('interpolateCounters', () => {
  it('is linear across missing samples', () => {
    const samples = buildSamples([{ durationSec: 1 }, { durationSec: 2, watts: null }, { durationSec: 1 }]);

    expect(interpolateCounters(samples).distanceM).toEqual([0, 10, 20, 30, 40]);
  });

  it('rises from 0 when the first samples are missing', () => {
    const samples = buildSamples([{ durationSec: 2, watts: null }, { durationSec: 1 }]);

    expect(interpolateCounters(samples).distanceM).toEqual([0, 10, 20, 30]);
  });

  it('stays constant when the last samples are missing', () => {
    const samples = buildSamples([{ durationSec: 1 }, { durationSec: 2, watts: null }]);

    expect(interpolateCounters(samples).distanceM).toEqual([0, 10, 10, 10]);
  });

  it('rounds the interpolated calories', () => {
    const samples = buildSamples([{ durationSec: 3, watts: null }, { durationSec: 1 }]);

    expect(interpolateCounters(samples).calories).toEqual([0, 0, 1, 1, 1]);
  });
});

describe('expireStaleSamples', () => {
  const repeatedPacket = { durationSec: 4, caloriesPerSec: 0, metersPerSec: 0 };
  const dropout = { durationSec: 1, watts: null };
  const getFreshWatts = (segments) => expireStaleSamples(buildSamples(segments)).map(({ watts }) => watts);

  it('expires at most two repeated samples before a dropout', () => {
    expect(getFreshWatts([repeatedPacket, dropout])).toEqual([200, 200, null, null, null]);
  });

  it('keeps repeated samples that no dropout follows', () => {
    expect(getFreshWatts([repeatedPacket])).toEqual([200, 200, 200, 200]);
  });

  it('keeps the samples before a dropout whose counters still move', () => {
    expect(getFreshWatts([{ durationSec: 3 }, dropout])).toEqual([200, 200, 200, null]);
  });
});

describe('getCounterDelta', () => {
  it('throws for a range that passes the last sample', () => {
    expect(() => getCounterDelta([0, 1, 2], { startSec: 1, durationSec: 2 })).toThrow(RangeError);
  });
});
