import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { ChartAxis } from '@/components/charts/chartTypes';
import { Badge } from '@/components/ui/Badge';
import { Card, CardHeader } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { getTrendChange, listTrendPoints, type TrendMetric, type TrendRide } from '@/src/domain/trends';
import { useThemeColors } from '@/src/hooks/useTheme';
import { formatCount, formatNumber } from '@/src/utils/format';
import { formatDay } from '@/src/utils/formatDate';

import { EmptyChartCard } from './EmptyChartCard';
import { openRide } from './openRide';
import { TrendChart } from './TrendChart';
import { describeTrendChange, formatTrendStart, formatTrendValue, TREND_APPEARANCES } from './trendText';

interface TrendCardProps {
  metric: TrendMetric;
  /** Oldest first. */
  rides: readonly TrendRide[];
  dateAxis: ChartAxis;
  todayMs: number;
}

export function TrendCard({ metric, rides, dateAxis, todayMs }: TrendCardProps) {
  const colors = useThemeColors();
  const { title, unit, fractionDigits, emptyMessage } = TREND_APPEARANCES[metric];
  const points = listTrendPoints(rides, metric);
  const firstPoint = points[0];
  const latestPoint = points.at(-1);
  if (!firstPoint || !latestPoint) return <EmptyChartCard title={title} message={emptyMessage} />;

  const change = getTrendChange(points);
  const description = change && describeTrendChange(metric, change);
  const latestDay = formatDay(latestPoint.timeMs, todayMs);

  return (
    <Card className="pt-3">
      <CardHeader
        title={title}
        accessory={
          description && (
            <Badge
              tone={description.tone}
              label={`${description.label} since ${formatTrendStart(firstPoint.timeMs, todayMs)}`}
            />
          )
        }
      />
      <SpringPressable
        aria-label={`${title}, latest ride, ${formatTrendValue(metric, latestPoint.value)}, ${latestDay}`}
        onPress={() => openRide(latestPoint.sessionId)}
        containerClassName="-mt-0.5"
        className="min-h-11 flex-row items-center gap-0.5"
      >
        <NumberText value={formatNumber(latestPoint.value, fractionDigits)} unit={unit} size={30} />
        <Text variant="caption" className="flex-1 text-right">
          Latest · {latestDay}
        </Text>
        <ChevronRight size={15} color={colors.muted} strokeWidth={2.4} />
      </SpringPressable>
      <TrendChart
        metric={metric}
        points={points}
        dateAxis={dateAxis}
        todayMs={todayMs}
        spokenSummary={`${title} chart of ${formatCount(points.length, 'ride')}`}
      />
      <Text variant="caption" className="pt-2">
        {description?.sentence ?? 'One more ride will show the trend.'}
      </Text>
    </Card>
  );
}
