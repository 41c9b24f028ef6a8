import { REFUSAL_MESSAGES } from '@/components/data/refusalMessages';

import { captureState } from '../browser/captureState';
import { chooseFile, downloadBackup, downloadFile, storeTrainingData } from '../browser/dataFiles';
import { expect, openApp, pressButton, test } from '../browser/fixtures';
import { disposeTransferFixtures, editBackup } from '../support/transferFixture';

test.afterEach(disposeTransferFixtures);

/** Makes a method of a platform service wait for good, so that the progress state stays on screen. */
function suspendMethod(page, serviceName: 'database' | 'fileTransfer', methodName: string) {
  return page.evaluate(
    ([serviceName, methodName]) =>
      void (squall.platform[serviceName][methodName] = () => new Promise(() => undefined)),
    [serviceName, methodName],
  );
}

async function openDataSection(page) {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, '/settings');
  await page.getByText('Delete all data').evaluate((row) => row.scrollIntoView({ block: 'center' }));
}

async function captureRefusal(page, reason) {
  await expect(page.getByText(REFUSAL_MESSAGES[reason].title)).toBeVisible();
  await captureState(
    page,
    `data-refusal-${reason.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`,
  );
  await pressButton(page, 'OK');
}

test('back up and Delete all data', async ({ page }) => {
  await openDataSection(page);
  await expect(page.getByText('No backup yet')).toBeVisible();
  await captureState(page, 'data-section');

  await pressButton(page, /^Delete all data/);
  await captureState(page, 'data-delete-confirmation');
  await pressButton(page, 'Cancel');

  await downloadFile(page, /^Back up/);
  await expect(page.getByText('Did you save the backup?')).toBeVisible();
  await captureState(page, 'data-backup-confirmation');
  await pressButton(page, 'Yes, it’s saved');
  await expect(page.getByText('Last backup: Today')).toBeVisible();
  await captureState(page, 'data-backed-up');

  await page.evaluate(
    () => void (squall.platform.fileTransfer.shareFile = () => Promise.reject(new Error('ENOSPC'))),
  );
  await pressButton(page, /^Back up/);
  await expect(page.getByText('Couldn’t make a backup')).toBeVisible();
  await captureState(page, 'data-backup-failed');
  await pressButton(page, 'OK');

  await suspendMethod(page, 'fileTransfer', 'shareFile');
  await pressButton(page, /^Back up/);
  await expect(page.getByText('Backing up…')).toBeVisible();
  await captureState(page, 'data-backing-up');
});

test('reminder and restore', async ({ page }) => {
  await openApp(page, '/history');
  await storeTrainingData(page, 20, 60);
  await expect(page.getByText('20 rides not backed up')).toBeVisible();
  await captureState(page, 'data-reminder');

  const buffer = await downloadBackup(page, 'Back up now');
  await expect(page.getByText('20 rides not backed up')).toBeHidden();
  await page.evaluate(() => squall.app.transfer.deleteAllData());
  await chooseFile(page, 'Restore a backup', buffer);
  await expect(page.getByText('Restore this backup?')).toBeVisible();
  await captureState(page, 'data-restore-preview');

  await pressButton(page, 'Restore');
  await expect(page.getByText('Restored 20 rides and 1 workout')).toBeVisible();
  await captureState(page, 'data-restored');

  await openDataSection(page);
  await chooseFile(page, /^Restore/, buffer);
  await page.getByRole('switch', { name: /^Replace my settings/ }).click();
  await captureState(page, 'data-restore-preview-nothing-new');

  await suspendMethod(page, 'database', 'attachSnapshot');
  await pressButton(page, 'Restore');
  await expect(page.getByText('Restoring…')).toBeVisible();
  await captureState(page, 'data-restoring');
});

test('refusals', async ({ page }) => {
  await openDataSection(page);
  await pressButton(page, /^Export history/);
  await captureRefusal(page, 'noRides');

  await storeTrainingData(page, 1);
  const buffer = await downloadBackup(page);
  const filesByReason = {
    emptyFile: Buffer.alloc(0),
    zipArchive: Buffer.from('PK\x03\x04'),
    foreignFile: (await downloadFile(page, /^Export history/)).buffer,
    truncatedFile: buffer.subarray(0, 5000),
    newerVersion: await editBackup(buffer, 'PRAGMA user_version = 99'),
    alteredSchema: await editBackup(buffer, 'DROP TABLE pauses'),
    corruptFile: Buffer.from(buffer).fill(0, buffer.length / 2),
    invalidRows: await editBackup(buffer, 'UPDATE samples SET watts = -1'),
  };
  for (const [reason, file] of Object.entries(filesByReason)) {
    await chooseFile(page, /^Restore/, file);
    await captureRefusal(page, reason);
  }

  await page.evaluate(
    () => void (squall.platform.fileTransfer.pickFile = async () => ({ sizeBytes: 3e9, release() {} })),
  );
  await pressButton(page, /^Restore/);
  await captureRefusal(page, 'fileTooLarge');
});

test('share a ride', async ({ page }) => {
  await openApp(page);
  const [sessionId] = await storeTrainingData(page, 1);
  await openApp(page, `/session/${sessionId}`);

  await pressButton(page, 'Share ride');

  await expect(page.getByText('Share this ride')).toBeVisible();
  await captureState(page, 'data-share-ride');

  await page.evaluate((id) => squall.app.sessionRepository.deleteSession(id), sessionId);
  await pressButton(page, /^FIT file/);
  await captureRefusal(page, 'rideNotFound');
});

test('a ride that starts behind the restore preview', async ({ page }) => {
  await openDataSection(page);
  await chooseFile(page, /^Restore/, await downloadBackup(page));
  await expect(page.getByText('Restore this backup?')).toBeVisible();

  await page.evaluate(() => squall.app.rides.startRide({ mode: 'free' }));
  await pressButton(page, 'Restore');

  await captureRefusal(page, 'rideInProgress');
});
