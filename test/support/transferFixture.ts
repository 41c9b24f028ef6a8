import { readFileSync } from 'node:fs';

import { NodeDatabase } from '@/dev/NodeDatabase';
import { NodeFileTransfer } from '@/dev/NodeFileTransfer';
import { VirtualClock } from '@/dev/VirtualClock';
import { createBackupRepository } from '@/src/db/backupRepository';
import { createEraseRepository } from '@/src/db/eraseRepository';
import { createExportRepository } from '@/src/db/exportRepository';
import { createSessionRepository } from '@/src/db/sessionRepository';
import { createSettingsRepository } from '@/src/db/settingsRepository';
import type { DataTopic } from '@/src/services/dataChanges';
import { createSettingsService } from '@/src/services/settingsService';
import { createTransferService } from '@/src/services/transfer/transferService';
import { createEmitter } from '@/src/utils/emitter';

import { buildSessionDetail, RIDE_START_MS, type RideOptions } from './buildRecording';
import { openTestDatabase } from './openTestDatabase';
import { selectPortableRows } from './selectPortableRows';

export const DAY_MS = 86_400_000;

const scratchDirectories: NodeFileTransfer[] = [];
const openDatabases: NodeDatabase[] = [];

function createScratchDirectory(): NodeFileTransfer {
  const directory = new NodeFileTransfer();
  scratchDirectories.push(directory);
  return directory;
}

/** Closes the databases and removes the files of every fixture. */
export async function disposeTransferFixtures(): Promise<void> {
  for (const database of openDatabases.splice(0)) database.close();
  for (const directory of scratchDirectories.splice(0)) await directory.removeAllFiles();
}

/** The transfer service over real SQLite and real files. Its clock starts one day after `RIDE_START_MS`. */
export async function createTransferFixture({ isOnDisk = false } = {}) {
  const databasePath = isOnDisk ? await createScratchDirectory().resolvePath('squall.db') : undefined;
  const { database, queue } = await openTestDatabase(databasePath);
  openDatabases.push(database);
  const fileTransfer = createScratchDirectory();
  const clock = new VirtualClock(RIDE_START_MS + DAY_MS);
  const sessionRepository = createSessionRepository(queue);
  const settings = createSettingsService(createSettingsRepository(queue));
  const dataChanges = createEmitter<DataTopic>();
  const emittedTopics: DataTopic[] = [];
  dataChanges.subscribe((topic) => emittedTopics.push(topic));
  const ride = { isInProgress: false };

  const transfer = createTransferService({
    sessionRepository,
    exportRepository: createExportRepository(queue),
    backupRepository: createBackupRepository(queue),
    eraseRepository: createEraseRepository(queue),
    fileTransfer,
    clock,
    dataChanges,
    isRideInProgress: () => ride.isInProgress,
    onSettingsRestored: settings.load,
    onDataErased: settings.load,
  });

  function readSharedFile(): Buffer {
    const sharedFile = fileTransfer.sharedFiles.at(-1);
    if (!sharedFile) throw new Error('no file was shared');
    return readFileSync(sharedFile.filePath);
  }

  function pickBackup(file: string | Uint8Array) {
    fileTransfer.fileToPick = file;
    return transfer.pickBackup();
  }

  return {
    ...{ transfer, database, queue, fileTransfer, clock, sessionRepository, settings, emittedTopics, ride },
    readSharedFile,
    pickBackup,
    selectRows: () => selectPortableRows(database),

    saveRide: (options: Partial<RideOptions> = {}) =>
      sessionRepository.saveFinishedSession(
        buildSessionDetail({ segments: [{ durationSec: 10 }], ...options }),
        {
          storedSampleCount: 0,
        },
      ),

    async saveWorkout(id: string, name = 'Friday Finisher') {
      await database.run('INSERT INTO workouts VALUES (?, ?, 3, 20, 10, 0, 0, NULL, 0, NULL, 1, 0, 0)', [
        id,
        name,
      ]);
    },

    async createBackup() {
      const backup = await transfer.backUp();
      if (backup) await transfer.confirmBackup(backup);
      return readSharedFile();
    },

    async restoreFile(file: string | Uint8Array, options = { shouldReplaceSettings: false }) {
      await pickBackup(file);
      return transfer.restoreBackup(options);
    },
  };
}

/** A copy of `backup` after `sql` has run on it, as in a SQLite editor. */
export async function editBackup(backup: Uint8Array, sql: string): Promise<Buffer> {
  const directory = createScratchDirectory();
  await directory.writeFile('edited.db', backup);
  const database = new NodeDatabase(await directory.resolvePath('edited.db'));
  await database.open();
  try {
    await database.execute(sql);
  } finally {
    database.close();
  }
  return readFileSync(database.filePath);
}
