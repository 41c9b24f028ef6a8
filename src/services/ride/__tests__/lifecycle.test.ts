import { buildWorkout, launchRideRig, startFreeRide, type RideRig } from '@/test/support/launchRideRig';

describe('Start and End', () => {
  it('ignores a second Start', async () => {
    const rig = await startFreeRide();
    await rig.pedal(3);

    const isStarted = rig.rides.startRide({ mode: 'zone2' });

    expect([isStarted, rig.getState().mode, rig.getState().elapsedSec]).toEqual([false, 'free', 3]);
  });

  it('saves one ride when End is pressed twice', async () => {
    const rig = await startFreeRide();
    await rig.pedal(3);

    rig.rides.end();
    rig.rides.end();

    expect(await rig.countRows('sessions')).toBe(1);
  });

  it('keeps a ride when Discard follows End', async () => {
    const rig = await startFreeRide();
    await rig.pedal(3);

    rig.rides.end();
    rig.rides.discard();

    expect((await rig.getSavedRide()).session.activeSec).toBe(3);
  });

  it('discards a ride that ends during Get ready', async () => {
    const rig = await launchRideRig();
    rig.rides.startRide({ mode: 'interval', workout: buildWorkout() });
    await rig.pedal(4);

    rig.rides.end();

    expect([await rig.countRows('sessions'), rig.getState().outcome]).toEqual([0, { kind: 'discarded' }]);
  });

  it('leaves no row of a discarded ride', async () => {
    const rig = await startFreeRide();
    await rig.pedal(10);

    rig.rides.discard();

    const rowCounts = await Promise.all((['sessions', 'samples', 'checkpoints'] as const).map(rig.countRows));
    expect(rowCounts).toEqual([0, 0, 0]);
  });

  it.each([
    [59, true],
    [60, false],
  ])('after %i s, whether End offers Discard is %s', async (durationSec, expected) => {
    const rig = await startFreeRide();

    await rig.pedal(durationSec);

    expect(rig.getState().shouldOfferDiscard).toBe(expected);
  });

  it('saves the ride with health sync off when the setting is off', async () => {
    const rig = await startFreeRide();
    await rig.app.settings.update({ healthSync: false });
    await rig.pedal(3);

    expect((await rig.endRide()).session.healthSyncState).toBe('off');
  });

  it('announces a saved ride', async () => {
    const rig = await startFreeRide();
    const listener = jest.fn();
    rig.app.dataChanges.subscribe(listener);
    await rig.pedal(3);

    await rig.endRide();

    expect(listener).toHaveBeenCalledWith('sessions');
  });

  it('starts the next ride from a clean state', async () => {
    const rig = await launchRideRig();
    await rig.startWorkout();
    await rig.pedal(25);
    await rig.endRide();

    rig.rides.startRide({ mode: 'free' });

    expect(rig.getState()).toMatchObject({
      outcome: null,
      calories: 0,
      graphSamples: [],
      step: null,
      lastRound: null,
    });
  });
});

describe('a lost bike', () => {
  async function loseBike() {
    const rig = await startFreeRide();
    await rig.pedal(5);
    rig.bike.setAvailable(false);
    return rig;
  }

  it('keeps the timer running', async () => {
    const rig = await loseBike();

    await rig.pedal(20);

    expect(rig.getState()).toMatchObject({ isBikeLost: true, elapsedSec: 25, watts: null });
  });

  it.each([
    [59, false],
    [60, true],
  ])('after %i s, whether the prompt is due is %s', async (lossSec, expected) => {
    const rig = await loseBike();

    await rig.pedal(lossSec);

    expect(rig.getState().isBikeLossPromptDue).toBe(expected);
  });

  it('prompts again 60 s after Keep waiting', async () => {
    const rig = await loseBike();
    await rig.pedal(70);

    rig.rides.keepWaiting();
    await rig.pedal(59);
    const wasDueEarly = rig.getState().isBikeLossPromptDue;
    await rig.pedal(1);

    expect([wasDueEarly, rig.getState().isBikeLossPromptDue]).toEqual([false, true]);
  });

  it('stays lost after the reconnect until the first packet', async () => {
    const rig = await loseBike();
    await rig.pedal(60);
    rig.bike.setAvailable(true);
    await rig.clock.advance(4000);
    const wasLostBeforePacket = rig.getState().isBikeLost;

    rig.sendPackets();

    expect(wasLostBeforePacket).toBe(true);
    expect(rig.getState()).toMatchObject({ isBikeLost: false, isBikeLossPromptDue: false });
  });
});

describe("the phone's resources", () => {
  it('are held during a ride', async () => {
    const rig = await startFreeRide();

    expect(rig.platform.effects).toMatchObject({
      isKeptAwake: true,
      isRotationAllowed: true,
      isCuePlayerPrepared: true,
      notification: { title: 'Free Ride', text: 'Recording' },
    });
  });

  it.each<[string, (rig: RideRig) => unknown]>([
    ['End', (rig) => rig.rides.end()],
    ['Discard', (rig) => rig.rides.discard()],
    ['the last step', (rig) => rig.pedal(90)],
    [
      'the idle timeout',
      (rig) => {
        rig.rides.pause();
        rig.clock.advanceWithoutTimers(3 * 60 * 60 * 1000);
      },
    ],
    ['stop', (rig) => rig.app.stop()],
  ])('are released by %s', async (_, exitRide) => {
    const rig = await launchRideRig();
    await rig.startWorkout();
    await rig.pedal(5);

    await exitRide(rig);
    await rig.clock.advance(0);

    expect(rig.platform.effects).toMatchObject({
      isKeptAwake: false,
      isRotationAllowed: false,
      isCuePlayerPrepared: false,
      notification: null,
    });
  });

  it('include the links, which stay up in the background', async () => {
    const rig = await startFreeRide();

    rig.platform.appState.setForeground(false);
    await rig.pedal(90);

    expect(rig.getState()).toMatchObject({ isBikeLost: false, calories: 90 });
  });
});

describe('the notification', () => {
  it('changes with the phase and at no other time', async () => {
    const backgroundTask = { start: jest.fn(), update: jest.fn(), stop: jest.fn() };
    const rig = await launchRideRig({ overrides: { backgroundTask } });
    await rig.startWorkout({ warmupSec: 10 });

    await rig.pedal(35);
    rig.rides.pause();

    const texts = backgroundTask.update.mock.calls.map(([{ text }]) => text);
    expect(texts).toEqual(['Warm-up', 'Work · Round 1 of 3', 'Rest · Round 1 of 3', 'Paused']);
  });

  it('shows the zone state in Zone 2 mode', async () => {
    const rig = await launchRideRig();
    rig.rides.startRide({ mode: 'zone2' });

    await rig.pedal(1, { hr: 140 });

    expect(rig.platform.effects.notification).toEqual({ title: 'Zone 2', text: 'Above zone' });
  });

  it('reports a lost bike', async () => {
    const rig = await startFreeRide();

    rig.bike.setAvailable(false);

    expect(rig.platform.effects.notification?.text).toBe('Bike disconnected – reconnecting');
  });
});
