import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressTwice } from '@/test/support/pressTwice';
import { advanceTime, LANDSCAPE, press, renderApp, rotateTo } from '@/test/support/renderApp';

const BIKE_NAME = /Echo Bike 004130/;

const getButton = (name) => screen.getByRole('button', { name });
const connectBike = ({ app, bike }) => app.devices.connect(bike.device);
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

it('says that a phone without Bluetooth cannot ride, and offers no settings', async () => {
  await openScan(({ bleTransport }) => bleTransport.setState('unsupported'));

  expect(screen.getByText('No Bluetooth on this device')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
});

it('finds devices on Scan again after a search that could not start', async () => {
  const { bleTransport } = await openScan(({ bleTransport }) => (bleTransport.scanFailure = 'failed'));
  expect(screen.getByText('The search couldn’t start')).toBeOnTheScreen();
  bleTransport.scanFailure = null;

  await press('Scan again');

  expect(getButton(BIKE_NAME)).toBeOnTheScreen();
});

it('connects on a double tap of a device', async () => {
  await openScan();

  await pressTwice(BIKE_NAME);

  expect(getButton(BIKE_NAME)).toHaveTextContent(/Connected/);
});

it('does not ask to end the ride on a double tap of Done', async () => {
  const { getPathname } = await renderApp({ prepare: connectBike });
  await press('Start');
  await press(/No HR source/);

  await pressTwice('Done');

  expect(getPathname()).toBe('/live');
  expect(screen.queryAllByText('Discard?').length).toBe(0);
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

it('announces a failed connection', async () => {
  await openScan(({ bike }) => (bike.peripheral.connectDelayMs = 60_000));

  await press(BIKE_NAME);
  await advanceTime(10_000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Timed out/),
  );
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
