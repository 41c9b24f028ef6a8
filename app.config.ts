import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.squall.ride';
const SLATE = '#131A21';
const SLATE_SURFACE = '#1C252E';

const ANDROID_PERMISSIONS = [
  'WAKE_LOCK',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'POST_NOTIFICATIONS',
  'health.WRITE_EXERCISE',
  'health.WRITE_ACTIVE_CALORIES_BURNED',
  'health.WRITE_DISTANCE',
  'health.WRITE_HEART_RATE',
  'health.WRITE_POWER',
];

/** Expo's template and expo-file-system declare these. Files go through the system's picker and share sheet. */
const BLOCKED_ANDROID_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

const config: ExpoConfig = {
  name: 'Squall',
  slug: 'squall',
  scheme: 'squall',
  version,
  platforms: ['ios', 'android'],
  // The app locks portrait at run time, and allows rotation during a ride.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: SLATE_SURFACE,
    },
    permissions: ANDROID_PERMISSIONS.map(qualifyPermission),
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(qualifyPermission),
  },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 132, backgroundColor: SLATE },
    ],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        modes: ['central'],
        bluetoothAlwaysPermission:
          'Squall uses Bluetooth to read your bike and your heart rate strap or watch.',
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthUpdateUsageDescription:
          'Squall saves each ride to Health, with its calories, distance, heart rate, power and cadence.',
        // The plugin always adds this key, by default with a text which claims that the app reads.
        NSHealthShareUsageDescription: 'Squall only saves your rides. It never reads your health data.',
      },
    ],
    'react-native-health-connect',
    './plugins/withHealthPrivacyLink',
    './plugins/withRideService',
    './plugins/withOfflineRelease',
    './plugins/withAndroidBackupExclusion',
    './plugins/withIosBackupExclusion',
  ],
};

export default config;
