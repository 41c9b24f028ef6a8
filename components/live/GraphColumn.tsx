import { View } from 'react-native';

import { useRideState } from '@/src/hooks/useRide';

import { BikeLostAlert, WriteFailureAlert } from './RideAlert';
import { HeartRateGraph, PowerGraph } from './RideGraph';

export function GraphColumn({ gap }: { gap: number }) {
  const isBikeLost = useRideState((state) => state.isBikeLost);
  const hasWriteFailure = useRideState((state) => state.hasWriteFailure);
  return (
    <View className="flex-1" style={{ gap }}>
      {hasWriteFailure ? <WriteFailureAlert /> : <HeartRateGraph />}
      {isBikeLost ? <BikeLostAlert /> : <PowerGraph />}
    </View>
  );
}
