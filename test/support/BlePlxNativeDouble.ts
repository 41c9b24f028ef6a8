import { fromByteArray, toByteArray } from 'base64-js';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import type { FakeBleTransport } from '@/dev/bluetooth/FakeBleTransport';
import type { BleConnection, BluetoothState } from '@/src/bluetooth/bleTransport';

const ERROR_CODES = {
  cancelled: 2,
  connectionFailed: 200,
  disconnected: 201,
  notConnected: 205,
  mtuFailed: 206,
  scanFailed: 600,
  locationOff: 601,
};

const LIBRARY_STATES: Record<BluetoothState, string> = {
  poweredOn: 'PoweredOn',
  poweredOff: 'PoweredOff',
  unauthorized: 'Unauthorized',
  unsupported: 'Unsupported',
};

const isAndroid = Platform.OS === 'android';
const encodeError = (errorCode: number) => JSON.stringify({ errorCode });
const createError = (errorCode: number) => new Error(encodeError(errorCode));

/** Native events reach JavaScript asynchronously. */
function emitEvent(name: string, payload: unknown): void {
  void Promise.resolve().then(() => DeviceEventEmitter.emit(name, payload));
}

/**
 * The native half of react-native-ble-plx 3.5.1, with its quirks, over the radio of a `FakeBleTransport`.
 * The library's own JavaScript runs on top of it.
 */
class BlePlxNativeDouble {
  readonly ScanEvent = 'ScanEvent';
  readonly ReadEvent = 'ReadEvent';
  readonly StateChangeEvent = 'StateChangeEvent';
  readonly DisconnectionEvent = 'DisconnectionEvent';

  clientCount = 0;
  runningScanCount = 0;
  scanOptions: unknown;
  connectOptions: unknown;
  /** While true the state is `Unknown`, as on iOS before the prompt is answered. */
  isStateUnknown = false;

  private attachedRadio?: FakeBleTransport;
  private stopScan?: () => void;
  private readonly links = new Map<string, { connection: BleConnection; isEstablished: boolean }>();
  private readonly monitors = new Map<string, { deviceId: string; reject(error: Error): void }>();

  attach(radio: FakeBleTransport): void {
    this.attachedRadio = radio;
    this.clientCount = 0;
    this.runningScanCount = 0;
    this.isStateUnknown = false;
    this.stopScan = undefined;
    this.links.clear();
    this.monitors.clear();
    radio.subscribeToState(() => {
      this.isStateUnknown = false;
      emitEvent(this.StateChangeEvent, 'Resetting');
      void this.state().then((state) => emitEvent(this.StateChangeEvent, state));
    });
  }

  addListener(): void {}

  removeListeners(): void {}

  createClient(): void {
    this.clientCount += 1;
  }

  async destroyClient(): Promise<void> {}

  async state(): Promise<string> {
    if (this.isStateUnknown) return 'Unknown';
    const state = await this.getRadio().getState();
    return LIBRARY_STATES[isAndroid && state === 'unauthorized' ? 'poweredOn' : state];
  }

  /** Resolves even when the scan fails. A second start leaks the first scan. */
  async startDeviceScan(serviceUuids: string[], options: unknown): Promise<void> {
    this.scanOptions = options;
    this.runningScanCount += 1;
    this.stopScan = this.getRadio().startScan(serviceUuids, {
      onAdvertisement: ({ id, name, rssiDbm, serviceUuids: uuids }) => {
        const serviceUUIDs = uuids.map((uuid) => (isAndroid ? uuid : uuid.slice(4, 8).toUpperCase()));
        const device = { id, localName: name, name: name && 'Cached name', rssi: rssiDbm, serviceUUIDs };
        emitEvent(this.ScanEvent, [null, device]);
      },
      onFailure: (failure) => {
        const errorCode = failure === 'locationOff' ? ERROR_CODES.locationOff : ERROR_CODES.scanFailed;
        emitEvent(this.ScanEvent, [encodeError(errorCode), null]);
      },
    });
  }

