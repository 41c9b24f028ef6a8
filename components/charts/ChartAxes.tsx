import { G, Line, Path, Text } from 'react-native-svg';

import { useThemeColors } from '@/src/hooks/useTheme';
import { FONT_FAMILIES } from '@/src/theme/tokens';

import { selectSpacedTicks } from './chartGeometry';
import { AXIS_CHARACTER_WIDTH, AXIS_FONT_SIZE, type ChartLayout } from './chartLayout';
import type { ChartAxis, ChartBand } from './chartTypes';

const BAND_OPACITY = 0.17;
const LABEL_BASELINE_OFFSET = 4;

interface ChartAxesProps {
  layout: ChartLayout;
  xAxis: ChartAxis;
  yAxis: ChartAxis;
}

/** One path per colour, so that a ride with 102 intervals draws four elements. */
function buildBandPaths({ layout, xAxis, yAxis }: ChartAxesProps): [color: string, path: string][] {
  const { left, right, top, bottom, scaleX, scaleY } = layout;
  const pathsByColor = new Map<string, string>();
  const addPath = ({ color }: ChartBand, path: string) =>
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + path);
  for (const band of xAxis.bands ?? [])
    addPath(band, `M${scaleX(band.from)},${top}H${scaleX(band.to)}V${bottom}H${scaleX(band.from)}Z`);
  for (const band of yAxis.bands ?? [])
    addPath(band, `M${left},${scaleY(band.from)}V${scaleY(band.to)}H${right}V${scaleY(band.from)}Z`);
  return [...pathsByColor];
}

/** The shaded bands, grid lines and tick labels behind a chart's series. */
export function ChartAxes(props: ChartAxesProps) {
  const { layout, xAxis, yAxis } = props;
  const { width, height, left, right, scaleX, scaleY } = layout;
  const colors = useThemeColors();
  const labelStyle = { fill: colors.muted, fontFamily: FONT_FAMILIES.bold, fontSize: AXIS_FONT_SIZE };
  const xLabelWidth = Math.max(0, ...xAxis.ticks.map(({ label }) => label.length)) * AXIS_CHARACTER_WIDTH;

  return (
    <G>
      {buildBandPaths(props).map(([color, path]) => (
        <Path key={color} d={path} fill={color} opacity={BAND_OPACITY} />
      ))}
      {selectSpacedTicks(yAxis.ticks, scaleY, AXIS_FONT_SIZE).map(({ value, label }) => (
        <G key={value}>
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
        </G>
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
    </G>
  );
}
