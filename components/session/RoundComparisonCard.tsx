import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { compareWithOtherRounds, type RoundComparison, type RoundMetric } from '@/src/domain/roundComparison';
import type { Interval, SessionDetail } from '@/src/domain/session';
import type { Units } from '@/src/domain/settings';
import { useUnits } from '@/src/hooks/useSettings';
import { INTERVAL_FILLS } from '@/src/theme/tokens';
import {
  convertPace,
  DISTANCE_UNIT_LABELS,
  formatDifference,
  formatDuration,
  formatNumber,
} from '@/src/utils/format';

import { RoundBars } from './RoundBars';

interface MetricRow {
  label: string;
  metric: RoundMetric;
  /** The sign of a better result, or 0 when neither direction is better. */
  betterSign: 1 | 0 | -1;
  isDuration?: boolean;
  /** Converts a stored value to the rider's units. */
  scale?: number;
}

function buildMetricRows(units: Units, hasCalorieGoal: boolean): MetricRow[] {
  return [
    { label: 'Watts', metric: 'avgWatts', betterSign: 1 },
    hasCalorieGoal
      ? { label: 'Time', metric: 'durationSec', betterSign: -1, isDuration: true }
      : { label: 'Calories', metric: 'calories', betterSign: 1 },
    {
      label: `Pace /${DISTANCE_UNIT_LABELS[units]}`,
      metric: 'avgPaceSecPerKm',
      betterSign: -1,
      isDuration: true,
      scale: convertPace(1, units),
    },
    { label: 'RPM', metric: 'avgRpm', betterSign: 1 },
    { label: 'Heart rate', metric: 'avgHr', betterSign: 0 },
  ];
}

function ComparisonRow({ row, comparison }: { row: MetricRow; comparison: RoundComparison }) {
  const { label, betterSign, isDuration, scale = 1 } = row;
  // Rounded first, so that the difference agrees with the two figures beside it.
  const value = Math.round(comparison.value * scale);
  const otherMean = Math.round(comparison.otherMean * scale);
  const formatValue = isDuration ? formatDuration : formatNumber;
  const difference =
    value === otherMean ? 'Same' : formatDifference(value - otherMean) + (isDuration ? ' s' : '');

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${formatValue(value)}, other rounds ${formatValue(otherMean)}, ${difference}`}
      className="flex-row items-center border-t border-border py-2"
    >
      <Text className="flex-[5] font-bold text-[14px]">{label}</Text>
      <NumberText adjustsFontSizeToFit value={formatValue(value)} size={20} className="flex-[3] text-right" />
      <NumberText
        adjustsFontSizeToFit
        value={formatValue(otherMean)}
        size={20}
        className="flex-[4] text-right text-muted"
      />
      <View className="flex-[4] items-end">
        <Badge tone={(value - otherMean) * betterSign > 0 ? 'success' : 'muted'} label={difference} />
      </View>
    </View>
  );
}

/** A work interval against the mean of the ride's other rounds. Draws nothing when there is none to compare. */
export function RoundComparisonCard({
  detail: { session, intervals },
  interval,
}: {
  detail: SessionDetail;
  interval: Interval;
}) {
  const rows = buildMetricRows(useUnits(), Boolean(session.structure?.workCalorieGoal)).flatMap((row) => {
    const comparison = compareWithOtherRounds(interval, intervals, row.metric);
    return comparison ? [<ComparisonRow key={row.metric} row={row} comparison={comparison} />] : [];
  });
  if (rows.length === 0) return null;

  return (
    <>
      <SectionLabel title="Against your other rounds" />
      <Card className="pb-1">
        <RoundBars series={[{ color: INTERVAL_FILLS.work, intervals }]} highlightedRound={interval.round} />
        <View aria-hidden className="flex-row pb-2 pt-3">
          <Text variant="label" className="flex-[8] text-right">
            This
          </Text>
          <Text variant="label" className="flex-[4] text-right">
            Others
          </Text>
          <View className="flex-[4]" />
        </View>
        {rows}
      </Card>
    </>
  );
}
