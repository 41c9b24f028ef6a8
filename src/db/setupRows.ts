import type { SessionMode, SessionSetup } from '@/src/domain/session';
import type { WorkoutStructure } from '@/src/domain/workout';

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
