import { Path } from 'react-native-svg';

import { getValueExtent } from '@/components/charts/chartGeometry';
import type { ChartLayout } from '@/components/charts/chartLayout';
import type { ChartAxis, ChartPoint, ChartReading } from '@/components/charts/chartTypes';
import { LineChart } from '@/components/charts/LineChart';
import {
  averageTrendPoints,
  findNearestPoint,
  type TrendMetric,
  type TrendPoint,
  type TrendValue,
} from '@/src/domain/trends';
import { useThemeColors } from '@/src/hooks/useTheme';
import { formatShortDate } from '@/src/utils/formatDate';

import { openRide } from './openRide';
import { buildTrendValueAxis } from './trendAxes';
import { formatTrendValue, TREND_APPEARANCES } from './trendText';

const CHART_HEIGHT = 112;
/** With more rides than this, each is a dot and the line is their average. */
const MAX_JOINED_POINT_COUNT = 24;
const POINTS_PER_AVERAGE = 9;
const MAX_AVERAGE_COUNT = 24;
const MAX_LARGE_DOT_COUNT = 400;

interface TrendChartProps {
  metric: TrendMetric;
  /** Oldest first, and not empty. */
  points: readonly TrendPoint[];
  dateAxis: ChartAxis;
  todayMs: number;
  spokenSummary: string;
}

const convertToChartPoint = ({ timeMs, value }: TrendValue): ChartPoint => ({ x: timeMs, y: value });

/** One path for all dots, with one dot per point of the screen, so that ten years of rides draw quickly. */
function RideDots({
  points,
  layout,
  color,
}: {
  points: readonly TrendPoint[];
  layout: ChartLayout;
  color: string;
}) {
  const segments = points.map(
    ({ timeMs, value }) => `M${Math.round(layout.scaleX(timeMs))},${Math.round(layout.scaleY(value))}h.1`,
  );
  const hasLargeDots = points.length <= MAX_LARGE_DOT_COUNT;
  return (
    <Path
      d={[...new Set(segments)].join('')}
      stroke={color}
      strokeOpacity={hasLargeDots ? 0.45 : 0.25}
      strokeWidth={hasLargeDots ? 5 : 2}
      strokeLinecap="round"
    />
  );
}

/** A drag reads a ride's value, and a tap opens the ride. */
export function TrendChart({ metric, points, dateAxis, todayMs, spokenSummary }: TrendChartProps) {
  const { tone, fractionDigits, unit } = TREND_APPEARANCES[metric];
  const color = useThemeColors()[tone];
  const chartPoints = points.map(convertToChartPoint);
  const isAveraged = points.length > MAX_JOINED_POINT_COUNT;
  const averageCount = Math.min(MAX_AVERAGE_COUNT, Math.ceil(points.length / POINTS_PER_AVERAGE));

  function getReading(timeMs: number): ChartReading | null {
    const point = findNearestPoint(points, timeMs);
    if (!point) return null;
    return {
      x: point.timeMs,
      text: `${formatTrendValue(metric, point.value)} · ${formatShortDate(point.timeMs, todayMs)}`,
      markers: [{ y: point.value, color }],
    };
  }

  function openNearestRide(timeMs: number) {
    const point = findNearestPoint(points, timeMs);
    if (point) openRide(point.sessionId);
  }

  return (
    <LineChart
      height={CHART_HEIGHT}
      spokenSummary={spokenSummary}
      series={[
        isAveraged
          ? { points: averageTrendPoints(points, averageCount).map(convertToChartPoint), color }
          : { points: chartPoints, color, markers: 'all' },
      ]}
      xAxis={dateAxis}
      yAxis={buildTrendValueAxis(
        getValueExtent(chartPoints) ?? [0, 0],
        fractionDigits,
        unit === '%' ? 100 : undefined,
      )}
      renderOverlay={(layout) => isAveraged && <RideDots points={points} layout={layout} color={color} />}
      getReading={getReading}
      onTap={openNearestRide}
    />
  );
}
