import { encodeEchoBikePacket, encodeHeartRatePacket } from '@/dev/bluetooth/packetEncoders';

import { setUp, setUpConnected } from './deviceServiceFixture';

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
