import type { Device } from '@/src/domain/device';
import type { CancelTimer, Clock } from '@/src/utils/clock';

import type { FakePeripheral } from './FakePeripheral';

const PACKET_INTERVAL_MS = 1000;

/** A device that sends one packet a second while a central is subscribed, and runs no timer otherwise. */
export abstract class FakeSensor {
  /** While true, the link stays up but no packet is sent. */
  isStalled = false;
  private cancelPacketTimer?: CancelTimer;
  private cancelReturnTimer?: CancelTimer;

  constructor(
    readonly device: Device,
    readonly peripheral: FakePeripheral,
    private readonly clock: Clock,
  ) {
    peripheral.subscriptionChanges.subscribe((isSubscribed) => {
      this.cancelPacketTimer?.();
      if (isSubscribed) this.schedulePacket(clock.getMonotonicMs() + PACKET_INTERVAL_MS);
    });
  }

  /** Goes out of range for `durationMs`, or until `restore` when it is omitted. */
  drop(durationMs?: number): void {
    this.cancelReturnTimer?.();
    this.peripheral.setAvailable(false);
    if (durationMs !== undefined) {
      this.cancelReturnTimer = this.clock.startTimer(() => this.restore(), durationMs);
    }
  }

  restore(): void {
    this.cancelReturnTimer?.();
    this.peripheral.setAvailable(true);
  }

  protected abstract createPacket(): Uint8Array;

  private schedulePacket(dueMs: number): void {
    this.cancelPacketTimer = this.clock.startTimer(() => {
      // Keeps to the one-second grid, and sends no backlog after a late timer.
      const missedCount = Math.floor(Math.max(0, this.clock.getMonotonicMs() - dueMs) / PACKET_INTERVAL_MS);
      this.schedulePacket(dueMs + (missedCount + 1) * PACKET_INTERVAL_MS);
      if (!this.isStalled) this.peripheral.notify(this.createPacket());
    }, dueMs - this.clock.getMonotonicMs());
  }
}
