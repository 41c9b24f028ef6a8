import { chromium, type FullConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './chromium';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Opens the app once, so that Metro's first build counts against no test's timeout. */
export default async function waitForBundle({ projects }: FullConfig) {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage();
  page.setDefaultTimeout(BUNDLE_TIMEOUT_MS);
  const response = await page.goto(projects[0].use.baseURL);
  if (!response.ok()) throw new Error(`the preview answered with status ${response.status()}`);
  await browser.close();
}
