import { area, line } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useThemeColors } from '@/src/hooks/useTheme';

import type { ChartLayout } from './chartLayout';
import type { ChartPoint, ChartSeries } from './chartTypes';

const PATH_FRACTION_DIGITS = 1;
/** A bold line through more points than this merges into a solid area. */
const MAX_BOLD_POINT_COUNT = 300;

const hasValue = (point: ChartPoint) => point.y !== null;

function selectMarkedPoints({ points, markers }: ChartSeries): readonly ChartPoint[] {
  if (markers === 'all') return points.filter(hasValue);
  return markers === 'last' ? points.slice(-1).filter(hasValue) : [];
}

export function SeriesPath({ series, layout }: { series: ChartSeries; layout: ChartLayout }) {
  const { points, color, hasArea, markers } = series;
  const { surface } = useThemeColors();
  const gradientId = useId().replace(/\W/g, '');
  const getX = (point: ChartPoint) => layout.scaleX(point.x);
  const getY = (point: ChartPoint) => layout.scaleY(point.y ?? 0);
  const buildLinePath = line(getX, getY).defined(hasValue).digits(PATH_FRACTION_DIGITS);
  const buildAreaPath = area(getX, layout.bottom, getY).defined(hasValue).digits(PATH_FRACTION_DIGITS);

  return (
    <>
      {hasArea && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.45} />
              <Stop offset="1" stopColor={color} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Path d={buildAreaPath(points) ?? ''} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        d={buildLinePath(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={points.length > MAX_BOLD_POINT_COUNT ? 1.4 : 2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {selectMarkedPoints(series).map((point, index) => (
        <Circle
          key={index}
          cx={getX(point)}
          cy={getY(point)}
          r={3.2}
          fill={markers === 'all' ? surface : color}
          stroke={color}
          strokeWidth={2}
        />
      ))}
    </>
  );
}
