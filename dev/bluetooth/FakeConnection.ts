import type { BleConnection } from '@/src/bluetooth/bleTransport';
import type { Characteristic } from '@/src/bluetooth/gatt';
import type { CancelTimer, Clock } from '@/src/utils/clock';

import type { FakePeripheral } from './FakePeripheral';

interface FakeConnectionOptions {
  deviceId: string;
  peripheral: FakePeripheral | undefined;
  clock: Clock;
  isRadioOn(): boolean;
  onDisconnect(): void;
}

export class FakeConnection implements BleConnection {
  readonly established: Promise<void>;
  private linkedPeripheral: FakePeripheral | null = null;
  private isClosed = false;
  private abortDelay?: CancelTimer;

  constructor(private readonly options: FakeConnectionOptions) {
    this.established = this.establish();
  }

  async requestMtu(mtu: number): Promise<void> {
    const peripheral = this.getLinkedPeripheral();
    if (peripheral.isMtuRequestRefused) throw new Error(`device ${peripheral.id} refused mtu ${mtu}`);
    peripheral.mtu = mtu;
  }

  async discoverServices(): Promise<void> {
    await this.waitFor(this.getLinkedPeripheral().discoveryDelayMs);
  }

  monitor({ serviceUuid }: Characteristic, onPacket: (packet: Uint8Array) => void): void {
    const peripheral = this.linkedPeripheral;
    if (peripheral?.serviceUuids.includes(serviceUuid)) peripheral.subscribeCentral(onPacket);
    else void Promise.resolve().then(() => this.linkedPeripheral?.dropLink());
  }

  async write({ uuid }: Characteristic, bytes: Uint8Array): Promise<void> {
    const peripheral = this.getLinkedPeripheral();
    peripheral.writes.push({ uuid, bytes: [...bytes] });
    if (peripheral.isWriteRefused) throw new Error(`device ${peripheral.id} refused a write to ${uuid}`);
  }

  close(): void {
    this.isClosed = true;
    this.abortDelay?.();
    this.linkedPeripheral?.detachCentral();
    this.linkedPeripheral = null;
  }

  private async establish(): Promise<void> {
    const { deviceId, peripheral, isRadioOn, onDisconnect } = this.options;
    if (!peripheral) throw new Error(`device ${deviceId} is unknown`);
    peripheral.connectAttemptCount += 1;
    await this.waitFor(peripheral.connectDelayMs);
    if (this.isClosed || !isRadioOn() || !peripheral.isAvailable() || peripheral.isConnected()) {
      throw new Error(`connection to device ${deviceId} failed`);
    }

    this.linkedPeripheral = peripheral;
    peripheral.attachCentral(() => {
      this.linkedPeripheral = null;
      onDisconnect();
    });
  }

  /** Needs no timer when `delayMs` is 0. Rejects when the connection is closed meanwhile. */
  private async waitFor(delayMs: number): Promise<void> {
    if (delayMs === 0) return;
    await new Promise<void>((resolve, reject) => {
      const cancelTimer = this.options.clock.startTimer(resolve, delayMs);
      this.abortDelay = () => {
        cancelTimer();
        reject(new Error(`connection to device ${this.options.deviceId} was closed`));
      };
    });
  }

  private getLinkedPeripheral(): FakePeripheral {
    if (!this.linkedPeripheral) throw new Error(`device ${this.options.deviceId} is not connected`);
    return this.linkedPeripheral;
  }
}
