import { getWorkIntervals, isIntervalCompleted } from './score';
import type { Interval } from './session';
import { getMean } from './statistics';

export type RoundMetric = 'durationSec' | 'avgWatts' | 'avgHr' | 'avgRpm' | 'calories' | 'avgPaceSecPerKm';

export interface RoundComparison {
  value: number;
  otherMean: number;
}

/** A round with no bike data stores 0 or an interpolation as its calories, and neither was measured. */
function getMeasuredValue(interval: Interval, metric: RoundMetric): number | null {
  const isCounterMetric = metric === 'calories' || metric === 'avgPaceSecPerKm';
  return isCounterMetric && interval.avgWatts === null ? null : interval[metric];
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
  const value = getMeasuredValue(interval, metric);
  const otherMean = getMean(
    getWorkIntervals(intervals)
      .filter((other) => other.index !== interval.index && isIntervalCompleted(other))
      .map((other) => getMeasuredValue(other, metric))
      .filter((otherValue) => otherValue !== null),
  );
  return value === null || otherMean === null ? null : { value, otherMean };
}
