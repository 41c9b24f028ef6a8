import type { Page } from '@playwright/test';

import type { HealthSyncState } from '@/src/domain/session';

import { captureState } from '../browser/captureState';
import { advanceSeconds, expect, openApp, pressButton, test } from '../browser/fixtures';
import { buildModelRide } from '../support/buildModelRide';
import type { FakeHealthBehavior } from '../support/FakeHealthSink';

const TOAST_DURATION_SEC = 6;
const RIDE = buildModelRide({
  startedAt: Date.parse('2027-01-10T06:20:00Z'),
  segments: [{ durationSec: 900, watts: 210 }],
});

/** Changes the store's answer, as the rider does in the system settings. */
async function setBehavior(page: Page, behavior: FakeHealthBehavior) {
  await page.evaluate(async (behavior) => {
    squall.healthSink.setBehavior(behavior);
    await squall.app.healthSync.requestPermission();
  }, behavior);
}

async function storeRide(page: Page, healthSyncState: HealthSyncState) {
  await page.evaluate(
    async (detail) => {
      await squall.app.sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 });
      squall.app.dataChanges.emit('sessions');
    },
    { ...RIDE, session: { ...RIDE.session, healthSyncState } },
  );
}

async function captureText(page: Page, text: string, name: string) {
  await expect(page.getByText(text, { exact: true })).toBeVisible();
  await captureState(page, name);
}

test('save status', async ({ page }) => {
  await openApp(page, `/summary/${RIDE.session.id}`);

  await storeRide(page, 'off');
  await captureText(page, 'Save to Apple Health', 'health-ride-unsaved');

  await setBehavior(page, 'stall');
  await pressButton(page, 'Save to Apple Health');
  await captureText(page, 'Saving to Apple Health…', 'health-ride-pending');

  await setBehavior(page, 'fail');
  await expect(page.getByText(/^Couldn’t save/)).toBeVisible();
  await advanceSeconds(page, TOAST_DURATION_SEC);
  await captureText(page, 'Not saved to Apple Health', 'health-ride-failed');

  await setBehavior(page, 'grant');
  await pressButton(page, 'Retry saving to Apple Health');
  await captureText(page, 'Saved to Apple Health', 'health-ride-saved');
});

test('prompts', async ({ page }) => {
  await openApp(page, `/summary/${RIDE.session.id}`);

  await setBehavior(page, 'deny');
  await storeRide(page, 'pending');
  await captureText(page, 'Open Apple Health', 'health-prompt-denied');

  // Only Health Connect can be missing or outdated.
  await page.evaluate(() => Object.assign(squall.app.healthSync, { storeName: 'Health Connect' }));
  await setBehavior(page, 'updateRequired');
  await captureText(page, 'Get Health Connect', 'health-prompt-update');

  await pressButton(page, 'Turn off health sync');
  await captureText(page, 'Health sync is off', 'health-ride-off');
});

test('settings', async ({ page }) => {
  await openApp(page, '/settings');

  async function captureSettings(text: string, name: string) {
    await page
      .getByRole('switch', { name: /Health sync/ })
      .evaluate((row) => row.scrollIntoView({ block: 'center' }));
    await captureText(page, text, `health-settings-${name}`);
  }

  await captureSettings('Not allowed yet', 'undetermined');
  for (const [behavior, title] of [
    ['grant', 'Allowed'],
    ['partlyGrant', 'Partly allowed'],
    ['updateRequired', 'Not ready'],
    ['unavailable', 'Not available'],
    ['deny', 'Not allowed'],
  ] as const) {
    await setBehavior(page, behavior);
    await captureSettings(title, behavior);
  }

  await pressButton(page, 'Re-request, Apple Health');
  await captureText(page, 'Open Apple Health', 'health-settings-re-request');

  await pressButton(page, 'Not now');
  await page.getByRole('switch', { name: /Health sync/ }).click();
  await captureSettings('Rides stay in Squall', 'off');
});

test('privacy', async ({ page }) => {
  await openApp(page, '/privacy');

  await expect(page.getByText('Your rides stay with you')).toBeVisible();
  await captureState(page, 'privacy', { hasFullHeight: true });
});
