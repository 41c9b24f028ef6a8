import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '@/src/hooks/useTheme';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { groundClass: 'bg-primary', labelColor: 'onPrimary' },
  secondary: { groundClass: 'bg-raised', labelColor: 'foreground' },
  inverse: { groundClass: 'bg-foreground', labelColor: 'background' },
  danger: { groundClass: 'bg-raised', labelColor: 'danger' },
  dangerSolid: { groundClass: 'bg-danger', labelColor: 'onPrimary' },
} as const;

const DISABLED_APPEARANCE = { groundClass: 'bg-raised opacity-60', labelColor: 'muted' } as const;

const SIZES = {
  small: { frameClass: 'min-h-11 px-4', labelClass: 'text-[14px] leading-[18px]', iconSize: 16 },
  medium: { frameClass: 'min-h-12 px-3', labelClass: 'text-[16px] leading-[21px]', iconSize: 18 },
  large: { frameClass: 'min-h-14 px-3', labelClass: 'text-[17px] leading-[22px]', iconSize: 19 },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** For a button in a frame that cannot grow with the system text size. */
  hasFixedTextSize?: boolean;
  /** For screen readers, when `label` alone is ambiguous. */
  spokenLabel?: string;
  /** Positions the button in its parent. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isIconFilled = false,
  isDisabled = false,
  isBusy = false,
  hasFixedTextSize = false,
  spokenLabel = label,
  className,
}: ButtonProps) {
  const { groundClass, labelColor } = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant];
  const { frameClass, labelClass, iconSize } = SIZES[size];
  const color = useThemeColors()[labelColor];

  return (
    <SpringPressable
      aria-label={spokenLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      containerClassName={className}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 rounded-control py-1',
        frameClass,
        groundClass,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && Icon && (
        <Icon size={iconSize} color={color} fill={isIconFilled ? color : 'none'} strokeWidth={2.4} />
      )}
      <Text
        variant="heading"
        allowFontScaling={!hasFixedTextSize}
        maxFontSizeMultiplier={1.4}
        className={mergeClasses('shrink text-center', labelClass)}
        style={{ color }}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}
