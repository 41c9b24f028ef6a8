export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds from an arbitrary origin. Never decreases. */
  getMonotonicMs(): number;
  /** Milliseconds since the Unix epoch. Jumps when the system clock is changed. */
  getWallClockMs(): number;
  /** Calls `callback` once, no earlier than `delayMs` from now. */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
