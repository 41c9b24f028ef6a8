import {
  buildRoundSegments,
  buildSessionDetail,
  buildStructure,
  type RideOptions,
  type Segment,
} from '@/test/support/buildRecording';

import { analyzeInterval, analyzeSession } from '../analysis';

const analyzeRide = (options: RideOptions) => analyzeSession(buildSessionDetail(options));

describe('power drop-off', () => {
  const segments = buildRoundSegments([{ watts: 500 }, { watts: 450 }, { watts: 400 }]);

  it('is 10 % for rounds of 500, 450 and 400 W', () => {
    expect(analyzeRide({ structure: buildStructure(), segments }).powerDropOffPct).toBeCloseTo(10);
  });

  it('needs three completed work intervals', () => {
    const endedEarly = [...segments.slice(0, 4), { durationSec: 19 }];

    expect(analyzeRide({ structure: buildStructure(), segments: endedEarly }).powerDropOffPct).toBeNull();
  });
});

describe('fatigue index', () => {
  const structure = buildStructure({ rounds: 1, workSec: 30, restSec: 0 });
  const sprint = [
    { durationSec: 5, watts: 100 },
    { durationSec: 5, watts: 1000 },
    { durationSec: 20, watts: 600 },
  ];

  it('compares the peak with the lowest mean after it, not with the spin-up', () => {
    expect(analyzeRide({ structure, segments: sprint }).fatigueIndexPct).toBe(40);
  });

  it('smooths a one-second spike over 5 s', () => {
    const segments = [
      { durationSec: 1, watts: 1800 },
      { durationSec: 29, watts: 800 },
    ];

    expect(analyzeRide({ structure, segments }).fatigueIndexPct).toBe(20);
  });

  it.each([
    [14, null],
    [15, 0],
    [60, 0],
    [61, null],
  ])('of %i s at constant power is %s', (workSec, expected) => {
    const options = { structure: { ...structure, workSec }, segments: [{ durationSec: workSec }] };

    expect(analyzeRide(options).fatigueIndexPct).toBe(expected);
  });

  it('is null when a sample is missing', () => {
    const segments = [{ durationSec: 29 }, { durationSec: 1, watts: null }];

    expect(analyzeRide({ structure, segments }).fatigueIndexPct).toBeNull();
  });

  it('is null when the interval holds a pause', () => {
    const pauses = [{ atSec: 15, durationMs: 1000 }];

    expect(analyzeRide({ structure, segments: sprint, pauses }).fatigueIndexPct).toBeNull();
  });

  it('of a ride is the mean over its rounds', () => {
    const segments = [...sprint, { durationSec: 30 }];

    expect(analyzeRide({ structure: { ...structure, rounds: 2 }, segments }).fatigueIndexPct).toBe(20);
  });
});

describe('heart rate recovery', () => {
  const structure = buildStructure({ rounds: 1, restSec: 10, cooldownSec: 50 });
  const work = { durationSec: 20, hr: 170 };
  const segments = [work, { durationSec: 59, hr: 150 }, { durationSec: 1, hr: 138 }];

  it('is the fall over 60 s of rest and cool-down', () => {
    expect(analyzeRide({ structure, segments }).hrRecoveryBpm).toBe(32);
  });

  it('is null when the ride ends before 60 s', () => {
    expect(analyzeRide({ structure, segments: segments.slice(0, 2) }).hrRecoveryBpm).toBeNull();
  });

  it.each([
    [59, null],
    [60, 32],
  ])('with the next round after %i s is %s', (restSec, expected) => {
    expect(analyzeRide({ structure: buildStructure({ restSec }), segments }).hrRecoveryBpm).toBe(expected);
  });

  it('is null when a pause lengthened the rest', () => {
    expect(
      analyzeRide({ structure, segments, pauses: [{ atSec: 20, durationMs: 1000 }] }).hrRecoveryBpm,
    ).toBeNull();
  });

  it('is null without the later reading', () => {
    expect(analyzeRide({ structure, segments: [work, { durationSec: 60 }] }).hrRecoveryBpm).toBeNull();
  });

  it('belongs to the work interval and to the rest directly after it', () => {
    const detail = buildSessionDetail({ structure, segments });

    const recoveries = detail.intervals.map((interval) => analyzeInterval(detail, interval).hrRecoveryBpm);

    expect(recoveries).toEqual([32, 32, null]);
  });
});

describe('aerobic drift', () => {
  const steadyRide: Segment[] = [
    { durationSec: 600, hr: 140 },
    { durationSec: 600, hr: 147 },
  ];

  it('is 4.8 % for 200 W at 140 and then 147 bpm', () => {
    expect(analyzeRide({ segments: steadyRide }).aerobicDriftPct).toBeCloseTo(4.8, 1);
  });

  it('leaves out the warm-up and the cool-down', () => {
    const structure = buildStructure({
      rounds: 1,
      workSec: 1200,
      restSec: 0,
      warmupSec: 300,
      cooldownSec: 300,
    });
    const segments = [{ durationSec: 300, hr: 90 }, ...steadyRide, { durationSec: 300, watts: 40, hr: 120 }];

    expect(analyzeRide({ structure, segments }).aerobicDriftPct).toBeCloseTo(4.8, 1);
  });

  it('needs 20 minutes', () => {
    expect(analyzeRide({ segments: [{ durationSec: 1199, hr: 140 }] }).aerobicDriftPct).toBeNull();
  });

  it.each([
    [120, 0],
    [121, null],
  ])('with no heart rate in %i of 1,200 samples is %s', (gapSec, expected) => {
    const segments = [{ durationSec: gapSec }, { durationSec: 1200 - gapSec, hr: 140 }];

    expect(analyzeRide({ segments }).aerobicDriftPct).toBe(expected);
  });

  it('is null for a workout of several rounds', () => {
    const structure = buildStructure({ rounds: 2, workSec: 600, restSec: 0 });

    expect(analyzeRide({ structure, segments: steadyRide }).aerobicDriftPct).toBeNull();
  });
});
