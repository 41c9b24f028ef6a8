import type { SampleStatistics } from '@/src/domain/session';

/** The columns that `sessions` and `intervals` share. */
export interface StatisticsRow {
  calories: number;
  distance_m: number;
  avg_watts: number | null;
  max_watts: number | null;
  avg_rpm: number | null;
  max_rpm: number | null;
  avg_hr: number | null;
  max_hr: number | null;
}

export function convertStatisticsToRow(statistics: SampleStatistics): StatisticsRow {
  return {
    calories: statistics.calories,
    distance_m: statistics.distanceM,
    avg_watts: statistics.avgWatts,
    max_watts: statistics.maxWatts,
    avg_rpm: statistics.avgRpm,
    max_rpm: statistics.maxRpm,
    avg_hr: statistics.avgHr,
    max_hr: statistics.maxHr,
  };
}

export function convertRowToStatistics(row: StatisticsRow): SampleStatistics {
  return {
    calories: row.calories,
    distanceM: row.distance_m,
    avgWatts: row.avg_watts,
    maxWatts: row.max_watts,
    avgRpm: row.avg_rpm,
    maxRpm: row.max_rpm,
    avgHr: row.avg_hr,
    maxHr: row.max_hr,
  };
}
