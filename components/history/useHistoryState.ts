import { useMemo, useState } from 'react';

import { listWorkoutFilters, type ListedRide } from '@/src/domain/history';
import type { TrendRange } from '@/src/domain/trends';

export type HistoryView = 'sessions' | 'trends' | 'records';

export const COMPARED_RIDE_COUNT = 2;

interface HistoryState {
  view: HistoryView;
  workoutKey: string | null;
  range: TrendRange;
  /** Null unless the rider is choosing rides to compare. */
  selectedIds: readonly string[] | null;
  /** The start of the latest ride that History has listed, even if it was deleted since. */
  latestRideMs: number;
}

/** The rider's choices in History, kept consistent with `rides` as rides are saved and deleted. */
export function useHistoryState(rides: readonly ListedRide[]) {
  const [state, setState] = useState<HistoryState>({
    view: 'sessions',
    workoutKey: null,
    range: 3,
    selectedIds: null,
    latestRideMs: 0,
  });
  const updateState = (changes: Partial<HistoryState>) => setState((current) => ({ ...current, ...changes }));

  // A ride that was just saved must not be hidden by an earlier choice. The first rides to load keep the view.
  const latestRideMs = rides[0]?.startedAt ?? 0;
  if (latestRideMs > state.latestRideMs) {
    const view = state.latestRideMs === 0 ? state.view : 'sessions';
    updateState({ view, workoutKey: null, selectedIds: null, latestRideMs });
  }

  const filters = useMemo(() => listWorkoutFilters(rides), [rides]);
  const canCompare = rides.length >= COMPARED_RIDE_COUNT;
  const selectedRides =
    canCompare && state.selectedIds
      ? state.selectedIds.flatMap((id) => rides.find((ride) => ride.id === id) ?? [])
      : null;

  return {
    view: state.view,
    range: state.range,
    latestRideMs: state.latestRideMs,
    filters,
    filter: filters.find(({ workoutKey }) => workoutKey === state.workoutKey) ?? null,
    canCompare,
    selectedRides,
    setView: (view: HistoryView) => updateState({ view, selectedIds: null }),
    setWorkoutKey: (workoutKey: string | null) => updateState({ workoutKey }),
    setRange: (range: TrendRange) => updateState({ range }),
    startSelection: () => updateState({ view: 'sessions', selectedIds: [] }),
    endSelection: () => updateState({ selectedIds: null }),

    /** A third ride replaces the one that was chosen first. */
    toggleSelection(id: string) {
      const ids = (selectedRides ?? []).map((ride) => ride.id);
      updateState({
        selectedIds: ids.includes(id)
          ? ids.filter((other) => other !== id)
          : [...ids, id].slice(-COMPARED_RIDE_COUNT),
      });
    },
  };
}
