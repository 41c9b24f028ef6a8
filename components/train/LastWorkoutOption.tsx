import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/ui/Button';
import { Card, PressableCard } from '@/components/ui/Card';
import { RIDE_ICONS } from '@/components/ui/rideIcons';
import { Row } from '@/components/ui/Row';
import { WorkoutProfile } from '@/components/workouts/WorkoutProfile';
import { getPlanDurationSec } from '@/src/domain/plan';
import { PRESET_WORKOUTS } from '@/src/domain/presets';
import type { WorkoutTemplate } from '@/src/domain/workout';
import type { DataQuery } from '@/src/hooks/useDataQuery';
import { useThemeColors } from '@/src/hooks/useTheme';
import { isDurationVariable } from '@/src/utils/describeWorkout';
import { formatCount, formatRoundedDuration } from '@/src/utils/format';

import { RideOption, type RideSelection } from './RideOption';

const PROFILE_HEIGHT = 40;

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

function ChooseWorkoutCard() {
  const colors = useThemeColors();
  const [examplePreset] = PRESET_WORKOUTS;
  return (
    <PressableCard className="pt-0" onPress={() => router.navigate('/workouts')}>
      <Row
        {...RIDE_ICONS.interval}
        title="Choose a workout"
        subtitle={`${PRESET_WORKOUTS.length} presets, or build your own`}
        accessory={<ChevronRight size={20} color={colors.muted} />}
      />
      {examplePreset && <WorkoutProfile structure={examplePreset} height={PROFILE_HEIGHT} />}
    </PressableCard>
  );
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
  if (!workout) return <ChooseWorkoutCard />;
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
