import fc from 'fast-check';

import { getSum } from '@/src/domain/statistics';
import { RIDE_START_MS, buildSessionDetail, buildStructure } from '@/test/support/buildRecording';

import { buildHealthWorkout } from '../healthWorkout';

function buildWorkout(options) {
  return buildHealthWorkout(buildSessionDetail(options));
}

function getOffsetSec(timeMs) {
  return (timeMs - RIDE_START_MS) / 1000;
}

const rideArbitrary = fc.record({
  segments: fc.array(
    fc.record({
      durationSec: fc.integer({ min: 1, max: 90 }),
      watts: fc.option(fc.integer({ min: 0, max: 1500 })),
      hr: fc.option(fc.integer({ min: 25, max: 250 })),
      caloriesPerSec: fc.constantFrom(0, 0.25, 0.9),
      metersPerSec: fc.constantFrom(0, 7.3, 16),
    }),
    { minLength: 1, maxLength: 5 },
  ),
  pauses: fc
    .array(fc.record({ atSec: fc.nat(200), durationMs: fc.integer({ min: 1, max: 90_000 }) }), {
      maxLength: 3,
    })
    .map((pauses) => pauses.sort((first, second) => first.atSec - second.atSec)),
});

it('takes its title from the workout', () => {
  const workout = buildWorkout({ structure: buildStructure(), segments: [{ durationSec: 90 }] });

  expect(workout.title).toBe('Friday Finisher');
});

it('includes pauses in its duration', () => {
  const workout = buildWorkout({
    segments: [{ durationSec: 4 }],
    pauses: [{ atSec: 2, durationMs: 30_000 }],
  });

  expect([workout.startMs, workout.endMs].map(getOffsetSec)).toEqual([0, 34]);
});

it('shifts the points after a pause by its length', () => {
  const workout = buildWorkout({
    segments: [{ durationSec: 4 }],
    pauses: [{ atSec: 2, durationMs: 30_000 }],
  });

  expect(workout.powerWatts.map(({ timeMs }) => getOffsetSec(timeMs))).toEqual([1, 2, 33, 34]);
});

it('omits missing values and keeps zeros', () => {
  const workout = buildWorkout({
    segments: [
      { durationSec: 1, watts: 200 },
      { durationSec: 1, watts: null, hr: 140 },
      { durationSec: 1, watts: 0 },
    ],
  });

  expect(workout.powerWatts.map(({ value }) => value)).toEqual([200, 0]);
  expect(workout.heartRateBpm).toEqual([{ timeMs: RIDE_START_MS + 2000, value: 140 }]);
});

it('splits distance into minutes that never span a pause', () => {
  const workout = buildWorkout({
    segments: [{ durationSec: 100 }],
    pauses: [{ atSec: 70, durationMs: 30_000 }],
  });

  expect(
    workout.distanceIncrements.map(({ startMs, endMs, value }) => [
      getOffsetSec(startMs),
      getOffsetSec(endMs),
      value,
    ]),
  ).toEqual([
    [0, 60, 600],
    [60, 70, 100],
    [100, 130, 300],
  ]);
});

it('has no increment for a minute without calories', () => {
  const workout = buildWorkout({ segments: [{ durationSec: 60, caloriesPerSec: 0 }] });

  expect(workout.calorieIncrements).toEqual([]);
});

it('has increments that sum to the totals for any ride', () => {
  fc.assert(
    fc.property(rideArbitrary, (ride) => {
      const workout = buildWorkout(ride);

      expect(getSum(workout.calorieIncrements.map(({ value }) => value))).toBe(workout.calories);
      expect(getSum(workout.distanceIncrements.map(({ value }) => value))).toBeCloseTo(workout.distanceM);
    }),
  );
});

it('keeps every time between the start and the end for any ride', () => {
  fc.assert(
    fc.property(rideArbitrary, (ride) => {
      const workout = buildWorkout(ride);

      const timesMs = [
        ...[...workout.heartRateBpm, ...workout.powerWatts].map(({ timeMs }) => timeMs),
        ...workout.distanceIncrements.flatMap(({ startMs, endMs }) => [startMs, endMs]),
      ];
      expect(timesMs.filter((timeMs) => timeMs < workout.startMs || timeMs > workout.endMs)).toEqual([]);
    }),
  );
});
