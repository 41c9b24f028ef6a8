import type { RideRequest } from '@/src/services/ride/rideState';

import { useApp } from './useApp';

/** The returned function starts a ride unless one is in progress. `RideNavigator` then opens the live screen. */
export function useStartRide(): (request: RideRequest) => void {
  return useApp().rides.startRide;
}
