import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Subscription } from 'react-native-ble-plx';

import type { BleConnection } from '@/src/bluetooth/bleTransport';
import type { Characteristic } from '@/src/bluetooth/gatt';

import { getSettledState } from './blePlxState';

interface BlePlxConnectionOptions {
  manager: BleManager;
  deviceId: string;
  /** The device's previous connection. The library allows one at a time, and addresses both by device id. */
  previous: BlePlxConnection | undefined;
  onDisconnect(): void;
}

export class BlePlxConnection implements BleConnection {
  readonly established: Promise<void>;
  private readonly manager: BleManager;
  private readonly deviceId: string;
  private readonly onDisconnect: () => void;
  private readonly subscriptions: Subscription[] = [];
  private phase: 'waiting' | 'connecting' | 'connected' | 'closed' = 'waiting';
  private isReplaced = false;
  private cancellation: Promise<unknown>;

  constructor({ manager, deviceId, previous, onDisconnect }: BlePlxConnectionOptions) {
    this.manager = manager;
    this.deviceId = deviceId;
    this.onDisconnect = onDisconnect;
    this.cancellation = previous?.closeForReplacement() ?? Promise.resolve();
    this.established = this.establish();
  }

  /** Not a connect option, where a refused request would fail the connection. */
  async requestMtu(mtu: number): Promise<void> {
    await this.manager.requestMTUForDevice(this.deviceId, mtu);
  }

  async discoverServices(): Promise<void> {
    await this.manager.discoverAllServicesAndCharacteristicsForDevice(this.deviceId);
  }

  monitor({ serviceUuid, uuid }: Characteristic, onPacket: (packet: Uint8Array) => void): void {
    this.subscriptions.push(
      this.manager.monitorCharacteristicForDevice(
        this.deviceId,
        serviceUuid,
        uuid,
        (error, characteristic) => {
          if (error) this.handleDisconnect();
          else if (this.phase === 'connected') onPacket(toByteArray(characteristic?.value ?? ''));
        },
      ),
    );
  }

  async write({ serviceUuid, uuid }: Characteristic, bytes: Uint8Array): Promise<void> {
    const value = fromByteArray(bytes);
    await this.manager.writeCharacteristicWithResponseForDevice(this.deviceId, serviceUuid, uuid, value);
  }

  close(): void {
    const isLibraryActive = this.phase === 'connecting' || this.phase === 'connected';
    this.phase = 'closed';
    for (const subscription of this.subscriptions.splice(0)) subscription.remove();
    if (isLibraryActive) this.cancelConnection();
  }

  private async establish(): Promise<void> {
    const { manager, deviceId } = this;
    await this.cancellation;
    const state = await getSettledState(manager);
    if (state !== 'poweredOn') throw new Error(`cannot connect to device ${deviceId} in state ${state}`);
    if (this.isClosed()) throw this.createClosedError();

    this.phase = 'connecting';
    this.subscriptions.push(manager.onDeviceDisconnected(deviceId, () => this.handleDisconnect()));
    // No timeout option: the caller has its own, and a pending request is what wakes a suspended iOS app.
    await manager.connectToDevice(deviceId, {});
    if (this.isClosed()) {
      // On Android the library starts the attempt asynchronously, so an early cancel misses it.
      if (!this.isReplaced) this.cancelConnection();
      throw this.createClosedError();
    }
    this.phase = 'connected';
  }

  /** Closes this connection, and resolves when the library is free for the next one. */
  private closeForReplacement(): Promise<unknown> {
    this.close();
    this.isReplaced = true;
    return this.cancellation;
  }

  /** The library also reports failed attempts and cancellations as disconnects, and one drop several times. */
  private handleDisconnect(): void {
    if (this.phase !== 'connected') return;
    this.close();
    this.onDisconnect();
  }

  private cancelConnection(): void {
    // Rejects when the device is not connected.
    this.cancellation = this.manager.cancelDeviceConnection(this.deviceId).catch(() => undefined);
  }

  private isClosed(): boolean {
    return this.phase === 'closed';
  }

  private createClosedError(): Error {
    return new Error(`connection to device ${this.deviceId} was closed`);
  }
}
