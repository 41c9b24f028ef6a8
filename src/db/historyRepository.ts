import type { TimeRange } from '@/src/domain/calendar';
import type { ListedRide, RideTotals } from '@/src/domain/history';
import type { TrendRide } from '@/src/domain/trends';

import type { SqlConnection } from './database';
import type { QueryQueue } from './queryQueue';
import { selectManyRows, type ColumnExpressions } from './selectManyRows';
import { selectRow } from './selectRow';

/** Reads the summary columns of finished rides. No query reads the samples table. */
export interface HistoryRepository {
  /** Newest first. */
  listRides(): Promise<ListedRide[]>;
  /** Oldest first. */
  listTrendRides(): Promise<TrendRide[]>;
  /** Of the rides that started in `range`. */
  getTotals(range: TimeRange): Promise<RideTotals>;
}

const SHARED_COLUMNS = { id: 'id', workoutKey: 'coalesce(template_id, mode)', startedAt: 'started_at' };

const LISTED_RIDE_COLUMNS: ColumnExpressions<ListedRide> = {
  ...SHARED_COLUMNS,
  mode: 'mode',
  workoutName: 'workout_name',
  activeSec: 'active_sec',
  calories: 'calories',
  avgWatts: 'avg_watts',
};

const TREND_RIDE_COLUMNS: ColumnExpressions<TrendRide> = {
  ...SHARED_COLUMNS,
  avgWatts: 'avg_watts',
  avgWorkWatts: 'avg_work_watts',
  avgHr: 'avg_hr',
  consistencyPct: 'consistency_pct',
  wattsPerBpm: 'watts_per_bpm',
};

/** Every finished ride, oldest first. */
async function selectRides<Ride extends { startedAt: number }>(
  connection: SqlConnection,
  columns: ColumnExpressions<Ride>,
) {
  const rides = await selectManyRows<Ride>(connection, columns, "sessions WHERE state = 'finished'");
  return rides.sort((first, second) => first.startedAt - second.startedAt);
}

export function createHistoryRepository(queue: QueryQueue): HistoryRepository {
  return {
    listRides: () =>
      queue.runTask(async (connection) =>
        (await selectRides<ListedRide>(connection, LISTED_RIDE_COLUMNS)).reverse(),
      ),

    listTrendRides: () =>
      queue.runTask((connection) => selectRides<TrendRide>(connection, TREND_RIDE_COLUMNS)),

    getTotals: ({ startMs, endMs }) =>
      queue.runTask((connection) =>
        selectRow<RideTotals>(
          connection,
          `SELECT count(*) AS rideCount, total(active_sec) AS activeSec, total(calories) AS calories
           FROM sessions WHERE state = 'finished' AND started_at >= ? AND started_at < ?`,
          [startMs, endMs],
        ),
      ),
  };
}
