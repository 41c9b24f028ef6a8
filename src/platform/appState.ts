import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateSource } from '@/src/utils/appStateSource';

/** iOS reports `inactive` under a system sheet or Control Centre, where the app is still visible and running. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const appState: AppStateSource = {
  isForeground: () => isForegroundStatus(AppState.currentState),
  subscribe(listener) {
    let wasForeground = appState.isForeground();
    const subscription = AppState.addEventListener('change', (status) => {
      if (isForegroundStatus(status) === wasForeground) return;
      wasForeground = !wasForeground;
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
