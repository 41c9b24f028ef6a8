import { PRESET_WORKOUTS } from '@/src/domain/presets';
import type { SessionSetup } from '@/src/domain/session';

import type { SampleEffort } from './sampleRide';

export interface SampleWorkout extends Pick<SampleEffort, 'watts' | 'fadeRatio'> {
  setup: Pick<SessionSetup, 'mode' | 'templateId' | 'workoutName' | 'structure'>;
}

function getPresetSetup(name: string): SampleWorkout['setup'] {
  const preset = PRESET_WORKOUTS.find((workout) => workout.name === name);
  if (!preset) throw new Error(`name must be that of a preset, received ${name}`);
  return { mode: 'interval', templateId: preset.id, workoutName: name, structure: preset };
}

const NO_WORKOUT = { templateId: null, workoutName: null, structure: null };
const ZONE_2: SampleWorkout = { setup: { mode: 'zone2', ...NO_WORKOUT }, watts: 146, fadeRatio: 0.02 };
const FREE_RIDE: SampleWorkout = { setup: { mode: 'free', ...NO_WORKOUT }, watts: 185, fadeRatio: 0.1 };
const TABATA = { setup: getPresetSetup('Tabata 20/10'), watts: 600, fadeRatio: 0.3 };
const THIRTY_THIRTY = { setup: getPresetSetup('30/30'), watts: 345, fadeRatio: 0.18 };
const NORWEGIAN = { setup: getPresetSetup('Norwegian 4 × 4'), watts: 270, fadeRatio: 0.14 };
const EMOM = { setup: getPresetSetup('EMOM 10 × 12 Cal'), watts: 380, fadeRatio: 0.2 };
const FIFTY_CALORIES = { setup: getPresetSetup('50 Calories for Time'), watts: 430, fadeRatio: 0.6 };
const SPRINT_TEST = { setup: getPresetSetup('30-Second Sprint Test'), watts: 960, fadeRatio: 0.45 };
const AEROBIC_HOUR = { setup: getPresetSetup('Aerobic Hour'), watts: 165, fadeRatio: 0.05 };
const CALORIE_TEST = { setup: getPresetSetup('10-Minute Calorie Test'), watts: 275, fadeRatio: 0.08 };

/** A custom workout that the rider has since deleted. */
const FRIDAY_FINISHER: SampleWorkout = {
  setup: {
    mode: 'interval',
    templateId: '5a3b1e00-0000-4000-8000-000000000000',
    workoutName: 'Friday Finisher',
    structure: {
      rounds: 6,
      workSec: 40,
      restSec: 20,
      warmupSec: 180,
      cooldownSec: 120,
      workCalorieGoal: null,
      isRoundDurationFixed: false,
      targetWatts: 380,
    },
  },
  watts: 410,
  fadeRatio: 0.24,
};

/** The rider repeats these in the first half of the history. */
const BASE_BLOCK = [
  SPRINT_TEST,
  ZONE_2,
  EMOM,
  FREE_RIDE,
  FRIDAY_FINISHER,
  TABATA,
  ZONE_2,
  CALORIE_TEST,
  FIFTY_CALORIES,
  AEROBIC_HOUR,
  THIRTY_THIRTY,
  TABATA,
];

/** The second half has no sprint test and no long ride, so the recent power curve differs from the all-time one. */
const INTENSITY_BLOCK = [
  ZONE_2,
  EMOM,
  NORWEGIAN,
  FREE_RIDE,
  FIFTY_CALORIES,
  TABATA,
  ZONE_2,
  CALORIE_TEST,
  FRIDAY_FINISHER,
  ZONE_2,
  EMOM,
  TABATA,
  THIRTY_THIRTY,
  FREE_RIDE,
  NORWEGIAN,
  ZONE_2,
  FIFTY_CALORIES,
  TABATA,
];

export function getSampleWorkout(rideIndex: number, rideCount: number): SampleWorkout {
  const block = rideIndex < rideCount / 2 ? BASE_BLOCK : INTENSITY_BLOCK;
  return block[rideIndex % block.length] ?? FREE_RIDE;
}
