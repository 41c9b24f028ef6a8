import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { RIDE_ICONS } from '@/components/ui/rideIcons';
import { Row } from '@/components/ui/Row';
import { SpringPressable } from '@/components/ui/SpringPressable';
import type { SessionMode } from '@/src/domain/session';
import { useThemeColors } from '@/src/hooks/useTheme';
import { mergeClasses } from '@/src/utils/mergeClasses';

export interface RideSelection {
  selectedMode: SessionMode;
  onSelect: (mode: SessionMode) => void;
}

interface RideOptionProps extends RideSelection {
  mode: SessionMode;
  title: string;
  subtitle: string;
  drawing?: ReactNode;
  /** Drawn outside the option's touch target. */
  hints?: ReactNode;
}

export function RideOption({
  mode,
  title,
  subtitle,
  selectedMode,
  onSelect,
  drawing,
  hints,
}: RideOptionProps) {
  const colors = useThemeColors();
  const isSelected = mode === selectedMode;
  const radio = (
    <View
      className={mergeClasses(
        'h-6 w-6 items-center justify-center rounded-full border',
        isSelected ? 'border-primary bg-primary' : 'border-muted',
      )}
    >
      {isSelected && <Check size={15} color={colors.onPrimary} strokeWidth={3.2} />}
    </View>
  );

  return (
    <Card className={mergeClasses('p-0', isSelected && 'border-primary')}>
      <SpringPressable
        role="radio"
        aria-label={title}
        accessibilityHint={subtitle}
        aria-checked={isSelected}
        onPress={() => onSelect(mode)}
        className="px-3.5"
      >
        <Row {...RIDE_ICONS[mode]} title={title} subtitle={subtitle} accessory={radio} />
        {drawing ? <View className="pb-3.5">{drawing}</View> : null}
      </SpringPressable>
      {hints}
    </Card>
  );
}
