import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useThemeColors } from '@/src/hooks/useTheme';
import type { Tone } from '@/src/theme/tokens';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { TINT_CLASSES } from './tones';

interface IconSquareProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconSquare({ icon: Icon, tone = 'primary', isLarge = false }: IconSquareProps) {
  const colors = useThemeColors();
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'items-center justify-center',
        isLarge ? 'h-[72px] w-[72px] rounded-dialog' : 'h-11 w-11 rounded-xl',
        TINT_CLASSES[tone],
      )}
    >
      <Icon size={isLarge ? 34 : 22} color={colors[tone]} strokeWidth={2} />
    </View>
  );
}
