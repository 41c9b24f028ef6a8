import { startIntervalRide } from '@/test/support/launchRideFixture';

describe('the watt target', () => {
  it.each([
    [284, 'below'],
    [300, 'in'],
    [316, 'above'],
  ])('places %i W %s a target of 300 W', async (watts, expectedPosition) => {
    const fixture = await startIntervalRide({ targetWatts: 300 });

    fixture.sendPackets({ watts });

    expect(fixture.getState().targetPosition).toBe(expectedPosition);
  });

  it('does not apply during a rest', async () => {
    const fixture = await startIntervalRide({ targetWatts: 300 });

    await fixture.pedalSeconds(22);

    expect(fixture.getState().targetPosition).toBeNull();
  });
});

describe('racing the best attempt', () => {
  async function startSecondAttempt() {
    const fixture = await startIntervalRide({ rounds: 2 });
    await fixture.pedalSeconds(30, { caloriesPerSec: 1 });
    await fixture.pedalSeconds(30, { caloriesPerSec: 2 });
    await fixture.startWorkout({ rounds: 2 });
    return fixture;
  }

  it('has no race on a first attempt', async () => {
    const fixture = await startIntervalRide();

    await fixture.pedalSeconds(5);

    expect(fixture.getState()).toMatchObject({ bestScore: null, caloriesAheadOfBest: null });
  });

  it('shows the score to beat', async () => {
    const fixture = await startSecondAttempt();

    expect(fixture.getState().bestScore).toMatchObject({ kind: 'calories', value: 60 });
  });

  it('compares with the same point of the same round', async () => {
    const fixture = await startSecondAttempt();

    await fixture.pedalSeconds(30, { caloriesPerSec: 3 });
    await fixture.pedalSeconds(4, { caloriesPerSec: 1 });

    expect(fixture.getState().caloriesAheadOfBest).toBe(-4);
  });

  it("keeps a round's final lead during its rest", async () => {
    const fixture = await startSecondAttempt();

    await fixture.pedalSeconds(25, { caloriesPerSec: 2 });

    expect(fixture.getState().caloriesAheadOfBest).toBe(20);
  });

  it('projects the score of a one-round test', async () => {
    const fixture = await startIntervalRide({ rounds: 1, workSec: 600 });

    await fixture.pedalSeconds(10);

    expect(fixture.getState().projectedScore).toMatchObject({ kind: 'calories', value: 600 });
  });
});
