import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RIDE_ICONS } from '@/components/ui/rideIcons';
import { ActionRow, Row } from '@/components/ui/Row';
import { WorkoutProfile } from '@/components/workouts/WorkoutProfile';
import { getPlanDurationSec } from '@/src/domain/plan';
import type { WorkoutTemplate } from '@/src/domain/workout';
import type { DataQuery } from '@/src/hooks/useDataQuery';
import { isDurationVariable } from '@/src/utils/describeWorkout';
import { formatCount, formatRoundedDuration } from '@/src/utils/format';

import { RideOption, type RideSelection } from './RideOption';

const PROFILE_HEIGHT = 32;

interface LastWorkoutOptionProps extends RideSelection {
  query: DataQuery<WorkoutTemplate | null>;
}

/** `Last used · 8 rounds · 12 min` or `Last used · up to 18 min`. */
function describeLastWorkout(workout: WorkoutTemplate): string {
  const duration = formatRoundedDuration(getPlanDurationSec(workout));
  return [
    'Last used',
    ...(workout.rounds > 1 ? [formatCount(workout.rounds, 'round')] : []),
    isDurationVariable(workout) ? `up to ${duration}` : duration,
  ].join(' · ');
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
      subtitle={describeLastWorkout(workout)}
      drawing={<WorkoutProfile structure={workout} height={PROFILE_HEIGHT} />}
    />
  );
}
