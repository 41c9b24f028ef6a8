import { setUp, setUpConnected } from './deviceServiceFixture';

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
