import { Line } from 'react-native-svg';

import { useThemeColors } from '@/src/hooks/useTheme';

import type { ChartLayout } from './chartLayout';

/** A dashed line across the plot at the value `y`. */
export function ReferenceLine({ layout: { left, right, scaleY }, y }: { layout: ChartLayout; y: number }) {
  const { foreground } = useThemeColors();
  return (
    <Line
      x1={left}
      x2={right}
      y1={scaleY(y)}
      y2={scaleY(y)}
      stroke={foreground}
      strokeWidth={1.5}
      strokeDasharray="5 4"
    />
  );
}
