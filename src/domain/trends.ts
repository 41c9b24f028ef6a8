import { startOfDay } from 'date-fns/startOfDay';
import { subMonths } from 'date-fns/subMonths';

import type { ListedRide } from './history';
import type { Session, SessionMode } from './session';
import { getSum } from './statistics';

export type TrendMetric = 'avgWatts' | 'avgWorkWatts' | 'avgHr' | 'consistencyPct' | 'wattsPerBpm';

export type TrendRide = Pick<ListedRide, 'id' | 'workoutKey' | 'startedAt'> & Pick<Session, TrendMetric>;

/** How many months a trend looks back. */
export type TrendRange = 1 | 3 | 12 | 'all';

export interface TrendValue {
  /** Epoch milliseconds. */
  timeMs: number;
  value: number;
}

export interface TrendPoint extends TrendValue {
  sessionId: string;
}

/** The mean of a trend's first `rideCount` rides, and of its last `rideCount`. */
export interface TrendChange {
  firstMean: number;
  lastMean: number;
  rideCount: number;
}

/** The share of a trend's rides that each end of its change averages, so that one bad day does not decide it. */
const CHANGE_RIDE_SHARE = 0.25;

const METRICS_BY_MODE: Record<SessionMode | 'all', readonly TrendMetric[]> = {
  all: ['avgWatts', 'avgHr', 'consistencyPct'],
  // Work watts lead, because a skipped cool-down raises the average watts.
  interval: ['avgWorkWatts', 'avgHr', 'consistencyPct', 'avgWatts'],
  zone2: ['wattsPerBpm', 'avgWatts', 'avgHr'],
  free: ['avgWatts', 'avgHr'],
};

/** The metrics to chart for rides of `mode`, the most telling first. */
export function listTrendMetrics(mode: SessionMode | 'all'): readonly TrendMetric[] {
  return METRICS_BY_MODE[mode];
}

/** The rides from the local midnight `range` months before `nowMs`. */
export function selectRidesInRange(rides: readonly TrendRide[], range: TrendRange, nowMs: number) {
  if (range === 'all') return rides;
  const startMs = startOfDay(subMonths(nowMs, range)).getTime();
  return rides.filter((ride) => ride.startedAt >= startMs);
}

/** A ride without the value is left out. */
export function listTrendPoints(rides: readonly TrendRide[], metric: TrendMetric): TrendPoint[] {
  const points: TrendPoint[] = [];
  for (const ride of rides) {
    const value = ride[metric];
    if (value !== null) points.push({ sessionId: ride.id, timeMs: ride.startedAt, value });
  }
  return points;
}

function getMeanPoint(points: readonly TrendValue[]): TrendValue {
  return {
    timeMs: getSum(points.map(({ timeMs }) => timeMs)) / points.length,
    value: getSum(points.map(({ value }) => value)) / points.length,
  };
}

/** Null for fewer than two points. */
export function getTrendChange(points: readonly TrendValue[]): TrendChange | null {
  if (points.length < 2) return null;
  const rideCount = Math.ceil(points.length * CHANGE_RIDE_SHARE);
  return {
    firstMean: getMeanPoint(points.slice(0, rideCount)).value,
    lastMean: getMeanPoint(points.slice(-rideCount)).value,
    rideCount,
  };
}

/** The means of `groupCount` runs of consecutive points, whose sizes differ by at most one. */
export function averageTrendPoints(points: readonly TrendValue[], groupCount: number): TrendValue[] {
  const length = Math.min(groupCount, points.length);
  const getStartIndex = (groupIndex: number) => Math.round((groupIndex * points.length) / length);
  return Array.from({ length }, (_, index) =>
    getMeanPoint(points.slice(getStartIndex(index), getStartIndex(index + 1))),
  );
}

export function findNearestPoint(points: readonly TrendPoint[], timeMs: number): TrendPoint | undefined {
  let nearest: TrendPoint | undefined;
  for (const point of points) {
    if (!nearest || Math.abs(point.timeMs - timeMs) < Math.abs(nearest.timeMs - timeMs)) nearest = point;
  }
  return nearest;
}
