import { format } from 'date-fns/format';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Text } from 'react-native-svg';

import { AXIS_FONT_SIZE, type ChartSize } from '@/components/charts/chartLayout';
import { DAYS_PER_WEEK, type CalendarDay } from '@/src/domain/calendar';
import { useThemeColors } from '@/src/hooks/useTheme';
import { FONT_FAMILIES } from '@/src/theme/tokens';

const LEFT_MARGIN = 16;
const TOP_MARGIN = 18;
const ROW_HEIGHT = 15.5;
const CELL_GAP = 3;
const CELL_RADIUS = 3;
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

function findShade({ rideCount, activeSec }: CalendarDay) {
  return rideCount === 0 ? undefined : DAY_SHADES.find(({ maxSec }) => activeSec < maxSec);
}

/** A rounded rectangle inside the slot whose top left corner is at `left`, `top`. */
function buildCellPath(left: number, top: number, columnWidth: number): string {
  const radius = CELL_RADIUS;
  const edgeX = columnWidth - CELL_GAP - 2 * radius;
  const edgeY = ROW_HEIGHT - CELL_GAP - 2 * radius;
  const buildCorner = (signX: number, signY: number) =>
    `a${radius},${radius} 0 0 1 ${signX * radius},${signY * radius}`;
  return [
    `M${left + CELL_GAP / 2 + radius},${top + CELL_GAP / 2}`,
    `h${edgeX}${buildCorner(1, 1)}`,
    `v${edgeY}${buildCorner(-1, 1)}`,
    `h${-edgeX}${buildCorner(-1, -1)}`,
    `v${-edgeY}${buildCorner(1, -1)}z`,
  ].join('');
}

/** A column per week and a row per weekday. */
export function CalendarGrid({ days, size, selectedDay, onSelect }: CalendarGridProps) {
  const colors = useThemeColors();
  const columnWidth = (size.width - LEFT_MARGIN) / Math.ceil(days.length / DAYS_PER_WEEK);
  const getLeft = (dayIndex: number) => LEFT_MARGIN + Math.floor(dayIndex / DAYS_PER_WEEK) * columnWidth;
  const getTop = (dayIndex: number) => TOP_MARGIN + (dayIndex % DAYS_PER_WEEK) * ROW_HEIGHT;
  const labelStyle = { fill: colors.muted, fontFamily: FONT_FAMILIES.bold, fontSize: AXIS_FONT_SIZE };

  /** One path per shade draws far faster than an element per day. */
  const buildCellsPath = (isIncluded: (day: CalendarDay) => boolean) =>
    days
      .map((day, index) => (isIncluded(day) ? buildCellPath(getLeft(index), getTop(index), columnWidth) : ''))
      .join('');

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
          <Path d={buildCellsPath((day) => day.rideCount === 0)} fill={colors.raised} />
          {DAY_SHADES.map((shade) => (
            <Path
              key={shade.label}
              d={buildCellsPath((day) => findShade(day) === shade)}
              fill={colors.primary}
              fillOpacity={shade.opacity}
            />
          ))}
          <Path
            d={buildCellsPath((day) => day === selectedDay)}
            fill="none"
            stroke={colors.foreground}
            strokeWidth={2}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
