import type { SessionRepository } from '@/src/db/sessionRepository';
import type { UnfinishedRide } from '@/src/domain/checkpoint';
import type { Settings } from '@/src/domain/settings';
import { closeOpenStep } from '@/src/domain/steps';
import { summarizeSession } from '@/src/domain/summary';
import type { ReadonlyStore } from '@/src/utils/readonlyStore';

import type { DataChanges } from '../dataChanges';

export interface ArchiveDependencies {
  sessionRepository: SessionRepository;
  settingsStore: ReadonlyStore<Settings>;
  dataChanges: DataChanges;
  createId(): string;
}

/** The two ways out of a ride, shared by one that has just ended and one that is recovered. */
export interface RideArchive {
  /** Closes the open step, summarizes the ride and finishes it. Its samples must already be stored. */
  saveRide(ride: UnfinishedRide): Promise<void>;
  deleteRide(sessionId: string): Promise<void>;
}

export function createRideArchive(dependencies: ArchiveDependencies): RideArchive {
  const { sessionRepository, settingsStore, dataChanges, createId } = dependencies;
  return {
    async saveRide({ setup, samples, checkpoint }) {
      const boundaries = setup.structure
        ? closeOpenStep(setup.structure, checkpoint.boundaries, { endSec: samples.length, endReason: 'end' })
        : [];
      const detail = summarizeSession(
        { setup, samples, boundaries, pauses: checkpoint.pauses },
        { createId, healthSyncState: settingsStore.getState().healthSync ? 'pending' : 'off' },
      );
      await sessionRepository.saveFinishedSession(detail, { storedSampleCount: samples.length });
      dataChanges.emit('sessions');
    },

    deleteRide: sessionRepository.deleteSession,
  };
}
