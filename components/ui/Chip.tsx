import { mergeClasses } from '@/src/utils/mergeClasses';

import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several exclusive choices. The pill is 36 pt high inside a 44 pt target. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      containerClassName="py-1"
      className={mergeClasses(
        'min-h-9 min-w-11 items-center justify-center rounded-full border px-3.5',
        isSelected ? 'border-foreground bg-foreground' : 'border-border',
      )}
    >
      <Text
        variant="caption"
        numberOfLines={1}
        className={mergeClasses('font-bold', isSelected && 'text-background')}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}
