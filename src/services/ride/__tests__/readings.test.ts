import { encodeEchoBikePacket } from '@/dev/bluetooth/packetEncoders';
import { FITNESS_MACHINE_SERVICE } from '@/src/bluetooth/gatt';
import { buildWorkout, launchRideRig, startFreeRide, STOPPED } from '@/test/support/launchRideRig';

describe('samples', () => {
  it('takes one a second from the latest readings, with cumulative counters', async () => {
    const rig = await startFreeRide();

    await rig.pedal(1, { watts: 150, rpm: 50, hr: 120 });
    await rig.pedal(1, { watts: 240, rpm: 60, hr: 125 });

    expect((await rig.endRide()).samples).toEqual([
      { tSec: 0, watts: 150, rpm: 50, calories: 1, distanceM: 10, hr: 120 },
      { tSec: 1, watts: 240, rpm: 60, calories: 2, distanceM: 20, hr: 125 },
    ]);
  });

  it('drops a final partial second', async () => {
    const rig = await startFreeRide();

    await rig.pedal(3);
    await rig.clock.advance(999);

    expect((await rig.endRide()).session.activeSec).toBe(3);
  });

  it('rounds a cadence of half an rpm', async () => {
    const rig = await startFreeRide();

    await rig.pedal(1, { rpm: 55.5 });

    expect((await rig.endRide()).samples[0].rpm).toBe(56);
  });

  it('keeps watts up to an age of 3 s', async () => {
    const rig = await startFreeRide();

    rig.sendPackets({ watts: 200 });
    await rig.clock.advance(4000);

    expect((await rig.endRide()).samples.map(({ watts }) => watts)).toEqual([200, 200, 200, null]);
  });

  it('keeps heart rate up to an age of 5 s', async () => {
    const rig = await startFreeRide();

    rig.sendPackets({ hr: 140 });
    await rig.pedal(6);

    expect((await rig.endRide()).samples.map(({ hr }) => hr)).toEqual([140, 140, 140, 140, 140, null]);
  });

  it('stores heart rate, and no counters, in a missing sample', async () => {
    const rig = await startFreeRide();
    await rig.pedal(2);

    rig.bike.setAvailable(false);
    await rig.pedal(1, { hr: 140 });

    const { samples } = await rig.endRide();
    expect(samples[2]).toEqual({ tSec: 2, watts: null, rpm: null, calories: null, distanceM: null, hr: 140 });
  });

  it('keeps the previous watts when a packet has an invalid value', async () => {
    const rig = await startFreeRide();

    await rig.pedal(1, { watts: 200 });
    await rig.pedal(1, { watts: 32767, rpm: 70 });

    expect((await rig.endRide()).samples[1]).toMatchObject({ watts: 200, rpm: 70 });
  });

  it('judges expiry at the time of the sample, however late it is taken', async () => {
    const rig = await startFreeRide();
    rig.sendPackets({ watts: 200 });

    rig.clock.advanceWithoutTimers(5000);
    rig.sendPackets({ watts: 500 });

    expect((await rig.endRide()).samples.map(({ watts }) => watts)).toEqual([200, 200, 200, null, null]);
  });
});

