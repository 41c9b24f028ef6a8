import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { LegendItem } from '@/components/history/LegendItem';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { listCalendarDays, type CalendarDay } from '@/src/domain/calendar';
import type { ListedRide } from '@/src/domain/history';
import { useThemeColors } from '@/src/hooks/useTheme';
import { formatCount, formatNumber, formatRoundedDuration } from '@/src/utils/format';
import { formatDay } from '@/src/utils/formatDate';

import { CALENDAR_HEIGHT, CalendarGrid, DAY_SHADES } from './CalendarGrid';

const WEEK_COUNT = 20;

function describeDay({ startMs, rideCount, activeSec, calories }: CalendarDay, todayMs: number): string {
  const totals =
    rideCount === 0
      ? ['No ride']
      : [formatCount(rideCount, 'ride'), formatRoundedDuration(activeSec), `${formatNumber(calories)} cal`];
  return [formatDay(startMs, todayMs), ...totals].join(' · ');
}

export function TrainingCalendar({ rides, todayMs }: { rides: readonly ListedRide[]; todayMs: number }) {
  const colors = useThemeColors();
  const [selectedDayMs, setSelectedDayMs] = useState<number>();
  const days = useMemo(() => listCalendarDays(rides, todayMs, WEEK_COUNT), [rides, todayMs]);
  const selectedDay = days.find(({ startMs }) => startMs === selectedDayMs);
  const trainingDayCount = days.filter(({ rideCount }) => rideCount > 0).length;

  return (
    <Card className="gap-2">
      <CardHeader
        title="Training days"
        accessory={
          <Text variant="caption">
            {trainingDayCount} in {WEEK_COUNT} weeks
          </Text>
        }
      />
      <ChartFrame
        height={CALENDAR_HEIGHT}
        spokenSummary={`Calendar with ${formatCount(trainingDayCount, 'training day')} in ${WEEK_COUNT} weeks`}
      >
        {(size) => (
          <CalendarGrid
            days={days}
            size={size}
            selectedDay={selectedDay}
            onSelect={(day) => setSelectedDayMs(day === selectedDay ? undefined : day?.startMs)}
          />
        )}
      </ChartFrame>
      {selectedDay ? (
        <Text variant="caption" className="text-foreground">
          {describeDay(selectedDay, todayMs)}
        </Text>
      ) : (
        <View aria-hidden className="flex-row flex-wrap gap-x-3.5">
          {DAY_SHADES.map(({ label, opacity }) => (
            <LegendItem key={label} label={label} color={colors.primary} opacity={opacity} />
          ))}
        </View>
      )}
    </Card>
  );
}
