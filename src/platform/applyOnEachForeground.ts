import type { Unsubscribe } from '@/src/utils/emitter';

import { appState } from './appState';

/**
 * Calls `applySetting` now and on each return to the foreground. Android can destroy the activity and keep the
 * process, and the next activity has none of the previous one's settings.
 */
export function applyOnEachForeground(applySetting: () => void): Unsubscribe {
  applySetting();
  return appState.subscribe((isForeground) => {
    if (isForeground) applySetting();
  });
}
