import type {
  BleConnection,
  BleTransport,
  BluetoothState,
  ScanFailure,
  ScanListener,
} from '@/src/bluetooth/bleTransport';
import type { CancelTimer, Clock } from '@/src/utils/clock';
import { createEmitter, type Unsubscribe } from '@/src/utils/emitter';

import { FakeConnection } from './FakeConnection';
import { FakePeripheral, type PeripheralOptions } from './FakePeripheral';

const ADVERTISING_INTERVAL_MS = 1000;

/** A Bluetooth central and the devices around it, in memory. */
export class FakeBleTransport implements BleTransport {
  /** While set, every scan ends at once with this failure. */
  scanFailure: ScanFailure | null = null;
  /** While true, scans find nothing. Connecting by id still works. */
  isScanEmpty = false;
  /** True once any method has been called, which is when iOS would show its prompt. */
  hasBeenUsed = false;
  scanStartCount = 0;

  private state: BluetoothState = 'poweredOn';
  private readonly stateChanges = createEmitter<BluetoothState>();
  private readonly peripherals = new Map<string, FakePeripheral>();
  private scan: { cancelTimer?: CancelTimer } | null = null;

  constructor(private readonly clock: Clock) {}

  addPeripheral(options: PeripheralOptions): FakePeripheral {
    const peripheral = new FakePeripheral(options);
    this.peripherals.set(peripheral.id, peripheral);
    return peripheral;
  }

  setState(state: BluetoothState): void {
    this.state = state;
    this.stateChanges.emit(state);
    if (state !== 'poweredOn') for (const peripheral of this.peripherals.values()) peripheral.dropLink();
  }

  isScanning(): boolean {
    return this.scan !== null;
  }

  requestPermission(): Promise<BluetoothState> {
    return this.getState();
  }

  async getState(): Promise<BluetoothState> {
    this.hasBeenUsed = true;
    return this.state;
  }

  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe {
    this.hasBeenUsed = true;
    return this.stateChanges.subscribe(listener);
  }

  startScan(serviceUuids: readonly string[], listener: ScanListener): Unsubscribe {
    this.hasBeenUsed = true;
    this.scanStartCount += 1;
    this.stopScan();
    const scan: { cancelTimer?: CancelTimer } = {};
    this.scan = scan;

    const deliverAdvertisements = () => {
      if (this.scan !== scan) return;
      const failure = this.state === 'poweredOn' ? this.scanFailure : 'failed';
      if (failure) {
        this.stopScan();
        return listener.onFailure(failure);
      }
      scan.cancelTimer = this.clock.startTimer(deliverAdvertisements, ADVERTISING_INTERVAL_MS);
      for (const peripheral of this.isScanEmpty ? [] : this.peripherals.values()) {
        const advertisement = peripheral.getAdvertisement();
        const isMatch = peripheral.serviceUuids.some((uuid) => serviceUuids.includes(uuid));
        if (advertisement && isMatch) listener.onAdvertisement(advertisement);
      }
    };
    void Promise.resolve().then(deliverAdvertisements);

    return () => {
      if (this.scan === scan) this.stopScan();
    };
  }

  connect(deviceId: string, onDisconnect: () => void): BleConnection {
    this.hasBeenUsed = true;
    return new FakeConnection({
      deviceId,
      peripheral: this.peripherals.get(deviceId),
      clock: this.clock,
      isRadioOn: () => this.state === 'poweredOn',
      onDisconnect,
    });
  }

  private stopScan(): void {
    this.scan?.cancelTimer?.();
    this.scan = null;
  }
}
