import type { Checkpoint, UnfinishedRide } from '@/src/domain/checkpoint';
import type { CueKind } from '@/src/domain/cue';
import { PaceWindow } from '@/src/domain/PaceWindow';
import { isSampleMissing } from '@/src/domain/samples';
import type { IntervalEndReason, Sample, SessionSetup } from '@/src/domain/session';

import { ActiveTimeline } from './ActiveTimeline';
import { CueQueue } from './CueQueue';
import { IntervalSequencer } from './IntervalSequencer';
import { PowerTracker } from './PowerTracker';
import type { RideStatus } from './rideState';
import { RideTotals } from './RideTotals';
import type { BikeUpdate, SensorReadings } from './SensorReadings';
import { Zone2Tracker } from './Zone2Tracker';

const COUNTDOWN_SEC = 3;
const AUTO_PAUSE_SAMPLE_COUNT = 10;
const IDLE_TIMEOUT_MS = 2 * 60 * 60 * 1000;

/** How a recorder opens: a new ride, perhaps after a "Get ready" count, or a continued one, paused. */
export type RecorderOpening = { getReadySec: number } | 'paused';

/**
 * Turns readings and the rider's controls into samples, intervals and cues. It has no timer and does no I/O.
 * Every other method acts at the time of the last `advanceClock`.
 */
export class SessionRecorder {
  readonly setup: SessionSetup;
  readonly hasAudioCues: boolean;
  readonly totals: RideTotals;
  readonly sequencer: IntervalSequencer;
  readonly zone2: Zone2Tracker | null;
  readonly power: PowerTracker;
  readonly pace = new PaceWindow();
  readonly cues = new CueQueue();
  samples: Sample[];
  /** `saving` once the ride has ended. */
  status: Exclude<RideStatus, 'idle'> = 'active';
  /** Whole seconds of active time. Negative during `getReady`. */
  activeSec: number;
  pendingSkip: { count: number; nextTickMs: number } | null = null;

  private readonly timeline: ActiveTimeline;
  private lastPedalledMs: number;
  private stoppedSampleCount = 0;
  private isStartCueDeferred = false;

  constructor(
    { setup, samples, checkpoint }: UnfinishedRide,
    opening: RecorderOpening,
    private readonly readings: SensorReadings,
    private nowMs: number,
  ) {
    const getReadySec = opening === 'paused' ? 0 : opening.getReadySec;
    this.setup = setup;
    this.hasAudioCues = checkpoint.hasAudioCues;
    this.samples = [...samples];
    this.activeSec = samples.length - getReadySec;
    this.lastPedalledMs = nowMs;
    this.timeline = new ActiveTimeline(nowMs + getReadySec * 1000, samples.length * 1000, checkpoint.pauses);
    this.totals = new RideTotals(this.timeline, checkpoint.totals);
    this.sequencer = new IntervalSequencer(setup.structure, checkpoint);
    this.power = new PowerTracker(samples);
    this.zone2 = setup.mode === 'zone2' ? new Zone2Tracker(setup.zone2Range, samples) : null;
    if (getReadySec > 0) this.status = 'getReady';
    if (opening === 'paused') this.pause();
  }

  /** Runs everything that has fallen due by `nowMs`, each at its own time. Idempotent. */
  advanceClock(nowMs: number): void {
    for (let eventMs = this.getNextEventMs(); eventMs <= nowMs; eventMs = this.getNextEventMs()) {
      this.nowMs = eventMs;
      if (eventMs === this.getNextSecondMs()) this.completeSecond();
      else if (eventMs === this.pendingSkip?.nextTickMs) this.setSkipCount(this.pendingSkip.count - 1);
      else this.endAtLastPedalledSecond();
    }
    this.nowMs = Math.max(this.nowMs, nowMs);
  }

  getNextEventMs(): number {
    if (this.status === 'saving') return Infinity;
    const skipTickMs = this.pendingSkip?.nextTickMs ?? Infinity;
    return Math.min(this.getNextSecondMs(), skipTickMs, this.lastPedalledMs + IDLE_TIMEOUT_MS);
  }

  applyBikeUpdate(update: BikeUpdate): void {
    if (this.status === 'saving') return;
    if (update.isPedalling) {
      this.lastPedalledMs = this.nowMs;
      if (this.status === 'autoPaused') this.resume();
    }
    const stepStartSec = this.sequencer.getStepStartSec();
    this.totals.addUpdate(update, { isActive: this.status === 'active', stepStartSec });
  }

