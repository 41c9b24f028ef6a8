import type { ReactNode } from 'react';
import { Platform, Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useHaptics } from '@/src/hooks/usePlatform';
import { mergeClasses } from '@/src/utils/mergeClasses';

const PRESSED_SCALE = 0.97;
const SPRING = { damping: 20, stiffness: 340, mass: 0.35 };
const FILL_PARENT = { flexGrow: 1 };

/** iOS has no tab trait, so VoiceOver would read a tab as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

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
  role = 'button',
  ...props
}: SpringPressableProps) {
  const haptics = useHaptics();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  // On a phone, a growing child stretches an unsized parent to all the height that is available.
  const fillStyle = containerClassName ? FILL_PARENT : undefined;

  function handlePress() {
    haptics.play('tap');
    onPress();
  }

  return (
    <Pressable
      role={role === 'tab' ? TAB_ROLE : role}
      className={containerClassName}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      {...props}
    >
      {({ pressed }) => (
        <Animated.View style={[fillStyle, animatedStyle]}>
          <View style={fillStyle} className={mergeClasses(className, pressed && 'opacity-80')}>
            {children}
          </View>
        </Animated.View>
      )}
    </Pressable>
  );
}
