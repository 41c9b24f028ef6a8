import FitParser from 'fit-file-parser';

import { chooseFile, downloadBackup, downloadFile, storeTrainingData } from '../browser/dataFiles';
import { expect, openApp, pressButton, test } from '../browser/fixtures';
import { selectPortableRows } from '../support/selectPortableRows';

function selectRows(page) {
  return selectPortableRows({
    selectRows: async (sql) =>
      JSON.parse(
        await page.evaluate(
          async (sql) => JSON.stringify(await squall.platform.database.selectRows(sql)),
          sql,
        ),
      ),
  });
}

test('back up, Delete all data and restore gives identical rows', async ({ page }) => {
  await openApp(page, '/settings');
  await storeTrainingData(page, 3);
  await page.evaluate(() => squall.app.settings.update({ units: 'imperial' }));
  const backup = await downloadBackup(page);
  await expect(page.getByText('Last backup: Today')).toBeVisible();
  const expectedRows = await selectRows(page);

  await pressButton(page, /^Delete all data/);
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('All data deleted')).toBeVisible();
  expect(Object.values(await selectRows(page)).flat()).toEqual([]);
  await chooseFile(page, /^Restore/, backup);
  await page.getByRole('switch', { name: /^Replace my settings/ }).click();
  await pressButton(page, 'Restore');
  await expect(page.getByText('Restored 3 rides, 1 workout and your settings')).toBeVisible();

  await openApp(page, '/settings');
  expect(await selectRows(page)).toEqual(expectedRows);
});

test('a damaged backup is refused, and an intact one is accepted after it', async ({ page }) => {
  await openApp(page, '/settings');
  await storeTrainingData(page, 1);
  const buffer = await downloadBackup(page);

  await chooseFile(page, /^Restore/, Buffer.from(buffer).fill(0, buffer.length / 2));
  await expect(page.getByText('This backup is damaged')).toBeVisible();
  await pressButton(page, 'OK');
  await chooseFile(page, /^Restore/, buffer);
  await pressButton(page, 'Restore');

  await expect(page.getByText('Everything in the backup is already here')).toBeVisible();
});

test('a shared FIT file decodes to the stored ride', async ({ page }) => {
  await openApp(page);
  const [sessionId] = await storeTrainingData(page, 1);
  await openApp(page, `/session/${sessionId}`);
  const session = await page.evaluate((id) => squall.app.sessionRepository.getSession(id), sessionId);

  await pressButton(page, 'Share ride');
  const { name, buffer } = await downloadFile(page, /^FIT file/);

  const { records, sessions } = await new FitParser({ force: false }).parseAsync(buffer);
  expect(name).toMatch(/^squall-2027-01-09-.+\.fit$/);
  expect(records).toHaveLength(session.activeSec);
  expect(sessions[0].total_calories).toBe(session.calories);
});
