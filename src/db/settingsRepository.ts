import { DEFAULT_SETTINGS, type Settings, type Units } from '@/src/domain/settings';

import type { SqlConnection } from './database';
import type { QueryQueue } from './queryQueue';

interface SettingsRow {
  max_hr: number;
  is_max_hr_set: number;
  zone1_upper_pct: number;
  zone2_upper_pct: number;
  zone3_upper_pct: number;
  zone4_upper_pct: number;
  zone2_low_bpm: number | null;
  zone2_high_bpm: number | null;
  units: Units;
  audio_cues: number;
  health_sync: number;
}

function parseSettingsRow(row: SettingsRow): Settings {
  return {
    maxHr: row.max_hr,
    isMaxHrSet: row.is_max_hr_set === 1,
    zoneUpperPct: [row.zone1_upper_pct, row.zone2_upper_pct, row.zone3_upper_pct, row.zone4_upper_pct],
    zone2LowBpm: row.zone2_low_bpm,
    zone2HighBpm: row.zone2_high_bpm,
    units: row.units,
    audioCues: row.audio_cues === 1,
    healthSync: row.health_sync === 1,
  };
}

const REPLACE_SETTINGS = `
  REPLACE INTO settings (
    singleton, max_hr, is_max_hr_set, zone1_upper_pct, zone2_upper_pct, zone3_upper_pct, zone4_upper_pct,
    zone2_low_bpm, zone2_high_bpm, units, audio_cues, health_sync
  ) VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`;

async function selectSettings(connection: SqlConnection): Promise<Settings> {
  const [row] = await connection.selectRows<SettingsRow>('SELECT * FROM settings');
  return row ? parseSettingsRow(row) : DEFAULT_SETTINGS;
}

export function createSettingsRepository(queue: QueryQueue) {
  return {
    /** Resolves to the defaults until the rider changes a setting. */
    getSettings: (): Promise<Settings> => queue.runTask(selectSettings),

    /** Applies `changes` to the stored settings, and resolves to the result. */
    updateSettings: (changes: Partial<Settings>): Promise<Settings> =>
      queue.runTask(async (connection) => {
        const settings = { ...(await selectSettings(connection)), ...changes };
        await connection.run(REPLACE_SETTINGS, [
          settings.maxHr,
          Number(settings.isMaxHrSet),
          ...settings.zoneUpperPct,
          settings.zone2LowBpm,
          settings.zone2HighBpm,
          settings.units,
          Number(settings.audioCues),
          Number(settings.healthSync),
        ]);
        return settings;
      }),
  };
}

export type SettingsRepository = ReturnType<typeof createSettingsRepository>;
