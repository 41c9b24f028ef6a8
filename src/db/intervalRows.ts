import type { Interval, IntervalEndReason, IntervalKind } from '@/src/domain/session';

import type { SqlConnection } from './database';
import { insertRows } from './insertRows';
import { convertRowToStatistics, convertStatisticsToRow, type StatisticsRow } from './statisticsRows';

interface IntervalRow extends StatisticsRow {
  session_key: number;
  interval_index: number;
  id: string;
  kind: IntervalKind;
  round: number;
  start_sec: number;
  duration_sec: number;
  end_reason: IntervalEndReason;
  avg_pace_sec_per_km: number | null;
}

export function insertIntervals(
  connection: SqlConnection,
  sessionKey: number,
  intervals: readonly Interval[],
): Promise<void> {
  return insertRows<IntervalRow>(
    connection,
    'intervals',
    intervals.map((interval) => ({
      ...convertStatisticsToRow(interval),
      session_key: sessionKey,
      interval_index: interval.index,
      id: interval.id,
      kind: interval.kind,
      round: interval.round,
      start_sec: interval.startSec,
      duration_sec: interval.durationSec,
      end_reason: interval.endReason,
      avg_pace_sec_per_km: interval.avgPaceSecPerKm,
    })),
  );
}

export async function selectIntervals(
  connection: SqlConnection,
  session: { key: number; id: string },
): Promise<Interval[]> {
  const rows = await connection.selectRows<IntervalRow>(
    'SELECT * FROM intervals WHERE session_key = ? ORDER BY interval_index',
    [session.key],
  );
  return rows.map((row) => ({
    ...convertRowToStatistics(row),
    id: row.id,
    sessionId: session.id,
    index: row.interval_index,
    kind: row.kind,
    round: row.round,
    startSec: row.start_sec,
    durationSec: row.duration_sec,
    endReason: row.end_reason,
    avgPaceSecPerKm: row.avg_pace_sec_per_km,
  }));
}
