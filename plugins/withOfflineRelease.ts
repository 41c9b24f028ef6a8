import path from 'node:path';

import { XML, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** A debug build needs these to reach Metro and to draw its error overlay. */
const DEBUG_ONLY_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': DEBUG_ONLY_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    })),
  },
};

/**
 * Removes the debug-only permissions from an Android release build. Gradle gives a build type's manifest
 * priority over the main one and over every library's.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const manifestPath = path.join(
        mod.modRequest.platformProjectRoot,
        'app/src/release/AndroidManifest.xml',
      );
      await XML.writeXMLAsync({ path: manifestPath, xml: RELEASE_MANIFEST });
      return mod;
    },
  ]);

export default withOfflineRelease;
