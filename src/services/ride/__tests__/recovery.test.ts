import { launchRideRig, STOPPED } from '@/test/support/launchRideRig';

const MINUTE_MS = 60_000;

/** Kills the app 6 s into the second work interval. */
async function interruptWorkout(awayMs = MINUTE_MS, overrides = {}) {
  const rig = await launchRideRig();
  await rig.startWorkout(overrides);
  await rig.pedal(36);
  return rig.relaunch(awayMs);
}

describe('an interrupted ride', () => {
  it('is described at the next launch', async () => {
    const rig = await interruptWorkout();

    expect(rig.getState().interruptedRide).toMatchObject({
      workoutName: 'Friday Finisher',
      activeSec: 36,
      calories: 36,
      distanceM: 360,
    });
  });

  it('is offered when it was paused', async () => {
    const firstRig = await launchRideRig();
    firstRig.rides.startRide({ mode: 'free' });
    await firstRig.pedal(5);
    firstRig.rides.pause();

    const rig = await firstRig.relaunch();

    expect(rig.getState().interruptedRide?.activeSec).toBe(5);
  });

  it('leaves nothing behind when it had no sample', async () => {
    const firstRig = await launchRideRig();
    await firstRig.startWorkout();

    const rig = await firstRig.relaunch();

    expect([rig.getState().interruptedRide, await rig.countRows('sessions')]).toEqual([null, 0]);
  });

  it('is never the ride in progress', async () => {
    const rig = await launchRideRig();
    rig.rides.startRide({ mode: 'free' });
    await rig.pedal(5);

    await rig.rides.loadInterruptedRide();

    expect(rig.getState().interruptedRide).toBeNull();
  });

  it('is followed by an older one that was never answered', async () => {
    const secondRig = await interruptWorkout();
    secondRig.rides.startRide({ mode: 'zone2' });
    await secondRig.pedal(4);
    const rig = await secondRig.relaunch();

    await rig.rides.discardInterruptedRide();

    expect(rig.getState().interruptedRide?.mode).toBe('interval');
  });
});

describe('Resume summary', () => {
  it('closes the open interval at the last stored sample', async () => {
    const rig = await interruptWorkout();

    const { intervals } = await rig.getSavedRide(await rig.rides.saveInterruptedRide());

    expect(intervals.map(({ durationSec }) => durationSec)).toEqual([20, 10, 6]);
  });

  it('saves once on a double tap', async () => {
    const rig = await interruptWorkout();

    const sessionIds = await Promise.all([rig.rides.saveInterruptedRide(), rig.rides.saveInterruptedRide()]);

    expect(sessionIds).toEqual([expect.any(String), null]);
  });

  it('keeps the offer when the write fails', async () => {
    const rig = await interruptWorkout();
    rig.platform.database.writeError = new Error('database or disk is full');

    await expect(rig.rides.saveInterruptedRide()).rejects.toThrow('disk is full');

    expect(rig.getState().interruptedRide?.activeSec).toBe(36);
  });
});

describe('Discard', () => {
  it('removes the ride and its samples', async () => {
    const rig = await interruptWorkout();

    await rig.rides.discardInterruptedRide();

    expect([await rig.countRows('sessions'), await rig.countRows('samples')]).toEqual([0, 0]);
  });
});

describe('Continue ride', () => {
  it.each([
    [30 * MINUTE_MS - 1, true],
    [30 * MINUTE_MS, false],
  ])('after %i ms away, whether it succeeds is %s', async (awayMs, expected) => {
    const rig = await interruptWorkout(awayMs);

    expect(rig.rides.continueInterruptedRide()).toBe(expected);
  });

  it('reopens the ride paused, at the same interval and totals', async () => {
    const rig = await interruptWorkout();

    rig.rides.continueInterruptedRide();

    expect(rig.getState()).toMatchObject({
      status: 'paused',
      interruptedRide: null,
      step: { kind: 'work', round: 2 },
      stepRemainingSec: 14,
      stepCalories: 6,
      lastRound: { round: 1, calories: 20 },
      calories: 36,
      distanceM: 360,
      avgWatts: 200,
      elapsedSec: 36,
    });
  });

  it('stores the time away as a pause', async () => {
    const rig = await interruptWorkout(MINUTE_MS);
    rig.rides.continueInterruptedRide();
    await rig.pedal(5, STOPPED);

    rig.rides.resume();
    await rig.pedal(2);

    expect((await rig.endRide()).pauses).toEqual([{ atSec: 36, durationMs: MINUTE_MS + 5000 }]);
  });

  it('takes new counter baselines', async () => {
    const rig = await interruptWorkout();
    rig.counters.totalDistanceM = 5000;
    rig.sendPackets();

    rig.rides.continueInterruptedRide();
    rig.rides.resume();
    await rig.pedal(54);

    expect((await rig.getSavedRide()).session).toMatchObject({ activeSec: 90, distanceM: 900 });
  });

  it("keeps the workout's audio switch", async () => {
    const rig = await interruptWorkout(MINUTE_MS, { audioCues: false });

    rig.rides.continueInterruptedRide();
    rig.rides.resume();
    await rig.pedal(20);

    expect([rig.cues.length, rig.platform.effects.playedCues]).toEqual([4, []]);
  });

  it('keeps the time in zone', async () => {
    const firstRig = await launchRideRig();
    firstRig.rides.startRide({ mode: 'zone2' });
    await firstRig.pedal(12, { hr: 120 });
    const rig = await firstRig.relaunch();

    rig.rides.continueInterruptedRide();

    expect(rig.getState().timeInZone2Sec).toBe(12);
  });
});
