import type { Page } from '@playwright/test';

import { expect, openApp } from './fixtures';

export async function openSampleHistory(page: Page) {
  await openApp(page, '/history');
  await page.evaluate(() => squall.loadSampleHistory());
  await expect(page.getByRole('heading', { name: 'January' })).toBeVisible();
}

export async function selectView(page: Page, name: 'Sessions' | 'Trends' | 'Records') {
  await page.getByRole('tab', { name }).click();
}

export async function selectFilter(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Ticks the first two rides of the list and opens Compare. */
export async function compareLatestRides(page: Page) {
  const compareButton = page.getByRole('button', { name: 'Compare' });
  await compareButton.click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await compareButton.click();
  await expect(page.getByRole('heading', { name: 'Compare' })).toBeVisible();
}
