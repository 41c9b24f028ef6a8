import { captureState } from '../browser/captureState';
import { expect, openApp, test } from '../browser/fixtures';

test('unknown route', async ({ page }) => {
  await openApp(page, '/no-such-screen');

  await expect(page.getByText('Nothing here')).toBeVisible();
  await captureState(page, 'launch-unknown-route');
});

test('database cannot open', async ({ page }) => {
  await openApp(page);

  await page.evaluate(() => {
    squall.platform.database.open = () => Promise.reject(new Error('disk I/O error'));
    return squall.app.launch.start();
  });

  await expect(page.getByText('Couldn’t open your rides')).toBeVisible();
  await captureState(page, 'launch-database-failed');
});

test('database from a newer version', async ({ page }) => {
  await openApp(page);

  await page.evaluate(async () => {
    await squall.platform.database.execute('PRAGMA user_version = 2');
    await squall.app.launch.start();
  });

  await expect(page.getByText('Update Squall to continue')).toBeVisible();
  await captureState(page, 'launch-database-newer');
});
