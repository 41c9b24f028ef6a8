import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartLine from 'lucide-react-native/icons/chart-line';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SegmentedSwitch } from '@/components/ui/SegmentedSwitch';
import { Text } from '@/components/ui/Text';
import { filterRides, type WorkoutFilter } from '@/src/domain/history';
import { listTrendMetrics, selectRidesInRange, type TrendRange, type TrendRide } from '@/src/domain/trends';
import type { DataQuery } from '@/src/hooks/useDataQuery';

import { StartButton } from './EmptyHistory';
import { buildDateAxis } from './trendAxes';
import { TrendCard } from './TrendCard';

const RANGE_OPTIONS: readonly { value: TrendRange; label: string }[] = [
  { value: 1, label: '1 mo' },
  { value: 3, label: '3 mo' },
  { value: 12, label: '12 mo' },
  { value: 'all', label: 'All time' },
];

interface TrendsViewProps {
  filter: WorkoutFilter | null;
  range: TrendRange;
  todayMs: number;
  onChangeRange: (range: TrendRange) => void;
}

function TrendCards({
  rides,
  filter,
  range,
  todayMs,
  onChangeRange,
}: TrendsViewProps & { rides: readonly TrendRide[] }) {
  const chartedRides = selectRidesInRange(filterRides(rides, filter), range, todayMs);
  const firstRide = chartedRides[0];
  const lastRide = chartedRides.at(-1);
  if (!firstRide || !lastRide) {
    return (
      <EmptyState
        icon={CalendarX}
        tone="muted"
        title="No rides in this period"
        message="Your rides are older than this range."
      >
        <Button label="Show all time" variant="secondary" onPress={() => onChangeRange('all')} />
      </EmptyState>
    );
  }

  const dateAxis = buildDateAxis(firstRide.startedAt, lastRide.startedAt);
  return (
    <>
      {listTrendMetrics(filter?.mode ?? 'all').map((metric) => (
        <TrendCard key={metric} metric={metric} rides={chartedRides} dateAxis={dateAxis} todayMs={todayMs} />
      ))}
      <Text variant="caption" className="px-2 text-center">
        Each point is a ride: drag to read it, tap to open it.
        {filter === null && ' Pick one workout above to compare like with like.'}
      </Text>
    </>
  );
}

export function TrendsView({
  query,
  ...props
}: TrendsViewProps & { query: DataQuery<readonly TrendRide[]> }) {
  return (
    <QueryView query={query} subject="your trends">
      {(rides) =>
        rides.length === 0 ? (
          <EmptyState
            icon={ChartLine}
            title="No trends yet"
            message="Your watts, heart rate and consistency are charted here from your first ride."
          >
            <StartButton />
          </EmptyState>
        ) : (
          <>
            <SegmentedSwitch
              testID="trend-range"
              options={RANGE_OPTIONS}
              value={props.range}
              onChange={props.onChangeRange}
            />
            <TrendCards {...props} rides={rides} />
          </>
        )
      }
    </QueryView>
  );
}
