import { View } from 'react-native';

import { LiveWorkout } from '@/components/live/LiveWorkout';
import { useRideState } from '@/src/hooks/useRide';

export default function LiveScreen() {
  const hasRide = useRideState(({ status, outcome }) => status !== 'idle' || outcome !== null);
  // With no ride, RideNavigator is about to leave this route.
  return hasRide ? <LiveWorkout /> : <View className="flex-1 bg-background" />;
}
