import { getActiveSpans, getSampleTimesMs, hasPauseInside } from '../timeline';

const session = { startedAt: 100_000, activeSec: 3 };

describe('getSampleTimesMs', () => {
  it('times each sample at the end of its second', () => {
    expect(getSampleTimesMs({ session, pauses: [] })).toEqual([101_000, 102_000, 103_000]);
  });

  it('delays the samples after a pause by its length', () => {
    const pauses = [{ atSec: 2, durationMs: 30_500 }];

    expect(getSampleTimesMs({ session, pauses })).toEqual([101_000, 102_000, 133_500]);
  });
});

describe('getActiveSpans', () => {
  it('splits the ride at a pause', () => {
    expect(getActiveSpans({ session, pauses: [{ atSec: 2, durationMs: 5000 }] })).toEqual([
      { startSec: 0, durationSec: 2, startMs: 100_000, endMs: 102_000 },
      { startSec: 2, durationSec: 1, startMs: 107_000, endMs: 108_000 },
    ]);
  });

  it('returns no empty span for a pause before the first sample', () => {
    expect(getActiveSpans({ session, pauses: [{ atSec: 0, durationMs: 5000 }] })).toEqual([
      { startSec: 0, durationSec: 3, startMs: 105_000, endMs: 108_000 },
    ]);
  });
});

describe('hasPauseInside', () => {
  it.each([
    [10, false],
    [11, true],
    [19, true],
    [20, false],
  ])('for a pause before sample %i of the range [10, 20) is %s', (atSec, expected) => {
    expect(hasPauseInside({ startSec: 10, durationSec: 10 }, [{ atSec, durationMs: 1000 }])).toBe(expected);
  });
});
