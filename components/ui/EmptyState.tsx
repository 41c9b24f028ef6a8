import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/src/theme/tokens';

import { IconSquare } from './IconSquare';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Centred in the space that its parent has left. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-[340px] grow items-center justify-center gap-2 self-center px-2 py-6">
      <IconSquare icon={icon} tone={tone} isLarge />
      <Text variant="title" role="heading" className="pt-3 text-center">
        {title}
      </Text>
      <Text className="text-center text-muted">{message}</Text>
      {children ? <View className="w-full max-w-[260px] gap-2.5 pt-4">{children}</View> : null}
    </View>
  );
}
