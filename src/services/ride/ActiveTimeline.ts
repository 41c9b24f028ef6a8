import type { Pause } from '@/src/domain/session';

/** A stretch of active time. `endMs` is Infinity until the next pause. */
interface Run {
  startMs: number;
  endMs: number;
  startActiveMs: number;
}

/** Converts between clock time and a ride's active time, and records its pauses. */
export class ActiveTimeline {
  private readonly runs: Run[];
  private currentRun: Run;

  /** Active time is `initialActiveMs` until `startMs`, which can lie in the future. */
  constructor(
    startMs: number,
    private readonly initialActiveMs: number,
    private pauses: readonly Pause[],
  ) {
    this.currentRun = { startMs, endMs: Infinity, startActiveMs: initialActiveMs };
    this.runs = [this.currentRun];
  }

  isPaused(): boolean {
    return this.currentRun.endMs !== Infinity;
  }

  pause(nowMs: number): void {
    if (!this.isPaused()) this.currentRun.endMs = nowMs;
  }

  resume(nowMs: number): void {
    if (!this.isPaused()) return;
    this.pauses = this.getPauses(nowMs);
    this.currentRun = { startMs: nowMs, endMs: Infinity, startActiveMs: this.getActiveMs(nowMs) };
    this.runs.push(this.currentRun);
  }

  getActiveMs(atMs: number): number {
    const run = this.runs.findLast(({ startMs }) => startMs <= atMs);
    return run ? run.startActiveMs + Math.min(atMs, run.endMs) - run.startMs : this.initialActiveMs;
  }

  /** The clock time at which active time reaches `activeMs`. Infinity during a pause. */
  getClockMs(activeMs: number): number {
    return this.isPaused() ? Infinity : this.currentRun.startMs + activeMs - this.currentRun.startActiveMs;
  }

  /** Includes the pause in progress, up to `nowMs`. */
  getPauses(nowMs: number): readonly Pause[] {
    if (!this.isPaused()) return this.pauses;
    const atSec = Math.floor(this.getActiveMs(nowMs) / 1000);
    return [...this.pauses, { atSec, durationMs: nowMs - this.currentRun.endMs }];
  }
}
