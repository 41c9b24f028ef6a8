import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function LegendItem({
  label,
  color,
  opacity = 1,
}: {
  label: string;
  color: string;
  opacity?: number;
}) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color, opacity }} />
      <Text variant="caption" className="shrink text-[12px]">
        {label}
      </Text>
    </View>
  );
}
