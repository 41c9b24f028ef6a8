export const HEALTH_DATA_KINDS = [
  'workout',
  'activeEnergy',
  'distance',
  'heartRate',
  'power',
  'cadence',
] as const;
export type HealthDataKind = (typeof HEALTH_DATA_KINDS)[number];

/**
 * - `granted`: every kind that the store has may be written.
 * - `partial`: the workout may be written, without `deniedKinds`.
 * - `denied`: the workout may not be written.
 * - `undetermined`: as `denied`, but no refusal is known, so a request may show the system's sheet.
 * - `updateRequired`: the store must be installed or updated first.
 * - `unavailable`: the device cannot have the store.
 */
export type HealthPermission =
  | { status: 'granted' | 'denied' | 'undetermined' | 'updateRequired' | 'unavailable' }
  | { status: 'partial'; deniedKinds: readonly HealthDataKind[] };

/** An instantaneous reading. `timeMs` is epoch milliseconds. */
export interface HealthPoint {
  timeMs: number;
  value: number;
}

/** An amount above 0, accumulated over `[startMs, endMs)`. */
export interface HealthIncrement {
  startMs: number;
  endMs: number;
  value: number;
}

/** A finished ride. Every series is ordered, lies within `[startMs, endMs]` and omits missing values. */
export interface HealthWorkout {
  sessionId: string;
  title: string;
  startMs: number;
  endMs: number;
  calories: number;
  distanceM: number;
  /** Kilocalories. Sums to `calories`. */
  calorieIncrements: readonly HealthIncrement[];
  /** Metres. Sums to `distanceM`. */
  distanceIncrements: readonly HealthIncrement[];
  heartRateBpm: readonly HealthPoint[];
  powerWatts: readonly HealthPoint[];
  cadenceRpm: readonly HealthPoint[];
}

export interface SaveOptions {
  /** False only when it is certain that the store holds no part of the ride. */
  isRetry: boolean;
}

/** Write-only access to the phone's health store. */
export interface HealthSink {
  /** The store's name as riders know it. */
  readonly storeName: string;
  /** Tells the rider where the store keeps this app's permissions. */
  readonly settingsDirections: string;
  /** Never prompts. */
  getPermission(): Promise<HealthPermission>;
  /** Shows the system's sheet, unless the system has stopped asking. Call it only in the foreground. */
  requestPermission(): Promise<HealthPermission>;
  /**
   * Writes the permitted parts of an indoor cycling workout and resolves to its record id. A retry
   * replaces whatever an earlier call wrote for the same `sessionId`, including a call that failed halfway.
   */
  saveWorkout(workout: HealthWorkout, options: SaveOptions): Promise<string>;
  /** Opens the store's permission settings, or its install page while the status is `updateRequired`. */
  openSettings(): Promise<void>;
}

/** The permission that results when `deniedKinds` are refused and every other kind is allowed. */
export function classifyPermission(deniedKinds: readonly HealthDataKind[]): HealthPermission {
  if (deniedKinds.includes('workout')) return { status: 'denied' };
  return deniedKinds.length > 0 ? { status: 'partial', deniedKinds } : { status: 'granted' };
}

export function canSaveWorkout({ status }: HealthPermission): boolean {
  return status === 'granted' || status === 'partial';
}
