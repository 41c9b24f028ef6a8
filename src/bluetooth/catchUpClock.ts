import type { Clock } from '@/src/utils/clock';

/** A clock whose timers can also be fired by an event, for when the system delays them in the background. */
export interface CatchUpClock extends Clock {
  fireOverdueTimers(): void;
}

export function createCatchUpClock(clock: Clock): CatchUpClock {
  const pendingTimers = new Set<{ dueMs: number; fire(): void }>();

  return {
    getMonotonicMs: () => clock.getMonotonicMs(),
    getWallClockMs: () => clock.getWallClockMs(),
    startTimer(callback, delayMs) {
      const timer = { dueMs: clock.getMonotonicMs() + delayMs, fire };
      const cancelSystemTimer = clock.startTimer(fire, delayMs);
      pendingTimers.add(timer);

      function cancel() {
        pendingTimers.delete(timer);
        cancelSystemTimer();
      }
      function fire() {
        cancel();
        callback();
      }
      return cancel;
    },
    fireOverdueTimers() {
      const nowMs = clock.getMonotonicMs();
      for (const timer of pendingTimers) if (timer.dueMs <= nowMs) timer.fire();
    },
  };
}
