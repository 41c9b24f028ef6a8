import { useCallback } from 'react';

import type { Attempts } from '@/src/domain/records';
import type { WorkoutTemplate } from '@/src/domain/workout';
import type { WorkoutService } from '@/src/services/workoutService';

import { useApp } from './useApp';
import { useDataQuery, type DataQuery } from './useDataQuery';

const WORKOUT_TOPICS = ['workouts'] as const;
const WORKOUT_AND_RIDE_TOPICS = ['workouts', 'sessions'] as const;
const NO_TOPICS = [] as const;

interface WorkoutOverview {
  workout: WorkoutTemplate;
  attempts: Attempts | null;
}

export function useCustomWorkouts(): DataQuery<WorkoutTemplate[]> {
  return useDataQuery(useApp().workouts.listCustomWorkouts, WORKOUT_TOPICS);
}

/** The data is null when no ridden workout exists any more. */
export function useLastUsedWorkout(): DataQuery<WorkoutTemplate | null> {
  return useDataQuery(useApp().workouts.getLastUsedWorkout, WORKOUT_AND_RIDE_TOPICS);
}

/** The data is null when no workout has this id. */
export function useWorkoutOverview(id: string): DataQuery<WorkoutOverview | null> {
  const { workouts, records } = useApp();
  const loadOverview = useCallback(async () => {
    const workout = await workouts.getWorkout(id);
    return workout && { workout, attempts: await records.getAttempts(workout) };
  }, [workouts, records, id]);
  return useDataQuery(loadOverview, WORKOUT_AND_RIDE_TOPICS);
}

/** Loads the workout once, so that the editor's own save or delete does not replace the form. */
export function useWorkoutSnapshot(id: string): DataQuery<WorkoutTemplate | null> {
  const { workouts } = useApp();
  const loadWorkout = useCallback(() => workouts.getWorkout(id), [workouts, id]);
  return useDataQuery(loadWorkout, NO_TOPICS);
}

export function useWorkoutActions(): Pick<WorkoutService, 'saveWorkout' | 'deleteWorkout'> {
  return useApp().workouts;
}
