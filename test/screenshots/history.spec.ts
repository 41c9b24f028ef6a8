import type { Page } from '@playwright/test';

import { generateSampleRides } from '@/dev/sampleHistory';
import { insertRows } from '@/src/db/insertRows';
import { convertSessionToRow } from '@/src/db/sessionRows';
import type { SessionDetail } from '@/src/domain/session';

import { captureState } from '../browser/captureState';
import { expect, openApp, pressButton, test } from '../browser/fixtures';
import { compareLatestRides, openSampleHistory, selectFilter, selectView } from '../browser/historyPage';
import { buildSessionDetail, buildStructure } from '../support/buildRecording';

const FULL_HEIGHT = { hasFullHeight: true };
const NOW_MS = Date.parse('2027-01-10T07:12:00Z');

const shortRide = buildSessionDetail({
  id: 'short',
  startedAt: Date.parse('2026-08-14T17:30:00Z'),
  segments: [{ durationSec: 40 }],
});

const widestRide = buildSessionDetail({
  id: 'widest',
  startedAt: Date.parse('2027-01-09T08:00:00Z'),
  workoutName: 'Wednesday Morning Marathon With Everyone',
  structure: buildStructure({ rounds: 10, workSec: 3600, restSec: 0 }),
  segments: [{ durationSec: 36_000, watts: 1888, rpm: 128, hr: 188, metersPerSec: 3.4292 }],
});

async function storeRides(page: Page, details: SessionDetail[]) {
  await page.evaluate(async (json) => {
    for (const detail of JSON.parse(json)) {
      await squall.app.sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 });
    }
    squall.app.dataChanges.emit('sessions');
  }, JSON.stringify(details));
}

async function captureText(page: Page, text: string, name: string, options = {}) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureState(page, name, options);
}

test('no rides', async ({ page }) => {
  await openApp(page, '/history');
  await captureText(page, 'No workouts yet', 'history-empty');

  await selectView(page, 'Trends');
  await captureText(page, 'No trends yet', 'trends-empty');

  await selectView(page, 'Records');
  await captureText(page, 'No records yet', 'records-empty');
});

test('one short ride', async ({ page }) => {
  await openApp(page, '/history');
  await storeRides(page, [shortRide]);

  await selectFilter(page, 'Zone 2');
  await captureText(page, 'No rides match', 'history-no-match');

  await pressButton(page, 'Show all rides');
  await selectView(page, 'Trends');
  await captureText(page, 'No rides in this period', 'trends-empty-range');

  await pressButton(page, 'Show all time');
  await captureText(page, 'One more ride', 'trends-one-ride', FULL_HEIGHT);

  await selectView(page, 'Records');
  await captureText(page, 'No scores yet', 'records-partial', FULL_HEIGHT);
});

test('sample list and Compare', async ({ page }) => {
  await openSampleHistory(page);
  await captureText(page, 'not backed up', 'history-backup-reminder');

  await pressButton(page, 'Not now');
  await expect(page.getByText('not backed up')).toBeHidden();
  await captureState(page, 'history-list');

  await pressButton(page, 'Compare');
  await page.getByRole('checkbox').first().click();
  await captureText(page, 'Choose one more', 'history-choosing');

  await pressButton(page, 'Cancel');
  await compareLatestRides(page);
  await captureText(page, 'different workouts', 'compare-different', FULL_HEIGHT);

  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel');
  await selectFilter(page, 'Tabata 20/10');
  await compareLatestRides(page);
  await captureText(page, 'Work watts', 'compare-same', FULL_HEIGHT);
});

test('sample Trends and Records', async ({ page }) => {
  await openSampleHistory(page);

  await selectView(page, 'Trends');
  await captureText(page, 'Average watts', 'trends-all', FULL_HEIGHT);

  await selectFilter(page, 'Tabata 20/10');
  await captureText(page, 'Work watts', 'trends-workout', FULL_HEIGHT);

  await selectFilter(page, 'Zone 2');
  await captureText(page, 'Watts per bpm', 'trends-zone2');

  await selectView(page, 'Records');
  await captureText(page, 'Training days', 'records-full', FULL_HEIGHT);

  await pressButton(page, 'Show the rides');
  await captureText(page, '20 min', 'records-power-table');
});

test('ten years of rides', async ({ page }) => {
  await openApp(page, '/history');
  const rides = generateSampleRides({ nowMs: NOW_MS, rideCount: 1825, dayCount: 3650 });
  // Trends reads only this table, and a few large inserts are far quicker than a transaction per ride.
  const connection = {
    run: (sql, params) =>
      page.evaluate(
        (json) => squall.platform.database.run(...JSON.parse(json)),
        JSON.stringify([sql, params]),
      ),
  };
  await insertRows(
    connection,
    'sessions',
    Array.from(rides, ({ session }) => convertSessionToRow(session)),
  );
  await page.evaluate(() => squall.app.dataChanges.emit('sessions'));

  await selectView(page, 'Trends');
  await page.getByText('All time').click();
  await captureText(page, 'since 2017', 'trends-ten-years');
});

test('longest name and widest values', async ({ page }) => {
  await openApp(page, '/history');
  await storeRides(page, [shortRide, widestRide]);
  await captureText(page, '10 h 00 min', 'history-widest');

  await selectView(page, 'Records');
  await captureText(page, 'Training days', 'records-widest', FULL_HEIGHT);

  await compareLatestRides(page);
  await captureText(page, '123.45', 'compare-widest', FULL_HEIGHT);

  await page.evaluate(() => squall.app.sessions.deleteSession('short'));
  await captureText(page, 'A ride was deleted', 'compare-deleted');
});
