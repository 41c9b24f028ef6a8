import { advanceSeconds, connectDevices, expect, openApp, pressButton, test } from '../browser/fixtures';

test('the simulator panel sets the effort of the connected bike', async ({ page }) => {
  await openApp(page, '/', { hasSimulator: true });
  await connectDevices(page, { hasStrap: false });

  await pressButton(page, 'Simulator');
  await page.getByRole('radio', { name: 'Steady 200 W' }).click();
  await advanceSeconds(page, 2);

  await expect(page.getByText('Connected · 56 rpm')).toBeVisible();
});
