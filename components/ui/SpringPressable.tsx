import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useHaptics } from '@/src/hooks/usePlatform';
import { mergeClasses } from '@/src/utils/mergeClasses';

const PRESSED_SCALE = 0.97;
const SPRING = { damping: 20, stiffness: 340, mass: 0.35 };
const FILL_PARENT = { flexGrow: 1 };

export interface SpringPressableProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  children: ReactNode;
  onPress: () => void;
  /** Styles what is drawn. */
  className?: string;
  /** Positions the touch target in its parent: `flex-1`, margins. */
  containerClassName?: string;
}

/** The base of every control: it springs inward under the finger, with a light haptic. */
export function SpringPressable({
  children,
  onPress,
  className,
  containerClassName,
  ...props
}: SpringPressableProps) {
  const haptics = useHaptics();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    haptics.play('tap');
    onPress();
  }

  return (
    <Pressable
      role="button"
      className={containerClassName}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      {...props}
    >
      {({ pressed }) => (
        <Animated.View style={[FILL_PARENT, animatedStyle]}>
          <View className={mergeClasses('grow', className, pressed && 'opacity-80')}>{children}</View>
        </Animated.View>
      )}
    </Pressable>
  );
}
