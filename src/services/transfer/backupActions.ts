import type { BackupRepository } from '@/src/db/backupRepository';
import type { BackupPreview, RestoreOptions, RestoreResult, SharedBackup } from '@/src/domain/transfer';
import type { Clock } from '@/src/utils/clock';

import type { DataChanges } from '../dataChanges';
import { checkBackupHeader, checkBackupSize, HEADER_SIZE_BYTES } from './backupHeader';
import { FILE_TYPES, getBackupFileName } from './fileNames';
import type { FileTransfer, PickedFile } from './fileTransfer';

const STAGING_FILE_NAME = 'staging.db';
const RESTORE_FILE_NAME = 'restore.db';

export interface BackupDependencies {
  backupRepository: BackupRepository;
  fileTransfer: FileTransfer;
  clock: Clock;
  dataChanges: DataChanges;
  /** Called after a restore has replaced the stored settings. */
  onSettingsRestored(): Promise<void>;
}

export function createBackupActions(dependencies: BackupDependencies) {
  const { backupRepository, fileTransfer, clock, dataChanges, onSettingsRestored } = dependencies;

  // A failed removal must not hide the result of the restore. The next launch removes the file.
  const removeRestoreFile = () => fileTransfer.removeFile(RESTORE_FILE_NAME).catch(() => undefined);

  async function writeBackupFile(fileName: string, createdAt: number): Promise<void> {
    try {
      // VACUUM INTO refuses to overwrite a file, such as an earlier backup of the same day.
      await fileTransfer.removeFile(fileName);
      await backupRepository.writeBackup({
        stagingPath: await fileTransfer.resolvePath(STAGING_FILE_NAME),
        outputPath: await fileTransfer.resolvePath(fileName),
        createdAt,
      });
    } catch (error) {
      await fileTransfer.removeFile(fileName);
      throw error;
    } finally {
      await fileTransfer.removeFile(STAGING_FILE_NAME);
    }
  }

  async function inspectPickedFile(pickedFile: PickedFile): Promise<BackupPreview> {
    try {
      if (pickedFile.sizeBytes !== null) checkBackupSize(pickedFile.sizeBytes);
      await pickedFile.copyTo(RESTORE_FILE_NAME);
      checkBackupHeader(await fileTransfer.readFileStart(RESTORE_FILE_NAME, HEADER_SIZE_BYTES));
      return await backupRepository.inspectBackup(await fileTransfer.resolvePath(RESTORE_FILE_NAME));
    } catch (error) {
      await removeRestoreFile();
      throw error;
    } finally {
      await pickedFile.release();
    }
  }

  return {
    removeRestoreFile,

    async backUp(): Promise<SharedBackup> {
      const createdAt = clock.getWallClockMs();
      const fileName = getBackupFileName(createdAt);
      await writeBackupFile(fileName, createdAt);
      await fileTransfer.shareFile(fileName, FILE_TYPES.backup);
      return { createdAt };
    },

    async confirmBackup({ createdAt }: SharedBackup): Promise<void> {
      await backupRepository.setLastBackupAt(createdAt);
      dataChanges.emit('backupStatus');
    },

    /** Resolves to null when the rider cancels the picker. A valid file is kept for `restorePickedBackup`. */
    async pickBackup(): Promise<BackupPreview | null> {
      const pickedFile = await fileTransfer.pickFile();
      return pickedFile && inspectPickedFile(pickedFile);
    },

    async restorePickedBackup(options: RestoreOptions): Promise<RestoreResult> {
      const result = await backupRepository
        .restoreBackup(await fileTransfer.resolvePath(RESTORE_FILE_NAME), options)
        .finally(removeRestoreFile);
      for (const topic of ['sessions', 'workouts', 'backupStatus'] as const) dataChanges.emit(topic);
      if (options.shouldReplaceSettings) await onSettingsRestored();
      return result;
    },
  };
}
