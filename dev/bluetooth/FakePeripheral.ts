import type { Advertisement } from '@/src/bluetooth/bleTransport';
import { createEmitter } from '@/src/utils/emitter';

const DEFAULT_MTU = 23;
const ATT_HEADER_BYTE_COUNT = 3;

export interface PeripheralOptions {
  id: string;
  name: string | null;
  serviceUuids: readonly string[];
  rssiDbm?: number;
}

/** The radio of a nearby device, driven by hand. It serves one central at a time. */
export class FakePeripheral {
  readonly id: string;
  readonly serviceUuids: readonly string[];
  name: string | null;
  rssiDbm: number;
  connectDelayMs = 0;
  discoveryDelayMs = 0;
  isMtuRequestRefused = false;
  isWriteRefused = false;
  mtu = DEFAULT_MTU;
  connectAttemptCount = 0;
  readonly writes: { uuid: string; bytes: number[] }[] = [];
  /** Emits true when a central subscribes to notifications, and false when its link ends. */
  readonly subscriptionChanges = createEmitter<boolean>();

  private isInRange = true;
  private central: { onDrop(): void; onPacket?(packet: Uint8Array): void } | null = null;

  constructor({ id, name, serviceUuids, rssiDbm = -60 }: PeripheralOptions) {
    this.id = id;
    this.name = name;
    this.serviceUuids = serviceUuids;
    this.rssiDbm = rssiDbm;
  }

  isAvailable(): boolean {
    return this.isInRange;
  }

  isConnected(): boolean {
    return this.central !== null;
  }

  /** While unavailable, the device has no link, does not advertise and fails every attempt at once. */
  setAvailable(isAvailable: boolean): void {
    this.isInRange = isAvailable;
    if (!isAvailable) this.dropLink();
  }

  /** Sends `packet`, cut to the MTU's payload, if a central is subscribed. */
  notify(packet: Uint8Array): void {
    this.central?.onPacket?.(packet.slice(0, this.mtu - ATT_HEADER_BYTE_COUNT));
  }

  dropLink(): void {
    const { central } = this;
    this.detachCentral();
    central?.onDrop();
  }

  /** Null while the device is unavailable or connected. */
  getAdvertisement(): Advertisement | null {
    const { id, name, serviceUuids, rssiDbm } = this;
    return this.isInRange && !this.central ? { id, name, serviceUuids, rssiDbm } : null;
  }

  attachCentral(onDrop: () => void): void {
    this.central = { onDrop };
  }

  subscribeCentral(onPacket: (packet: Uint8Array) => void): void {
    if (!this.central) return;
    this.central.onPacket = onPacket;
    this.subscriptionChanges.emit(true);
  }

  detachCentral(): void {
    this.central = null;
    this.mtu = DEFAULT_MTU;
    this.subscriptionChanges.emit(false);
  }
}
