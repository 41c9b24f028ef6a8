import { act, screen } from '@testing-library/react-native';

import { VirtualClock } from '@/dev/VirtualClock';
import { startIntervalRide } from '@/test/support/launchRideFixture';
import { advanceTime, press, renderApp } from '@/test/support/renderApp';

const MINUTE_MS = 60_000;

/** Kills the app 36 s into a workout, and opens it again `awayMs` later. */
async function relaunchAfterKill(awayMs = MINUTE_MS) {
  const fixture = await startIntervalRide();
  await fixture.pedalSeconds(36);
  fixture.app.stop();
  const clock = new VirtualClock(fixture.clock.getWallClockMs() + awayMs);
  return {
    ...(await renderApp({ clock, database: fixture.platform.database })),
    countRows: fixture.countRows,
  };
}

it('shows what was stored of the ride', async () => {
  await relaunchAfterKill();

  for (const name of ['Time, 36 seconds', 'Calories, 36', 'Distance, 0.36 km']) {
    expect(screen.getByLabelText(name)).toBeOnTheScreen();
  }
});

it('opens the summary on Resume summary', async () => {
  const { getPathname } = await relaunchAfterKill();

  await press('Resume summary');

  expect(getPathname()).toMatch(/^\/summary\/.+/);
});

it('opens the live screen on Continue ride', async () => {
  const { getPathname } = await relaunchAfterKill();

  await press('Continue ride');

  expect(getPathname()).toBe('/live');
});

it('does not offer Continue ride after 30 minutes', async () => {
  await relaunchAfterKill(30 * MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Resume summary' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue ride' })).toBeNull();
});

it('replaces the open dialog with an offer without Continue ride once 30 minutes have passed', async () => {
  const { clock, platform, app } = await relaunchAfterKill();
  await press('Discard');

  clock.shiftWallClock(30 * MINUTE_MS);
  act(() => platform.appState.setForeground(true));
  await advanceTime();

  expect(screen.queryByRole('button', { name: 'Continue ride' })).toBeNull();
  expect(app.dialogStore.getState().openDialogs).toMatchObject([{ title: 'Ride interrupted' }]);
});

it('removes the ride once Discard is confirmed', async () => {
  const { countRows } = await relaunchAfterKill();

  await press('Discard');
  await press('Discard ride');

  expect(await countRows('sessions')).toBe(0);
});

it('returns to the offer when Discard is not confirmed', async () => {
  await relaunchAfterKill();

  await press('Discard');
  await press('Keep ride');

  expect(screen.getByRole('button', { name: 'Resume summary' })).toBeOnTheScreen();
});

it('saves the ride on a second try after a failed write', async () => {
  const { platform, getPathname } = await relaunchAfterKill();
  platform.database.writeError = new Error('database or disk is full');
  await press('Resume summary');
  platform.database.writeError = null;

  await press('Try again');

  expect(getPathname()).toMatch(/^\/summary\/.+/);
});
