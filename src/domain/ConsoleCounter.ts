export const MAX_DISTANCE_RATE_M_PER_SEC = 40;
export const MAX_CALORIE_RATE_PER_SEC = 3;

/** The increase of a counter between two of its values. */
export interface CounterIncrease {
  amount: number;
  fromMs: number;
  toMs: number;
}

/** Turns the values of one console counter, which can reset or jump at any time, into increases. */
export class ConsoleCounter {
  private baseline: { value: number; timestampMs: number } | null = null;

  constructor(private readonly maxRatePerSec: number) {}

  /** Null when `value` is absent, or only sets a baseline: the first value, a decrease or a jump. */
  addValue(value: number | null, timestampMs: number): CounterIncrease | null {
    if (value === null) return null;
    const previous = this.baseline;
    this.baseline = { value, timestampMs };
    if (!previous) return null;

    const amount = value - previous.value;
    const elapsedSec = Math.max(1, (timestampMs - previous.timestampMs) / 1000);
    if (amount < 0 || amount > this.maxRatePerSec * elapsedSec) return null;
    return { amount, fromMs: previous.timestampMs, toMs: timestampMs };
  }

  clearBaseline(): void {
    this.baseline = null;
  }
}