describe('live readings', () => {
  it('shows a packet at once, before the next sample', async () => {
    const rig = await startFreeRide();

    rig.sendPackets({ watts: 310, rpm: 65, hr: 140 });

    expect(rig.getState()).toMatchObject({
      watts: 310,
      rpm: 65,
      hr: 140,
      hrZone: 3,
      calories: 1,
      elapsedSec: 0,
    });
  });

  it('expires the heart rate when the strap disconnects', async () => {
    const rig = await startFreeRide();
    await rig.pedal(1, { hr: 140 });

    rig.strap.setAvailable(false);

    expect(rig.getState()).toMatchObject({ hr: null, hasHrSource: true, watts: 200 });
  });

  it('reports no heart rate source once the strap is forgotten', async () => {
    const rig = await startFreeRide();

    await rig.app.devices.forgetDevice(rig.strap.id);

    expect(rig.getState().hasHrSource).toBe(false);
  });

  it('expires readings during a pause', async () => {
    const rig = await startFreeRide();
    await rig.pedal(2);

    rig.rides.pause();
    await rig.clock.advance(4000);

    expect(rig.getState().watts).toBeNull();
  });

  it('averages power over the samples that have it, 0 W included', async () => {
    const rig = await startFreeRide();
    await rig.pedal(2, { watts: 301 });
    await rig.pedal(1, STOPPED);

    rig.bike.setAvailable(false);
    await rig.pedal(5);

    expect(rig.getState()).toMatchObject({ avgWatts: 201, maxWatts: 301 });
  });

  it('takes pace from the speed field', async () => {
    const rig = await startFreeRide();

    await rig.pedal(5, { speedKmh: 30, metersPerSec: 16 });

    expect(rig.getState().paceSecPerKm).toBe(120);
  });

  it('has no pace at 0 rpm', async () => {
    const rig = await startFreeRide();
    await rig.pedal(5);

    rig.sendPackets(STOPPED);

    expect(rig.getState().paceSecPerKm).toBeNull();
  });

  it('holds the last 300 samples for the graphs', async () => {
    const rig = await startFreeRide();

    await rig.pedal(310);

    const { graphSamples } = rig.getState();
    expect([graphSamples.length, graphSamples[0].tSec]).toEqual([300, 10]);
  });

  it('keeps the identity of the graph window between samples', async () => {
    const rig = await startFreeRide();
    await rig.pedal(3);
    const { graphSamples } = rig.getState();

    rig.sendPackets({ watts: 400 });

    expect(rig.getState().graphSamples).toBe(graphSamples);
  });
});

describe('totals', () => {
  it('uses the last counter values before Start as the baseline', async () => {
    const rig = await launchRideRig();
    await rig.pedal(20);

    rig.rides.startRide({ mode: 'free' });
    await rig.pedal(3);

    expect(rig.getState()).toMatchObject({ distanceM: 30, calories: 3 });
  });

  it('does not count pedalling during Get ready', async () => {
    const rig = await launchRideRig();
    rig.rides.startRide({ mode: 'interval', workout: buildWorkout() });

    await rig.pedal(5 + 2);

    expect(rig.getState()).toMatchObject({ distanceM: 20, calories: 2 });
  });

  it('does not count pedalling during a pause', async () => {
    const rig = await startFreeRide();
    await rig.pedal(2);

    rig.rides.pause();
    await rig.pedal(10);
    rig.rides.resume();
    await rig.pedal(2);

    expect(rig.getState()).toMatchObject({ distanceM: 40, calories: 4 });
  });

  it('counts only the share of a dropout that fell in active time', async () => {
    const rig = await startFreeRide();
    await rig.pedal(2);

    rig.bike.setAvailable(false);
    await rig.pedal(5);
    rig.rides.pause();
    await rig.pedal(12);
    rig.rides.resume();
    rig.bike.setAvailable(true);
    await rig.pedal(5);

    expect(rig.getState()).toMatchObject({ distanceM: 120, calories: 12 });
  });

  it('counts the active share of a dropout that ends during a pause', async () => {
    const rig = await startFreeRide();
    await rig.pedal(2);

    rig.bike.setAvailable(false);
    await rig.pedal(8);
    rig.rides.pause();
    rig.bike.setAvailable(true);
    await rig.pedal(5);

    expect(rig.getState().distanceM).toBe(105);
  });

  it("does not count another bike's counters as work", async () => {
    const rig = await startFreeRide();
    const device = { id: 'other-bike', kind: 'bike', name: 'ECHO_BIKE_000002' } as const;
    const otherBike = rig.bleTransport.addPeripheral({ ...device, serviceUuids: [FITNESS_MACHINE_SERVICE] });
    await rig.pedal(2);
    await rig.clock.advance(8000);

    await rig.app.devices.connect(device);
    otherBike.notify(encodeEchoBikePacket({ totalDistanceM: 200 }));
    otherBike.notify(encodeEchoBikePacket({ totalDistanceM: 216 }));

    expect(rig.getState().distanceM).toBe(36);
  });
});
