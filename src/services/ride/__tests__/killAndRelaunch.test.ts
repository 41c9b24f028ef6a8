import fc from 'fast-check';

import { NodeDatabase } from '@/dev/NodeDatabase';
import { FakeHealthSink } from '@/test/support/FakeHealthSink';
import { launchRideRig, type RideRig } from '@/test/support/launchRideRig';

const MAX_LOST_SEC = 3;
const RIDE_SEC = 48;

/** What happens at the start of each second of the ride, pauses included. */
const SCRIPT: Record<number, (rig: RideRig) => void> = {
  9: (rig) => rig.rides.pause(),
  14: (rig) => rig.rides.resume(),
  19: (rig) => rig.bike.setAvailable(false),
  23: (rig) => rig.rides.pause(),
  26: (rig) => rig.rides.resume(),
  29: (rig) => rig.bike.setAvailable(true),
  38: (rig) => rig.rides.requestSkip(),
  [RIDE_SEC]: (rig) => rig.rides.end(),
};

/** A process's view of `database`. Once its statement budget is spent, no statement ever completes. */
function createKillableConnection(database: NodeDatabase) {
  const connection = { statementBudget: Infinity, isKilled: () => connection.statementBudget <= 0 };
  const guardStatement =
    (name: 'execute' | 'run' | 'selectRows') =>
    (...args: [string]) => {
      if (connection.isKilled()) return new Promise(() => undefined);
      connection.statementBudget -= 1;
      return database[name](...args);
    };
  return Object.assign(connection, {
    open: () => database.open(),
    execute: guardStatement('execute'),
    run: guardStatement('run'),
    selectRows: guardStatement('selectRows'),
  });
}

/** Kills the app `statementCount` SQL statements after `second`, which can be inside a transaction. */
async function rideUntilKilled({
  second: killSecond,
  statementCount,
}: {
  second: number;
  statementCount: number;
}) {
  const database = new NodeDatabase();
  const connection = createKillableConnection(database);
  const healthSink = new FakeHealthSink();
  const rig = await launchRideRig({ database, overrides: { database: connection, healthSink } });
  await rig.startWorkout({ workSec: 11, restSec: 6 });

  for (let second = 0; second <= RIDE_SEC && !connection.isKilled(); second += 1) {
    if (second === killSecond) connection.statementBudget = statementCount;
    SCRIPT[second]?.(rig);
    await rig.pedal(1, { hr: 140, watts: 200 + second });
  }
  connection.statementBudget = 0;
  rig.app.stop();
  // SQLite rolls back the transaction of a dead process, and refuses ROLLBACK when there was none.
  await database.execute('ROLLBACK').catch(() => undefined);
  return { database, healthSink, takenSamples: rig.getState().graphSamples };
}

const killPointArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ second: fc.integer({ min: 2, max: RIDE_SEC - 1 }), statementCount: fc.nat(6) }),
  },
  fc.record({ second: fc.constant(RIDE_SEC), statementCount: fc.nat(30) }),
);

it('recovers a ride killed at any of 200 points, with at most 3 s lost and one health record', () =>
  fc.assert(
    fc.asyncProperty(killPointArbitrary, async (killPoint) => {
      const { database, healthSink, takenSamples } = await rideUntilKilled(killPoint);

      const rig = await launchRideRig({ database, overrides: { healthSink } });
      await rig.rides.saveInterruptedRide();
      await rig.clock.advance(0);

      const sessionIds = (await database.selectRows<{ id: string }>('SELECT id FROM sessions')).map(
        ({ id }) => id,
      );
      const { session, samples, intervals } = await rig.getSavedRide(sessionIds[0]);
      expect(samples.length).toBeGreaterThanOrEqual(takenSamples.length - MAX_LOST_SEC);
      expect(samples).toEqual(takenSamples.slice(0, samples.length));
      expect(intervals.reduce((sum, { durationSec }) => sum + durationSec, 0)).toBe(samples.length);
      expect([sessionIds, [...healthSink.workouts.keys()]]).toEqual([[session.id], [session.id]]);
      expect(session.healthSyncState).toBe('saved');
      database.close();
    }),
    { numRuns: 200, unbiased: true },
  ));
