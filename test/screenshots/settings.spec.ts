import { captureState } from '../browser/captureState';
import { connectDevices, expect, openApp, pressButton, test } from '../browser/fixtures';
import { getField } from '../browser/getField';

test('settings tab', async ({ page }) => {
  await openApp(page, '/settings');
  await expect(page.getByText('Assuming a max of 190 bpm')).toBeVisible();
  await captureState(page, 'settings-first-run', { hasFullHeight: true });

  await connectDevices(page);
  await page.evaluate(() =>
    squall.app.settings.update({
      maxHr: 203,
      isMaxHrSet: true,
      zone2LowBpm: 120,
      zone2HighBpm: 135,
      units: 'imperial',
      audioCues: false,
    }),
  );
  await expect(page.getByText('Flash and vibration only')).toBeVisible();
  await captureState(page, 'settings-customized');

  await pressButton(page, /^About Squall/);
  await expect(page.getByText('An independent app')).toBeVisible();
  await captureState(page, 'settings-about');
});

test('zone editor', async ({ page }) => {
  await openApp(page, '/settings/zones');
  await expect(page.getByText('Each zone ends at')).toBeVisible();
  await captureState(page, 'zones-default');

  await getField(page, 'Zone 2 upper percent').fill('60,1');
  await getField(page, 'Zone 4 upper percent').fill('75');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureState(page, 'zones-errors');
});

test('Zone 2 range editor', async ({ page }) => {
  await openApp(page, '/settings/zone2');
  await expect(page.getByText('Follow my zones')).toBeVisible();
  await captureState(page, 'zone2-range-following');

  await getField(page, 'Low end').fill('140');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveCount(1);
  await captureState(page, 'zone2-range-error');
});
