import type { SqlConnection } from './database';
import { runInTransaction, type QueryQueue } from './queryQueue';
import { SCHEMA_V1 } from './schemaV1';
import { selectRow } from './selectRow';

/** `MIGRATIONS[n]` upgrades version n to n + 1. A released migration is never edited. */
const MIGRATIONS: readonly string[] = [SCHEMA_V1];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** "SQAL" in ASCII: marks a SQLite file as this app's. */
export const APPLICATION_ID = 0x5351414c;

export class NewerSchemaError extends Error {
  constructor(version: number) {
    super(`user_version must be at most ${SCHEMA_VERSION}, received ${version}`);
    this.name = 'NewerSchemaError';
  }
}

async function getSchemaVersion(connection: SqlConnection): Promise<number> {
  const row = await selectRow<{ user_version: number }>(connection, 'PRAGMA user_version');
  return row.user_version;
}

/** Opens the database and migrates it. Rejects with `NewerSchemaError`, before any write, for a newer file. */
export function openDatabase(queue: QueryQueue): Promise<void> {
  return queue.runTask(async (database) => {
    await database.open();
    const version = await getSchemaVersion(database);
    if (version > SCHEMA_VERSION) throw new NewerSchemaError(version);

    await database.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000');
    for (const [offset, migration] of MIGRATIONS.slice(version).entries()) {
      await runInTransaction(database, async (connection) => {
        await connection.execute(migration);
        await connection.execute(
          `PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${version + offset + 1}`,
        );
      });
    }
  });
}
