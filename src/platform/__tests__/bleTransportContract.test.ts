import { PermissionsAndroid } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { FakeBleTransport } from '@/dev/bluetooth/FakeBleTransport';
import { VirtualClock } from '@/dev/VirtualClock';
import {
  FITNESS_MACHINE_CONTROL_POINT,
  FITNESS_MACHINE_SERVICE,
  HEART_RATE_MEASUREMENT,
  HEART_RATE_SERVICE,
  INDOOR_BIKE_DATA,
} from '@/src/bluetooth/gatt';
import { blePlxNativeDouble } from '@/test/support/BlePlxNativeDouble';

import { createBlePlxTransport } from '../blePlxTransport';

// The library reads its native module on import, so the double is installed first.
jest.mock('react-native-ble-plx', () => {
  jest.requireActual('@/test/support/BlePlxNativeDouble');
  return jest.requireActual('react-native-ble-plx');
});

function createAdapter(radio) {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  blePlxNativeDouble.attach(radio);
  return createBlePlxTransport();
}

afterEach(() => new BleManager().destroy());

describe.each([
  ['FakeBleTransport', (radio) => radio],
  ['the react-native-ble-plx adapter', createAdapter],
])('%s', (_name, createTransport) => {
  function setUp() {
    const clock = new VirtualClock();
    const radio = new FakeBleTransport(clock);
    const bike = radio.addPeripheral({
      id: 'bike',
      name: 'ECHO_BIKE_000001',
      serviceUuids: [FITNESS_MACHINE_SERVICE],
      rssiDbm: -55,
    });
    const transport = createTransport(radio);
    const scanListener = { onAdvertisement: jest.fn(), onFailure: jest.fn() };
    return { clock, radio, bike, transport, scanListener };
  }

  async function subscribeToBike(transport, characteristic = INDOOR_BIKE_DATA) {
    const onDisconnect = jest.fn();
    const packets = [];
    const connection = transport.connect('bike', onDisconnect);
    await connection.established;
    await connection.discoverServices();
    connection.monitor(characteristic, (packet) => packets.push([...packet]));
    return { connection, onDisconnect, packets };
  }

  describe('state', () => {
    it('resolves the current state', async () => {
      const { radio, transport } = setUp();
      radio.setState('poweredOff');

      expect(await transport.getState()).toBe('poweredOff');
    });

    it('reports each settled state once', async () => {
      const { clock, radio, transport } = setUp();
      const listener = jest.fn();
      transport.subscribeToState(listener);

      radio.setState('poweredOff');
      await clock.advance(0);

      expect(listener.mock.calls).toEqual([['poweredOff']]);
    });
  });

  describe('scan', () => {
    it('reports the advertised name, full service UUIDs and RSSI', async () => {
      const { clock, transport, scanListener } = setUp();

      transport.startScan([FITNESS_MACHINE_SERVICE], scanListener);
      await clock.advance(0);

      expect(scanListener.onAdvertisement).toHaveBeenCalledWith({
        id: 'bike',
        name: 'ECHO_BIKE_000001',
        serviceUuids: [FITNESS_MACHINE_SERVICE],
        rssiDbm: -55,
      });
    });

    it('omits a device that has none of the requested services', async () => {
      const { clock, transport, scanListener } = setUp();

      transport.startScan([HEART_RATE_SERVICE], scanListener);
      await clock.advance(2000);

      expect(scanListener.onAdvertisement).not.toHaveBeenCalled();
    });

    it('reports nothing after it is stopped', async () => {
      const { clock, transport, scanListener } = setUp();

      transport.startScan([FITNESS_MACHINE_SERVICE], scanListener)();
      await clock.advance(2000);

      expect(scanListener.onAdvertisement).not.toHaveBeenCalled();
    });

    it('reports nothing to the listener of a replaced scan', async () => {
      const { clock, transport, scanListener } = setUp();
      transport.startScan([FITNESS_MACHINE_SERVICE], scanListener);

      transport.startScan([FITNESS_MACHINE_SERVICE], { onAdvertisement() {}, onFailure() {} });
      await clock.advance(2000);

      expect(scanListener.onAdvertisement).not.toHaveBeenCalled();
    });

    it('keeps scanning when a replaced scan is stopped', async () => {
      const { radio, transport, scanListener } = setUp();
      const stopFirstScan = transport.startScan([FITNESS_MACHINE_SERVICE], scanListener);
      transport.startScan([FITNESS_MACHINE_SERVICE], scanListener);

      stopFirstScan();

      expect(radio.isScanning()).toBe(true);
    });

    it.each(['locationOff', 'failed'])('reports the failure %s', async (failure) => {
      const { clock, radio, transport, scanListener } = setUp();
      radio.scanFailure = failure;

      transport.startScan([FITNESS_MACHINE_SERVICE], scanListener);
      await clock.advance(0);

      expect(scanListener.onFailure.mock.calls).toEqual([[failure]]);
    });
  });

  describe('connection', () => {
    it.each([[[1, 2, 255]], [[]]])('delivers the packet %j', async (bytes) => {
      const { clock, bike, transport } = setUp();
      const { packets } = await subscribeToBike(transport);

      bike.notify(Uint8Array.from(bytes));
      await clock.advance(0);

      expect(packets).toEqual([bytes]);
    });

    it('delivers more than 20 bytes only after an MTU request', async () => {
      const { clock, bike, transport } = setUp();
      const { connection, packets } = await subscribeToBike(transport);

      bike.notify(new Uint8Array(25));
      await connection.requestMtu(185);
      bike.notify(new Uint8Array(25));
      await clock.advance(0);

      expect(packets.map((packet) => packet.length)).toEqual([20, 25]);
    });

    it('stays connected after a refused MTU request', async () => {
      const { bike, transport } = setUp();
      bike.isMtuRequestRefused = true;
      const { connection } = await subscribeToBike(transport);

      await expect(connection.requestMtu(185)).rejects.toThrow();

      expect(bike.isConnected()).toBe(true);
    });

    it('writes bytes to a characteristic', async () => {
      const { bike, transport } = setUp();
      const { connection } = await subscribeToBike(transport);

      await connection.write(FITNESS_MACHINE_CONTROL_POINT, Uint8Array.of(7));

      expect(bike.writes).toEqual([{ uuid: FITNESS_MACHINE_CONTROL_POINT.uuid, bytes: [7] }]);
    });

    it('reports a dropped link exactly once', async () => {
      const { clock, bike, transport } = setUp();
      const { onDisconnect } = await subscribeToBike(transport);

      bike.dropLink();
      await clock.advance(0);

      expect(onDisconnect).toHaveBeenCalledTimes(1);
    });

    it('reports a failed subscription as a disconnect', async () => {
      const { clock, transport } = setUp();

      const { onDisconnect } = await subscribeToBike(transport, HEART_RATE_MEASUREMENT);
      await clock.advance(0);

      expect(onDisconnect).toHaveBeenCalledTimes(1);
    });

    it('rejects a failed attempt without reporting a disconnect', async () => {
      const { clock, bike, transport } = setUp();
      const onDisconnect = jest.fn();
      bike.setAvailable(false);

      await expect(transport.connect('bike', onDisconnect).established).rejects.toThrow();
      await clock.advance(0);

      expect(onDisconnect).not.toHaveBeenCalled();
    });

    it('rejects an attempt while Bluetooth is off', async () => {
      const { radio, transport } = setUp();
      radio.setState('poweredOff');

      await expect(transport.connect('bike', jest.fn()).established).rejects.toThrow();
    });

    it('frees the device on close without reporting a disconnect', async () => {
      const { clock, bike, transport } = setUp();
      const { connection, onDisconnect } = await subscribeToBike(transport);

      connection.close();
      await clock.advance(0);

      expect(bike.isConnected()).toBe(false);
      expect(onDisconnect).not.toHaveBeenCalled();
    });

    it('leaves no link when closed at any point of an attempt', async () => {
      const { clock, bike, transport } = setUp();
      bike.connectDelayMs = 1000;

      for (let microtaskCount = 0; microtaskCount < 40; microtaskCount += 1) {
        const connection = transport.connect('bike', jest.fn());
        const outcome = connection.established.catch(() => 'rejected');
        for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
        connection.close();
        await clock.advance(2000);

        expect([await outcome, bike.isConnected()]).toEqual(['rejected', false]);
      }
    });

    it('keeps a new link that is opened right after a close', async () => {
      const { clock, bike, transport } = setUp();
      const first = await subscribeToBike(transport);

      first.connection.close();
      const second = await subscribeToBike(transport);
      bike.notify(Uint8Array.of(1));
      await clock.advance(0);

      expect(second.onDisconnect).not.toHaveBeenCalled();
      expect([first.packets, second.packets]).toEqual([[], [[1]]]);
    });
  });
});
