import { openURL } from 'expo-linking';
import { SdkAvailabilityStatus } from 'react-native-health-connect';

import { getSum } from '@/src/domain/statistics';
import { buildHealthWorkout } from '@/src/services/health/healthWorkout';
import { buildSessionDetail } from '@/test/support/buildRecording';
import { healthConnect } from '@/test/support/healthConnectDouble';

import { createHealthConnectSink } from '../healthConnectSink';

jest.mock(
  'react-native-health-connect',
  () => jest.requireActual('@/test/support/healthConnectDouble').healthConnectModule,
);
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

function buildWorkout(segment) {
  return buildHealthWorkout(buildSessionDetail({ segments: [segment] }));
}

/** Two minutes: 30 kcal and 1,200 m. */
const workout = buildWorkout({ durationSec: 120, hr: 140 });
let sink;

beforeEach(() => {
  healthConnect.reset();
  sink = createHealthConnectSink();
});

describe('permission', () => {
  it('is undetermined, with no dialog, before the first request', async () => {
    expect(await sink.getPermission()).toEqual({ status: 'undetermined' });
    expect(healthConnect.dialogCount).toBe(0);
  });

  it('is granted when the rider allows every type', async () => {
    expect(await sink.requestPermission()).toEqual({ status: 'granted' });
  });

  it('is denied when the rider refuses exercise', async () => {
    healthConnect.refusedPermissions = ['WRITE_EXERCISE'];

    expect(await sink.requestPermission()).toEqual({ status: 'denied' });
  });

  it('is partial when the rider refuses only heart rate', async () => {
    healthConnect.refusedPermissions = ['WRITE_HEART_RATE'];

    expect(await sink.requestPermission()).toEqual({ status: 'partial', deniedKinds: ['heartRate'] });
  });

  it('is denied after the rider revokes it in the system settings', async () => {
    await sink.requestPermission();

    healthConnect.grantedPermissions.clear();

    expect(await sink.getPermission()).toEqual({ status: 'denied' });
  });

  it.each([
    ['unavailable', SdkAvailabilityStatus.SDK_UNAVAILABLE],
    ['updateRequired', SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED],
  ])('is %s, with no dialog, at SDK status %i', async (status, sdkStatus) => {
    healthConnect.sdkStatus = sdkStatus;

    expect(await sink.requestPermission()).toEqual({ status });
    expect(healthConnect.dialogCount).toBe(0);
  });

  it('can be granted once Health Connect is installed, without a relaunch', async () => {
    healthConnect.sdkStatus = SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED;
    await sink.getPermission();

    healthConnect.sdkStatus = SdkAvailabilityStatus.SDK_AVAILABLE;

    expect(await sink.requestPermission()).toEqual({ status: 'granted' });
  });
});

describe('openSettings', () => {
  it('opens Health Connect when it is installed', async () => {
    await sink.openSettings();

    expect(healthConnect.settingsOpenCount).toBe(1);
  });

  it('opens the Play Store when Health Connect is missing or outdated', async () => {
    healthConnect.sdkStatus = SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED;

    await sink.openSettings();

    expect(openURL).toHaveBeenCalledWith(
      expect.stringContaining('market://details?id=com.google.android.apps.healthdata'),
    );
  });
});

describe('saveWorkout with every type allowed', () => {
  beforeEach(() => sink.requestPermission());

  it('stores a stationary biking session and resolves to its id', async () => {
    const recordId = await sink.saveWorkout(workout);

    expect(healthConnect.recordsById.get(recordId)).toMatchObject({
      recordType: 'ExerciseSession',
      exerciseType: 9,
      title: 'Free Ride',
      startTime: '2027-01-10T12:00:00.000Z',
      endTime: '2027-01-10T12:02:00.000Z',
    });
  });

  it('stores energy and distance records that sum to the totals', async () => {
    await sink.saveWorkout(workout);

    expect(getSum(healthConnect.getRecords('ActiveCaloriesBurned').map(({ energy }) => energy.value))).toBe(
      30,
    );
    expect(getSum(healthConnect.getRecords('Distance').map(({ distance }) => distance.value))).toBe(1200);
  });

  it.each([
    ['HeartRate', { beatsPerMinute: 140 }],
    ['Power', { power: { value: 200, unit: 'watts' } }],
    ['CyclingPedalingCadence', { revolutionsPerMinute: 60 }],
  ])('stores one %s sample a second', async (recordType, expectedSample) => {
    await sink.saveWorkout(workout);

    expect(healthConnect.getRecords(recordType)).toMatchObject([
      { samples: new Array(120).fill(expectedSample) },
    ]);
  });

  it('stores no heart rate record for a ride without heart rate', async () => {
    await sink.saveWorkout(buildWorkout({ durationSec: 120 }));

    expect(healthConnect.getRecords('HeartRate')).toEqual([]);
  });

  it('stores every sample of a six-hour ride within the size limits', async () => {
    await sink.saveWorkout(buildWorkout({ durationSec: 21_600, hr: 140 }));

    expect(getSum(healthConnect.getRecords('Power').map(({ samples }) => samples.length))).toBe(21_600);
  });

  it('stores no session when one of its series fails', async () => {
    healthConnect.failingType = 'CyclingPedalingCadence';

    await expect(sink.saveWorkout(workout)).rejects.toMatchObject({ code: 'IO_EXCEPTION' });

    expect(healthConnect.getRecords('ExerciseSession')).toEqual([]);
  });

  it('duplicates nothing when a new process saves the ride again', async () => {
    await sink.saveWorkout(workout);
    const recordIds = [...healthConnect.recordsById.keys()];
    healthConnect.isInitialized = false;

    await createHealthConnectSink().saveWorkout(workout);

    expect([...healthConnect.recordsById.keys()]).toEqual(recordIds);
  });

  it('leaves other rides in the store', async () => {
    await sink.saveWorkout(workout);

    await sink.saveWorkout({ ...workout, sessionId: 'ride-2' });

    expect(healthConnect.getRecords('ExerciseSession')).toHaveLength(2);
  });
});

describe('saveWorkout with some types denied', () => {
  it('omits only the denied type', async () => {
    healthConnect.refusedPermissions = ['WRITE_HEART_RATE'];
    await sink.requestPermission();

    await sink.saveWorkout(workout);

    expect(new Set([...healthConnect.recordsById.values()].map((record) => record.recordType))).toEqual(
      new Set(['ActiveCaloriesBurned', 'Distance', 'Power', 'CyclingPedalingCadence', 'ExerciseSession']),
    );
  });

  it('rejects and stores nothing when exercise is denied', async () => {
    healthConnect.refusedPermissions = ['WRITE_EXERCISE'];
    await sink.requestPermission();

    await expect(sink.saveWorkout(workout)).rejects.toThrow('ExerciseSession is not granted');

    expect(healthConnect.recordsById.size).toBe(0);
  });
});
