import type { Page } from '@playwright/test';

import { expect, pressButton, test } from '../browser/fixtures';
import { compareLatestRides, openSampleHistory, selectFilter, selectView } from '../browser/historyPage';

const listTabataIds = (page: Page) =>
  page.evaluate(async () => {
    const rides = await squall.app.history.listRides();
    return rides.filter(({ workoutName }) => workoutName === 'Tabata 20/10').map(({ id }) => id);
  });

test('walks the sample history', async ({ page }) => {
  await openSampleHistory(page);
  const tabataIds = await listTabataIds(page);

  await test.step('the list scrolls back to its first month', async () => {
    await page.getByRole('heading', { name: 'January' }).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 10_000);
      await expect(page.getByRole('heading', { name: 'July 2026' })).toBeVisible({ timeout: 500 });
    }).toPass();
  });

  await test.step('a row opens Session Detail', async () => {
    await selectFilter(page, 'Tabata 20/10');
    await page.getByRole('button', { name: /^Tabata 20\/10, Yesterday/ }).click();
    await expect(page).toHaveURL(new RegExp(`/session/${tabataIds[0]}`));
  });

  await test.step('an interval opens Interval Detail', async () => {
    await page.getByRole('button', { name: /^Work 3,/ }).click();
    await expect(page.getByRole('heading', { name: 'Work 3' })).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  });

  await test.step('two rides open Compare', async () => {
    await compareLatestRides(page);
    await expect(page.getByRole('group', { name: /^Work watts: 9 Jan \d+, / })).toBeVisible();
    await expect(page.getByRole('img', { name: /^Watts by round\. 9 Jan/ })).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Cancel');
  });

  const trendChart = page.getByRole('img', { name: `Work watts chart of ${tabataIds.length} rides` });

  await test.step('a drag reads a trend point', async () => {
    await selectView(page, 'Trends');
    await page.getByText('All time').click();
    await trendChart.hover();
    const { x, y, width } = await trendChart.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width - 20, y + 50, { steps: 5 });
    await page.mouse.up();
    await expect(trendChart.getByText(/^\d+\sW · 9 Jan$/)).toBeVisible();
  });

  await test.step('a tap on a trend point opens its ride', async () => {
    const { x, y } = await trendChart.locator('circle').first().boundingBox();
    await page.mouse.click(x + 3, y + 3);
    await expect(page).toHaveURL(new RegExp(`/session/${tabataIds.at(-1)}`));
    await pressButton(page, 'Back');
  });

  await test.step('a tap on the calendar reads its day', async () => {
    await selectView(page, 'Records');
    const calendar = page.getByRole('img', { name: /^Calendar with/ });
    const { width, height } = await calendar.boundingBox();
    // Saturday is the last cell but one of the last column.
    await calendar.click({ position: { x: width - 8, y: height - 23 } });
    await expect(page.getByText(/^Yesterday · \d rides? · /)).toBeVisible();
  });

  await test.step('a tap on the power curve opens the ride of that record', async () => {
    const [sprintRecord] = await page.evaluate(
      async () => (await squall.app.records.getRecords(Date.now())).power,
    );
    await page.getByRole('img', { name: /^Power curve/ }).click({ position: { x: 20, y: 40 } });
    await expect(page).toHaveURL(new RegExp(`/session/${sprintRecord.sessionId}`));
  });
});
