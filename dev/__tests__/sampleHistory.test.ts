import { getTrendChange, listTrendPoints } from '@/src/domain/trends';
import { launchTestApp } from '@/test/support/launchTestApp';

import { generateSampleRides, loadSampleHistory } from '../sampleHistory';

const DAY_MS = 86_400_000;

let app;
let clock;
let rides;

beforeAll(async () => {
  ({ app, clock } = await launchTestApp());
  await loadSampleHistory(app);
  rides = await app.history.listRides();
});

afterAll(() => app.stop());

it('covers the last six months', () => {
  const getAgeInDays = (ride) => (clock.getWallClockMs() - ride.startedAt) / DAY_MS;

  expect(getAgeInDays(rides[0])).toBeGreaterThan(0);
  expect(getAgeInDays(rides[0])).toBeLessThan(4);
  expect(getAgeInDays(rides.at(-1))).toBeGreaterThan(178);
});

it('has rides of every mode', () => {
  expect(new Set(rides.map(({ mode }) => mode))).toEqual(new Set(['free', 'zone2', 'interval']));
});

it('shows a rider who gets fitter', async () => {
  const zone2Rides = (await app.history.listTrendRides()).filter(({ workoutKey }) => workoutKey === 'zone2');

  const { firstMean, lastMean } = getTrendChange(listTrendPoints(zone2Rides, 'wattsPerBpm'));

  expect(lastMean / firstMean).toBeGreaterThan(1.08);
});

it('sends no ride to the health store', async () => {
  const sessions = await Promise.all(rides.map(({ id }) => app.sessionRepository.getSession(id)));

  expect(new Set(sessions.map(({ healthSyncState }) => healthSyncState))).toEqual(new Set(['off']));
});

it('changes nothing when it is loaded again on a later day', async () => {
  const laterClock = { getWallClockMs: () => clock.getWallClockMs() + 3 * DAY_MS };

  await loadSampleHistory({ ...app, clock: laterClock });

  expect(await app.history.listRides()).toEqual(rides);
});

it('generates the same rides from the same options', () => {
  const generateJson = () =>
    JSON.stringify([...generateSampleRides({ nowMs: 1e12, rideCount: 2, dayCount: 4 })]);

  expect(generateJson()).toBe(generateJson());
});
