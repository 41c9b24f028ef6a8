import { encodeEchoBikePacket, encodeHeartRatePacket } from '@/dev/bluetooth/packetEncoders';
import { createSimulatedDevices } from '@/dev/bluetooth/simulatedDevices';
import { FakeAppState } from '@/dev/FakeAppState';
import { VirtualClock } from '@/dev/VirtualClock';
import { createDeviceRepository } from '@/src/db/deviceRepository';
import { openTestDatabase } from '@/test/support/openTestDatabase';

import { createDeviceService } from '../deviceService';

/** `remembered` names simulated devices, least recently connected first. */
async function setUp({ remembered = [] } = {}) {
  const clock = new VirtualClock();
  const appState = new FakeAppState();
  const simulated = createSimulatedDevices(clock);
  const { database, queue } = await openTestDatabase();
  const deviceRepository = createDeviceRepository(queue);
  for (const [index, key] of remembered.entries()) {
    await deviceRepository.saveDevice({ ...simulated[key].device, lastConnectedAt: index });
  }
  const service = createDeviceService({
    deviceRepository,
    bleTransport: simulated.bleTransport,
    clock,
    appState,
  });
  return {
    ...simulated,
    clock,
    appState,
    database,
    deviceRepository,
    service,
    async launch() {
      await service.start();
      await clock.advance(0);
    },
    getStates: () => [service.bikeLink.store.getState().state, service.hrLink.store.getState().state],
  };
}

async function setUpConnected() {
  const context = await setUp({ remembered: ['bike', 'strap'] });
  await context.launch();
  return context;
}

describe('launch', () => {
  it('leaves Bluetooth untouched before the first scan', async () => {
    const { appState, bleTransport, launch } = await setUp();

    await launch();
    appState.setForeground(false);
    appState.setForeground(true);

    expect(bleTransport.hasBeenUsed).toBe(false);
  });

  it('connects remembered devices without a scan', async () => {
    const { bleTransport, getStates } = await setUpConnected();

    expect([getStates(), bleTransport.scanStartCount]).toEqual([['connected', 'connected'], 0]);
  });

  it('uses the most recently connected of several bikes', async () => {
    const { service, secondBike, launch } = await setUp({ remembered: ['bike', 'secondBike'] });

    await launch();

    expect(service.bikeLink.store.getState().device.id).toBe(secondBike.device.id);
  });

  it('reports unauthorized when the permission was withdrawn', async () => {
    const { bleTransport, launch, getStates } = await setUp({ remembered: ['bike'] });
    bleTransport.setState('unauthorized');

    await launch();

    expect(getStates()).toEqual(['unauthorized', 'unauthorized']);
  });

  it('connects a remembered bike when Bluetooth is switched on', async () => {
    const { clock, bleTransport, launch, getStates } = await setUp({ remembered: ['bike'] });
    bleTransport.setState('poweredOff');
    await launch();

    bleTransport.setState('poweredOn');
    await clock.advance(0);

    expect(getStates()).toEqual(['connected', 'off']);
  });
});

describe('pairing', () => {
  it('remembers a connected device', async () => {
    const { clock, service, deviceRepository, bike } = await setUp();

    await service.connect(bike.device);

    expect(await deviceRepository.listDevices()).toEqual([
      { ...bike.device, lastConnectedAt: clock.getWallClockMs() },
    ]);
  });

  it('does not remember a device that fails to connect', async () => {
    const { service, deviceRepository, bike } = await setUp();
    bike.drop();

    await service.connect(bike.device);

    expect(await deviceRepository.listDevices()).toEqual([]);
  });

  it('stays connected when the device cannot be saved', async () => {
    const { service, database, bike, getStates } = await setUp();
    database.writeError = new Error('database or disk is full');

    const outcome = await service.connect(bike.device);

    expect([outcome, getStates()]).toEqual(['notRemembered', ['connected', 'off']]);
  });

  it('reads heart rate from a broadcasting watch', async () => {
    const { clock, service, watch } = await setUp();
    const listener = jest.fn();
    service.hrLink.subscribeToReadings(listener);
    watch.setSteadyBpm(140);

    await service.connect(watch.device);
    await clock.advance(1000);

    expect(listener).toHaveBeenCalledWith({ bpm: 140 });
  });

  it('disconnects a forgotten device', async () => {
    const { service, bike, getStates } = await setUpConnected();

    await service.forgetDevice(bike.device.id);

    expect(getStates()).toEqual(['off', 'connected']);
  });

  it('deletes a forgotten device', async () => {
    const { service, strap, bike } = await setUpConnected();

    await service.forgetDevice(bike.device.id);

    expect(service.rememberedStore.getState().devices).toMatchObject([strap.device]);
  });

  it('does not reconnect a device that the rider disconnected', async () => {
    const { clock, appState, service, getStates } = await setUpConnected();

    service.disconnect('bike');
    appState.setForeground(true);
    await clock.advance(5000);

    expect(getStates()).toEqual(['off', 'connected']);
  });
});

