import { openURL } from 'expo-linking';
import {
  SdkAvailabilityStatus,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  requestPermission,
  type RecordType,
} from 'react-native-health-connect';

import {
  HEALTH_DATA_KINDS,
  classifyPermission,
  type HealthDataKind,
  type HealthPermission,
  type HealthSink,
  type HealthWorkout,
} from '@/src/services/health/healthSink';

import { buildHealthConnectRecords } from './healthConnectRecords';

/** The record type whose write permission covers each kind. Cadence has no permission of its own. */
const PERMISSION_TYPES = {
  workout: 'ExerciseSession',
  activeEnergy: 'ActiveCaloriesBurned',
  distance: 'Distance',
  heartRate: 'HeartRate',
  power: 'Power',
  cadence: 'ExerciseSession',
} as const satisfies Record<HealthDataKind, RecordType>;

const INSTALL_PAGE_URL =
  'market://details?id=com.google.android.apps.healthdata&url=healthconnect%3A%2F%2Fonboarding';

async function getDeniedKinds(): Promise<HealthDataKind[]> {
  const grants = await getGrantedPermissions();
  return HEALTH_DATA_KINDS.filter(
    (kind) =>
      !grants.some((grant) => grant.accessType === 'write' && grant.recordType === PERMISSION_TYPES[kind]),
  );
}

export function createHealthConnectSink(): HealthSink {
  let isInitialized = false;
  // Health Connect does not tell a refusal from a question never asked.
  let hasRequested = false;

  async function getPermission(): Promise<HealthPermission> {
    const sdkStatus = await getSdkStatus();
    if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) {
      return { status: 'updateRequired' };
    }
    if (sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) return { status: 'unavailable' };

    await initializeOnce();
    const permission = classifyPermission(await getDeniedKinds());
    return permission.status === 'denied' && !hasRequested ? { status: 'undetermined' } : permission;
  }

  async function initializeOnce(): Promise<void> {
    isInitialized ||= await initialize();
  }

  async function saveWorkout(workout: HealthWorkout): Promise<string> {
    await initializeOnce();
    const deniedKinds = await getDeniedKinds();
    if (deniedKinds.includes('workout'))
      throw new Error('the write permission for ExerciseSession is not granted');

    const records = buildHealthConnectRecords(workout, Date.now());
    // A call takes one record type and at least one record.
    for (const kind of HEALTH_DATA_KINDS) {
      const isWritten = kind !== 'workout' && !deniedKinds.includes(kind) && records[kind].length > 0;
      if (isWritten) await insertRecords(records[kind]);
    }
    // The session goes last, so that other apps never import it without its data.
    const [recordId] = await insertRecords(records.workout);
    if (!recordId) throw new Error(`insertRecords returned no id for session ${workout.sessionId}`);
    return recordId;
  }

  return {
    storeName: 'Health Connect',
    settingsDirections: 'In Health Connect, tap App permissions, then Squall.',
    getPermission,
    async requestPermission() {
      const permission = await getPermission();
      if (permission.status === 'unavailable' || permission.status === 'updateRequired') return permission;

      const recordTypes = [...new Set(Object.values(PERMISSION_TYPES))];
      await requestPermission(recordTypes.map((recordType) => ({ accessType: 'write', recordType })));
      hasRequested = true;
      return getPermission();
    },
    saveWorkout,
    async openSettings() {
      // Without the store, openHealthConnectSettings starts an activity that does not exist, and crashes.
      if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) openHealthConnectSettings();
      else await openURL(INSTALL_PAGE_URL);
    },
  };
}
