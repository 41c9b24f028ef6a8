import type { ZoneBounds } from './settings';
import type { WorkoutStructure } from './workout';
import type { BpmRange } from './zones';

export type SessionMode = 'free' | 'interval' | 'zone2';
export type SessionState = 'active' | 'paused' | 'finished' | 'discarded';
export type HealthSyncState = 'pending' | 'saved' | 'failed' | 'off';
export type IntervalKind = 'warmup' | 'work' | 'rest' | 'cooldown';
export type IntervalEndReason = 'time' | 'goal' | 'skip' | 'end';

/** One second of active time. `calories` and `distanceM` are cumulative, and null in a missing sample. */
export interface Sample {
  tSec: number;
  watts: number | null;
  rpm: number | null;
  calories: number | null;
  distanceM: number | null;
  hr: number | null;
}

export interface Pause {
  /** The `tSec` of the first sample after the pause. */
  atSec: number;
  durationMs: number;
}

/** Covers the samples in `[startSec, startSec + durationSec)`. */
export interface IntervalBoundary {
  kind: IntervalKind;
  round: number;
  startSec: number;
  durationSec: number;
  endReason: IntervalEndReason;
}

/** An average or maximum is null when no sample has the value. */
export interface SampleStatistics {
  avgWatts: number | null;
  maxWatts: number | null;
  avgRpm: number | null;
  maxRpm: number | null;
  avgHr: number | null;
  maxHr: number | null;
  distanceM: number;
  calories: number;
}

export interface Interval extends IntervalBoundary, SampleStatistics {
  id: string;
  sessionId: string;
  index: number;
  avgPaceSecPerKm: number | null;
}

/**
 * The result of a ranked attempt.
 * - `calories`: `value` is work calories and `tiebreak` is work energy in joules. Higher wins both.
 * - `time`: `value` is total work seconds and `tiebreak` is 0. Lower wins.
 * - `rounds`: `value` is rounds made (higher wins) and `tiebreak` is total work seconds (lower wins).
 */
export interface Score {
  kind: 'calories' | 'time' | 'rounds';
  value: number;
  tiebreak: number;
}

/** One of a ride's best efforts. */
export interface Best {
  /** `power`: watts over `size` s. `calories`: kcal in `size` s. `time`: seconds for `size` kcal. */
  kind: 'power' | 'calories' | 'time';
  size: number;
  value: number;
}

/** What is fixed when a ride starts. */
export interface SessionSetup {
  id: string;
  mode: SessionMode;
  /** `templateId`, `workoutName` and `structure` are set exactly when `mode` is `interval`. */
  templateId: string | null;
  workoutName: string | null;
  structure: WorkoutStructure | null;
  zoneUpperBpm: ZoneBounds;
  zone2Range: BpmRange;
  /** Epoch milliseconds. */
  startedAt: number;
}

/** A finished ride. */
export interface Session extends SessionSetup, SampleStatistics {
  state: SessionState;
  /** Epoch milliseconds of the last sample. */
  endedAt: number;
  activeSec: number;
  pausedSec: number;
  timeInZoneSec: readonly [number, number, number, number, number];
  /** Seconds inside `zone2Range`. Null unless `mode` is `zone2` and a sample has a heart rate. */
  timeInZone2Sec: number | null;
  /** Work seconds within tolerance of `structure.targetWatts`. Null without a target or without work watts. */
  timeOnTargetSec: number | null;
  avgWorkWatts: number | null;
  consistencyPct: number | null;
  /** Mean watts over mean bpm, of the samples that have both. */
  wattsPerBpm: number | null;
  /** Null unless the ride is a ranked attempt. */
  score: Score | null;
  healthSyncState: HealthSyncState;
  healthRecordId: string | null;
}

/** What the recorder produces: the input of `summarizeSession`. `samples[n].tSec` is `n`. */
export interface Recording {
  setup: SessionSetup;
  samples: readonly Sample[];
  /** Includes steps skipped before their first sample, with `durationSec` 0. */
  boundaries: readonly IntervalBoundary[];
  pauses: readonly Pause[];
}

/** Everything stored about a finished ride. */
export interface SessionDetail {
  session: Session;
  intervals: readonly Interval[];
  samples: readonly Sample[];
  pauses: readonly Pause[];
  bests: readonly Best[];
}
