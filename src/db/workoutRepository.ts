import { findPreset, PRESET_WORKOUTS } from '@/src/domain/presets';
import type { WorkoutDraft, WorkoutTemplate } from '@/src/domain/workout';

import type { QueryQueue } from './queryQueue';

interface WorkoutRow {
  id: string;
  name: string;
  rounds: number;
  work_sec: number;
  rest_sec: number;
  warmup_sec: number;
  cooldown_sec: number;
  work_calorie_goal: number | null;
  is_round_duration_fixed: number;
  target_watts: number | null;
  audio_cues: number;
  created_at: number;
  updated_at: number;
}

const UPSERT_WORKOUT = `
  REPLACE INTO workouts (
    id, name, rounds, work_sec, rest_sec, warmup_sec, cooldown_sec, work_calorie_goal,
    is_round_duration_fixed, target_watts, audio_cues, updated_at, created_at
  ) VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12, ifnull((SELECT created_at FROM workouts WHERE id = ?1), ?12))`;

const SELECT_LAST_USED_ID = `
  SELECT template_id AS id FROM sessions
  WHERE state = 'finished'
    AND (template_id IN (${PRESET_WORKOUTS.map(() => '?').join(',')}) OR template_id IN (SELECT id FROM workouts))
  ORDER BY started_at DESC LIMIT 1`;

function convertRowToWorkout(row: WorkoutRow): WorkoutTemplate {
  return {
    id: row.id,
    name: row.name,
    isPreset: false,
    category: 'custom',
    rounds: row.rounds,
    workSec: row.work_sec,
    restSec: row.rest_sec,
    warmupSec: row.warmup_sec,
    cooldownSec: row.cooldown_sec,
    workCalorieGoal: row.work_calorie_goal,
    isRoundDurationFixed: row.is_round_duration_fixed === 1,
    targetWatts: row.target_watts,
    audioCues: row.audio_cues === 1,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

function assertCustomId(id: string): void {
  if (findPreset(id)) throw new Error(`id must not be that of a preset, which is read-only, received ${id}`);
}

export function createWorkoutRepository(queue: QueryQueue) {
  async function selectWorkouts(sql: string, params?: string[]): Promise<WorkoutTemplate[]> {
    const rows = await queue.runTask((connection) => connection.selectRows<WorkoutRow>(sql, params));
    return rows.map(convertRowToWorkout);
  }

  /** A preset or a custom workout. */
  async function getWorkout(id: string): Promise<WorkoutTemplate | null> {
    return findPreset(id) ?? (await selectWorkouts('SELECT * FROM workouts WHERE id = ?', [id]))[0] ?? null;
  }

  return {
    getWorkout,

    /** Newest first. */
    listCustomWorkouts: () => selectWorkouts('SELECT * FROM workouts ORDER BY created_at DESC, id'),

    /** The workout of the latest finished ride whose workout still exists. */
    async getLastUsedWorkout(): Promise<WorkoutTemplate | null> {
      const presetIds = PRESET_WORKOUTS.map(({ id }) => id);
      const [row] = await queue.runTask((connection) =>
        connection.selectRows<{ id: string }>(SELECT_LAST_USED_ID, presetIds),
      );
      return row ? getWorkout(row.id) : null;
    },

    /** Creates the workout, or updates it and keeps its `createdAt`. Rejects the id of a preset. */
    async saveWorkout(id: string, draft: WorkoutDraft, nowMs: number): Promise<void> {
      assertCustomId(id);
      await queue.runTask((connection) =>
        connection.run(UPSERT_WORKOUT, [
          id,
          draft.name,
          draft.rounds,
          draft.workSec,
          draft.restSec,
          draft.warmupSec,
          draft.cooldownSec,
          draft.workCalorieGoal,
          Number(draft.isRoundDurationFixed),
          draft.targetWatts,
          Number(draft.audioCues),
          nowMs,
        ]),
      );
    },

    /** Rejects the id of a preset. */
    async deleteWorkout(id: string): Promise<void> {
      assertCustomId(id);
      await queue.runTask((connection) => connection.run('DELETE FROM workouts WHERE id = ?', [id]));
    },
  };
}

export type WorkoutRepository = ReturnType<typeof createWorkoutRepository>;
