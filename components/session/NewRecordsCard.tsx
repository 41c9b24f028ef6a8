import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { Text } from '@/components/ui/Text';
import type { NewRecords } from '@/src/domain/records';
import { ZONE_FILLS } from '@/src/theme/tokens';
import { formatBestGain, formatBestParts, getBestLabel } from '@/src/utils/formatBest';
import { formatScoreDifference, formatScoreParts } from '@/src/utils/formatScore';

import { ShowAllButton } from './ShowAllButton';

const GOLD_FILL = ZONE_FILLS[4];
const COLLAPSED_RECORD_COUNT = 3;
const TROPHY_DELAY_MS = 250;
const TROPHY_SPRING = { damping: 7, stiffness: 160, mass: 0.6 };

interface RecordLine {
  label: string;
  value: string;
  unit?: string;
  gain: string;
}

function listRecordLines({ score, bests }: NewRecords): RecordLine[] {
  const bestLines = bests.map(({ best, previous }) => ({
    label: getBestLabel(best),
    ...formatBestParts(best),
    gain: formatBestGain(best, previous),
  }));
  if (!score) return bestLines;
  const gain = formatScoreDifference(score.score, score.previous.score);
  return [{ label: 'Workout score', ...formatScoreParts(score.score), gain }, ...bestLines];
}

/** Springs to full size once. Reanimated skips the motion when the system asks for less. */
function TrophyMedal() {
  const scale = useSharedValue(0.6);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withDelay(TROPHY_DELAY_MS, withSpring(1, TROPHY_SPRING))), [scale]);
  return (
    <Animated.View style={animatedStyle}>
      <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-on-fill">
        <Trophy size={22} color={GOLD_FILL} strokeWidth={2.2} />
      </View>
    </Animated.View>
  );
}

export function NewRecordsCard({ newRecords }: { newRecords: NewRecords }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = listRecordLines(newRecords);
  if (lines.length === 0) return null;
  // The button would take more room than the one line that it hides.
  const isCollapsed = !isExpanded && lines.length > COLLAPSED_RECORD_COUNT + 1;

  return (
    <Card className="gap-2 overflow-hidden" style={{ borderColor: GOLD_FILL }}>
      <View
        className="-mx-4 -mt-4 mb-1 flex-row items-center gap-3 px-4 py-3"
        style={{ backgroundColor: GOLD_FILL }}
      >
        <TrophyMedal />
        <View className="flex-1">
          <Text variant="title" role="heading" className="text-on-fill">
            {lines.length === 1 ? 'New record' : `${lines.length} new records`}
          </Text>
          <Text variant="caption" className="text-on-fill">
            Better than every ride before it
          </Text>
        </View>
      </View>
      {(isCollapsed ? lines.slice(0, COLLAPSED_RECORD_COUNT) : lines).map(({ label, value, unit, gain }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}${unit ? ` ${unit}` : ''}, ${gain}`}
          className="flex-row items-center gap-3"
        >
          <Text className="flex-1 font-bold text-[14px]">{label}</Text>
          <Text variant="caption" className="font-bold text-warning">
            {gain}
          </Text>
          <NumberText value={value} unit={unit} size={21} className="min-w-[62px] text-right" />
        </View>
      ))}
      {isCollapsed && (
        <ShowAllButton label={`Show all ${lines.length} records`} onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}
