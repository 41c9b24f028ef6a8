import { format } from 'date-fns/format';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Rect, Text } from 'react-native-svg';

import { AXIS_FONT_SIZE, type ChartSize } from '@/components/charts/chartLayout';
import { DAYS_PER_WEEK, type CalendarDay } from '@/src/domain/calendar';
import { useThemeColors } from '@/src/hooks/useTheme';
import { FONT_FAMILIES } from '@/src/theme/tokens';

const LEFT_MARGIN = 16;
const TOP_MARGIN = 18;
const ROW_HEIGHT = 15.5;
const CELL_GAP = 3;
const MONTH_LABEL_WIDTH = 24;
const TAP_MAX_DISTANCE = 8;
const WEEKDAY_LABELS = ['M', '', 'W', '', 'F', '', 'S'];
export const CALENDAR_HEIGHT = TOP_MARGIN + DAYS_PER_WEEK * ROW_HEIGHT;

/** A training day takes the first shade whose `maxSec` exceeds its time. */
export const DAY_SHADES = [
  { label: 'Under 20 min', maxSec: 20 * 60, opacity: 0.45 },
  { label: '20–40 min', maxSec: 40 * 60, opacity: 0.72 },
  { label: 'Longer', maxSec: Infinity, opacity: 1 },
];

interface CalendarGridProps {
  /** Consecutive days from a Monday. */
  days: readonly CalendarDay[];
  size: ChartSize;
  selectedDay: CalendarDay | undefined;
  onSelect: (day: CalendarDay | undefined) => void;
}

/** A column per week and a row per weekday. */
export function CalendarGrid({ days, size, selectedDay, onSelect }: CalendarGridProps) {
  const colors = useThemeColors();
  const columnWidth = (size.width - LEFT_MARGIN) / Math.ceil(days.length / DAYS_PER_WEEK);
  const getLeft = (dayIndex: number) => LEFT_MARGIN + Math.floor(dayIndex / DAYS_PER_WEEK) * columnWidth;
  const getTop = (dayIndex: number) => TOP_MARGIN + (dayIndex % DAYS_PER_WEEK) * ROW_HEIGHT;
  const labelStyle = { fill: colors.muted, fontFamily: FONT_FAMILIES.bold, fontSize: AXIS_FONT_SIZE };

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(({ x, y }) =>
      onSelect(days.find((_, index) => x < getLeft(index) + columnWidth && y < getTop(index) + ROW_HEIGHT)),
    );

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false}>
        <Svg width={size.width} height={size.height}>
          {WEEKDAY_LABELS.map((label, index) => (
            <Text key={index} {...labelStyle} x={0} y={getTop(index) + AXIS_FONT_SIZE}>
              {label}
            </Text>
          ))}
          {days.map(
            ({ startMs }, index) =>
              new Date(startMs).getDate() === 1 && (
                <Text
                  key={startMs}
                  {...labelStyle}
                  x={Math.min(getLeft(index), size.width - MONTH_LABEL_WIDTH)}
                  y={AXIS_FONT_SIZE}
                >
                  {format(startMs, 'MMM')}
                </Text>
              ),
          )}
          {days.map((day, index) => (
            <Rect
              key={day.startMs}
              x={getLeft(index) + CELL_GAP / 2}
              y={getTop(index) + CELL_GAP / 2}
              width={columnWidth - CELL_GAP}
              height={ROW_HEIGHT - CELL_GAP}
              rx={3}
              fill={day.rideCount > 0 ? colors.primary : colors.raised}
              fillOpacity={
                day.rideCount > 0 ? DAY_SHADES.find(({ maxSec }) => day.activeSec < maxSec)?.opacity : 1
              }
              stroke={colors.foreground}
              strokeWidth={day === selectedDay ? 2 : 0}
            />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}