  pause(status: 'paused' | 'autoPaused' = 'paused'): void {
    if (this.status !== 'active' && this.status !== 'autoPaused') return;
    this.status = status;
    this.timeline.pause(this.nowMs);
    this.cancelSkip();
  }

  resume(): void {
    if (this.status !== 'paused' && this.status !== 'autoPaused') return;
    this.status = 'active';
    this.timeline.resume(this.nowMs);
    this.stoppedSampleCount = 0;
    if (this.isStartCueDeferred) this.addStartCue();
  }

  /** Ignored once a countdown is running: the step would end before the skip's own count does. */
  requestSkip(): void {
    if (this.status === 'paused') this.skipNow();
    else if (this.status === 'active' && this.sequencer.step && this.getCountdownCount() === null) {
      this.setSkipCount(COUNTDOWN_SEC);
    }
  }

  cancelSkip(): void {
    this.pendingSkip = null;
  }

  skipNow(): void {
    if (this.sequencer.step && (this.status === 'active' || this.status === 'paused')) this.closeStep('skip');
  }

  end(): void {
    this.status = 'saving';
    this.cancelSkip();
  }

  /** 3, 2 or 1 in the last seconds before a transition. */
  getCountdownCount(): number | null {
    if (this.pendingSkip) return this.pendingSkip.count;
    const remainingSec =
      this.activeSec < 0 ? -this.activeSec : this.sequencer.getRemainingSec(this.activeSec);
    return remainingSec !== null && remainingSec <= COUNTDOWN_SEC ? remainingSec : null;
  }

  getCheckpoint(): Checkpoint {
    return {
      boundaries: this.sequencer.boundaries,
      lastRound: this.sequencer.lastRound,
      pauses: this.timeline.getPauses(this.nowMs),
      totals: this.totals.getSnapshot(),
      hasAudioCues: this.hasAudioCues,
    };
  }

  private getNextSecondMs(): number {
    return this.timeline.getClockMs((this.activeSec + 1) * 1000);
  }

  private completeSecond(): void {
    this.activeSec += 1;
    if (this.activeSec === 0) {
      this.status = 'active';
      this.addStartCue();
      return;
    }
    if (this.activeSec > 0) this.takeSample();
    const endReason = this.sequencer.getEndReason(this.samples.length, this.totals.getStepCalories());
    if (endReason) this.closeStep(endReason);
    else if (!this.pendingSkip && this.getCountdownCount() !== null) this.addCue('countdown');
  }

  private takeSample(): void {
    const { watts, rpm, speedKmh, hr } = this.readings.getValues(this.nowMs);
    const sample: Sample = { tSec: this.samples.length, watts, rpm, calories: null, distanceM: null, hr };
    if (!isSampleMissing(sample)) {
      sample.calories = this.totals.getCalories();
      sample.distanceM = this.totals.getDistanceM();
    }
    this.samples.push(sample);
    this.totals.markSample();
    this.power.addSample(sample);
    this.pace.addSpeed(speedKmh);

    const zoneCue = this.zone2?.addSample(sample);
    if (zoneCue) this.addCue(zoneCue);

    this.stoppedSampleCount = rpm === 0 ? this.stoppedSampleCount + 1 : 0;
    if (this.setup.mode === 'free' && this.stoppedSampleCount >= AUTO_PAUSE_SAMPLE_COUNT)
      this.pause('autoPaused');
  }

  private setSkipCount(count: number): void {
    if (count === 0) {
      this.closeStep('skip');
      return;
    }
    this.pendingSkip = { count, nextTickMs: this.nowMs + 1000 };
    this.addCue('countdown');
  }

  private closeStep(endReason: IntervalEndReason): void {
    this.sequencer.closeStep(this.samples, this.totals.getSampledStepCalories(), endReason);
    this.totals.beginStep();
    this.cancelSkip();
    if (!this.sequencer.step) {
      this.addCue('complete');
      this.end();
    } else if (this.status === 'paused') {
      this.isStartCueDeferred = true;
    } else {
      this.addStartCue();
    }
  }

  private endAtLastPedalledSecond(): void {
    this.samples = this.samples.slice(0, this.samples.findLastIndex(({ rpm }) => (rpm ?? 0) > 0) + 1);
    this.end();
  }

  private addStartCue(): void {
    this.isStartCueDeferred = false;
    this.addCue(this.sequencer.step?.kind === 'work' ? 'workStart' : 'restStart');
  }

  private addCue(kind: CueKind): void {
    this.cues.add({ kind, activeTimeSec: this.activeSec }, this.nowMs);
  }
}
