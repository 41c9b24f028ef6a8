import { getWorkIntervals, isIntervalCompleted } from './score';
import type { Interval } from './session';
import { getMean } from './statistics';

export type RoundMetric = 'durationSec' | 'avgWatts' | 'avgHr' | 'avgRpm' | 'calories' | 'avgPaceSecPerKm';

export interface RoundComparison {
  value: number;
  otherMean: number;
}

/**
 * `metric` of `interval` beside its mean over the ride's other completed work intervals.
 * Null when either side has no value.
 */
export function compareWithOtherRounds(
  interval: Interval,
  intervals: readonly Interval[],
  metric: RoundMetric,
): RoundComparison | null {
  const value = interval[metric];
  const otherMean = getMean(
    getWorkIntervals(intervals)
      .filter((other) => other.index !== interval.index && isIntervalCompleted(other))
      .map((other) => other[metric])
      .filter((otherValue) => otherValue !== null),
  );
  return value === null || otherMean === null ? null : { value, otherMean };
}
