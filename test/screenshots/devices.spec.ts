import { captureState } from '../browser/captureState';
import { advanceSeconds, connectDevices, expect, openApp, pressButton, test } from '../browser/fixtures';
import { buildWorkout } from '../support/buildWorkout';

const setBluetoothState = (page, state) =>
  page.evaluate((state) => squall.devices.bleTransport.setState(state), state);

async function captureWhenVisible(page, text, name, options?) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureState(page, name, options);
}

test('Train before a bike is connected', async ({ page }) => {
  await openApp(page);
  await captureWhenVisible(page, 'Connect your bike to start', 'train-first-run', { hasFullHeight: true });

  await page.getByRole('radio', { name: 'Zone 2' }).click();
  await captureWhenVisible(page, 'Zone 2 needs heart rate', 'train-zone2-hints');

  await page.getByRole('radio', { name: 'Free Ride' }).click();
  await page.evaluate(() => squall.app.devices.startScan());
  await captureWhenVisible(page, 'Searching…', 'train-scanning');

  await setBluetoothState(page, 'unauthorized');
  await captureWhenVisible(page, 'Bluetooth not allowed', 'train-unauthorized');

  await setBluetoothState(page, 'poweredOff');
  await captureWhenVisible(page, 'Bluetooth is off', 'train-bluetooth-off');
});

test('Train with a remembered bike', async ({ page }) => {
  await openApp(page);
  await connectDevices(page);
  await advanceSeconds(page, 8);
  await captureWhenVisible(page, /Strap · \d+ bpm/, 'train-connected');

  await page.evaluate(() => squall.app.devices.connect(squall.devices.watch.device));
  await page.evaluate(() => squall.devices.bike.drop());
  await captureWhenVisible(page, 'Reconnecting…', 'train-lost-with-watch');

  await pressButton(page, 'Cancel');
  await advanceSeconds(page, 1);
  await pressButton(page, 'Reconnect');
  await captureWhenVisible(page, 'No answer.', 'train-reconnect-failed');

  await page.evaluate(() => void (squall.devices.bike.peripheral.connectDelayMs = 60_000));
  await pressButton(page, 'Reconnect');
  await captureWhenVisible(page, 'Connecting…', 'train-connecting');
});

test('Scan with results', async ({ page }) => {
  await openApp(page, '/scan');
  await captureWhenVisible(page, 'Not supported', 'scan-results', {
    hasLandscape: true,
    hasFullHeight: true,
  });

  await pressButton(page, /Polar H10/);
  await page.evaluate(() => void (squall.devices.bike.peripheral.connectDelayMs = 60_000));
  await pressButton(page, /Echo Bike 004130/);
  await captureWhenVisible(page, 'Connecting…', 'scan-connecting');

  await advanceSeconds(page, 15);
  await captureWhenVisible(page, 'Timed out.', 'scan-timeout', { hasLandscape: true });
});

test('Scan with remembered devices and a long name', async ({ page }) => {
  await openApp(page);
  await connectDevices(page);
  await page.evaluate(async () => {
    await squall.app.devices.connect(squall.devices.secondBike.device);
    squall.devices.bike.drop();
    squall.devices.watch.peripheral.name = 'Alexandria’s Forerunner 965 Multisport 2';
  });

  await pressButton(page, 'Change bike');

  await captureWhenVisible(page, 'Not seen', 'scan-remembered');
});

test('Scan with nothing to list', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => void (squall.devices.bleTransport.isScanEmpty = true));
  await pressButton(page, 'Scan');
  await captureWhenVisible(page, 'Searching nearby…', 'scan-searching');

  await advanceSeconds(page, 15);
  await captureWhenVisible(page, 'No devices found', 'scan-empty', { hasLandscape: true });

  await page.evaluate(() => void (squall.devices.bleTransport.scanFailure = 'locationOff'));
  await pressButton(page, 'Scan again');
  await captureWhenVisible(page, 'Location is off', 'scan-location-off');

  await page.evaluate(() => void (squall.devices.bleTransport.scanFailure = 'failed'));
  await pressButton(page, 'Scan again');
  await captureWhenVisible(page, 'The search couldn’t start', 'scan-failed');

  await setBluetoothState(page, 'poweredOff');
  await captureWhenVisible(page, 'The search then starts by itself', 'scan-bluetooth-off');

  await setBluetoothState(page, 'unauthorized');
  await captureWhenVisible(page, 'Allow Bluetooth', 'scan-permission-denied', { hasLandscape: true });

  await setBluetoothState(page, 'unsupported');
  await captureWhenVisible(page, 'No Bluetooth on this device', 'scan-unsupported');
});

test('Train while the database is busy or failing', async ({ page }) => {
  await openApp(page);
  await connectDevices(page);
  await page.evaluate(() => {
    squall.platform.fileTransfer.shareFile = () => new Promise(() => undefined);
    void squall.app.transfer.backUp();
  });
  await captureWhenVisible(page, 'Start in a moment', 'train-backing-up');

  await openApp(page);
  await page.evaluate(() => {
    squall.platform.database.selectRows = () => Promise.reject(new Error('disk I/O error'));
    squall.app.dataChanges.emit('workouts');
  });
  await captureWhenVisible(page, 'Couldn’t be loaded', 'train-last-workout-error', { hasFullHeight: true });
});

test('Train with a last used workout', async ({ page }) => {
  await openApp(page);
  await connectDevices(page);
  const structure = { rounds: 8, warmupSec: 300, cooldownSec: 180 };
  await page.evaluate(
    async (workout) => {
      await squall.app.workouts.saveWorkout(workout, workout.id);
      squall.app.rides.startRide({ mode: 'interval', workout });
    },
    buildWorkout({ ...structure, name: 'Friday finisher with the long warm-up 40', audioCues: false }),
  );
  await advanceSeconds(page, 30);
  await page.evaluate(() => squall.app.rides.end());
  await page.waitForFunction(() => squall.app.rides.store.getState().status === 'idle');
  await openApp(page);
  await advanceSeconds(page, 3);

  await page.getByRole('radio', { name: /Friday finisher/ }).click();

  await captureWhenVisible(page, 'Last used', 'train-last-workout', { hasFullHeight: true });
});

test('simulator panel', async ({ page }) => {
  await openApp(page, '/', { hasSimulator: true });
  await captureWhenVisible(page, 'Quick start', 'simulator-closed', { hasLandscape: true });

  await pressButton(page, 'Simulator');

  await captureWhenVisible(page, 'Load sample history', 'simulator-open', { hasLandscape: true });
});

test('remembered devices in Settings', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, '/settings');
  await page.getByText('No remembered devices yet').scrollIntoViewIfNeeded();
  await captureState(page, 'settings-devices-none');

  await connectDevices(page);
  await page.evaluate(() => squall.app.devices.disconnect('hr'));
  await page.getByText('Connect a device').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Used today', 'settings-devices');

  await pressButton(page, 'Forget Echo Bike 004130');
  await captureWhenVisible(page, 'Your rides stay.', 'settings-forget-device');
});
