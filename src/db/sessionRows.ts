import { getComparisonKey } from '@/src/domain/score';
import type {
  HealthSyncState,
  Sample,
  SampleStatistics,
  Score,
  Session,
  SessionMode,
  SessionSetup,
  SessionState,
} from '@/src/domain/session';
import type { WorkoutStructure } from '@/src/domain/workout';

import type { SqlConnection } from './database';
import { insertRows } from './insertRows';

/** The columns of `sessions` that are written when a ride starts. */
export interface SetupRow {
  id: string;
  mode: SessionMode;
  started_at: number;
  template_id: string | null;
  workout_name: string | null;
  rounds: number | null;
  work_sec: number | null;
  rest_sec: number | null;
  warmup_sec: number | null;
  cooldown_sec: number | null;
  work_calorie_goal: number | null;
  is_round_duration_fixed: number | null;
  target_watts: number | null;
  zone1_upper_bpm: number;
  zone2_upper_bpm: number;
  zone3_upper_bpm: number;
  zone4_upper_bpm: number;
  zone2_low_bpm: number;
  zone2_high_bpm: number;
}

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

/** A finished ride's row in `sessions`, without its `key`. */
export interface SessionRow extends SetupRow, StatisticsRow {
  state: SessionState;
  ended_at: number;
  active_sec: number;
  paused_sec: number;
  zone1_sec: number;
  zone2_sec: number;
  zone3_sec: number;
  zone4_sec: number;
  zone5_sec: number;
  time_in_zone2_sec: number | null;
  time_on_target_sec: number | null;
  avg_work_watts: number | null;
  consistency_pct: number | null;
  watts_per_bpm: number | null;
  comparison_key: string | null;
  score_kind: Score['kind'] | null;
  score_value: number | null;
  score_tiebreak: number | null;
  health_sync_state: HealthSyncState;
  health_record_id: string | null;
}

export function convertSetupToRow(setup: SessionSetup): SetupRow {
  const { structure } = setup;
  return {
    id: setup.id,
    mode: setup.mode,
    started_at: setup.startedAt,
    template_id: setup.templateId,
    workout_name: setup.workoutName,
    rounds: structure && structure.rounds,
    work_sec: structure && structure.workSec,
    rest_sec: structure && structure.restSec,
    warmup_sec: structure && structure.warmupSec,
    cooldown_sec: structure && structure.cooldownSec,
    work_calorie_goal: structure && structure.workCalorieGoal,
    is_round_duration_fixed: structure && Number(structure.isRoundDurationFixed),
    target_watts: structure && structure.targetWatts,
    zone1_upper_bpm: setup.zoneUpperBpm[0],
    zone2_upper_bpm: setup.zoneUpperBpm[1],
    zone3_upper_bpm: setup.zoneUpperBpm[2],
    zone4_upper_bpm: setup.zoneUpperBpm[3],
    zone2_low_bpm: setup.zone2Range.lowBpm,
    zone2_high_bpm: setup.zone2Range.highBpm,
  };
}

function convertRowToStructure(row: SetupRow): WorkoutStructure | null {
  if (row.rounds === null || row.work_sec === null) return null;
  return {
    rounds: row.rounds,
    workSec: row.work_sec,
    restSec: row.rest_sec ?? 0,
    warmupSec: row.warmup_sec ?? 0,
    cooldownSec: row.cooldown_sec ?? 0,
    workCalorieGoal: row.work_calorie_goal,
    isRoundDurationFixed: row.is_round_duration_fixed === 1,
    targetWatts: row.target_watts,
  };
}

export function convertRowToSetup(row: SetupRow): SessionSetup {
  return {
    id: row.id,
    mode: row.mode,
    startedAt: row.started_at,
    templateId: row.template_id,
    workoutName: row.workout_name,
    structure: convertRowToStructure(row),
    zoneUpperBpm: [row.zone1_upper_bpm, row.zone2_upper_bpm, row.zone3_upper_bpm, row.zone4_upper_bpm],
    zone2Range: { lowBpm: row.zone2_low_bpm, highBpm: row.zone2_high_bpm },
  };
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

export function convertSessionToRow(session: Session): SessionRow {
  const { score, structure } = session;
  return {
    ...convertSetupToRow(session),
    ...convertStatisticsToRow(session),
    state: session.state,
    ended_at: session.endedAt,
    active_sec: session.activeSec,
    paused_sec: session.pausedSec,
    zone1_sec: session.timeInZoneSec[0],
    zone2_sec: session.timeInZoneSec[1],
    zone3_sec: session.timeInZoneSec[2],
    zone4_sec: session.timeInZoneSec[3],
    zone5_sec: session.timeInZoneSec[4],
    time_in_zone2_sec: session.timeInZone2Sec,
    time_on_target_sec: session.timeOnTargetSec,
    avg_work_watts: session.avgWorkWatts,
    consistency_pct: session.consistencyPct,
    watts_per_bpm: session.wattsPerBpm,
    comparison_key: score && structure && getComparisonKey(structure),
    score_kind: score && score.kind,
    score_value: score && score.value,
    score_tiebreak: score && score.tiebreak,
    health_sync_state: session.healthSyncState,
    health_record_id: session.healthRecordId,
  };
}

function convertRowToScore(
  row: Pick<SessionRow, 'score_kind' | 'score_value' | 'score_tiebreak'>,
): Score | null {
  const { score_kind: kind, score_value: value, score_tiebreak: tiebreak } = row;
  return kind === null || value === null || tiebreak === null ? null : { kind, value, tiebreak };
}

export function convertRowToSession(row: SessionRow): Session {
  return {
    ...convertRowToSetup(row),
    ...convertRowToStatistics(row),
    state: row.state,
    endedAt: row.ended_at,
    activeSec: row.active_sec,
    pausedSec: row.paused_sec,
    timeInZoneSec: [row.zone1_sec, row.zone2_sec, row.zone3_sec, row.zone4_sec, row.zone5_sec],
    timeInZone2Sec: row.time_in_zone2_sec,
    timeOnTargetSec: row.time_on_target_sec,
    avgWorkWatts: row.avg_work_watts,
    consistencyPct: row.consistency_pct,
    wattsPerBpm: row.watts_per_bpm,
    score: convertRowToScore(row),
    healthSyncState: row.health_sync_state,
    healthRecordId: row.health_record_id,
  };
}

/** Replaces a stored sample with the same `tSec`, so that a retried write succeeds. */
export function insertSamples(
  connection: SqlConnection,
  sessionKey: number,
  samples: readonly Sample[],
): Promise<void> {
  return insertRows(
    connection,
    'samples',
    samples.map(({ tSec, watts, rpm, calories, distanceM, hr }) => ({
      session_key: sessionKey,
      t_sec: tSec,
      watts,
      rpm,
      calories,
      distance_m: distanceM,
      hr,
    })),
  );
}

export function selectSamples(connection: SqlConnection, sessionKey: number): Promise<Sample[]> {
  return connection.selectRows<Sample>(
    `SELECT t_sec AS tSec, watts, rpm, calories, distance_m AS distanceM, hr
     FROM samples WHERE session_key = ? ORDER BY t_sec`,
    [sessionKey],
  );
}
