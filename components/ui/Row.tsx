import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/src/hooks/useTheme';
import type { Tone } from '@/src/theme/tokens';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { IconSquare } from './IconSquare';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface RowProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  /** A string is drawn as a caption. */
  subtitle?: ReactNode;
  accessory?: ReactNode;
  className?: string;
}

/** An icon square, a title over a subtitle, and an accessory at the end. */
export function Row({ icon, tone, title, subtitle, accessory, className }: RowProps) {
  return (
    <View className={mergeClasses('flex-row items-center gap-3 py-3', className)}>
      {icon && <IconSquare icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        {typeof subtitle === 'string' ? <Text variant="caption">{subtitle}</Text> : subtitle}
      </View>
      {accessory}
    </View>
  );
}

interface ActionRowProps extends RowProps {
  onPress: () => void;
  isDisabled?: boolean;
}

/** A row that is a button. Its accessory is a chevron unless another is given. */
export function ActionRow({ onPress, isDisabled = false, accessory, ...props }: ActionRowProps) {
  const colors = useThemeColors();
  return (
    <SpringPressable disabled={isDisabled} onPress={onPress}>
      <Row {...props} accessory={accessory ?? <ChevronRight size={20} color={colors.muted} />} />
    </SpringPressable>
  );
}

interface ToggleRowProps extends Omit<RowProps, 'accessory'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is a switch, so that its whole width is the touch target. */
export function ToggleRow({ isOn, onChange, ...props }: ToggleRowProps) {
  const track = (
    <View
      className={mergeClasses(
        'h-8 w-[52px] justify-center rounded-full',
        isOn ? 'items-end bg-primary px-[3px]' : 'bg-border px-[5px]',
      )}
    >
      <View
        className={mergeClasses(
          'rounded-full',
          isOn ? 'h-[26px] w-[26px] bg-white' : 'h-[22px] w-[22px] bg-muted',
        )}
      />
    </View>
  );
  return (
    <SpringPressable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Row {...props} accessory={track} />
    </SpringPressable>
  );
}
