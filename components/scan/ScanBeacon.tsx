import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useThemeColors } from '@/src/hooks/useTheme';

const PULSE_DURATION_MS = 900;
const PULSE_SCALE = 0.86;
/** As shares of the beacon's size. */
const RING_INSETS = [0, 0.115, 0.23];
const ICON_SIZE = 0.3;

/** The Bluetooth mark in rings that pulse during a scan. Reanimated holds them still under reduced motion. */
export function ScanBeacon({ isActive, size }: { isActive: boolean; size: number }) {
  const color = useThemeColors()[isActive ? 'primary' : 'muted'];
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(isActive ? withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true) : 1);
  }, [isActive, scale]);

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        {RING_INSETS.map((inset) => (
          <View
            key={inset}
            className="absolute rounded-full opacity-10"
            style={{ inset: inset * size, backgroundColor: color }}
          />
        ))}
      </Animated.View>
      <Bluetooth size={ICON_SIZE * size} color={color} strokeWidth={2.2} />
    </View>
  );
}
