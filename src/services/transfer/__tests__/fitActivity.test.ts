import FitParser from 'fit-file-parser';

import { buildSessionDetail, buildStructure, RIDE_START_MS } from '@/test/support/buildRecording';

import { encodeFitActivity } from '../fitActivity';

/** 10 s of warm-up, two rounds and 10 s of cool-down, with a dropout in round 1 and a pause in round 2. */
const INTERVAL_RIDE = {
  structure: buildStructure({ rounds: 2, warmupSec: 10, cooldownSec: 10 }),
  segments: [
    { durationSec: 10, watts: 100, rpm: 45, hr: 110 },
    { durationSec: 10, watts: 500, rpm: 80, hr: 150 },
    { durationSec: 5, watts: null, hr: 160 },
    { durationSec: 5, watts: 500, rpm: 80, hr: null },
    { durationSec: 10, watts: 0, rpm: 0, hr: 140 },
    { durationSec: 20, watts: 400, rpm: 74, hr: 170 },
    { durationSec: 20, watts: 100, rpm: 45, hr: 130 },
  ],
  pauses: [{ atSec: 50, durationMs: 30_000 }],
};

// Without `force`, the parser verifies the header's and the file's CRC.
const decodeBytes = (bytes) => new FitParser({ force: false, mode: 'list' }).parseAsync(Buffer.from(bytes));
const decodeRide = (options) => decodeBytes(encodeFitActivity(buildSessionDetail(options)));
const getOffsetSec = (date) => (date.getTime() - RIDE_START_MS) / 1000;

afterEach(() => jest.restoreAllMocks());

it('is rejected by the decoder once a byte is changed', async () => {
  const bytes = encodeFitActivity(buildSessionDetail(INTERVAL_RIDE));

  bytes[500] ^= 1;

  await expect(decodeBytes(bytes)).rejects.toMatch(/CRC/);
});

it('identifies an indoor cycling activity with no borrowed manufacturer', async () => {
  const { file_ids, sessions } = await decodeRide(INTERVAL_RIDE);

  expect(file_ids).toMatchObject([{ type: 'activity', manufacturer: 'development', product_name: 'Squall' }]);
  expect(sessions).toMatchObject([{ sport: 'cycling', sub_sport: 'indoor_cycling' }]);
});

it('writes one record per sample', async () => {
  const { records } = await decodeRide(INTERVAL_RIDE);

  expect(records).toHaveLength(80);
  expect(records[11]).toMatchObject({ power: 500, cadence: 80, heart_rate: 150, distance: 120, calories: 3 });
});

it('leaves out the bike values of a dropout and keeps its heart rate', async () => {
  const { records } = await decodeRide(INTERVAL_RIDE);

  expect(records[22]).toEqual({ timestamp: new Date(RIDE_START_MS + 23_000), heart_rate: 160 });
});

it('leaves out a missing heart rate', async () => {
  const { records } = await decodeRide(INTERVAL_RIDE);

  expect(records[26]).not.toHaveProperty('heart_rate');
});

it('keeps 0 W and 0 rpm as values', async () => {
  const { records } = await decodeRide(INTERVAL_RIDE);

  expect(records[31]).toMatchObject({ power: 0, cadence: 0 });
});

it('shifts the records after a pause by its length', async () => {
  const { records } = await decodeRide(INTERVAL_RIDE);

  expect(records.slice(49, 51).map(({ timestamp }) => getOffsetSec(timestamp))).toEqual([50, 81]);
});

it('stops and starts the timer around a pause', async () => {
  const { events } = await decodeRide(INTERVAL_RIDE);

  expect(
    events.map(({ event, event_type, timestamp }) => [event, event_type, getOffsetSec(timestamp)]),
  ).toEqual([
    ['timer', 'start', 0],
    ['timer', 'stop_all', 50],
    ['timer', 'start', 80],
    ['timer', 'stop_all', 110],
  ]);
});

it('writes one lap per interval with its intensity', async () => {
  const { laps } = await decodeRide(INTERVAL_RIDE);

  expect(
    laps.map((lap) => [lap.intensity, getOffsetSec(lap.start_time), lap.avg_power, lap.total_distance]),
  ).toEqual([
    ['warmup', 0, 100, 100],
    ['active', 10, 500, 200],
    ['rest', 30, 0, 100],
    ['active', 40, 400, 200],
    ['rest', 90, 100, 100],
    ['cooldown', 100, 100, 100],
  ]);
});

it('counts a pause in the elapsed time of its lap and not in the timer time', async () => {
  const { laps } = await decodeRide(INTERVAL_RIDE);

  expect(laps[3]).toMatchObject({ total_elapsed_time: 50, total_timer_time: 20 });
});

it('writes the session and activity totals', async () => {
  const { sessions, activity } = await decodeRide(INTERVAL_RIDE);

  expect(sessions).toMatchObject([
    {
      total_elapsed_time: 110,
      total_timer_time: 80,
      total_distance: 800,
      total_calories: 20,
      total_work: 18_500,
      avg_power: 247,
      max_power: 500,
      max_cadence: 80,
      avg_heart_rate: 144,
      max_heart_rate: 170,
      num_laps: 6,
    },
  ]);
  expect(activity).toMatchObject({ total_timer_time: 80, num_sessions: 1 });
});

it('writes a free ride as one lap', async () => {
  const { laps } = await decodeRide({ segments: [{ durationSec: 90 }] });

  expect(laps).toMatchObject([{ intensity: 'active', total_timer_time: 90, total_distance: 900 }]);
});

it('keeps timestamps increasing across pauses shorter than a second', async () => {
  const pauses = [1, 2, 3].map((atSec) => ({ atSec, durationMs: 400 }));

  const { records } = await decodeRide({ segments: [{ durationSec: 4 }], pauses });

  expect(records.map(({ timestamp }) => getOffsetSec(timestamp))).toEqual([1, 2, 4, 5]);
});

it.each(['スプリント', 'Côte 4 × 4', '🔥'.repeat(40)])(
  'encodes the name %s as UTF-8',
  async (workoutName) => {
    const { sessions } = await decodeRide({ ...INTERVAL_RIDE, workoutName });

    expect(sessions[0].sport_profile_name).toBe(workoutName);
  },
);

it('offsets the local timestamp by the time zone', async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540);

  const { activity } = await decodeRide(INTERVAL_RIDE);

  expect(getOffsetSec(activity.local_timestamp)).toBe(110 + 9 * 3600);
});
