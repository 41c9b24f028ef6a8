import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/src/hooks/useTheme';
import { useThrottledPress } from '@/src/hooks/useThrottledPress';
import type { Tone } from '@/src/theme/tokens';

interface HintRowProps {
  icon?: LucideIcon;
  tone?: Tone;
  message: string;
  actionLabel: string;
  spokenActionLabel?: string;
  onPress: () => void;
}

/** One line of advice, and the action that follows from it. */
export function HintRow({
  icon: Icon,
  tone = 'muted',
  message,
  actionLabel,
  spokenActionLabel,
  onPress,
}: HintRowProps) {
  const colors = useThemeColors();
  const handlePress = useThrottledPress(onPress);
  return (
    <View className="flex-row items-center gap-2">
      {Icon && <Icon size={16} color={colors[tone]} strokeWidth={2.4} />}
      <Text variant="caption" className="flex-1 py-1" style={{ color: colors[tone] }}>
        {message}
      </Text>
      <SpringPressable
        aria-label={spokenActionLabel}
        onPress={handlePress}
        className="min-h-11 min-w-11 justify-center"
      >
        <Text variant="caption" className="text-right font-bold text-primary">
          {actionLabel}
        </Text>
      </SpringPressable>
    </View>
  );
}
