import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/src/hooks/useTheme';
import type { Tone } from '@/src/theme/tokens';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { Text } from './Text';
import { TINT_CLASSES } from './tones';

interface NoticeProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  /** Buttons, drawn under the message. */
  children?: ReactNode;
}

/** A tinted banner that says what happened and what to do. */
export function Notice({ icon: Icon, tone, title, message, children }: NoticeProps) {
  const colors = useThemeColors();
  return (
    <View aria-live="polite" className={mergeClasses('gap-3 rounded-card p-3.5', TINT_CLASSES[tone])}>
      <View className="flex-row gap-3">
        <Icon size={20} color={colors[tone]} strokeWidth={2.2} />
        <View className="flex-1 gap-0.5">
          <Text className="font-bold">{title}</Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}
