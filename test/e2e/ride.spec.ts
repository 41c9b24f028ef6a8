import type { Page } from '@playwright/test';

import { advanceSeconds, connectDevices, expect, openApp, pressButton, test } from '../browser/fixtures';

const LANDSCAPE = { width: 844, height: 390 };

async function startFreeRideInFiveTaps(page: Page) {
  await pressButton(page, 'Scan');
  await pressButton(page, /Echo Bike 004130/);
  await pressButton(page, /Polar H10/);
  await pressButton(page, 'Done');
  await pressButton(page, 'Start');
}

function getTileBoxes(page: Page) {
  return page
    .locator('[role=group]:visible, [role=img]:visible, button:visible')
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().toJSON()));
}

test('a first-time visitor reaches a moving live screen in five taps', async ({ page }) => {
  await openApp(page, '/', { hasSimulator: true });

  await startFreeRideInFiveTaps(page);

  await expect(page.getByRole('button', { name: 'Simulator' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Power, [1-9]\d+ watts$/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Heart rate, \d+ beats per minute/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /([3-9]|\d\d) seconds elapsed/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeInViewport({ ratio: 1 });
});

test('a rider scans, connects, rides, rotates, ends and reads the Summary', async ({ page }) => {
  await openApp(page, '/', { hasSimulator: true });
  await pressButton(page, 'Simulator');
  await page.getByRole('radio', { name: 'Steady 200 W' }).click();
  await page.getByRole('radio', { name: '140 bpm' }).click();
  await pressButton(page, 'Simulator');
  await startFreeRideInFiveTaps(page);
  await advanceSeconds(page, 60);

  await page.setViewportSize(LANDSCAPE);

  await expect(page.getByTestId('landscape-layout')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Power graph, from 200 to 200 watts' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Heart rate graph, from 140 to 140/ })).toBeVisible();

  await pressButton(page, 'End');
  await pressButton(page, 'End and save');

  await expect(page).toHaveURL(/\/summary\//);
  await expect(page.getByRole('group', { name: /^Time, \d minute/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Watts, average 200, maximum 200' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Heart rate, average 140, maximum 140' })).toBeVisible();
});

test('no tile, graph or control moves as the values grow', async ({ page }) => {
  await openApp(page);
  await connectDevices(page);
  await page.evaluate(() => squall.devices.bike.setSteadyWatts(8));
  await pressButton(page, 'Start');
  await expect(page.getByRole('group', { name: 'Power, 8 watts', exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Heart rate graph, from/ })).toBeVisible();
  const initialBoxes = await getTileBoxes(page);

  await page.evaluate(() => squall.devices.bike.setSteadyWatts(1888));
  await advanceSeconds(page, 12);

  await expect(page.getByRole('group', { name: 'Power, 1,888 watts', exact: true })).toBeVisible();
  expect(await getTileBoxes(page)).toEqual(initialBoxes);
});
