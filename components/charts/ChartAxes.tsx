import { Fragment } from 'react';
import { Line, Text } from 'react-native-svg';

import { useThemeColors } from '@/src/hooks/useTheme';
import { FONT_FAMILIES } from '@/src/theme/tokens';

import { ChartBands } from './ChartBands';
import { selectSpacedTicks } from './chartGeometry';
import { AXIS_CHARACTER_WIDTH, AXIS_FONT_SIZE, type ChartLayout } from './chartLayout';
import type { ChartAxis } from './chartTypes';

const LABEL_BASELINE_OFFSET = 4;

interface ChartAxesProps {
  layout: ChartLayout;
  xAxis: ChartAxis;
  yAxis: ChartAxis;
}

/** The shaded bands, grid lines and tick labels behind a chart's series. */
export function ChartAxes({ layout, xAxis, yAxis }: ChartAxesProps) {
  const { width, height, left, right, scaleX, scaleY } = layout;
  const colors = useThemeColors();
  const labelStyle = { fill: colors.muted, fontFamily: FONT_FAMILIES.bold, fontSize: AXIS_FONT_SIZE };
  const xLabelWidth = Math.max(0, ...xAxis.ticks.map(({ label }) => label.length)) * AXIS_CHARACTER_WIDTH;

  return (
    <>
      <ChartBands layout={layout} xBands={xAxis.bands} yBands={yAxis.bands} />
      {selectSpacedTicks(yAxis.ticks, scaleY, AXIS_FONT_SIZE).map(({ value, label }) => (
        <Fragment key={value}>
          <Line
            x1={left}
            x2={right}
            y1={scaleY(value)}
            y2={scaleY(value)}
            stroke={yAxis.bands ? colors.surface : colors.border}
          />
          <Text
            {...labelStyle}
            x={width}
            y={Math.min(scaleY(value) + LABEL_BASELINE_OFFSET, height - 1)}
            textAnchor="end"
          >
            {label}
          </Text>
        </Fragment>
      ))}
      {selectSpacedTicks(xAxis.ticks, scaleX, xLabelWidth * 1.2).map(({ value, label }) => (
        <Text
          key={value}
          {...labelStyle}
          x={Math.max(scaleX(value), (label.length * AXIS_CHARACTER_WIDTH) / 2)}
          y={height - LABEL_BASELINE_OFFSET}
          textAnchor="middle"
        >
          {label}
        </Text>
      ))}
    </>
  );
}
