import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { ChartAxes } from './ChartAxes';
import { ChartCursor, type ChartCursorHandlers } from './ChartCursor';
import { ChartFrame, type ChartFrameProps } from './ChartFrame';
import { buildChartLayout, type ChartLayout } from './chartLayout';
import type { ChartAxis, ChartSeries } from './chartTypes';
import { ReferenceLine } from './ReferenceLine';
import { SeriesPath } from './SeriesPath';

interface LineChartProps extends ChartFrameProps, Partial<ChartCursorHandlers> {
  /** Later series are drawn over earlier ones. */
  series: readonly ChartSeries[];
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  /** Drawn as a dashed line. */
  referenceY?: number | null;
  /** Extra SVG elements, drawn over the series. */
  renderOverlay?: (layout: ChartLayout) => ReactNode;
}

export function LineChart({
  series,
  xAxis,
  yAxis,
  referenceY = null,
  renderOverlay,
  getReading,
  onTap,
  ...frameProps
}: LineChartProps) {
  const hasLeftMargin = series.some(({ markers }) => markers === 'all');
  return (
    <ChartFrame {...frameProps}>
      {(size) => {
        const layout = buildChartLayout(size, xAxis, yAxis, hasLeftMargin);
        return (
          <>
            <Svg width={size.width} height={size.height}>
              <ChartAxes layout={layout} xAxis={xAxis} yAxis={yAxis} />
              {series.map((oneSeries, index) => (
                <SeriesPath key={index} series={oneSeries} layout={layout} />
              ))}
              {referenceY !== null && <ReferenceLine layout={layout} y={referenceY} />}
              {renderOverlay?.(layout)}
            </Svg>
            {getReading && <ChartCursor layout={layout} getReading={getReading} onTap={onTap} />}
          </>
        );
      }}
    </ChartFrame>
  );
}
