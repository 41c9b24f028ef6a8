import { inspect } from 'node:util';

import { z } from 'zod';

import { WORKOUT_LIMITS, type Limit } from '@/src/domain/limits';

const HOUR_MS = 60 * 60 * 1000;

const offsetMs = z
  .number()
  .min(-HOUR_MS)
  .max(48 * HOUR_MS);

const eventSchema = z.discriminatedUnion('type', [
  z.object({
    offsetMs,
    type: z.enum(['bikePacket', 'hrPacket']),
    hex: z.string().regex(/^([0-9a-f]{2})*$/i, 'must be pairs of hexadecimal digits with no separator'),
  }),
  z.object({
    offsetMs,
    type: z.enum([
      'bikeDisconnect',
      'bikeAvailable',
      'hrDisconnect',
      'hrAvailable',
      'pause',
      'resume',
      'skip',
      'end',
    ]),
  }),
]);

const buildIntegerSchema = ({ min, max }: Limit) => z.int().min(min).max(max);

const templateSchema = z.object({
  rounds: buildIntegerSchema(WORKOUT_LIMITS.rounds),
  workSec: buildIntegerSchema(WORKOUT_LIMITS.workSec),
  restSec: buildIntegerSchema(WORKOUT_LIMITS.restSec),
  warmupSec: buildIntegerSchema(WORKOUT_LIMITS.warmupSec),
  cooldownSec: buildIntegerSchema(WORKOUT_LIMITS.cooldownSec),
  workCalorieGoal: buildIntegerSchema(WORKOUT_LIMITS.workCalorieGoal).nullable().default(null),
  isRoundDurationFixed: z.boolean().default(false),
});

const events = z.array(eventSchema);

const captureSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.enum(['free', 'zone2']), events }),
  z.object({ mode: z.literal('interval'), template: templateSchema, events }),
]);

export type Capture = z.infer<typeof captureSchema>;
export type CaptureEvent = Capture['events'][number];

function describeValue(json: unknown, path: readonly PropertyKey[]): string {
  const value = path.reduce((parent, key) => Reflect.get(Object(parent), key), json);
  return inspect(value, { depth: -1, maxStringLength: 60 });
}

/** Throws an error that names the first invalid field and its value. */
export function parseCapture(text: string): Capture {
  const json: unknown = JSON.parse(text);
  const result = captureSchema.safeParse(json);
  if (result.success) return result.data;

  const { path = [], message } = result.error.issues[0] ?? {};
  throw new Error(
    `${z.core.toDotPath(path) || 'top level'}: ${message} (value: ${describeValue(json, path)})`,
  );
}
