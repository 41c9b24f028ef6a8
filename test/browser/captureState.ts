import { mkdirSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { THEME_COLORS } from '@/src/theme/tokens';

const OUTPUT_DIRECTORY = 'screenshots';
const MIN_TARGET_SIZE = 44;
/** A resize takes up to three frames to draw: the resize event, `onLayout`, and the render that follows it. */
const STABLE_FRAME_COUNT = 4;
const PORTRAIT_SIZES = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const LANDSCAPE_SIZES = PORTRAIT_SIZES.map(({ width, height }) => ({ width: height, height: width }));

/** Rules for web pages that mean nothing on a phone, where a finger scrolls and there is no document. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'document-title', 'html-has-lang'];

/** A screen behind the visible one. The navigator hides it from screen readers, but not from a browser's Tab key. */
const INACTIVE_SCREEN_SELECTOR = '[aria-hidden=true]:has([role=heading])';

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude(INACTIVE_SCREEN_SELECTOR)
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
      (view) => getComputedStyle(view).overflowY === 'auto' && view.checkVisibility(),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

/** The app sets the body's colour after it has rendered in `colorScheme`. */
async function waitForTheme(page: Page, colorScheme: 'dark' | 'light') {
  const channels = Buffer.from(THEME_COLORS[colorScheme].background.slice(1), 'hex');
  await expect(page.locator('body')).toHaveAttribute('style', new RegExp(channels.join(', ')));
}

/** Waits until the page has `size` and its markup is the same for `STABLE_FRAME_COUNT` frames. */
async function waitForStableLayout(page: Page, size) {
  const progress = await page.evaluateHandle(() => ({ markup: '', frameCount: 0 }));
  await page.waitForFunction(
    ({ progress, mediaQuery, stableFrameCount }) => {
      const markup = document.body.innerHTML;
      const isStable = matchMedia(mediaQuery).matches && markup === progress.markup;
      progress.markup = markup;
      progress.frameCount = isStable ? progress.frameCount + 1 : 0;
      return progress.frameCount >= stableFrameCount;
    },
    {
      progress,
      mediaQuery: `(width: ${size.width}px) and (height: ${size.height}px)`,
      stableFrameCount: STABLE_FRAME_COUNT,
    },
  );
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
    await waitForTheme(page, colorScheme);
    await waitForStableLayout(page, size);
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
