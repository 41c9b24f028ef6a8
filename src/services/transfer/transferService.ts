import { createStore } from 'zustand/vanilla';

import type { EraseRepository } from '@/src/db/eraseRepository';
import {
  TransferRefusedError,
  type BackupPreview,
  type BackupStatus,
  type RestoreOptions,
  type RestoreResult,
  type SharedBackup,
} from '@/src/domain/transfer';
import type { ReadonlyStore } from '@/src/utils/readonlyStore';

import type { DataTopic } from '../dataChanges';
import { createBackupActions, type BackupDependencies } from './backupActions';
import { createExportActions, type ExportDependencies } from './exportActions';
import type { RideFileFormat } from './fileNames';

const ALL_TOPICS: readonly DataTopic[] = ['sessions', 'healthSync', 'workouts', 'backupStatus'];

export type TransferActivity =
  'sharingRide' | 'exportingHistory' | 'backingUp' | 'readingBackup' | 'restoring' | 'deletingData';

export interface TransferState {
  activity: TransferActivity | null;
}

interface TransferDependencies extends ExportDependencies, BackupDependencies {
  eraseRepository: EraseRepository;
  isRideInProgress(): boolean;
  /** Called after Delete all data, to return everything held in memory to its first-run state. */
  onDataErased(): Promise<void>;
}

/**
 * One activity runs at a time: a call made during another does nothing and resolves to null.
 * An action rejects with `TransferRefusedError` when the cause is one that the rider can be told.
 */
export interface TransferService {
  store: ReadonlyStore<TransferState>;
  /** Removes the temporary files of earlier launches. Never rejects. */
  start(): Promise<void>;
  shareRide(sessionId: string, fileFormat: RideFileFormat): Promise<void | null>;
  exportHistory(): Promise<void | null>;
  /** Resolves when the share sheet closes. It does not report a cancellation, so no backup is recorded yet. */
  backUp(): Promise<SharedBackup | null>;
  /** Records `backup` as the last one, once the rider says that the file was saved. */
  confirmBackup(backup: SharedBackup): Promise<void>;
  /** Also resolves to null when the rider cancels. Follow a preview with `restoreBackup` or `cancelRestore`. */
  pickBackup(): Promise<BackupPreview | null>;
  restoreBackup(options: RestoreOptions): Promise<RestoreResult | null>;
  /** Never rejects. */
  cancelRestore(): Promise<void>;
  deleteAllData(): Promise<true | null>;
  getBackupStatus(): Promise<BackupStatus>;
  dismissBackupReminder(): Promise<void>;
}

export function createTransferService(dependencies: TransferDependencies): TransferService {
  const { backupRepository, eraseRepository, fileTransfer, clock, dataChanges } = dependencies;
  const store = createStore<TransferState>(() => ({ activity: null }));
  const exportActions = createExportActions(dependencies);
  const backupActions = createBackupActions(dependencies);

  async function runActivity<Result>(activity: TransferActivity, task: () => Promise<Result>) {
    if (store.getState().activity !== null) return null;
    store.setState({ activity });
    try {
      return await task();
    } finally {
      store.setState({ activity: null });
    }
  }

  /** These activities hold the query queue for seconds, during which a ride could not write its samples. */
  async function runBetweenRides<Result>(activity: TransferActivity, task: () => Promise<Result>) {
    if (dependencies.isRideInProgress()) {
      throw new TransferRefusedError('rideInProgress', `activity ${activity} cannot run during a ride`);
    }
    return runActivity(activity, task);
  }

  async function eraseData(): Promise<true> {
    await fileTransfer.removeAllFiles();
    await eraseRepository.deleteAllRows();
    try {
      await eraseRepository.purgeDeletedRows();
    } finally {
      for (const topic of ALL_TOPICS) dataChanges.emit(topic);
      await dependencies.onDataErased();
    }
    return true;
  }

  return {
    store,
    start: () => fileTransfer.removeAllFiles().catch(() => undefined),
    shareRide: (sessionId, fileFormat) =>
      runActivity('sharingRide', () => exportActions.shareRide(sessionId, fileFormat)),
    exportHistory: () => runActivity('exportingHistory', exportActions.exportHistory),
    backUp: () => runBetweenRides('backingUp', backupActions.backUp),
    confirmBackup: backupActions.confirmBackup,
    pickBackup: () => runBetweenRides('readingBackup', backupActions.pickBackup),
    restoreBackup: (options) =>
      runBetweenRides('restoring', () => backupActions.restorePickedBackup(options)),
    cancelRestore: backupActions.removeRestoreFile,
    deleteAllData: () => runBetweenRides('deletingData', eraseData),
    getBackupStatus: backupRepository.getBackupStatus,
    async dismissBackupReminder() {
      await backupRepository.setReminderDismissedAt(clock.getWallClockMs());
      dataChanges.emit('backupStatus');
    },
  };
}
