import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { WorkoutFilter } from '@/src/domain/history';
import { getRideTitle } from '@/src/utils/labels';

interface FilterChipsProps {
  filters: readonly WorkoutFilter[];
  selectedFilter: WorkoutFilter | null;
  onChange: (workoutKey: string | null) => void;
}

export function FilterChips({ filters, selectedFilter, onChange }: FilterChipsProps) {
  const scrollRef = useRef<ScrollView>(null);

  // The filter can also be cleared from outside the row, while All is scrolled out of sight.
  useEffect(() => {
    if (selectedFilter === null) scrollRef.current?.scrollTo({ x: 0 });
  }, [selectedFilter]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -mb-1.5 grow-0"
    >
      <View role="radiogroup" aria-label="Filter by workout" className="flex-row gap-2 px-4">
        <Chip label="All" isSelected={selectedFilter === null} onPress={() => onChange(null)} />
        {filters.map((filter) => (
          <Chip
            key={filter.workoutKey}
            label={getRideTitle(filter)}
            isSelected={filter === selectedFilter}
            onPress={() => onChange(filter.workoutKey)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
