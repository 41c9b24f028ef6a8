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

function RoundOutcome({ interval }: { interval: Interval }) {
  const colors = useThemeColors();
  const isMade = isGoalReached(interval);
  const tone = isMade ? 'success' : 'danger';
  const Icon = isMade ? Check : X;
  return (
    <View
      accessible
      role="img"
      aria-label={`Round ${interval.round} ${isMade ? 'made' : 'missed'}`}
      className="w-[10%] p-0.5"
    >
      <View className={mergeClasses('items-center rounded-lg pb-1 pt-0.5', TINT_CLASSES[tone])}>
        <NumberText
          adjustsFontSizeToFit
          value={String(interval.round)}
          size={14}
          className={TEXT_CLASSES[tone]}
        />
        <Icon size={13} color={colors[tone]} strokeWidth={3} />
      </View>
    </View>
  );
}

/** Marks each round of a workout with a calorie goal as made or missed. */
export function RoundOutcomes({
  intervals,
  goalCalories,
}: {
  intervals: readonly Interval[];
  goalCalories: number;
}) {
  const rounds = getWorkIntervals(intervals);
  if (rounds.length === 0) return null;
  return (
    <>
      <Divider />
      <Text variant="caption">
        You reached {goalCalories} cal in {rounds.filter(isGoalReached).length} of{' '}
        {formatCount(rounds.length, 'round')}
      </Text>
      <View className="-m-0.5 flex-row flex-wrap">
        {rounds.map((interval) => (
          <RoundOutcome key={interval.id} interval={interval} />
        ))}
      </View>
    </>
  );
}
