import { BIKE_READING_MAX_AGE_MS } from './readings';
import type { IntervalBoundary, Sample } from './session';

/** After its first sample, a bike reading fills this many more before it expires. */
const MAX_STALE_SAMPLE_COUNT = BIKE_READING_MAX_AGE_MS / 1000 - 1;

const BIKE_FIELDS = ['watts', 'rpm', 'calories', 'distanceM'] as const;

export type SampleRange = Pick<IntervalBoundary, 'startSec' | 'durationSec'>;

/** Index n holds the cumulative value after n seconds: index 0 is 0, and `samples[n]` is at n + 1. */
export type Counter = readonly number[];

export interface Counters {
  /** Rounded, so that the deltas of adjacent ranges sum to the total. */
  calories: Counter;
  distanceM: Counter;
}

export function isSampleMissing(sample: Sample): boolean {
  return sample.watts === null && sample.rpm === null;
}

/**
 * Marks as missing the samples at the start of each dropout that only repeat the last packet. They prolong its
 * watts, and their constant counters shift calories into the missing samples that follow.
 */
export function expireStaleSamples(samples: readonly Sample[]): Sample[] {
  const freshSamples = [...samples];
  for (const [missingIndex, missingSample] of samples.entries()) {
    if (!isSampleMissing(missingSample)) continue;
    for (let index = missingIndex - 1; index >= missingIndex - MAX_STALE_SAMPLE_COUNT; index -= 1) {
      const sample = samples[index];
      const previous = samples[index - 1];
      if (!sample || !previous || BIKE_FIELDS.some((field) => sample[field] !== previous[field])) break;
      freshSamples[index] = { ...sample, watts: null, rpm: null, calories: null, distanceM: null };
    }
  }
  return freshSamples;
}

export function getRangeEndSec(range: SampleRange): number {
  return range.startSec + range.durationSec;
}

export function sliceSamples(samples: readonly Sample[], range: SampleRange): Sample[] {
  return samples.slice(range.startSec, getRangeEndSec(range));
}

/** The values of `field` in the samples that have one. */
export function getSampleValues(samples: readonly Sample[], field: 'watts' | 'rpm' | 'hr'): number[] {
  return samples.map((sample) => sample[field]).filter((value) => value !== null);
}

/** The counter `field`, linear across missing samples and constant after the last reading. */
export function interpolateCounter(samples: readonly Sample[], field: keyof Counters): Counter {
  const counter = [0];
  let previousValue = 0;
  let gapLength = 0;
  for (const { [field]: value } of samples) {
    if (value === null) {
      gapLength += 1;
      continue;
    }
    for (let step = 1; step <= gapLength; step += 1) {
      counter.push(previousValue + ((value - previousValue) * step) / (gapLength + 1));
    }
    counter.push(value);
    previousValue = value;
    gapLength = 0;
  }
  return counter.concat(new Array<number>(gapLength).fill(previousValue));
}

export function interpolateCounters(samples: readonly Sample[]): Counters {
  return {
    calories: interpolateCounter(samples, 'calories').map(Math.round),
    distanceM: interpolateCounter(samples, 'distanceM'),
  };
}

/** The increase of `counter` over `range`. Throws a RangeError when `range` lies outside the samples. */
export function getCounterDelta(counter: Counter, range: SampleRange): number {
  const startValue = counter[range.startSec];
  const endValue = counter[getRangeEndSec(range)];
  if (startValue === undefined || endValue === undefined) {
    throw new RangeError(
      `range must lie in [0, ${counter.length - 1}], received [${range.startSec}, ${getRangeEndSec(range)}]`,
    );
  }
  return endValue - startValue;
}
