import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { Text } from '@/components/ui/Text';
import { formatDuration, formatNumber, formatSpokenDuration } from '@/src/utils/format';

import { ProportionBar } from './ProportionBar';

interface TimeInRangeCardProps {
  title: string;
  /** The range that the rider tried to hold: `114–133 bpm`. */
  rangeLabel: string;
  inRangeSec: number;
  totalSec: number;
  color: string;
}

/** How much of the time the rider held Zone 2 or a watt target. */
export function TimeInRangeCard({ title, rangeLabel, inRangeSec, totalSec, color }: TimeInRangeCardProps) {
  const proportion = inRangeSec / totalSec;
  const percentage = `${formatNumber(proportion * 100)}%`;
  return (
    <Card className="gap-1">
      <CardHeader title={title} accessory={<Text variant="caption">{rangeLabel}</Text>} />
      <View
        accessible
        role="group"
        aria-label={`${title}, ${formatSpokenDuration(inRangeSec)}, ${percentage}`}
        className="gap-1.5"
      >
        <View className="flex-row items-baseline justify-between gap-3">
          <NumberText
            adjustsFontSizeToFit
            value={formatDuration(inRangeSec)}
            unit={`of ${formatDuration(totalSec)}`}
            size={40}
            className="shrink"
          />
          <NumberText value={percentage} size={24} />
        </View>
        <ProportionBar proportion={proportion} color={color} />
      </View>
    </Card>
  );
}
