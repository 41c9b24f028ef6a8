import type { Haptics } from '@/src/services/platformServices';

import { useApp } from './useApp';

export function useHaptics(): Haptics {
  return useApp().haptics;
}

/** The returned function opens this app's page in the system settings. */
export function useOpenSystemSettings(): () => void {
  return useApp().openSettings;
}

/** The wall clock at this render, in epoch milliseconds. */
export function useNowMs(): number {
  return useApp().clock.getWallClockMs();
}
