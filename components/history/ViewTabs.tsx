import { View } from 'react-native';

import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/src/utils/mergeClasses';

import type { HistoryView } from './useHistoryState';

const TABS: readonly { view: HistoryView; label: string }[] = [
  { view: 'sessions', label: 'Sessions' },
  { view: 'trends', label: 'Trends' },
  { view: 'records', label: 'Records' },
];

export function ViewTabs({
  selectedView,
  onChange,
}: {
  selectedView: HistoryView;
  onChange: (view: HistoryView) => void;
}) {
  return (
    <View role="tablist" className="flex-row rounded-control bg-raised">
      {TABS.map(({ view, label }) => {
        const isSelected = view === selectedView;
        return (
          <SpringPressable
            key={view}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(view)}
            containerClassName="min-h-11 flex-1 p-[3px]"
            className={mergeClasses(
              'items-center justify-center rounded-[11px]',
              isSelected && 'bg-selected',
            )}
          >
            <Text
              maxFontSizeMultiplier={1.4}
              className={mergeClasses('font-bold text-[14px]', !isSelected && 'text-muted')}
            >
              {label}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}
