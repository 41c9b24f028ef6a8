import { READING_RANGES } from './readingRanges';

/** Both ends are inclusive. */
export interface Limit {
  min: number;
  max: number;
}

export const WORKOUT_LIMITS = {
  /** In code points. */
  nameLength: { min: 1, max: 40 },
  rounds: { min: 1, max: 50 },
  workSec: { min: 5, max: 3600 },
  restSec: { min: 0, max: 3600 },
  warmupSec: { min: 0, max: 1800 },
  cooldownSec: { min: 0, max: 1800 },
  workCalorieGoal: { min: 1, max: 1000 },
  targetWatts: { min: 1, max: READING_RANGES.watts.max },
} satisfies Record<string, Limit>;

export const ZONE_LIMITS = {
  maxHr: { min: 100, max: 230 },
  zoneUpperPct: { min: 1, max: 99 },
  zone2Bpm: READING_RANGES.bpm,
} satisfies Record<string, Limit>;

export function isWithinLimit(value: number, { min, max }: Limit): boolean {
  return value >= min && value <= max;
}
