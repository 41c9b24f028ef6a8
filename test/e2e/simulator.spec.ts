import type { Page } from '@playwright/test';

import { advanceSeconds, connectDevices, expect, openApp, pressButton, test } from '../browser/fixtures';

async function openSimulator(page: Page, path = '/') {
  await openApp(page, path, { hasSimulator: true });
  await pressButton(page, 'Simulator');
}

async function selectOption(page: Page, groupName: string, optionName: string) {
  await page
    .getByRole('radiogroup', { name: groupName, exact: true })
    .getByRole('radio', { name: optionName, exact: true })
    .click();
}

test('the simulator panel sets the effort of the connected bike', async ({ page }) => {
  await openSimulator(page);
  await connectDevices(page, { hasStrap: false });

  await selectOption(page, 'Effort', 'Steady 200 W');
  await advanceSeconds(page, 2);

  await expect(page.getByText('Connected · 56 rpm')).toBeVisible();
});

test('the simulator panel loads the sample history', async ({ page }) => {
  await openSimulator(page, '/history');
  await expect(page.getByText('No workouts yet')).toBeVisible();

  await pressButton(page, 'Load sample history');

  await expect(page.getByText('No workouts yet')).toBeHidden({ timeout: 60_000 });
});

test('the simulator panel sets the Bluetooth state', async ({ page }) => {
  await openSimulator(page, '/scan');

  await selectOption(page, 'Bluetooth', 'Off');
  await expect(page.getByText('The search then starts by itself')).toBeVisible();

  await selectOption(page, 'Bluetooth', 'Permission denied');
  await expect(page.getByText('Allow Bluetooth')).toBeVisible();
});

test('the simulator panel empties a scan', async ({ page }) => {
  await openSimulator(page);

  await selectOption(page, 'Scan', 'Empty');
  await pressButton(page, 'Scan');
  await expect(page.getByText('Searching nearby…')).toBeVisible();
  await advanceSeconds(page, 15);

  await expect(page.getByText('No devices found')).toBeVisible();
});

test('the simulator panel times a connection out', async ({ page }) => {
  await openSimulator(page, '/scan');

  await selectOption(page, 'Connect', 'Times out');
  await pressButton(page, /Echo Bike 004130/);
  await advanceSeconds(page, 10);

  await expect(page.getByText('Timed out.')).toBeVisible();
});

test('the simulator panel fails the health save', async ({ page }) => {
  await openSimulator(page);
  await connectDevices(page, { hasStrap: false });

  await selectOption(page, 'Health store', 'Fail');
  await pressButton(page, 'Start');
  await advanceSeconds(page, 3);
  await page.evaluate(() => squall.app.rides.end());

  await expect(page.getByText(/Not saved to Apple Health/)).toBeVisible();
});
