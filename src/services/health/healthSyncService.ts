import { createStore } from 'zustand/vanilla';

import type { HealthSyncRepository } from '@/src/db/healthSyncRepository';
import type { SessionRepository } from '@/src/db/sessionRepository';
import type { HealthSyncState } from '@/src/domain/session';
import type { Settings } from '@/src/domain/settings';
import type { AppStateSource } from '@/src/utils/appStateSource';
import type { Unsubscribe } from '@/src/utils/emitter';
import type { ReadonlyStore } from '@/src/utils/readonlyStore';

import type { DataChanges } from '../dataChanges';
import { canSaveWorkout, type HealthPermission, type HealthSink } from './healthSink';
import { buildHealthWorkout } from './healthWorkout';

export interface HealthSyncStatus {
  /** Null until the store has answered. */
  permission: HealthPermission | null;
  /** True from a save that failed for a reason that the rider can fix, until `dismissPrompt`. */
  isPromptDue: boolean;
}

export interface HealthSyncService extends Pick<
  HealthSink,
  'storeName' | 'settingsDirections' | 'openSettings'
> {
  store: ReadonlyStore<HealthSyncStatus>;
  /** Saves the pending rides now, on each `sessions` change and on each return to the foreground. */
  start(): void;
  stop(): void;
  /** Null when there is no such finished ride. */
  getSyncState(sessionId: string): Promise<HealthSyncState | null>;
  /** Saves a ride that is `failed` or `off`. Resolves after the attempt, whatever its result. */
  retry(sessionId: string): Promise<void>;
  requestPermission(): Promise<HealthPermission>;
  dismissPrompt(): void;
}

interface Dependencies {
  healthSink: HealthSink;
  healthSyncRepository: HealthSyncRepository;
  sessionRepository: Pick<SessionRepository, 'getSessionDetail'>;
  settingsStore: ReadonlyStore<Settings>;
  appState: AppStateSource;
  dataChanges: DataChanges;
}

export function createHealthSyncService(dependencies: Dependencies): HealthSyncService {
  const { healthSink, healthSyncRepository, sessionRepository, settingsStore, appState, dataChanges } =
    dependencies;
  const store = createStore<HealthSyncStatus>(() => ({ permission: null, isPromptDue: false }));
  /** Rides that failed for lack of permission since launch. They are saved once it is given. */
  const blockedSessionIds = new Set<string>();
  /** Rides of which the store may already hold a part. */
  const retrySessionIds = new Set<string>();
  let isFirstSync = true;
  let subscriptions: Unsubscribe[] = [];
  let lastSync: Promise<void> = Promise.resolve();
  let pendingRequest: Promise<HealthPermission> | null = null;

  function publishPermission(permission: HealthPermission): HealthPermission {
    store.setState({ permission });
    return permission;
  }

  /** Concurrent callers share one request, because Health Connect cannot show two. */
  function requestPermissionOnce(): Promise<HealthPermission> {
    pendingRequest ??= healthSink
      .requestPermission()
      .then(publishPermission)
      .finally(() => (pendingRequest = null));
    return pendingRequest;
  }

  async function setSyncState(sessionId: string, state: Exclude<HealthSyncState, 'saved'>): Promise<void> {
    await healthSyncRepository.setSyncState(sessionId, state);
    dataChanges.emit('healthSync');
  }

  /** Rejects when the ride was not saved. */
  async function saveSession(sessionId: string): Promise<void> {
    const detail = await sessionRepository.getSessionDetail(sessionId);
    if (!detail) return;
    // Neither store accepts a workout of no duration.
    if (detail.session.activeSec === 0) return setSyncState(sessionId, 'off');

    const isRetry = retrySessionIds.has(sessionId);
    retrySessionIds.add(sessionId);
    const healthRecordId = await healthSink.saveWorkout(buildHealthWorkout(detail), { isRetry });
    await healthSyncRepository.markSaved(sessionId, healthRecordId);
    dataChanges.emit('healthSync');
  }

  /** In the background the ride stays pending: a locked phone can refuse what it accepts once unlocked. */
  async function failSession(sessionId: string): Promise<void> {
    if (appState.isForeground()) await setSyncState(sessionId, 'failed');
  }

  /** Null when the store does not answer. */
  async function resolvePermission({
    shouldRequest,
  }: {
    shouldRequest: boolean;
  }): Promise<HealthPermission | null> {
    try {
      const permission = publishPermission(await healthSink.getPermission());
      const canRequest = permission.status === 'undetermined' || permission.status === 'denied';
      return shouldRequest && canRequest ? await requestPermissionOnce() : permission;
    } catch {
      return null;
    }
  }

  async function syncPendingSessions(): Promise<void> {
    const pendingIds = await healthSyncRepository.getPendingSessionIds();
    // The previous process may have been killed in the middle of a save.
    if (isFirstSync) for (const sessionId of pendingIds) retrySessionIds.add(sessionId);
    isFirstSync = false;

    const isEnabled = settingsStore.getState().healthSync;
    // Read before the request: Health Connect's dialog moves the app to the background for a moment.
    const isForeground = appState.isForeground();
    const permission = await resolvePermission({
      shouldRequest: isEnabled && isForeground && pendingIds.length > 0,
    });

    if (!isEnabled) {
      blockedSessionIds.clear();
      for (const sessionId of pendingIds) await setSyncState(sessionId, 'off');
    } else if (!permission) {
      for (const sessionId of pendingIds) await failSession(sessionId);
    } else if (canSaveWorkout(permission)) {
      store.setState({ isPromptDue: false });
      const sessionIds = new Set([...blockedSessionIds, ...pendingIds]);
      blockedSessionIds.clear();
      for (const sessionId of sessionIds) await saveSession(sessionId).catch(() => failSession(sessionId));
    } else if (pendingIds.length > 0 && isForeground) {
      for (const sessionId of pendingIds) {
        blockedSessionIds.add(sessionId);
        await setSyncState(sessionId, 'failed');
      }
      store.setState({ isPromptDue: permission.status !== 'unavailable' });
    }
  }

  /** Runs one sync at a time. A database error leaves the rides pending for the next one. */
  function scheduleSync(): Promise<void> {
    lastSync = lastSync.then(syncPendingSessions).catch(() => undefined);
    return lastSync;
  }

  function stop(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
    subscriptions = [];
  }

  return {
    store,
    storeName: healthSink.storeName,
    settingsDirections: healthSink.settingsDirections,
    start() {
      stop();
      subscriptions = [
        dataChanges.subscribe((topic) => {
          if (topic === 'sessions') void scheduleSync();
        }),
        appState.subscribe((isForeground) => {
          if (isForeground) void scheduleSync();
        }),
      ];
      void scheduleSync();
    },
    stop,
    getSyncState: healthSyncRepository.getSyncState,
    async retry(sessionId) {
      retrySessionIds.add(sessionId);
      await setSyncState(sessionId, 'pending');
      await scheduleSync();
    },
    async requestPermission() {
      const permission = await requestPermissionOnce();
      void scheduleSync();
      return permission;
    },
    openSettings: () => healthSink.openSettings(),
    dismissPrompt: () => store.setState({ isPromptDue: false }),
  };
}
