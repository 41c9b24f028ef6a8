import { View } from 'react-native';

import { Text } from './Text';

export function SectionLabel({ title, note }: { title: string; note?: string }) {
  return (
    <View className="flex-row items-center gap-2 pt-1.5">
      <View className="h-3.5 w-[3px] rounded-sm bg-primary" />
      <Text variant="label" role="heading" className="shrink grow">
        {title}
      </Text>
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
}
