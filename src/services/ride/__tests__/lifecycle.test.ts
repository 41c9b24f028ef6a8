import { buildWorkout } from '@/test/support/buildWorkout';
import { launchRideFixture, startFreeRide, startIntervalRide } from '@/test/support/launchRideFixture';

describe('Start and End', () => {
  it('ignores a second Start', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(3);

    const isStarted = fixture.rides.startRide({ mode: 'zone2' });

    expect([isStarted, fixture.getState().mode, fixture.getState().elapsedSec]).toEqual([false, 'free', 3]);
  });

  it.each(['backUp', 'deleteAllData'] as const)('refuses Start during %s', async (action) => {
    const fixture = await launchRideFixture();
    const transferResult = fixture.app.transfer[action]();

    const isStarted = fixture.rides.startRide({ mode: 'free' });

    await transferResult;
    await fixture.platform.fileTransfer.removeAllFiles();
    expect([isStarted, fixture.getState().status]).toEqual([false, 'idle']);
  });

  it('saves a workout that finishes in the background with no timer', async () => {
    const fixture = await startIntervalRide({ rounds: 1 });
    fixture.platform.appState.setForeground(false);

    for (let second = 0; second < 30; second += 1) {
      fixture.clock.advanceWithoutTimers(1000);
      fixture.sendPackets();
    }

    expect((await fixture.getSavedRide()).session.activeSec).toBe(30);
  });

  it('saves one ride when End is pressed twice', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(3);

    fixture.rides.end();
    fixture.rides.end();

    expect(await fixture.countRows('sessions')).toBe(1);
  });

  it('keeps a ride when Discard follows End', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(3);

    fixture.rides.end();
    fixture.rides.discard();

    expect((await fixture.getSavedRide()).session.activeSec).toBe(3);
  });

  it('discards a ride that ends during Get ready', async () => {
    const fixture = await launchRideFixture();
    fixture.rides.startRide({ mode: 'interval', workout: buildWorkout() });
    await fixture.pedalSeconds(4);

    fixture.rides.end();

    expect([await fixture.countRows('sessions'), fixture.getState().outcome]).toEqual([
      0,
      { kind: 'discarded' },
    ]);
  });

  it('leaves no row of a discarded ride', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(10);

    fixture.rides.discard();

    const rowCounts = await Promise.all(
      (['sessions', 'samples', 'checkpoints'] as const).map(fixture.countRows),
    );
    expect(rowCounts).toEqual([0, 0, 0]);
  });

  it.each([
    [59, true],
    [60, false],
  ])('after %i s, whether End offers Discard is %s', async (durationSec, expected) => {
    const fixture = await startFreeRide();

    await fixture.pedalSeconds(durationSec);

    expect(fixture.getState().shouldOfferDiscard).toBe(expected);
  });

  it('saves the ride with health sync off when the setting is off', async () => {
    const fixture = await startFreeRide();
    await fixture.app.settings.update({ healthSync: false });
    await fixture.pedalSeconds(3);

    expect((await fixture.endRide()).session.healthSyncState).toBe('off');
  });

  it('announces a saved ride', async () => {
    const fixture = await startFreeRide();
    const listener = jest.fn();
    fixture.app.dataChanges.subscribe(listener);
    await fixture.pedalSeconds(3);

    await fixture.endRide();

    expect(listener).toHaveBeenCalledWith('sessions');
  });

  it('starts the next ride from a clean state', async () => {
    const fixture = await startIntervalRide();
    await fixture.pedalSeconds(25);
    await fixture.endRide();

    fixture.rides.startRide({ mode: 'free' });

    expect(fixture.getState()).toMatchObject({
      outcome: null,
      calories: 0,
      graphSamples: [],
      step: null,
      lastRound: null,
    });
  });
});
