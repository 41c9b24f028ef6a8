import { launchRideRig, startFreeRide } from '@/test/support/launchRideRig';

const DISK_FULL = new Error('database or disk is full');

describe('batched writes', () => {
  it('stores samples every 2 s', async () => {
    const rig = await startFreeRide();
    const rowCounts = [];

    for (let second = 0; second < 5; second += 1) {
      await rig.pedal(1);
      rowCounts.push(await rig.countRows('samples'));
    }

    expect(rowCounts).toEqual([0, 2, 2, 4, 4]);
  });

  it('stores samples at a transition', async () => {
    const rig = await launchRideRig();
    await rig.startWorkout({ workSec: 5 });

    await rig.pedal(5);

    expect(await rig.countRows('samples')).toBe(5);
  });

  it('stores samples at a pause', async () => {
    const rig = await startFreeRide();
    await rig.pedal(3);

    rig.rides.pause();

    expect(await rig.countRows('samples')).toBe(3);
  });

  it('stores samples on a move to the background', async () => {
    const rig = await startFreeRide();
    await rig.pedal(3);

    rig.platform.appState.setForeground(false);

    expect(await rig.countRows('samples')).toBe(3);
  });

  it('stores the state of a paused ride', async () => {
    const rig = await startFreeRide();
    await rig.pedal(4);

    rig.rides.pause();
    await rig.clock.advance(0);

    expect(await rig.platform.database.selectRows('SELECT state FROM sessions')).toEqual([
      { state: 'paused' },
    ]);
  });
});

describe('failed writes', () => {
  it('reports the failure and keeps recording', async () => {
    const rig = await startFreeRide();
    await rig.pedal(4);

    rig.platform.database.writeError = DISK_FULL;
    await rig.pedal(10);

    expect(rig.getState()).toMatchObject({ hasWriteFailure: true, status: 'active', elapsedSec: 14 });
  });

  it.each([
    ['mid-ride', 4],
    ['from Start', 0],
  ])('stores every sample once the disk recovers from a failure %s', async (_, healthySec) => {
    const rig = await startFreeRide();
    await rig.pedal(healthySec);
    rig.platform.database.writeError = DISK_FULL;
    await rig.pedal(10);

    rig.platform.database.writeError = null;
    await rig.pedal(2);

    expect([await rig.countRows('samples'), rig.getState().hasWriteFailure]).toEqual([
      healthySec + 12,
      false,
    ]);
  });

  it('retries during a pause', async () => {
    const rig = await startFreeRide();
    rig.platform.database.writeError = DISK_FULL;
    await rig.pedal(5);
    rig.rides.pause();
    await rig.clock.advance(5000);

    rig.platform.database.writeError = null;
    await rig.clock.advance(2000);

    expect(await rig.countRows('samples')).toBe(5);
  });

  describe('at End', () => {
    async function endOnFullDisk() {
      const rig = await startFreeRide();
      await rig.pedal(4);
      rig.platform.database.writeError = DISK_FULL;
      await rig.pedal(6);
      rig.rides.end();
      await rig.pedal(30);
      return rig;
    }

    it('stays in saving, with the process kept alive', async () => {
      const rig = await endOnFullDisk();

      expect(rig.getState()).toMatchObject({ status: 'saving', hasWriteFailure: true, outcome: null });
      expect(rig.platform.effects.notification?.text).toBe('Saving your ride');
    });

    it('saves the whole ride, and nothing after End, once the disk recovers', async () => {
      const rig = await endOnFullDisk();

      rig.platform.database.writeError = null;
      await rig.clock.advance(2000);

      const { session, samples } = await rig.getSavedRide();
      expect([session.calories, samples.length]).toEqual([10, 10]);
    });

    it('retries at once on request', async () => {
      const rig = await endOnFullDisk();

      rig.platform.database.writeError = null;
      rig.rides.retryWrite();
      await rig.clock.advance(0);

      expect(rig.getState().outcome?.kind).toBe('saved');
    });
  });

  it('completes a Discard once the disk recovers', async () => {
    const rig = await startFreeRide();
    await rig.pedal(4);
    rig.platform.database.writeError = DISK_FULL;
    rig.rides.discard();
    await rig.clock.advance(5000);

    rig.platform.database.writeError = null;
    await rig.clock.advance(2000);

    expect(await rig.countRows('sessions')).toBe(0);
  });
});
