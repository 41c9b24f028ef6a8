import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RIDE_ICONS } from '@/components/ui/rideIcons';
import { ActionRow, Row } from '@/components/ui/Row';
import { WorkoutProfile } from '@/components/workouts/WorkoutProfile';
import type { WorkoutTemplate } from '@/src/domain/workout';
import type { DataQuery } from '@/src/hooks/useDataQuery';
import { describeWorkout } from '@/src/utils/describeWorkout';

import { RideOption, type RideSelection } from './RideOption';

const PROFILE_HEIGHT = 32;

interface LastWorkoutOptionProps extends RideSelection {
  query: DataQuery<WorkoutTemplate | null>;
}

export function LastWorkoutOption({ query, ...selection }: LastWorkoutOptionProps) {
  if (query.status === 'loading') return null;
  if (query.status === 'error') {
    return (
      <Card className="py-0">
        <Row
          icon={TriangleAlert}
          tone="danger"
          title="Last workout"
          subtitle="Couldn’t be loaded"
          accessory={<Button size="small" variant="secondary" label="Try again" onPress={query.retry} />}
        />
      </Card>
    );
  }

  const workout = query.data;
  if (!workout) {
    return (
      <Card className="py-0">
        <ActionRow
          {...RIDE_ICONS.interval}
          title="Choose a workout"
          subtitle="Intervals, tests or your own"
          onPress={() => router.navigate('/workouts')}
        />
      </Card>
    );
  }
  return (
    <RideOption
      {...selection}
      mode="interval"
      title={workout.name}
      subtitle={`Last used · ${describeWorkout(workout)}`}
      drawing={<WorkoutProfile structure={workout} height={PROFILE_HEIGHT} />}
    />
  );
}
