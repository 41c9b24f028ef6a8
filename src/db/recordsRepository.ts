import { BEST_KINDS, BEST_SIZES, isLowerBetter } from '@/src/domain/bests';
import type { BestRecord, RankedSession, WorkoutRecord } from '@/src/domain/records';
import { SCORE_DIRECTIONS } from '@/src/domain/score';
import type { Best, Score } from '@/src/domain/session';

import type { SqlConnection, SqlValue } from './database';
import type { QueryQueue } from './queryQueue';
import { convertRowToSession, type SessionRow } from './sessionRows';

/** No query reads the samples table. Times are epoch milliseconds, compared with a ride's start. */
export interface RecordsRepository {
  /** The record of each size of `kind`, over all rides or over those that started before `beforeMs`. */
  listBestRecords(kind: Best['kind'], beforeMs?: number): Promise<BestRecord[]>;
  listPowerRecordsSince(sinceMs: number): Promise<BestRecord[]>;
  listWorkoutRecords(): Promise<WorkoutRecord[]>;
  getBestAttempt(comparisonKey: string, filter?: AttemptFilter): Promise<RankedSession | null>;
  getLatestAttempt(comparisonKey: string): Promise<RankedSession | null>;
  /** The ids of the rides that hold a record and took it from an earlier ride. */
  listRecordSessionIds(): Promise<string[]>;
}

interface AttemptFilter {
  beforeMs?: number;
  excludedId?: string;
}

const MAX_TIME_MS = Number.MAX_SAFE_INTEGER;

function buildScoreOrder(field: 'value' | 'tiebreak'): string {
  const cases = Object.entries(SCORE_DIRECTIONS).map(
    ([kind, direction]) => `WHEN '${kind}' THEN ${direction[field]}`,
  );
  return `score_${field} * CASE score_kind ${cases.join(' ')} END DESC`;
}

const BEST_ATTEMPT_ORDER = `${buildScoreOrder('value')}, ${buildScoreOrder('tiebreak')}, started_at`;

const BEST_RECORD_COLUMNS = 'kind, size, value, sessions.id AS sessionId, started_at AS startedAt';

/** The best attempt of each comparison key as `sessions`, with that key's `attempts`. */
const WORKOUT_RECORD_TABLES = `
  (SELECT comparison_key AS attempt_key, count(*) AS attempt_count,
     min(started_at) AS first_started_at, max(started_at) AS last_started_at
   FROM sessions WHERE comparison_key IS NOT NULL GROUP BY comparison_key) AS attempts
  JOIN sessions ON sessions.key =
    (SELECT key FROM sessions WHERE comparison_key = attempt_key ORDER BY ${BEST_ATTEMPT_ORDER} LIMIT 1)`;

/**
 * CROSS JOIN fixes the join order: SQLite walks `bests_by_value` and stops at the first match. `last_key`
 * rejects most later rides from that index alone, without a lookup in `sessions`.
 */
function selectBestRecords(connection: SqlConnection, kind: Best['kind'], beforeMs: number) {
  const sizeQueries = BEST_SIZES[kind].map(
    (size) => `SELECT * FROM (
      SELECT ${BEST_RECORD_COLUMNS} FROM bests CROSS JOIN sessions ON sessions.key = session_key
      WHERE kind = ?1 AND size = ${size} AND value > 0 AND started_at < ?2
        AND +session_key <= (SELECT last_key FROM earlier)
      ORDER BY value ${isLowerBetter(kind) ? 'ASC' : 'DESC'}, started_at LIMIT 1)`,
  );
  return connection.selectRows<BestRecord>(
    `WITH earlier AS (SELECT max(key) AS last_key FROM sessions WHERE state = 'finished' AND started_at < ?2)
     ${sizeQueries.join(' UNION ALL ')} ORDER BY size`,
    [kind, beforeMs],
  );
}

async function hasEarlierBest(connection: SqlConnection, record: BestRecord): Promise<boolean> {
  const rows = await connection.selectRows(
    `SELECT 1 FROM bests CROSS JOIN sessions ON sessions.key = session_key
     WHERE kind = ? AND size = ? AND value > 0 AND started_at < ? LIMIT 1`,
    [record.kind, record.size, record.startedAt],
  );
  return rows.length > 0;
}

export function createRecordsRepository(queue: QueryQueue): RecordsRepository {
  const selectRows = <Row>(sql: string, params?: readonly SqlValue[]) =>
    queue.runTask((connection) => connection.selectRows<Row>(sql, params));

  async function selectAttempt(sql: string, params: readonly SqlValue[]): Promise<RankedSession | null> {
    const [row] = await selectRows<SessionRow>(sql, params);
    const session = row && convertRowToSession(row);
    return session?.score ? { ...session, score: session.score } : null;
  }

  return {
    listBestRecords: (kind, beforeMs = MAX_TIME_MS) =>
      queue.runTask((connection) => selectBestRecords(connection, kind, beforeMs)),

    listPowerRecordsSince: (sinceMs) =>
      selectRows<BestRecord>(
        `SELECT kind, size, value, sessionId, startedAt FROM (
           SELECT ${BEST_RECORD_COLUMNS},
             row_number() OVER (PARTITION BY size ORDER BY value DESC, started_at) AS position
           FROM sessions CROSS JOIN bests ON session_key = sessions.key
           WHERE state = 'finished' AND started_at >= ? AND kind = 'power' AND value > 0)
         WHERE position = 1 ORDER BY size`,
        [sinceMs],
      ),

    async listWorkoutRecords() {
      const rows = await selectRows<Omit<WorkoutRecord, 'score'> & Score>(
        `SELECT id AS sessionId, started_at AS startedAt, comparison_key AS comparisonKey,
           workout_name AS workoutName, attempt_count AS attemptCount,
           score_kind AS kind, score_value AS value, score_tiebreak AS tiebreak
         FROM ${WORKOUT_RECORD_TABLES} ORDER BY last_started_at DESC`,
      );
      return rows.map(({ kind, value, tiebreak, ...record }) => ({
        ...record,
        score: { kind, value, tiebreak },
      }));
    },

    getBestAttempt: (comparisonKey, { beforeMs = MAX_TIME_MS, excludedId } = {}) =>
      selectAttempt(
        `SELECT * FROM sessions WHERE comparison_key = ? AND started_at < ? AND id IS NOT ?
         ORDER BY ${BEST_ATTEMPT_ORDER} LIMIT 1`,
        [comparisonKey, beforeMs, excludedId ?? null],
      ),

    getLatestAttempt: (comparisonKey) =>
      selectAttempt('SELECT * FROM sessions WHERE comparison_key = ? ORDER BY started_at DESC LIMIT 1', [
        comparisonKey,
      ]),

    listRecordSessionIds: () =>
      queue.runTask(async (connection) => {
        const rows = await connection.selectRows<{ id: string }>(
          `SELECT id FROM ${WORKOUT_RECORD_TABLES} WHERE started_at > first_started_at`,
        );
        const sessionIds = rows.map((row) => row.id);
        for (const kind of BEST_KINDS) {
          for (const record of await selectBestRecords(connection, kind, MAX_TIME_MS)) {
            if (await hasEarlierBest(connection, record)) sessionIds.push(record.sessionId);
          }
        }
        return sessionIds;
      }),
  };
}
