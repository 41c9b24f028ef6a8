import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/src/utils/emitter';
import type { ReadonlyStore } from '@/src/utils/readonlyStore';

import type { BleTransport, BluetoothState } from './bleTransport';

export interface BluetoothStatus {
  /** Null until the transport is first used, which is when iOS prompts. */
  state: BluetoothState | null;
}

/** Tracks the radio and the permission, and does not use the transport before the first method call. */
export function createBluetoothAccess(bleTransport: BleTransport) {
  const store = createStore<BluetoothStatus>(() => ({ state: null }));
  let unsubscribe: Unsubscribe | undefined;

  function publishState(state: BluetoothState): void {
    if (state !== store.getState().state) store.setState({ state });
  }

  async function trackState(readState: Promise<BluetoothState>): Promise<BluetoothState> {
    unsubscribe ??= bleTransport.subscribeToState(publishState);
    const state = await readState;
    publishState(state);
    return state;
  }

  return {
    store: store as ReadonlyStore<BluetoothStatus>,
    refreshState: () => trackState(bleTransport.getState()),
    requestPermission: () => trackState(bleTransport.requestPermission()),
    stop(): void {
      unsubscribe?.();
      unsubscribe = undefined;
    },
  };
}

export type BluetoothAccess = ReturnType<typeof createBluetoothAccess>;
