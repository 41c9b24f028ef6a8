import { buildWorkout, launchRideRig, STOPPED } from '@/test/support/launchRideRig';

async function startWorkout(overrides?: Parameters<typeof buildWorkout>[0]) {
  const rig = await launchRideRig();
  await rig.startWorkout(overrides);
  return rig;
}

function describeIntervals({ intervals }: { intervals: readonly { kind: string; durationSec: number }[] }) {
  return intervals.map(({ kind, durationSec }) => `${kind} ${durationSec}`);
}

describe('the plan', () => {
  it('counts Get ready down from 5', async () => {
    const rig = await launchRideRig();
    rig.rides.startRide({ mode: 'interval', workout: buildWorkout() });
    const counts = [];

    for (let second = 0; second <= 5; second += 1) {
      counts.push(rig.getState().getReadyCount);
      await rig.pedal(1);
    }

    expect(counts).toEqual([5, 4, 3, 2, 1, null]);
  });

  it('runs warm-up, every round with its rest, and cool-down, then finishes by itself', async () => {
    const rig = await startWorkout({ rounds: 2, warmupSec: 7, cooldownSec: 9 });

    await rig.pedal(80);

    const expected = ['warmup 7', 'work 20', 'rest 10', 'work 20', 'rest 10', 'cooldown 9'];
    expect(describeIntervals(await rig.getSavedRide())).toEqual(expected);
  });

  it('shows the step, its time left, its calories and what follows', async () => {
    const rig = await startWorkout();

    await rig.pedal(35);

    expect(rig.getState()).toMatchObject({
      step: { kind: 'work', round: 2 },
      nextStep: { kind: 'rest', round: 2 },
      stepRemainingSec: 15,
      stepCalories: 5,
      stepProgress: 0.25,
    });
  });

  it('shows the round just finished during its rest', async () => {
    const rig = await startWorkout();

    await rig.pedal(20, { watts: 480 });
    await rig.pedal(3, { watts: 50 });

    expect(rig.getState().lastRound).toMatchObject({ round: 1, avgWatts: 480, calories: 20 });
  });

  it('closes the current interval at End', async () => {
    const rig = await startWorkout();

    await rig.pedal(24);

    expect(describeIntervals(await rig.endRide())).toEqual(['work 20', 'rest 4']);
  });

  it('stores no interval that has no sample', async () => {
    const rig = await startWorkout();

    await rig.pedal(20);

    expect(describeIntervals(await rig.endRide())).toEqual(['work 20']);
  });
});

describe('Skip', () => {
  it('counts 3, 2, 1 before it takes effect', async () => {
    const rig = await startWorkout();
    await rig.pedal(5);
    const progress = [];

    rig.rides.requestSkip();
    for (let second = 0; second <= 3; second += 1) {
      progress.push([rig.getState().skipCount, rig.getState().step?.kind]);
      await rig.pedal(1);
    }

    expect(progress).toEqual([
      [3, 'work'],
      [2, 'work'],
      [1, 'work'],
      [null, 'rest'],
    ]);
  });

  it('does not restart its count on a second press', async () => {
    const rig = await startWorkout();
    rig.rides.requestSkip();
    await rig.pedal(1);

    rig.rides.requestSkip();

    expect(rig.getState().skipCount).toBe(2);
  });

  it.each(['cancelSkip', 'pause'] as const)('is cancelled by %s', async (control) => {
    const rig = await startWorkout();
    rig.rides.requestSkip();
    await rig.pedal(2);

    rig.rides[control]();
    await rig.pedal(3);

    expect(rig.getState()).toMatchObject({ skipCount: null, step: { kind: 'work' } });
  });

  it('never skips the next step when the current one ends during the count', async () => {
    const rig = await startWorkout({ workCalorieGoal: 6 });
    await rig.pedal(5);

    rig.rides.requestSkip();
    await rig.pedal(5);

    expect(rig.getState().step).toMatchObject({ kind: 'rest', round: 1 });
  });

  it('acts at once while paused, and the ride stays paused', async () => {
    const rig = await startWorkout();
    await rig.pedal(5);
    rig.rides.pause();

    rig.rides.requestSkip();

    expect(rig.getState()).toMatchObject({ status: 'paused', step: { kind: 'rest' }, stepRemainingSec: 10 });
  });

  it('finishes the workout on its last step', async () => {
    const rig = await startWorkout({ rounds: 1, restSec: 0 });
    await rig.pedal(8);

    rig.rides.skipNow();

    expect((await rig.getSavedRide()).intervals).toMatchObject([{ durationSec: 8, endReason: 'skip' }]);
  });

  it('does nothing in a free ride', async () => {
    const rig = await launchRideRig();
    rig.rides.startRide({ mode: 'free' });

    rig.rides.requestSkip();
    await rig.pedal(5);

    expect([rig.getState().status, rig.cues]).toEqual(['active', []]);
  });
});