  async stopDeviceScan(): Promise<void> {
    if (this.stopScan) this.runningScanCount -= 1;
    this.stopScan?.();
    this.stopScan = undefined;
  }

  async isDeviceConnected(id: string): Promise<boolean> {
    return this.links.get(id)?.isEstablished ?? false;
  }

  /** Disposes the device's pending attempt. A failed attempt also emits a disconnect event. */
  async connectToDevice(id: string, options: unknown) {
    this.connectOptions = options;
    this.endLink(id);
    const link = { connection: this.getRadio().connect(id, () => this.endLink(id)), isEstablished: false };
    this.links.set(id, link);
    try {
      await link.connection.established;
    } catch {
      if (this.links.get(id) !== link) throw createError(ERROR_CODES.cancelled);
      this.endLink(id);
      throw createError(isAndroid ? ERROR_CODES.disconnected : ERROR_CODES.connectionFailed);
    }
    link.isEstablished = true;
    return { id };
  }

  /** Emits a disconnect event for the app's own cancel. */
  async cancelDeviceConnection(id: string) {
    const link = this.links.get(id);
    this.endLink(id);
    if (isAndroid && !link) throw createError(ERROR_CODES.notConnected);
    if (!isAndroid && !link?.isEstablished) throw createError(ERROR_CODES.cancelled);
    return { id };
  }

  async requestMTUForDevice(id: string, mtu: number) {
    await this.getConnection(id)
      .requestMtu(mtu)
      .catch(() => Promise.reject(createError(ERROR_CODES.mtuFailed)));
    return { id };
  }

  async discoverAllServicesAndCharacteristicsForDevice(id: string) {
    await this.getConnection(id).discoverServices();
    return { id };
  }

  async servicesForDevice(): Promise<never[]> {
    return [];
  }

  async writeCharacteristicForDevice(id: string, serviceUuid: string, uuid: string, value: string) {
    await this.getConnection(id).write({ serviceUuid, uuid }, toByteArray(value));
    return { uuid };
  }

  /** The promise stays pending for as long as the subscription lasts. */
  monitorCharacteristicForDevice(id: string, serviceUuid: string, uuid: string, transactionId: string) {
    return new Promise((_resolve, reject) => {
      this.monitors.set(transactionId, { deviceId: id, reject });
      this.getConnection(id).monitor({ serviceUuid, uuid }, (packet) => {
        const value = packet.length > 0 ? fromByteArray(packet) : null;
        emitEvent(this.ReadEvent, [null, { value }, transactionId]);
      });
    });
  }

  /** Removing a monitor delivers an error to its own listener. */
  async cancelTransaction(transactionId: string): Promise<void> {
    this.monitors.get(transactionId)?.reject(createError(ERROR_CODES.cancelled));
    this.monitors.delete(transactionId);
  }

  /** The disconnect event never carries an error. On iOS a monitor gets two errors in sequence. */
  private endLink(id: string): void {
    const link = this.links.get(id);
    if (!link) return;
    this.links.delete(id);
    link.connection.close();
    for (const [transactionId, { deviceId }] of this.monitors) {
      if (deviceId !== id) continue;
      if (!isAndroid) emitEvent(this.ReadEvent, [encodeError(ERROR_CODES.disconnected), null, transactionId]);
      void this.cancelTransaction(transactionId);
    }
    emitEvent(this.DisconnectionEvent, [null, { id }]);
  }

  private getConnection(id: string): BleConnection {
    const link = this.links.get(id);
    if (!link?.isEstablished) throw createError(ERROR_CODES.notConnected);
    return link.connection;
  }

  private getRadio(): FakeBleTransport {
    if (!this.attachedRadio) throw new Error('attach must be called before the native module is used');
    return this.attachedRadio;
  }
}

export const blePlxNativeDouble = new BlePlxNativeDouble();
NativeModules.BlePlx = blePlxNativeDouble;
