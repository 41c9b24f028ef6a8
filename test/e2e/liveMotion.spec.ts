import type { Page } from '@playwright/test';

import { advanceSeconds, connectDevices, expect, openApp, test } from '../browser/fixtures';
import { buildStructure } from '../support/buildRecording';

const WORKOUT = { ...buildStructure(), id: 'workout-1', name: 'Friday Finisher', audioCues: false };

/** Rides through Get ready into the first round, and resolves to what the banner's style went through. */
async function recordBannerStyles(page: Page) {
  await openApp(page);
  await connectDevices(page);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.evaluate((workout) => squall.app.rides.startRide({ mode: 'interval', workout }), WORKOUT);
  await advanceSeconds(page, 1);
  const styles = await page.getByRole('group', { name: /^Get ready/ }).evaluateHandle((banner) => {
    const styles = { transforms: new Set(), fills: new Set() };
    new MutationObserver(() => {
      styles.transforms.add(banner.style.transform);
      styles.fills.add(banner.style.backgroundColor);
    }).observe(banner, { attributeFilter: ['style', 'aria-label'] });
    return styles;
  });
  for (let stepIndex = 0; stepIndex < 10; stepIndex += 1) await advanceSeconds(page, 0.5);
  return styles.evaluate(({ transforms, fills }) => ({
    transformCount: transforms.size,
    fillCount: fills.size,
  }));
}

test('the banner pulses on the countdown and cross-fades into the next phase', async ({ page }) => {
  const { transformCount, fillCount } = await recordBannerStyles(page);

  expect(transformCount).toBeGreaterThan(2);
  expect(fillCount).toBeGreaterThan(2);
});

test('with reduced motion the banner holds still and changes colour at once', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  expect(await recordBannerStyles(page)).toEqual({ transformCount: 1, fillCount: 2 });
});
