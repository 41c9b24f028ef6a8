import {
  launchRideFixture,
  startFreeRide,
  startIntervalRide,
  STOPPED,
  type RideFixture,
} from '@/test/support/launchRideFixture';

const HOUR_MS = 60 * 60 * 1000;

describe('pauses', () => {
  it('stores the position and length of a pause, and no sample during it', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(4);

    fixture.rides.pause();
    await fixture.pedalSeconds(7);
    fixture.rides.resume();
    await fixture.pedalSeconds(2);

    expect(await fixture.endRide()).toMatchObject({
      session: { activeSec: 6, pausedSec: 7 },
      pauses: [{ atSec: 4, durationMs: 7000 }],
    });
  });

  it('keeps the partial second before a pause', async () => {
    const fixture = await startFreeRide();
    await fixture.clock.advance(600);

    fixture.rides.pause();
    await fixture.clock.advance(5000);
    fixture.rides.resume();
    await fixture.clock.advance(400);

    expect(fixture.getState().elapsedSec).toBe(1);
  });

  it('ends the ride at its last sample when End follows a pause', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(4);

    fixture.rides.pause();
    await fixture.pedalSeconds(30);

    const { session } = await fixture.endRide();
    expect(session.endedAt - session.startedAt).toBe(4000);
  });

  it('never resumes a manual pause by itself', async () => {
    const fixture = await startFreeRide();

    fixture.rides.pause();
    await fixture.pedalSeconds(5);

    expect(fixture.getState().status).toBe('paused');
  });
});

describe('auto-pause', () => {
  it.each([
    [9, 'active'],
    [10, 'autoPaused'],
  ])('after %i samples at 0 rpm a free ride is %s', async (sampleCount, expectedStatus) => {
    const fixture = await startFreeRide();

    await fixture.pedalSeconds(sampleCount, STOPPED);

    expect(fixture.getState().status).toBe(expectedStatus);
  });

  it('restarts the count at a missing sample', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(6, STOPPED);

    await fixture.clock.advance(3000);
    await fixture.pedalSeconds(9, STOPPED);

    expect(fixture.getState().status).toBe('active');
  });

  it('resumes at the first pedalled packet and counts its delta', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(15, STOPPED);

    fixture.sendPackets({ metersPerSec: 16 });

    expect(fixture.getState()).toMatchObject({ status: 'active', distanceM: 16 });
  });

  it('restarts the count on Resume', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(10, STOPPED);

    fixture.rides.resume();
    await fixture.pedalSeconds(9, STOPPED);

    expect(fixture.getState().status).toBe('active');
  });

  it('becomes a manual pause when the rider presses Pause', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(12, STOPPED);

    fixture.rides.pause();
    await fixture.pedalSeconds(2);

    expect(fixture.getState().status).toBe('paused');
  });

  it('does not apply to Zone 2 mode', async () => {
    const fixture = await launchRideFixture();
    fixture.rides.startRide({ mode: 'zone2' });

    await fixture.pedalSeconds(15, STOPPED);

    expect(fixture.getState().status).toBe('active');
  });

  it('does not apply to an interval workout', async () => {
    const fixture = await startIntervalRide();

    await fixture.pedalSeconds(15, STOPPED);

    expect(fixture.getState().status).toBe('active');
  });
});

