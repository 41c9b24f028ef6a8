import { FITNESS_MACHINE_SERVICE } from '@/src/bluetooth/gatt';
import type { Device } from '@/src/domain/device';
import type { Clock } from '@/src/utils/clock';

import type { FakeBleTransport } from './FakeBleTransport';
import { FakeSensor } from './FakeSensor';
import { encodeEchoBikePacket } from './packetEncoders';
import type { SimulatedRider } from './SimulatedRider';

/** An Echo Bike console. As on the real one, the counters restart from 0 on every connection. */
export class FakeBike extends FakeSensor {
  constructor(
    device: Device,
    private readonly rider: SimulatedRider,
    bleTransport: FakeBleTransport,
    clock: Clock,
  ) {
    super(device, bleTransport.addPeripheral({ ...device, serviceUuids: [FITNESS_MACHINE_SERVICE] }), clock);
    this.peripheral.subscriptionChanges.subscribe((isSubscribed) => {
      if (isSubscribed) rider.resetCounters();
    });
  }

  /** The rider spins up or down to about `rpm`. 0 stops pedalling. */
  setTargetRpm(rpm: number): void {
    this.rider.setEffort({ rpm });
  }

  /** Every following packet reports exactly `watts`. */
  setSteadyWatts(watts: number): void {
    this.rider.setEffort({ watts });
  }

  protected createPacket(): Uint8Array {
    return encodeEchoBikePacket(this.rider.getSample());
  }
}
