import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ScanMode } from 'react-native-ble-plx';

import { createSimulatedDevices } from '@/dev/bluetooth/simulatedDevices';
import { FakeAppState } from '@/dev/FakeAppState';
import { VirtualClock } from '@/dev/VirtualClock';
import { FITNESS_MACHINE_SERVICE } from '@/src/bluetooth/gatt';
import { LinkController } from '@/src/bluetooth/LinkController';
import { BIKE_PROFILE } from '@/src/bluetooth/sensorProfiles';
import { blePlxNativeDouble } from '@/test/support/BlePlxNativeDouble';

import { createBlePlxTransport } from '../blePlxTransport';

// The library reads its native module on import, so the double is installed first.
jest.mock('react-native-ble-plx', () => {
  jest.requireActual('@/test/support/BlePlxNativeDouble');
  return jest.requireActual('react-native-ble-plx');
});

const SCAN_LISTENER = { onAdvertisement() {}, onFailure() {} };

function setUp({ isGranted = true } = {}) {
  const clock = new VirtualClock();
  const { bleTransport: radio, bike } = createSimulatedDevices(clock);
  blePlxNativeDouble.attach(radio);
  const check = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  return { clock, radio, bike, check, requestMultiple, transport: createBlePlxTransport() };
}

afterEach(async () => {
  await new BleManager().destroy();
  jest.restoreAllMocks();
});

it('creates the native client only on first use', async () => {
  const { transport } = setUp();
  expect(blePlxNativeDouble.clientCount).toBe(0);

  await transport.getState();

  expect(blePlxNativeDouble.clientCount).toBe(1);
});

it('waits without a timeout for the state to leave Unknown', async () => {
  const { clock, radio, transport } = setUp();
  blePlxNativeDouble.isStateUnknown = true;

  const state = transport.requestPermission();
  await clock.advance(600_000);
  radio.setState('poweredOff');

  expect(await state).toBe('poweredOff');
});

it('scans with duplicates in low-latency mode', () => {
  const { transport } = setUp();

  transport.startScan([FITNESS_MACHINE_SERVICE], SCAN_LISTENER);

  expect(blePlxNativeDouble.scanOptions).toEqual({ allowDuplicates: true, scanMode: ScanMode.LowLatency });
});

it('stops the running native scan before it starts another', () => {
  const { transport } = setUp();

  transport.startScan([FITNESS_MACHINE_SERVICE], SCAN_LISTENER);
  transport.startScan([FITNESS_MACHINE_SERVICE], SCAN_LISTENER);

  expect(blePlxNativeDouble.runningScanCount).toBe(1);
});

it('connects with an options object that has no timeout and no MTU', async () => {
  const { bike, transport } = setUp();

  await transport.connect(bike.device.id, jest.fn()).established;

  expect(blePlxNativeDouble.connectOptions).toEqual({});
});

it('carries a bike link through a 20 s drop', async () => {
  const { clock, bike, transport } = setUp();
  const appState = new FakeAppState();
  const link = new LinkController({ profile: BIKE_PROFILE, bleTransport: transport, clock, appState });
  await link.connect(bike.device);
  const states = [];
  link.store.subscribe(({ state }) => states.push(state));

  bike.drop(20_000);
  await clock.advance(25_000);

  expect(states).toEqual(['lost', 'connected']);
  link.disconnect();
});

if (Platform.OS === 'ios') {
  it('reports a refused prompt as unauthorized', async () => {
    const { radio, transport } = setUp();
    radio.setState('unauthorized');

    expect(await transport.requestPermission()).toBe('unauthorized');
  });
}

if (Platform.OS === 'android') {
  it.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('at API level %i requests only %j', async (apiLevel, permissions) => {
    const { requestMultiple, transport } = setUp({ isGranted: false });
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    await transport.requestPermission();

    expect(requestMultiple.mock.calls).toEqual([[permissions]]);
  });

  it('reports a denied permission as unauthorized although the library says PoweredOn', async () => {
    const { transport } = setUp({ isGranted: false });

    expect(await transport.requestPermission()).toBe('unauthorized');
  });

  it('reports poweredOn once the request is granted', async () => {
    const { check, requestMultiple, transport } = setUp({ isGranted: false });
    requestMultiple.mockImplementation(async () => check.mockResolvedValue(true));

    expect(await transport.requestPermission()).toBe('poweredOn');
  });

  it('reads the state without requesting a permission', async () => {
    const { requestMultiple, transport } = setUp({ isGranted: false });

    await transport.getState();

    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it('makes no native connection attempt without the permission', async () => {
    const { bike, transport } = setUp({ isGranted: false });

    await expect(transport.connect(bike.device.id, jest.fn()).established).rejects.toThrow('unauthorized');

    expect(bike.peripheral.connectAttemptCount).toBe(0);
  });
}
