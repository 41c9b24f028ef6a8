import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { View } from 'react-native';

import { LegendItem } from '@/components/history/LegendItem';
import { openRide } from '@/components/history/openRide';
import { RoundBars } from '@/components/session/RoundBars';
import { Card, CardHeader, PressableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getWorkIntervals } from '@/src/domain/score';
import type { SessionDetail } from '@/src/domain/session';
import { useNowMs } from '@/src/hooks/usePlatform';
import { useThemeColors } from '@/src/hooks/useTheme';
import { formatDay, formatDayAndTime } from '@/src/utils/formatDate';
import { getRideTitle } from '@/src/utils/labels';

import type { ComparedPair, ComparedRide } from './comparedRide';
import { isSameWorkout } from './comparisonRows';
import { ComparisonTable } from './ComparisonTable';
import { OverlayCard } from './OverlayCard';

function RideCard({ ride: { session, color }, dateLabel }: { ride: ComparedRide; dateLabel: string }) {
  return (
    <PressableCard onPress={() => openRide(session.id)} containerClassName="flex-1" className="gap-0.5 p-3">
      <LegendItem label={dateLabel} color={color} />
      <Text variant="heading">{getRideTitle(session)}</Text>
    </PressableCard>
  );
}

/** The shortest form that tells two dates apart. The ride cards give them in full. */
function getDatePattern(laterMs: number, earlierMs: number): string {
  return differenceInCalendarMonths(laterMs, earlierMs) < 12 ? 'd MMM' : 'MMM yyyy';
}

export function Comparison({ later, earlier }: Record<keyof ComparedPair, SessionDetail>) {
  const colors = useThemeColors();
  const nowMs = useNowMs();
  const isOneDay = isSameDay(later.session.startedAt, earlier.session.startedAt);
  const namePattern = isOneDay ? 'HH:mm' : getDatePattern(later.session.startedAt, earlier.session.startedAt);
  const getName = ({ session }: SessionDetail) => format(session.startedAt, namePattern);
  const formatDate = isOneDay ? formatDayAndTime : formatDay;
  const pair: ComparedPair = {
    later: { ...later, name: getName(later), color: colors.primary },
    earlier: { ...earlier, name: getName(earlier), color: colors.info },
  };
  const rides = [pair.later, pair.earlier];

  return (
    <>
      <View className="flex-row gap-2.5">
        {rides.map((ride) => (
          <RideCard key={ride.color} ride={ride} dateLabel={formatDate(ride.session.startedAt, nowMs)} />
        ))}
      </View>
      {!isSameWorkout(later.session, earlier.session) && (
        <Text variant="caption" className="px-1">
          These are different workouts, so a bigger number isn’t always a better ride.
        </Text>
      )}
      <ComparisonTable {...pair} />
      <OverlayCard {...pair} metric="watts" />
      <OverlayCard {...pair} metric="hr" />
      {rides.every(({ intervals }) => getWorkIntervals(intervals).length > 0) && (
        <Card className="gap-2">
          <CardHeader title="Watts by round" />
          <RoundBars series={rides} />
        </Card>
      )}
    </>
  );
}
