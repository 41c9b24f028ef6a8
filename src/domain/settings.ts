export type Units = 'metric' | 'imperial';

/** The upper bounds of zones 1 to 4. Zone 5 has none. */
export type ZoneBounds = readonly [number, number, number, number];

export interface Settings {
  maxHr: number;
  /** False while `maxHr` is the default that the rider has not confirmed. */
  isMaxHrSet: boolean;
  zoneUpperPct: ZoneBounds;
  /** Both Zone 2 bounds are null while they follow zone 2. */
  zone2LowBpm: number | null;
  zone2HighBpm: number | null;
  units: Units;
  audioCues: boolean;
  healthSync: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  maxHr: 190,
  isMaxHrSet: false,
  zoneUpperPct: [60, 70, 80, 90],
  zone2LowBpm: null,
  zone2HighBpm: null,
  units: 'metric',
  audioCues: true,
  healthSync: true,
};
