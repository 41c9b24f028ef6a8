import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

const PROJECT_ROOT = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/images'];
const PREBUILD_TIMEOUT_MS = 180_000;
const ANDROID_SOURCES = 'android/app/src';

let outputDirectory;

function runExpo(...args) {
  return execFileSync(process.execPath, [path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readOutput(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

async function readManifest(sourceSet) {
  return (await XML.parseXMLAsync(readOutput(`${ANDROID_SOURCES}/${sourceSet}/AndroidManifest.xml`)))
    .manifest;
}

/** The main manifest of every installed package that has Android code, as its Gradle build selects it. */
async function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'package-lock.json'), 'utf8'));
  const manifestPaths = Object.keys(packages).flatMap(
    (packagePath) =>
      ['AndroidManifestNew.xml', 'AndroidManifest.xml']
        .map((fileName) => path.join(PROJECT_ROOT, packagePath, 'android/src/main', fileName))
        .find(existsSync) ?? [],
  );
  const documents = await Promise.all(
    manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  return documents.map((document) => document.manifest);
}

function getPermissionAttributes(manifest) {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])].map(
    ({ $ }) => $,
  );
}

/** The permissions of a build type after merging: every declared one, less those marked for removal. */
async function getMergedPermissions(buildType) {
  const manifests = [
    await readManifest(buildType),
    await readManifest('main'),
    ...(await readLibraryManifests()),
  ];
  const attributes = manifests.flatMap(getPermissionAttributes);
  const removedNames = attributes
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  return attributes
    .filter((entry) => !removedNames.includes(entry['android:name']))
    .map((entry) => ({ ...entry, name: entry['android:name'].replace('android.permission.', '') }));
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'squall-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpo('prebuild', '--no-install');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  it('gives a release build only the permissions that the app uses', async () => {
    const permissions = await getMergedPermissions('release');

    expect([...new Set(permissions.map(({ name }) => name))].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
      'health.WRITE_ACTIVE_CALORIES_BURNED',
      'health.WRITE_DISTANCE',
      'health.WRITE_EXERCISE',
      'health.WRITE_HEART_RATE',
      'health.WRITE_POWER',
    ]);
  });

  it('lets a debug build reach Metro', async () => {
    expect(await getMergedPermissions('debug')).toContainEqual(expect.objectContaining({ name: 'INTERNET' }));
  });

  it('asks for no location above Android 11', async () => {
    const permissions = await getMergedPermissions('release');

    expect(permissions.filter(({ name }) => /LOCATION|BLUETOOTH_SCAN/.test(name))).toMatchObject([
      { name: 'BLUETOOTH_SCAN', 'android:usesPermissionFlags': 'neverForLocation' },
      { name: 'ACCESS_COARSE_LOCATION', 'android:maxSdkVersion': '30' },
      { name: 'ACCESS_FINE_LOCATION', 'android:maxSdkVersion': '30' },
    ]);
  });

  it('declares one private service, of type connectedDevice', async () => {
    const [application] = (await readManifest('main')).application;

    expect(application.service.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'connectedDevice',
        'android:exported': 'false',
      },
    ]);
  });

  it("has the service's notification icon", () => {
    expect(readOutput(`${ANDROID_SOURCES}/main/res/drawable-xxxhdpi/notification_icon.png`)).toContain('PNG');
  });

  it('switches backups off and refers to the extraction rules', async () => {
    const [application] = (await readManifest('main')).application;

    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])("excludes the app's files from %s", async (section) => {
    const rules = await XML.parseXMLAsync(
      readOutput(`${ANDROID_SOURCES}/main/res/xml/data_extraction_rules.xml`),
    );

    expect(rules['data-extraction-rules'][section][0].exclude).toContainEqual({
      $: { domain: 'file', path: '.' },
    });
  });

  it.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('receives %s and turns it into a link to the privacy screen', (action) => {
    const activity = readOutput(`${ANDROID_SOURCES}/main/java/app/squall/ride/MainActivity.kt`);

    expect(readOutput(`${ANDROID_SOURCES}/main/AndroidManifest.xml`)).toContain(
      `<action android:name="${action}"/>`,
    );
    expect(activity).toMatch(
      new RegExp(`intent.action == "${action}"[^}]*Uri.parse\\("squall://privacy"\\)`),
    );
  });

  it.each(['onCreate', 'onNewIntent'])('redirects the privacy intent before super.%s', (method) => {
    const activity = readOutput(`${ANDROID_SOURCES}/main/java/app/squall/ride/MainActivity.kt`);

    expect(activity).toMatch(
      new RegExp(`fun ${method}[^}]*redirectHealthPrivacyIntent\\(intent\\)[^}]*super.${method}`),
    );
  });

  it('needs Android 8, as Health Connect does', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^android.minSdkVersion=26$/m);
  });
});

describe('iOS', () => {
  const readInfoPlist = () => plist.parse(readOutput('ios/Squall/Info.plist'));

  it('has the audio and Bluetooth background modes', () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(['audio', 'bluetooth-central']);
  });

  it('has the HealthKit entitlement and no other', () => {
    expect(plist.parse(readOutput('ios/Squall/Squall.entitlements'))).toEqual({
      'com.apple.developer.healthkit': true,
    });
  });

  it('has usage texts for Bluetooth, Health and the development launcher only', () => {
    const usageTexts = Object.entries(readInfoPlist()).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('your bike'),
      NSHealthUpdateUsageDescription: expect.stringContaining('saves each ride'),
      NSHealthShareUsageDescription: expect.stringContaining('never reads'),
      // A build phase of expo-dev-launcher removes this text from a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('starts in portrait and can rotate to landscape', () => {
    expect(readInfoPlist()).toMatchObject({
      EXDefaultScreenOrientationMask: 'UIInterfaceOrientationMaskPortrait',
      UISupportedInterfaceOrientations: expect.arrayContaining([
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    });
  });

  it("follows the system's dark mode", () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe('Automatic');
  });

  it('excludes the database directory from backups before React Native starts', () => {
    expect(readOutput('ios/Squall/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });
});
