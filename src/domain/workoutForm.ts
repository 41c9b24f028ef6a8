import { z } from 'zod';

import { WORKOUT_LIMITS, type Limit } from './limits';
import {
  buildNumberSchema,
  formatFieldValue,
  parseForm,
  removeInvisibleCharacters,
  type FormResult,
  type NumberField,
} from './typedInput';
import { countCodePoints, type WorkoutDraft, type WorkoutStructure } from './workout';

function getDurationStepSec(durationSec: number): number {
  if (durationSec < 60) return 5;
  return durationSec < 300 ? 15 : 60;
}

function defineCountField(limit: Limit, defaultValue: number, noun: string): NumberField {
  return {
    format: 'integer',
    limit,
    defaultValue,
    rangeMessage: `Enter ${limit.min} to ${limit.max} ${noun}`,
  };
}

function defineDurationField(
  limit: Limit,
  defaultValue: number,
  getStepSize = getDurationStepSec,
): NumberField {
  const rangeMessage = `Enter ${limit.min} seconds to ${limit.max / 60} minutes`;
  return { format: 'duration', limit, defaultValue, rangeMessage, getStepSize };
}

export const WORKOUT_FIELDS = {
  rounds: defineCountField(WORKOUT_LIMITS.rounds, 8, 'rounds'),
  workSec: defineDurationField(WORKOUT_LIMITS.workSec, 30),
  restSec: defineDurationField(WORKOUT_LIMITS.restSec, 30),
  warmupSec: defineDurationField(WORKOUT_LIMITS.warmupSec, 300, () => 30),
  cooldownSec: defineDurationField(WORKOUT_LIMITS.cooldownSec, 180, () => 30),
  workCalorieGoal: defineCountField(WORKOUT_LIMITS.workCalorieGoal, 10, 'calories'),
  targetWatts: { ...defineCountField(WORKOUT_LIMITS.targetWatts, 300, 'watts'), getStepSize: () => 10 },
} satisfies Record<string, NumberField>;

export const NEW_WORKOUT: WorkoutDraft = {
  name: '',
  rounds: WORKOUT_FIELDS.rounds.defaultValue,
  workSec: WORKOUT_FIELDS.workSec.defaultValue,
  restSec: WORKOUT_FIELDS.restSec.defaultValue,
  warmupSec: 0,
  cooldownSec: 0,
  workCalorieGoal: null,
  isRoundDurationFixed: false,
  targetWatts: null,
  audioCues: true,
};

export type WorkoutNumberName = keyof typeof WORKOUT_FIELDS;

/** Numbers are kept as typed. One whose switch is off keeps its text, and is neither validated nor saved. */
export interface WorkoutFormValues extends Record<WorkoutNumberName, string> {
  name: string;
  hasWarmupAndCooldown: boolean;
  hasCalorieGoal: boolean;
  isRoundDurationFixed: boolean;
  hasTargetWatts: boolean;
  audioCues: boolean;
}

const MAX_NAME_LENGTH = WORKOUT_LIMITS.nameLength.max;

const nameSchema = z
  .string()
  .trim()
  .refine((name) => removeInvisibleCharacters(name) !== '', 'Enter a name')
  .refine((name) => !/\p{Cc}/u.test(name), 'Remove the tab, line break or other hidden character')
  .superRefine((name, context) => {
    const length = countCodePoints(name);
    if (length > MAX_NAME_LENGTH)
      context.addIssue(`Use ${MAX_NAME_LENGTH} characters or fewer. This name has ${length}`);
  });

function buildStructureShape({ hasWarmupAndCooldown, hasCalorieGoal, hasTargetWatts }: WorkoutFormValues) {
  const buildSchema = (name: WorkoutNumberName) => buildNumberSchema(WORKOUT_FIELDS[name]);
  const replaceWith = <Value>(value: Value) => z.string().transform(() => value);
  return {
    rounds: buildSchema('rounds'),
    workSec: buildSchema('workSec'),
    restSec: buildSchema('restSec'),
    warmupSec: hasWarmupAndCooldown ? buildSchema('warmupSec') : replaceWith(0),
    cooldownSec: hasWarmupAndCooldown ? buildSchema('cooldownSec') : replaceWith(0),
    workCalorieGoal: hasCalorieGoal ? buildSchema('workCalorieGoal') : replaceWith(null),
    isRoundDurationFixed: z.boolean().transform((isOn) => isOn && hasCalorieGoal),
    targetWatts: hasTargetWatts ? buildSchema('targetWatts') : replaceWith(null),
  };
}

/** Null while a number is invalid. The name does not matter. */
export function parseWorkoutStructure(values: WorkoutFormValues): WorkoutStructure | null {
  return parseForm(z.object(buildStructureShape(values)), values).data;
}

export function parseWorkoutForm(values: WorkoutFormValues): FormResult<WorkoutFormValues, WorkoutDraft> {
  return parseForm(
    z.object({ name: nameSchema, ...buildStructureShape(values), audioCues: z.boolean() }),
    values,
  );
}

export function buildWorkoutFormValues(draft: WorkoutDraft): WorkoutFormValues {
  const formatValue = (name: WorkoutNumberName, isUsed = true) =>
    formatFieldValue(
      WORKOUT_FIELDS[name],
      (isUsed ? draft[name] : null) ?? WORKOUT_FIELDS[name].defaultValue,
    );
  const hasWarmupAndCooldown = draft.warmupSec + draft.cooldownSec > 0;
  return {
    name: draft.name,
    rounds: formatValue('rounds'),
    workSec: formatValue('workSec'),
    restSec: formatValue('restSec'),
    hasWarmupAndCooldown,
    warmupSec: formatValue('warmupSec', hasWarmupAndCooldown),
    cooldownSec: formatValue('cooldownSec', hasWarmupAndCooldown),
    hasCalorieGoal: draft.workCalorieGoal !== null,
    workCalorieGoal: formatValue('workCalorieGoal'),
    isRoundDurationFixed: draft.isRoundDurationFixed,
    hasTargetWatts: draft.targetWatts !== null,
    targetWatts: formatValue('targetWatts'),
    audioCues: draft.audioCues,
  };
}
