import { router } from 'expo-router';
import { useCallback } from 'react';

import type { RideRequest } from '@/src/services/ride/rideState';

import { useApp } from './useApp';

/** The returned function starts a ride and opens the live screen. It does nothing while a ride is in progress. */
export function useStartRide(): (request: RideRequest) => void {
  const { rides } = useApp();
  return useCallback(
    (request) => {
      if (rides.startRide(request)) router.navigate('/live');
    },
    [rides],
  );
}
