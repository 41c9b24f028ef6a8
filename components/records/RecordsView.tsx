import Trophy from 'lucide-react-native/icons/trophy';

import { EmptyChartCard } from '@/components/history/EmptyChartCard';
import { StartButton } from '@/components/history/EmptyHistory';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import type { ListedRide } from '@/src/domain/history';
import type { Records } from '@/src/domain/records';
import type { DataQuery } from '@/src/hooks/useDataQuery';

import { CalorieRecords } from './CalorieRecords';
import { PowerCurveCard } from './PowerCurveCard';
import { TrainingCalendar } from './TrainingCalendar';
import { WorkoutRecords } from './WorkoutRecords';

interface RecordsViewProps {
  query: DataQuery<Records>;
  rides: readonly ListedRide[];
  todayMs: number;
}

export function RecordsView({ query, rides, todayMs }: RecordsViewProps) {
  if (rides.length === 0) {
    return (
      <EmptyState
        icon={Trophy}
        tone="warning"
        title="No records yet"
        message="Your best power, calories and workout scores collect here, starting with your first ride."
      >
        <StartButton />
      </EmptyState>
    );
  }

  return (
    <QueryView query={query} subject="your records">
      {(records) => (
        <>
          {records.power.length > 0 ? (
            <PowerCurveCard allTime={records.power} recent={records.recentPower} todayMs={todayMs} />
          ) : (
            <EmptyChartCard
              title="Best power"
              message="Pedal for 5 seconds or more to start your power curve."
            />
          )}
          <CalorieRecords records={records.calories} todayMs={todayMs} />
          <AfterFirstPaint>
            <TrainingCalendar rides={rides} todayMs={todayMs} />
            <WorkoutRecords records={records.workouts} todayMs={todayMs} />
          </AfterFirstPaint>
        </>
      )}
    </QueryView>
  );
}
