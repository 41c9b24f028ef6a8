import type { RoundResult } from './race';
import type { IntervalBoundary, Pause, Sample, SessionSetup } from './session';

/** Unrounded: a dropout contributes a fraction of its counter increase. */
export interface Totals {
  distanceM: number;
  calories: number;
  stepCalories: number;
}

/** What the recorder needs, beside the samples, to finish or continue a ride. Stored as JSON. */
export interface Checkpoint {
  /** The steps that have ended. The open step follows from them. */
  boundaries: readonly IntervalBoundary[];
  /** A pause in progress counts up to the time of the checkpoint. */
  pauses: readonly Pause[];
  totals: Totals;
  lastRound: RoundResult | null;
  /** The workout's own audio switch. */
  hasAudioCues: boolean;
}

export interface UnfinishedRide {
  setup: SessionSetup;
  samples: readonly Sample[];
  checkpoint: Checkpoint;
}

export const INITIAL_CHECKPOINT: Checkpoint = {
  boundaries: [],
  pauses: [],
  totals: { distanceM: 0, calories: 0, stepCalories: 0 },
  lastRound: null,
  hasAudioCues: true,
};
