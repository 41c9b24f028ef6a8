import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { FormScreen } from '@/components/ui/FormScreen';
import { BackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { WorkoutDraft, WorkoutStructure, WorkoutTemplate } from '@/src/domain/workout';
import { buildWorkoutFormValues, parseWorkoutForm, parseWorkoutStructure } from '@/src/domain/workoutForm';
import { useForm } from '@/src/hooks/useForm';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useShowToast } from '@/src/hooks/useToast';
import { useWorkoutActions } from '@/src/hooks/useWorkouts';

import { ProfileCard } from './ProfileCard';
import { useDeleteWorkout } from './useDeleteWorkout';
import { WorkoutFields } from './WorkoutFields';

interface WorkoutEditorProps {
  draft: WorkoutDraft;
  /** The workout that Save overwrites. Without it, Save creates one and opens it. */
  storedWorkout?: WorkoutTemplate;
}

/** `structure`, or the last one that was not null. */
function useLastValidStructure(structure: WorkoutStructure | null, initialStructure: WorkoutStructure) {
  const [lastStructure, setLastStructure] = useState(structure ?? initialStructure);
  if (structure && !shallow(structure, lastStructure)) setLastStructure(structure);
  return lastStructure;
}

export function WorkoutEditor({ draft, storedWorkout }: WorkoutEditorProps) {
  const { saveWorkout } = useWorkoutActions();
  const { isDeleted, confirmDelete } = useDeleteWorkout();
  const showToast = useShowToast();
  const goBack = useGoBack();
  const [savedId, setSavedId] = useState<string | null>(null);

  async function saveDraft(validDraft: WorkoutDraft): Promise<boolean> {
    try {
      setSavedId(await saveWorkout(validDraft, storedWorkout?.id));
      return true;
    } catch {
      showToast({
        tone: 'danger',
        message: 'Couldn’t save this workout. Free up some storage and try again.',
      });
      return false;
    }
  }

  const form = useForm({
    initialValues: buildWorkoutFormValues(draft),
    parseValues: parseWorkoutForm,
    saveData: saveDraft,
  });
  const structure = parseWorkoutStructure(form.values);
  const lastStructure = useLastValidStructure(structure, draft);

  const deleteButton = storedWorkout && (
    <IconButton
      icon={Trash}
      spokenLabel="Delete workout"
      isDestructive
      onPress={() => confirmDelete(storedWorkout)}
    />
  );
  return (
    <FormScreen
      form={{ ...form, isDirty: form.isDirty && !isDeleted }}
      header={
        <BackHeader isModal title={storedWorkout ? 'Edit workout' : 'New workout'} accessory={deleteButton} />
      }
      onSaved={storedWorkout ? goBack : () => router.replace(`/workout/${savedId}`)}
    >
      <ProfileCard structure={lastStructure} profileHeight={44} isOutdated={structure === null} />
      <WorkoutFields form={form} structure={lastStructure} />
    </FormScreen>
  );
}
