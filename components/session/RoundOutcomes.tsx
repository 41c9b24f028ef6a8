import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { Text } from '@/components/ui/Text';
import { TEXT_CLASSES, TINT_CLASSES } from '@/components/ui/tones';
import { getWorkIntervals, isGoalReached } from '@/src/domain/score';
import type { Interval } from '@/src/domain/session';
import { useThemeColors } from '@/src/hooks/useTheme';
import { formatCount } from '@/src/utils/format';
import { mergeClasses } from '@/src/utils/mergeClasses';

function RoundOutcome({ round, isMade }: { round: number; isMade: boolean }) {
  const colors = useThemeColors();
  const tone = isMade ? 'success' : 'danger';
  const Icon = isMade ? Check : X;
  return (
    <View
      accessible
      role="img"
      aria-label={`Round ${round} ${isMade ? 'made' : 'missed'}`}
      className="w-[10%] p-0.5"
    >
      <View className={mergeClasses('items-center rounded-lg pb-1 pt-0.5', TINT_CLASSES[tone])}>
        <NumberText adjustsFontSizeToFit value={String(round)} size={14} className={TEXT_CLASSES[tone]} />
        <Icon size={13} color={colors[tone]} strokeWidth={3} />
      </View>
    </View>
  );
}

/** Marks each round of a workout with a calorie goal as made or missed. A round that was not ridden is missed. */
export function RoundOutcomes({
  intervals,
  goalCalories,
  roundCount,
}: {
  intervals: readonly Interval[];
  goalCalories: number;
  roundCount: number;
}) {
  const madeRounds = getWorkIntervals(intervals)
    .filter(isGoalReached)
    .map(({ round }) => round);
  const rounds = Array.from({ length: roundCount }, (_, index) => index + 1);
  return (
    <>
      <Divider />
      <Text variant="caption">
        You reached {goalCalories} cal in {madeRounds.length} of {formatCount(roundCount, 'round')}
      </Text>
      <View className="-m-0.5 flex-row flex-wrap">
        {rounds.map((round) => (
          <RoundOutcome key={round} round={round} isMade={madeRounds.includes(round)} />
        ))}
      </View>
    </>
  );
}
