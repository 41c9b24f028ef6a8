import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Fragment } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { PageHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { ActionRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { PRESET_CATEGORIES, PRESET_WORKOUTS } from '@/src/domain/presets';
import type { WorkoutTemplate } from '@/src/domain/workout';
import { useCustomWorkouts } from '@/src/hooks/useWorkouts';

import { WorkoutCard } from './WorkoutCard';
import { CATEGORY_LABELS } from './workoutLabels';

function openNewWorkout() {
  router.navigate('/workout/edit');
}

function renderCard(workout: WorkoutTemplate) {
  return <WorkoutCard key={workout.id} workout={workout} />;
}

function CustomWorkouts() {
  return (
    <QueryView query={useCustomWorkouts()} subject="your workouts">
      {(workouts) =>
        workouts.length > 0 ? (
          workouts.map(renderCard)
        ) : (
          <RowGroup>
            <ActionRow
              icon={SlidersHorizontal}
              title="Build your own"
              subtitle="Or duplicate a preset to change it"
              onPress={openNewWorkout}
            />
          </RowGroup>
        )
      }
    </QueryView>
  );
}

export function WorkoutLibrary() {
  const newButton = (
    <Button label="New" spokenLabel="New workout" icon={Plus} size="small" onPress={openNewWorkout} />
  );
  return (
    <Screen isTab header={<PageHeader title="Workouts" accessory={newButton} />}>
      <SectionLabel title={CATEGORY_LABELS.custom} />
      <CustomWorkouts />
      {PRESET_CATEGORIES.map((category) => (
        <Fragment key={category}>
          <SectionLabel title={CATEGORY_LABELS[category]} />
          {PRESET_WORKOUTS.filter((preset) => preset.category === category).map(renderCard)}
        </Fragment>
      ))}
    </Screen>
  );
}
