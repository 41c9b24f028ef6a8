import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const ICON_SOURCE_PATH = 'assets/images/notification-icon.png';
const ICON_RESOURCE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Android 14 crashes a foreground service whose type the manifest does not declare. */
const withServiceType: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE_NAME),
      {
        $: {
          'android:name': SERVICE_NAME,
          'android:foregroundServiceType': 'connectedDevice',
          'android:exported': 'false',
        },
      },
    ];
    return mod;
  });

const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(path.join(projectRoot, ICON_SOURCE_PATH), path.join(platformProjectRoot, ICON_RESOURCE_PATH));
      return mod;
    },
  ]);

/** Declares the Android foreground service of react-native-background-actions, and its notification icon. */
const withRideService: ConfigPlugin = (config) =>
  withPlugins(config, [withServiceType, withNotificationIcon]);

export default withRideService;
