import { router } from 'expo-router';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { Text } from '@/components/ui/Text';
import { getPlanDurationSec } from '@/src/domain/plan';
import type { WorkoutTemplate } from '@/src/domain/workout';
import { describeWorkout, isDurationVariable } from '@/src/utils/describeWorkout';
import { formatNumber } from '@/src/utils/format';

import { formatSpokenTotal } from './workoutLabels';
import { WorkoutProfile } from './WorkoutProfile';

/** `90 s`, `43 min`, or from two hours `2 h 31 min`. */
function listTotalParts(durationSec: number) {
  if (durationSec < 120) return [{ count: durationSec, unit: 's' }];
  const minutes = Math.round(durationSec / 60);
  if (minutes < 120) return [{ count: minutes, unit: 'min' }];
  return [
    { count: Math.floor(minutes / 60), unit: 'h' },
    { count: minutes % 60, unit: 'min' },
  ].filter(({ count }) => count > 0);
}

export function WorkoutCard({ workout }: { workout: WorkoutTemplate }) {
  const description = describeWorkout(workout);
  return (
    <PressableCard
      aria-label={`${workout.name}, ${description}, ${formatSpokenTotal(workout)}`}
      className="gap-2.5"
      onPress={() => router.navigate(`/workout/${workout.id}`)}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading">{workout.name}</Text>
          <Text variant="caption">{description}</Text>
        </View>
        <View className="items-end">
          {isDurationVariable(workout) && (
            <Text variant="caption" className="font-bold text-[12px] leading-[13px]">
              up to
            </Text>
          )}
          <View className="flex-row gap-1">
            {listTotalParts(getPlanDurationSec(workout)).map(({ count, unit }) => (
              <NumberText key={unit} value={formatNumber(count)} unit={unit} size={26} />
            ))}
          </View>
        </View>
      </View>
      <WorkoutProfile structure={workout} />
    </PressableCard>
  );
}
