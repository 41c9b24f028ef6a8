import { act, screen } from '@testing-library/react-native';

import { NodeDatabase } from '@/dev/NodeDatabase';
import { THEME_COLORS } from '@/src/theme/tokens';
import { advanceTime, LANDSCAPE, press, renderApp, rotateTo } from '@/test/support/renderApp';

const BIKE_NAME = /Echo Bike 004130/;
const WORKOUT_DRAFT = {
  name: 'Friday Finisher',
  rounds: 2,
  workSec: 10,
  restSec: 5,
  warmupSec: 0,
  cooldownSec: 0,
  workCalorieGoal: null,
  isRoundDurationFixed: false,
  targetWatts: null,
  audioCues: true,
};

const getButton = (name) => screen.getByRole('button', { name });
const connectBike = ({ app, bike }) => app.devices.connect(bike.device);

async function rideCustomWorkout({ app, bike, clock }) {
  await app.devices.connect(bike.device);
  const id = await app.workouts.saveWorkout(WORKOUT_DRAFT);
  app.rides.startRide({ mode: 'interval', workout: await app.workouts.getWorkout(id) });
  await clock.advance(36_000);
  app.rides.clearOutcome();
}

describe('Train', () => {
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

  it('frees the bike on Disconnect', async () => {
    const { bike } = await renderApp({ prepare: connectBike });

    await press('Disconnect');

    expect(bike.peripheral.isConnected()).toBe(false);
  });

  it('connects the remembered bike on Reconnect', async () => {
    await renderApp({ prepare: connectBike });
    await press('Disconnect');

    await press('Reconnect');

    expect(getButton('Start')).toBeEnabled();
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
    await press('Zone 2', 'radio');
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
});

describe('Device Scan', () => {
  const openScan = (prepare?) => renderApp({ initialUrl: '/scan', prepare });

  it('check 3: with the permission denied, explains why and offers Open settings', async () => {
    const openSettings = jest.fn();
    await renderApp({
      overrides: { openSettings },
      prepare: ({ bleTransport }) => bleTransport.setState('unauthorized'),
    });

    await press('Scan');
    await press('Open settings');

    expect(screen.getByText(/Squall uses Bluetooth only to read your bike/)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('shows a banner while Bluetooth is off, and results once it is on', async () => {
    const { bleTransport } = await openScan(({ bleTransport }) => bleTransport.setState('poweredOff'));
    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();

    await act(async () => bleTransport.setState('poweredOn'));

    expect(getButton(BIKE_NAME)).toBeOnTheScreen();
  });

  it('says that location is off', async () => {
    await openScan(({ bleTransport }) => (bleTransport.scanFailure = 'locationOff'));

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
  });

  it('shows the signal strength of each result', async () => {
    await openScan();

    expect(screen.getAllByLabelText(/ signal$/).map(({ props }) => props['aria-label'])).toEqual(
      ['Strong', 'Fair', 'Weak', 'Strong', 'Good'].map((level) => `${level} signal`),
    );
  });

  it('lists a trainer as disabled and not supported', async () => {
    await openScan();

    expect(getButton(/KICKR/)).toBeDisabled();
    expect(getButton(/KICKR/)).toHaveTextContent(/Not supported/);
  });

  it('shows the empty state with tips after 15 s without a result', async () => {
    await openScan(({ bleTransport }) => (bleTransport.isScanEmpty = true));

    await advanceTime(15_000);

    expect(screen.getByText('No devices found')).toBeOnTheScreen();
    expect(screen.getByText(/An Apple Watch can’t broadcast/)).toBeOnTheScreen();
  });

  it('finds devices on Scan again', async () => {
    const { bleTransport } = await openScan(({ bleTransport }) => (bleTransport.isScanEmpty = true));
    await advanceTime(15_000);
    bleTransport.isScanEmpty = false;

    await press('Scan again');

    expect(getButton(BIKE_NAME)).toBeOnTheScreen();
  });

  it('returns to the list with advice when a connection times out', async () => {
    await openScan(({ bike }) => (bike.peripheral.connectDelayMs = 60_000));

    await press(BIKE_NAME);
    await advanceTime(10_000);

    expect(getButton(BIKE_NAME)).toBeEnabled();
    expect(getButton(BIKE_NAME)).toHaveTextContent(/Timed out. Hold CONNECT/);
  });

  it('keeps its scan across a rotation', async () => {
    const { bleTransport } = await openScan();

    await rotateTo(LANDSCAPE);

    expect([bleTransport.isScanning(), bleTransport.scanStartCount]).toEqual([true, 1]);
  });

  it('adds a strap to a ride in progress', async () => {
    const { app, getPathname } = await renderApp({ prepare: connectBike });
    await press('Start');
    await press(/No HR source/);

    await press(/Polar H10/);
    await press('Done');
    await advanceTime(2000);

    expect(getPathname()).toBe('/live');
    expect(app.rides.store.getState()).toMatchObject({ status: 'active', hr: expect.any(Number) });
  });

  it('stops scanning when it closes', async () => {
    const { bleTransport } = await openScan();

    await press('Done');

    expect(bleTransport.isScanning()).toBe(false);
  });
});

describe('Settings', () => {
  it('forgets a device after a confirmation', async () => {
    await renderApp({ initialUrl: '/settings', prepare: connectBike });

    await press('Forget Echo Bike 004130');
    await press('Forget');

    expect(screen.getByText('No remembered devices yet')).toBeOnTheScreen();
  });
});
