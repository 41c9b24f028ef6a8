import type { WorkoutRepository } from '@/src/db/workoutRepository';
import type { WorkoutDraft, WorkoutTemplate } from '@/src/domain/workout';
import type { Clock } from '@/src/utils/clock';

import type { DataChanges } from './dataChanges';

export interface WorkoutService {
  /** A preset or a custom workout; null when there is neither. */
  getWorkout(id: string): Promise<WorkoutTemplate | null>;
  /** Newest first. */
  listCustomWorkouts(): Promise<WorkoutTemplate[]>;
  /** The workout of the latest finished ride whose workout still exists. */
  getLastUsedWorkout(): Promise<WorkoutTemplate | null>;
  /** Updates the custom workout `id`, or creates one when `id` is omitted. Resolves to its id. */
  saveWorkout(draft: WorkoutDraft, id?: string): Promise<string>;
  /** Rides of the workout are kept. */
  deleteWorkout(id: string): Promise<void>;
}

interface WorkoutDependencies {
  workoutRepository: WorkoutRepository;
  dataChanges: DataChanges;
  clock: Clock;
  createId: () => string;
}

export function createWorkoutService({
  workoutRepository,
  dataChanges,
  clock,
  createId,
}: WorkoutDependencies): WorkoutService {
  return {
    getWorkout: workoutRepository.getWorkout,
    listCustomWorkouts: workoutRepository.listCustomWorkouts,
    getLastUsedWorkout: workoutRepository.getLastUsedWorkout,

    async saveWorkout(draft, id = createId()) {
      await workoutRepository.saveWorkout(id, draft, clock.getWallClockMs());
      dataChanges.emit('workouts');
      return id;
    },

    async deleteWorkout(id) {
      await workoutRepository.deleteWorkout(id);
      dataChanges.emit('workouts');
    },
  };
}
