import type { Unsubscribe } from '@/src/utils/emitter';

import type { Characteristic } from './gatt';

export type BluetoothState = 'poweredOn' | 'poweredOff' | 'unauthorized' | 'unsupported';

export interface Advertisement {
  id: string;
  /** Null until the device's scan response arrives. */
  name: string | null;
  /** 128-bit UUIDs in lower case. */
  serviceUuids: readonly string[];
  rssiDbm: number | null;
}

/** `locationOff` occurs only on Android 11 and older. */
export type ScanFailure = 'locationOff' | 'failed';

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has ended. */
  onFailure(failure: ScanFailure): void;
}

/** One connection attempt and the link that results from it. It has no timeout of its own. */
export interface BleConnection {
  /** Resolves when the link is up. Rejects when the attempt fails or is closed. */
  established: Promise<void>;
  requestMtu(mtu: number): Promise<void>;
  discoverServices(): Promise<void>;
  /** Subscribes to notifications. A failure to subscribe is reported as a disconnect. */
  monitor(characteristic: Characteristic, onPacket: (packet: Uint8Array) => void): void;
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  /** Cancels the attempt or ends the link. No callback is called afterwards. */
  close(): void;
}

/** The phone's Bluetooth LE central. On iOS the first call of any method shows the permission prompt. */
export interface BleTransport {
  /** Asks for the permission if the system still allows that, then resolves as `getState` does. */
  requestPermission(): Promise<BluetoothState>;
  getState(): Promise<BluetoothState>;
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Replaces any running scan. Returns a function that stops this one. */
  startScan(serviceUuids: readonly string[], listener: ScanListener): Unsubscribe;
  /** Calls `onDisconnect` at most once, when an established link ends other than by `close`. */
  connect(deviceId: string, onDisconnect: () => void): BleConnection;
}
