import { openURL } from 'expo-linking';

import { getSum } from '@/src/domain/statistics';
import { buildHealthWorkout } from '@/src/services/health/healthWorkout';
import { RIDE_START_MS, buildSessionDetail } from '@/test/support/buildRecording';
import {
  CADENCE_TYPE,
  DISTANCE_TYPE,
  ENERGY_TYPE,
  HEART_RATE_TYPE,
  POWER_TYPE,
  WORKOUT_TYPE,
  healthKit,
} from '@/test/support/healthKitDouble';

import { createHealthKitSink } from '../healthKitSink';

jest.mock(
  '@kingstinct/react-native-healthkit',
  () => jest.requireActual('@/test/support/healthKitDouble').healthKitModule,
);
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

/** Two minutes: 30 kcal and 1,200 m. */
const workout = buildHealthWorkout(buildSessionDetail({ segments: [{ durationSec: 120, hr: 140 }] }));
const sink = createHealthKitSink();
const FIRST_SAVE = { isRetry: false };
const RETRY = { isRetry: true };

function getQuantities(type) {
  return healthKit.getObjects(type).map((object) => object.quantity);
}

beforeEach(healthKit.reset);

describe('permission', () => {
  it('is undetermined, with no sheet, before the first request', async () => {
    expect(await sink.getPermission()).toEqual({ status: 'undetermined' });
    expect(healthKit.sheetCount).toBe(0);
  });

  it('is granted when the rider allows every type', async () => {
    expect(await sink.requestPermission()).toEqual({ status: 'granted' });
  });

  it('is denied when the rider refuses workouts, although the request resolves to true', async () => {
    healthKit.refusedTypes = [WORKOUT_TYPE];

    expect(await sink.requestPermission()).toEqual({ status: 'denied' });
  });

  it('is partial when the rider refuses only heart rate', async () => {
    healthKit.refusedTypes = [HEART_RATE_TYPE];

    expect(await sink.requestPermission()).toEqual({ status: 'partial', deniedKinds: ['heartRate'] });
  });

  it('is granted on iOS 16, which has no power or cadence', async () => {
    healthKit.iosVersion = 16;

    expect(await sink.requestPermission()).toEqual({ status: 'granted' });
  });

  it('is unavailable on a device without health data', async () => {
    healthKit.isAvailable = false;

    expect(await sink.requestPermission()).toEqual({ status: 'unavailable' });
  });

  it('opens the Health app as its settings', async () => {
    await sink.openSettings();

    expect(openURL).toHaveBeenCalledWith('x-apple-health://');
  });
});

describe('saveWorkout with every type allowed', () => {
  beforeEach(sink.requestPermission);

  it('stores an indoor cycling workout with the totals and resolves to its uuid', async () => {
    const uuid = await sink.saveWorkout(workout, FIRST_SAVE);

    expect(healthKit.getObjects(WORKOUT_TYPE)).toMatchObject([
      {
        uuid,
        activityType: 13,
        startDate: new Date(RIDE_START_MS),
        endDate: new Date(RIDE_START_MS + 120_000),
        energyBurned: 30,
        distance: 1200,
        metadata: { HKIndoorWorkout: true },
      },
    ]);
  });

  it('stores energy and distance samples that sum to the totals', async () => {
    await sink.saveWorkout(workout, FIRST_SAVE);

    expect(getSum(getQuantities(ENERGY_TYPE))).toBe(30);
    expect(getSum(getQuantities(DISTANCE_TYPE))).toBe(1200);
  });

  it.each([
    [HEART_RATE_TYPE, 140],
    [POWER_TYPE, 200],
    [CADENCE_TYPE, 60],
  ])('stores one %s sample a second', async (type, expectedQuantity) => {
    await sink.saveWorkout(workout, FIRST_SAVE);

    expect(getQuantities(type)).toEqual(new Array(120).fill(expectedQuantity));
  });

  it('duplicates nothing when a saved ride is saved again', async () => {
    await sink.saveWorkout(workout, FIRST_SAVE);
    const objectCount = healthKit.objects.length;

    await sink.saveWorkout(workout, RETRY);

    expect(healthKit.objects).toHaveLength(objectCount);
  });

  it('replaces the workout that a half-finished save left behind', async () => {
    healthKit.isSampleWriteFailing = true;
    await expect(sink.saveWorkout(workout, FIRST_SAVE)).rejects.toThrow('Transaction failure');
    healthKit.isSampleWriteFailing = false;

    await sink.saveWorkout(workout, RETRY);

    expect(healthKit.getObjects(WORKOUT_TYPE)).toHaveLength(1);
    expect(healthKit.getObjects(HEART_RATE_TYPE)).toHaveLength(120);
  });

  it('leaves other rides in the store', async () => {
    await sink.saveWorkout(workout, FIRST_SAVE);

    await sink.saveWorkout({ ...workout, sessionId: 'ride-2' }, RETRY);

    expect(healthKit.getObjects(WORKOUT_TYPE)).toHaveLength(2);
  });

  it('makes a first save while every deletion fails', async () => {
    healthKit.isLocked = true;

    await sink.saveWorkout(workout, FIRST_SAVE);

    expect(healthKit.getObjects(WORKOUT_TYPE)).toHaveLength(1);
  });

  it('stores a retry that finds nothing to delete', async () => {
    await sink.saveWorkout(workout, RETRY);

    expect(healthKit.getObjects(WORKOUT_TYPE)).toHaveLength(1);
  });

  it('writes nothing when it cannot delete an earlier attempt', async () => {
    await sink.saveWorkout(workout, FIRST_SAVE);
    healthKit.isLocked = true;

    await expect(sink.saveWorkout(workout, RETRY)).rejects.toThrow('Code=6');

    expect(healthKit.getObjects(WORKOUT_TYPE)).toHaveLength(1);
  });

  it('rejects an empty sessionId', async () => {
    await expect(sink.saveWorkout({ ...workout, sessionId: '' }, RETRY)).rejects.toThrow(
      'sessionId must not be empty',
    );
  });
});

describe('saveWorkout with some types missing', () => {
  it('omits the samples and the total of a denied type', async () => {
    healthKit.refusedTypes = [ENERGY_TYPE];
    await sink.requestPermission();

    await sink.saveWorkout(workout, FIRST_SAVE);

    expect(healthKit.getObjects(ENERGY_TYPE)).toEqual([]);
    expect(healthKit.getObjects(WORKOUT_TYPE)).toMatchObject([{ energyBurned: undefined, distance: 1200 }]);
  });

  it('omits power and cadence on iOS 16', async () => {
    healthKit.iosVersion = 16;
    await sink.requestPermission();

    await sink.saveWorkout(workout, FIRST_SAVE);

    expect(new Set(healthKit.objects.map((object) => object.type))).toEqual(
      new Set([WORKOUT_TYPE, ENERGY_TYPE, DISTANCE_TYPE, HEART_RATE_TYPE]),
    );
  });

  it('rejects and stores nothing when workouts are denied', async () => {
    healthKit.refusedTypes = [WORKOUT_TYPE];
    await sink.requestPermission();

    await expect(sink.saveWorkout(workout, FIRST_SAVE)).rejects.toThrow('Not authorized');

    expect(healthKit.objects).toEqual([]);
  });
});
