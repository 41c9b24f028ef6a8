import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './test/browser/chromium';

const PORT = 8090;

/** Set `SQUALL_URL` to test a preview that is already running. */
const runningUrl = process.env.SQUALL_URL;

export default defineConfig({
  outputDir: 'test-results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  globalSetup: './test/browser/waitForBundle.ts',
  use: {
    baseURL: runningUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
    },
  ],
  webServer: runningUrl
    ? undefined
    : {
        command: `npm run dev -- --port ${PORT}`,
        // Not `port`: Expo opens the port briefly to see whether it is free.
        url: `http://localhost:${PORT}/status`,
        env: { BROWSER: 'none', CI: '1' },
        timeout: 180_000,
      },
});
