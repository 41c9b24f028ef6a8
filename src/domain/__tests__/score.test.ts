import {
  buildBoundaries,
  buildRecording,
  buildRoundSegments,
  buildSessionDetail,
  buildStructure,
  type RideOptions,
} from '@/test/support/buildRecording';

import { buildIntervalPlan } from '../plan';
import { compareScores, getComparisonKey, getUnrankedReason } from '../score';
import type { IntervalBoundary, Score } from '../session';

describe('getUnrankedReason', () => {
  // Warm-up [0, 10), work [10, 30), rest [30, 40), work [40, 60), rest [60, 70), cool-down [70, 80).
  const structure = buildStructure({ rounds: 2, warmupSec: 10, cooldownSec: 10 });

  const getReason = (options: Partial<RideOptions>) =>
    getUnrankedReason(structure, buildRecording({ structure, segments: [{ durationSec: 80 }], ...options }));

  const changeStep = (stepIndex: number, changes: Partial<IntervalBoundary>) =>
    buildBoundaries(
      buildIntervalPlan(structure).map((step, index) =>
        index === stepIndex ? { ...step, ...changes } : step,
      ),
    );

  it.each([
    ['the warm-up', 0, null],
    ['a work interval', 1, 'incomplete'],
    ['a rest between rounds', 2, 'incomplete'],
    ['the last rest', 4, null],
    ['the cool-down', 5, null],
  ])('after a skip of %s (step %i) is %s', (_name, stepIndex, expected) => {
    expect(getReason({ boundaries: changeStep(stepIndex, { durationSec: 5, endReason: 'skip' }) })).toBe(
      expected,
    );
  });

  it('is incomplete when a rest was skipped before its first sample', () => {
    expect(getReason({ boundaries: changeStep(2, { durationSec: 0, endReason: 'skip' }) })).toBe(
      'incomplete',
    );
  });

  it('is incomplete when End cut the last work interval short', () => {
    expect(getReason({ boundaries: changeStep(3, { durationSec: 19, endReason: 'end' }).slice(0, 4) })).toBe(
      'incomplete',
    );
  });

  it('is incomplete when a round was never started', () => {
    expect(getReason({ boundaries: changeStep(0, {}).slice(0, 3) })).toBe('incomplete');
  });

  it.each([
    [10, null],
    [11, 'paused'],
    [59, 'paused'],
    [60, null],
  ])('with a pause before sample %i is %s', (atSec, expected) => {
    expect(getReason({ pauses: [{ atSec, durationMs: 1000 }] })).toBe(expected);
  });

  it.each([
    [3, 30, null],
    [4, 30, 'dropout'],
    [10, 0, null],
    [10, 60, null],
  ])('with %i missing samples from sample %i is %s', (gapSec, startSec, expected) => {
    const segments = [
      { durationSec: startSec },
      { durationSec: gapSec, watts: null },
      { durationSec: 80 - startSec - gapSec },
    ];

    expect(getReason({ segments })).toBe(expected);
  });
});

describe('the score', () => {
  function scoreGoalRide(isRoundDurationFixed: boolean, secondEndReason: 'goal' | 'time') {
    return buildSessionDetail({
      structure: buildStructure({
        rounds: 2,
        workSec: 60,
        restSec: 0,
        workCalorieGoal: 12,
        isRoundDurationFixed,
      }),
      segments: [{ durationSec: 100 }],
      boundaries: buildBoundaries([
        { kind: 'work', round: 1, durationSec: 40, endReason: 'goal' },
        { kind: 'work', round: 2, durationSec: 60, endReason: secondEndReason },
      ]),
    }).session.score;
  }

  it('of a timed workout is its work calories, then its work energy', () => {
    const segments = buildRoundSegments([500, 450, 400].map((watts) => ({ watts, caloriesPerSec: 0.5 })));

    const { score } = buildSessionDetail({ structure: buildStructure(), segments }).session;

    expect(score).toEqual({ kind: 'calories', value: 30, tiebreak: 27_000 });
  });

  it('of a calorie goal is the total work time', () => {
    expect(scoreGoalRide(false, 'goal')).toEqual({ kind: 'time', value: 100, tiebreak: 0 });
  });

  it('of a calorie goal is null when a round missed the goal', () => {
    expect(scoreGoalRide(false, 'time')).toBeNull();
  });

  it('of an EMOM is the rounds made, then the total work time', () => {
    expect(scoreGoalRide(true, 'time')).toEqual({ kind: 'rounds', value: 1, tiebreak: 100 });
  });

  it('of a free ride is null', () => {
    expect(buildSessionDetail({ segments: [{ durationSec: 90 }] }).session.score).toBeNull();
  });
});

describe('compareScores', () => {
  it.each<[string, Score['kind'], [number, number], [number, number]]>([
    ['more calories', 'calories', [31, 0], [30, 9000]],
    ['more energy at equal calories', 'calories', [30, 9001], [30, 9000]],
    ['less time', 'time', [99, 0], [100, 0]],
    ['more rounds', 'rounds', [10, 500], [9, 300]],
    ['less time at equal rounds', 'rounds', [10, 299], [10, 300]],
  ])('ranks %s higher', (_name, kind, [value, tiebreak], [otherValue, otherTiebreak]) => {
    expect(
      compareScores({ kind, value, tiebreak }, { kind, value: otherValue, tiebreak: otherTiebreak }),
    ).toBeGreaterThan(0);
  });

  it('returns 0 for equal scores', () => {
    const score: Score = { kind: 'time', value: 100, tiebreak: 0 };

    expect(compareScores(score, score)).toBe(0);
  });
});

describe('getComparisonKey', () => {
  const baseKey = getComparisonKey(buildStructure());

  it.each([{ warmupSec: 60 }, { cooldownSec: 60 }, { targetWatts: 300 }])('ignores %j', (changes) => {
    expect(getComparisonKey(buildStructure(changes))).toBe(baseKey);
  });

  it.each([
    { rounds: 4 },
    { workSec: 21 },
    { restSec: 0 },
    { workCalorieGoal: 5 },
    { isRoundDurationFixed: true },
  ])('changes with %j', (changes) => {
    expect(getComparisonKey(buildStructure(changes))).not.toBe(baseKey);
  });
});
