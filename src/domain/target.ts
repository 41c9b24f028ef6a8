import type { RangePosition } from './zones';

export const TARGET_TOLERANCE_PCT = 5;

/** Both ends of the tolerance are on target. */
export function getTargetPosition(watts: number, targetWatts: number): RangePosition {
  if (Math.abs(watts - targetWatts) * 100 <= targetWatts * TARGET_TOLERANCE_PCT) return 'in';
  return watts < targetWatts ? 'below' : 'above';
}
