import { WORKOUT_LIMITS } from './limits';

export type WorkoutCategory = 'conditioning' | 'endurance' | 'performance' | 'custom';

/** What a workout asks of the rider. A ride stores a copy, so that edits never change history. */
export interface WorkoutStructure {
  rounds: number;
  /** The length of a work interval, or its time limit when `workCalorieGoal` is set. */
  workSec: number;
  restSec: number;
  warmupSec: number;
  cooldownSec: number;
  workCalorieGoal: number | null;
  /** "Every minute on the minute": unused work time is added to the round's rest. */
  isRoundDurationFixed: boolean;
  targetWatts: number | null;
}

export interface WorkoutTemplate extends WorkoutStructure {
  id: string;
  name: string;
  isPreset: boolean;
  category: WorkoutCategory;
  audioCues: boolean;
  /** Epoch milliseconds. */
  createdAt: number;
  /** Epoch milliseconds. */
  updatedAt: number;
}

/** The part of a custom workout that the rider edits. */
export type WorkoutDraft = WorkoutStructure & Pick<WorkoutTemplate, 'name' | 'audioCues'>;

const COPY_SUFFIX = ' copy';

/** Splits a name into what a reader sees as characters: a flag, or a base with its marks, skin tone and joined emoji. */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** `name` with a suffix, shortened by whole characters to fit the name limit. */
export function getCopyName(name: string): string {
  const characters = [...(name.match(CHARACTER_PATTERN) ?? [])];
  while (countCodePoints(characters.join('') + COPY_SUFFIX) > WORKOUT_LIMITS.nameLength.max) characters.pop();
  return (characters.join('').trimEnd() + COPY_SUFFIX).trimStart();
}
