import { z } from 'zod';

import { ZONE_LIMITS, type Limit } from './limits';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { buildNumberSchema, parseForm, type FormResult, type NumberField } from './typedInput';
import { getZoneUpperBpm } from './zones';

export function defineBpmField(limit: Limit, defaultValue: number): NumberField {
  return { format: 'integer', limit, defaultValue, rangeMessage: `Enter ${limit.min} to ${limit.max} bpm` };
}

function definePercentField(defaultValue: number): NumberField {
  const limit = ZONE_LIMITS.zoneUpperPct;
  return { format: 'percent', limit, defaultValue, rangeMessage: `Enter ${limit.min} to ${limit.max}%` };
}

export const ZONE_FIELDS = {
  maxHr: defineBpmField(ZONE_LIMITS.maxHr, DEFAULT_SETTINGS.maxHr),
  zone1UpperPct: definePercentField(DEFAULT_SETTINGS.zoneUpperPct[0]),
  zone2UpperPct: definePercentField(DEFAULT_SETTINGS.zoneUpperPct[1]),
  zone3UpperPct: definePercentField(DEFAULT_SETTINGS.zoneUpperPct[2]),
  zone4UpperPct: definePercentField(DEFAULT_SETTINGS.zoneUpperPct[3]),
};

/** In the order of `Settings.zoneUpperPct`. */
const ZONE_BOUND_NAMES = ['zone1UpperPct', 'zone2UpperPct', 'zone3UpperPct', 'zone4UpperPct'] as const;

type ZoneFormValues = Record<keyof typeof ZONE_FIELDS, string>;
export type ZoneSettings = Pick<Settings, 'maxHr' | 'zoneUpperPct'>;

function checkBoundsIncrease(zones: ZoneSettings, context: z.RefinementCtx): void {
  const { zoneUpperPct } = zones;
  const upperBpm = getZoneUpperBpm(zones);
  ZONE_BOUND_NAMES.forEach((name, index) => {
    const addError = (message: string) => context.addIssue({ code: 'custom', path: [name], message });
    const pct = zoneUpperPct[index] ?? 0;
    const previousPct = zoneUpperPct[index - 1] ?? 0;
    if (pct <= previousPct) addError(`Enter more than zone ${index}’s ${previousPct}%`);
    else if (upperBpm[index] === upperBpm[index - 1]) {
      addError(`Zone ${index} also ends at ${upperBpm[index]} bpm. Enter a higher percentage`);
    }
  });
}

const zoneSchema = z
  .object({
    maxHr: buildNumberSchema(ZONE_FIELDS.maxHr),
    zone1UpperPct: buildNumberSchema(ZONE_FIELDS.zone1UpperPct),
    zone2UpperPct: buildNumberSchema(ZONE_FIELDS.zone2UpperPct),
    zone3UpperPct: buildNumberSchema(ZONE_FIELDS.zone3UpperPct),
    zone4UpperPct: buildNumberSchema(ZONE_FIELDS.zone4UpperPct),
  })
  .transform((fields, context) => {
    const { maxHr, zone1UpperPct, zone2UpperPct, zone3UpperPct, zone4UpperPct } = fields;
    const zones: ZoneSettings = {
      maxHr,
      zoneUpperPct: [zone1UpperPct, zone2UpperPct, zone3UpperPct, zone4UpperPct],
    };
    checkBoundsIncrease(zones, context);
    return zones;
  });

export function parseZoneForm(values: ZoneFormValues): FormResult<ZoneFormValues, ZoneSettings> {
  return parseForm(zoneSchema, values);
}

export function buildZoneFormValues({ maxHr, zoneUpperPct }: ZoneSettings): ZoneFormValues {
  return {
    maxHr: String(maxHr),
    zone1UpperPct: String(zoneUpperPct[0]),
    zone2UpperPct: String(zoneUpperPct[1]),
    zone3UpperPct: String(zoneUpperPct[2]),
    zone4UpperPct: String(zoneUpperPct[3]),
  };
}
