import { encodeEchoBikePacket } from '@/dev/bluetooth/packetEncoders';
import { FITNESS_MACHINE_SERVICE } from '@/src/bluetooth/gatt';
import { buildWorkout } from '@/test/support/buildWorkout';
import { launchRideFixture, startFreeRide, STOPPED } from '@/test/support/launchRideFixture';

describe('samples', () => {
  it('takes one a second from the latest readings, with cumulative counters', async () => {
    const fixture = await startFreeRide();

    await fixture.pedalSeconds(1, { watts: 150, rpm: 50, hr: 120 });
    await fixture.pedalSeconds(1, { watts: 240, rpm: 60, hr: 125 });

    expect((await fixture.endRide()).samples).toEqual([
      { tSec: 0, watts: 150, rpm: 50, calories: 1, distanceM: 10, hr: 120 },
      { tSec: 1, watts: 240, rpm: 60, calories: 2, distanceM: 20, hr: 125 },
    ]);
  });

  it('drops a final partial second', async () => {
    const fixture = await startFreeRide();

    await fixture.pedalSeconds(3);
    await fixture.clock.advance(999);

    expect((await fixture.endRide()).session.activeSec).toBe(3);
  });

  it('rounds a cadence of half an rpm', async () => {
    const fixture = await startFreeRide();

    await fixture.pedalSeconds(1, { rpm: 55.5 });

    expect((await fixture.endRide()).samples[0].rpm).toBe(56);
  });

  it('keeps watts up to an age of 3 s', async () => {
    const fixture = await startFreeRide();

    fixture.sendPackets({ watts: 200 });
    await fixture.clock.advance(4000);

    expect((await fixture.endRide()).samples.map(({ watts }) => watts)).toEqual([200, 200, 200, null]);
  });

  it('keeps heart rate up to an age of 5 s', async () => {
    const fixture = await startFreeRide();

    fixture.sendPackets({ hr: 140 });
    await fixture.pedalSeconds(6);

    expect((await fixture.endRide()).samples.map(({ hr }) => hr)).toEqual([140, 140, 140, 140, 140, null]);
  });

  it('stores heart rate, and no counters, in a missing sample', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(2);

    fixture.bike.setAvailable(false);
    await fixture.pedalSeconds(1, { hr: 140 });

    const { samples } = await fixture.endRide();
    expect(samples[2]).toEqual({ tSec: 2, watts: null, rpm: null, calories: null, distanceM: null, hr: 140 });
  });

  it('keeps the previous watts when a packet has an invalid value', async () => {
    const fixture = await startFreeRide();

    await fixture.pedalSeconds(1, { watts: 200 });
    await fixture.pedalSeconds(1, { watts: 32767, rpm: 70 });

    expect((await fixture.endRide()).samples[1]).toMatchObject({ watts: 200, rpm: 70 });
  });

  it('judges expiry at the time of the sample, however late it is taken', async () => {
    const fixture = await startFreeRide();
    fixture.sendPackets({ watts: 200 });

    fixture.clock.advanceWithoutTimers(5000);
    fixture.sendPackets({ watts: 500 });

    expect((await fixture.endRide()).samples.map(({ watts }) => watts)).toEqual([200, 200, 200, null, null]);
  });
});

