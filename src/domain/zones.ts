import type { Settings, ZoneBounds } from './settings';

export const ZONES = [1, 2, 3, 4, 5] as const;
export type Zone = (typeof ZONES)[number];

/** Both bounds are inclusive. */
export interface BpmRange {
  lowBpm: number;
  highBpm: number;
}

export type RangePosition = 'below' | 'in' | 'above';

export function getZoneUpperBpm({
  maxHr,
  zoneUpperPct,
}: Pick<Settings, 'maxHr' | 'zoneUpperPct'>): ZoneBounds {
  const convertToBpm = (pct: number) => Math.round((maxHr * pct) / 100);
  const [first, second, third, fourth] = zoneUpperPct;
  return [convertToBpm(first), convertToBpm(second), convertToBpm(third), convertToBpm(fourth)];
}

/** A bound belongs to the zone below it. */
export function getZone(bpm: number, zoneUpperBpm: ZoneBounds): Zone {
  if (bpm <= zoneUpperBpm[0]) return 1;
  if (bpm <= zoneUpperBpm[1]) return 2;
  if (bpm <= zoneUpperBpm[2]) return 3;
  return bpm <= zoneUpperBpm[3] ? 4 : 5;
}

export function getZone2Range(settings: Settings): BpmRange {
  const [zone1UpperBpm, zone2UpperBpm] = getZoneUpperBpm(settings);
  return { lowBpm: settings.zone2LowBpm ?? zone1UpperBpm, highBpm: settings.zone2HighBpm ?? zone2UpperBpm };
}

export function getBpmPosition(bpm: number, range: BpmRange): RangePosition {
  if (bpm < range.lowBpm) return 'below';
  return bpm > range.highBpm ? 'above' : 'in';
}
