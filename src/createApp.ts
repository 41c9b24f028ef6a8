import { createBackupRepository } from './db/backupRepository';
import { createDeviceRepository } from './db/deviceRepository';
import { createEraseRepository } from './db/eraseRepository';
import { createExportRepository } from './db/exportRepository';
import { createHealthSyncRepository } from './db/healthSyncRepository';
import { createHistoryRepository } from './db/historyRepository';
import { openDatabase } from './db/migrations';
import { createQueryQueue } from './db/queryQueue';
import { createRecordingRepository } from './db/recordingRepository';
import { createRecordsRepository } from './db/recordsRepository';
import { createSessionRepository } from './db/sessionRepository';
import { createSettingsRepository } from './db/settingsRepository';
import { createWorkoutRepository } from './db/workoutRepository';
import type { DataTopic } from './services/dataChanges';
import { createDeviceService } from './services/deviceService';
import { createHealthSyncService } from './services/health/healthSyncService';
import { createHistoryService } from './services/historyService';
import { createLaunchService } from './services/launchService';
import type { PlatformServices } from './services/platformServices';
import { createRecordsService } from './services/recordsService';
import { createRideService } from './services/ride/rideService';
import { createSessionService } from './services/sessionService';
import { createSettingsService } from './services/settingsService';
import { createTransferService } from './services/transfer/transferService';
import { createWorkoutService } from './services/workoutService';
import { createDialogStore } from './store/dialogStore';
import { createToastStore } from './store/toastStore';
import { createEmitter } from './utils/emitter';

/** The one composition root. Nothing runs until `launch.start()` is called. */
export function createApp(platform: PlatformServices) {
  const {
    appState,
    bleTransport,
    clock,
    createId,
    cuePlayer,
    fileTransfer,
    haptics,
    healthSink,
    openSettings,
  } = platform;
  const dataChanges = createEmitter<DataTopic>();
  const queue = createQueryQueue(platform.database);
  const sessionRepository = createSessionRepository(queue);
  const recordsRepository = createRecordsRepository(queue);

  const settings = createSettingsService(createSettingsRepository(queue));
  const devices = createDeviceService({
    deviceRepository: createDeviceRepository(queue),
    bleTransport,
    clock,
    appState,
  });
  const sessions = createSessionService({ sessionRepository, dataChanges });
  const records = createRecordsService(recordsRepository);
  const history = createHistoryService({ historyRepository: createHistoryRepository(queue) });
  const workouts = createWorkoutService({
    workoutRepository: createWorkoutRepository(queue),
    dataChanges,
    clock,
    createId,
  });
  const rides = createRideService({
    ...platform,
    recordingRepository: createRecordingRepository(queue),
    sessionRepository,
    recordsRepository,
    dataChanges,
    bikeLink: devices.bikeLink,
    hrLink: devices.hrLink,
    setRideActive: devices.setRideActive,
    settingsStore: settings.store,
    isTransferInProgress: () => transfer.store.getState().activity !== null,
  });
  const healthSync = createHealthSyncService({
    healthSink,
    healthSyncRepository: createHealthSyncRepository(queue),
    sessionRepository,
    settingsStore: settings.store,
    appState,
    dataChanges,
  });
  const transfer = createTransferService({
    sessionRepository,
    exportRepository: createExportRepository(queue),
    backupRepository: createBackupRepository(queue),
    eraseRepository: createEraseRepository(queue),
    fileTransfer,
    clock,
    dataChanges,
    isRideInProgress: () => rides.store.getState().status !== 'idle',
    onSettingsRestored: settings.load,
    async onDataErased() {
      await settings.load();
      await rides.loadInterruptedRide();
      await devices.reset();
    },
  });

  const launch = createLaunchService(async () => {
    platform.orientation.lockPortrait();
    await openDatabase(queue);
    await settings.load();
    await rides.loadInterruptedRide();
    await devices.start();
    healthSync.start();
    void transfer.start();
  });

  return {
    launch,
    settings,
    devices,
    sessions,
    records,
    history,
    workouts,
    rides,
    healthSync,
    transfer,
    sessionRepository,
    dataChanges,
    clock,
    appState,
    createId,
    cuePlayer,
    haptics,
    openSettings,
    dialogStore: createDialogStore(),
    toastStore: createToastStore(clock),

    /** Releases every timer and subscription. A ride in progress stays recoverable. */
    stop(): void {
      rides.stop();
      healthSync.stop();
      devices.stop();
    },
  };
}

export type App = ReturnType<typeof createApp>;
