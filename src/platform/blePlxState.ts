import { State, type BleManager } from 'react-native-ble-plx';

import type { BluetoothState } from '@/src/bluetooth/bleTransport';
import type { Unsubscribe } from '@/src/utils/emitter';

import { hasRuntimePermissions } from './blePlxPermissions';

/** `Unknown` and `Resetting` are transient. iOS stays at `Unknown` while its prompt is open. */
const SETTLED_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'poweredOn',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

export function subscribeToSettledState(
  manager: BleManager,
  listener: (state: BluetoothState) => void,
  { emitCurrentState }: { emitCurrentState: boolean },
): Unsubscribe {
  let isSubscribed = true;
  const subscription = manager.onStateChange((libraryState) => {
    const state = SETTLED_STATES[libraryState];
    if (!state) return;
    // Android never reports Unauthorized.
    void hasRuntimePermissions().then((isGranted) => {
      if (isSubscribed) listener(isGranted ? state : 'unauthorized');
    });
  }, emitCurrentState);

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

export function getSettledState(manager: BleManager): Promise<BluetoothState> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToSettledState(
      manager,
      (state) => {
        unsubscribe();
        resolve(state);
      },
      { emitCurrentState: true },
    );
  });
}
