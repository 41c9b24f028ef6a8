import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { AppRoot } from '@/components/AppRoot';
import { createApp } from '@/src/createApp';
import { appState } from '@/src/platform/appState';
import { createBackgroundTask } from '@/src/platform/backgroundTask';
import { createBlePlxTransport } from '@/src/platform/blePlxTransport';
import { createCuePlayer } from '@/src/platform/cuePlayer';
import { createFileTransfer } from '@/src/platform/fileTransfer';
import { haptics } from '@/src/platform/haptics';
import { createHealthConnectSink } from '@/src/platform/healthConnectSink';
import { createHealthKitSink } from '@/src/platform/healthKitSink';
import { keepAwake } from '@/src/platform/keepAwake';
import { orientation } from '@/src/platform/orientation';
import { createSqliteDatabase } from '@/src/platform/sqliteDatabase';
import { systemClock } from '@/src/platform/systemClock';
import { openSettings } from '@/src/platform/systemSettings';

// At module scope, because a ride must outlive the screens: Android can destroy the activity and keep the process.
const app = createApp({
  bleTransport: createBlePlxTransport(),
  healthSink: Platform.OS === 'ios' ? createHealthKitSink() : createHealthConnectSink(),
  database: createSqliteDatabase(),
  cuePlayer: createCuePlayer(),
  backgroundTask: createBackgroundTask(),
  fileTransfer: createFileTransfer(),
  clock: systemClock,
  createId: randomUUID,
  appState,
  haptics,
  keepAwake,
  orientation,
  openSettings,
});
void app.launch.start();

registerRootComponent(() => <AppRoot app={app} />);
