import { z } from 'zod';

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

const templateSchema = z.object({
  rounds: z.int().min(1).max(50),
  workSec: z.int().min(5).max(3600),
  restSec: z.int().min(0).max(3600),
  warmupSec: z.int().min(0).max(1800),
  cooldownSec: z.int().min(0).max(1800),
  workCalorieGoal: z.int().min(1).max(1000).nullable().default(null),
  isRoundDurationFixed: z.boolean().default(false),
});

const events = z.array(eventSchema);

const captureSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.enum(['free', 'zone2']), events }),
  z.object({ mode: z.literal('interval'), template: templateSchema, events }),
]);

export type Capture = z.infer<typeof captureSchema>;
export type CaptureEvent = Capture['events'][number];

/** Throws an error that names the first invalid field. */
export function parseCapture(text: string): Capture {
  const result = captureSchema.safeParse(JSON.parse(text));
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw new Error(`${z.core.toDotPath(issue?.path ?? []) || 'top level'}: ${issue?.message}`);
}
