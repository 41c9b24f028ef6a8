import { View } from 'react-native';

/** A track filled to `proportion`, from 0 to 1. Any proportion above 0 stays visible. */
export function ProportionBar({ proportion, color }: { proportion: number; color: string }) {
  return (
    <View className="h-2.5 rounded-full bg-raised">
      {proportion > 0 && (
        <View
          className="h-2.5 min-w-2.5 rounded-full"
          style={{ width: `${proportion * 100}%`, backgroundColor: color }}
        />
      )}
    </View>
  );
}
