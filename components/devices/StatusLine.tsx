import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/src/hooks/useTheme';
import type { Tone } from '@/src/theme/tokens';

export interface Status {
  tone: Tone;
  label: string;
}

/** The link states that have a device. */
export const ACTIVE_LINK_STATUSES = {
  connecting: { tone: 'warning', label: 'Connecting…' },
  connected: { tone: 'success', label: 'Connected' },
  lost: { tone: 'warning', label: 'Reconnecting…' },
} as const satisfies Record<string, Status>;

/** A coloured dot and what it means. */
export function StatusLine({ tone, label }: Status) {
  const colors = useThemeColors();
  return (
    <View className="flex-row gap-1.5">
      <View className="mt-[5px] h-2 w-2 rounded-full" style={{ backgroundColor: colors[tone] }} />
      <Text variant="caption" className="shrink" style={{ fontVariant: ['tabular-nums'] }}>
        {label}
      </Text>
    </View>
  );
}
