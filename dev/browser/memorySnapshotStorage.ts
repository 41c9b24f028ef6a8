import { backupDatabaseAsync, deserializeDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SnapshotStorage } from '@/src/db/database';

import type { MemoryFiles } from './memoryFiles';

async function withDeserializedDatabase<Result>(
  bytes: Uint8Array,
  task: (database: SQLiteDatabase) => Promise<Result>,
): Promise<Result> {
  const database = await deserializeDatabaseAsync(bytes, { useNewConnection: true });
  try {
    return await task(database);
  } finally {
    await database.closeAsync();
  }
}

/** expo-sqlite's web build keeps its files in an opaque pool of six, so snapshots are held in memory instead. */
export function createMemorySnapshotStorage(
  getHandle: () => SQLiteDatabase,
  files: MemoryFiles,
): Omit<SnapshotStorage, 'detachSnapshot'> {
  return {
    async exportSnapshot(schemaName, filePath) {
      await withDeserializedDatabase(await getHandle().serializeAsync(schemaName), async (copy) => {
        await copy.execAsync('PRAGMA temp_store = MEMORY; VACUUM');
        files.set(filePath, await copy.serializeAsync());
      });
    },
    attachSnapshot: async (filePath) =>
      withDeserializedDatabase(files.read(filePath), async (sourceDatabase) => {
        // Rejects a malformed schema first, as ATTACH does for a file. Once attached, it would fail even DETACH.
        await sourceDatabase.execAsync('SELECT 1 FROM sqlite_schema');
        await getHandle().execAsync("ATTACH DATABASE ':memory:' AS snapshot");
        await backupDatabaseAsync({
          sourceDatabase,
          destDatabase: getHandle(),
          destDatabaseName: 'snapshot',
        });
      }),
  };
}
