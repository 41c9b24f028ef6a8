import type { Best, Pause, Session, SessionDetail } from '@/src/domain/session';

import type { SqlConnection } from './database';
import { insertRows } from './insertRows';
import { insertIntervals, selectIntervals } from './intervalRows';
import type { QueryQueue } from './queryQueue';
import { insertSamples, selectSamples } from './sampleRows';
import { convertRowToSession, convertSessionToRow, type SessionRow } from './sessionRows';

export interface SessionRepository {
  /**
   * Finishes a ride in one transaction, whether or not it has a row yet. The first `storedSampleCount`
   * samples are already stored and are not written again. Safe to repeat.
   */
  saveFinishedSession(detail: SessionDetail, options: { storedSampleCount: number }): Promise<void>;
  /** Null unless the ride is finished. */
  getSession(id: string): Promise<Session | null>;
  /** Null unless the ride is finished. */
  getSessionDetail(id: string): Promise<SessionDetail | null>;
  deleteSession(id: string): Promise<void>;
}

/** Resolves to the row's key, which an existing row keeps. */
async function upsertSession(connection: SqlConnection, session: Session): Promise<number> {
  const row = convertSessionToRow(session);
  const columns = Object.keys(row);
  await connection.run(
    `INSERT INTO sessions (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    Object.values(row),
  );
  const storedRow = await selectFinishedRow(connection, session.id);
  if (!storedRow) throw new Error(`session.state must be finished, received ${session.state}`);
  return storedRow.key;
}

async function selectFinishedRow(connection: SqlConnection, id: string) {
  const [row] = await connection.selectRows<SessionRow & { key: number }>(
    "SELECT * FROM sessions WHERE id = ? AND state = 'finished'",
    [id],
  );
  return row;
}

export function createSessionRepository(queue: QueryQueue): SessionRepository {
  return {
    saveFinishedSession: ({ session, samples, intervals, pauses, bests }, { storedSampleCount }) =>
      queue.runTransaction(async (connection) => {
        const key = await upsertSession(connection, session);
        await connection.run('DELETE FROM samples WHERE session_key = ? AND t_sec >= ?', [
          key,
          samples.length,
        ]);
        for (const table of ['checkpoints', 'intervals', 'pauses', 'bests']) {
          await connection.run(`DELETE FROM ${table} WHERE session_key = ?`, [key]);
        }
        await insertSamples(connection, key, samples.slice(storedSampleCount));
        await insertIntervals(connection, key, intervals);
        await insertRows(
          connection,
          'pauses',
          pauses.map(({ atSec, durationMs }) => ({
            session_key: key,
            at_sec: atSec,
            duration_ms: durationMs,
          })),
        );
        await insertRows(
          connection,
          'bests',
          bests.map(({ kind, size, value }) => ({ session_key: key, kind, size, value })),
        );
      }),

    getSession: (id) =>
      queue.runTask(async (connection) => {
        const row = await selectFinishedRow(connection, id);
        return row ? convertRowToSession(row) : null;
      }),

    getSessionDetail: (id) =>
      queue.runTask(async (connection) => {
        const row = await selectFinishedRow(connection, id);
        if (!row) return null;
        return {
          session: convertRowToSession(row),
          intervals: await selectIntervals(connection, row),
          samples: await selectSamples(connection, row.key),
          pauses: await connection.selectRows<Pause>(
            'SELECT at_sec AS atSec, duration_ms AS durationMs FROM pauses WHERE session_key = ? ORDER BY at_sec',
            [row.key],
          ),
          bests: await connection.selectRows<Best>(
            'SELECT kind, size, value FROM bests WHERE session_key = ? ORDER BY kind, size',
            [row.key],
          ),
        };
      }),

    deleteSession: (id) =>
      queue.runTask(async (connection) => {
        await connection.run('DELETE FROM sessions WHERE id = ?', [id]);
      }),
  };
}
