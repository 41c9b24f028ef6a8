import type {
  FilterForSamples,
  QuantitySampleForSaving,
  WorkoutTotals,
} from '@kingstinct/react-native-healthkit';
import { AuthorizationStatus, WorkoutActivityType } from '@kingstinct/react-native-healthkit/types';

export const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
export const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
export const DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceCycling';
export const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
export const POWER_TYPE = 'HKQuantityTypeIdentifierCyclingPower';
export const CADENCE_TYPE = 'HKQuantityTypeIdentifierCyclingCadence';

const TYPE_RULES: Record<string, { unit?: string; minIosVersion: number }> = {
  [WORKOUT_TYPE]: { minIosVersion: 8 },
  [ENERGY_TYPE]: { unit: 'kcal', minIosVersion: 8 },
  [DISTANCE_TYPE]: { unit: 'm', minIosVersion: 8 },
  [HEART_RATE_TYPE]: { unit: 'count/min', minIosVersion: 8 },
  [POWER_TYPE]: { unit: 'W', minIosVersion: 17 },
  [CADENCE_TYPE]: { unit: 'count/min', minIosVersion: 17 },
};

type Metadata = Record<string, unknown>;

interface StoredObject extends WorkoutTotals {
  type: string;
  uuid: string;
  startDate: Date;
  endDate: Date;
  metadata: Metadata;
  quantity?: number;
  activityType?: number;
}

function createState() {
  return {
    iosVersion: 18,
    isAvailable: true,
    /** The types that the rider switches off on the authorization sheet. */
    refusedTypes: [] as string[],
    statuses: new Map<string, AuthorizationStatus>(),
    sheetCount: 0,
    isLocked: false,
    /** Fails a save after its workout is stored and before its samples are. */
    isSampleWriteFailing: false,
    objects: [] as StoredObject[],
    uuidCount: 0,
  };
}

/** The phone behind `healthKitModule`. Tests change its fields and read its objects. */
export const healthKit = {
  ...createState(),
  reset: () => void Object.assign(healthKit, createState()),
  getObjects: (type: string): StoredObject[] => healthKit.objects.filter((object) => object.type === type),
};

function createError(code: number, description: string): Error {
  return new Error(`Error Domain=com.apple.healthkit Code=${code} "${description}"`);
}

function isObjectTypeAvailable(type: string): boolean {
  return healthKit.iosVersion >= (TYPE_RULES[type]?.minIosVersion ?? Infinity);
}

function authorizationStatusFor(type: string): AuthorizationStatus {
  if (!isObjectTypeAvailable(type))
    throw new Error(`Failed initializing unrecognized objectType identifier ${type}`);
  return healthKit.statuses.get(type) ?? AuthorizationStatus.notDetermined;
}

function assertAuthorized(type: string): void {
  if (authorizationStatusFor(type) !== AuthorizationStatus.sharingAuthorized)
    throw createError(4, 'Not authorized');
}

function assertValidSample({
  quantityType,
  quantity,
  unit,
  startDate,
  endDate,
}: QuantitySampleForSaving): void {
  authorizationStatusFor(quantityType);
  if (unit !== TYPE_RULES[quantityType]?.unit) throw new Error(`unit ${unit} does not fit ${quantityType}`);
  if (!Number.isFinite(quantity)) throw new Error(`quantity must be finite, received ${quantity}`);
  if (!(startDate <= endDate)) throw new Error('endDate must not be less than startDate');
}

function storeObject(object: Omit<StoredObject, 'uuid'>): StoredObject {
  const storedObject = { ...object, uuid: `uuid-${(healthKit.uuidCount += 1)}` };
  healthKit.objects.push(storedObject);
  return storedObject;
}

/**
 * Stands in for @kingstinct/react-native-healthkit, with the rules of its Swift source. It cannot read.
 * @public Tests load it through `jest.requireActual`.
 */
export const healthKitModule = {
  AuthorizationStatus,
  WorkoutActivityType,
  isHealthDataAvailable: () => healthKit.isAvailable,
  isObjectTypeAvailable,
  authorizationStatusFor,

  /** Asks once per type, and resolves to true whatever the answer. */
  async requestAuthorization({ toShare = [], toRead = [] }: { toShare?: string[]; toRead?: string[] }) {
    if (!healthKit.isAvailable) throw createError(1, 'Health data is unavailable on this device');
    if (toRead.length > 0) throw new Error(`toRead must be empty, received ${toRead.join(', ')}`);
    const newTypes = toShare.filter((type) => isObjectTypeAvailable(type) && !healthKit.statuses.has(type));
    if (newTypes.length > 0) healthKit.sheetCount += 1;
    for (const type of newTypes) {
      const isRefused = healthKit.refusedTypes.includes(type);
      healthKit.statuses.set(
        type,
        isRefused ? AuthorizationStatus.sharingDenied : AuthorizationStatus.sharingAuthorized,
      );
    }
    return true;
  },

  /** A filter without a value matches every object that has the key. */
  async deleteObjects(type: string, { metadata: filter }: FilterForSamples) {
    assertAuthorized(type);
    if (!filter) throw new Error('Unable to create predicate for deleting objects');
    if (healthKit.isLocked) throw createError(6, 'Protected health data is inaccessible');
    const matches = healthKit.getObjects(type).filter(({ metadata }) => {
      const value = metadata[filter.withMetadataKey];
      return filter.value === undefined ? value !== undefined : value === filter.value;
    });
    if (matches.length === 0) throw createError(11, 'No data available for the specified predicate.');
    healthKit.objects = healthKit.objects.filter((object) => !matches.includes(object));
    return matches.length;
  },

  /** Not atomic. A total that is 0 or absent becomes the last sample of its unit. */
  async saveWorkoutSample(
    activityType: number,
    quantities: readonly QuantitySampleForSaving[],
    startDate: Date,
    endDate: Date,
    totals: WorkoutTotals = {},
    metadata: Metadata = {},
  ) {
    if (startDate > endDate) throw new Error('endDate must not be less than startDate');
    quantities.forEach(assertValidSample);
    const getLastQuantity = (unit: string) => quantities.findLast((sample) => sample.unit === unit)?.quantity;
    const energyBurned = totals.energyBurned || getLastQuantity('kcal');
    const distance = totals.distance || getLastQuantity('m');

    assertAuthorized(WORKOUT_TYPE);
    const workout = storeObject({
      type: WORKOUT_TYPE,
      activityType,
      startDate,
      endDate,
      energyBurned,
      distance,
      metadata,
    });

    if (healthKit.isSampleWriteFailing) throw createError(100, 'Transaction failure');
    for (const sample of quantities) assertAuthorized(sample.quantityType);
    for (const sample of quantities) storeObject({ ...sample, type: sample.quantityType, metadata });
    return { uuid: workout.uuid };
  },
};
