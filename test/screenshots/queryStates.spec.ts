import type { Page } from '@playwright/test';

import { captureState } from '../browser/captureState';
import { expect, openApp, test } from '../browser/fixtures';
import { selectView } from '../browser/historyPage';
import { buildSessionDetail } from '../support/buildRecording';

/** With no ride stored, Records shows its empty state without waiting for its query. */
const STORED_RIDE = buildSessionDetail({ segments: [{ durationSec: 40 }] });
const RIDE_QUERY = ['sessions', 'getSessionDetail'];
const WORKOUT_QUERY = ['workouts', 'getWorkout'];

/** Every screen that reads data, by the name of its screenshots. `query` is the service and method that it calls. */
const SCREENS = {
  summary: { path: '/summary/ride', query: RIDE_QUERY, subject: 'this ride' },
  session: { path: '/session/ride', query: RIDE_QUERY, subject: 'this ride' },
  interval: { path: '/session/ride/interval/0', query: RIDE_QUERY, subject: 'this interval' },
  compare: { path: '/compare?first=a&second=b', query: RIDE_QUERY, subject: 'these rides' },
  workouts: { path: '/workouts', query: ['workouts', 'listCustomWorkouts'], subject: 'your workouts' },
  workout: { path: '/workout/custom', query: WORKOUT_QUERY, subject: 'this workout' },
  editor: { path: '/workout/edit?id=custom', query: WORKOUT_QUERY, subject: 'this workout' },
  history: { path: '/history', query: ['history', 'listRides'], subject: 'your rides' },
  trends: { path: '/history', view: 'Trends', query: ['history', 'listTrendRides'], subject: 'your trends' },
  records: { path: '/history', view: 'Records', query: ['records', 'getRecords'], subject: 'your records' },
};

/** Keeps every call of the method pending until the returned handle's `reject` is called. */
function suspendQuery(page: Page, query: string[]) {
  return page.evaluateHandle(([serviceName, methodName]) => {
    const deferred = Promise.withResolvers();
    squall.app[serviceName][methodName] = () => deferred.promise;
    return deferred;
  }, query);
}

/** Changes the route without the page load that would undo `suspendQuery`. */
function pushRoute(page: Page, path: string) {
  return page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

for (const [name, { path, view, query, subject }] of Object.entries(SCREENS)) {
  test(`${name} loading and failed`, async ({ page }) => {
    await openApp(page, '/about');
    await page.evaluate(async (detail) => {
      await squall.app.sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 });
      squall.app.dataChanges.emit('sessions');
    }, STORED_RIDE);
    const deferred = await suspendQuery(page, query);

    await pushRoute(page, path);
    if (view) await selectView(page, view);
    await expect(page.getByRole('progressbar', { name: `Loading ${subject}` })).toBeVisible();
    await captureState(page, `${name}-loading`);

    await deferred.evaluate(({ reject }) => reject(new Error('disk I/O error')));
    await expect(page.getByText(`Couldn’t load ${subject}`)).toBeVisible();
    await captureState(page, `${name}-error`);
  });
}
