import { useState } from 'react';

import type { ConnectionFailure } from '@/src/bluetooth/SensorConnection';
import type { Device } from '@/src/domain/device';

import { useApp } from './useApp';
import { useShowToast } from './useToast';

/** `failure` is that of the last `connect` call, and lasts until the next one. */
export function useConnectDevice() {
  const { devices } = useApp();
  const showToast = useShowToast();
  const [failure, setFailure] = useState<ConnectionFailure | null>(null);

  async function connect({ id, kind, name }: Device): Promise<void> {
    setFailure(null);
    const outcome = await devices.connect({ id, kind, name });
    if (outcome === 'timeout' || outcome === 'failed') setFailure(outcome);
    if (outcome === 'notRemembered') {
      showToast({ tone: 'danger', message: 'Connected, but not saved for next time. Free up some storage.' });
    }
  }

  return { connect, failure };
}
