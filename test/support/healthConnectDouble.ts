import type { HealthConnectRecord, Permission, RecordType } from 'react-native-health-connect';

const library = jest.requireActual<typeof import('react-native-health-connect')>(
  'react-native-health-connect',
);
const { SDK_AVAILABLE } = library.SdkAvailabilityStatus;

const MAX_DIALOG_REFUSAL_COUNT = 2;
const MAX_RECORD_BYTES = 1_000_000;
const MAX_CALL_BYTES = 5_000_000;

/** The record types that the app's manifest lets it write, and the permission that each needs. */
const PERMISSIONS_BY_TYPE: Partial<Record<RecordType, string>> = {
  ExerciseSession: 'WRITE_EXERCISE',
  CyclingPedalingCadence: 'WRITE_EXERCISE',
  ActiveCaloriesBurned: 'WRITE_ACTIVE_CALORIES_BURNED',
  Distance: 'WRITE_DISTANCE',
  HeartRate: 'WRITE_HEART_RATE',
  Power: 'WRITE_POWER',
};

function createState() {
  return {
    sdkStatus: SDK_AVAILABLE as number,
    isInitialized: false,
    /** The permissions that the rider leaves off in the dialog. */
    refusedPermissions: [] as string[],
    grantedPermissions: new Set<string>(),
    dialogCount: 0,
    refusalCount: 0,
    settingsOpenCount: 0,
    /** Rejects every insert of this type. */
    failingType: null as RecordType | null,
    /** In the order of their first insert. */
    recordsById: new Map<string, HealthConnectRecord>(),
  };
}

/** The phone behind `healthConnectModule`. Tests change its fields and read its records. */
export const healthConnect = {
  ...createState(),
  reset: () => void Object.assign(healthConnect, createState()),
  getRecords<Type extends RecordType>(
    recordType: Type,
  ): Extract<HealthConnectRecord, { recordType: Type }>[] {
    return [...healthConnect.recordsById.values()].filter(
      (record): record is Extract<HealthConnectRecord, { recordType: Type }> =>
        record.recordType === recordType,
    );
  },
};

function createError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

function assertValid(condition: boolean, message: string): void {
  if (!condition) throw createError('ARGUMENT_VALIDATION_ERROR', message);
}

function assertInRange(name: string, value: number, min: number, max: number): void {
  assertValid(value >= min && value <= max, `${name} must be in [${min}, ${max}], received ${value}`);
}

/** The library converts an unknown unit as its fallback unit, which stores a wrong amount. */
function assertQuantity(quantity: { value: number; unit: string }, expectedUnit: string, max: number): void {
  assertValid(quantity.unit === expectedUnit, `unit must be ${expectedUnit}, received ${quantity.unit}`);
  assertInRange(expectedUnit, quantity.value, 0, max);
}

function validateRecord(record: HealthConnectRecord): void {
  if (!('startTime' in record)) throw createError('INVALID_RECORD_TYPE', record.recordType);
  const [startMs, endMs] = [Date.parse(record.startTime), Date.parse(record.endTime)];
  assertValid(startMs < endMs, 'startTime must be before endTime');
  assertInRange('record bytes', JSON.stringify(record).length, 0, MAX_RECORD_BYTES);

  if ('samples' in record) {
    assertValid(record.samples.length > 0, 'samples must not be empty');
    for (const sample of record.samples) {
      assertInRange('sample time', Date.parse(sample.time), startMs, endMs);
      if ('beatsPerMinute' in sample) assertInRange('beatsPerMinute', sample.beatsPerMinute, 1, 300);
      if ('revolutionsPerMinute' in sample) assertInRange('rpm', sample.revolutionsPerMinute, 0, 10_000);
      if ('power' in sample) assertQuantity(sample.power, 'watts', 100_000);
    }
  }
  if (record.recordType === 'Distance') assertQuantity(record.distance, 'meters', 1_000_000);
  if (record.recordType === 'ActiveCaloriesBurned') assertQuantity(record.energy, 'kilocalories', 1_000_000);
}

function assertInitialized(): void {
  if (!healthConnect.isInitialized)
    throw createError('CLIENT_NOT_INITIALIZED', 'the client is not initialized');
}

function isGranted(recordType: string): boolean {
  return healthConnect.grantedPermissions.has(PERMISSIONS_BY_TYPE[recordType as RecordType] ?? '');
}

async function getGrantedPermissions() {
  assertInitialized();
  return Object.keys(PERMISSIONS_BY_TYPE)
    .filter(isGranted)
    .map((recordType) => ({ accessType: 'write', recordType }));
}

/** A record replaces the one with its `clientRecordId`, unless its version is lower. */
function upsertRecord(record: HealthConnectRecord): string {
  const { clientRecordId, clientRecordVersion = 0 } = record.metadata ?? {};
  const id = `id-${clientRecordId ?? healthConnect.recordsById.size}`;
  const storedVersion = healthConnect.recordsById.get(id)?.metadata?.clientRecordVersion ?? 0;
  if (clientRecordVersion >= storedVersion) healthConnect.recordsById.set(id, record);
  return id;
}

async function storeRecords(recordType: RecordType, records: HealthConnectRecord[]): Promise<string[]> {
  assertInitialized();
  records.forEach(validateRecord);
  assertInRange('call bytes', JSON.stringify(records).length, 0, MAX_CALL_BYTES);
  if (!isGranted(recordType)) throw createError('PERMISSION_ERROR', `no permission to write ${recordType}`);
  if (recordType === healthConnect.failingType)
    throw createError('IO_EXCEPTION', `cannot write ${recordType}`);
  return records.map(upsertRecord);
}

/**
 * Stands in for react-native-health-connect, with its real constants and the rules of its Kotlin source.
 * @public Tests load it through `jest.requireActual`.
 */
export const healthConnectModule = {
  ...library,
  getSdkStatus: async () => healthConnect.sdkStatus,
  getGrantedPermissions,

  async initialize() {
    if (healthConnect.sdkStatus !== SDK_AVAILABLE)
      throw createError('SERVICE_UNAVAILABLE', 'Service not available');
    healthConnect.isInitialized = true;
    return true;
  },

  /** Shows no dialog after two refusals. A refusal is not an error. */
  async requestPermission(requests: Permission[]) {
    assertInitialized();
    const permissions = requests.map(({ accessType, recordType }) => {
      const permission = PERMISSIONS_BY_TYPE[recordType];
      if (accessType !== 'write' || !permission)
        throw new Error(`the manifest lacks ${accessType} ${recordType}`);
      return permission;
    });
    if (healthConnect.refusalCount < MAX_DIALOG_REFUSAL_COUNT) {
      healthConnect.dialogCount += 1;
      const accepted = permissions.filter(
        (permission) => !healthConnect.refusedPermissions.includes(permission),
      );
      for (const permission of accepted) healthConnect.grantedPermissions.add(permission);
      if (accepted.length < permissions.length) healthConnect.refusalCount += 1;
    }
    return getGrantedPermissions();
  },

  /** Throws synchronously for no records or for mixed types. */
  insertRecords(records: HealthConnectRecord[]) {
    const recordType = records[0]?.recordType;
    if (!recordType) throw new Error('You must provide at least one record');
    if (records.some((record) => record.recordType !== recordType))
      throw new Error('All records must have the same type');
    return storeRecords(recordType, records);
  },

  openHealthConnectSettings() {
    if (healthConnect.sdkStatus !== SDK_AVAILABLE) throw new Error('ActivityNotFoundException');
    healthConnect.settingsOpenCount += 1;
  },
};
