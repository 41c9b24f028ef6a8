import Play from 'lucide-react-native/icons/play';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useStartRide } from '@/src/hooks/useStartRide';
import type { RideRequest } from '@/src/services/ride/rideState';

import { useStartBlocker } from './useStartBlocker';

export function StartFooter({ request }: { request: RideRequest }) {
  const startRide = useStartRide();
  const blocker = useStartBlocker();
  return (
    <>
      {blocker && (
        <Text variant="caption" className="text-center">
          {blocker.message}
        </Text>
      )}
      <Button
        label="Start"
        icon={Play}
        isIconFilled
        isDisabled={blocker !== null}
        onPress={() => startRide(request)}
      />
    </>
  );
}
