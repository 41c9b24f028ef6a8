import { setImmediate as waitForPendingPromises } from 'node:timers/promises';

import { createStore } from 'zustand/vanilla';

import { FakeAppState } from '@/dev/FakeAppState';
import { createHealthSyncRepository } from '@/src/db/healthSyncRepository';
import { createSessionRepository } from '@/src/db/sessionRepository';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';
import { createEmitter } from '@/src/utils/emitter';
import { FakeHealthSink } from '@/test/support/FakeHealthSink';
import { buildSessionDetail } from '@/test/support/buildRecording';
import { openTestDatabase } from '@/test/support/openTestDatabase';

import { createHealthSyncService } from '../healthSyncService';

export const RIDE_ID = 'ride-1';

export async function startHealthSync(behavior) {
  const { queue } = await openTestDatabase();
  const dependencies = {
    healthSink: new FakeHealthSink(behavior),
    healthSyncRepository: createHealthSyncRepository(queue),
    sessionRepository: createSessionRepository(queue),
    settingsStore: createStore(() => DEFAULT_SETTINGS),
    appState: new FakeAppState(),
    dataChanges: createEmitter(),
  };
  const { sessionRepository, dataChanges, appState } = dependencies;

  async function launchService() {
    const service = createHealthSyncService(dependencies);
    service.start();
    await waitForPendingPromises();
    return service;
  }

  async function finishRide({ id = RIDE_ID, healthSyncState = 'pending', durationSec = 120 } = {}) {
    const detail = buildSessionDetail({ id, segments: [{ durationSec }] });
    const session = { ...detail.session, healthSyncState };
    await sessionRepository.saveFinishedSession({ ...detail, session }, { storedSampleCount: 0 });
    dataChanges.emit('sessions');
    await waitForPendingPromises();
  }

  async function setForeground(isForeground) {
    appState.setForeground(isForeground);
    await waitForPendingPromises();
  }

  return { ...dependencies, service: await launchService(), launchService, finishRide, setForeground };
}
