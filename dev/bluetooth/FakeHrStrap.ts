import { HEART_RATE_SERVICE } from '@/src/bluetooth/gatt';
import type { Device } from '@/src/domain/device';
import type { Clock } from '@/src/utils/clock';

import type { FakeBleTransport } from './FakeBleTransport';
import { FakeSensor } from './FakeSensor';
import { encodeHeartRatePacket } from './packetEncoders';
import type { SimulatedRider } from './SimulatedRider';

/** A strap, or a watch in its broadcast mode. */
export class FakeHrStrap extends FakeSensor {
  private steadyBpm: number | null = null;

  constructor(
    device: Device,
    private readonly rider: SimulatedRider,
    bleTransport: FakeBleTransport,
    clock: Clock,
  ) {
    super(device, bleTransport.addPeripheral({ ...device, serviceUuids: [HEART_RATE_SERVICE] }), clock);
  }

  /** Every following packet reports exactly `bpm`. Null returns to the rider's own heart rate. */
  setSteadyBpm(bpm: number | null): void {
    this.steadyBpm = bpm;
  }

  protected createPacket(): Uint8Array {
    return encodeHeartRatePacket(this.steadyBpm ?? this.rider.getSample().bpm);
  }
}
