import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ChartSize } from './chartLayout';

export interface ChartFrameProps {
  /** What the chart shows, in a sentence or two, for screen readers. */
  spokenSummary: string;
  /** The chart takes the height that its parent has left when this is omitted. */
  height?: number;
}

/** Measures the space of a chart, and presents the chart to screen readers as one image. */
export function ChartFrame({
  spokenSummary,
  height,
  children,
}: ChartFrameProps & { children: (size: ChartSize) => ReactNode }) {
  const [size, setSize] = useState<ChartSize | null>(null);
  return (
    <View
      accessible
      role="img"
      aria-label={spokenSummary}
      style={height === undefined ? { flex: 1 } : { height }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another one can be laid out with no width.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {/* Absolute, so that the drawing never holds the frame at its previous size. */}
      <View className="absolute inset-0">{size && children(size)}</View>
    </View>
  );
}
