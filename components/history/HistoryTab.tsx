import Columns2 from 'lucide-react-native/icons/columns-2';
import { useEffect, useMemo, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { RecordsView } from '@/components/records/RecordsView';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { filterRides, type ListedRide } from '@/src/domain/history';
import { useRecords, useRecordSessionIds, useRideHistory, useTrendRides } from '@/src/hooks/useHistory';
import { useTodayMs } from '@/src/hooks/useToday';

import { NoMatchingRides, NoRides } from './EmptyHistory';
import { FilterChips } from './FilterChips';
import { RideList } from './RideList';
import { SelectionFooter } from './SelectionFooter';
import { TrendsView } from './TrendsView';
import { useHistoryState } from './useHistoryState';
import { ViewTabs } from './ViewTabs';

const NO_RIDES: readonly ListedRide[] = [];

export function HistoryTab() {
  const query = useRideHistory();
  const recordIds = useRecordSessionIds();
  const todayMs = useTodayMs();
  // Loaded with the list, so that a change of view waits for no query.
  const trendsQuery = useTrendRides();
  const recordsQuery = useRecords(todayMs);
  const rides = query.status === 'ready' ? query.data : NO_RIDES;
  const state = useHistoryState(rides);
  const { view, filter, selectedRides } = state;
  const matchingRides = useMemo(() => filterRides(rides, filter), [rides, filter]);

  // Trends and Records share the screen's scroll view.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [view]);

  function renderView() {
    if (view === 'records') return <RecordsView query={recordsQuery} rides={rides} todayMs={todayMs} />;
    if (filter && rides.length > 0 && matchingRides.length === 0) {
      return <NoMatchingRides filter={filter} onClear={() => state.setWorkoutKey(null)} />;
    }
    if (view === 'trends') {
      return (
        <TrendsView
          query={trendsQuery}
          filter={filter}
          range={state.range}
          todayMs={todayMs}
          onChangeRange={state.setRange}
        />
      );
    }
    if (rides.length === 0) return <NoRides />;
    return (
      <RideList
        // Another filter or a new ride starts the list at its top.
        key={`${filter?.workoutKey}:${state.latestRideMs}`}
        rides={matchingRides}
        recordIds={recordIds}
        todayMs={todayMs}
        selectedRides={selectedRides}
        onToggleSelection={state.toggleSelection}
      />
    );
  }

  const compareButton = selectedRides ? (
    <Button label="Cancel" variant="secondary" size="small" onPress={state.endSelection} />
  ) : (
    <Button label="Compare" variant="secondary" size="small" icon={Columns2} onPress={state.startSelection} />
  );

  return (
    <Screen
      isTab
      scrollRef={scrollRef}
      isScrollable={view !== 'sessions' || matchingRides.length === 0}
      header={
        <>
          <PageHeader title="History" accessory={state.canCompare && compareButton} />
          {!selectedRides && <ViewTabs selectedView={view} onChange={state.setView} />}
          {view !== 'records' && rides.length > 0 && (
            <FilterChips filters={state.filters} selectedFilter={filter} onChange={state.setWorkoutKey} />
          )}
        </>
      }
      footer={
        selectedRides && <SelectionFooter selectedRides={selectedRides} onCancel={state.endSelection} />
      }
    >
      <QueryView query={query} subject="your rides">
        {renderView}
      </QueryView>
    </Screen>
  );
}
