import { Text } from 'react-native-svg';

import { AXIS_CHARACTER_WIDTH, AXIS_FONT_SIZE, type ChartLayout } from '@/components/charts/chartLayout';
import type { ChartAxis, ChartReading } from '@/components/charts/chartTypes';
import { LineChart } from '@/components/charts/LineChart';
import { openRide } from '@/components/history/openRide';
import { BEST_SIZES } from '@/src/domain/bests';
import { RECENT_RECORD_DAY_COUNT, type BestRecord } from '@/src/domain/records';
import { useThemeColors } from '@/src/hooks/useTheme';
import { FONT_FAMILIES } from '@/src/theme/tokens';
import { formatNumber } from '@/src/utils/format';
import { getBestLabel } from '@/src/utils/formatBest';

const CHART_HEIGHT = 160;
const LABEL_HEADROOM_RATIO = 1.14;
const LABEL_OFFSET = 9;
const WINDOWS_SEC = BEST_SIZES.power;

/** The windows are spaced evenly, which is close to a logarithmic axis. */
const WINDOW_AXIS: ChartAxis = {
  domain: [-0.2, WINDOWS_SEC.length - 1],
  ticks: WINDOWS_SEC.map((windowSec, index) => ({
    value: index,
    label: windowSec < 60 ? `${windowSec}s` : `${windowSec / 60}m`,
  })),
};

export interface PowerCurves {
  allTime: readonly BestRecord[];
  recent: readonly BestRecord[];
}

const convertToPoint = ({ size, value }: BestRecord) => ({ x: WINDOWS_SEC.indexOf(size), y: value });

/** A drag reads both curves, and a tap opens the ride that holds the all-time record. */
export function PowerCurveChart({ allTime, recent }: PowerCurves) {
  const colors = useThemeColors();
  const points = allTime.map(convertToPoint);
  const peakWatts = Math.max(...points.map(({ y }) => y));
  const findRecord = (x: number) => allTime.find(({ size }) => size === WINDOWS_SEC[Math.round(x)]);

  function getReading(x: number): ChartReading | null {
    const record = findRecord(x);
    if (!record) return null;
    const recentWatts = recent.find(({ size }) => size === record.size)?.value ?? null;
    return {
      x: Math.round(x),
      text: `Best ${formatNumber(record.value)} W\n${RECENT_RECORD_DAY_COUNT} days ${formatNumber(recentWatts)} W`,
      markers: [{ y: record.value, color: colors.primary }],
    };
  }

  function openRecordRide(x: number) {
    const record = findRecord(x);
    if (record) openRide(record.sessionId);
  }

  function renderValueLabels({ scaleX, scaleY }: ChartLayout) {
    return points.map(({ x, y }) => (
      <Text
        key={x}
        x={scaleX(x) + AXIS_CHARACTER_WIDTH}
        y={scaleY(y) - LABEL_OFFSET}
        textAnchor="middle"
        fill={colors.foreground}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={AXIS_FONT_SIZE}
      >
        {formatNumber(y)}
      </Text>
    ));
  }

  return (
    <LineChart
      height={CHART_HEIGHT}
      spokenSummary={`Power curve. ${allTime.map((record) => `${getBestLabel(record)}, ${formatNumber(record.value)} watts`).join('. ')}`}
      series={[
        { points: recent.map(convertToPoint), color: colors.muted },
        { points, color: colors.primary, markers: 'all', hasArea: true },
      ]}
      xAxis={WINDOW_AXIS}
      yAxis={{ domain: [0, peakWatts * LABEL_HEADROOM_RATIO], ticks: [] }}
      renderOverlay={renderValueLabels}
      getReading={getReading}
      onTap={openRecordRide}
    />
  );
}
