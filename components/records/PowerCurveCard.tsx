import { useState } from 'react';
import { View } from 'react-native';

import { LegendItem } from '@/components/history/LegendItem';
import { openRide } from '@/components/history/openRide';
import { ShowAllButton } from '@/components/session/ShowAllButton';
import { Card, CardHeader } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { RECENT_RECORD_DAY_COUNT, type BestRecord } from '@/src/domain/records';
import { useThemeColors } from '@/src/hooks/useTheme';
import { formatNumber, formatRoundedDuration, MISSING_VALUE } from '@/src/utils/format';
import { getBestLabel } from '@/src/utils/formatBest';
import { formatShortDate } from '@/src/utils/formatDate';

import { PowerCurveChart, type PowerCurves } from './PowerCurveChart';

const ALL_TIME_LABEL = 'All time';
const RECENT_LABEL = `${RECENT_RECORD_DAY_COUNT} days`;

function RecordCell({
  record,
  period,
  todayMs,
}: {
  record: BestRecord | undefined;
  period: string;
  todayMs: number;
}) {
  if (!record) return <NumberText value={MISSING_VALUE} size={19} className="flex-1 text-right text-muted" />;
  const watts = formatNumber(record.value);
  const date = formatShortDate(record.startedAt, todayMs);
  return (
    <SpringPressable
      aria-label={`${getBestLabel(record)}, ${period}, ${watts} watts, ${date}`}
      onPress={() => openRide(record.sessionId)}
      containerClassName="flex-1"
      className="min-h-12 items-end justify-center"
    >
      <NumberText value={watts} unit="W" size={19} />
      <Text variant="caption" className="text-[11px] leading-[14px]">
        {date}
      </Text>
    </SpringPressable>
  );
}

function PowerRecordTable({ allTime, recent, todayMs }: PowerCurves & { todayMs: number }) {
  return (
    <View className="-mb-3 pt-2">
      <View aria-hidden className="flex-row pb-2">
        <View className="flex-1" />
        {[ALL_TIME_LABEL, RECENT_LABEL].map((label) => (
          <Text key={label} variant="label" className="flex-1 text-right">
            {label}
          </Text>
        ))}
      </View>
      {allTime.map((record) => (
        <View key={record.size} className="flex-row items-center border-t border-border">
          <Text className="flex-1 font-bold text-[14px]">{formatRoundedDuration(record.size)}</Text>
          <RecordCell record={record} period={ALL_TIME_LABEL} todayMs={todayMs} />
          <RecordCell
            record={recent.find(({ size }) => size === record.size)}
            period={RECENT_LABEL}
            todayMs={todayMs}
          />
        </View>
      ))}
    </View>
  );
}

export function PowerCurveCard(props: PowerCurves & { todayMs: number }) {
  const colors = useThemeColors();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card className="gap-1">
      <CardHeader
        title="Best power, W"
        accessory={
          <View aria-hidden className="shrink flex-row gap-3">
            <LegendItem label={ALL_TIME_LABEL} color={colors.primary} />
            <LegendItem label={RECENT_LABEL} color={colors.muted} />
          </View>
        }
      />
      <PowerCurveChart allTime={props.allTime} recent={props.recent} />
      {isExpanded ? (
        <PowerRecordTable {...props} />
      ) : (
        <ShowAllButton label="Show the rides" onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}
