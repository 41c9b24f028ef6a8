import { mkdirSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const MIN_TARGET_SIZE = 44;
const LAYOUT_SETTLE_MS = 150;
const PORTRAIT_SIZES = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const LANDSCAPE_SIZES = PORTRAIT_SIZES.map(({ width, height }) => ({ width: height, height: width }));

/** Rules for web pages that mean nothing on a phone, where a finger scrolls and there is no document. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'document-title', 'html-has-lang'];

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function findSmallTargets(page: Page) {
  return page
    .locator(
      'button, input:not([type=file]), [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox]',
    )
    .evaluateAll(
      (targets, minSize) =>
        targets
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            (target) =>
              `${target.ariaLabel ?? target.textContent}: ${target.offsetWidth} × ${target.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** How much taller the window must be to show all of the content that scrolls. */
function measureOverflow(page: Page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (view) =>
        getComputedStyle(view).overflowY === 'auto' && view.checkVisibility({ visibilityProperty: true }),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

interface CaptureOptions {
  /** Adds both phone sizes in landscape. */
  hasLandscape?: boolean;
  /** Adds a dark, 360 pt wide image that is tall enough for all of the content. */
  hasFullHeight?: boolean;
}

/**
 * Writes `screenshots/<name>.<theme>.<width>x<height>.png` in both themes at both phone sizes, and checks the state
 * for serious axe violations and for touch targets under 44 pt.
 */
export async function captureState(
  page: Page,
  name: string,
  { hasLandscape, hasFullHeight }: CaptureOptions = {},
) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const originalSize = page.viewportSize();

  async function saveScreenshot(
    colorScheme: 'dark' | 'light',
    size,
    sizeName = `${size.width}x${size.height}`,
  ) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.${sizeName}.png` });
  }

  for (const size of [...(hasLandscape ? LANDSCAPE_SIZES : []), ...PORTRAIT_SIZES]) {
    await saveScreenshot('light', size);
    await saveScreenshot('dark', size);
  }
  expect.soft(await findSmallTargets(page), `touch targets of ${name}`).toEqual([]);
  expect.soft(await findAccessibilityViolations(page), `axe violations of ${name}`).toEqual([]);

  if (hasFullHeight) {
    const { width, height } = page.viewportSize();
    await saveScreenshot('dark', { width, height: height + (await measureOverflow(page)) }, 'full');
  }
  await page.setViewportSize(originalSize);
}
