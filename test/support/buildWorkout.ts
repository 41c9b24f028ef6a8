import type { WorkoutTemplate } from '@/src/domain/workout';

import { buildStructure } from './buildRecording';

export const GET_READY_SEC = 5;

/** A custom workout of three rounds of 20 s work and 10 s rest, unless overridden. */
export function buildWorkout(overrides: Partial<WorkoutTemplate> = {}): WorkoutTemplate {
  return {
    ...buildStructure(),
    id: 'workout-1',
    name: 'Friday Finisher',
    isPreset: false,
    category: 'custom',
    audioCues: true,
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}
