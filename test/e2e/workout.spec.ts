import { advanceSeconds, connectDevices, expect, openApp, pressButton, test } from '../browser/fixtures';
import { getField } from '../browser/getField';
import { GET_READY_SEC } from '../support/buildWorkout';

const SMALL_PHONE = { width: 360, height: 640 };
const KEYBOARD_HEIGHT = 290;

test('a rider builds a workout, rides it and reads its table', async ({ page }) => {
  await openApp(page, '/workouts');
  await connectDevices(page);
  await page.evaluate(() => squall.devices.bike.setSteadyWatts(200));

  await pressButton(page, 'New workout');
  await getField(page, 'Name').fill('Short & “sharp” 🔥');
  await getField(page, 'Rounds').fill('2');
  await getField(page, 'Work').fill('10');
  await getField(page, 'Rest').fill('0:10');
  await pressButton(page, 'Decrease Rest');
  await pressButton(page, 'Save');
  await pressButton(page, 'Start');
  await advanceSeconds(page, GET_READY_SEC + 2 * 15 + 1);

  await expect(page).toHaveURL(/\/summary\//);
  await expect(page.getByRole('heading', { name: 'Short & “sharp” 🔥' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Work \d, 10 seconds, 200 watts/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^Rest \d, 5 seconds/ })).toHaveCount(2);
});

test('a blocked Save scrolls to the error', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openApp(page, '/workout/edit');
  await page.getByRole('switch', { name: /^Watt target/ }).click();
  await expect(getField(page, 'Name')).not.toBeInViewport();

  await pressButton(page, 'Save');

  await expect(page.getByText('Enter a name')).toBeInViewport({ ratio: 1 });
  await expect(getField(page, 'Name')).toBeInViewport({ ratio: 1 });
});

test('the focused field and Save stay in view when the space for the form shrinks', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openApp(page, '/workout/edit');
  await getField(page, 'Rest').click();

  await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT });

  await expect(getField(page, 'Rest')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
});
