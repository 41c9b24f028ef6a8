import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService, { type BackgroundTaskOptions } from 'react-native-background-actions';

import type { BackgroundTask, RideNotification } from '@/src/services/platformServices';

import { ANDROID_12_API_LEVEL, ANDROID_13_API_LEVEL } from './androidApiLevels';
import { runBestEffort } from './runBestEffort';

/** Android kills the app if the service is stopped before it has shown its notification. */
const STARTUP_DELAY_MS = 1000;

const SERVICE_OPTIONS: BackgroundTaskOptions = {
  taskName: 'ride',
  // The first title and text also name the notification channel in the system settings.
  taskTitle: 'Ride in progress',
  taskDesc: 'Squall keeps recording with the screen off.',
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: '#FF8F73',
  foregroundServiceType: ['connectedDevice'],
};

/** Starting a `connectedDevice` service without the Bluetooth permission crashes the app. */
async function canStartService(): Promise<boolean> {
  return (
    Number(Platform.Version) < ANDROID_12_API_LEVEL ||
    PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT)
  );
}

/** The library stops whichever service is running when a task resolves, so the task never does. */
function waitForever(): Promise<void> {
  return new Promise(() => undefined);
}

function createForegroundService(): BackgroundTask {
  /** The notification to show, or null when the service is to be stopped. */
  let targetNotification: RideNotification | null = null;
  let lastStep: Promise<void> = Promise.resolve();

  function enqueueStep(step: () => Promise<void>): void {
    lastStep = lastStep.then(step).catch(() => undefined);
  }

  async function showNotification(): Promise<void> {
    if (!targetNotification || !BackgroundService.isRunning()) return;
    await BackgroundService.updateNotification({
      taskTitle: targetNotification.title,
      taskDesc: targetNotification.text,
    });
  }

  /** A refusal hides the notification and changes nothing else. */
  async function requestNotificationPermission(): Promise<void> {
    if (Number(Platform.Version) < ANDROID_13_API_LEVEL) return;
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    enqueueStep(showNotification);
  }

  async function startService(): Promise<void> {
    if (!targetNotification || BackgroundService.isRunning() || !(await canStartService())) return;
    await BackgroundService.start(waitForever, SERVICE_OPTIONS);
    // The dialog comes after the start, which needs the activity in the foreground, and is not awaited.
    runBestEffort(requestNotificationPermission);
    await new Promise((resolve) => setTimeout(resolve, STARTUP_DELAY_MS));
  }

  return {
    start(notification) {
      targetNotification = notification;
      enqueueStep(startService);
      enqueueStep(showNotification);
    },
    update(notification) {
      if (!targetNotification) return;
      targetNotification = notification;
      enqueueStep(showNotification);
    },
    stop() {
      targetNotification = null;
      enqueueStep(async () => {
        if (!targetNotification) await BackgroundService.stop();
      });
    },
  };
}

/** iOS has no service to start: the `bluetooth-central` background mode wakes the app for every packet. */
const NO_BACKGROUND_TASK: BackgroundTask = {
  start: () => undefined,
  update: () => undefined,
  stop: () => undefined,
};

export function createBackgroundTask(): BackgroundTask {
  return Platform.OS === 'android' ? createForegroundService() : NO_BACKGROUND_TASK;
}
