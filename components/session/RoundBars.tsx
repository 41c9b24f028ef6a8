import { Fragment } from 'react';
import Svg, { Rect, Text } from 'react-native-svg';

import { ChartAxes } from '@/components/charts/ChartAxes';
import { ChartCursor } from '@/components/charts/ChartCursor';
import { ChartFrame } from '@/components/charts/ChartFrame';
import {
  AXIS_CHARACTER_WIDTH,
  AXIS_FONT_SIZE,
  buildChartLayout,
  type ChartLayout,
  type ChartSize,
} from '@/components/charts/chartLayout';
import type { ChartAxis, ChartReading } from '@/components/charts/chartTypes';
import { ReferenceLine } from '@/components/charts/ReferenceLine';
import { buildPowerAxis } from '@/components/charts/sampleAxes';
import { getWorkIntervals } from '@/src/domain/score';
import type { Interval } from '@/src/domain/session';
import { useThemeColors } from '@/src/hooks/useTheme';
import { FONT_FAMILIES } from '@/src/theme/tokens';
import { formatNumber } from '@/src/utils/format';

const CHART_HEIGHT = 124;
const MAX_BAR_WIDTH = 56;
const BAR_SHARE_OF_SLOT = 0.82;
const BAR_RADIUS = 5;
const DIMMED_OPACITY = 0.55;
const LABEL_HEADROOM_RATIO = 1.16;
const MAX_FULLY_NUMBERED_ROUND_COUNT = 12;

interface RoundSeries {
  /** Names the series to screen readers when there are several. */
  name?: string;
  color: string;
  /** A ride's intervals. Only its work intervals are drawn. */
  intervals: readonly Interval[];
}

interface RoundBarsProps {
  /** Several series stand side by side in each round. */
  series: readonly RoundSeries[];
  /** The other rounds are dimmed. */
  highlightedRound?: number;
  targetWatts?: number | null;
}

interface Bar {
  round: number;
  seriesIndex: number;
  color: string;
  watts: number | null;
}

function listBars(series: readonly RoundSeries[]): Bar[] {
  return series.flatMap(({ color, intervals }, seriesIndex) =>
    getWorkIntervals(intervals).map(({ round, avgWatts }) => ({
      round,
      seriesIndex,
      color,
      watts: avgWatts,
    })),
  );
}

function buildRoundAxis(roundCount: number): ChartAxis {
  const rounds = Array.from({ length: roundCount }, (_, index) => index + 1).filter(
    (round) => roundCount <= MAX_FULLY_NUMBERED_ROUND_COUNT || round === 1 || round % 5 === 0,
  );
  return { domain: [0.5, roundCount + 0.5], ticks: rounds.map((value) => ({ value, label: String(value) })) };
}

function describeSeries({ name, intervals }: RoundSeries): string {
  const wattTexts = getWorkIntervals(intervals).map(({ avgWatts }) =>
    avgWatts === null ? 'no data' : String(Math.round(avgWatts)),
  );
  return (name ? `${name}: ` : '') + wattTexts.join(', ');
}

/** Without a value axis, the plot takes the whole width. */
function buildLayout(size: ChartSize, xAxis: ChartAxis, yAxis: ChartAxis): ChartLayout {
  const layout = buildChartLayout(size, xAxis, yAxis, false);
  if (yAxis.ticks.length > 0) return layout;
  return { ...layout, right: size.width, scaleX: layout.scaleX.range([0, size.width]) };
}

/** Average watts per round. Each bar carries its value when that fits; otherwise an axis and a touch read it. */
export function RoundBars({ series, highlightedRound, targetWatts = null }: RoundBarsProps) {
  const colors = useThemeColors();
  const bars = listBars(series);
  const roundCount = Math.max(1, ...bars.map(({ round }) => round));
  const peakWatts = Math.max(1, targetWatts ?? 0, ...bars.map(({ watts }) => watts ?? 0));
  const xAxis = buildRoundAxis(roundCount);

  function getReading(x: number): ChartReading | null {
    const round = Math.min(Math.round(x), roundCount);
    const wattTexts = bars
      .filter((bar) => bar.round === round)
      .map(({ watts }) => `${formatNumber(watts)} W`);
    return wattTexts.length === 0
      ? null
      : { x: round, text: [`Round ${round}`, ...wattTexts].join(' · '), markers: [] };
  }

  function renderChart(size: ChartSize) {
    const labelWidth = formatNumber(peakWatts).length * AXIS_CHARACTER_WIDTH;
    // The target line would strike through labels above the bars.
    const hasLabels = series.length === 1 && targetWatts === null && size.width / roundCount > labelWidth + 2;
    const yAxis: ChartAxis = hasLabels
      ? { domain: [0, peakWatts * LABEL_HEADROOM_RATIO], ticks: [] }
      : buildPowerAxis(peakWatts);
    const layout = buildLayout(size, xAxis, yAxis);
    const { scaleX, scaleY, right, bottom } = layout;
    const barWidth = Math.min(MAX_BAR_WIDTH, ((right / roundCount) * BAR_SHARE_OF_SLOT) / series.length);

    return (
      <>
        <Svg width={size.width} height={size.height}>
          <ChartAxes layout={layout} xAxis={xAxis} yAxis={yAxis} />
          {bars.map(({ round, seriesIndex, color, watts }) => (
            <Fragment key={`${seriesIndex}-${round}`}>
              <Rect
                x={scaleX(round) + (seriesIndex - series.length / 2) * barWidth}
                y={scaleY(watts ?? 0)}
                width={barWidth * (series.length > 1 ? 0.92 : 1)}
                height={bottom - scaleY(watts ?? 0)}
                rx={Math.min(BAR_RADIUS, barWidth / 3)}
                fill={color}
                opacity={highlightedRound === undefined || round === highlightedRound ? 1 : DIMMED_OPACITY}
              />
              {hasLabels && (
                <Text
                  x={scaleX(round)}
                  y={scaleY(watts ?? 0) - 5}
                  textAnchor="middle"
                  fill={colors.foreground}
                  fontFamily={FONT_FAMILIES.bold}
                  fontSize={AXIS_FONT_SIZE}
                >
                  {formatNumber(watts)}
                </Text>
              )}
            </Fragment>
          ))}
          {targetWatts !== null && <ReferenceLine layout={layout} y={targetWatts} />}
        </Svg>
        {!hasLabels && <ChartCursor layout={layout} getReading={getReading} />}
      </>
    );
  }

  return (
    <ChartFrame
      height={CHART_HEIGHT}
      spokenSummary={`Watts by round. ${series.map(describeSeries).join('. ')}`}
    >
      {renderChart}
    </ChartFrame>
  );
}
