import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { GRAPH_WINDOW_SEC, type RideService, type RideState } from '@/src/services/ride/rideState';

import { useApp } from './useApp';

/** The component renders again only when the result of `selector`, or one of its fields, changes. */
export function useRideState<Selection>(selector: (state: RideState) => Selection): Selection {
  return useStore(useApp().rides.store, useShallow(selector));
}

export function useRideControls(): Omit<RideService, 'store'> {
  return useApp().rides;
}

/**
 * The samples of the live graphs, and the seconds that the graphs span: they fill from the left, then scroll.
 * The result is deferred, so that a tile never waits for a graph.
 */
export function useRideGraphWindow() {
  const samples = useDeferredValue(useStore(useApp().rides.store, (state) => state.graphSamples));
  return useMemo(() => {
    const startSec = samples[0]?.tSec ?? 0;
    return { samples, domainSec: [startSec, startSec + GRAPH_WINDOW_SEC - 1] as const };
  }, [samples]);
}
