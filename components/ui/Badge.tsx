import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useThemeColors } from '@/src/hooks/useTheme';
import type { Tone } from '@/src/theme/tokens';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { Text } from './Text';
import { TEXT_CLASSES, TINT_CLASSES } from './tones';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon: Icon }: BadgeProps) {
  const colors = useThemeColors();
  return (
    <View
      className={mergeClasses('shrink flex-row items-center gap-1 rounded-lg px-2 py-1', TINT_CLASSES[tone])}
    >
      {Icon && <Icon size={13} color={colors[tone]} strokeWidth={2.6} />}
      <Text className={mergeClasses('shrink font-bold text-[12px] leading-[15px]', TEXT_CLASSES[tone])}>
        {label}
      </Text>
    </View>
  );
}
