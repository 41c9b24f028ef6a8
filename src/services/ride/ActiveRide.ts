import type { StoreApi } from 'zustand/vanilla';

import type { HrLink } from '@/src/bluetooth/link';
import type { RaceReference } from '@/src/domain/race';
import type { CancelTimer } from '@/src/utils/clock';

import { BikeLossMonitor } from './BikeLossMonitor';
import { isTransitionCue } from './CueQueue';
import { getLiveState } from './liveState';
import { RideEffects, type EffectDependencies } from './RideEffects';
import { getRideNotification } from './rideNotification';
import { IDLE_RIDE_STATE, type RideCue, type RideState } from './rideState';
import { RideWriter, type WriterDependencies } from './RideWriter';
import type { SensorReadings } from './SensorReadings';
import type { SessionRecorder } from './SessionRecorder';

/** With no sample due, readings still expire, the loss prompt appears and failed writes are retried. */
const MAX_TIMER_DELAY_MS = 1000;

interface Dependencies extends EffectDependencies, WriterDependencies {
  store: StoreApi<RideState>;
  readings: SensorReadings;
  hrLink: HrLink;
  onCue(cue: RideCue): void;
  /** Asks the owner to advance the clock and call `publish`. */
  requestUpdate(): void;
}

/** Connects one ride's recorder to the store, the database, the phone and a timer. */
export class ActiveRide {
  readonly writer: RideWriter;
  readonly bikeLoss = new BikeLossMonitor();
  raceReference: RaceReference | null = null;
  private readonly effects: RideEffects;
  private transitionCount = 0;
  private cancelTimer?: CancelTimer;

  constructor(
    readonly recorder: SessionRecorder,
    private readonly dependencies: Dependencies,
  ) {
    this.writer = new RideWriter(recorder, dependencies, dependencies.requestUpdate);
    this.effects = new RideEffects(dependencies);
  }

  open(nowMs: number): void {
    const { store } = this.dependencies;
    const { mode, workoutName, structure, zoneUpperBpm, zone2Range } = this.recorder.setup;
    const setupState = { ...IDLE_RIDE_STATE, mode, workoutName, structure, zoneUpperBpm, zone2Range };
    store.setState(this.getState(setupState, nowMs));
    this.effects.acquire(getRideNotification(store.getState()));
  }

  /** Carries out what the recorder's latest changes call for. The cue goes first: it must not wait for a render. */
  publish(nowMs: number): void {
    const { store, clock, requestUpdate } = this.dependencies;
    this.playDueCue(nowMs);
    this.writer.writeIfDue(nowMs);

    const delayMs = Math.min(this.recorder.getNextEventMs() - nowMs, MAX_TIMER_DELAY_MS);
    this.cancelTimer?.();
    this.cancelTimer = clock.startTimer(requestUpdate, delayMs);

    const state = this.getState(store.getState(), nowMs);
    this.effects.showNotification(getRideNotification(state));
    store.setState(state);
  }

  /** A ride that has already ended, by End or by itself, is kept. */
  discard(): void {
    if (this.recorder.status === 'saving') return;
    this.writer.markDiscarded();
    this.recorder.end();
  }

  close(): void {
    this.cancelTimer?.();
    this.effects.release();
    this.dependencies.store.setState({
      status: 'idle',
      outcome: this.writer.outcome,
      hasWriteFailure: false,
      isBikeLossPromptDue: false,
    });
  }

  private playDueCue(nowMs: number): void {
    const cue = this.recorder.cues.takeCue(nowMs);
    if (!cue) return;
    if (isTransitionCue(cue.kind)) this.transitionCount += 1;
    this.effects.playCue(cue.kind, this.recorder.hasAudioCues);
    this.dependencies.onCue(cue);
  }

  private getState(previous: RideState, nowMs: number): RideState {
    const { readings, hrLink } = this.dependencies;
    const { recorder, raceReference, bikeLoss } = this;
    return {
      ...previous,
      ...getLiveState(recorder, { values: readings.getValues(nowMs), raceReference, previous }),
      transitionCount: this.transitionCount,
      hasHrSource: hrLink.store.getState().device !== null,
      isBikeLost: bikeLoss.isLost(),
      isBikeLossPromptDue: recorder.status !== 'saving' && bikeLoss.isPromptDue(nowMs),
      hasWriteFailure: this.writer.hasFailure,
    };
  }
}
