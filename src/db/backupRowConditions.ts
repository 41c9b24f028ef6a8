import { WORKOUT_LIMITS, ZONE_LIMITS, type Limit } from '@/src/domain/limits';
import { PRESET_WORKOUTS } from '@/src/domain/presets';
import { READING_RANGES } from '@/src/domain/readingRanges';

/** Epoch milliseconds, up to the year 2200. */
const TIME_LIMIT: Limit = { min: 0, max: Date.UTC(2200, 0) };
/** Rejects only what no ride can produce: negative, infinite and unsafe numbers. */
const QUANTITY_LIMIT: Limit = { min: 0, max: 1e12 };
const BOOLEAN_LIMIT: Limit = { min: 0, max: 1 };
const PERCENT_LIMIT: Limit = { min: 0, max: 100 };
const ID_LENGTH_LIMIT: Limit = { min: 1, max: 64 };

/** Null passes: the schema's NOT NULL constraints decide where it is allowed. */
function requireRange({ min, max }: Limit, ...expressions: string[]): string[] {
  return expressions.map((expression) => `(${expression} BETWEEN ${min} AND ${max}) IS NOT FALSE`);
}

/** `expression` must be true of the ride that the row belongs to, which must exist. */
function requireRide(expression = 'TRUE'): string {
  return `(SELECT ${expression} FROM snapshot.sessions AS ride WHERE ride.key = row.session_key)`;
}

const STRUCTURE_CONDITIONS = [
  ...requireRange(WORKOUT_LIMITS.rounds, 'rounds'),
  ...requireRange(WORKOUT_LIMITS.workSec, 'work_sec'),
  ...requireRange(WORKOUT_LIMITS.restSec, 'rest_sec'),
  ...requireRange(WORKOUT_LIMITS.warmupSec, 'warmup_sec'),
  ...requireRange(WORKOUT_LIMITS.cooldownSec, 'cooldown_sec'),
  ...requireRange(WORKOUT_LIMITS.workCalorieGoal, 'work_calorie_goal'),
  ...requireRange(WORKOUT_LIMITS.targetWatts, 'target_watts'),
  ...requireRange(BOOLEAN_LIMIT, 'is_round_duration_fixed'),
];

const STATISTICS_CONDITIONS = [
  ...requireRange(QUANTITY_LIMIT, 'calories', 'distance_m'),
  ...requireRange(READING_RANGES.watts, 'avg_watts', 'max_watts'),
  ...requireRange(READING_RANGES.rpm, 'avg_rpm', 'max_rpm'),
  ...requireRange(READING_RANGES.bpm, 'avg_hr', 'max_hr'),
];

