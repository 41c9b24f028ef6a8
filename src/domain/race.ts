import { getCounterDelta, interpolateCounters, type Counter, type SampleRange } from './samples';
import { getScoreKind, getWorkIntervals } from './score';
import type { Score, SessionDetail } from './session';
import type { WorkoutStructure } from './workout';

/** Calories arrive as whole numbers, so the rate over a shorter time is mostly rounding error. */
const MIN_PROJECTION_SEC = 5;

/** A work interval, or the part of it that has been ridden. */
export interface RoundProgress {
  round: number;
  durationSec: number;
  calories: number;
}

export interface RoundResult extends RoundProgress {
  avgWatts: number | null;
}

/** The ranked attempt that a ride is raced against. */
export interface RaceReference {
  score: Score | null;
  calories: Counter;
  /** Index n is round n + 1. */
  workRanges: readonly SampleRange[];
}

export function buildRaceReference({ session, samples, intervals }: SessionDetail): RaceReference {
  return {
    score: session.score,
    calories: interpolateCounters(samples).calories,
    workRanges: getWorkIntervals(intervals),
  };
}

/** Negative when the rider is behind `reference` at the same second of the same round. */
export function getCaloriesAhead(reference: RaceReference, progress: RoundProgress): number | null {
  const workRange = reference.workRanges[progress.round - 1];
  if (!workRange) return null;
  const durationSec = Math.min(progress.durationSec, workRange.durationSec);
  return progress.calories - getCounterDelta(reference.calories, { ...workRange, durationSec });
}

/** The score of a one-round workout if the rate so far holds. Null for any other workout. */
export function projectScore(structure: WorkoutStructure, progress: RoundProgress): Score | null {
  const { calories, durationSec } = progress;
  const kind = getScoreKind(structure);
  if (structure.rounds > 1 || kind === 'rounds' || durationSec < MIN_PROJECTION_SEC || calories === 0) {
    return null;
  }
  const caloriesPerSec = calories / durationSec;
  const { workCalorieGoal, workSec } = structure;
  const value = workCalorieGoal === null ? workSec * caloriesPerSec : workCalorieGoal / caloriesPerSec;
  return { kind, value: Math.round(value), tiebreak: 0 };
}
