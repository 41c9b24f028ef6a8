import { FakeBleTransport } from '@/dev/bluetooth/FakeBleTransport';
import { VirtualClock } from '@/dev/VirtualClock';

import { FITNESS_MACHINE_SERVICE, HEART_RATE_SERVICE } from '../gatt';
import { createScanner } from '../scanner';

const BIKE = { id: 'bike', name: 'ECHO_BIKE_000001', serviceUuids: [FITNESS_MACHINE_SERVICE] };
const STRAP = { id: 'strap', name: 'Polar H10 1A2B', serviceUuids: [HEART_RATE_SERVICE] };

function setUp() {
  const clock = new VirtualClock();
  const bleTransport = new FakeBleTransport(clock);
  const scanner = createScanner({ bleTransport, clock });
  return { clock, bleTransport, scanner, getResults: () => scanner.store.getState().results };
}

/** A scanner whose advertisements are delivered by hand. */
function setUpManualScan() {
  let listener;
  const startScan = (_serviceUuids, scanListener) => {
    listener = scanListener;
    return () => {};
  };
  const scanner = createScanner({ bleTransport: { startScan }, clock: new VirtualClock() });
  scanner.start([]);
  return { scanner, advertise: (fields) => listener.onAdvertisement({ ...BIKE, rssiDbm: -50, ...fields }) };
}

it.each([
  ['ECHO_BIKE_004130', [FITNESS_MACHINE_SERVICE], 'bike'],
  ['echo_bike_004130', [FITNESS_MACHINE_SERVICE], 'bike'],
  ['ECH-EX5-112233', [FITNESS_MACHINE_SERVICE], 'unsupported'],
  ['ROGUE CONSOLE 1234', [FITNESS_MACHINE_SERVICE], 'unsupported'],
  ['KICKR CORE 5D21', [FITNESS_MACHINE_SERVICE], 'unsupported'],
  ['MY ECHO_BIKE_1', [FITNESS_MACHINE_SERVICE], 'unsupported'],
  ['Treadmill T5', [FITNESS_MACHINE_SERVICE, HEART_RATE_SERVICE], 'unsupported'],
  ['TICKR 9F21', [HEART_RATE_SERVICE], 'hrStrap'],
  ['HRM-Dual:123456', [HEART_RATE_SERVICE], 'hrStrap'],
  [null, [HEART_RATE_SERVICE], 'hrStrap'],
  ['Forerunner 265', [HEART_RATE_SERVICE], 'watch'],
  ['Pixel Watch 3', [HEART_RATE_SERVICE], 'watch'],
])('classifies %s with services %j as %s', async (name, serviceUuids, kind) => {
  const { clock, bleTransport, scanner, getResults } = setUp();
  bleTransport.addPeripheral({ id: 'device', name, serviceUuids });

  scanner.start([]);
  await clock.advance(0);

  expect(getResults()).toMatchObject([{ kind }]);
});

it('lists a fitness machine only once its name arrives', () => {
  const { scanner, advertise } = setUpManualScan();
  advertise({ name: null });
  expect(scanner.store.getState().results).toEqual([]);

  advertise({ serviceUuids: [] });

  expect(scanner.store.getState().results).toMatchObject([{ name: BIKE.name, kind: 'bike' }]);
});

it('publishes once for a burst of advertisements from one device', () => {
  const { scanner, advertise } = setUpManualScan();
  const listener = jest.fn();
  scanner.store.subscribe(listener);

  for (const rssiDbm of [-50, -51, -52]) advertise({ rssiDbm });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('lists a remembered device first, with no RSSI until it advertises', async () => {
  const { clock, bleTransport, scanner, getResults } = setUp();
  bleTransport.addPeripheral(STRAP);

  scanner.start([{ id: 'bike', name: BIKE.name, kind: 'bike' }]);
  await clock.advance(0);

  expect(getResults()).toMatchObject([{ id: 'bike', rssiDbm: null }, { id: 'strap' }]);
});

it('updates a result in place when its signal becomes the strongest', async () => {
  const { clock, bleTransport, scanner, getResults } = setUp();
  bleTransport.addPeripheral(BIKE);
  const strap = bleTransport.addPeripheral({ ...STRAP, rssiDbm: -90 });
  scanner.start([]);
  await clock.advance(0);

  strap.rssiDbm = -30;
  await clock.advance(1000);

  expect(getResults()).toMatchObject([{ id: 'bike' }, { id: 'strap', rssiDbm: -30 }]);
});

it('stops the radio after 15 s and keeps the results', async () => {
  const { clock, bleTransport, scanner } = setUp();
  bleTransport.addPeripheral(BIKE);
  scanner.start([]);
  await clock.advance(14_999);
  expect(bleTransport.isScanning()).toBe(true);

  await clock.advance(1);

  expect(bleTransport.isScanning()).toBe(false);
  expect(scanner.store.getState()).toMatchObject({ phase: 'finished', results: [{ id: 'bike' }] });
});

it('keeps a failure as its phase past the scan duration', async () => {
  const { clock, bleTransport, scanner } = setUp();
  bleTransport.scanFailure = 'locationOff';

  scanner.start([]);
  await clock.advance(20_000);

  expect(scanner.store.getState().phase).toBe('locationOff');
});
