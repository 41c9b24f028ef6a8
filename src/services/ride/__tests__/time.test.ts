import { launchRideRig, startFreeRide, STOPPED, type RideRig } from '@/test/support/launchRideRig';

const HOUR_MS = 60 * 60 * 1000;

describe('pauses', () => {
  it('stores the position and length of a pause, and no sample during it', async () => {
    const rig = await startFreeRide();
    await rig.pedal(4);

    rig.rides.pause();
    await rig.pedal(7);
    rig.rides.resume();
    await rig.pedal(2);

    expect(await rig.endRide()).toMatchObject({
      session: { activeSec: 6, pausedSec: 7 },
      pauses: [{ atSec: 4, durationMs: 7000 }],
    });
  });

  it('keeps the partial second before a pause', async () => {
    const rig = await startFreeRide();
    await rig.clock.advance(600);

    rig.rides.pause();
    await rig.clock.advance(5000);
    rig.rides.resume();
    await rig.clock.advance(400);

    expect(rig.getState().elapsedSec).toBe(1);
  });

  it('ends the ride at its last sample when End follows a pause', async () => {
    const rig = await startFreeRide();
    await rig.pedal(4);

    rig.rides.pause();
    await rig.pedal(30);

    const { session } = await rig.endRide();
    expect(session.endedAt - session.startedAt).toBe(4000);
  });

  it('never resumes a manual pause by itself', async () => {
    const rig = await startFreeRide();

    rig.rides.pause();
    await rig.pedal(5);

    expect(rig.getState().status).toBe('paused');
  });
});

describe('auto-pause', () => {
  it.each([
    [9, 'active'],
    [10, 'autoPaused'],
  ])('after %i samples at 0 rpm a free ride is %s', async (sampleCount, expectedStatus) => {
    const rig = await startFreeRide();

    await rig.pedal(sampleCount, STOPPED);

    expect(rig.getState().status).toBe(expectedStatus);
  });

  it('restarts the count at a missing sample', async () => {
    const rig = await startFreeRide();
    await rig.pedal(6, STOPPED);

    await rig.clock.advance(3000);
    await rig.pedal(9, STOPPED);

    expect(rig.getState().status).toBe('active');
  });

  it('resumes at the first pedalled packet and counts its delta', async () => {
    const rig = await startFreeRide();
    await rig.pedal(15, STOPPED);

    rig.sendPackets({ metersPerSec: 16 });

    expect(rig.getState()).toMatchObject({ status: 'active', distanceM: 16 });
  });

  it('becomes a manual pause when the rider presses Pause', async () => {
    const rig = await startFreeRide();
    await rig.pedal(12, STOPPED);

    rig.rides.pause();
    await rig.pedal(2);

    expect(rig.getState().status).toBe('paused');
  });

  it('does not apply to Zone 2 mode', async () => {
    const rig = await launchRideRig();
    rig.rides.startRide({ mode: 'zone2' });

    await rig.pedal(15, STOPPED);

    expect(rig.getState().status).toBe('active');
  });

  it('does not apply to an interval workout', async () => {
    const rig = await launchRideRig();
    await rig.startWorkout();

    await rig.pedal(15, STOPPED);

    expect(rig.getState().status).toBe('active');
  });
});

