import { createRiderModel, getRpmForHeartRate } from '../riderModel';

const rideFor = (model, durationSec, rpm) =>
  Array.from({ length: durationSec }, () => model.stepTowardRpm(rpm));

it('repeats its samples for the same seed', () => {
  expect(rideFor(createRiderModel({ seed: 7 }), 30, 60)).toEqual(
    rideFor(createRiderModel({ seed: 7 }), 30, 60),
  );
});

it('takes several seconds to spin the fan up', () => {
  const samples = rideFor(createRiderModel({ seed: 1 }), 8, 80);

  expect(samples[0].rpm).toBeLessThan(50);
  expect(samples[7].rpm).toBeGreaterThan(76);
});

it('drops from about 23 rpm to 0 when coasting', () => {
  const model = createRiderModel({ seed: 1 });
  rideFor(model, 20, 60);

  const cadences = rideFor(model, 10, 0).map(({ rpm }) => rpm);

  expect(cadences.at(-1)).toBe(0);
  expect(cadences.filter((rpm) => rpm > 0 && rpm < 23)).toEqual([]);
});

it('counts one calorie per 1,200 J', () => {
  const model = createRiderModel({ seed: 1 });

  const samples = Array.from({ length: 60 }, () => model.stepAtWatts(200));

  expect(samples.at(-1)).toMatchObject({ watts: 200, totalCalories: 10 });
});

it('settles near the heart rate that the cadence was chosen for', () => {
  const { bpm } = rideFor(createRiderModel({ seed: 1 }), 300, getRpmForHeartRate(124)).at(-1);

  expect(Math.abs(bpm - 124)).toBeLessThan(5);
});
