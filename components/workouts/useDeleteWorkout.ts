import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';

import type { WorkoutTemplate } from '@/src/domain/workout';
import { useShowDialog } from '@/src/hooks/useDialog';
import { useShowToast } from '@/src/hooks/useToast';
import { useWorkoutActions } from '@/src/hooks/useWorkouts';

/** `confirmDelete` asks, deletes the workout and returns to the Workouts tab. */
export function useDeleteWorkout() {
  const { deleteWorkout } = useWorkoutActions();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const [isDeleted, setIsDeleted] = useState(false);

  // Leaves after a render with `isDeleted`, in which the caller lifts its unsaved-changes prompt.
  useEffect(() => {
    if (isDeleted) router.dismissTo('/workouts');
  }, [isDeleted]);

  async function deleteAndReport(id: string) {
    try {
      await deleteWorkout(id);
      showToast({ tone: 'success', message: 'Workout deleted' });
      setIsDeleted(true);
    } catch {
      showToast({ tone: 'danger', message: 'Couldn’t delete this workout. Try again.' });
    }
  }

  function confirmDelete({ id, name }: WorkoutTemplate) {
    showDialog({
      icon: Trash,
      tone: 'danger',
      title: 'Delete this workout?',
      message: `“${name}” will be removed. Rides you did with it stay in History.`,
      actions: [
        { label: 'Delete', variant: 'dangerSolid', onPress: () => void deleteAndReport(id) },
        { label: 'Cancel' },
      ],
    });
  }

  return { isDeleted, confirmDelete };
}
