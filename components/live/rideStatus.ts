import type { RideStatus } from '@/src/services/ride/rideState';

export function isRidePaused(status: RideStatus): boolean {
  return status === 'paused' || status === 'autoPaused';
}

/** `idle` counts, because the screen is still visible while it fades into the next one. */
export function hasRideEnded(status: RideStatus): boolean {
  return status === 'saving' || status === 'idle';
}
