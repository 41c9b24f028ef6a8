import { buildSamples } from '@/test/support/buildRecording';

import { getCounterDelta, interpolateCounters } from '../samples';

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

describe('getCounterDelta', () => {
  it('throws for a range that passes the last sample', () => {
    expect(() => getCounterDelta([0, 1, 2], { startSec: 1, durationSec: 2 })).toThrow(RangeError);
  });
});
