import type { RestoreOptions, RestoreResult } from '@/src/domain/transfer';

import type { SqlConnection } from './database';
import { selectRow } from './selectRow';

/** The tables that hold the parts of a finished ride. */
const SESSION_PART_TABLES = ['samples', 'intervals', 'pauses', 'bests'];

async function listColumnsExcept(connection: SqlConnection, table: string, keyColumn: string) {
  const columns = await connection.selectRows<{ name: string }>(
    "SELECT name FROM pragma_table_info(?, 'main') WHERE name != ?",
    [table, keyColumn],
  );
  return columns.map(({ name }) => name);
}

/** Resolves to the number of rides added. */
async function mergeSessions(connection: SqlConnection): Promise<number> {
  // SQLite gives each new row a key above every existing one.
  const { lastKey } = await selectRow<{ lastKey: number }>(
    connection,
    'SELECT ifnull(max(key), 0) AS lastKey FROM main.sessions',
  );
  const sessionColumns = (await listColumnsExcept(connection, 'sessions', 'key')).join(', ');
  const { changeCount } = await connection.run(
    `INSERT INTO main.sessions (${sessionColumns})
     SELECT ${sessionColumns} FROM snapshot.sessions WHERE id NOT IN (SELECT id FROM main.sessions) ORDER BY key`,
  );

  // The phone that made the backup may have written these rides to the health store since.
  await connection.run(
    "UPDATE main.sessions SET health_sync_state = 'off' WHERE key > ? AND health_sync_state != 'saved'",
    [lastKey],
  );

  for (const table of SESSION_PART_TABLES) {
    const columns = await listColumnsExcept(connection, table, 'session_key');
    // CROSS JOIN fixes the join order, so that rows are read and appended in primary key order.
    await connection.run(
      `INSERT INTO main.${table} (session_key, ${columns.join(', ')})
       SELECT added.key, ${columns.map((column) => `part.${column}`).join(', ')}
       FROM main.sessions AS added
       CROSS JOIN snapshot.sessions AS source ON source.id = added.id
       CROSS JOIN snapshot.${table} AS part ON part.session_key = source.key
       WHERE added.key > ?`,
      [lastKey],
    );
  }
  return changeCount;
}

/** The file counts as this phone's last backup only when it holds every ride on the phone. */
async function mergeBackupStatus(connection: SqlConnection): Promise<void> {
  await connection.run(
    `INSERT INTO main.backup_status SELECT * FROM snapshot.backup_status
     WHERE NOT EXISTS (
       SELECT 1 FROM main.sessions WHERE state = 'finished' AND id NOT IN (SELECT id FROM snapshot.sessions)
     )
     ON CONFLICT DO UPDATE SET last_backup_at = max(ifnull(last_backup_at, 0), excluded.last_backup_at)`,
  );
}

/** Adds the snapshot's rides and workouts whose UUID is new, and leaves every existing one as it is. */
export async function mergeSnapshot(
  connection: SqlConnection,
  options: RestoreOptions,
): Promise<RestoreResult> {
  const addedRideCount = await mergeSessions(connection);
  const { changeCount: addedWorkoutCount } = await connection.run(
    'INSERT INTO main.workouts SELECT * FROM snapshot.workouts WHERE id NOT IN (SELECT id FROM main.workouts)',
  );
  await mergeBackupStatus(connection);
  if (options.shouldReplaceSettings) {
    await connection.run('DELETE FROM main.settings');
    await connection.run('INSERT INTO main.settings SELECT * FROM snapshot.settings');
  }
  return { addedRideCount, addedWorkoutCount };
}