describe('calorie goals', () => {
  it('ends work at the first sample that reaches the goal', async () => {
    const rig = await startWorkout({ rounds: 1, workCalorieGoal: 7 });

    await rig.pedal(20, { caloriesPerSec: 2 });

    expect((await rig.getSavedRide()).intervals[0]).toMatchObject({ durationSec: 4, endReason: 'goal' });
  });

  it('ends work at the time limit when the goal is missed', async () => {
    const rig = await startWorkout({ rounds: 1, workCalorieGoal: 50 });

    await rig.pedal(30);

    expect((await rig.getSavedRide()).intervals[0]).toMatchObject({ durationSec: 20, endReason: 'time' });
  });

  it('counts a goal reached on the last second as made', async () => {
    const rig = await startWorkout({ rounds: 1, workCalorieGoal: 20 });

    await rig.pedal(30);

    expect((await rig.getSavedRide()).intervals[0].endReason).toBe('goal');
  });

  it('counts calories down', async () => {
    const rig = await startWorkout({ workCalorieGoal: 12 });

    await rig.pedal(3);

    expect(rig.getState()).toMatchObject({ caloriesToGo: 9, stepProgress: 0.25, stepRemainingSec: 17 });
  });

  it('counts only the share of a dropout that fell inside the work interval', async () => {
    const rig = await startWorkout({ warmupSec: 30, workSec: 600, workCalorieGoal: 20 });
    await rig.pedal(2);

    rig.bike.setAvailable(false);
    await rig.pedal(29);
    rig.bike.setAvailable(true);
    await rig.pedal(4);

    expect(rig.getState()).toMatchObject({ calories: 35, caloriesToGo: 16 });
  });

  it('counts the calories between the last sample and a skip toward the next step', async () => {
    const rig = await startWorkout({ warmupSec: 30, workCalorieGoal: 12 });
    await rig.pedal(2);
    rig.sendPackets({ caloriesPerSec: 1 });

    rig.rides.skipNow();

    expect(rig.getState().caloriesToGo).toBe(11);
  });

  describe('every minute on the minute', () => {
    const emom = { rounds: 2, workSec: 60, restSec: 0, workCalorieGoal: 12, isRoundDurationFixed: true };

    it('rests for the unused work time, and not at all after a missed round', async () => {
      const rig = await startWorkout(emom);

      await rig.pedal(60);
      await rig.pedal(60, STOPPED);

      expect(describeIntervals(await rig.getSavedRide())).toEqual(['work 12', 'rest 48', 'work 60']);
    });

    it('adds skipped work time to the rest', async () => {
      const rig = await startWorkout({ ...emom, restSec: 15 });
      await rig.pedal(5);

      rig.rides.skipNow();

      expect(rig.getState().step).toEqual({ kind: 'rest', round: 1, durationSec: 70 });
    });
  });
});

describe('the watt target', () => {
  it.each([
    [284, 'below'],
    [300, 'in'],
    [316, 'above'],
  ])('places %i W %s a target of 300 W', async (watts, expectedPosition) => {
    const rig = await startWorkout({ targetWatts: 300 });

    rig.sendPackets({ watts });

    expect(rig.getState().targetPosition).toBe(expectedPosition);
  });

  it('does not apply during a rest', async () => {
    const rig = await startWorkout({ targetWatts: 300 });

    await rig.pedal(22);

    expect(rig.getState().targetPosition).toBeNull();
  });
});

describe('racing the best attempt', () => {
  async function startSecondAttempt() {
    const rig = await startWorkout({ rounds: 2 });
    await rig.pedal(30, { caloriesPerSec: 1 });
    await rig.pedal(30, { caloriesPerSec: 2 });
    await rig.startWorkout({ rounds: 2 });
    return rig;
  }

  it('has no race on a first attempt', async () => {
    const rig = await startWorkout();

    await rig.pedal(5);

    expect(rig.getState()).toMatchObject({ bestScore: null, caloriesAheadOfBest: null });
  });

  it('shows the score to beat', async () => {
    const rig = await startSecondAttempt();

    expect(rig.getState().bestScore).toMatchObject({ kind: 'calories', value: 60 });
  });

  it('compares with the same point of the same round', async () => {
    const rig = await startSecondAttempt();

    await rig.pedal(30, { caloriesPerSec: 3 });
    await rig.pedal(4, { caloriesPerSec: 1 });

    expect(rig.getState().caloriesAheadOfBest).toBe(-4);
  });

  it("keeps a round's final lead during its rest", async () => {
    const rig = await startSecondAttempt();

    await rig.pedal(25, { caloriesPerSec: 2 });

    expect(rig.getState().caloriesAheadOfBest).toBe(20);
  });

  it('projects the score of a one-round test', async () => {
    const rig = await startWorkout({ rounds: 1, workSec: 600 });

    await rig.pedal(10);

    expect(rig.getState().projectedScore).toMatchObject({ kind: 'calories', value: 600 });
  });
});
