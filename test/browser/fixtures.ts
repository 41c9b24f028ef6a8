import { test as baseTest, expect, type Page } from '@playwright/test';

/** A Sunday morning, so that dates and week totals are the same in every run. */
const START_TIME = new Date('2027-01-10T07:12:00Z');

/** Logged by libraries in their browser builds, whatever the app does. */
const LIBRARY_WARNINGS = [
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
  '`useNativeDriver` is not supported',
  '[Reanimated] Reduced motion setting is enabled',
];

/** Fails a test whose page logs an error or a warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      if (isProblem && !LIBRARY_WARNINGS.some((text) => message.text().includes(text)))
        problems.push(message.text());
    });
    // Keeps Metro's hot reloading from reloading the page when a file changes during a test.
    await page.routeWebSocket(/.*/, () => undefined);
    await page.clock.install({ time: START_TIME });

    await runTest(page);

    expect(problems).toEqual([]);
  },
});

export { expect };

/** Opens `path` and waits for the launch. The simulator bar is hidden unless `hasSimulator`. */
export async function openApp(page: Page, path = '/', { hasSimulator = false } = {}) {
  const query = hasSimulator ? '' : `${path.includes('?') ? '&' : '?'}simulator=hidden`;
  await page.goto(path + query);
  await page.waitForFunction(
    () => globalThis.squall && squall.app.launch.store.getState().status !== 'loading',
  );
  await expect(page.getByRole('progressbar', { name: 'Opening Squall' })).toBeHidden();
}

/** Connects the simulated bike, and the strap unless `hasStrap` is false, without going through Scan. */
export async function connectDevices(page: Page, { hasStrap = true } = {}) {
  await page.evaluate(async (hasStrap) => {
    await squall.app.devices.connect(squall.devices.bike.device);
    if (hasStrap) await squall.app.devices.connect(squall.devices.strap.device);
  }, hasStrap);
}

/** Runs the page's timers for `durationSec`. */
export async function advanceSeconds(page: Page, durationSec: number) {
  await page.clock.runFor(durationSec * 1000);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}
