import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { useThemeColors } from '@/src/hooks/useTheme';

import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const ICON_SIZE = 24;

/** The bottom tabs. Their height follows the system text size. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const colors = useThemeColors();
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;
          const color = isSelected ? colors.primary : colors.muted;
          return (
            <SpringPressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              containerClassName="flex-1"
              className="items-center gap-0.5 pb-2 pt-2.5"
            >
              {options?.tabBarIcon?.({ focused: isSelected, color, size: ICON_SIZE })}
              <Text
                maxFontSizeMultiplier={1.4}
                className="font-bold text-[11px] leading-[15px]"
                style={{ color }}
              >
                {options?.title}
              </Text>
            </SpringPressable>
          );
        })}
      </View>
    </View>
  );
}
