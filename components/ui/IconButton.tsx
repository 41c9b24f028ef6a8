import type { LucideIcon } from 'lucide-react-native';

import { useThemeColors } from '@/src/hooks/useTheme';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: LucideIcon;
  spokenLabel: string;
  onPress: () => void;
  shape?: 'round' | 'square';
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  spokenLabel,
  onPress,
  shape = 'round',
  isDestructive = false,
  isDisabled = false,
}: IconButtonProps) {
  const colors = useThemeColors();
  return (
    <SpringPressable
      aria-label={spokenLabel}
      disabled={isDisabled}
      onPress={onPress}
      containerClassName="h-11 w-11"
      className={mergeClasses(
        'items-center justify-center',
        shape === 'round' ? 'rounded-full' : 'rounded-xl',
        isDestructive ? 'bg-danger-tint' : 'bg-raised',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon size={20} color={isDestructive ? colors.danger : colors.foreground} strokeWidth={2.2} />
    </SpringPressable>
  );
}
