import type { Page } from '@playwright/test';

import type { RideState } from '@/src/services/ride/rideState';

import { captureState } from '../browser/captureState';
import { expect, openApp, pressButton, test } from '../browser/fixtures';
import { LIVE_STATES } from './liveStates';

/** Writes to the ride store directly, so that a countdown holds still while every size is captured. */
async function showRideState(page: Page, state: RideState) {
  await openApp(page);
  await page.evaluate((state) => squall.app.rides.store.setState(state), state);
  await expect(page.getByRole('button', { name: 'End', includeHidden: true }).first()).toBeVisible();
}

/** Text that is cut off with an ellipsis. */
function findTruncatedTexts(page: Page) {
  return page
    .locator('div[dir=auto]:visible')
    .evaluateAll((texts) =>
      texts.filter((text) => text.scrollWidth > text.clientWidth).map((text) => text.textContent),
    );
}

for (const [name, state] of Object.entries(LIVE_STATES)) {
  test(`live ${name}`, async ({ page }) => {
    await showRideState(page, state);

    await captureState(page, `live-${name}`, { hasLandscape: true });

    for (const size of [
      { width: 360, height: 640 },
      { width: 640, height: 360 },
    ]) {
      await page.setViewportSize(size);
      await expect(page.getByTestId('landscape-layout')).toHaveCount(size.width > size.height ? 1 : 0);
      await expect.poll(() => findTruncatedTexts(page), { timeout: 3000 }).toEqual([]);
    }
  });
}

test('live End confirmation', async ({ page }) => {
  await showRideState(page, LIVE_STATES.work);

  await pressButton(page, 'End');

  await expect(page.getByRole('alertdialog', { name: 'End this ride?' })).toBeVisible();
  await captureState(page, 'live-end', { hasLandscape: true });
});

test('live Discard', async ({ page }) => {
  await showRideState(page, { ...LIVE_STATES['free-first-second'], shouldOfferDiscard: true });

  await pressButton(page, 'End');

  await expect(page.getByRole('alertdialog', { name: 'Discard?' })).toBeVisible();
  await captureState(page, 'live-discard', { hasLandscape: true });
});

test('live End or Keep waiting', async ({ page }) => {
  await showRideState(page, { ...LIVE_STATES.reconnecting, isBikeLossPromptDue: true });

  await expect(page.getByRole('button', { name: 'Keep waiting' })).toBeVisible();
  await captureState(page, 'live-keep-waiting', { hasLandscape: true });
});
