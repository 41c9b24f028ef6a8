import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { BackupReminder } from '@/components/data/BackupReminder';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { getRideTotals, groupRidesByMonth, type ListedRide, type RideMonth } from '@/src/domain/history';
import { formatCount, formatRoundedDuration } from '@/src/utils/format';

import { openRide } from './openRide';
import { RideRow } from './RideRow';

type ListItem = RideMonth | ListedRide;

/** A new ride must push the list down, not appear above the visible rows. */
const CONTENT_POSITION = { disabled: true };

const DRAW_DISTANCE = 250;

interface RideListProps {
  /** Newest first. */
  rides: readonly ListedRide[];
  recordIds: ReadonlySet<string>;
  todayMs: number;
  /** Null unless the rider is choosing rides to compare. */
  selectedRides: readonly ListedRide[] | null;
  onToggleSelection: (id: string) => void;
}

const isMonth = (item: ListItem) => 'rides' in item;
const getItemKey = (item: ListItem) => (isMonth(item) ? String(item.startMs) : item.id);
const getItemType = (item: ListItem) => (isMonth(item) ? 'month' : 'ride');

function MonthHeader({ month, todayMs }: { month: RideMonth; todayMs: number }) {
  const { rideCount, activeSec } = getRideTotals(month.rides);
  return (
    <View className="pb-2.5">
      <SectionLabel
        title={format(month.startMs, isSameYear(month.startMs, todayMs) ? 'MMMM' : 'MMMM yyyy')}
        note={`${formatCount(rideCount, 'ride')} · ${formatRoundedDuration(activeSec)}`}
      />
    </View>
  );
}

export function RideList({ rides, recordIds, todayMs, selectedRides, onToggleSelection }: RideListProps) {
  // Rows below the screen wait until the visible ones are painted.
  const [drawDistance, setDrawDistance] = useState(0);
  const items = useMemo(
    () => groupRidesByMonth(rides).flatMap((month): ListItem[] => [month, ...month.rides]),
    [rides],
  );

  function renderItem({ item }: { item: ListItem }) {
    if (isMonth(item)) return <MonthHeader month={item} todayMs={todayMs} />;
    return (
      <RideRow
        ride={item}
        todayMs={todayMs}
        hasRecord={recordIds.has(item.id)}
        isSelected={selectedRides?.includes(item)}
        onPress={() => (selectedRides ? onToggleSelection(item.id) : openRide(item.id))}
      />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={CONTENT_POSITION}
      drawDistance={drawDistance}
      onLoad={() => setDrawDistance(DRAW_DISTANCE)}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={
        selectedRides ? null : (
          <View className="pb-1">
            <BackupReminder />
          </View>
        )
      }
    />
  );
}
