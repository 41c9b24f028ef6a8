import { useStore } from 'zustand';

import { useApp } from './useApp';

export function useInterruptedRide() {
  const { rides } = useApp();
  return {
    ride: useStore(rides.store, (state) => state.interruptedRide),
    saveRide: rides.saveInterruptedRide,
    discardRide: rides.discardInterruptedRide,
    continueRide: rides.continueInterruptedRide,
  };
}
