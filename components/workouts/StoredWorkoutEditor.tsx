import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { getCopyName } from '@/src/domain/workout';
import { useWorkoutSnapshot } from '@/src/hooks/useWorkouts';

import { WorkoutEditor } from './WorkoutEditor';
import { WorkoutNotFound } from './WorkoutNotFound';

function ReadOnlyPreset({ id }: { id: string }) {
  return (
    <EmptyState icon={Lock} title="Presets can’t be edited" message="Duplicate it to make your own version.">
      <Button
        label="Duplicate"
        icon={Copy}
        onPress={() => router.replace({ pathname: '/workout/edit', params: { copyOf: id } })}
      />
    </EmptyState>
  );
}

/** Loads the workout `id`, then edits it or a copy of it. */
export function StoredWorkoutEditor({ id, isCopy }: { id: string; isCopy: boolean }) {
  const query = useWorkoutSnapshot(id);
  const workout = query.status === 'ready' ? query.data : null;

  if (workout && isCopy) return <WorkoutEditor draft={{ ...workout, name: getCopyName(workout.name) }} />;
  if (workout && !workout.isPreset) return <WorkoutEditor draft={workout} storedWorkout={workout} />;
  return (
    <Screen header={<BackHeader isModal title={isCopy ? 'New workout' : 'Edit workout'} />}>
      <QueryView query={query} subject="this workout">
        {(preset) => (preset ? <ReadOnlyPreset id={id} /> : <WorkoutNotFound />)}
      </QueryView>
    </Screen>
  );
}
