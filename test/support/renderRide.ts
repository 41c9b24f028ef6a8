import { screen } from '@testing-library/react-native';

import type { Settings } from '@/src/domain/settings';
import type { WorkoutStructure } from '@/src/domain/workout';

import { buildWorkout, GET_READY_SEC } from './buildWorkout';
import type { TestApp } from './launchTestApp';
import { advanceTime, press, renderApp } from './renderApp';

interface RideOptions {
  /** Saves a custom workout: three rounds of 20 s and 10 s, with these changes. */
  structure?: Partial<WorkoutStructure>;
  hasStrap?: boolean;
  settings?: Partial<Settings>;
}

export const advanceSeconds = (durationSec: number) => advanceTime(durationSec * 1000);

/** A tile or the banner, by its spoken label. */
export const getReading = (name: string | RegExp) => screen.getByRole('group', { name });

/** Connects the bike at a steady 200 W and the strap at 140 bpm. Packets arrive between two samples. */
async function prepareRider({ app, bike, strap, clock }: TestApp, options: RideOptions) {
  const { structure, hasStrap = true, settings } = options;
  bike.setSteadyWatts(200);
  strap.setSteadyBpm(140);
  await app.settings.update({ healthSync: false, ...settings });
  await app.devices.connect(bike.device);
  if (hasStrap) await app.devices.connect(strap.device);
  if (structure) await app.workouts.saveWorkout(buildWorkout(structure));
  await clock.advance(1500);
}

/** Starts the saved workout, or a free ride when there is none, with no screen involved. */
export async function startRideHeadless({ app }: TestApp) {
  const [workout] = await app.workouts.listCustomWorkouts();
  app.rides.startRide(workout ? { mode: 'interval', workout } : { mode: 'free' });
}

/** Starts a ride from Train. */
export async function startQuickRide(name: 'Free Ride' | 'Zone 2', options: RideOptions = {}) {
  const testApp = await renderApp({ prepare: (testApp) => prepareRider(testApp, options) });
  await press(name, 'radio');
  await press('Start');
  return testApp;
}

/** Starts a custom workout from its detail view. */
export async function startWorkout(structure: Partial<WorkoutStructure> = {}) {
  const testApp = await renderApp({
    initialUrl: '/workouts',
    prepare: (testApp) => prepareRider(testApp, { structure }),
  });
  await press(/Friday Finisher/);
  await press('Start');
  return testApp;
}

/**
 * Rides for `elapsedSec` of active time, runs `prepare`, and only then renders the screens, which is much quicker than
 * drawing every second.
 */
export function renderRideAt(
  elapsedSec: number,
  options: RideOptions & { prepare?: (testApp: TestApp) => unknown } = {},
) {
  return renderApp({
    initialUrl: '/live',
    async prepare(testApp) {
      await prepareRider(testApp, options);
      await startRideHeadless(testApp);
      await testApp.clock.advance((elapsedSec + (options.structure ? GET_READY_SEC : 0)) * 1000);
      await options.prepare?.(testApp);
    },
  });
}
