import {
  BACKUP_REMINDER_RIDE_COUNT,
  TransferRefusedError,
  type BackupPreview,
  type BackupStatus,
  type RestoreOptions,
  type RestoreResult,
} from '@/src/domain/transfer';

import { mergeSnapshot } from './backupMerge';
import { validateSnapshot } from './backupValidation';
import type { DatabaseAdapter, SchemaName, SqlConnection } from './database';
import { runInTransaction, type QueryQueue } from './queryQueue';
import { selectRow } from './selectRow';

export interface BackupRepository {
  /** Neither file may exist yet. The caller removes the one at `stagingPath`. */
  writeBackup(options: { stagingPath: string; outputPath: string; createdAt: number }): Promise<void>;
  /** Rejects with `TransferRefusedError` unless the file is a valid backup. */
  inspectBackup(filePath: string): Promise<BackupPreview>;
  /** Merges a file that `inspectBackup` accepted, in one transaction. */
  restoreBackup(filePath: string, options: RestoreOptions): Promise<RestoreResult>;
  getBackupStatus(): Promise<BackupStatus>;
  setLastBackupAt(timeMs: number): Promise<void>;
  setReminderDismissedAt(timeMs: number): Promise<void>;
}

const PREVIEW_SQL = `
  SELECT
    (SELECT last_backup_at FROM snapshot.backup_status) AS createdAt,
    count(*) AS rideCount,
    count(*) FILTER (WHERE id NOT IN (SELECT id FROM main.sessions)) AS newRideCount,
    min(started_at) AS firstRideAt,
    max(started_at) AS lastRideAt,
    (SELECT count(*) FROM snapshot.workouts) AS workoutCount,
    (SELECT count(*) FROM snapshot.workouts WHERE id NOT IN (SELECT id FROM main.workouts)) AS newWorkoutCount
  FROM snapshot.sessions`;

const STATUS_SQL = `
  SELECT
    (SELECT last_backup_at FROM backup_status) AS lastBackupAt,
    count(*) AS ridesSinceBackupCount,
    count(*) FILTER (WHERE started_at > ifnull((SELECT reminder_dismissed_at FROM backup_status), 0))
      AS ridesSinceReminderCount
  FROM sessions
  WHERE state = 'finished' AND started_at > ifnull((SELECT last_backup_at FROM backup_status), 0)`;

async function runWithSnapshot<Result>(
  database: DatabaseAdapter,
  filePath: string,
  task: () => Promise<Result>,
): Promise<Result> {
  await database.attachSnapshot(filePath);
  try {
    return await task();
  } finally {
    await database.detachSnapshot();
  }
}

async function setStatusTime(
  connection: SqlConnection,
  schemaName: SchemaName,
  column: 'last_backup_at' | 'reminder_dismissed_at',
  timeMs: number,
): Promise<void> {
  await connection.run(
    `INSERT INTO ${schemaName}.backup_status (singleton, ${column}) VALUES (1, ?)
     ON CONFLICT DO UPDATE SET ${column} = excluded.${column}`,
    [timeMs],
  );
}

export function createBackupRepository(queue: QueryQueue): BackupRepository {
  return {
    writeBackup: ({ stagingPath, outputPath, createdAt }) =>
      queue.runTask(async (database) => {
        await database.exportSnapshot('main', stagingPath);
        await runWithSnapshot(database, stagingPath, async () => {
          await database.run('DELETE FROM snapshot.devices');
          await database.run("DELETE FROM snapshot.sessions WHERE state != 'finished'");
          await setStatusTime(database, 'snapshot', 'last_backup_at', createdAt);
          // A second copy leaves the deleted rows' bytes behind. A plain VACUUM would too, but expo-sqlite is
          // compiled with SQLITE_TEMP_STORE=2 and would hold the whole database in memory.
          await database.exportSnapshot('snapshot', outputPath);
        });
      }),

    inspectBackup: (filePath) =>
      queue
        .runTask((database) =>
          runWithSnapshot(database, filePath, async () => {
            await validateSnapshot(database);
            return selectRow<BackupPreview>(database, PREVIEW_SQL);
          }),
        )
        .catch((error: unknown) => {
          // The inspection only reads, so an error from SQLite means that it cannot parse the file.
          throw error instanceof TransferRefusedError
            ? error
            : new TransferRefusedError('corruptFile', String(error));
        }),

    restoreBackup: (filePath, options) =>
      queue.runTask(async (database) => {
        const result = await runWithSnapshot(database, filePath, () =>
          runInTransaction(database, (connection) => mergeSnapshot(connection, options)),
        );
        // The log has grown to the size of the backup. The restore stands even if it cannot be shrunk.
        await database.execute('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
        return result;
      }),

    getBackupStatus: () =>
      queue.runTask(async (connection) => {
        const { ridesSinceReminderCount, ...status } = await selectRow<
          Omit<BackupStatus, 'isReminderDue'> & { ridesSinceReminderCount: number }
        >(connection, STATUS_SQL);
        return { ...status, isReminderDue: ridesSinceReminderCount >= BACKUP_REMINDER_RIDE_COUNT };
      }),

    setLastBackupAt: (timeMs) =>
      queue.runTask((connection) => setStatusTime(connection, 'main', 'last_backup_at', timeMs)),

    setReminderDismissedAt: (timeMs) =>
      queue.runTask((connection) => setStatusTime(connection, 'main', 'reminder_dismissed_at', timeMs)),
  };
}
