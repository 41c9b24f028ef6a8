import { startOfMonth } from 'date-fns/startOfMonth';

import type { Session, SessionMode } from './session';
import { getSum } from './statistics';

/** The part of a finished ride that History lists. */
export interface ListedRide extends Pick<
  Session,
  'id' | 'mode' | 'workoutName' | 'startedAt' | 'activeSec' | 'calories' | 'avgWatts'
> {
  /** The `templateId` of an interval ride, and the `mode` of any other. */
  workoutKey: string;
}

export interface RideTotals {
  rideCount: number;
  activeSec: number;
  calories: number;
}

export interface RideMonth {
  /** Epoch milliseconds of the local midnight that starts the month. */
  startMs: number;
  rides: ListedRide[];
}

export type WorkoutFilter = Pick<ListedRide, 'workoutKey' | 'mode' | 'workoutName'>;

const PERMANENT_FILTER_MODES: readonly SessionMode[] = ['zone2', 'free'];

export function getRideTotals(rides: readonly ListedRide[]): RideTotals {
  return {
    rideCount: rides.length,
    activeSec: getSum(rides.map((ride) => ride.activeSec)),
    calories: getSum(rides.map((ride) => ride.calories)),
  };
}

/** `rides` is ordered newest first. A ride belongs to the local month in which it started. */
export function groupRidesByMonth(rides: readonly ListedRide[]): RideMonth[] {
  const months: RideMonth[] = [];
  for (const ride of rides) {
    const month = months.at(-1);
    if (month && ride.startedAt >= month.startMs) month.rides.push(ride);
    else months.push({ startMs: startOfMonth(ride.startedAt).getTime(), rides: [ride] });
  }
  return months;
}

/**
 * One filter per workout in `rides`, which is ordered newest first, under the name of its latest ride.
 * Zone 2 and Free Ride always have one.
 */
export function listWorkoutFilters(rides: readonly ListedRide[]): WorkoutFilter[] {
  const permanentFilters = PERMANENT_FILTER_MODES.map((mode) => ({
    workoutKey: mode,
    mode,
    workoutName: null,
  }));
  const filtersByKey = new Map<string, WorkoutFilter>();
  for (const { workoutKey, mode, workoutName } of [...rides, ...permanentFilters]) {
    if (!filtersByKey.has(workoutKey)) filtersByKey.set(workoutKey, { workoutKey, mode, workoutName });
  }
  return [...filtersByKey.values()];
}

/** A null `filter` keeps every ride. */
export function filterRides<Ride extends Pick<ListedRide, 'workoutKey'>>(
  rides: readonly Ride[],
  filter: WorkoutFilter | null,
): readonly Ride[] {
  return filter ? rides.filter((ride) => ride.workoutKey === filter.workoutKey) : rides;
}