describe('scan', () => {
  it('reports scanning only on a link without a device', async () => {
    const { service, bike, getStates } = await setUp();
    await service.connect(bike.device);

    await service.startScan();

    expect(getStates()).toEqual(['connected', 'scanning']);
  });

  it.each(['unauthorized', 'poweredOff'])('starts by itself when the state leaves %s', async (state) => {
    const { service, bleTransport } = await setUp();
    bleTransport.setState(state);
    await service.startScan();
    expect(bleTransport.isScanning()).toBe(false);

    bleTransport.setState('poweredOn');

    expect(bleTransport.isScanning()).toBe(true);
  });

  it('starts again on the return from switching location on', async () => {
    const { clock, appState, service, bleTransport } = await setUp();
    bleTransport.scanFailure = 'locationOff';
    await service.startScan();
    await clock.advance(0);

    bleTransport.scanFailure = null;
    appState.setForeground(true);

    expect(bleTransport.isScanning()).toBe(true);
  });

  it('does not start when stopped during the permission prompt', async () => {
    const { service, bleTransport } = await setUp();

    const pendingStart = service.startScan();
    service.stopScan();
    await pendingStart;

    expect(bleTransport.scanStartCount).toBe(0);
  });
});

describe('background', () => {
  it('releases both devices after a minute with no ride', async () => {
    const { clock, appState, getStates } = await setUpConnected();
    appState.setForeground(false);
    await clock.advance(59_999);
    expect(getStates()).toEqual(['connected', 'connected']);

    await clock.advance(1);

    expect(getStates()).toEqual(['off', 'off']);
  });

  it('reconnects released devices on the return to the foreground', async () => {
    const { clock, appState, getStates } = await setUpConnected();
    appState.setForeground(false);
    await clock.advance(60_000);

    appState.setForeground(true);
    await clock.advance(0);

    expect(getStates()).toEqual(['connected', 'connected']);
  });

  it('connects nothing when the process starts in the background', async () => {
    const { appState, launch, getStates } = await setUp({ remembered: ['bike', 'strap'] });
    appState.setForeground(false);

    await launch();

    expect(getStates()).toEqual(['off', 'off']);
  });

  it('holds the devices until a minute after the ride ends', async () => {
    const { clock, appState, service, getStates } = await setUpConnected();
    service.setRideActive(true);
    appState.setForeground(false);
    await clock.advance(120_000);
    expect(getStates()).toEqual(['connected', 'connected']);

    service.setRideActive(false);
    await clock.advance(60_000);

    expect(getStates()).toEqual(['off', 'off']);
  });
});

