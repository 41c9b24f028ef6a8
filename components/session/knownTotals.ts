import type { SampleStatistics } from '@/src/domain/session';

/** A stretch in which the bike sent nothing is stored with totals of 0, but they are unknown. */
export function getKnownTotals({ avgWatts, calories, distanceM }: SampleStatistics) {
  const isUnknown = avgWatts === null && distanceM === 0 && calories === 0;
  return isUnknown ? { calories: null, distanceM: null } : { calories, distanceM };
}
