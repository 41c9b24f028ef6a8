import { SCRIPTED_BIKE } from '@/dev/replay/scriptedDevices';
import {
  launchRideFixture,
  startFreeRide,
  startIntervalRide,
  STOPPED,
} from '@/test/support/launchRideFixture';

const MINUTE_MS = 60_000;

/** Kills the app 6 s into the second work interval. */
async function interruptWorkout(awayMs = MINUTE_MS, overrides = {}) {
  const fixture = await startIntervalRide(overrides);
  await fixture.pedalSeconds(36);
  return fixture.relaunchApp(awayMs);
}

describe('an interrupted ride', () => {
  it('is described at the next launch', async () => {
    const fixture = await interruptWorkout();

    expect(fixture.getState().interruptedRide).toMatchObject({
      workoutName: 'Friday Finisher',
      activeSec: 36,
      calories: 36,
      distanceM: 360,
    });
  });

  it('is offered when it was paused', async () => {
    const firstFixture = await startFreeRide();
    await firstFixture.pedalSeconds(5);
    firstFixture.rides.pause();

    const fixture = await firstFixture.relaunchApp();

    expect(fixture.getState().interruptedRide?.activeSec).toBe(5);
  });

  it('leaves nothing behind when it had no sample', async () => {
    const firstFixture = await startIntervalRide();

    const fixture = await firstFixture.relaunchApp();

    expect([fixture.getState().interruptedRide, await fixture.countRows('sessions')]).toEqual([null, 0]);
  });

  it('is never the ride in progress', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(5);

    await fixture.rides.loadInterruptedRide();

    expect(fixture.getState().interruptedRide).toBeNull();
  });

  it('is followed by an older one that was never answered', async () => {
    const secondFixture = await interruptWorkout();
    secondFixture.rides.startRide({ mode: 'zone2' });
    await secondFixture.pedalSeconds(4);
    const fixture = await secondFixture.relaunchApp();

    await fixture.rides.discardInterruptedRide();

    expect(fixture.getState().interruptedRide?.mode).toBe('interval');
  });
});

describe('an unanswered interrupted ride', () => {
  it('is offered again at the launch after another ride', async () => {
    const secondFixture = await interruptWorkout();
    secondFixture.rides.startRide({ mode: 'free' });
    await secondFixture.pedalSeconds(4);
    await secondFixture.endRide();

    const fixture = await secondFixture.relaunchApp();

    expect(fixture.getState().interruptedRide).toMatchObject({ mode: 'interval', activeSec: 36 });
  });

  it('is not offered during another ride', async () => {
    const fixture = await interruptWorkout(29 * MINUTE_MS);
    fixture.rides.startRide({ mode: 'free' });
    await fixture.pedalSeconds(61);

    fixture.platform.appState.setForeground(true);

    expect(fixture.getState().interruptedRide).toBeNull();
  });

  it('stops offering Continue ride on a return to the foreground after 30 minutes', async () => {
    const fixture = await interruptWorkout();
    fixture.platform.appState.setForeground(false);
    fixture.clock.shiftWallClock(29 * MINUTE_MS);

    fixture.platform.appState.setForeground(true);

    expect(fixture.getState().interruptedRide?.canContinue).toBe(false);
  });

  it('cannot be continued once 30 minutes have passed in the foreground', async () => {
    const fixture = await interruptWorkout();

    fixture.clock.advanceWithoutTimers(29 * MINUTE_MS);

    expect(fixture.rides.continueInterruptedRide()).toBe(false);
  });

  it('is withdrawn by Delete all data', async () => {
    const fixture = await interruptWorkout();

    await fixture.app.transfer.deleteAllData();

    expect(await fixture.rides.saveInterruptedRide()).toBeNull();
  });
});

describe('Resume summary', () => {
  it('closes the open interval at the last stored sample', async () => {
    const fixture = await interruptWorkout();

    const { intervals } = await fixture.getSavedRide(await fixture.rides.saveInterruptedRide());

    expect(intervals.map(({ durationSec }) => durationSec)).toEqual([20, 10, 6]);
  });

  it('saves once on a double tap', async () => {
    const fixture = await interruptWorkout();

    const sessionIds = await Promise.all([
      fixture.rides.saveInterruptedRide(),
      fixture.rides.saveInterruptedRide(),
    ]);

    expect(sessionIds).toEqual([expect.any(String), null]);
  });

  it('keeps the offer when the write fails', async () => {
    const fixture = await interruptWorkout();
    fixture.platform.database.writeError = new Error('database or disk is full');

    await expect(fixture.rides.saveInterruptedRide()).rejects.toThrow('disk is full');

    expect(fixture.getState().interruptedRide?.activeSec).toBe(36);
  });
});

