import type { DatabaseAdapter, SqlConnection } from './database';

/**
 * Serializes all access to the one connection, so that no query runs inside another caller's transaction.
 * A task must not await the queue: it would wait for itself.
 */
export interface QueryQueue {
  runTask<Result>(task: (database: DatabaseAdapter) => Promise<Result>): Promise<Result>;
  runTransaction<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on some errors (SQLITE_FULL, SQLITE_IOERR), and then rejects ROLLBACK.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createQueryQueue(database: DatabaseAdapter): QueryQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  const runTask: QueryQueue['runTask'] = (task) => {
    const result = lastTask.then(() => task(database));
    lastTask = result.catch(() => undefined);
    return result;
  };

  return { runTask, runTransaction: (task) => runTask((connection) => runInTransaction(connection, task)) };
}
