import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NodeDatabase } from '@/dev/NodeDatabase';
import { advanceTime, press, pressAndroidBack, renderApp } from '@/test/support/renderApp';
import { storeRides } from '@/test/support/storeRides';

import {
  applyChange,
  DAY_MS,
  FREE_ROW,
  freeRide,
  OLDER_ROW,
  olderFinisher,
  queryButton,
  RECENT_ROW,
  recentFinisher,
  renderWithRides,
} from './historyFixture';

it('check 1: a fresh install shows "No workouts yet" with a Start button', async () => {
  const { getPathname } = await renderApp();

  await press('History', 'tab');
  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  await press('Start');

  expect(getPathname()).toBe('/');
});

it('check 11: two chosen rides show their totals and average watts side by side', async () => {
  await renderWithRides([recentFinisher, olderFinisher]);

  await press('Compare');
  await press(OLDER_ROW, 'checkbox');
  await press(RECENT_ROW, 'checkbox');
  await press('Compare');

  expect(screen.getByLabelText('Average watts: 9 Jan 350, 21 Dec 183, +167')).toHaveTextContent(/350183/);
  expect(screen.getByLabelText('Calories: 9 Jan 30, 21 Dec 15, +15')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance, km: 9 Jan 0.90, 21 Dec 0.90, Same')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time: 9 Jan 1:30, 21 Dec 1:30, Same')).toBeOnTheScreen();
});

describe('with a database file', () => {
  let directory: string;
  beforeEach(() => void (directory = mkdtempSync(join(tmpdir(), 'squall-'))));
  afterEach(() => rmSync(directory, { recursive: true }));

  it('check 12: a deleted ride is gone from History and Trends after a relaunch', async () => {
    const filePath = join(directory, 'squall.db');
    const firstLaunch = await renderWithRides([recentFinisher, freeRide], {
      database: new NodeDatabase(filePath),
    });
    await press(RECENT_ROW);
    await press('Delete ride');
    await press('Delete');
    firstLaunch.platform.database.close();

    const database = new NodeDatabase(filePath);
    await renderWithRides([], { database });

    expect(queryButton(FREE_ROW)).toBeOnTheScreen();
    expect(queryButton(RECENT_ROW)).toBeNull();
    await press('Trends', 'tab');
    expect(screen.getByLabelText('Average watts chart of 1 ride')).toBeOnTheScreen();
    expect(queryButton(/^Average watts, latest ride, 180\sW/)).toBeOnTheScreen();
    // Only the 120 samples of the free ride remain, and it has no intervals.
    expect(await database.selectRows('SELECT count(*) AS rowCount FROM samples')).toEqual([
      { rowCount: 120 },
    ]);
    expect(await database.selectRows('SELECT * FROM intervals')).toEqual([]);
    database.close();
  });
});

describe('Sessions', () => {
  it('groups rides by month with their totals', async () => {
    await renderWithRides([recentFinisher, olderFinisher, freeRide]);

    const headerTexts = screen
      .getAllByText(/^(January|December 2026|\d rides? · .*)$/)
      .map((text) => text.props.children);

    expect(headerTexts).toEqual(['January', '2 rides · 4 min', 'December 2026', '1 ride · 2 min']);
  });

  it('marks only the ride that took a record', async () => {
    await renderWithRides([recentFinisher, olderFinisher]);

    expect(screen.getByRole('button', { name: /holds a record$/ })).toHaveAccessibleName(RECENT_ROW);
  });

  it('filters by a workout that no longer exists', async () => {
    await renderWithRides([recentFinisher, freeRide]);

    await press('Friday Finisher', 'radio');

    expect(queryButton(RECENT_ROW)).toBeOnTheScreen();
    expect(queryButton(FREE_ROW)).toBeNull();
  });

  it('numbers the filters of two workouts with one name', async () => {
    await renderWithRides([recentFinisher, { ...olderFinisher, templateId: 'workout-2' }]);

    await press('Friday Finisher (2)', 'radio');

    expect(queryButton(OLDER_ROW)).toBeOnTheScreen();
    expect(queryButton(RECENT_ROW)).toBeNull();
  });

  it('offers all rides when the filter matches none', async () => {
    await renderWithRides([freeRide]);

    await press('Zone 2', 'radio');
    await press('Show all rides');

    expect(queryButton(FREE_ROW)).toBeOnTheScreen();
  });

  it('returns to All when the last ride of the filtered workout is deleted', async () => {
    const { app } = await renderWithRides([recentFinisher, freeRide]);
    await press('Friday Finisher', 'radio');

    await applyChange(() => app.sessions.deleteSession('recent'));

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    expect(queryButton(FREE_ROW)).toBeOnTheScreen();
  });

  it('shows a new ride that the view and filter would have hidden', async () => {
    const { app } = await renderWithRides([freeRide]);
    await press('Free Ride', 'radio');
    await press('Trends', 'tab');

    await applyChange(() => storeRides(app, [recentFinisher]));

    expect(queryButton(RECENT_ROW)).toBeOnTheScreen();
  });
});

