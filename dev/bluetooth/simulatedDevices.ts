import { FITNESS_MACHINE_SERVICE } from '@/src/bluetooth/gatt';
import type { Device } from '@/src/domain/device';
import type { Clock } from '@/src/utils/clock';

import { FakeBike } from './FakeBike';
import { FakeBleTransport } from './FakeBleTransport';
import { FakeHrStrap } from './FakeHrStrap';
import { SimulatedRider } from './SimulatedRider';

const BIKE: Device = { id: 'bike-1', kind: 'bike', name: 'ECHO_BIKE_004130' };
const SECOND_BIKE: Device = { id: 'bike-2', kind: 'bike', name: 'ECHO_BIKE_007215' };
const STRAP: Device = { id: 'strap-1', kind: 'hrStrap', name: 'Polar H10 8C4F21' };
const WATCH: Device = { id: 'watch-1', kind: 'watch', name: 'Forerunner 265' };

/** A small gym: two Echo Bikes, a strap, a broadcasting watch and a trainer that the app refuses. */
export function createSimulatedDevices(clock: Clock) {
  const bleTransport = new FakeBleTransport(clock);
  const rider = new SimulatedRider(clock);
  const bike = new FakeBike(BIKE, rider, bleTransport, clock);
  const secondBike = new FakeBike(SECOND_BIKE, rider, bleTransport, clock);
  const strap = new FakeHrStrap(STRAP, rider, bleTransport, clock);
  const watch = new FakeHrStrap(WATCH, rider, bleTransport, clock);
  bleTransport.addPeripheral({
    id: 'trainer-1',
    name: 'KICKR CORE 5D21',
    serviceUuids: [FITNESS_MACHINE_SERVICE],
    rssiDbm: -84,
  });
  bike.peripheral.rssiDbm = -48;
  secondBike.peripheral.rssiDbm = -78;
  strap.peripheral.rssiDbm = -52;
  watch.peripheral.rssiDbm = -66;

  return { bleTransport, rider, bike, secondBike, strap, watch };
}

export type SimulatedDevices = ReturnType<typeof createSimulatedDevices>;
