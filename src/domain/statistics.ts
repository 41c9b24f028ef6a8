export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : getSum(values) / values.length;
}

/** Unlike `Math.max(...values)`, accepts more values than the call stack holds. */
export function getMaximum(values: readonly number[]): number | null {
  return values.length === 0 ? null : values.reduce((maximum, value) => Math.max(maximum, value));
}

/** Index n holds the sum of the first n values. */
export function getPrefixSums(values: readonly number[]): number[] {
  let sum = 0;
  return [0].concat(values.map((value) => (sum += value)));
}
