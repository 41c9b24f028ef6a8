import type { Page } from '@playwright/test';

import { PRESET_WORKOUTS } from '@/src/domain/presets';

import { captureState } from '../browser/captureState';
import { connectDevices, expect, openApp, pressButton, test } from '../browser/fixtures';
import { getField } from '../browser/getField';
import {
  buildRoundSegments,
  buildSessionDetail,
  buildStructure,
  RIDE_START_MS,
} from '../support/buildRecording';

const DAY_MS = 86_400_000;
const LONG_NAME = 'Wednesday Morning Monster Mega Finishers';
const FINISHER = {
  ...buildStructure({ rounds: 6, warmupSec: 180, cooldownSec: 120 }),
  name: 'Friday Finisher',
  audioCues: true,
};
const WIDEST_WORKOUT = {
  ...buildStructure({
    rounds: 50,
    workSec: 3600,
    restSec: 3600,
    warmupSec: 1800,
    workCalorieGoal: 1000,
    targetWatts: 1888,
  }),
  name: LONG_NAME,
  audioCues: false,
};

function saveWorkout(page: Page, draft) {
  return page.evaluate((draft) => squall.app.workouts.saveWorkout(draft), draft);
}

async function saveAttempt(page: Page, { ageDays, caloriesPerSec }) {
  const detail = buildSessionDetail({
    id: `attempt-${ageDays}`,
    startedAt: RIDE_START_MS - ageDays * DAY_MS,
    structure: { ...FINISHER, warmupSec: 0, cooldownSec: 0 },
    segments: buildRoundSegments(Array(FINISHER.rounds).fill({ watts: 500, caloriesPerSec })),
  });
  await page.evaluate(async (detail) => {
    await squall.app.sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 });
    squall.app.dataChanges.emit('sessions');
  }, detail);
}

test('workout library', async ({ page }) => {
  await openApp(page, '/workouts');
  await expect(page.getByText('Build your own')).toBeVisible();
  await captureState(page, 'workouts-no-custom', { hasFullHeight: true });

  await saveWorkout(page, WIDEST_WORKOUT);
  await saveWorkout(page, FINISHER);
  await expect(page.getByText(FINISHER.name)).toBeVisible();
  await captureState(page, 'workouts-custom');
});

test('workout detail', async ({ page }) => {
  await openApp(page, '/workouts');
  await saveWorkout(page, WIDEST_WORKOUT);
  await saveWorkout(page, FINISHER);

  await pressButton(page, /^EMOM/);
  await expect(page.getByText('Connect your bike to start')).toBeVisible();
  await captureState(page, 'workout-preset-no-bike');
  await pressButton(page, 'Back');

  await connectDevices(page);
  await saveAttempt(page, { ageDays: 11, caloriesPerSec: 0.62 });
  await saveAttempt(page, { ageDays: 1, caloriesPerSec: 0.59 });
  await pressButton(page, /^Friday Finisher/);
  await expect(page.getByText('Your scores')).toBeVisible();
  await captureState(page, 'workout-custom-scores');
  await pressButton(page, 'Back');

  await pressButton(page, /^Wednesday/);
  await expect(page.getByText('No score yet')).toBeVisible();
  await captureState(page, 'workout-custom-widest', { hasFullHeight: true });
});

test('workout that cannot be shown or edited', async ({ page }) => {
  await openApp(page, '/workout/deleted');
  await expect(page.getByText('Workout not found')).toBeVisible();
  await captureState(page, 'workout-not-found');

  await openApp(page, `/workout/edit?id=${PRESET_WORKOUTS[0].id}`);
  await expect(page.getByText('Presets can’t be edited')).toBeVisible();
  await captureState(page, 'editor-preset');
});

test('editor of a new workout', async ({ page }) => {
  await openApp(page, '/workout/edit');
  await expect(getField(page, 'Name')).toBeVisible();
  await captureState(page, 'editor-new');

  for (const name of [/^Warm-up and/, /^Calorie goal/, /^Watt target/])
    await page.getByRole('switch', { name }).click();
  const invalidValues = {
    Name: `${LONG_NAME}!`,
    Rounds: '0',
    Work: '0:02',
    Rest: '1.30',
    'Warm-up': '31:00',
    'Cool-down': '2:75',
    Calories: '12.5',
    Watts: '',
  };
  for (const [name, text] of Object.entries(invalidValues)) await getField(page, name).fill(text);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveCount(8);
  await captureState(page, 'editor-errors', { hasFullHeight: true });

  await pressButton(page, 'Close');
  await expect(page.getByText('Discard changes?')).toBeVisible();
  await captureState(page, 'editor-unsaved');
});

test('editor of a stored workout', async ({ page }) => {
  await openApp(page, '/workouts');
  await saveWorkout(page, { ...WIDEST_WORKOUT, isRoundDurationFixed: true });
  await pressButton(page, /^Wednesday/);
  await pressButton(page, 'Edit workout');
  await expect(getField(page, 'Name')).toHaveValue(LONG_NAME);
  await captureState(page, 'editor-widest', { hasFullHeight: true });

  await pressButton(page, 'Delete workout');
  await expect(page.getByText('Delete this workout?')).toBeVisible();
  await captureState(page, 'editor-delete');
});
