/** Times named `*_at` are epoch milliseconds. `key` columns are local to one database; `id` columns are UUIDs. */
export const SCHEMA_V1 = `
CREATE TABLE settings (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  max_hr INTEGER NOT NULL,
  is_max_hr_set INTEGER NOT NULL,
  zone1_upper_pct REAL NOT NULL,
  zone2_upper_pct REAL NOT NULL,
  zone3_upper_pct REAL NOT NULL,
  zone4_upper_pct REAL NOT NULL,
  zone2_low_bpm INTEGER,
  zone2_high_bpm INTEGER,
  units TEXT NOT NULL,
  audio_cues INTEGER NOT NULL,
  health_sync INTEGER NOT NULL
) STRICT;

CREATE TABLE backup_status (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  last_backup_at INTEGER,
  reminder_dismissed_at INTEGER
) STRICT;

CREATE TABLE devices (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  last_connected_at INTEGER NOT NULL
) STRICT;

-- Custom workouts. Presets are constants in the app.
CREATE TABLE workouts (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  rounds INTEGER NOT NULL,
  work_sec INTEGER NOT NULL,
  rest_sec INTEGER NOT NULL,
  warmup_sec INTEGER NOT NULL,
  cooldown_sec INTEGER NOT NULL,
  work_calorie_goal INTEGER,
  is_round_duration_fixed INTEGER NOT NULL,
  target_watts INTEGER,
  audio_cues INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE sessions (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  state TEXT NOT NULL,
  mode TEXT NOT NULL,
  started_at INTEGER NOT NULL,
  -- The workout as it was ridden. template_id is no foreign key: a ride outlives its workout.
  template_id TEXT,
  workout_name TEXT,
  rounds INTEGER,
  work_sec INTEGER,
  rest_sec INTEGER,
  warmup_sec INTEGER,
  cooldown_sec INTEGER,
  work_calorie_goal INTEGER,
  is_round_duration_fixed INTEGER,
  target_watts INTEGER,
  -- The zones in force.
  zone1_upper_bpm INTEGER NOT NULL,
  zone2_upper_bpm INTEGER NOT NULL,
  zone3_upper_bpm INTEGER NOT NULL,
  zone4_upper_bpm INTEGER NOT NULL,
  zone2_low_bpm INTEGER NOT NULL,
  zone2_high_bpm INTEGER NOT NULL,
  -- The summary, written when the ride finishes.
  ended_at INTEGER,
  active_sec INTEGER NOT NULL DEFAULT 0,
  paused_sec INTEGER NOT NULL DEFAULT 0,
  calories INTEGER NOT NULL DEFAULT 0,
  distance_m REAL NOT NULL DEFAULT 0,
  avg_watts REAL,
  max_watts INTEGER,
  avg_rpm REAL,
  max_rpm INTEGER,
  avg_hr INTEGER,
  max_hr INTEGER,
  zone1_sec INTEGER NOT NULL DEFAULT 0,
  zone2_sec INTEGER NOT NULL DEFAULT 0,
  zone3_sec INTEGER NOT NULL DEFAULT 0,
  zone4_sec INTEGER NOT NULL DEFAULT 0,
  zone5_sec INTEGER NOT NULL DEFAULT 0,
  time_in_zone2_sec INTEGER,
  time_on_target_sec INTEGER,
  avg_work_watts REAL,
  consistency_pct REAL,
  watts_per_bpm REAL,
  -- Set for a ranked attempt. Attempts with one comparison_key are comparable.
  comparison_key TEXT,
  score_kind TEXT,
  score_value REAL,
  score_tiebreak REAL,
  health_sync_state TEXT NOT NULL DEFAULT 'off',
  health_record_id TEXT
) STRICT;

CREATE INDEX sessions_by_start ON sessions (state, started_at);
CREATE INDEX sessions_by_comparison_key ON sessions (comparison_key) WHERE comparison_key IS NOT NULL;

-- The recorder's position in an unfinished ride, as JSON. Removed when the ride finishes.
CREATE TABLE checkpoints (
  session_key INTEGER PRIMARY KEY REFERENCES sessions (key) ON DELETE CASCADE,
  content TEXT NOT NULL
) STRICT;

CREATE TABLE samples (
  session_key INTEGER NOT NULL REFERENCES sessions (key) ON DELETE CASCADE,
  t_sec INTEGER NOT NULL,
  watts INTEGER,
  rpm INTEGER,
  calories INTEGER,
  distance_m REAL,
  hr INTEGER,
  PRIMARY KEY (session_key, t_sec)
) STRICT, WITHOUT ROWID;

CREATE TABLE intervals (
  session_key INTEGER NOT NULL REFERENCES sessions (key) ON DELETE CASCADE,
  interval_index INTEGER NOT NULL,
  id TEXT NOT NULL,
  kind TEXT NOT NULL,
  round INTEGER NOT NULL,
  start_sec INTEGER NOT NULL,
  duration_sec INTEGER NOT NULL,
  end_reason TEXT NOT NULL,
  calories INTEGER NOT NULL,
  distance_m REAL NOT NULL,
  avg_watts REAL,
  max_watts INTEGER,
  avg_rpm REAL,
  max_rpm INTEGER,
  avg_hr INTEGER,
  max_hr INTEGER,
  avg_pace_sec_per_km REAL,
  PRIMARY KEY (session_key, interval_index)
) STRICT, WITHOUT ROWID;

CREATE TABLE pauses (
  session_key INTEGER NOT NULL REFERENCES sessions (key) ON DELETE CASCADE,
  at_sec INTEGER NOT NULL,
  duration_ms INTEGER NOT NULL,
  PRIMARY KEY (session_key, at_sec)
) STRICT, WITHOUT ROWID;

CREATE TABLE bests (
  session_key INTEGER NOT NULL REFERENCES sessions (key) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  size INTEGER NOT NULL,
  value REAL NOT NULL,
  PRIMARY KEY (session_key, kind, size)
) STRICT, WITHOUT ROWID;

CREATE INDEX bests_by_value ON bests (kind, size, value);
`;
