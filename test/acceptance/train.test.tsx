import { act, screen } from '@testing-library/react-native';

import { NodeDatabase } from '@/dev/NodeDatabase';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/src/hooks/useThrottledPress';
import { THEME_COLORS } from '@/src/theme/tokens';
import { buildWorkout } from '@/test/support/buildWorkout';
import { advanceTime, press, renderApp } from '@/test/support/renderApp';

const BIKE_NAME = /Echo Bike 004130/;

/** Indoor Bike Data with only the power field, 200 W. */
const POWER_ONLY_PACKET = Uint8Array.of(0x41, 0x00, 0xc8, 0x00);

const getButton = (name) => screen.getByRole('button', { name });
const connectBike = ({ app, bike }) => app.devices.connect(bike.device);

async function rideCustomWorkout({ app, bike, clock }) {
  await app.devices.connect(bike.device);
  const id = await app.workouts.saveWorkout(buildWorkout({ rounds: 2, workSec: 10, restSec: 5 }));
  app.rides.startRide({ mode: 'interval', workout: await app.workouts.getWorkout(id) });
  await clock.advance(36_000);
  app.rides.clearOutcome();
}

it('check 2: with no bike, Free Ride leaves Start disabled and Scan highlighted', async () => {
  await renderApp();

  await press('Free Ride', 'radio');

  expect(getButton('Start')).toBeDisabled();
  expect(screen.getByText('Scan')).toHaveStyle({ color: THEME_COLORS.light.onPrimary });
});

it('does not touch Bluetooth on a first run', async () => {
  const { bleTransport } = await renderApp();

  expect(bleTransport.hasBeenUsed).toBe(false);
});

it('reaches the live screen in five taps', async () => {
  const { getPathname } = await renderApp();

  for (const name of ['Scan', BIKE_NAME, /Polar H10/, 'Done', 'Start']) await press(name);

  expect(getPathname()).toBe('/live');
});

it('shows the console number and the live cadence', async () => {
  const { bike } = await renderApp({ prepare: connectBike });

  bike.setSteadyWatts(240);
  await advanceTime(1000);

  expect(screen.getByText(BIKE_NAME)).toBeOnTheScreen();
  expect(screen.getByText('Connected · 60 rpm')).toBeOnTheScreen();
});

it('drops a heart rate that is older than 5 s', async () => {
  const { strap } = await renderApp({ prepare: ({ app, strap }) => app.devices.connect(strap.device) });
  await advanceTime(1000);
  expect(screen.getByText(/Strap · \d+ bpm/)).toBeOnTheScreen();

  strap.isStalled = true;
  await advanceTime(5000);

  expect(screen.getByText('Strap · -- bpm')).toBeOnTheScreen();
});

it('keeps the cadence through a packet that has none', async () => {
  const { bike } = await renderApp({ prepare: connectBike });
  bike.setSteadyWatts(240);
  await advanceTime(1000);

  act(() => bike.peripheral.notify(POWER_ONLY_PACKET));

  expect(screen.getByText('Connected · 60 rpm')).toBeOnTheScreen();
});

it('disables Start until a backup has finished', async () => {
  const { app, platform } = await renderApp({ prepare: connectBike });
  let finishSharing;
  const isSharing = new Promise((resolveIsSharing) => {
    jest.spyOn(platform.fileTransfer, 'shareFile').mockImplementation(() => {
      resolveIsSharing(true);
      return new Promise((resolve) => (finishSharing = resolve));
    });
  });
  await act(() => Promise.race([app.transfer.backUp(), isSharing]));
  expect(screen.getByText('Backing up… Start in a moment.')).toBeOnTheScreen();
  expect(getButton('Start')).toBeDisabled();

  await act(async () => finishSharing());
  await advanceTime();

  expect(getButton('Start')).toBeEnabled();
});

it('frees the bike on Disconnect', async () => {
  const { bike } = await renderApp({ prepare: connectBike });

  await press('Disconnect');

  expect(bike.peripheral.isConnected()).toBe(false);
});

it('connects the remembered bike on Reconnect', async () => {
  await renderApp({ prepare: connectBike });
  await press('Disconnect');
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

  await press('Reconnect');

  expect(getButton('Start')).toBeEnabled();
});

it('stays disconnected after a double tap of Disconnect', async () => {
  const { bike } = await renderApp({ prepare: connectBike });

  await press('Disconnect');
  await press('Reconnect');

  expect(bike.peripheral.isConnected()).toBe(false);
});

it('disables Start while the bike is lost', async () => {
  const { bike } = await renderApp({ prepare: connectBike });

  await act(async () => bike.drop());

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  expect(getButton('Start')).toBeDisabled();
});

it('connects the remembered bike after a relaunch', async () => {
  const database = new NodeDatabase();
  await renderApp({ database, prepare: connectBike });

  await renderApp({ database });

  expect(getButton('Start')).toBeEnabled();
});

it('leads from the Zone 2 heart rate warning to Scan', async () => {
  const { getPathname } = await renderApp();
  await press('Zone 2', 'radio');
  expect(screen.getByText('Zone 2 needs heart rate')).toBeOnTheScreen();

  await press('Connect a heart rate source');

  expect(getPathname()).toBe('/scan');
});

it('leads from the assumed max heart rate to the zone editor', async () => {
  const { getPathname } = await renderApp();
  expect(screen.getByText('Assumes max heart rate 190')).toBeOnTheScreen();

  await press('Set yours');

  expect(getPathname()).toBe('/settings/zones');
});

it('shows no Zone 2 hint with a strap and a confirmed max heart rate', async () => {
  await renderApp({
    prepare: ({ app, strap }) =>
      Promise.all([app.devices.connect(strap.device), app.settings.update({ isMaxHrSet: true })]),
  });

  await press('Zone 2', 'radio');

  expect(screen.queryByText(/needs heart rate|Assumes/)).toBeNull();
});

it('leads to Workouts when no workout has been ridden', async () => {
  const { getPathname } = await renderApp();

  await press(/^Choose a workout/);

  expect(getPathname()).toBe('/workouts');
});

it('loads the last used workout on Try again after a failed read', async () => {
  await renderApp({
    async prepare(testApp) {
      await rideCustomWorkout(testApp);
      jest
        .spyOn(testApp.app.workouts, 'getLastUsedWorkout')
        .mockRejectedValueOnce(new Error('disk I/O error'));
    },
  });
  expect(screen.getByText('Couldn’t be loaded')).toBeOnTheScreen();

  await press('Try again');

  expect(screen.getByRole('radio', { name: 'Friday Finisher' })).toBeOnTheScreen();
});

it('shows the rounds and duration of the last used workout', async () => {
  await renderApp({ prepare: rideCustomWorkout });

  expect(screen.getByText('Last used · 2 rounds · 30 s')).toBeOnTheScreen();
});

it('starts the last used workout', async () => {
  const { app } = await renderApp({ prepare: rideCustomWorkout });

  await press('Friday Finisher', 'radio');
  await press('Start');

  expect(app.rides.store.getState()).toMatchObject({ status: 'getReady', workoutName: 'Friday Finisher' });
});

it('selects Free Ride when the selected workout is deleted', async () => {
  const { app } = await renderApp({ prepare: rideCustomWorkout });
  await press('Friday Finisher', 'radio');

  await act(async () => app.workouts.deleteWorkout((await app.workouts.getLastUsedWorkout()).id));
  await advanceTime();

  expect(screen.getByRole('radio', { name: 'Free Ride' })).toBeChecked();
});
