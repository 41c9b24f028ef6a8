import { FakeBleTransport } from '@/dev/bluetooth/FakeBleTransport';
import { encodeEchoBikePacket } from '@/dev/bluetooth/packetEncoders';
import { FakeAppState } from '@/dev/FakeAppState';
import { VirtualClock } from '@/dev/VirtualClock';

import { FITNESS_MACHINE_CONTROL_POINT, FITNESS_MACHINE_SERVICE } from '../gatt';
import { LinkController } from '../LinkController';
import { BIKE_PROFILE } from '../sensorProfiles';

const DEVICE = { id: 'bike', kind: 'bike', name: 'ECHO_BIKE_000001' };
const PACKET = encodeEchoBikePacket({ watts: 200 });

function setUp() {
  const clock = new VirtualClock();
  const appState = new FakeAppState();
  const bleTransport = new FakeBleTransport(clock);
  const bike = bleTransport.addPeripheral({ ...DEVICE, serviceUuids: [FITNESS_MACHINE_SERVICE] });
  const link = new LinkController({ profile: BIKE_PROFILE, bleTransport, clock, appState });
  return { clock, appState, bleTransport, bike, link, getState: () => link.store.getState().state };
}

async function setUpConnected() {
  const context = setUp();
  await context.link.connect(DEVICE);
  context.bike.notify(PACKET);
  context.bike.connectAttemptCount = 0;
  return context;
}

describe('first connection', () => {
  it('passes through connecting to connected', async () => {
    const { link } = setUp();
    const states = [];
    link.store.subscribe(({ state }) => states.push(state));

    await link.connect(DEVICE);

    expect(states).toEqual(['connecting', 'connected']);
  });

  it('emits the reading of each packet', async () => {
    const { bike, link } = await setUpConnected();
    const listener = jest.fn();
    link.subscribeToReadings(listener);

    bike.notify(PACKET);

    expect(listener.mock.calls).toMatchObject([[{ watts: 200 }]]);
  });

  it('requests an MTU that fits a whole packet', async () => {
    const { bike } = await setUpConnected();

    expect(bike.mtu).toBe(185);
  });

  it('connects when the MTU request is refused', async () => {
    const { bike, link } = setUp();
    bike.isMtuRequestRefused = true;

    expect(await link.connect(DEVICE)).toBe('connected');
  });

  it.each(['connectDelayMs', 'discoveryDelayMs'])('times out after 10 s of %s', async (delayKey) => {
    const { clock, bike, link, getState } = setUp();
    bike[delayKey] = 60_000;
    const outcome = link.connect(DEVICE);
    await clock.advance(9999);
    expect(getState()).toBe('connecting');

    await clock.advance(1);

    expect([await outcome, getState(), bike.isConnected()]).toEqual(['timeout', 'off', false]);
  });

  it('gives service discovery its own 10 s', async () => {
    const { clock, bike, link } = setUp();
    Object.assign(bike, { connectDelayMs: 9000, discoveryDelayMs: 9000 });

    const outcome = link.connect(DEVICE);
    await clock.advance(18_000);

    expect(await outcome).toBe('connected');
  });

  it('does not retry a failed attempt', async () => {
    const { clock, bike, link } = setUp();
    bike.setAvailable(false);

    const outcome = await link.connect(DEVICE);
    await clock.advance(30_000);

    expect([outcome, bike.connectAttemptCount]).toEqual(['failed', 1]);
  });

  it('cancels a pending attempt when another device is chosen', async () => {
    const { clock, bleTransport, bike, link } = setUp();
    const otherDevice = { ...DEVICE, id: 'other' };
    bleTransport.addPeripheral({ ...otherDevice, serviceUuids: [FITNESS_MACHINE_SERVICE] });
    bike.connectDelayMs = 2000;

    const outcomes = Promise.all([link.connect(DEVICE), link.connect(otherDevice)]);
    await clock.advance(3000);

    expect([await outcomes, bike.isConnected()]).toEqual([['cancelled', 'connected'], false]);
  });
});

