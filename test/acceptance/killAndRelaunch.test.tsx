import fc from 'fast-check';
import { Platform } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { NodeDatabase } from '@/dev/NodeDatabase';
import { getSum } from '@/src/domain/statistics';
import { createHealthConnectSink } from '@/src/platform/healthConnectSink';
import { createHealthKitSink } from '@/src/platform/healthKitSink';
import { healthConnect } from '@/test/support/healthConnectDouble';
import { healthKit, WORKOUT_TYPE } from '@/test/support/healthKitDouble';
import { launchRideFixture, type RideFixture } from '@/test/support/launchRideFixture';

jest.mock(
  '@kingstinct/react-native-healthkit',
  () => jest.requireActual('@/test/support/healthKitDouble').healthKitModule,
);
jest.mock(
  'react-native-health-connect',
  () => jest.requireActual('@/test/support/healthConnectDouble').healthConnectModule,
);

/** The platform's real adapter, over a double that stores a repeated save twice unless the adapter prevents it. */
const HEALTH_STORE = Platform.select({
  ios: {
    createSink: createHealthKitSink,
    resetStore: healthKit.reset,
    getWorkoutIds: () => healthKit.getObjects(WORKOUT_TYPE).map(({ uuid }) => uuid),
  },
  android: {
    createSink: createHealthConnectSink,
    resetStore: healthConnect.reset,
    getWorkoutIds: () =>
      [...healthConnect.recordsById]
        .filter(([, { recordType }]) => recordType === 'ExerciseSession')
        .map(([id]) => id),
  },
});

const MAX_LOST_SEC = 3;
const RIDE_SEC = 48;
/** More than End runs, up to and including the record of the health save. */
const FINISH_STATEMENT_COUNT = 32;

/** What happens at the start of each second of the ride, pauses included. */
const SCRIPT: Record<number, (fixture: RideFixture) => void> = {
  9: (fixture) => fixture.rides.pause(),
  14: (fixture) => fixture.rides.resume(),
  19: (fixture) => fixture.bike.setAvailable(false),
  23: (fixture) => fixture.rides.pause(),
  26: (fixture) => fixture.rides.resume(),
  29: (fixture) => fixture.bike.setAvailable(true),
  38: (fixture) => fixture.rides.requestSkip(),
  [RIDE_SEC]: (fixture) => fixture.rides.end(),
};

/** A process's view of `database`. Once `remainingStatementCount` is 0, no statement ever completes. */
function createKillableConnection(database: NodeDatabase) {
  const connection = {
    remainingStatementCount: Infinity,
    isKilled: () => connection.remainingStatementCount <= 0,
  };
  const guardStatement =
    (name: 'execute' | 'run' | 'selectRows') =>
    (...args: [string]) => {
      if (connection.isKilled()) return new Promise(() => undefined);
      connection.remainingStatementCount -= 1;
      return database[name](...args);
    };
  return Object.assign(connection, {
    open: () => database.open(),
    execute: guardStatement('execute'),
    run: guardStatement('run'),
    selectRows: guardStatement('selectRows'),
  });
}

/** `statementCount` SQL statements after the start of `second`, which can be inside a transaction. */
interface KillPoint {
  second: number;
  statementCount: number;
}

async function rideUntilKilled({ second: killSecond, statementCount }: KillPoint) {
  const database = new NodeDatabase();
  const connection = createKillableConnection(database);
  const healthSink = HEALTH_STORE.createSink();
  const fixture = await launchRideFixture({ database, overrides: { database: connection, healthSink } });
  await fixture.startWorkout({ workSec: 11, restSec: 6 });

  for (let second = 0; second <= RIDE_SEC && !connection.isKilled(); second += 1) {
    if (second === killSecond) connection.remainingStatementCount = statementCount;
    SCRIPT[second]?.(fixture);
    await fixture.pedalSeconds(1, { hr: 140, watts: 200 + second });
  }
  connection.remainingStatementCount = 0;
  fixture.app.stop();
  // SQLite rolls back the transaction of a dead process, and refuses ROLLBACK when there was none.
  await database.execute('ROLLBACK').catch(() => undefined);
  return { database, takenSamples: fixture.getState().graphSamples };
}

async function recoverKilledRide(killPoint: KillPoint) {
  HEALTH_STORE.resetStore();
  const { database, takenSamples } = await rideUntilKilled(killPoint);
  const fixture = await launchRideFixture({ database, overrides: { healthSink: HEALTH_STORE.createSink() } });
  await fixture.rides.saveInterruptedRide();

  const sessionRows = await database.selectRows<{ id: string }>('SELECT id FROM sessions');
  const detail = await fixture.getSavedRide(sessionRows[0]?.id);
  database.close();
  const healthRecordIds = HEALTH_STORE.getWorkoutIds();
  return { ...detail, takenSamples, sessionCount: sessionRows.length, healthRecordIds };
}

/** Every statement of the finish, then random points of the ride. */
const KILL_POINTS: KillPoint[] = [
  ...Array.from({ length: FINISH_STATEMENT_COUNT }, (_, statementCount) => ({
    second: RIDE_SEC,
    statementCount,
  })),
  ...fc.sample(fc.record({ second: fc.integer({ min: 2, max: RIDE_SEC - 1 }), statementCount: fc.nat(6) }), {
    numRuns: 200,
    unbiased: true,
  }),
];

describe('a ride killed at each of 200 random points and at every statement of its finish', () => {
  const rides: Awaited<ReturnType<typeof recoverKilledRide>>[] = [];

  /** The kill points whose recovered ride does not satisfy `isCorrect`. */
  const findFailingPoints = (isCorrect: (ride: (typeof rides)[number]) => boolean) =>
    KILL_POINTS.filter((_, index) => !isCorrect(rides[index]));

  beforeAll(async () => {
    for (const killPoint of KILL_POINTS) rides.push(await recoverKilledRide(killPoint));
  });

  it('is recovered as one ride', () => {
    expect(findFailingPoints(({ sessionCount }) => sessionCount === 1)).toEqual([]);
  });

  it('loses at most 3 s', () => {
    expect(
      findFailingPoints(({ samples, takenSamples }) => takenSamples.length - samples.length <= MAX_LOST_SEC),
    ).toEqual([]);
  });

  it('keeps its samples as they were taken', () => {
    expect(
      findFailingPoints(({ samples, takenSamples }) =>
        samples.every((sample, index) => shallow(sample, takenSamples[index])),
      ),
    ).toEqual([]);
  });

  it('has intervals that cover its samples', () => {
    expect(
      findFailingPoints(
        ({ samples, intervals }) =>
          getSum(intervals.map(({ durationSec }) => durationSec)) === samples.length,
      ),
    ).toEqual([]);
  });

  it('has exactly one health record', () => {
    expect(
      findFailingPoints(({ session, healthRecordIds }) => shallow(healthRecordIds, [session.healthRecordId])),
    ).toEqual([]);
  });
});
