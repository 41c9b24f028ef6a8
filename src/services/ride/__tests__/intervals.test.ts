import { buildWorkout } from '@/test/support/buildWorkout';
import { launchRideFixture, startIntervalRide, STOPPED } from '@/test/support/launchRideFixture';

function describeIntervals({ intervals }: { intervals: readonly { kind: string; durationSec: number }[] }) {
  return intervals.map(({ kind, durationSec }) => `${kind} ${durationSec}`);
}

describe('the plan', () => {
  it('counts Get ready down from 5', async () => {
    const fixture = await launchRideFixture();
    fixture.rides.startRide({ mode: 'interval', workout: buildWorkout() });
    const counts = [];

    for (let second = 0; second <= 5; second += 1) {
      counts.push(fixture.getState().getReadyCount);
      await fixture.pedalSeconds(1);
    }

    expect(counts).toEqual([5, 4, 3, 2, 1, null]);
  });

  it('runs warm-up, every round with its rest, and cool-down, then finishes by itself', async () => {
    const fixture = await startIntervalRide({ rounds: 2, warmupSec: 7, cooldownSec: 9 });

    await fixture.pedalSeconds(80);

    const expected = ['warmup 7', 'work 20', 'rest 10', 'work 20', 'rest 10', 'cooldown 9'];
    expect(describeIntervals(await fixture.getSavedRide())).toEqual(expected);
  });

  it('shows the step, its time left, its calories and what follows', async () => {
    const fixture = await startIntervalRide();

    await fixture.pedalSeconds(35);

    expect(fixture.getState()).toMatchObject({
      step: { kind: 'work', round: 2 },
      nextStep: { kind: 'rest', round: 2 },
      stepRemainingSec: 15,
      stepCalories: 5,
      stepProgress: 0.25,
    });
  });

  it('shows the round just finished during its rest', async () => {
    const fixture = await startIntervalRide();

    await fixture.pedalSeconds(20, { watts: 480 });
    await fixture.pedalSeconds(3, { watts: 50 });

    expect(fixture.getState().lastRound).toMatchObject({ round: 1, avgWatts: 480, calories: 20 });
  });

  it('closes the current interval at End', async () => {
    const fixture = await startIntervalRide();

    await fixture.pedalSeconds(24);

    expect(describeIntervals(await fixture.endRide())).toEqual(['work 20', 'rest 4']);
  });

  it('stores no interval that has no sample', async () => {
    const fixture = await startIntervalRide();

    await fixture.pedalSeconds(20);

    expect(describeIntervals(await fixture.endRide())).toEqual(['work 20']);
  });
});

describe('Skip', () => {
  it('counts 3, 2, 1 before it takes effect', async () => {
    const fixture = await startIntervalRide();
    await fixture.pedalSeconds(5);
    const progress = [];

    fixture.rides.requestSkip();
    for (let second = 0; second <= 3; second += 1) {
      progress.push([fixture.getState().skipCount, fixture.getState().step?.kind]);
      await fixture.pedalSeconds(1);
    }

    expect(progress).toEqual([
      [3, 'work'],
      [2, 'work'],
      [1, 'work'],
      [null, 'rest'],
    ]);
  });

  it('does not restart its count on a second press', async () => {
    const fixture = await startIntervalRide();
    fixture.rides.requestSkip();
    await fixture.pedalSeconds(1);

    fixture.rides.requestSkip();

    expect(fixture.getState().skipCount).toBe(2);
  });

  it('is ignored in the last 3 s of a step', async () => {
    const fixture = await startIntervalRide();
    await fixture.pedalSeconds(18);

    fixture.rides.requestSkip();

    expect(fixture.getState()).toMatchObject({ skipCount: null, countdownCount: 2 });
  });

  it.each(['cancelSkip', 'pause'] as const)('is cancelled by %s', async (control) => {
    const fixture = await startIntervalRide();
    fixture.rides.requestSkip();
    await fixture.pedalSeconds(2);

    fixture.rides[control]();
    await fixture.pedalSeconds(3);

    expect(fixture.getState()).toMatchObject({ skipCount: null, step: { kind: 'work' } });
  });

  it('never skips the next step when the current one ends during the count', async () => {
    const fixture = await startIntervalRide({ workCalorieGoal: 6 });
    await fixture.pedalSeconds(5);

    fixture.rides.requestSkip();
    await fixture.pedalSeconds(5);

    expect(fixture.getState().step).toMatchObject({ kind: 'rest', round: 1 });
  });

  it('acts at once while paused, and the ride stays paused', async () => {
    const fixture = await startIntervalRide();
    await fixture.pedalSeconds(5);
    fixture.rides.pause();

    fixture.rides.requestSkip();

    expect(fixture.getState()).toMatchObject({
      status: 'paused',
      step: { kind: 'rest' },
      stepRemainingSec: 10,
    });
  });

  it('finishes the workout on its last step', async () => {
    const fixture = await startIntervalRide({ rounds: 1, restSec: 0 });
    await fixture.pedalSeconds(8);

    fixture.rides.skipNow();

    expect((await fixture.getSavedRide()).intervals).toMatchObject([{ durationSec: 8, endReason: 'skip' }]);
  });

  it('does nothing in a free ride', async () => {
    const fixture = await launchRideFixture();
    fixture.rides.startRide({ mode: 'free' });

    fixture.rides.requestSkip();
    await fixture.pedalSeconds(5);

    expect([fixture.getState().status, fixture.cues]).toEqual(['active', []]);
  });
});