/** For each table, the SQL conditions that every row of a backup satisfies. The row's alias is `row`. */
export const ROW_CONDITIONS: Record<string, readonly string[]> = {
  devices: ['FALSE'],
  checkpoints: ['FALSE'],
  backup_status: [
    'last_backup_at IS NOT NULL',
    ...requireRange(TIME_LIMIT, 'last_backup_at', 'reminder_dismissed_at'),
  ],
  settings: [
    ...requireRange(ZONE_LIMITS.maxHr, 'max_hr'),
    ...requireRange(ZONE_LIMITS.zoneUpperPct, 'zone1_upper_pct', 'zone4_upper_pct'),
    'zone1_upper_pct < zone2_upper_pct AND zone2_upper_pct < zone3_upper_pct AND zone3_upper_pct < zone4_upper_pct',
    ...requireRange(ZONE_LIMITS.zone2Bpm, 'zone2_low_bpm', 'zone2_high_bpm'),
    'ifnull(zone2_low_bpm < zone2_high_bpm, zone2_low_bpm IS zone2_high_bpm)',
    "units IN ('metric', 'imperial')",
    ...requireRange(BOOLEAN_LIMIT, 'is_max_hr_set', 'audio_cues', 'health_sync'),
  ],
  workouts: [
    ...PRESET_WORKOUTS.map(({ id }) => `id != '${id}'`),
    ...requireRange(ID_LENGTH_LIMIT, 'length(id)'),
    ...requireRange(WORKOUT_LIMITS.nameLength, 'length(name)'),
    ...STRUCTURE_CONDITIONS,
    ...requireRange(BOOLEAN_LIMIT, 'audio_cues'),
    ...requireRange(TIME_LIMIT, 'created_at', 'updated_at'),
  ],
  sessions: [
    ...requireRange(ID_LENGTH_LIMIT, 'length(id)'),
    "state = 'finished'",
    "mode IN ('free', 'interval', 'zone2')",
    "(mode = 'interval') = (workout_name IS NOT NULL)",
    "(mode = 'interval') = (rounds + work_sec + rest_sec + warmup_sec + cooldown_sec IS NOT NULL)",
    ...requireRange(WORKOUT_LIMITS.nameLength, 'length(workout_name)'),
    ...STRUCTURE_CONDITIONS,
    ...requireRange(TIME_LIMIT, 'started_at', 'ended_at'),
    'ended_at >= started_at',
    `active_sec = (
      SELECT count(*) FROM snapshot.samples WHERE session_key = row.key AND t_sec >= 0 AND t_sec < row.active_sec
    )`,
    ...STATISTICS_CONDITIONS,
    ...requireRange(
      QUANTITY_LIMIT,
      'zone1_upper_bpm',
      'zone2_upper_bpm',
      'zone3_upper_bpm',
      'zone4_upper_bpm',
    ),
    ...requireRange(
      QUANTITY_LIMIT,
      'zone2_low_bpm',
      'zone2_high_bpm',
      'watts_per_bpm',
      'score_value',
      'score_tiebreak',
    ),
    ...requireRange(QUANTITY_LIMIT, 'zone1_sec', 'zone2_sec', 'zone3_sec', 'zone4_sec', 'zone5_sec'),
    ...requireRange(QUANTITY_LIMIT, 'paused_sec', 'time_in_zone2_sec', 'time_on_target_sec'),
    ...requireRange(READING_RANGES.watts, 'avg_work_watts'),
    ...requireRange(PERCENT_LIMIT, 'consistency_pct'),
    "score_kind IS NULL OR score_kind IN ('calories', 'time', 'rounds')",
    "health_sync_state IN ('pending', 'saved', 'failed', 'off')",
  ],
  samples: [
    ...requireRange(READING_RANGES.watts, 'watts'),
    ...requireRange(READING_RANGES.rpm, 'rpm'),
    ...requireRange(READING_RANGES.bpm, 'hr'),
    ...requireRange(QUANTITY_LIMIT, 'calories', 'distance_m'),
  ],
  intervals: [
    requireRide(
      'row.start_sec >= 0 AND row.duration_sec > 0 AND row.start_sec + row.duration_sec <= ride.active_sec',
    ),
    "kind IN ('warmup', 'work', 'rest', 'cooldown')",
    "end_reason IN ('time', 'goal', 'skip', 'end')",
    ...requireRange(QUANTITY_LIMIT, 'interval_index', 'round', 'avg_pace_sec_per_km'),
    ...STATISTICS_CONDITIONS,
  ],
  pauses: [
    requireRide('row.at_sec >= 0 AND row.at_sec < ride.active_sec'),
    ...requireRange(QUANTITY_LIMIT, 'duration_ms'),
  ],
  bests: [
    requireRide(),
    "kind IN ('power', 'calories', 'time')",
    ...requireRange(QUANTITY_LIMIT, 'size', 'value'),
  ],
};

/** The SQL conditions that a backup satisfies as a whole. */
export const FILE_CONDITIONS: readonly string[] = [
  'EXISTS (SELECT 1 FROM snapshot.backup_status)',
  // Each ride has all of its samples, so equal totals leave no sample without a ride.
  '(SELECT count(*) FROM snapshot.samples) = (SELECT total(active_sec) FROM snapshot.sessions)',
];
