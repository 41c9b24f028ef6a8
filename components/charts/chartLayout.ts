import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { ChartAxis } from './chartTypes';

export const AXIS_FONT_SIZE = 11;
/** The width of a digit at `AXIS_FONT_SIZE`, rounded up. */
export const AXIS_CHARACTER_WIDTH = 7;
const MARKER_MARGIN = 6;
const X_LABEL_HEIGHT = 22;
const Y_LABEL_GAP = 10;
const MIN_Y_LABEL_LENGTH = 3;

export interface ChartSize {
  width: number;
  height: number;
}

/** The plot's edges in points, and the scales that map values into it. */
export interface ChartLayout extends ChartSize {
  left: number;
  right: number;
  top: number;
  bottom: number;
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
}

export function buildChartLayout(
  size: ChartSize,
  xAxis: ChartAxis,
  yAxis: ChartAxis,
  hasLeftMargin: boolean,
): ChartLayout {
  const yLabelLength = Math.max(MIN_Y_LABEL_LENGTH, ...yAxis.ticks.map(({ label }) => label.length));
  const left = hasLeftMargin ? MARKER_MARGIN : 0;
  const right = size.width - yLabelLength * AXIS_CHARACTER_WIDTH - Y_LABEL_GAP;
  const top = MARKER_MARGIN;
  const bottom = size.height - (xAxis.ticks.length > 0 ? X_LABEL_HEIGHT : 1);
  return {
    ...size,
    left,
    right,
    top,
    bottom,
    scaleX: scaleLinear().domain(xAxis.domain).range([left, right]).clamp(true),
    scaleY: scaleLinear().domain(yAxis.domain).range([bottom, top]).clamp(true),
  };
}
