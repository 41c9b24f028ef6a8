import type { Page } from '@playwright/test';

import type { SessionDetail } from '@/src/domain/session';

import { captureState } from '../browser/captureState';
import { expect, openApp, pressButton, test } from '../browser/fixtures';
import * as rides from './sessionRides';

const FULL_HEIGHT = { hasFullHeight: true };

async function openWithRides(page: Page, path: string, details: SessionDetail[]) {
  await openApp(page, path);
  // One string crosses into the page far faster than thousands of objects.
  await page.evaluate(async (json) => {
    for (const detail of JSON.parse(json)) {
      detail.session.healthSyncState = 'pending';
      await squall.app.sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 });
    }
    squall.app.dataChanges.emit('sessions');
  }, JSON.stringify(details));
  await expect(page.getByText('Saved to Apple Health')).toBeVisible();
}

test('summary with new records', async ({ page }) => {
  await openWithRides(page, '/summary/record', [rides.earlierTabata, rides.recordTabata]);
  await captureState(page, 'summary-record', FULL_HEIGHT);

  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete this ride?')).toBeVisible();
  await captureState(page, 'summary-delete');
});

for (const [name, detail] of Object.entries({
  'summary-emom': rides.emomRide,
  'summary-zone2': rides.zone2Ride,
  'summary-no-heart-rate': rides.rideWithoutHr,
  'summary-widest': rides.widestRide,
})) {
  test(name, async ({ page }) => {
    await openWithRides(page, `/summary/${detail.session.id}`, [detail]);

    await captureState(page, name, FULL_HEIGHT);
  });
}

test('session detail of a beaten attempt, and its intervals', async ({ page }) => {
  await openWithRides(page, '/session/earlier', [rides.earlierTabata, rides.recordTabata]);
  await captureState(page, 'session-interval', FULL_HEIGHT);

  await page.getByRole('button', { name: /^Warm-up/ }).click();
  await expect(page.getByText(/^Interval 1 of 18/)).toBeVisible();
  await captureState(page, 'interval-first');

  await pressButton(page, 'Next');
  await captureState(page, 'interval-work', FULL_HEIGHT);

  await pressButton(page, 'Next');
  await captureState(page, 'interval-rest');

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Cool-down/ }).click();
  await expect(page.getByText(/^Interval 18 of 18/)).toBeVisible();
  await captureState(page, 'interval-last');
});

test('session detail with a target and a gap', async ({ page }) => {
  await openWithRides(page, '/session/dropout', [rides.targetRideWithDropout]);
  await captureState(page, 'session-gaps', FULL_HEIGHT);

  await page.getByRole('img', { name: /^Power graph/ }).click({ position: { x: 80, y: 70 } });
  await expect(page.getByText(/^\d+ W · \d+:\d\d$/)).toBeVisible();
  await captureState(page, 'session-graph-reading');

  await page.getByRole('button', { name: /^Work 3/ }).click();
  await expect(page.getByText('No power data')).toBeVisible();
  await captureState(page, 'interval-no-data');
});

test('session detail with 102 intervals', async ({ page }) => {
  await openWithRides(page, '/session/fifty', [rides.fiftyRoundRide]);

  await captureState(page, 'session-102-intervals', FULL_HEIGHT);

  await pressButton(page, 'Show all 102 intervals');
  await page.getByText('Why the console shows fewer watts').scrollIntoViewIfNeeded();
  await captureState(page, 'session-102-intervals-end');
});

test('session detail of a Zone 2 ride', async ({ page }) => {
  await openWithRides(page, '/session/zone2', [rides.zone2Ride]);
  await captureState(page, 'session-zone2');

  await pressButton(page, /^Delete/);
  await expect(page.getByText('Delete this ride?')).toBeVisible();
  await captureState(page, 'session-delete');

  await openApp(page, '/session/zone2/interval/9');
  await expect(page.getByText('Interval not found')).toBeVisible();
  await captureState(page, 'interval-not-found');
});

test('session detail of a free ride', async ({ page }) => {
  await openWithRides(page, '/session/free', [rides.rideWithoutHr]);

  await captureState(page, 'session-no-heart-rate');
});

for (const screenName of ['summary', 'session']) {
  test(`${screenName} not found`, async ({ page }) => {
    await openApp(page, `/${screenName}/deleted`);

    await expect(page.getByText('Ride not found')).toBeVisible();
    await captureState(page, `${screenName}-not-found`);
  });
}
