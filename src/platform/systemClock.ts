import type { Clock } from '@/src/utils/clock';

export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getWallClockMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const handle = setTimeout(callback, delayMs);
    return () => clearTimeout(handle);
  },
};
