import '@expo/metro-runtime';
import './browser/coveredScreens.css';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { AppRoot } from '@/components/AppRoot';
import { createApp } from '@/src/createApp';
import { appState } from '@/src/platform/appState';
import { createCuePlayer } from '@/src/platform/cuePlayer';
import { createFileTransfer } from '@/src/platform/fileTransfer';
import { haptics } from '@/src/platform/haptics';
import { keepAwake } from '@/src/platform/keepAwake';
import { orientation } from '@/src/platform/orientation';
import { createSqliteDatabase } from '@/src/platform/sqliteDatabase';
import { systemClock } from '@/src/platform/systemClock';
import { openSettings } from '@/src/platform/systemSettings';
import type { PlatformServices } from '@/src/services/platformServices';
import { FakeHealthSink } from '@/test/support/FakeHealthSink';

import { createSimulatedDevices } from './bluetooth/simulatedDevices';
import { createBrowserStorage } from './browser/browserStorage';
import { loadSampleHistory } from './sampleHistory';
import { Simulator } from './simulator/Simulator';

const devices = createSimulatedDevices(systemClock);
const healthSink = new FakeHealthSink();
const storage =
  Platform.OS === 'web'
    ? createBrowserStorage()
    : { database: createSqliteDatabase(), fileTransfer: createFileTransfer() };

const platform: PlatformServices = {
  ...storage,
  bleTransport: devices.bleTransport,
  healthSink,
  // Android refuses a connectedDevice service to an app that holds no Bluetooth permission.
  backgroundTask: { start() {}, update() {}, stop() {} },
  cuePlayer: createCuePlayer(),
  clock: systemClock,
  createId: randomUUID,
  appState,
  haptics,
  keepAwake,
  orientation,
  openSettings,
};

const app = createApp(platform);
void app.launch.start();

// Browser tests and the browser's console drive the stand-ins through this global.
Object.assign(globalThis, {
  squall: { app, platform, devices, healthSink, loadSampleHistory: () => loadSampleHistory(app) },
});

function DevRoot() {
  return (
    <Simulator app={app} devices={devices} healthSink={healthSink}>
      <AppRoot app={app} />
    </Simulator>
  );
}

registerRootComponent(DevRoot);
