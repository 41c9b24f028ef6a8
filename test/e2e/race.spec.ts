import type { Page } from '@playwright/test';

import { advanceSeconds, connectDevices, expect, openApp, pressButton, test } from '../browser/fixtures';
import { buildStructure } from '../support/buildRecording';

const WORKOUT = {
  ...buildStructure({ rounds: 1, workSec: 45, restSec: 0 }),
  name: 'Short Test',
  audioCues: false,
};

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

async function startWorkout(page: Page, watts: number) {
  await page.evaluate((watts) => squall.devices.bike.setSteadyWatts(watts), watts);
  await openTab(page, 'Workouts');
  await pressButton(page, /^Short Test/);
  await pressButton(page, 'Start');
}

/** Rides to the end, and resolves to the score that Summary shows. */
async function finishWorkout(page: Page) {
  const remainingSec = await page.evaluate(() => {
    const { getReadyCount, stepRemainingSec } = squall.app.rides.store.getState();
    return (getReadyCount ?? 0) + stepRemainingSec;
  });
  await advanceSeconds(page, remainingSec);
  const label = await page.getByRole('group', { name: /^Score, / }).getAttribute('aria-label');
  return label.replace('Score, ', '');
}

async function findWorkoutRecord(page: Page, score: string) {
  await openTab(page, 'Records');
  return page.getByRole('button', { name: `Short Test, best ${score}` });
}

test('a second attempt races the first and sets a record, which is undone when the ride is deleted', async ({
  page,
}) => {
  await openApp(page);
  await connectDevices(page);
  await page.evaluate((workout) => squall.app.workouts.saveWorkout(workout), WORKOUT);
  await startWorkout(page, 200);
  const firstScore = await finishWorkout(page);
  await expect(page.getByRole('heading', { name: /new record/i })).toBeHidden();
  await pressButton(page, 'Done');

  await startWorkout(page, 700);
  await advanceSeconds(page, 15);
  await expect(page.getByText(/^\+\d+ cal vs best$/)).toBeVisible();
  const secondScore = await finishWorkout(page);
  await expect(page.getByRole('heading', { name: /new record/i })).toBeVisible();
  await pressButton(page, 'Done');

  await (await findWorkoutRecord(page, secondScore)).click();
  await pressButton(page, /^Delete/);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(await findWorkoutRecord(page, firstScore)).toBeVisible();
  await expect(await findWorkoutRecord(page, secondScore)).toBeHidden();
});
