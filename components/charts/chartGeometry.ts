import { scaleLinear } from 'd3-scale';

import { formatDuration, formatNumber } from '@/src/utils/format';

import type { ChartAxis, ChartPoint, ChartTick, Domain } from './chartTypes';

/** More points than this cannot be told apart on a phone. */
const MAX_POINT_COUNT = 600;
const MAX_ELAPSED_TICK_COUNT = 5;
const ELAPSED_TICK_STEPS_SEC = [
  1, 2, 5, 10, 15, 30, 60, 120, 180, 300, 600, 900, 1200, 1800, 3600, 7200, 10_800,
];

/** The lowest and the highest point of `bucket` in their order, or its first gap when it has no value. */
function selectExtremePoints(bucket: readonly ChartPoint[]): ChartPoint[] {
  let lowest: ChartPoint | undefined;
  let highest: ChartPoint | undefined;
  for (const point of bucket) {
    if (point.y === null) continue;
    if (point.y < (lowest?.y ?? Infinity)) lowest = point;
    if (point.y > (highest?.y ?? -Infinity)) highest = point;
  }
  if (!lowest || !highest) return bucket.slice(0, 1);
  return [...new Set([lowest, highest])].sort((first, second) => first.x - second.x);
}

/** Reduces `points` to at most `MAX_POINT_COUNT`. Peaks, troughs and gaps wider than two buckets are kept. */
export function downsamplePoints(points: readonly ChartPoint[]): readonly ChartPoint[] {
  if (points.length <= MAX_POINT_COUNT) return points;
  const bucketSize = Math.ceil(points.length / (MAX_POINT_COUNT / 2));
  const keptPoints: ChartPoint[] = [];
  for (let start = 0; start < points.length; start += bucketSize) {
    keptPoints.push(...selectExtremePoints(points.slice(start, start + bucketSize)));
  }
  return keptPoints;
}

/** The lowest and the highest value, or null when `points` has none. */
export function getValueExtent(points: readonly ChartPoint[]): Domain | null {
  const values = points.flatMap(({ y }) => (y === null ? [] : [y]));
  return values.length > 0 ? [Math.min(...values), Math.max(...values)] : null;
}

/** An axis over `domain`, with about `tickCount` round ticks. */
export function buildValueAxis(domain: Domain, tickCount = 3, fractionDigits = 0): ChartAxis {
  const values = scaleLinear().domain(domain).ticks(tickCount);
  return { domain, ticks: values.map((value) => ({ value, label: formatNumber(value, fractionDigits) })) };
}

/** An axis of ride time, with ticks at round durations. */
export function buildElapsedAxis(domain: Domain): ChartAxis {
  const [startSec, endSec] = domain;
  const minStepSec = (endSec - startSec) / (MAX_ELAPSED_TICK_COUNT - 1);
  const stepSec =
    ELAPSED_TICK_STEPS_SEC.find((step) => step >= minStepSec) ?? Math.ceil(minStepSec / 3600) * 3600;
  const ticks: ChartTick[] = [];
  for (let value = Math.ceil(startSec / stepSec) * stepSec; value <= endSec; value += stepSec) {
    ticks.push({ value, label: formatDuration(value) });
  }
  return { domain, ticks };
}

/** Drops each tick that `getPosition` puts closer than `minGap` to the one kept before it. */
export function selectSpacedTicks(
  ticks: readonly ChartTick[],
  getPosition: (value: number) => number,
  minGap: number,
): ChartTick[] {
  const keptTicks: ChartTick[] = [];
  for (const tick of ticks) {
    const previous = keptTicks.at(-1);
    if (!previous || Math.abs(getPosition(tick.value) - getPosition(previous.value)) >= minGap)
      keptTicks.push(tick);
  }
  return keptTicks;
}
