import { useEffect, useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { WorkoutFilter } from '@/src/domain/history';
import { getRideTitle } from '@/src/utils/labels';

const REVEAL_MARGIN = 72;

interface FilterChipsProps {
  filters: readonly WorkoutFilter[];
  selectedFilter: WorkoutFilter | null;
  onChange: (workoutKey: string | null) => void;
}

/** Names are not unique, so a repeat is numbered: `Finisher`, `Finisher (2)`. */
function getChipLabel(filter: WorkoutFilter, precedingFilters: readonly WorkoutFilter[]): string {
  const title = getRideTitle(filter);
  const repeatCount = precedingFilters.filter((other) => getRideTitle(other) === title).length;
  return repeatCount === 0 ? title : `${title} (${repeatCount + 1})`;
}

export function FilterChips({ filters, selectedFilter, onChange }: FilterChipsProps) {
  const scrollRef = useRef<ScrollView>(null);

  // The filter can also be cleared from outside the row, while All is scrolled out of sight.
  useEffect(() => {
    if (selectedFilter === null) scrollRef.current?.scrollTo({ x: 0 });
  }, [selectedFilter]);

  // The row mounts again after Records, scrolled to its start.
  function revealChip({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({ x: nativeEvent.layout.x - REVEAL_MARGIN, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -mb-1 grow-0"
    >
      <View role="radiogroup" aria-label="Filter by workout" className="flex-row gap-2 px-4">
        <Chip label="All" isSelected={selectedFilter === null} onPress={() => onChange(null)} />
        {filters.map((filter, index) => (
          <View key={filter.workoutKey} onLayout={(event) => filter === selectedFilter && revealChip(event)}>
            <Chip
              label={getChipLabel(filter, filters.slice(0, index))}
              isSelected={filter === selectedFilter}
              onPress={() => onChange(filter.workoutKey)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
