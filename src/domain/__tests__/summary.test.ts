import fc from 'fast-check';

import {
  buildBoundaries,
  buildRoundSegments,
  buildSessionDetail,
  buildStructure,
  RIDE_START_MS,
  type RideOptions,
} from '@/test/support/buildRecording';

import { getSum } from '../statistics';

const summarizeRide = (options: RideOptions) => buildSessionDetail(options).session;

const summarizeRounds = (roundWatts: (number | null)[], structure = buildStructure()) =>
  summarizeRide({ structure, segments: buildRoundSegments(roundWatts.map((watts) => ({ watts }))) });

describe('averages and maxima', () => {
  it('counts 0 W and 0 rpm', () => {
    const session = summarizeRide({ segments: [{ durationSec: 10 }, { durationSec: 10, watts: 0, rpm: 0 }] });

    expect(session).toMatchObject({ avgWatts: 100, maxWatts: 200, avgRpm: 30, maxRpm: 60 });
  });

  it('leaves out missing samples', () => {
    const session = summarizeRide({ segments: [{ durationSec: 10 }, { durationSec: 10, watts: null }] });

    expect(session).toMatchObject({ avgWatts: 200, avgRpm: 60 });
  });

  it('returns null avgHr when no sample has a heart rate', () => {
    expect(summarizeRide({ segments: [{ durationSec: 10 }] })).toMatchObject({ avgHr: null, maxHr: null });
  });

  it('rounds avgHr', () => {
    const segments = [
      { durationSec: 1, hr: 140 },
      { durationSec: 2, hr: 141 },
    ];

    expect(summarizeRide({ segments }).avgHr).toBe(141);
  });

  it('returns totals of 0 for a ride with no samples', () => {
    expect(summarizeRide({ segments: [] })).toMatchObject({
      activeSec: 0,
      calories: 0,
      distanceM: 0,
      avgWatts: null,
    });
  });

  it('takes avgWorkWatts from the work samples alone', () => {
    expect(summarizeRounds([500, 450, 400]).avgWorkWatts).toBe(450);
  });

  it('takes wattsPerBpm from the samples that have both values', () => {
    const segments = [
      { durationSec: 10, watts: 210, hr: 140 },
      { durationSec: 10, watts: 900 },
      { durationSec: 10, watts: null, hr: 90 },
    ];

    expect(summarizeRide({ segments }).wattsPerBpm).toBe(1.5);
  });
});

describe('time in ranges', () => {
  const segments = [113, 114, 133, 134, 152, 171, 172].map((hr) => ({ durationSec: 1, hr }));

  it('counts a zone bound in the zone below it', () => {
    expect(summarizeRide({ segments }).timeInZoneSec).toEqual([2, 1, 2, 1, 1]);
  });

  it('counts both Zone 2 bounds as in zone', () => {
    expect(summarizeRide({ mode: 'zone2', segments }).timeInZone2Sec).toBe(2);
  });

  it('has a null timeInZone2Sec when no sample has a heart rate', () => {
    expect(summarizeRide({ mode: 'zone2', segments: [{ durationSec: 10 }] }).timeInZone2Sec).toBeNull();
  });

  it('has no timeInZone2Sec outside Zone 2 mode', () => {
    expect(summarizeRide({ segments }).timeInZone2Sec).toBeNull();
  });

  it('counts the work seconds within tolerance of the target', () => {
    expect(summarizeRounds([52, 53, null], buildStructure({ targetWatts: 50 })).timeOnTargetSec).toBe(20);
  });

  it('has a null timeOnTargetSec when no work sample has watts', () => {
    expect(
      summarizeRounds([null, null, null], buildStructure({ targetWatts: 50 })).timeOnTargetSec,
    ).toBeNull();
  });
});

describe('pauses', () => {
  const segments = [{ durationSec: 60 }];

  it('adds a pause to pausedSec and endedAt', () => {
    const session = summarizeRide({ segments, pauses: [{ atSec: 30, durationMs: 12_400 }] });

    expect(session).toMatchObject({ activeSec: 60, pausedSec: 12, endedAt: RIDE_START_MS + 72_400 });
  });

  it('does not count a pause with no sample after it', () => {
    const session = summarizeRide({ segments, pauses: [{ atSec: 60, durationMs: 12_000 }] });

    expect(session).toMatchObject({ pausedSec: 0, endedAt: RIDE_START_MS + 60_000 });
  });

  it('merges pauses that no sample separates', () => {
    const pauses = [
      { atSec: 30, durationMs: 1000 },
      { atSec: 30, durationMs: 2000 },
    ];

    expect(buildSessionDetail({ segments, pauses }).pauses).toEqual([{ atSec: 30, durationMs: 3000 }]);
  });
});

