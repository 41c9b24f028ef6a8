import { readFileSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/src/domain/settings';
import { buildSessionDetail, RIDE_START_MS } from '@/test/support/buildRecording';
import { pressTwice } from '@/test/support/pressTwice';
import { advanceTime, press, renderApp } from '@/test/support/renderApp';
import { createTransferFixture, disposeTransferFixtures } from '@/test/support/transferFixture';

afterEach(disposeTransferFixtures);

function renderWithRides(initialUrl, rideCount = 1) {
  return renderApp({
    initialUrl,
    async prepare({ app }) {
      for (let index = 1; index <= rideCount; index += 1) {
        const options = {
          id: `ride-${index}`,
          startedAt: RIDE_START_MS - index * 60_000,
          segments: [{ durationSec: 10 }],
        };
        await app.sessionRepository.saveFinishedSession(buildSessionDetail(options), {
          storedSampleCount: 0,
        });
      }
    },
  });
}

/** Two rides, one workout and miles as the unit. */
async function createOldPhoneBackup() {
  const oldPhone = await createTransferFixture();
  await oldPhone.saveRide({ id: 'ride-1' });
  await oldPhone.saveRide({ id: 'old-ride' });
  await oldPhone.saveWorkout('workout');
  await oldPhone.settings.update({ units: 'imperial' });
  return oldPhone.createBackup();
}

/** The picker returns the old phone's backup only when the returned function is called. */
async function holdPickedBackup({ fileTransfer }) {
  fileTransfer.fileToPick = await createOldPhoneBackup();
  const pickedFile = await fileTransfer.pickFile();
  let resolvePick;
  jest.spyOn(fileTransfer, 'pickFile').mockReturnValue(new Promise((resolve) => (resolvePick = resolve)));
  return () => {
    resolvePick(pickedFile);
    return advanceTime();
  };
}

async function openRestorePreview() {
  const testApp = await renderWithRides('/settings');
  testApp.platform.fileTransfer.fileToPick = await createOldPhoneBackup();
  await press(/^Restore/);
  return testApp;
}

describe('sharing a ride', () => {
  it.each([
    ['/summary/ride-1', /^FIT file/, /\.fit$/],
    ['/session/ride-1', /^CSV file/, /\.csv$/],
  ])('from %s opens the share sheet with the chosen format', async (url, choice, expectedFileName) => {
    const { platform } = await renderWithRides(url);

    await press('Share ride');
    await press(choice);

    expect(platform.fileTransfer.sharedFiles).toMatchObject([
      { fileName: expect.stringMatching(expectedFileName) },
    ]);
    expect(screen.queryByText('Share this ride')).toBeNull();
  });

  it('says so when the ride was deleted while the format was being chosen', async () => {
    const { app } = await renderWithRides('/session/ride-1');
    await press('Share ride');
    await app.sessionRepository.deleteSession('ride-1');

    await press(/^FIT file/);

    expect(screen.getByText('Ride not found')).toBeOnTheScreen();
  });

  it('explains a failure', async () => {
    const { platform } = await renderWithRides('/session/ride-1');
    jest.spyOn(platform.fileTransfer, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await press('Share ride');
    await press(/^FIT file/);

    expect(screen.getByText('Couldn’t share this ride')).toBeOnTheScreen();
  });
});

describe('Export history', () => {
  it('shares a row per ride', async () => {
    const { platform } = await renderWithRides('/settings', 3);

    await press(/^Export history/);

    expect(
      readFileSync(platform.fileTransfer.sharedFiles[0].filePath, 'utf8').match(/ride-\d/g),
    ).toHaveLength(3);
  });

  it('says when there are no rides', async () => {
    await renderWithRides('/settings', 0);

    await press(/^Export history/);

    expect(screen.getByText('No rides to export')).toBeOnTheScreen();
  });
});

describe('Back up', () => {
  it('shows the date of the last backup', async () => {
    await renderWithRides('/settings');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();

    await press(/^Back up/);
    await press('Yes, it’s saved');

    expect(screen.getByText('Last backup: Today')).toBeOnTheScreen();
  });

  it('records no backup when the rider did not save the file', async () => {
    await renderWithRides('/settings');

    await press(/^Back up/);
    await press('Not yet');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('shows its progress and disables the other rows meanwhile', async () => {
    const { platform } = await renderWithRides('/settings');
    jest.spyOn(platform.fileTransfer, 'shareFile').mockReturnValue(new Promise(() => undefined));

    await press(/^Back up/);

    expect(screen.getByText('Backing up…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Delete all data/ })).toBeDisabled();
  });

  it('makes one backup on a double tap', async () => {
    const { platform } = await renderWithRides('/settings');

    await pressTwice(/^Back up/);

    expect(platform.fileTransfer.sharedFiles).toHaveLength(1);
  });
});

describe('the backup reminder', () => {
  it('disappears after a backup', async () => {
    await renderWithRides('/history', 20);
    expect(screen.getByText('20 rides not backed up')).toBeOnTheScreen();

    await press('Back up now');
    await press('Yes, it’s saved');

    expect(screen.queryByText(/not backed up/)).toBeNull();
  });

  it('stays dismissed after a relaunch', async () => {
    const { platform } = await renderWithRides('/history', 20);
    await press('Not now');

    await renderApp({ initialUrl: '/history', database: platform.database });

    expect(screen.queryByText(/not backed up/)).toBeNull();
  });
});

describe('Restore', () => {
  it('previews what the backup would add', async () => {
    await openRestorePreview();

    expect(screen.getByLabelText('Rides: 2. 1 to add')).toBeOnTheScreen();
    expect(screen.getByLabelText('Workouts: 1. 1 to add')).toBeOnTheScreen();
  });

  it('adds the rides and keeps the settings', async () => {
    const { app } = await openRestorePreview();

    await press('Restore');

    expect(screen.getByText('Restored 1 ride and 1 workout')).toBeOnTheScreen();
    expect(app.settings.store.getState().units).toBe('metric');
  });

  it('replaces the settings when the switch is on', async () => {
    const { app } = await openRestorePreview();

    await press(/^Replace my settings/, 'switch');
    await press('Restore');

    expect(screen.getByText('Restored 1 ride, 1 workout and your settings')).toBeOnTheScreen();
    expect(app.settings.store.getState().units).toBe('imperial');
  });

  it('adds nothing when the preview is cancelled', async () => {
    const { app, platform } = await openRestorePreview();

    await press('Cancel');

    expect(await app.sessionRepository.getSession('old-ride')).toBeNull();
    expect(platform.fileTransfer.listFileNames()).toEqual([]);
  });

  it('names the cause of a refusal', async () => {
    const { platform } = await renderWithRides('/settings');
    platform.fileTransfer.fileToPick = (await createOldPhoneBackup()).subarray(0, 5000);

    await press(/^Restore/);

    expect(screen.getByText('This backup is incomplete')).toBeOnTheScreen();
  });

  it('opens the preview after the rider has left the view that started it', async () => {
    const { platform } = await renderWithRides('/history', 0);
    const releasePicker = await holdPickedBackup(platform);
    await press('Restore a backup');
    await press('Trends', 'tab');

    await releasePicker();
    await press('Restore');

    expect(screen.getByText('Restored 2 rides and 1 workout')).toBeOnTheScreen();
  });

  it('is refused when a ride has started behind the preview', async () => {
    const { app } = await openRestorePreview();
    act(() => void app.rides.startRide({ mode: 'free' }));

    await press('Restore');

    expect(screen.getByText('Finish your ride first')).toBeOnTheScreen();
  });

  it('runs once on a double tap', async () => {
    const { platform } = await openRestorePreview();
    const attachSnapshot = jest.spyOn(platform.database, 'attachSnapshot');

    await pressTwice('Restore');

    expect(attachSnapshot).toHaveBeenCalledTimes(1);
  });

  it('is disabled in an empty History during a backup', async () => {
    const { platform } = await renderWithRides('/settings', 0);
    jest.spyOn(platform.fileTransfer, 'shareFile').mockReturnValue(new Promise(() => undefined));
    await press(/^Back up/);

    await press('History', 'tab');

    expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeDisabled();
  });

  it('fills an empty History', async () => {
    const { platform } = await renderWithRides('/history', 0);
    platform.fileTransfer.fileToPick = await createOldPhoneBackup();

    await press('Restore a backup');
    await press('Restore');

    expect(screen.getByText('Restored 2 rides and 1 workout')).toBeOnTheScreen();
    expect(screen.queryByText('No workouts yet')).toBeNull();
  });
});

describe('Delete all data', () => {
  it('asks first, and says that health records stay', async () => {
    const { app } = await renderWithRides('/settings');

    await press(/^Delete all data/);
    expect(screen.getByText(/Your health records stay/)).toBeOnTheScreen();
    await press('Cancel');

    expect(await app.sessionRepository.getSession('ride-1')).not.toBeNull();
  });

  it('returns the app to its first-run state', async () => {
    const { app } = await renderApp({
      initialUrl: '/settings',
      async prepare({ app, bike, clock }) {
        await app.sessionRepository.saveFinishedSession(
          buildSessionDetail({ segments: [{ durationSec: 10 }] }),
          { storedSampleCount: 0 },
        );
        await app.settings.update({ units: 'imperial' });
        void app.devices.connect(bike.device);
        await clock.advance(5000);
      },
    });
    expect(screen.getByRole('button', { name: /^Forget/ })).toBeOnTheScreen();

    await press(/^Delete all data/);
    await press('Delete everything');

    expect(screen.queryByRole('button', { name: /^Forget/ })).toBeNull();
    expect(app.settings.store.getState()).toEqual(DEFAULT_SETTINGS);
    await press('History', 'tab');
    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  });
});
