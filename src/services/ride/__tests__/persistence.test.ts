import { startFreeRide, startIntervalRide } from '@/test/support/launchRideFixture';

const DISK_FULL = new Error('database or disk is full');

describe('batched writes', () => {
  it('stores samples every 2 s', async () => {
    const fixture = await startFreeRide();
    const rowCounts = [];

    for (let second = 0; second < 5; second += 1) {
      await fixture.pedalSeconds(1);
      rowCounts.push(await fixture.countRows('samples'));
    }

    expect(rowCounts).toEqual([0, 2, 2, 4, 4]);
  });

  it('stores samples at a transition', async () => {
    const fixture = await startIntervalRide({ workSec: 5 });

    await fixture.pedalSeconds(5);

    expect(await fixture.countRows('samples')).toBe(5);
  });

  it('stores samples at a pause', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(3);

    fixture.rides.pause();

    expect(await fixture.countRows('samples')).toBe(3);
  });

  it('stores samples on a move to the background', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(3);

    fixture.platform.appState.setForeground(false);

    expect(await fixture.countRows('samples')).toBe(3);
  });

  it('stores the state of a paused ride', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(4);

    fixture.rides.pause();
    await fixture.clock.advance(0);

    expect(await fixture.platform.database.selectRows('SELECT state FROM sessions')).toEqual([
      { state: 'paused' },
    ]);
  });
});

describe('failed writes', () => {
  it('reports the failure and keeps recording', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(4);

    fixture.platform.database.writeError = DISK_FULL;
    await fixture.pedalSeconds(10);

    expect(fixture.getState()).toMatchObject({ hasWriteFailure: true, status: 'active', elapsedSec: 14 });
  });

  it.each([
    ['mid-ride', 4],
    ['from Start', 0],
  ])('stores every sample once the disk recovers from a failure %s', async (_, healthySec) => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(healthySec);
    fixture.platform.database.writeError = DISK_FULL;
    await fixture.pedalSeconds(10);

    fixture.platform.database.writeError = null;
    await fixture.pedalSeconds(2);

    expect([await fixture.countRows('samples'), fixture.getState().hasWriteFailure]).toEqual([
      healthySec + 12,
      false,
    ]);
  });

  it('retries during a pause', async () => {
    const fixture = await startFreeRide();
    fixture.platform.database.writeError = DISK_FULL;
    await fixture.pedalSeconds(5);
    fixture.rides.pause();
    await fixture.clock.advance(5000);

    fixture.platform.database.writeError = null;
    await fixture.clock.advance(2000);

    expect(await fixture.countRows('samples')).toBe(5);
  });

  describe('at End', () => {
    async function endOnFullDisk() {
      const fixture = await startFreeRide();
      await fixture.pedalSeconds(4);
      fixture.platform.database.writeError = DISK_FULL;
      await fixture.pedalSeconds(6);
      fixture.rides.end();
      await fixture.pedalSeconds(30);
      return fixture;
    }

    it('stays in saving, with the process kept alive', async () => {
      const fixture = await endOnFullDisk();

      expect(fixture.getState()).toMatchObject({ status: 'saving', hasWriteFailure: true, outcome: null });
      expect(fixture.platform.effects.notification?.text).toBe('Saving your ride');
    });

    it('saves the whole ride, and nothing after End, once the disk recovers', async () => {
      const fixture = await endOnFullDisk();

      fixture.platform.database.writeError = null;
      await fixture.clock.advance(2000);

      const { session, samples } = await fixture.getSavedRide();
      expect([session.calories, samples.length]).toEqual([10, 10]);
    });

    it('retries at once on request', async () => {
      const fixture = await endOnFullDisk();

      fixture.platform.database.writeError = null;
      fixture.rides.retryWrite();
      await fixture.clock.advance(0);

      expect(fixture.getState().outcome?.kind).toBe('saved');
    });
  });

  it('completes a Discard once the disk recovers', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(4);
    fixture.platform.database.writeError = DISK_FULL;
    fixture.rides.discard();
    await fixture.clock.advance(5000);

    fixture.platform.database.writeError = null;
    await fixture.clock.advance(2000);

    expect(await fixture.countRows('sessions')).toBe(0);
  });
});
