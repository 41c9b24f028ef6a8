import path from 'node:path';

import {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': EXCLUSIONS, 'device-transfer': EXCLUSIONS } },
      });
      return mod;
    },
  ]);

const withRulesReference: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });

/** From Android 12, `allowBackup: false` stops cloud backup but not always a device-to-device transfer. */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesFile, withRulesReference]);

export default withAndroidBackupExclusion;
