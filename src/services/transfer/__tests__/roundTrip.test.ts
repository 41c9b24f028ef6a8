import fc from 'fast-check';

import { RIDE_START_MS } from '@/test/support/buildRecording';
import { createTransferFixture, disposeTransferFixtures } from '@/test/support/transferFixture';

const names = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 40 })
  .filter((name) => !name.includes('\0'));

const segments = fc.record({
  durationSec: fc.integer({ min: 1, max: 40 }),
  watts: fc.option(fc.nat(3000)),
  rpm: fc.nat(200),
  hr: fc.option(fc.integer({ min: 25, max: 250 })),
  caloriesPerSec: fc.nat(300).map((hundredths) => hundredths / 100),
  metersPerSec: fc.nat(400).map((tenths) => tenths / 10),
});

const structures = fc.record({
  rounds: fc.integer({ min: 1, max: 50 }),
  workSec: fc.integer({ min: 5, max: 30 }),
  restSec: fc.nat(30),
  warmupSec: fc.nat(10),
  cooldownSec: fc.nat(1800),
  workCalorieGoal: fc.option(fc.integer({ min: 1, max: 1000 })),
  isRoundDurationFixed: fc.boolean(),
  targetWatts: fc.option(fc.integer({ min: 50, max: 1500 })),
});

const rides = fc
  .tuple(
    fc.record({
      id: fc.uuid(),
      startedAt: fc.integer({ min: 0, max: RIDE_START_MS }),
      segments: fc.array(segments, { minLength: 1, maxLength: 5 }),
      pauses: fc
        .array(fc.record({ atSec: fc.nat(100), durationMs: fc.nat(7_200_000) }), { maxLength: 3 })
        .map((pauses) => pauses.sort((first, second) => first.atSec - second.atSec)),
    }),
    fc.oneof(
      fc.record({ mode: fc.constantFrom('free', 'zone2') }),
      fc.record({ structure: structures, workoutName: names }),
    ),
  )
  .map(([ride, setup]) => ({ ...ride, ...setup }));

const histories = fc.record({
  rides: fc.uniqueArray(rides, { selector: ({ id }) => id, maxLength: 5 }),
  deletedRideIndex: fc.nat(5),
  workoutNames: fc.array(names, { maxLength: 3 }),
  settings: fc.record({
    maxHr: fc.integer({ min: 100, max: 230 }),
    units: fc.constantFrom('metric', 'imperial'),
  }),
});

afterEach(disposeTransferFixtures);

it('has identical rows after back up, Delete all data and restore', () =>
  fc.assert(
    fc.asyncProperty(histories, async ({ rides, deletedRideIndex, workoutNames, settings }) => {
      const phone = await createTransferFixture();
      for (const ride of rides) await phone.saveRide(ride);
      await phone.sessionRepository.deleteSession(rides[deletedRideIndex]?.id ?? 'none');
      for (const [index, name] of workoutNames.entries()) await phone.saveWorkout(`workout-${index}`, name);
      await phone.settings.update(settings);
      const backup = await phone.createBackup();
      const expectedRows = await phone.selectRows();

      await phone.transfer.deleteAllData();
      await phone.restoreFile(backup, { shouldReplaceSettings: true });

      expect(await phone.selectRows()).toEqual(expectedRows);
    }),
    { numRuns: 40 },
  ));
