import { startOfDay } from 'date-fns/startOfDay';
import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { useApp } from './useApp';

/**
 * The local midnight that starts today, in epoch milliseconds. A tab stays mounted for days, so the date is read
 * again whenever the screen gains focus or the app returns to the foreground.
 */
export function useTodayMs(): number {
  const { appState, clock } = useApp();
  // A change of focus renders the caller, and each render reads the snapshot.
  useIsFocused();
  const subscribe = useCallback((onChange: () => void) => appState.subscribe(onChange), [appState]);
  return useSyncExternalStore(subscribe, () => startOfDay(clock.getWallClockMs()).getTime());
}