describe('live readings', () => {
  it('shows a packet at once, before the next sample', async () => {
    const fixture = await startFreeRide();

    fixture.sendPackets({ watts: 310, rpm: 65, hr: 140 });

    expect(fixture.getState()).toMatchObject({
      watts: 310,
      rpm: 65,
      hr: 140,
      hrZone: 3,
      calories: 1,
      elapsedSec: 0,
    });
  });

  it('expires the heart rate when the strap disconnects', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(1, { hr: 140 });

    fixture.strap.setAvailable(false);

    expect(fixture.getState()).toMatchObject({ hr: null, hasHrSource: true, watts: 200 });
  });

  it('reports no heart rate source once the strap is forgotten', async () => {
    const fixture = await startFreeRide();

    await fixture.app.devices.forgetDevice(fixture.strap.id);

    expect(fixture.getState().hasHrSource).toBe(false);
  });

  it('expires readings during a pause', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(2);

    fixture.rides.pause();
    await fixture.clock.advance(4000);

    expect(fixture.getState().watts).toBeNull();
  });

  it('averages power over the samples that have it, 0 W included', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(2, { watts: 301 });
    await fixture.pedalSeconds(1, STOPPED);

    fixture.bike.setAvailable(false);
    await fixture.pedalSeconds(5);

    expect(fixture.getState()).toMatchObject({ avgWatts: 201, maxWatts: 301 });
  });

  it('takes pace from the speed field', async () => {
    const fixture = await startFreeRide();

    await fixture.pedalSeconds(5, { speedKmh: 30, metersPerSec: 16 });

    expect(fixture.getState().paceSecPerKm).toBe(120);
  });

  it('has no pace at 0 rpm', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(5);

    fixture.sendPackets(STOPPED);

    expect(fixture.getState().paceSecPerKm).toBeNull();
  });

  it('holds the last 300 samples for the graphs', async () => {
    const fixture = await startFreeRide();

    await fixture.pedalSeconds(310);

    const { graphSamples } = fixture.getState();
    expect([graphSamples.length, graphSamples[0].tSec]).toEqual([300, 10]);
  });

  it('keeps the identity of the graph window between samples', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(3);
    const { graphSamples } = fixture.getState();

    fixture.sendPackets({ watts: 400 });

    expect(fixture.getState().graphSamples).toBe(graphSamples);
  });
});

describe('totals', () => {
  it('uses the last counter values before Start as the baseline', async () => {
    const fixture = await launchRideFixture();
    await fixture.pedalSeconds(20);

    fixture.rides.startRide({ mode: 'free' });
    await fixture.pedalSeconds(3);

    expect(fixture.getState()).toMatchObject({ distanceM: 30, calories: 3 });
  });

  it('does not count pedalling during Get ready', async () => {
    const fixture = await launchRideFixture();
    fixture.rides.startRide({ mode: 'interval', workout: buildWorkout() });

    await fixture.pedalSeconds(5 + 2);

    expect(fixture.getState()).toMatchObject({ distanceM: 20, calories: 2 });
  });

  it('does not count pedalling during a pause', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(2);

    fixture.rides.pause();
    await fixture.pedalSeconds(10);
    fixture.rides.resume();
    await fixture.pedalSeconds(2);

    expect(fixture.getState()).toMatchObject({ distanceM: 40, calories: 4 });
  });

  it('counts only the share of a dropout that fell in active time', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(2);

    fixture.bike.setAvailable(false);
    await fixture.pedalSeconds(5);
    fixture.rides.pause();
    await fixture.pedalSeconds(12);
    fixture.rides.resume();
    fixture.bike.setAvailable(true);
    await fixture.pedalSeconds(5);

    expect(fixture.getState()).toMatchObject({ distanceM: 120, calories: 12 });
  });

  it('counts the active share of a dropout that ends during a pause', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(2);

    fixture.bike.setAvailable(false);
    await fixture.pedalSeconds(8);
    fixture.rides.pause();
    fixture.bike.setAvailable(true);
    await fixture.pedalSeconds(5);

    expect(fixture.getState().distanceM).toBe(105);
  });

  it("does not count another bike's counters as work", async () => {
    const fixture = await startFreeRide();
    const device = { id: 'other-bike', kind: 'bike', name: 'ECHO_BIKE_000002' } as const;
    const otherBike = fixture.bleTransport.addPeripheral({
      ...device,
      serviceUuids: [FITNESS_MACHINE_SERVICE],
    });
    await fixture.pedalSeconds(2);
    await fixture.clock.advance(8000);

    await fixture.app.devices.connect(device);
    otherBike.notify(encodeEchoBikePacket({ totalDistanceM: 200 }));
    otherBike.notify(encodeEchoBikePacket({ totalDistanceM: 216 }));

    expect(fixture.getState().distanceM).toBe(36);
  });
});
