import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useRideControls, useRideState } from '@/src/hooks/useRide';

const TRAIN_PATH = '/';
const LIVE_PATH = '/live';
const PATHS_DURING_RIDE = [LIVE_PATH, '/scan'];

/** Keeps the route in step with the ride, which lives outside React and can start or end under any screen. */
export function RideNavigator() {
  const pathname = usePathname();
  const isRiding = useRideState((state) => state.status !== 'idle');
  const outcome = useRideState((state) => state.outcome);
  const { clearOutcome } = useRideControls();

  useEffect(() => {
    const summaryPath = outcome?.kind === 'saved' ? `/summary/${outcome.sessionId}` : null;
    if (isRiding) {
      if (!PATHS_DURING_RIDE.includes(pathname)) router.navigate(LIVE_PATH, { dangerouslySingular: true });
    } else if (outcome && pathname === (summaryPath ?? TRAIN_PATH)) {
      // Cleared only on arrival: until then `/live` would look like a link with no ride.
      clearOutcome();
    } else if (outcome || pathname === LIVE_PATH) {
      router.dismissTo(TRAIN_PATH);
      if (summaryPath) router.navigate(summaryPath);
    }
  }, [pathname, isRiding, outcome, clearOutcome]);

  return null;
}