describe('during a ride', () => {
  it('treats Bluetooth off as a loss that ends when it is back on', async () => {
    const { clock, service, bleTransport, getStates } = await setUpConnected();
    service.setRideActive(true);
    bleTransport.setState('poweredOff');
    await clock.advance(90_000);
    expect(getStates()).toEqual(['lost', 'lost']);

    bleTransport.setState('poweredOn');
    await clock.advance(4000);

    expect(getStates()).toEqual(['connected', 'connected']);
  });

  it('treats Bluetooth off as a loss when the system reports no disconnect', async () => {
    const { service, bleTransport, bike, getStates } = await setUpConnected();
    service.setRideActive(true);
    jest.spyOn(bike.peripheral, 'dropLink').mockImplementation(() => undefined);

    bleTransport.setState('poweredOff');

    expect(getStates()).toEqual(['lost', 'lost']);
  });

  it('still retries a strap that has been lost for 30 minutes', async () => {
    const { clock, service, strap, getStates } = await setUpConnected();
    service.setRideActive(true);
    strap.drop();
    await clock.advance(30 * 60_000);

    strap.restore();
    await clock.advance(4000);

    expect(getStates()).toEqual(['connected', 'connected']);
  });

  it('retries the bike on strap packets when no timer fires', async () => {
    const { clock, service, bike, strap } = await setUpConnected();
    service.setRideActive(true);
    bike.drop();
    await clock.advance(0);
    bike.restore();

    clock.advanceWithoutTimers(3000);
    strap.peripheral.notify(encodeHeartRatePacket(140));
    await new Promise(setImmediate);

    expect(bike.peripheral.isConnected()).toBe(true);
  });

  it('retries the bike when Bluetooth is switched on and no timer fires', async () => {
    const { clock, service, bleTransport, bike } = await setUpConnected();
    service.setRideActive(true);
    bleTransport.setState('poweredOff');
    await clock.advance(0);

    clock.advanceWithoutTimers(3000);
    bleTransport.setState('poweredOn');
    await new Promise(setImmediate);

    expect(bike.peripheral.isConnected()).toBe(true);
  });

  it('retries the strap on bike packets when no timer fires', async () => {
    const { clock, service, bike, strap } = await setUpConnected();
    service.setRideActive(true);
    strap.drop();
    await clock.advance(0);
    strap.restore();

    clock.advanceWithoutTimers(3000);
    bike.peripheral.notify(encodeEchoBikePacket({}));
    await new Promise(setImmediate);

    expect(strap.peripheral.isConnected()).toBe(true);
  });

  it('connects a remembered strap that is put on after the start', async () => {
    const { clock, service, strap, launch, getStates } = await setUp({ remembered: ['bike', 'strap'] });
    strap.drop(100_000);
    await launch();
    service.setRideActive(true);
    await clock.advance(99_000);
    expect(getStates()).toEqual(['connected', 'off']);

    await clock.advance(4000);

    expect(getStates()).toEqual(['connected', 'connected']);
  });

  it('stops looking for an absent strap when the ride ends', async () => {
    const { clock, service, strap, launch } = await setUp({ remembered: ['strap'] });
    strap.drop();
    await launch();
    service.setRideActive(true);

    service.setRideActive(false);
    await clock.advance(0);

    expect(clock.getPendingTimerCount()).toBe(0);
  });

  it('reports an absent bike as lost when a ride continues', async () => {
    const { service, bike, launch, getStates } = await setUp({ remembered: ['bike'] });
    bike.drop();
    await launch();

    service.setRideActive(true);

    expect(getStates()).toEqual(['lost', 'off']);
  });

  it('returns to the previous bike when its replacement fails', async () => {
    const { clock, service, bike, secondBike } = await setUpConnected();
    service.setRideActive(true);
    secondBike.drop();

    await service.connect(secondBike.device);
    await clock.advance(1000);

    expect(service.bikeLink.store.getState()).toMatchObject({ state: 'connected', device: bike.device });
  });
});

it('drops the links and the remembered devices on reset', async () => {
  const { service, database, getStates } = await setUpConnected();
  await database.execute('DELETE FROM devices');

  await service.reset();

  expect([getStates(), service.rememberedStore.getState().devices]).toEqual([['off', 'off'], []]);
});

it('leaves no timer or listener after stop', async () => {
  const { clock, appState, service } = await setUpConnected();
  await service.startScan();
  appState.setForeground(false);

  service.stop();

  expect([clock.getPendingTimerCount(), appState.getListenerCount()]).toEqual([0, 0]);
});
