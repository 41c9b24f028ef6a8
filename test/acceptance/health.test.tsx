import { act, screen } from '@testing-library/react-native';

import { getSum } from '@/src/domain/statistics';
import { createHealthConnectSink } from '@/src/platform/healthConnectSink';
import { createHealthKitSink } from '@/src/platform/healthKitSink';
import { FakeHealthSink } from '@/test/support/FakeHealthSink';
import { buildSessionDetail } from '@/test/support/buildRecording';
import { healthConnect } from '@/test/support/healthConnectDouble';
import { WORKOUT_TYPE, healthKit } from '@/test/support/healthKitDouble';
import { advanceTime, press, renderApp } from '@/test/support/renderApp';

jest.mock(
  '@kingstinct/react-native-healthkit',
  () => jest.requireActual('@/test/support/healthKitDouble').healthKitModule,
);
jest.mock(
  'react-native-health-connect',
  () => jest.requireActual('@/test/support/healthConnectDouble').healthConnectModule,
);

/** Two minutes: 30 kcal and 1,200 m. */
const RIDE = buildSessionDetail({ segments: [{ durationSec: 120, hr: 140 }] });

const STORES = [
  {
    storeName: 'Apple Health',
    createSink: createHealthKitSink,
    refuseWorkouts: () => (healthKit.refusedTypes = [WORKOUT_TYPE]),
    setSaveFailingHalfway: (isFailing) => (healthKit.isSampleWriteFailing = isFailing),
    getStoredRides: () =>
      healthKit.getObjects(WORKOUT_TYPE).map(({ activityType, metadata, energyBurned, distance }) => ({
        isIndoorCycling: activityType === 13 && metadata.HKIndoorWorkout,
        calories: energyBurned,
        distanceM: distance,
      })),
  },
  {
    storeName: 'Health Connect',
    createSink: createHealthConnectSink,
    refuseWorkouts: () => (healthConnect.refusedPermissions = ['WRITE_EXERCISE']),
    setSaveFailingHalfway: (isFailing) => (healthConnect.failingType = isFailing ? 'HeartRate' : null),
    getStoredRides: () =>
      healthConnect.getRecords('ExerciseSession').map(({ exerciseType }) => ({
        isIndoorCycling: exerciseType === 9,
        calories: getSum(healthConnect.getRecords('ActiveCaloriesBurned').map(({ energy }) => energy.value)),
        distanceM: getSum(healthConnect.getRecords('Distance').map(({ distance }) => distance.value)),
      })),
  },
];

const STORED_RIDE = { isIndoorCycling: true, calories: 30, distanceM: 1200 };

function renderSessionDetail(healthSink, healthSyncState = 'pending') {
  return renderApp({
    initialUrl: `/session/${RIDE.session.id}`,
    overrides: { healthSink },
    async prepare({ app }) {
      const session = { ...RIDE.session, healthSyncState };
      await app.sessionRepository.saveFinishedSession({ ...RIDE, session }, { storedSampleCount: 0 });
      app.dataChanges.emit('sessions');
    },
  });
}

function renderSettings(healthSink) {
  return renderApp({ initialUrl: '/settings', overrides: { healthSink } });
}

beforeEach(() => {
  healthKit.reset();
  healthConnect.reset();
});

