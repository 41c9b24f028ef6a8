import { setImmediate as waitForPendingPromises } from 'node:timers/promises';

import type { CancelTimer, Clock } from '@/src/utils/clock';

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** A clock that moves only when told to, for the replay command, tests and benchmarks. */
export class VirtualClock implements Clock {
  private monotonicMs = 0;
  private wallClockOffsetMs: number;
  private readonly timers = new Set<Timer>();

  constructor(wallClockMs = Date.UTC(2027, 0, 10, 12)) {
    this.wallClockOffsetMs = wallClockMs;
  }

  getMonotonicMs = (): number => this.monotonicMs;

  getWallClockMs = (): number => this.monotonicMs + this.wallClockOffsetMs;

  startTimer = (callback: () => void, delayMs: number): CancelTimer => {
    const timer = { dueMs: this.monotonicMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  getPendingTimerCount(): number {
    return this.timers.size;
  }

  /** Moves time by `durationMs`, firing timers in order and settling the promises that each one starts. */
  async advance(durationMs: number): Promise<void> {
    const targetMs = this.monotonicMs + durationMs;
    await waitForPendingPromises();
    for (let timer = this.findDueTimer(targetMs); timer; timer = this.findDueTimer(targetMs)) {
      this.timers.delete(timer);
      this.monotonicMs = Math.max(this.monotonicMs, timer.dueMs);
      timer.callback();
      await waitForPendingPromises();
    }
    this.monotonicMs = targetMs;
  }

  /** Moves time by `durationMs` and fires nothing. Overdue timers fire on the next `advance`. */
  advanceWithoutTimers(durationMs: number): void {
    this.monotonicMs += durationMs;
  }

  /** Moves the wall clock alone, as a clock change or a device sleep does. */
  shiftWallClock(offsetMs: number): void {
    this.wallClockOffsetMs += offsetMs;
  }

  private findDueTimer(limitMs: number): Timer | undefined {
    let earliest: Timer | undefined;
    for (const timer of this.timers) {
      if (timer.dueMs <= limitMs && (!earliest || timer.dueMs < earliest.dueMs)) earliest = timer;
    }
    return earliest;
  }
}
