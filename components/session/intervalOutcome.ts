import { isGoalReached } from '@/src/domain/score';
import type { Interval, Session } from '@/src/domain/session';
import type { Tone } from '@/src/theme/tokens';

interface IntervalOutcome {
  label: string;
  tone: Tone;
}

/** Null for an interval that had no goal and ran its time. */
export function getIntervalOutcome(interval: Interval, { structure }: Session): IntervalOutcome | null {
  if (interval.endReason === 'skip') return { label: 'Skipped', tone: 'warning' };
  if (interval.endReason === 'end') return { label: 'Ended', tone: 'warning' };
  if (isGoalReached(interval)) return { label: 'Made', tone: 'success' };
  return interval.kind === 'work' && structure?.workCalorieGoal ? { label: 'Missed', tone: 'danger' } : null;
}
