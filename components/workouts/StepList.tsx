import { View } from 'react-native';

import { NumberText } from '@/components/ui/NumberText';
import { Text } from '@/components/ui/Text';
import type { IntervalKind } from '@/src/domain/session';
import type { WorkoutStructure } from '@/src/domain/workout';
import { INTERVAL_FILLS } from '@/src/theme/tokens';
import { formatDuration, formatNumber } from '@/src/utils/format';
import { INTERVAL_KIND_LABELS } from '@/src/utils/labels';

import { describeTargetRpm } from './workoutLabels';

interface StepLine {
  kind: IntervalKind;
  /** Null when the workout has no such step. */
  value: string | null;
  notes?: (string | false)[];
}

function buildStepLines(structure: WorkoutStructure): StepLine[] {
  const {
    rounds,
    workSec,
    restSec,
    warmupSec,
    cooldownSec,
    workCalorieGoal,
    isRoundDurationFixed,
    targetWatts,
  } = structure;
  const formatStep = (durationSec: number) => (durationSec > 0 ? formatDuration(durationSec) : null);
  const formatRounds = (amount: string) => (rounds > 1 ? `${rounds} × ${amount}` : amount);
  const restValue = restSec > 0 ? formatRounds(formatDuration(restSec)) : null;
  return [
    { kind: 'warmup', value: formatStep(warmupSec) },
    {
      kind: 'work',
      value: formatRounds(
        workCalorieGoal === null ? formatDuration(workSec) : `${formatNumber(workCalorieGoal)} cal`,
      ),
      notes: [
        workCalorieGoal !== null && `${formatDuration(workSec)} limit`,
        targetWatts !== null && `${formatNumber(targetWatts)} W at ${describeTargetRpm(targetWatts)}`,
      ],
    },
    {
      kind: 'rest',
      value: isRoundDurationFixed ? `until ${formatDuration(workSec + restSec)}` : restValue,
      notes: [isRoundDurationFixed && 'What’s left of each round'],
    },
    { kind: 'cooldown', value: formatStep(cooldownSec) },
  ];
}

/** The profile's legend: each kind of step with its length. */
export function StepList({ structure }: { structure: WorkoutStructure }) {
  return (
    <View className="gap-2 pt-2">
      {buildStepLines(structure).map(({ kind, value, notes = [] }) => {
        if (value === null) return null;
        const note = notes.filter(Boolean).join('\n');
        return (
          <View key={kind} accessible className="flex-row items-center gap-2.5">
            <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: INTERVAL_FILLS[kind] }} />
            <View className="flex-1">
              <Text className="font-bold">{INTERVAL_KIND_LABELS[kind]}</Text>
              {note ? <Text variant="caption">{note}</Text> : null}
            </View>
            <NumberText value={value} size={20} />
          </View>
        );
      })}
    </View>
  );
}
