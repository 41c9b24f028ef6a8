import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Copy from 'lucide-react-native/icons/copy';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { useStartBlocker } from '@/components/train/useStartBlocker';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { WorkoutTemplate } from '@/src/domain/workout';
import { useStartRide } from '@/src/hooks/useStartRide';

/** Duplicate and Start, with a way to Scan while Start is waiting for the bike. */
export function WorkoutActions({ workout }: { workout: WorkoutTemplate }) {
  const blocker = useStartBlocker();
  const startRide = useStartRide();
  return (
    <>
      {blocker && (
        <View className="flex-row items-center gap-3">
          <Text className="flex-1 font-bold">{blocker.message}</Text>
          {blocker.cause === 'bike' && (
            <Button label="Scan" icon={Bluetooth} size="small" onPress={() => router.navigate('/scan')} />
          )}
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
          isDisabled={blocker !== null}
          className="flex-1"
          onPress={() => startRide({ mode: 'interval', workout })}
        />
      </View>
    </>
  );
}
