import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseAdapter, SqlConnection } from '@/src/db/database';
import { createFileSnapshotStorage } from '@/src/db/fileSnapshotStorage';

const DATABASE_NAME = 'squall.db';

interface SqliteDatabase extends DatabaseAdapter {
  getHandle(): SQLiteDatabase;
}

export function createSqliteDatabase(): SqliteDatabase {
  let handle: SQLiteDatabase | null = null;

  function getHandle(): SQLiteDatabase {
    if (!handle) throw new Error(`database ${DATABASE_NAME} is not open`);
    return handle;
  }

  const connection: SqlConnection = {
    execute: async (sql) => getHandle().execAsync(sql),
    async run(sql, params = []) {
      const { changes, lastInsertRowId } = await getHandle().runAsync(sql, [...params]);
      return { changeCount: changes, lastInsertRowId };
    },
    selectRows: async (sql, params = []) => getHandle().getAllAsync(sql, [...params]),
  };

  return {
    ...connection,
    ...createFileSnapshotStorage(connection),
    getHandle,
    async open() {
      // On Android, connections opened without useNewConnection share one native handle.
      handle ??= await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    },
  };
}
