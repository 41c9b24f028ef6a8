import { useLocalSearchParams } from 'expo-router';

import { StoredWorkoutEditor } from '@/components/workouts/StoredWorkoutEditor';
import { WorkoutEditor } from '@/components/workouts/WorkoutEditor';
import { NEW_WORKOUT } from '@/src/domain/workoutForm';

/** Edits the workout `id`, a copy of the workout `copyOf`, or a new workout. */
export default function WorkoutEditorScreen() {
  const { id, copyOf } = useLocalSearchParams<{ id?: string; copyOf?: string }>();
  const sourceId = copyOf ?? id;
  if (sourceId === undefined) return <WorkoutEditor draft={NEW_WORKOUT} />;
  return <StoredWorkoutEditor id={sourceId} isCopy={copyOf !== undefined} />;
}
