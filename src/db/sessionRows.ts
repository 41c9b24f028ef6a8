import { getComparisonKey } from '@/src/domain/score';
import type { HealthSyncState, Score, Session, SessionState } from '@/src/domain/session';

import { convertRowToSetup, convertSetupToRow, type SetupRow } from './setupRows';
import { convertRowToStatistics, convertStatisticsToRow, type StatisticsRow } from './statisticsRows';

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