describe('two hours without pedalling', () => {
  async function skipTime(fixture: RideFixture, durationMs: number) {
    fixture.clock.advanceWithoutTimers(durationMs);
    await fixture.clock.advance(0);
  }

  it('saves the ride up to its last pedalled second', async () => {
    const fixture = await launchRideFixture();
    fixture.rides.startRide({ mode: 'zone2' });
    await fixture.pedalSeconds(30);
    await fixture.pedalSeconds(20, STOPPED);

    await skipTime(fixture, 2 * HOUR_MS);

    expect((await fixture.getSavedRide()).samples).toHaveLength(30);
  });

  it('keeps the ride open until the two hours are over', async () => {
    const fixture = await startFreeRide();
    fixture.sendPackets();
    fixture.rides.pause();

    await skipTime(fixture, 2 * HOUR_MS - 1);

    expect(fixture.getState().status).toBe('paused');
  });

  it('includes the time in a pause', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(30);
    fixture.rides.pause();

    await skipTime(fixture, 2 * HOUR_MS);

    expect(fixture.getState().outcome?.kind).toBe('saved');
  });

  it('cuts the intervals at the last pedalled second', async () => {
    const fixture = await startIntervalRide({ rounds: 3, workSec: 3600, restSec: 60 });
    await fixture.pedalSeconds(30);
    await fixture.pedalSeconds(5, STOPPED);

    await skipTime(fixture, 2 * HOUR_MS);

    expect((await fixture.getSavedRide()).intervals).toMatchObject([{ durationSec: 30, endReason: 'end' }]);
  });

  it('discards a ride that has no pedalled second', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(20, STOPPED);

    await skipTime(fixture, 2 * HOUR_MS);

    expect([fixture.getState().outcome, await fixture.countRows('sessions')]).toEqual([
      { kind: 'discarded' },
      0,
    ]);
  });
});

describe('clocks', () => {
  it.each([HOUR_MS, -HOUR_MS])('ignores a wall clock change of %i ms with the app open', async (offsetMs) => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(5);

    fixture.clock.shiftWallClock(offsetMs);
    await fixture.pedalSeconds(5);

    const { session } = await fixture.endRide();
    expect([session.activeSec, session.endedAt - session.startedAt]).toEqual([10, 10_000]);
  });

  it('counts a device sleep in the background as ride time', async () => {
    const fixture = await startFreeRide();
    await fixture.pedalSeconds(5);

    fixture.platform.appState.setForeground(false);
    fixture.clock.shiftWallClock(40_000);
    fixture.platform.appState.setForeground(true);

    expect(fixture.getState().elapsedSec).toBe(45);
  });

  it('records and changes interval when only packets wake the app', async () => {
    const fixture = await startIntervalRide();
    fixture.platform.appState.setForeground(false);

    for (let second = 0; second < 25; second += 1) {
      fixture.clock.advanceWithoutTimers(1000);
      fixture.sendPackets();
    }

    expect(fixture.getState()).toMatchObject({ elapsedSec: 25, step: { kind: 'rest', round: 1 } });
  });

  it('sets startedAt to the end of Get ready', async () => {
    const fixture = await startIntervalRide();
    const expectedStartedAt = fixture.clock.getWallClockMs();

    await fixture.pedalSeconds(2);

    expect((await fixture.endRide()).session.startedAt).toBe(expectedStartedAt);
  });

  describe('a workout of 50 rounds', () => {
    const workout = { rounds: 50, workSec: 20, restSec: 10, warmupSec: 60, cooldownSec: 60 };
    const workoutSec = 60 + 50 * 30 + 60;

    it('ends on the exact second when every timer is late', async () => {
      const fixture = await startIntervalRide(workout);

      while (fixture.getState().status === 'active') {
        fixture.clock.advanceWithoutTimers(2713);
        await fixture.clock.advance(0);
      }

      const { session, intervals } = await fixture.getSavedRide();
      expect(session.activeSec).toBe(workoutSec);
      expect(intervals.map(({ durationSec }) => durationSec)).toEqual([
        60,
        ...Array(50).fill([20, 10]).flat(),
        60,
      ]);
    });

    it('ends on the exact millisecond when no timer fires', async () => {
      const fixture = await startIntervalRide(workout);

      const statuses = [workoutSec * 1000 - 1, 1].map((durationMs) => {
        fixture.clock.advanceWithoutTimers(durationMs);
        fixture.sendPackets();
        return fixture.getState().status;
      });

      expect(statuses).toEqual(['active', 'saving']);
    });
  });
});
