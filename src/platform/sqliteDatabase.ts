import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseAdapter } from '@/src/db/database';

const DATABASE_NAME = 'squall.db';

export function createSqliteDatabase(): DatabaseAdapter {
  let connection: SQLiteDatabase | null = null;

  function getConnection(): SQLiteDatabase {
    if (!connection) throw new Error(`database ${DATABASE_NAME} is not open`);
    return connection;
  }

  return {
    async open() {
      // On Android, connections opened without useNewConnection share one native handle.
      connection ??= await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    },
    execute: async (sql) => getConnection().execAsync(sql),
    async run(sql, params = []) {
      const { changes, lastInsertRowId } = await getConnection().runAsync(sql, [...params]);
      return { changeCount: changes, lastInsertRowId };
    },
    selectRows: async (sql, params = []) => getConnection().getAllAsync(sql, [...params]),
  };
}