describe('Discard', () => {
  it('removes the ride and its samples', async () => {
    const fixture = await interruptWorkout();

    await fixture.rides.discardInterruptedRide();

    expect([await fixture.countRows('sessions'), await fixture.countRows('samples')]).toEqual([0, 0]);
  });
});

describe('Continue ride', () => {
  it.each([
    [30 * MINUTE_MS - 1, true],
    [30 * MINUTE_MS, false],
  ])('after %i ms away, whether it succeeds is %s', async (awayMs, expected) => {
    const fixture = await interruptWorkout(awayMs);

    expect(fixture.rides.continueInterruptedRide()).toBe(expected);
  });

  it('reopens the ride paused, at the same interval and totals', async () => {
    const fixture = await interruptWorkout();

    fixture.rides.continueInterruptedRide();

    expect(fixture.getState()).toMatchObject({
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
    const fixture = await interruptWorkout(MINUTE_MS);
    fixture.rides.continueInterruptedRide();
    await fixture.pedalSeconds(5, STOPPED);

    fixture.rides.resume();
    await fixture.pedalSeconds(2);

    expect((await fixture.endRide()).pauses).toEqual([{ atSec: 36, durationMs: MINUTE_MS + 5000 }]);
  });

  it('keeps the pauses from before the interruption', async () => {
    const firstFixture = await startFreeRide();
    await firstFixture.pedalSeconds(2);
    firstFixture.rides.pause();
    await firstFixture.pedalSeconds(3);
    firstFixture.rides.resume();
    await firstFixture.pedalSeconds(2);
    const fixture = await firstFixture.relaunchApp(MINUTE_MS);

    fixture.rides.continueInterruptedRide();
    fixture.rides.resume();
    await fixture.pedalSeconds(2);

    expect((await fixture.endRide()).pauses).toEqual([
      { atSec: 2, durationMs: 3000 },
      { atSec: 4, durationMs: MINUTE_MS },
    ]);
  });

  it('reports a bike that is still connecting as lost', async () => {
    const fixture = await interruptWorkout();
    fixture.bike.connectDelayMs = 5000;
    void fixture.app.devices.connect(SCRIPTED_BIKE);

    fixture.rides.continueInterruptedRide();

    expect(fixture.getState().isBikeLost).toBe(true);
  });

  it('is not offered for a workout that was killed after its last step', async () => {
    const firstFixture = await startIntervalRide({ rounds: 1 });
    jest
      .spyOn(firstFixture.app.sessionRepository, 'saveFinishedSession')
      .mockRejectedValue(new Error('disk I/O error'));
    await firstFixture.pedalSeconds(30);

    const fixture = await firstFixture.relaunchApp();

    expect(fixture.getState().interruptedRide).toMatchObject({ activeSec: 30, canContinue: false });
  });

  it('takes new counter baselines', async () => {
    const fixture = await interruptWorkout();
    fixture.counters.totalDistanceM = 5000;
    fixture.sendPackets();

    fixture.rides.continueInterruptedRide();
    fixture.rides.resume();
    await fixture.pedalSeconds(54);

    expect((await fixture.getSavedRide()).session).toMatchObject({ activeSec: 90, distanceM: 900 });
  });

  it("keeps the workout's audio switch", async () => {
    const fixture = await interruptWorkout(MINUTE_MS, { audioCues: false });

    fixture.rides.continueInterruptedRide();
    fixture.rides.resume();
    await fixture.pedalSeconds(20);

    expect([fixture.cues.length, fixture.platform.effects.playedCues]).toEqual([4, []]);
  });

  it('keeps the time in zone', async () => {
    const firstFixture = await launchRideFixture();
    firstFixture.rides.startRide({ mode: 'zone2' });
    await firstFixture.pedalSeconds(12, { hr: 120 });
    const fixture = await firstFixture.relaunchApp();

    fixture.rides.continueInterruptedRide();

    expect(fixture.getState().timeInZone2Sec).toBe(12);
  });
});
