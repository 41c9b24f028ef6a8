import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { BackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { WorkoutTemplate } from '@/src/domain/workout';
import { useSettings } from '@/src/hooks/useSettings';
import { useWorkoutOverview } from '@/src/hooks/useWorkouts';

import { AttemptCards } from './AttemptCards';
import { ProfileCard } from './ProfileCard';
import { StepList } from './StepList';
import { WorkoutActions } from './WorkoutActions';
import { CATEGORY_LABELS, getGuidance } from './workoutLabels';
import { WorkoutNotFound } from './WorkoutNotFound';

function WorkoutHeader({ workout: { id, name, isPreset, category } }: { workout: WorkoutTemplate }) {
  if (isPreset) return <BackHeader title={name} subtitle={`${CATEGORY_LABELS[category]} preset`} />;
  const openEditor = () => router.navigate({ pathname: '/workout/edit', params: { id } });
  return (
    <BackHeader
      title={name}
      subtitle="Your workout"
      accessory={<IconButton icon={Pencil} spokenLabel="Edit workout" onPress={openEditor} />}
    />
  );
}

function MutedNotice({ workout }: { workout: WorkoutTemplate }) {
  const { audioCues } = useSettings();
  if (audioCues && workout.audioCues) return null;
  return (
    <Notice
      icon={VolumeX}
      tone="muted"
      title={audioCues ? 'Audio cues are off for this workout' : 'Audio cues are off in Settings'}
      message="The screen still flashes and the phone vibrates at each change."
    />
  );
}

export function WorkoutDetail({ id }: { id: string }) {
  const query = useWorkoutOverview(id);
  const workout = query.status === 'ready' ? query.data?.workout : undefined;
  return (
    <Screen
      header={workout ? <WorkoutHeader workout={workout} /> : <BackHeader title="Workout" />}
      footer={workout && <WorkoutActions workout={workout} />}
    >
      <QueryView query={query} subject="this workout">
        {(overview) =>
          overview ? (
            <>
              <Text className="py-1">{getGuidance(overview.workout)}</Text>
              <ProfileCard structure={overview.workout} profileHeight={72}>
                <StepList structure={overview.workout} />
              </ProfileCard>
              <AttemptCards attempts={overview.attempts} />
              <MutedNotice workout={overview.workout} />
            </>
          ) : (
            <WorkoutNotFound />
          )
        }
      </QueryView>
    </Screen>
  );
}
