import Play from 'lucide-react-native/icons/play';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLinkStatus } from '@/src/hooks/useDevices';
import { useStartRide } from '@/src/hooks/useStartRide';
import type { RideRequest } from '@/src/services/ride/rideState';

export function StartFooter({ request }: { request: RideRequest }) {
  const startRide = useStartRide();
  const isBikeConnected = useLinkStatus('bike').state === 'connected';
  return (
    <>
      {!isBikeConnected && (
        <Text variant="caption" className="text-center">
          Connect your bike to start
        </Text>
      )}
      <Button
        label="Start"
        icon={Play}
        isIconFilled
        isDisabled={!isBikeConnected}
        onPress={() => startRide(request)}
      />
    </>
  );
}
