import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useRideState } from '@/src/hooks/useRide';

import type { Size } from './liveLayout';

const BORDER_RADIUS = 20;
const CROSS_FADE = { duration: 250 };
const PULSE_SCALE = 1.03;
const PULSE_RISE = { duration: 90 };
const PULSE_FALL = { duration: 260 };

interface BannerSurfaceProps {
  size: Size;
  fill: string;
  spokenLabel: string;
  children: ReactNode;
}

/** Cross-fades between fills and pulses on 3, 2 and 1. Reanimated skips both when the system asks for reduced motion. */
export function BannerSurface({ size, fill, spokenLabel, children }: BannerSurfaceProps) {
  const countdownCount = useRideState((state) => state.countdownCount);
  const scale = useSharedValue(1);
  const fillStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(fill, CROSS_FADE) }), [fill]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (countdownCount !== null)
      scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_RISE), withTiming(1, PULSE_FALL)));
  }, [countdownCount, scale]);

  return (
    <Animated.View
      accessible
      role="group"
      aria-label={spokenLabel}
      style={[size, { borderRadius: BORDER_RADIUS }, fillStyle, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
