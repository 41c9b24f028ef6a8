import {
  getCounterDelta,
  getRangeEndSec,
  getSampleValues,
  isSampleMissing,
  sliceSamples,
  type Counter,
} from './samples';
import type { IntervalBoundary, Recording, Sample, Score } from './session';
import { getSum } from './statistics';
import { hasPauseInside } from './timeline';
import type { WorkoutStructure } from './workout';

const MAX_RANKED_GAP_SEC = 3;

/** 1 where a higher number wins, -1 where a lower one does. */
export const SCORE_DIRECTIONS: Record<Score['kind'], { value: 1 | -1; tiebreak: 1 | -1 }> = {
  calories: { value: 1, tiebreak: 1 },
  time: { value: -1, tiebreak: -1 },
  rounds: { value: 1, tiebreak: -1 },
};

export type UnrankedReason = 'incomplete' | 'paused' | 'dropout' | 'goalMissed';

type Attempt = Omit<Recording, 'setup'>;

/** Attempts at structures with equal keys are comparable. */
export function getComparisonKey(structure: WorkoutStructure): string {
  const { rounds, workSec, restSec, workCalorieGoal, isRoundDurationFixed } = structure;
  return [rounds, workSec, restSec, workCalorieGoal ?? 0, Number(isRoundDurationFixed)].join(':');
}

export function getScoreKind(structure: WorkoutStructure): Score['kind'] {
  if (structure.workCalorieGoal === null) return 'calories';
  return structure.isRoundDurationFixed ? 'rounds' : 'time';
}

export function isIntervalCompleted({ endReason }: IntervalBoundary): boolean {
  return endReason === 'time' || endReason === 'goal';
}

export function isGoalReached({ endReason }: IntervalBoundary): boolean {
  return endReason === 'goal';
}

export function getWorkIntervals<Item extends Pick<IntervalBoundary, 'kind'>>(
  intervals: readonly Item[],
): Item[] {
  return intervals.filter((interval) => interval.kind === 'work');
}

function hasDropout(samples: readonly Sample[]): boolean {
  let gapSec = 0;
  return samples.some((sample) => {
    gapSec = isSampleMissing(sample) ? gapSec + 1 : 0;
    return gapSec > MAX_RANKED_GAP_SEC;
  });
}

/** Why `attempt` has no score, or null when it has one. */
export function getUnrankedReason(structure: WorkoutStructure, attempt: Attempt): UnrankedReason | null {
  const { boundaries, pauses, samples } = attempt;
  const workIntervals = getWorkIntervals(boundaries);
  const innerRests = boundaries.filter(({ kind, round }) => kind === 'rest' && round < structure.rounds);
  const firstWork = workIntervals[0];
  const lastWork = workIntervals[structure.rounds - 1];
  if (!firstWork || !lastWork || ![...workIntervals, ...innerRests].every(isIntervalCompleted)) {
    return 'incomplete';
  }

  const range = { startSec: firstWork.startSec, durationSec: getRangeEndSec(lastWork) - firstWork.startSec };
  if (hasPauseInside(range, pauses)) return 'paused';
  if (hasDropout(sliceSamples(samples, range))) return 'dropout';
  return getScoreKind(structure) === 'time' && !workIntervals.every(isGoalReached) ? 'goalMissed' : null;
}

/** Null unless `attempt` is ranked. `calories` is its interpolated calorie counter. */
export function getScore(structure: WorkoutStructure, attempt: Attempt, calories: Counter): Score | null {
  if (getUnrankedReason(structure, attempt) !== null) return null;

  const kind = getScoreKind(structure);
  const workIntervals = getWorkIntervals(attempt.boundaries);
  const workSec = getSum(workIntervals.map((interval) => interval.durationSec));
  switch (kind) {
    case 'time':
      return { kind, value: workSec, tiebreak: 0 };
    case 'rounds':
      return { kind, value: workIntervals.filter(isGoalReached).length, tiebreak: workSec };
    case 'calories': {
      const workSamples = workIntervals.flatMap((interval) => sliceSamples(attempt.samples, interval));
      return {
        kind,
        value: getSum(workIntervals.map((interval) => getCounterDelta(calories, interval))),
        tiebreak: getSum(getSampleValues(workSamples, 'watts')),
      };
    }
  }
}

/** Positive when `score` beats `other`, negative when it loses, and 0 for a tie. Both are of one kind. */
export function compareScores(score: Score, other: Score): number {
  const direction = SCORE_DIRECTIONS[score.kind];
  return (
    direction.value * (score.value - other.value) ||
    direction.tiebreak * (score.tiebreak - other.tiebreak) ||
    0
  );
}
