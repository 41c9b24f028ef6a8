import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { generateSampleRides } from '@/dev/sampleHistory';

import { buildStructure } from '../support/buildRecording';
import { pressButton } from './fixtures';

/** Presses the button, and resolves to the file that reaches the stand-in share sheet. */
export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

/** Presses the button, confirms that the backup was saved, and resolves to its content. */
export async function downloadBackup(page: Page, buttonName: string | RegExp = /^Back up/) {
  const { buffer } = await downloadFile(page, buttonName);
  await pressButton(page, 'Yes, it’s saved');
  return buffer;
}

/** Presses the button, and chooses a file with this content in the stand-in picker. */
export async function chooseFile(page: Page, buttonName: string | RegExp, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await chooser.setFiles({ name: 'copy (1).bin', mimeType: 'application/octet-stream', buffer });
}

/** Stores `rideCount` simulated rides, spread over the last `dayCount` days, and one custom workout. */
export async function storeTrainingData(page: Page, rideCount: number, dayCount = rideCount) {
  const nowMs = await page.evaluate(() => Date.now());
  const details = [...generateSampleRides({ nowMs, rideCount, dayCount })];
  const workout = { ...buildStructure(), name: '=スプリント, "hard"', audioCues: true };
  await page.evaluate(
    async (json) => {
      const { details, workout } = JSON.parse(json);
      for (const detail of details)
        await squall.app.sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 });
      await squall.app.workouts.saveWorkout(workout);
      squall.app.dataChanges.emit('sessions');
    },
    // One string crosses to the page much faster than thousands of objects.
    JSON.stringify({ details, workout }),
  );
  return details.map(({ session }) => session.id);
}