describe('behind another tab', () => {
  const queryHiddenRow = () => screen.queryByLabelText(FREE_ROW, { includeHiddenElements: true });

  it('loads a second after the launch', async () => {
    await renderWithRides([freeRide], { initialUrl: '/' });

    await advanceTime(1000);

    expect(queryHiddenRow()).not.toBeNull();
  });

  it('reloads a second after a change, not at once', async () => {
    const { app } = await renderWithRides([recentFinisher]);
    await press('Train', 'tab');

    await applyChange(() => storeRides(app, [freeRide]));
    expect(queryHiddenRow()).toBeNull();
    await advanceTime(1000);

    expect(queryHiddenRow()).not.toBeNull();
  });

  it('shows a change as soon as it is opened', async () => {
    const { app } = await renderWithRides([recentFinisher]);
    await press('Train', 'tab');
    await applyChange(() => storeRides(app, [freeRide]));

    await press('History', 'tab');

    expect(queryButton(FREE_ROW)).toBeOnTheScreen();
  });
});

describe('choosing two rides', () => {
  async function chooseRides(...rows: RegExp[]) {
    const testApp = await renderWithRides([recentFinisher, olderFinisher, freeRide]);
    await press('Compare');
    for (const row of rows) await press(row, 'checkbox');
    return testApp;
  }

  it('disables Compare until two are chosen', async () => {
    await chooseRides(RECENT_ROW);

    expect(queryButton('Compare')).toBeDisabled();
  });

  it('replaces the first choice with a third', async () => {
    await chooseRides(RECENT_ROW, OLDER_ROW, FREE_ROW);

    expect(screen.getByRole('checkbox', { checked: false })).toHaveAccessibleName(RECENT_ROW);
  });

  it('drops a chosen ride that is deleted', async () => {
    const { app } = await chooseRides(RECENT_ROW, OLDER_ROW);

    await applyChange(() => app.sessions.deleteSession('older'));

    expect(screen.getByText('Choose one more')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('ends on the back button', async () => {
      const { getPathname } = await chooseRides(RECENT_ROW);

      await pressAndroidBack();

      expect(screen.queryByRole('checkbox')).toBeNull();
      expect(getPathname()).toBe('/history');
    });
  }
});

describe('Compare', () => {
  const renderCompare = () =>
    renderWithRides([recentFinisher, freeRide], { initialUrl: '/compare?first=free&second=recent' });

  it('graphs the heart rate of the one ride that has it', async () => {
    await renderCompare();

    expect(screen.getByLabelText(/^Heart rate graph of 9 Jan,/)).toBeOnTheScreen();
    expect(screen.getByText('7 Jan: no data')).toBeOnTheScreen();
  });

  it('compares rounds only when both rides have them', async () => {
    await renderCompare();

    expect(screen.getByLabelText(/^Power graph of 9 Jan and 7 Jan/)).toBeOnTheScreen();
    expect(screen.queryByText('Watts by round')).toBeNull();
  });

  it('follows a change of units', async () => {
    const { app } = await renderCompare();

    await applyChange(() => app.settings.update({ units: 'imperial' }));

    expect(screen.getByLabelText('Distance, mi: 9 Jan 0.56, 7 Jan 0.75, −0.19')).toBeOnTheScreen();
  });

  it('says so when one of its rides is deleted', async () => {
    const { app } = await renderCompare();

    await applyChange(() => app.sessions.deleteSession('free'));

    expect(screen.getByText('A ride was deleted')).toBeOnTheScreen();
  });
});

describe('the week on Train', () => {
  const renderTrain = () => renderWithRides([recentFinisher, olderFinisher, freeRide], { initialUrl: '/' });

  it('totals the rides since Monday', async () => {
    await renderTrain();

    expect(screen.getByText('This week · 2 rides · 60 cal')).toBeOnTheScreen();
  });

  it('starts again when the app returns to the foreground on Monday', async () => {
    const { clock, platform } = await renderTrain();

    clock.shiftWallClock(DAY_MS);
    await applyChange(() => platform.appState.setForeground(true));

    expect(screen.getByText('No rides this week')).toBeOnTheScreen();
  });
});
