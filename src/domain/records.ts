import type { Best, Score, Session } from './session';

export const RECENT_RECORD_DAY_COUNT = 90;

/** The ride that set a record. Of rides with equal results, the earliest holds it. */
interface RecordHolder {
  sessionId: string;
  /** Epoch milliseconds. */
  startedAt: number;
}

export interface BestRecord extends Best, RecordHolder {}

interface ScoreRecord extends RecordHolder {
  score: Score;
}

/** The best of the ranked attempts that share `comparisonKey`. */
export interface WorkoutRecord extends ScoreRecord {
  comparisonKey: string;
  /** The name under which the record was ridden. */
  workoutName: string;
  attemptCount: number;
}

/** A size that no ride has reached is left out. */
export interface Records {
  /** Ordered by `size`. */
  power: BestRecord[];
  /** The same for the last `RECENT_RECORD_DAY_COUNT` days. */
  recentPower: BestRecord[];
  /** The kinds `calories` and then `time`, each ordered by `size`. */
  calories: BestRecord[];
  /** The most recently ridden workout first. */
  workouts: WorkoutRecord[];
}

/** The results with which a ride beat every earlier ride. A first result beats nothing. */
export interface NewRecords {
  bests: { best: Best; previous: BestRecord }[];
  score: { score: Score; previous: ScoreRecord } | null;
}

export type RankedSession = Session & { score: Score };

/** `best` and `latest` can be the same ride. */
export interface Attempts {
  best: RankedSession;
  latest: RankedSession;
}
