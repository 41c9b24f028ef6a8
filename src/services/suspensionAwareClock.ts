import type { AppStateSource } from '@/src/utils/appStateSource';
import type { Clock } from '@/src/utils/clock';

/** The two clocks tick separately, so a smaller difference between them is noise. */
const SKEW_TOLERANCE_MS = 250;

/**
 * Returns a monotonic time in whole milliseconds that includes device sleep, during which the system's
 * monotonic clock stops. The wall clock supplies that time, in the background only, so a clock change with the
 * app open has no effect. The caller must read it on every app state change.
 */
export function createSuspensionAwareClock(clock: Clock, appState: AppStateSource): () => number {
  const getSkewMs = () => clock.getWallClockMs() - clock.getMonotonicMs();
  let referenceSkewMs = getSkewMs();
  let wasInForeground = appState.isForeground();
  let suspendedMs = 0;

  return function getNowMs() {
    const skewMs = getSkewMs();
    const skewChangeMs = skewMs - referenceSkewMs;
    if (wasInForeground) {
      referenceSkewMs = skewMs;
    } else if (Math.abs(skewChangeMs) > SKEW_TOLERANCE_MS) {
      suspendedMs += Math.max(0, skewChangeMs);
      referenceSkewMs = skewMs;
    }
    wasInForeground = appState.isForeground();
    return Math.floor(clock.getMonotonicMs() + suspendedMs);
  };
}
