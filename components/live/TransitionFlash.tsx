import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useRideState } from '@/src/hooks/useRide';

import { getBannerContent } from './bannerContent';

const PEAK_OPACITY = 0.7;
// The flash stands in for a tone that the rider may not hear, and nothing moves, so reduced motion keeps it.
const FADE_OUT = { duration: 500, reduceMotion: ReduceMotion.Never };
const styles = StyleSheet.create({ overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' } });

function Flash() {
  const backgroundColor = useRideState((state) => getBannerContent(state).fill);
  const opacity = useSharedValue(PEAK_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(0, FADE_OUT)), [opacity]);
  return (
    <Animated.View testID="transition-flash" style={[styles.overlay, { backgroundColor }, animatedStyle]} />
  );
}

/** Washes the screen in the new phase's colour at each transition. */
export function TransitionFlash() {
  const transitionCount = useRideState((state) => state.transitionCount);
  const [countAtMount] = useState(transitionCount);
  return transitionCount === countAtMount ? null : <Flash key={transitionCount} />;
}
