import type { Pause } from '@/src/domain/session';

/** A stretch of active time. `endMs` is Infinity until the next pause. */
interface Run {
  startMs: number;
  endMs: number;
  startActiveMs: number;
}

function getRunActiveMs(run: Run, atMs: number): number {
  return run.startActiveMs + Math.max(0, Math.min(atMs, run.endMs) - run.startMs);
}

/** Converts between clock time and a ride's active time, and records its pauses. */
export class ActiveTimeline {
  private readonly runs: Run[];
  private currentRun: Run;

  /** Active time is `startActiveMs` until `startMs`, which can lie in the future. */
  constructor(
    startMs: number,
    startActiveMs: number,
    private pauses: readonly Pause[],
  ) {
    this.currentRun = { startMs, endMs: Infinity, startActiveMs };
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
    const run = this.runs.findLast(({ startMs }, index) => startMs <= atMs || index === 0);
    return getRunActiveMs(run ?? this.currentRun, atMs);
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
