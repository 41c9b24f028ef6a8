/**
 * @jest-environment ./test/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/New_York"}
 */
import { buildRoundSegments, buildStructure, RIDE_START_MS } from '@/test/support/buildRecording';
import { launchTestApp } from '@/test/support/launchTestApp';
import { storeRides } from '@/test/support/storeRides';

let app;
let database;

beforeEach(async () => {
  const testApp = await launchTestApp();
  app = testApp.app;
  database = testApp.platform.database;
});

afterEach(() => app.stop());

const listIds = (rides) => rides.map(({ id }) => id);

const UNORDERED_RIDES = [
  { id: 'middle', startedAt: 2000 },
  { id: 'newest', startedAt: 3000 },
  { id: 'oldest', startedAt: 1000 },
];

it('lists rides newest first, whatever the order in which they were stored', async () => {
  await storeRides(app, UNORDERED_RIDES);

  expect(listIds(await app.history.listRides())).toEqual(['newest', 'middle', 'oldest']);
});

it('lists trend rides oldest first', async () => {
  await storeRides(app, UNORDERED_RIDES);

  expect(listIds(await app.history.listTrendRides())).toEqual(['oldest', 'middle', 'newest']);
});

it('lists the summary of a ride', async () => {
  await storeRides(app, [{ mode: 'zone2', segments: [{ durationSec: 120, watts: 150 }] }]);

  expect(await app.history.listRides()).toEqual([
    {
      id: 'ride-1',
      workoutKey: 'zone2',
      mode: 'zone2',
      workoutName: null,
      startedAt: RIDE_START_MS,
      activeSec: 120,
      calories: 30,
      avgWatts: 150,
    },
  ]);
});

it('lists the trend values of a ride', async () => {
  const segments = buildRoundSegments(Array(3).fill({ watts: 350, hr: 125 }));
  await storeRides(app, [{ structure: buildStructure(), segments }]);

  expect(await app.history.listTrendRides()).toEqual([
    {
      id: 'ride-1',
      workoutKey: 'workout-1',
      startedAt: RIDE_START_MS,
      avgWatts: 250,
      avgWorkWatts: 350,
      avgHr: 125,
      consistencyPct: 100,
      wattsPerBpm: 2,
    },
  ]);
});

it.each(['["a"]', '100', `Tom's "hard" \\ 🔥 שלום`])(
  'returns the workout name %s unchanged',
  async (workoutName) => {
    await storeRides(app, [{ structure: buildStructure(), workoutName }]);

    const [ride] = await app.history.listRides();

    expect(ride.workoutName).toBe(workoutName);
  },
);

it.each(['active', 'paused', 'discarded'])('ignores a ride that is %s', async (state) => {
  await storeRides(app, [{}]);
  await database.run('UPDATE sessions SET state = ?', [state]);

  expect(await app.history.listRides()).toEqual([]);
  expect(await app.history.listTrendRides()).toEqual([]);
  expect(await app.history.getWeekTotals(RIDE_START_MS)).toEqual({ rideCount: 0, activeSec: 0, calories: 0 });
});

it('totals the local week in which daylight saving ends', async () => {
  const startTimes = {
    previousSunday: '2026-10-25T23:59:59-04:00',
    monday: '2026-10-26T00:00:00-04:00',
    sunday: '2026-11-01T23:59:59-05:00',
    nextMonday: '2026-11-02T00:00:00-05:00',
  };
  await storeRides(
    app,
    Object.entries(startTimes).map(([id, isoTime], index) => ({
      id,
      startedAt: Date.parse(isoTime),
      segments: [{ durationSec: 40 * 2 ** index }],
    })),
  );

  const totals = await app.history.getWeekTotals(Date.parse('2026-10-28T12:00:00-04:00'));

  expect(totals).toEqual({ rideCount: 2, activeSec: 80 + 160, calories: 60 });
});

it('answers without the samples table', async () => {
  await storeRides(app, [{}]);
  await database.execute('DROP TABLE samples');

  expect(await app.history.listRides()).toHaveLength(1);
  expect(await app.history.listTrendRides()).toHaveLength(1);
  expect(await app.history.getWeekTotals(RIDE_START_MS)).toMatchObject({ rideCount: 1 });
});
