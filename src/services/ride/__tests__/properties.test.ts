import fc from 'fast-check';

import { getSum } from '@/src/domain/statistics';
import { launchRideFixture, STOPPED, type RideFixture } from '@/test/support/launchRideFixture';

type Action = (fixture: RideFixture) => unknown;

const RUN_OPTIONS = { numRuns: 30 };

const workoutArbitrary = fc.record({
  rounds: fc.integer({ min: 1, max: 6 }),
  workSec: fc.integer({ min: 5, max: 20 }),
  restSec: fc.integer({ min: 0, max: 8 }),
  warmupSec: fc.integer({ min: 0, max: 8 }),
  cooldownSec: fc.integer({ min: 0, max: 8 }),
  workCalorieGoal: fc.option(fc.integer({ min: 1, max: 15 })),
  isRoundDurationFixed: fc.boolean(),
});

const garbageArbitrary = fc.oneof(
  fc.uint8Array({ maxLength: 40 }),
  fc.uint8Array({ maxLength: 30, size: 'max' }).map((fields) => Uint8Array.of(0xde, 0x0b, ...fields)),
);

const actionArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.integer({ min: 1, max: 6 }).map(
      (durationSec): Action =>
        (fixture) =>
          fixture.pedalSeconds(durationSec, { hr: 140 }),
    ),
  },
  fc.integer({ min: 1, max: 12 }).map(
    (durationSec): Action =>
      (fixture) =>
        fixture.pedalSeconds(durationSec, STOPPED),
  ),
  fc.integer({ min: 1, max: 7000 }).map(
    (durationMs): Action =>
      (fixture) =>
        fixture.clock.advanceWithoutTimers(durationMs),
  ),
  garbageArbitrary.map(
    (packet): Action =>
      (fixture) =>
        fixture.bike.notify(packet),
  ),
  garbageArbitrary.map(
    (packet): Action =>
      (fixture) =>
        fixture.strap.notify(packet),
  ),
  fc.nat(60_000).map(
    (value): Action =>
      (fixture) =>
        Object.assign(fixture.counters, { totalDistanceM: value, totalCalories: value % 100 }),
  ),
  fc.boolean().map(
    (isAvailable): Action =>
      (fixture) =>
        fixture.bike.setAvailable(isAvailable),
  ),
  {
    weight: 2,
    arbitrary: fc
      .constantFrom(...(['pause', 'resume', 'resume', 'requestSkip', 'cancelSkip', 'skipNow'] as const))
      .map(
        (control): Action =>
          (fixture) =>
            fixture.rides[control](),
      ),
  },
);

const actionsArbitrary = fc.array(actionArbitrary, { minLength: 10, maxLength: 40, size: 'max' });

/** Rides a workout, or a free ride when `workout` is null, through `actions`. */
async function runRide(
  workout: Parameters<RideFixture['startWorkout']>[0] | null,
  actions: readonly Action[],
) {
  const fixture = await launchRideFixture();
  if (workout) await fixture.startWorkout(workout);
  else fixture.rides.startRide({ mode: 'free' });
  const states = [fixture.getState()];
  fixture.rides.store.subscribe((state) => states.push(state));

  await fixture.pedalSeconds(1);
  for (const action of actions) await action(fixture);

  const detail = await fixture.endRide();
  fixture.platform.database.close();
  return { states, ...detail };
}

function sortAscending(values: readonly number[]) {
  return [...values].sort((first, second) => first - second);
}

describe('with any controls, dropouts, counter resets and garbage packets', () => {
  it('never lowers a total', () =>
    fc.assert(
      fc.asyncProperty(
        fc.option(workoutArbitrary, { freq: 2 }),
        actionsArbitrary,
        async (workout, actions) => {
          const { states, samples } = await runRide(workout, actions);

          for (const series of [states, samples]) {
            for (const field of ['calories', 'distanceM'] as const) {
              const values = series.map((item) => item[field]).filter((value) => value !== null);
              expect(values).toEqual(sortAscending(values));
              expect(values.every((value) => Number.isFinite(value) && value >= 0)).toBe(true);
            }
          }
        },
      ),
      RUN_OPTIONS,
    ));

  it('partitions the samples into intervals', () =>
    fc.assert(
      fc.asyncProperty(workoutArbitrary, actionsArbitrary, async (workout, actions) => {
        const { samples, intervals } = await runRide(workout, actions);

        const coveredSeconds = intervals.flatMap(({ startSec, durationSec }) =>
          Array.from({ length: durationSec }, (_, offsetSec) => startSec + offsetSec),
        );
        expect(coveredSeconds).toEqual(samples.map(({ tSec }) => tSec));
      }),
      RUN_OPTIONS,
    ));

  it('sums the intervals to the totals', () =>
    fc.assert(
      fc.asyncProperty(workoutArbitrary, actionsArbitrary, async (workout, actions) => {
        const { session, intervals } = await runRide(workout, actions);

        expect(getSum(intervals.map(({ calories }) => calories))).toBe(session.calories);
        expect(getSum(intervals.map(({ distanceM }) => distanceM))).toBeCloseTo(session.distanceM);
      }),
      RUN_OPTIONS,
    ));

  it('never shows a step with negative time or calories', () =>
    fc.assert(
      fc.asyncProperty(workoutArbitrary, actionsArbitrary, async (workout, actions) => {
        const { states } = await runRide(workout, actions);

        const values = states.flatMap((state) => [
          state.stepRemainingSec,
          state.stepCalories,
          state.stepProgress,
        ]);
        expect(values.filter((value) => value === null || !(value >= 0))).toEqual([]);
      }),
      RUN_OPTIONS,
    ));
});