describe('two hours without pedalling', () => {
  async function skipTime(rig: RideRig, durationMs: number) {
    rig.clock.advanceWithoutTimers(durationMs);
    await rig.clock.advance(0);
  }

  it('saves the ride up to its last pedalled second', async () => {
    const rig = await launchRideRig();
    rig.rides.startRide({ mode: 'zone2' });
    await rig.pedal(30);
    await rig.pedal(20, STOPPED);

    await skipTime(rig, 2 * HOUR_MS);

    expect((await rig.getSavedRide()).samples).toHaveLength(30);
  });

  it('keeps the ride open until the two hours are over', async () => {
    const rig = await startFreeRide();
    rig.sendPackets();
    rig.rides.pause();

    await skipTime(rig, 2 * HOUR_MS - 1);

    expect(rig.getState().status).toBe('paused');
  });

  it('includes the time in a pause', async () => {
    const rig = await startFreeRide();
    await rig.pedal(30);
    rig.rides.pause();

    await skipTime(rig, 2 * HOUR_MS);

    expect(rig.getState().outcome?.kind).toBe('saved');
  });

  it('cuts the intervals at the last pedalled second', async () => {
    const rig = await launchRideRig();
    await rig.startWorkout({ rounds: 3, workSec: 3600, restSec: 60 });
    await rig.pedal(30);
    await rig.pedal(5, STOPPED);

    await skipTime(rig, 2 * HOUR_MS);

    expect((await rig.getSavedRide()).intervals).toMatchObject([{ durationSec: 30, endReason: 'end' }]);
  });

  it('discards a ride that has no pedalled second', async () => {
    const rig = await startFreeRide();
    await rig.pedal(20, STOPPED);

    await skipTime(rig, 2 * HOUR_MS);

    expect([rig.getState().outcome, await rig.countRows('sessions')]).toEqual([{ kind: 'discarded' }, 0]);
  });
});

describe('clocks', () => {
  it.each([HOUR_MS, -HOUR_MS])('ignores a wall clock change of %i ms with the app open', async (offsetMs) => {
    const rig = await startFreeRide();
    await rig.pedal(5);

    rig.clock.shiftWallClock(offsetMs);
    await rig.pedal(5);

    const { session } = await rig.endRide();
    expect([session.activeSec, session.endedAt - session.startedAt]).toEqual([10, 10_000]);
  });

  it('counts a device sleep in the background as ride time', async () => {
    const rig = await startFreeRide();
    await rig.pedal(5);

    rig.platform.appState.setForeground(false);
    rig.clock.shiftWallClock(40_000);
    rig.platform.appState.setForeground(true);

    expect(rig.getState().elapsedSec).toBe(45);
  });

  it('records and changes interval when only packets wake the app', async () => {
    const rig = await launchRideRig();
    await rig.startWorkout();
    rig.platform.appState.setForeground(false);

    for (let second = 0; second < 25; second += 1) {
      rig.clock.advanceWithoutTimers(1000);
      rig.sendPackets();
    }

    expect(rig.getState()).toMatchObject({ elapsedSec: 25, step: { kind: 'rest', round: 1 } });
  });

  it('sets startedAt to the end of Get ready', async () => {
    const rig = await launchRideRig();
    await rig.startWorkout();
    const expectedStartedAt = rig.clock.getWallClockMs();

    await rig.pedal(2);

    expect((await rig.endRide()).session.startedAt).toBe(expectedStartedAt);
  });

  describe('a workout of 50 rounds', () => {
    const workout = { rounds: 50, workSec: 20, restSec: 10, warmupSec: 60, cooldownSec: 60 };
    const workoutSec = 60 + 50 * 30 + 60;

    it('ends on the exact second when every timer is late', async () => {
      const rig = await launchRideRig();
      await rig.startWorkout(workout);

      while (rig.getState().status === 'active') {
        rig.clock.advanceWithoutTimers(2713);
        await rig.clock.advance(0);
      }

      const { session, intervals } = await rig.getSavedRide();
      expect(session.activeSec).toBe(workoutSec);
      expect(intervals.map(({ durationSec }) => durationSec)).toEqual([
        60,
        ...Array(50).fill([20, 10]).flat(),
        60,
      ]);
    });

    it('ends on the exact millisecond when no timer fires', async () => {
      const rig = await launchRideRig();
      await rig.startWorkout(workout);

      const statuses = [workoutSec * 1000 - 1, 1].map((durationMs) => {
        rig.clock.advanceWithoutTimers(durationMs);
        rig.sendPackets();
        return rig.getState().status;
      });

      expect(statuses).toEqual(['active', 'saving']);
    });
  });
});
