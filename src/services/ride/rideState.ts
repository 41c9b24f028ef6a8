import type { CueKind } from '@/src/domain/cue';
import type { PlanStep } from '@/src/domain/plan';
import type { RoundResult } from '@/src/domain/race';
import type { Sample, Score, SessionMode } from '@/src/domain/session';
import { DEFAULT_SETTINGS, type ZoneBounds } from '@/src/domain/settings';
import type { WorkoutStructure, WorkoutTemplate } from '@/src/domain/workout';
import {
  getZone2Range,
  getZoneUpperBpm,
  type BpmRange,
  type RangePosition,
  type Zone,
} from '@/src/domain/zones';
import type { Unsubscribe } from '@/src/utils/emitter';
import type { ReadonlyStore } from '@/src/utils/readonlyStore';

export const GRAPH_WINDOW_SEC = 300;

/** `saving` lasts until the database accepts the ride, across every retry. */
export type RideStatus = 'idle' | 'getReady' | 'active' | 'paused' | 'autoPaused' | 'saving';

export type RideOutcome = { kind: 'saved'; sessionId: string } | { kind: 'discarded' };

/**
 * Everything that the live screen draws. Each field is a primitive or keeps its identity until its content
 * changes, so a selector can return any field as it is. A missing value is null.
 */
export interface RideState {
  /** When a ride ends this returns to `idle`, and the other fields keep their last values. */
  status: RideStatus;
  /** How the last ride ended. Null during a ride and after `clearOutcome`. */
  outcome: RideOutcome | null;
  /** 5 down to 1 while `status` is `getReady`. */
  getReadyCount: number | null;

  mode: SessionMode;
  workoutName: string | null;
  structure: WorkoutStructure | null;
  zoneUpperBpm: ZoneBounds;
  zone2Range: BpmRange;

  watts: number | null;
  rpm: number | null;
  hr: number | null;
  hrZone: Zone | null;
  /** False shows "No HR source". True with a null `hr` is a gap. */
  hasHrSource: boolean;
  calories: number;
  distanceM: number;
  paceSecPerKm: number | null;
  /** Over the samples that have watts. Rounded. */
  avgWatts: number | null;
  maxWatts: number | null;
  /** Active time. */
  elapsedSec: number;
  /** The last `GRAPH_WINDOW_SEC` samples, oldest first. */
  graphSamples: readonly Sample[];

  /** The current step, or the first one during `getReady`. Null unless `mode` is `interval`. */
  step: PlanStep | null;
  /** Null on the last step. */
  nextStep: PlanStep | null;
  /** With a calorie goal, the time left until the limit. */
  stepRemainingSec: number | null;
  stepCalories: number | null;
  /** Set during a work step that has a calorie goal. */
  caloriesToGo: number | null;
  /** From 0 to 1: the share of the step's time, or of its calorie goal, that is done. */
  stepProgress: number;
  /** The most recent work interval that has ended. */
  lastRound: RoundResult | null;
  /** 3 down to 1 while a skip is pending. The Skip button then reads Cancel. */
  skipCount: number | null;
  /** 3 down to 1 before a timed transition or a skip, and in the last seconds of `getReady`. */
  countdownCount: number | null;
  /** Increases with each start or completion cue. The screen flashes when it does. */
  transitionCount: number;

  /** Set in Zone 2 mode while there is a heart rate. */
  zone2Position: RangePosition | null;
  timeInZone2Sec: number;
  /** Set during a work step that has a watt target, while there is a power reading. */
  targetPosition: RangePosition | null;

  /** The score of the best comparable attempt. */
  bestScore: Score | null;
  /**
   * Calories ahead of the best attempt at this point of the round; negative when behind.
   * A rest keeps the final value of its round.
   */
  caloriesAheadOfBest: number | null;
  /** During the work step of a one-round workout: the score at the rate so far. */
  projectedScore: Score | null;

