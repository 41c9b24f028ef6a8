import { runInTransaction, type QueryQueue } from './queryQueue';

export interface EraseRepository {
  /** Empties every table in one transaction. */
  deleteAllRows(): Promise<void>;
  /** Removes the bytes of deleted rows from the database file and its write-ahead log. */
  purgeDeletedRows(): Promise<void>;
}

export function createEraseRepository(queue: QueryQueue): EraseRepository {
  return {
    deleteAllRows: () =>
      queue.runTask(async (database) => {
        // With foreign keys on, SQLite deletes the samples one by one instead of dropping their pages.
        await database.execute('PRAGMA foreign_keys = OFF');
        try {
          await runInTransaction(database, async (connection) => {
            const tables = await connection.selectRows<{ name: string }>(
              "SELECT name FROM main.sqlite_schema WHERE type = 'table'",
            );
            for (const { name } of tables) await connection.run(`DELETE FROM main.${name}`);
          });
        } finally {
          await database.execute('PRAGMA foreign_keys = ON');
        }
      }),

    purgeDeletedRows: () =>
      queue.runTask((database) => database.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}
