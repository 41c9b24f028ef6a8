import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Copy from 'lucide-react-native/icons/copy';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { WorkoutTemplate } from '@/src/domain/workout';
import { useLinkStatus } from '@/src/hooks/useDevices';
import { useStartRide } from '@/src/hooks/useStartRide';

/** Duplicate and Start, with a way to Scan while Start is waiting for the bike. */
export function WorkoutActions({ workout }: { workout: WorkoutTemplate }) {
  const { state } = useLinkStatus('bike');
  const startRide = useStartRide();
  const isConnected = state === 'connected';
  return (
    <>
      {!isConnected && (
        <View className="flex-row items-center gap-3">
          <Text className="flex-1 font-bold">
            {state === 'connecting' || state === 'lost'
              ? 'Waiting for your bike…'
              : 'Connect your bike to start'}
          </Text>
          <Button label="Scan" icon={Bluetooth} size="small" onPress={() => router.navigate('/scan')} />
        </View>
      )}
      <View className="flex-row gap-2.5">
        <Button
          label="Duplicate"
          icon={Copy}
          variant="secondary"
          className="flex-1"
          onPress={() => router.navigate({ pathname: '/workout/edit', params: { copyOf: workout.id } })}
        />
        <Button
          label="Start"
          icon={Play}
          isIconFilled
          isDisabled={!isConnected}
          className="flex-1"
          onPress={() => startRide({ mode: 'interval', workout })}
        />
      </View>
    </>
  );
}
