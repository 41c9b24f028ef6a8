import { getCounterDelta, getRangeEndSec, type Counter, type SampleRange } from './samples';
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

function findLargestIncrease(counter: Counter, spans: readonly SampleRange[], windowSec: number) {
  let largest: number | null = null;
  for (const span of spans) {
    const window = { startSec: span.startSec, durationSec: windowSec };
    for (; getRangeEndSec(window) <= getRangeEndSec(span); window.startSec += 1) {
      largest = Math.max(largest ?? 0, getCounterDelta(counter, window));
    }
  }
  return largest;
}

function findShortestDurationSec(counter: Counter, spans: readonly SampleRange[], increase: number) {
  let shortestSec: number | null = null;
  for (const span of spans) {
    // The counter never decreases, so both ends of the window only move forward.
    const window = { startSec: span.startSec, durationSec: 1 };
    while (getRangeEndSec(window) <= getRangeEndSec(span)) {
      if (getCounterDelta(counter, window) >= increase) {
        shortestSec = Math.min(shortestSec ?? Infinity, window.durationSec);
        window.startSec += 1;
        window.durationSec -= 1;
      } else {
        window.durationSec += 1;
      }
    }
  }
  return shortestSec;
}

/**
 * The ride's best efforts, ordered by kind and size. Each window lies inside one of `spans`, and a missing
 * sample counts as 0 W.
 */
export function findBests(
  samples: readonly Sample[],
  calories: Counter,
  spans: readonly SampleRange[],
): Best[] {
  const energyJ = getPrefixSums(samples.map((sample) => sample.watts ?? 0));
  const findBestWatts = (windowSec: number) => {
    const windowEnergyJ = findLargestIncrease(energyJ, spans, windowSec);
    return windowEnergyJ === null ? null : windowEnergyJ / windowSec;
  };
  const listBests = (kind: Best['kind'], findValue: (size: number) => number | null) =>
    BEST_SIZES[kind].flatMap((size) => {
      const value = findValue(size);
      return value === null ? [] : [{ kind, size, value }];
    });

  return [
    ...listBests('calories', (windowSec) => findLargestIncrease(calories, spans, windowSec)),
    ...listBests('power', findBestWatts),
    ...listBests('time', (goalCalories) => findShortestDurationSec(calories, spans, goalCalories)),
  ];
}
