import { AppRegistry, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { createBackgroundTask } from '../backgroundTask';

// The library's own JavaScript runs here, over a double of its native module.
jest.mock('react-native-background-actions', () => {
  jest.requireActual('react-native').NativeModules.RNBackgroundActions = {
    start: jest.fn(),
    updateNotification: jest.fn(),
    stop: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-background-actions');
});

const nativeModule = NativeModules.RNBackgroundActions;
const WORK = { title: 'Tabata 20/10', text: 'Work · Round 1 of 8' };
const REST = { title: 'Tabata 20/10', text: 'Rest · Round 1 of 8' };

function createTask({ os = 'android', apiLevel = 34 } = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createBackgroundTask();
}

async function startTask(options) {
  const task = createTask(options);
  task.start(WORK);
  await jest.runAllTimersAsync();
  return task;
}

function getNotificationText() {
  return nativeModule.updateNotification.mock.lastCall?.[0].taskDesc;
}

beforeEach(async () => {
  await BackgroundService.stop();
  jest.useFakeTimers();
  jest.restoreAllMocks();
  for (const method of Object.values(nativeModule)) method.mockReset();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_name, getTask) => void getTask()());
});

it('starts a connectedDevice service with the notification icon', async () => {
  await startTask();

  expect(nativeModule.start.mock.calls).toMatchObject([
    [
      {
        foregroundServiceType: ['connectedDevice'],
        taskIcon: { name: 'notification_icon', type: 'drawable' },
      },
    ],
  ]);
});

it('keeps the service running until it is stopped', async () => {
  await startTask();

  expect(BackgroundService.isRunning()).toBe(true);
});

it("shows the ride's first notification", async () => {
  await startTask();

  expect(getNotificationText()).toBe(WORK.text);
});

it('shows an update that arrives while the service starts', async () => {
  const task = createTask();

  task.start(WORK);
  task.update(REST);
  await jest.runAllTimersAsync();

  expect(getNotificationText()).toBe(REST.text);
});

it('stops the service', async () => {
  const task = await startTask();

  task.stop();
  await jest.runAllTimersAsync();

  expect(BackgroundService.isRunning()).toBe(false);
});

it('delays a stop until the service has had a second to start', async () => {
  const task = createTask();
  task.start(WORK);
  await jest.advanceTimersByTimeAsync(0);

  task.stop();

  await jest.advanceTimersByTimeAsync(999);
  expect(nativeModule.stop).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
});

it('keeps the service for a ride that starts right after another ends', async () => {
  const task = await startTask();

  task.stop();
  task.start(REST);
  await jest.runAllTimersAsync();

  expect(BackgroundService.isRunning()).toBe(true);
  expect(getNotificationText()).toBe(REST.text);
});

it('shows no notification after a stop', async () => {
  const task = await startTask();

  task.stop();
  task.update(REST);
  await jest.runAllTimersAsync();

  expect(getNotificationText()).toBe(WORK.text);
});

it('starts no service without BLUETOOTH_CONNECT', async () => {
  PermissionsAndroid.check.mockResolvedValue(false);

  await startTask();

  expect(nativeModule.start).not.toHaveBeenCalled();
});

it('starts the service with no permission check or request on Android 11', async () => {
  PermissionsAndroid.check.mockResolvedValue(false);

  await startTask({ apiLevel: 30 });

  expect(BackgroundService.isRunning()).toBe(true);
  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});

it('runs the service when the rider refuses notifications', async () => {
  PermissionsAndroid.request.mockResolvedValue('never_ask_again');

  await startTask();

  expect(PermissionsAndroid.request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
  expect(BackgroundService.isRunning()).toBe(true);
});

it('stops the service while the notification dialog is still open', async () => {
  PermissionsAndroid.request.mockReturnValue(new Promise(() => undefined));
  const task = await startTask();

  task.stop();
  await jest.runAllTimersAsync();

  expect(BackgroundService.isRunning()).toBe(false);
});

it('starts the next ride after a start that Android refused', async () => {
  nativeModule.start.mockRejectedValueOnce(new Error('ForegroundServiceStartNotAllowedException'));
  const task = await startTask();

  task.start(REST);
  await jest.runAllTimersAsync();

  expect(BackgroundService.isRunning()).toBe(true);
});

it('starts nothing on iOS', async () => {
  await startTask({ os: 'ios' });

  expect(nativeModule.start).not.toHaveBeenCalled();
});