describe('control point', () => {
  it('writes request control, then start, when no packet comes within 5 s', async () => {
    const { clock, bike, link } = setUp();
    await link.connect(DEVICE);

    await clock.advance(9999);

    const { uuid } = FITNESS_MACHINE_CONTROL_POINT;
    expect(bike.writes).toEqual([
      { uuid, bytes: [0x00] },
      { uuid, bytes: [0x07] },
    ]);
  });

  it('writes nothing once a packet has come', async () => {
    const { clock, bike } = await setUpConnected();

    await clock.advance(9999);

    expect(bike.writes).toEqual([]);
  });

  it('stays connected when the writes are refused', async () => {
    const { clock, bike, link, getState } = setUp();
    bike.isWriteRefused = true;
    await link.connect(DEVICE);

    await clock.advance(5000);

    expect([bike.writes.length, getState()]).toEqual([2, 'connected']);
  });
});

describe('loss', () => {
  it('attempts at once, then every 3 s', async () => {
    const { clock, bike } = await setUpConnected();

    bike.setAvailable(false);
    const attemptCounts = [];
    for (const durationMs of [0, 2999, 1, 3000]) {
      await clock.advance(durationMs);
      attemptCounts.push(bike.connectAttemptCount);
    }

    expect(attemptCounts).toEqual([1, 1, 2, 3]);
  });

  it('starts no attempt while one is pending', async () => {
    const { clock, bike } = await setUpConnected();
    bike.connectDelayMs = 60_000;
    bike.dropLink();
    await clock.advance(9999);
    expect(bike.connectAttemptCount).toBe(1);

    await clock.advance(1);

    expect(bike.connectAttemptCount).toBe(2);
  });

  it('ends at the first packet, not at the connection', async () => {
    const { clock, bike, getState } = await setUpConnected();
    bike.dropLink();
    await clock.advance(1000);
    expect([bike.isConnected(), getState()]).toEqual([true, 'lost']);

    bike.notify(PACKET);

    expect(getState()).toBe('connected');
  });

  it('stays lost across connections that stay silent', async () => {
    const { clock, bike, link } = await setUpConnected();
    await clock.advance(1000);

    bike.dropLink();
    await clock.advance(35_000);

    expect(link.store.getState()).toMatchObject({ state: 'lost' });
  });

  it('leaves a background attempt pending past the link timeout', async () => {
    const { clock, appState, bike } = await setUpConnected();
    appState.setForeground(false);
    bike.connectDelayMs = 120_000;

    bike.dropLink();
    await clock.advance(120_000);

    expect([bike.connectAttemptCount, bike.isConnected()]).toEqual([1, true]);
  });

  it('times out a background attempt 10 s after the return to the foreground', async () => {
    const { clock, appState, bike } = await setUpConnected();
    appState.setForeground(false);
    bike.connectDelayMs = 120_000;
    bike.dropLink();
    await clock.advance(30_000);

    appState.setForeground(true);
    await clock.advance(10_000);

    expect(bike.connectAttemptCount).toBe(2);
  });

  it('leaves no timer or listener after disconnect', async () => {
    const { clock, appState, bike, link } = await setUpConnected();
    bike.setAvailable(false);
    await clock.advance(1000);

    link.disconnect();

    expect([clock.getPendingTimerCount(), appState.getListenerCount()]).toEqual([0, 0]);
  });
});

describe('watchdog', () => {
  it('declares a loss 10 s after the last packet', async () => {
    const { clock, bike, getState } = await setUpConnected();
    await clock.advance(4000);
    bike.notify(PACKET);
    await clock.advance(9999);
    expect(getState()).toBe('connected');

    await clock.advance(1);

    expect(getState()).toBe('lost');
  });

  it('restarts when the process wakes from a suspension', async () => {
    const { clock, getState } = await setUpConnected();

    clock.advanceWithoutTimers(60_000);
    await clock.advance(9999);

    expect(getState()).toBe('connected');
  });

  it('declares a loss when every timer is late', async () => {
    const { clock, getState } = await setUpConnected();

    for (const durationMs of [15_000, 15_000]) {
      clock.advanceWithoutTimers(durationMs);
      await clock.advance(0);
    }

    expect(getState()).toBe('lost');
  });

  it('restarts on a return to the foreground', async () => {
    const { clock, appState, getState } = await setUpConnected();
    appState.setForeground(false);
    await clock.advance(9000);

    appState.setForeground(true);
    await clock.advance(9000);

    expect(getState()).toBe('connected');
  });
});
