import {
  expireStaleSamples,
  getRangeEndSec,
  interpolateCounter,
  type Counter,
  type SampleRange,
} from './samples';
import type { Best, Sample } from './session';
import { getPrefixSums } from './statistics';

export const BEST_KINDS: readonly Best['kind'][] = ['power', 'calories', 'time'];

/** The sizes of each kind of `Best`, ascending: seconds for `power` and `calories`, kcal for `time`. */
export const BEST_SIZES: Record<Best['kind'], readonly number[]> = {
  power: [5, 10, 30, 60, 240, 600, 1200, 3600],
  calories: [60, 600],
  time: [50, 100],
};

export function isLowerBetter(kind: Best['kind']): boolean {
  return kind === 'time';
}

/** `best` and `other` have the same kind and size. */
export function isBetterBest(best: Best, other: Best): boolean {
  return isLowerBetter(best.kind) ? best.value < other.value : best.value > other.value;
}

/** Returns -Infinity when no span is as long as `windowSec`. */
function findLargestIncrease(counter: Counter, spans: readonly SampleRange[], windowSec: number) {
  let largest = -Infinity;
  for (const span of spans) {
    const spanEndSec = getRangeEndSec(span);
    for (let endSec = span.startSec + windowSec; endSec <= spanEndSec; endSec += 1) {
      largest = Math.max(largest, (counter[endSec] ?? 0) - (counter[endSec - windowSec] ?? 0));
    }
  }
  return largest;
}

/** Returns Infinity when `counter` rises by `increase` in no span. */
function findShortestDurationSec(counter: Counter, spans: readonly SampleRange[], increase: number) {
  let shortestSec = Infinity;
  for (const span of spans) {
    const spanEndSec = getRangeEndSec(span);
    // The counter never decreases, so both ends of the window only move forward.
    let startSec = span.startSec;
    for (let endSec = startSec + 1; endSec <= spanEndSec; endSec += 1) {
      for (; (counter[endSec] ?? 0) - (counter[startSec] ?? 0) >= increase; startSec += 1) {
        shortestSec = Math.min(shortestSec, endSec - startSec);
      }
    }
  }
  return shortestSec;
}

/**
 * The ride's best efforts, ordered by kind and size. Each window lies inside one of `spans`, and a missing
 * or stale sample counts as 0 W.
 */
export function findBests(samples: readonly Sample[], spans: readonly SampleRange[]): Best[] {
  const freshSamples = expireStaleSamples(samples);
  const energyJ = getPrefixSums(freshSamples.map((sample) => sample.watts ?? 0));
  const calories = interpolateCounter(freshSamples, 'calories');

  const listBests = (kind: Best['kind'], findValue: (size: number) => number) =>
    BEST_SIZES[kind]
      .map((size) => ({ kind, size, value: findValue(size) }))
      .filter((best) => Number.isFinite(best.value));

  return [
    // Rounded down, because a fraction from interpolation must not make a record.
    ...listBests('calories', (windowSec) => Math.floor(findLargestIncrease(calories, spans, windowSec))),
    ...listBests('power', (windowSec) => findLargestIncrease(energyJ, spans, windowSec) / windowSec),
    ...listBests('time', (goalCalories) => findShortestDurationSec(calories, spans, goalCalories)),
  ];
}