describe('consistency', () => {
  it('is 100 minus the population coefficient of variation', () => {
    expect(summarizeRounds([500, 450, 400]).consistencyPct).toBeCloseTo(90.93, 2);
  });

  it('is not below 0', () => {
    expect(summarizeRounds([900, 0, 0]).consistencyPct).toBe(0);
  });

  it('needs two work intervals that have power', () => {
    expect(summarizeRounds([500, null, null]).consistencyPct).toBeNull();
  });

  it('is null when every round is at 0 W', () => {
    expect(summarizeRounds([0, 0, 0]).consistencyPct).toBeNull();
  });

  it.each([
    [4, null],
    [5, 100],
  ])('with a second work interval of %i s is %s', (durationSec, expected) => {
    const boundaries = buildBoundaries([
      { kind: 'work', round: 1, durationSec: 20 },
      { kind: 'work', round: 2, durationSec, endReason: 'end' },
    ]);

    const session = summarizeRide({
      structure: buildStructure(),
      boundaries,
      segments: [{ durationSec: 20 + durationSec }],
    });

    expect(session.consistencyPct).toBe(expected);
  });
});

describe('intervals', () => {
  const structure = buildStructure();

  it('spreads the distance of a dropout over the intervals that it spans', () => {
    const segments = [{ durationSec: 15 }, { durationSec: 20, watts: null }, { durationSec: 55 }];

    const { intervals } = buildSessionDetail({ structure, segments });

    expect(intervals.map((interval) => interval.distanceM)).toEqual([200, 100, 200, 100, 200, 100]);
  });

  it('takes pace from the duration and the distance', () => {
    const { intervals } = buildSessionDetail({
      structure,
      segments: [{ durationSec: 90, metersPerSec: 12.5 }],
    });

    expect(intervals[0]?.avgPaceSecPerKm).toBe(80);
  });

  it('has no pace without distance', () => {
    const { intervals } = buildSessionDetail({ structure, segments: [{ durationSec: 90, metersPerSec: 0 }] });

    expect(intervals[0]?.avgPaceSecPerKm).toBeNull();
  });

  it('omits a step that was skipped before its first sample', () => {
    const boundaries = buildBoundaries([
      { kind: 'warmup', round: 0, durationSec: 0, endReason: 'skip' },
      { kind: 'work', round: 1, durationSec: 20 },
    ]);

    const { intervals } = buildSessionDetail({ structure, boundaries, segments: [{ durationSec: 20 }] });

    expect(intervals).toMatchObject([{ index: 0, kind: 'work' }]);
  });

  it('closes the intervals at the last sample', () => {
    const { intervals } = buildSessionDetail({ structure, segments: [{ durationSec: 25 }] });

    expect(intervals).toMatchObject([
      { durationSec: 20, endReason: 'time' },
      { durationSec: 5, endReason: 'end' },
    ]);
  });

  it('sums to the totals of the ride', () => {
    const segment = fc.record({
      durationSec: fc.integer({ min: 1, max: 15 }),
      watts: fc.option(fc.integer({ min: 0, max: 1500 }), { freq: 3 }),
      caloriesPerSec: fc.integer({ min: 0, max: 200 }).map((hundredths) => hundredths / 100),
      metersPerSec: fc.integer({ min: 0, max: 20 }),
    });

    fc.assert(
      fc.property(fc.array(segment, { maxLength: 20 }), (segments) => {
        const { session, intervals } = buildSessionDetail({
          structure: buildStructure({ rounds: 10 }),
          segments,
        });

        expect(getSum(intervals.map((interval) => interval.durationSec))).toBe(session.activeSec);
        expect(getSum(intervals.map((interval) => interval.calories))).toBe(session.calories);
        expect(getSum(intervals.map((interval) => interval.distanceM))).toBeCloseTo(session.distanceM, 6);
      }),
    );
  });
});
