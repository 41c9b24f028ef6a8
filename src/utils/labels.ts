import type { IntervalBoundary, SessionSetup } from '@/src/domain/session';
import type { ZoneBounds } from '@/src/domain/settings';
import type { BpmRange, Zone } from '@/src/domain/zones';

export const MODE_LABELS = { free: 'Free Ride', zone2: 'Zone 2', interval: 'Intervals' };
export const INTERVAL_KIND_LABELS = { warmup: 'Warm-up', work: 'Work', rest: 'Rest', cooldown: 'Cool-down' };

export function getRideTitle({ mode, workoutName }: Pick<SessionSetup, 'mode' | 'workoutName'>): string {
  return workoutName ?? MODE_LABELS[mode];
}

/** `Work 3` or `Warm-up`. */
export function getIntervalTitle({ kind, round }: Pick<IntervalBoundary, 'kind' | 'round'>): string {
  return round > 0 ? `${INTERVAL_KIND_LABELS[kind]} ${round}` : INTERVAL_KIND_LABELS[kind];
}

/** `114–133`. */
export function formatBpmRange({ lowBpm, highBpm }: BpmRange): string {
  return `${lowBpm}–${highBpm}`;
}

/** `to 114`, `133–152` or `over 171`. */
export function formatZoneRange(zone: Zone, zoneUpperBpm: ZoneBounds): string {
  const lowBpm = zoneUpperBpm[zone - 2];
  const highBpm = zoneUpperBpm[zone - 1];
  if (lowBpm === undefined) return `to ${highBpm}`;
  return highBpm === undefined ? `over ${lowBpm}` : formatBpmRange({ lowBpm, highBpm });
}
