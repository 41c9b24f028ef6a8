import type { Page } from '@playwright/test';

import { PRESET_WORKOUTS } from '@/src/domain/presets';

import { captureState } from '../browser/captureState';
import { advanceSeconds, connectDevices, expect, openApp, pressButton, test } from '../browser/fixtures';

/** Leaves an unfinished workout in the database. */
async function interruptWorkout(page: Page) {
  await openApp(page);
  await connectDevices(page);
  await page.evaluate(
    (workout) => squall.app.rides.startRide({ mode: 'interval', workout }),
    PRESET_WORKOUTS[0],
  );
  await advanceSeconds(page, 47);
  await page.evaluate(() => squall.app.rides.stop());
}

test('interrupted ride', async ({ page }) => {
  await interruptWorkout(page);
  await openApp(page);
  await expect(page.getByRole('button', { name: 'Continue ride' })).toBeVisible();
  await captureState(page, 'launch-interrupted-ride');

  await pressButton(page, 'Discard');
  await expect(page.getByText('Discard this ride?')).toBeVisible();
  await captureState(page, 'launch-interrupted-ride-discard');

  await pressButton(page, 'Keep ride');
  await page.evaluate(() => {
    squall.platform.database.run = () => Promise.reject(new Error('database or disk is full'));
  });
  await pressButton(page, 'Resume summary');
  await expect(page.getByText('Couldn’t save the ride')).toBeVisible();
  await captureState(page, 'launch-interrupted-ride-failed');
});

test('interrupted ride that is too old to continue, with the widest values', async ({ page }) => {
  await interruptWorkout(page);
  await page.clock.setSystemTime(new Date('2027-01-13T18:00:00Z'));

  await page.evaluate(async () => {
    await squall.platform.database.execute(`
      UPDATE sessions SET workout_name = 'Wednesday Morning Threshold Pyramid Work';
      WITH RECURSIVE seconds (t_sec) AS (SELECT 0 UNION ALL SELECT t_sec + 1 FROM seconds WHERE t_sec < 35999)
      INSERT OR REPLACE INTO samples SELECT key, t_sec, 200, 56, 1888, 123450, NULL FROM sessions, seconds`);
    await squall.app.rides.loadInterruptedRide();
  });

  await expect(page.getByText('10:00:00')).toBeVisible();
  await captureState(page, 'launch-interrupted-ride-old');
});
