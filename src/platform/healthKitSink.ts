import {
  AuthorizationStatus,
  WorkoutActivityType,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  isObjectTypeAvailable,
  requestAuthorization,
  saveWorkoutSample,
  type QuantitySampleForSaving,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import {
  HEALTH_DATA_KINDS,
  classifyPermission,
  type HealthDataKind,
  type HealthIncrement,
  type HealthPermission,
  type HealthPoint,
  type HealthSink,
  type HealthWorkout,
  type SaveOptions,
} from '@/src/services/health/healthSink';

const TYPES = {
  workout: 'HKWorkoutTypeIdentifier',
  activeEnergy: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  distance: 'HKQuantityTypeIdentifierDistanceCycling',
  heartRate: 'HKQuantityTypeIdentifierHeartRate',
  power: 'HKQuantityTypeIdentifierCyclingPower',
  cadence: 'HKQuantityTypeIdentifierCyclingCadence',
} as const satisfies Record<HealthDataKind, string>;

const HEALTH_APP_URL = 'x-apple-health://';

/** `HKError.errorNoData`. The library reports an error only as `NSError.description`, which has the code. */
const NO_DATA_ERROR_PATTERN = /\bCode=11\b/;

/** Power and cadence exist from iOS 17. */
function getAvailableKinds(): HealthDataKind[] {
  return HEALTH_DATA_KINDS.filter((kind) => isObjectTypeAvailable(TYPES[kind]));
}

function isAuthorized(kind: HealthDataKind): boolean {
  return authorizationStatusFor(TYPES[kind]) === AuthorizationStatus.sharingAuthorized;
}

async function getPermission(): Promise<HealthPermission> {
  if (!isHealthDataAvailable()) return { status: 'unavailable' };
  if (authorizationStatusFor(TYPES.workout) === AuthorizationStatus.notDetermined)
    return { status: 'undetermined' };
  return classifyPermission(getAvailableKinds().filter((kind) => !isAuthorized(kind)));
}

async function requestPermission(): Promise<HealthPermission> {
  // The result says only that the sheet closed, not what the rider chose.
  if (isHealthDataAvailable())
    await requestAuthorization({ toShare: getAvailableKinds().map((kind) => TYPES[kind]) });
  return getPermission();
}

function convertPointToIncrement({ timeMs, value }: HealthPoint): HealthIncrement {
  return { startMs: timeMs, endMs: timeMs, value };
}

function buildQuantities(
  workout: HealthWorkout,
  kinds: readonly HealthDataKind[],
): QuantitySampleForSaving[] {
  const series = [
    { kind: 'activeEnergy', unit: 'kcal', entries: workout.calorieIncrements },
    { kind: 'distance', unit: 'm', entries: workout.distanceIncrements },
    { kind: 'heartRate', unit: 'count/min', entries: workout.heartRateBpm.map(convertPointToIncrement) },
    { kind: 'power', unit: 'W', entries: workout.powerWatts.map(convertPointToIncrement) },
    { kind: 'cadence', unit: 'count/min', entries: workout.cadenceRpm.map(convertPointToIncrement) },
  ] as const;
  return series
    .filter(({ kind }) => kinds.includes(kind))
    .flatMap(({ kind, unit, entries }) =>
      entries.map(({ startMs, endMs, value }) => ({
        quantityType: TYPES[kind],
        quantity: value,
        unit,
        startDate: new Date(startMs),
        endDate: new Date(endMs),
      })),
    );
}

async function deleteSessionObjects(kind: HealthDataKind, sessionId: string): Promise<void> {
  try {
    await deleteObjects(TYPES[kind], { metadata: { withMetadataKey: 'HKExternalUUID', value: sessionId } });
  } catch (error) {
    if (!NO_DATA_ERROR_PATTERN.test(String(error))) throw error;
  }
}

async function saveWorkout(workout: HealthWorkout, { isRetry }: SaveOptions): Promise<string> {
  const { sessionId } = workout;
  // A filter without a value would delete every ride.
  if (!sessionId) throw new Error('workout.sessionId must not be empty');

  // One sample of a denied type rejects the save after the workout is already stored.
  const kinds = getAvailableKinds().filter(isAuthorized);
  // An earlier attempt may have stored any part of the ride. A sync identifier cannot replace it: the
  // library copies the workout's metadata to every sample, and the samples would replace each other.
  if (isRetry) for (const kind of kinds) await deleteSessionObjects(kind, sessionId);

  const { uuid } = await saveWorkoutSample(
    WorkoutActivityType.cycling,
    buildQuantities(workout, kinds),
    new Date(workout.startMs),
    new Date(workout.endMs),
    {
      energyBurned: kinds.includes('activeEnergy') ? workout.calories : undefined,
      distance: kinds.includes('distance') ? workout.distanceM : undefined,
    },
    { HKIndoorWorkout: true, HKExternalUUID: sessionId },
  );
  return uuid;
}

export function createHealthKitSink(): HealthSink {
  return {
    storeName: 'Apple Health',
    settingsDirections: 'In Health, tap your picture, then Apps, then Squall.',
    getPermission,
    requestPermission,
    saveWorkout,
    async openSettings() {
      await openURL(HEALTH_APP_URL);
    },
  };
}