  /** True from a bike loss until the next packet. */
  isBikeLost: boolean;
  /** True while the rider is offered End or Keep waiting. */
  isBikeLossPromptDue: boolean;
  /** True from a failed write until a retry succeeds. The samples stay in memory meanwhile. */
  hasWriteFailure: boolean;
  /** True while End must ask "Discard?" instead of the plain confirmation. */
  shouldOfferDiscard: boolean;

  /** A ride that an earlier process left unfinished. */
  interruptedRide: InterruptedRide | null;
}

export interface InterruptedRide {
  sessionId: string;
  mode: SessionMode;
  workoutName: string | null;
  /** Epoch milliseconds. */
  startedAt: number;
  activeSec: number;
  calories: number;
  distanceM: number;
  /** True for a ride that stopped less than 30 minutes ago and has steps left. */
  canContinue: boolean;
}

export type RideRequest = { mode: 'free' | 'zone2' } | { mode: 'interval'; workout: WorkoutTemplate };

export interface RideCue {
  kind: CueKind;
  /** Negative during `getReady`. */
  activeTimeSec: number;
}

/** A control that does not apply in the current status does nothing, so a double tap is harmless. */
export interface RideService {
  store: ReadonlyStore<RideState>;

  /** Starts a ride at once. Returns false, and changes nothing, during a ride or a data transfer. */
  startRide(request: RideRequest): boolean;
  pause(): void;
  resume(): void;
  /** The Skip button: skips after a 3-2-1 count, or at once while paused. Does nothing during `getReady`. */
  requestSkip(): void;
  cancelSkip(): void;
  /** Closes the current interval with no count. */
  skipNow(): void;
  /** Hides the bike loss prompt for another 60 s. */
  keepWaiting(): void;
  /** Saves the ride, or discards one that has no samples. `outcome` reports the result. */
  end(): void;
  discard(): void;
  /** Retries a failed write without waiting for the next automatic attempt. */
  retryWrite(): void;
  clearOutcome(): void;

  /** Sets `interruptedRide`. Call it at launch, once the database is open. */
  loadInterruptedRide(): Promise<void>;
  /** Finishes `interruptedRide` from its stored samples. Resolves to its id, or to null when there is none. */
  saveInterruptedRide(): Promise<string | null>;
  discardInterruptedRide(): Promise<void>;
  /** Reopens `interruptedRide`, paused, at the same interval and totals. Returns false when it cannot. */
  continueInterruptedRide(): boolean;

  /** Reports every cue that is due on time, whether or not sound is on. */
  subscribeToCues(listener: (cue: RideCue) => void): Unsubscribe;
  /** Releases every timer, listener and device resource. A ride in progress stays recoverable. */
  stop(): void;
}

export const IDLE_RIDE_STATE: RideState = {
  status: 'idle',
  outcome: null,
  getReadyCount: null,
  mode: 'free',
  workoutName: null,
  structure: null,
  zoneUpperBpm: getZoneUpperBpm(DEFAULT_SETTINGS),
  zone2Range: getZone2Range(DEFAULT_SETTINGS),
  watts: null,
  rpm: null,
  hr: null,
  hrZone: null,
  hasHrSource: false,
  calories: 0,
  distanceM: 0,
  paceSecPerKm: null,
  avgWatts: null,
  maxWatts: null,
  elapsedSec: 0,
  graphSamples: [],
  step: null,
  nextStep: null,
  stepRemainingSec: null,
  stepCalories: null,
  caloriesToGo: null,
  stepProgress: 0,
  lastRound: null,
  skipCount: null,
  countdownCount: null,
  transitionCount: 0,
  zone2Position: null,
  timeInZone2Sec: 0,
  targetPosition: null,
  bestScore: null,
  caloriesAheadOfBest: null,
  projectedScore: null,
  isBikeLost: false,
  isBikeLossPromptDue: false,
  hasWriteFailure: false,
  shouldOfferDiscard: false,
  interruptedRide: null,
};
