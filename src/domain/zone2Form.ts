import { z } from 'zod';

import { ZONE_LIMITS } from './limits';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { buildNumberSchema, parseForm, type FormResult } from './typedInput';
import { defineBpmField } from './zoneForm';
import { getZone2Range } from './zones';

const DEFAULT_RANGE = getZone2Range(DEFAULT_SETTINGS);

export const ZONE2_FIELDS = {
  zone2LowBpm: defineBpmField(ZONE_LIMITS.zone2Bpm, DEFAULT_RANGE.lowBpm),
  zone2HighBpm: defineBpmField(ZONE_LIMITS.zone2Bpm, DEFAULT_RANGE.highBpm),
};

interface Zone2FormValues extends Record<keyof typeof ZONE2_FIELDS, string> {
  isFollowingZones: boolean;
}

type Zone2Settings = Pick<Settings, 'zone2LowBpm' | 'zone2HighBpm'>;

export const FOLLOWING_ZONES: Zone2Settings = { zone2LowBpm: null, zone2HighBpm: null };

const customRangeSchema = z
  .object({
    zone2LowBpm: buildNumberSchema(ZONE2_FIELDS.zone2LowBpm),
    zone2HighBpm: buildNumberSchema(ZONE2_FIELDS.zone2HighBpm),
  })
  .superRefine(({ zone2LowBpm, zone2HighBpm }, context) => {
    if (zone2LowBpm < zone2HighBpm) return;
    const message = `Enter more than the low end, ${zone2LowBpm} bpm`;
    context.addIssue({ code: 'custom', path: ['zone2HighBpm'], message });
  });

export function parseZone2Form(values: Zone2FormValues): FormResult<Zone2FormValues, Zone2Settings> {
  return values.isFollowingZones
    ? { data: FOLLOWING_ZONES, errors: {} }
    : parseForm(customRangeSchema, values);
}

export function buildZone2FormValues(settings: Settings): Zone2FormValues {
  const { lowBpm, highBpm } = getZone2Range(settings);
  return {
    isFollowingZones: settings.zone2LowBpm === null,
    zone2LowBpm: String(lowBpm),
    zone2HighBpm: String(highBpm),
  };
}