describe.each(STORES)(
  '$storeName',
  ({ storeName, createSink, refuseWorkouts, setSaveFailingHalfway, getStoredRides }) => {
    it('check 9: a finished 2-minute ride is in the store with matching calories and distance', async () => {
      const { app, getPathname } = await renderApp({
        overrides: { healthSink: createSink() },
        async prepare({ app, bike, clock }) {
          bike.setSteadyWatts(200);
          void app.devices.connect(bike.device);
          await clock.advance(5000);
        },
      });
      await press('Start');
      await advanceTime(120_000);

      await press('End');
      await press('End and save');

      const { session } = await app.sessions.getSessionDetail(getPathname().split('/').at(-1));
      expect(session.calories).toBeGreaterThan(0);
      expect(getStoredRides()).toEqual([
        { isIndoorCycling: true, calories: session.calories, distanceM: expect.closeTo(session.distanceM) },
      ]);
      expect(session).toMatchObject({
        activeSec: 120,
        healthSyncState: 'saved',
        healthRecordId: expect.any(String),
      });
      expect(screen.getByText(`Saved to ${storeName}`)).toBeOnTheScreen();
    });

    it('prompts after a denial and leaves the ride failed', async () => {
      refuseWorkouts();

      await renderSessionDetail(createSink());

      expect(screen.getByRole('heading', { name: `Allow ${storeName}?` })).toBeOnTheScreen();
      await press('Not now');
      expect(screen.getByText(`Not saved to ${storeName}`)).toBeOnTheScreen();
    });

    it('stores the ride once on a retry after a half-finished save', async () => {
      setSaveFailingHalfway(true);
      await renderSessionDetail(createSink());
      setSaveFailingHalfway(false);

      await press(`Retry saving to ${storeName}`);

      expect(getStoredRides()).toEqual([STORED_RIDE]);
      expect(screen.getByText(`Saved to ${storeName}`)).toBeOnTheScreen();
    });

    it('stores the ride once after a kill between the save and its record in the database', async () => {
      const { platform } = await renderSessionDetail(createSink());
      await platform.database.execute(
        "UPDATE sessions SET health_sync_state = 'pending', health_record_id = NULL",
      );

      const { app } = await renderApp({
        database: platform.database,
        overrides: { healthSink: createSink() },
      });

      expect(await app.healthSync.getSyncState(RIDE.session.id)).toBe('saved');
      expect(getStoredRides()).toEqual([STORED_RIDE]);
    });
  },
);

describe('on a ride', () => {
  it('shows a save in progress', async () => {
    await renderSessionDetail(new FakeHealthSink('stall'));

    expect(screen.getByText('Saving to Apple Health…')).toBeOnTheScreen();
  });

  it('says so when a retry fails too', async () => {
    await renderSessionDetail(new FakeHealthSink('fail'));

    await press('Retry saving to Apple Health');

    expect(screen.getByText('Couldn’t save to Apple Health. Try again later.')).toBeOnTheScreen();
  });

  it('saves on request a ride that was finished with sync off', async () => {
    await renderSessionDetail(new FakeHealthSink(), 'off');

    await press('Save to Apple Health');

    expect(screen.getByText('Saved to Apple Health')).toBeOnTheScreen();
  });

  it('saves the ride when the rider follows the prompt, allows access and returns', async () => {
    const healthSink = new FakeHealthSink('deny');
    const { platform } = await renderSessionDetail(healthSink);

    await press('Open Apple Health');
    healthSink.setBehavior('grant');
    act(() => platform.appState.setForeground(true));
    await advanceTime();

    expect(healthSink.openSettingsCount).toBe(1);
    expect(screen.getByText('Saved to Apple Health')).toBeOnTheScreen();
  });

  it('turns sync off from the prompt', async () => {
    await renderSessionDetail(new FakeHealthSink('deny'));

    await press('Turn off health sync');

    expect(screen.getByText('Health sync is off')).toBeOnTheScreen();
  });

  it('offers no retry on a device without a health store', async () => {
    await renderSessionDetail(new FakeHealthSink('unavailable'));

    expect(screen.getByText('Apple Health not available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Retry/ })).toBeNull();
  });
});

describe('in Settings', () => {
  it('switches sync off', async () => {
    const { app } = await renderSettings(new FakeHealthSink());

    await press(/Health sync/, 'switch');

    expect(app.settings.store.getState().healthSync).toBe(false);
  });

  it("says that the store's duration includes pauses", async () => {
    await renderSettings(new FakeHealthSink());

    expect(screen.getByText('Duration in Apple Health includes pauses.')).toBeOnTheScreen();
  });

  it('names what a partial grant leaves out', async () => {
    await renderSettings(new FakeHealthSink('partlyGrant'));

    await press('Allow, Apple Health');

    expect(screen.getByText('Rides are saved without heart rate or power.')).toBeOnTheScreen();
  });

  it("leads from Re-request to the store's settings once the system has stopped asking", async () => {
    healthConnect.refusalCount = 2;
    const healthSink = createHealthConnectSink();
    await healthSink.requestPermission();
    await renderSettings(healthSink);

    await press('Re-request, Health Connect');
    await press('Open Health Connect');

    expect(healthConnect.settingsOpenCount).toBe(1);
  });

  it('offers to install a missing store', async () => {
    const healthSink = new FakeHealthSink('updateRequired');
    await renderSettings(healthSink);

    await press('Get it, Apple Health');

    expect(healthSink.openSettingsCount).toBe(1);
  });
});

it('returns to Train from the privacy screen when a link opened it', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/privacy' });

  await press('Back');

  expect(getPathname()).toBe('/');
});
