import type { Device } from '@/src/domain/device';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useConnectDevice } from '@/src/hooks/useConnectDevice';
import { useDisconnect, useLinkStatus } from '@/src/hooks/useDevices';

import { HintRow } from './HintRow';

const HOLD_CONNECT_MESSAGE = 'Hold CONNECT on the console';

/** The next step for `bike`, which is the linked bike or else the most recent one. */
export function BikeHint({ bike }: { bike: Device }) {
  const { state } = useLinkStatus('bike');
  const disconnect = useDisconnect();
  const { connect, failure } = useConnectDevice();
  const failureMessage = failure && 'No answer. Hold CONNECT first.';
  useAnnouncement(failureMessage);
  const disconnectBike = () => disconnect('bike');

  if (state === 'connected') {
    return (
      <HintRow message="Pedal to check it’s your bike" actionLabel="Disconnect" onPress={disconnectBike} />
    );
  }
  if (state === 'connecting' || state === 'lost') {
    return <HintRow message={HOLD_CONNECT_MESSAGE} actionLabel="Cancel" onPress={disconnectBike} />;
  }
  return (
    <HintRow
      tone={failure ? 'danger' : 'muted'}
      message={failureMessage ?? HOLD_CONNECT_MESSAGE}
      actionLabel="Reconnect"
      onPress={() => void connect(bike)}
    />
  );
}
