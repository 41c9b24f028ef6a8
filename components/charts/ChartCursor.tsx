import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';

import type { ChartLayout } from './chartLayout';
import type { ChartReading } from './chartTypes';

/** A drag past this many points sideways reads the chart; one past it vertically scrolls the page. */
const DRAG_THRESHOLD = 8;
const MARKER_SIZE = 12;

export interface ChartCursorHandlers {
  /** Makes the chart readable by touch. Returns null where there is nothing to read. */
  getReading: (x: number) => ChartReading | null;
  /** Called for a tap, but not for a drag. */
  onTap?: (x: number) => void;
}

/** Lies over a chart, and shows the value under the rider's finger. */
export function ChartCursor({ layout, getReading, onTap }: ChartCursorHandlers & { layout: ChartLayout }) {
  const [touchedX, setTouchedX] = useState<number | null>(null);
  const { scaleX, scaleY } = layout;

  const moveCursor = (event: { x: number }) => setTouchedX(scaleX.invert(event.x));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(moveCursor)
    .onUpdate(moveCursor);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      moveCursor(event);
      onTap?.(scaleX.invert(event.x));
    });

  const reading = touchedX === null ? null : getReading(touchedX);
  const cursorLeft = reading ? scaleX(reading.x) : 0;
  const isInLeftHalf = cursorLeft < layout.width / 2;

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} className="absolute inset-0">
        {reading && (
          <>
            <View
              className="absolute w-px bg-muted"
              style={{ left: cursorLeft, top: layout.top, height: layout.bottom - layout.top }}
            />
            {reading.markers.map(({ y, color }) => (
              <View
                key={color}
                className="absolute rounded-full border-2 border-surface"
                style={{
                  width: MARKER_SIZE,
                  height: MARKER_SIZE,
                  left: cursorLeft - MARKER_SIZE / 2,
                  top: scaleY(y) - MARKER_SIZE / 2,
                  backgroundColor: color,
                }}
              />
            ))}
            <View
              className="absolute top-0 rounded-lg bg-foreground px-2 py-1"
              style={
                isInLeftHalf
                  ? { left: cursorLeft + MARKER_SIZE }
                  : { right: layout.width - cursorLeft + MARKER_SIZE }
              }
            >
              <Text
                maxFontSizeMultiplier={1.3}
                className="font-bold text-[12px] leading-[16px] text-background"
              >
                {reading.text}
              </Text>
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}
