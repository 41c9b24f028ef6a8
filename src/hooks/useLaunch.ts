import { useStore } from 'zustand';

import { useApp } from './useApp';

export function useLaunch() {
  const { launch } = useApp();
  const status = useStore(launch.store, (state) => state.status);
  return { status, retryLaunch: launch.start };
}
