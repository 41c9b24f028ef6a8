import { buildStructure } from '@/test/support/buildRecording';

import { describeWorkout } from '../describeWorkout';

it.each([
  ['3 rounds · 0:20 on · 0:10 off', {}],
  ['3 rounds · 0:20 on', { restSec: 0 }],
  ['30:00 continuous', { rounds: 1, workSec: 1800, restSec: 0 }],
  ['3 rounds · 0:20 on · 0:10 off · 1,200 W', { targetWatts: 1200 }],
  ['50 cal for time · 10:00 limit', { rounds: 1, workSec: 600, restSec: 0, workCalorieGoal: 50 }],
  ['3 rounds · 8 cal · 0:10 off', { workCalorieGoal: 8 }],
  ['3 rounds · 8 cal every 0:30', { workCalorieGoal: 8, isRoundDurationFixed: true }],
])('describes a workout as "%s"', (expectedText, overrides) => {
  expect(describeWorkout(buildStructure(overrides))).toBe(expectedText);
});
