import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { HealthSyncState } from '@/src/domain/session';
import type { HealthPermission } from '@/src/services/health/healthSink';

import { useApp } from './useApp';
import { useDataQuery, type DataQuery } from './useDataQuery';
import { useShowToast } from './useToast';

const TOPICS = ['healthSync', 'sessions'] as const;

/** The phone's health store. `permission` is null until the store has answered. */
export function useHealthStore() {
  const { store, storeName, settingsDirections } = useApp().healthSync;
  const permission = useStore(store, (state) => state.permission);
  return { storeName, settingsDirections, permission };
}

/** The data is null when no finished ride has this id. */
export function useHealthSyncState(sessionId: string): DataQuery<HealthSyncState | null> {
  const { healthSync } = useApp();
  return useDataQuery(
    useCallback(() => healthSync.getSyncState(sessionId), [healthSync, sessionId]),
    TOPICS,
  );
}

export function useHealthPrompt() {
  const { store, dismissPrompt } = useApp().healthSync;
  return { isPromptDue: useStore(store, (state) => state.isPromptDue), dismissPrompt };
}

/** The returned function tells the rider when the ride was not saved. */
export function useRetryHealthSync(sessionId: string): () => void {
  const { healthSync } = useApp();
  const showToast = useShowToast();

  async function retrySync() {
    const syncState = await healthSync
      .retry(sessionId)
      .then(() => healthSync.getSyncState(sessionId))
      .catch(() => 'failed');
    if (syncState === 'failed' && !healthSync.store.getState().isPromptDue) {
      showToast({ tone: 'danger', message: `Couldn’t save to ${healthSync.storeName}. Try again later.` });
    }
  }

  return () => void retrySync();
}

/** The returned function resolves to null, after telling the rider, when the store does not answer. */
export function useRequestHealthPermission(): () => Promise<HealthPermission | null> {
  const { healthSync } = useApp();
  const showToast = useShowToast();
  return () =>
    healthSync.requestPermission().catch(() => {
      showToast({ tone: 'danger', message: `${healthSync.storeName} didn’t answer. Try again in a moment.` });
      return null;
    });
}

export function useOpenHealthSettings(): () => void {
  const { healthSync } = useApp();
  const showToast = useShowToast();
  return useCallback(() => {
    healthSync.openSettings().catch(() => {
      showToast({
        tone: 'danger',
        message: `Couldn’t open ${healthSync.storeName}. Open it from your home screen.`,
      });
    });
  }, [healthSync, showToast]);
}