describe('calorie goals', () => {
  it('ends work at the first sample that reaches the goal', async () => {
    const fixture = await startIntervalRide({ rounds: 1, workCalorieGoal: 7 });

    await fixture.pedalSeconds(20, { caloriesPerSec: 2 });

    expect((await fixture.getSavedRide()).intervals[0]).toMatchObject({ durationSec: 4, endReason: 'goal' });
  });

  it('ends work at the time limit when the goal is missed', async () => {
    const fixture = await startIntervalRide({ rounds: 1, workCalorieGoal: 50 });

    await fixture.pedalSeconds(30);

    expect((await fixture.getSavedRide()).intervals[0]).toMatchObject({ durationSec: 20, endReason: 'time' });
  });

  it('counts a goal reached on the last second as made', async () => {
    const fixture = await startIntervalRide({ rounds: 1, workCalorieGoal: 20 });

    await fixture.pedalSeconds(30);

    expect((await fixture.getSavedRide()).intervals[0].endReason).toBe('goal');
  });

  it('counts calories down', async () => {
    const fixture = await startIntervalRide({ workCalorieGoal: 12 });

    await fixture.pedalSeconds(3);

    expect(fixture.getState()).toMatchObject({ caloriesToGo: 9, stepProgress: 0.25, stepRemainingSec: 17 });
  });

  it('counts only the share of a dropout that fell inside the work interval', async () => {
    const fixture = await startIntervalRide({ warmupSec: 30, workSec: 600, workCalorieGoal: 20 });
    await fixture.pedalSeconds(2);

    fixture.bike.setAvailable(false);
    await fixture.pedalSeconds(29);
    fixture.bike.setAvailable(true);
    await fixture.pedalSeconds(4);

    expect(fixture.getState()).toMatchObject({ calories: 35, caloriesToGo: 16 });
  });

  it('counts the calories between the last sample and a skip toward the next step', async () => {
    const fixture = await startIntervalRide({ warmupSec: 30, workCalorieGoal: 12 });
    await fixture.pedalSeconds(2);
    fixture.sendPackets({ caloriesPerSec: 1 });

    fixture.rides.skipNow();

    expect(fixture.getState().caloriesToGo).toBe(11);
  });

  describe('every minute on the minute', () => {
    const emom = { rounds: 2, workSec: 60, restSec: 0, workCalorieGoal: 12, isRoundDurationFixed: true };

    it('rests for the unused work time, and not at all after a missed round', async () => {
      const fixture = await startIntervalRide(emom);

      await fixture.pedalSeconds(60);
      await fixture.pedalSeconds(60, STOPPED);

      expect(describeIntervals(await fixture.getSavedRide())).toEqual(['work 12', 'rest 48', 'work 60']);
    });

    it('adds skipped work time to the rest', async () => {
      const fixture = await startIntervalRide({ ...emom, restSec: 15 });
      await fixture.pedalSeconds(5);

      fixture.rides.skipNow();

      expect(fixture.getState().step).toEqual({ kind: 'rest', round: 1, durationSec: 70 });
    });
  });
});
