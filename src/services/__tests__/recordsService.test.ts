import { createRecordsRepository } from '@/src/db/recordsRepository';
import { createSessionRepository } from '@/src/db/sessionRepository';
import {
  buildBoundaries,
  buildSessionDetail,
  buildStructure,
  RIDE_START_MS,
  type RideOptions,
} from '@/test/support/buildRecording';
import { openTestDatabase } from '@/test/support/openTestDatabase';

import { createRecordsService } from '../recordsService';

const DAY_MS = 86_400_000;
const structure = buildStructure();
const getStartMs = (day: number) => RIDE_START_MS + day * DAY_MS;

const buildSprint = (watts: number): RideOptions => ({ segments: [{ durationSec: 5, watts }] });

/** A ranked attempt at `structure` that scores 60 × `caloriesPerSec`. */
const buildAttempt = (caloriesPerSec: number, watts = 200): RideOptions => ({
  structure,
  segments: [{ durationSec: 90, watts, caloriesPerSec }],
});

function buildTimedAttempt(durationSec: number): RideOptions {
  return {
    structure: buildStructure({ rounds: 1, workSec: 600, workCalorieGoal: 50 }),
    segments: [{ durationSec, caloriesPerSec: 0.5 }],
    boundaries: buildBoundaries([{ kind: 'work', round: 1, durationSec, endReason: 'goal' }]),
  };
}

/** `rides[n]` is saved as `day-n`, n days after the first. */
async function createRecordsFixture(rides: RideOptions[]) {
  const { database, queue } = await openTestDatabase();
  const sessionRepository = createSessionRepository(queue);
  const details = rides.map((ride, day) =>
    buildSessionDetail({ id: `day-${day}`, startedAt: getStartMs(day), ...ride }),
  );
  for (const detail of details) await sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 });
  const records = createRecordsService(createRecordsRepository(queue));
  return { database, records, sessionRepository, details, sessions: details.map((detail) => detail.session) };
}

describe('getRecords', () => {
  it('is empty with no rides', async () => {
    const { records } = await createRecordsFixture([]);

    expect(await records.getRecords(RIDE_START_MS)).toEqual({
      power: [],
      recentPower: [],
      calories: [],
      workouts: [],
    });
  });

  it('holds no record from a ride with no bike data', async () => {
    const { records } = await createRecordsFixture([{ segments: [{ durationSec: 60, watts: null }] }]);

    expect(await records.getRecords(RIDE_START_MS)).toMatchObject({
      power: [],
      recentPower: [],
      calories: [],
    });
  });

  it('gives an equalled power record to the earlier ride', async () => {
    const { records } = await createRecordsFixture([buildSprint(500), buildSprint(900), buildSprint(900)]);

    const { power } = await records.getRecords(getStartMs(3));

    expect(power).toEqual([
      { kind: 'power', size: 5, value: 900, sessionId: 'day-1', startedAt: getStartMs(1) },
    ]);
  });

  it('limits recentPower to the last 90 days', async () => {
    const { records } = await createRecordsFixture([buildSprint(900), buildSprint(700), buildSprint(500)]);

    const { recentPower } = await records.getRecords(getStartMs(91));

    expect(recentPower).toMatchObject([{ value: 700, sessionId: 'day-1' }]);
  });

  it('holds the most calories in a time and the least time for calories', async () => {
    const { records } = await createRecordsFixture([buildAttempt(1), buildAttempt(2), buildAttempt(0.75)]);

    expect((await records.getRecords(getStartMs(3))).calories).toMatchObject([
      { kind: 'calories', size: 60, value: 120 },
      { kind: 'time', size: 50, value: 25 },
      { kind: 'time', size: 100, value: 50 },
    ]);
  });

  it('holds the best score of each workout, most recently ridden first', async () => {
    const { records } = await createRecordsFixture([
      buildAttempt(1),
      buildTimedAttempt(110),
      buildTimedAttempt(120),
      buildAttempt(0.5),
    ]);

    expect((await records.getRecords(getStartMs(4))).workouts).toMatchObject([
      {
        sessionId: 'day-0',
        workoutName: 'Friday Finisher',
        attemptCount: 2,
        score: { kind: 'calories', value: 60 },
      },
      { sessionId: 'day-1', attemptCount: 2, score: { kind: 'time', value: 110 } },
    ]);
  });

  it('restores the previous records when a ride is deleted', async () => {
    const { records, sessionRepository } = await createRecordsFixture([
      buildAttempt(0.5),
      buildAttempt(1, 400),
    ]);

    await sessionRepository.deleteSession('day-1');

    const { power, calories, workouts } = await records.getRecords(getStartMs(2));
    expect(new Set([...power, ...calories, ...workouts].map((record) => record.sessionId))).toEqual(
      new Set(['day-0']),
    );
  });

  it('does not read the samples table', async () => {
    const { records, database } = await createRecordsFixture([buildAttempt(1)]);

    await database.execute('DROP TABLE samples');

    expect((await records.getRecords(getStartMs(1))).power).toHaveLength(4);
  });
});

describe('getNewRecords', () => {
  const NO_RECORDS = { bests: [], score: null };

  it('finds none in a first attempt', async () => {
    const { records, details } = await createRecordsFixture([buildAttempt(1)]);

    expect(await records.getNewRecords(details[0])).toEqual(NO_RECORDS);
  });

  it('finds none in a ride that equals the record', async () => {
    const { records, details } = await createRecordsFixture([buildAttempt(1), buildAttempt(1)]);

    expect(await records.getNewRecords(details[1])).toEqual(NO_RECORDS);
  });

  it('leaves out a window that no earlier ride reached', async () => {
    const { records, details } = await createRecordsFixture([
      buildSprint(500),
      { segments: [{ durationSec: 60, watts: 600 }] },
    ]);

    expect((await records.getNewRecords(details[1])).bests).toMatchObject([
      { best: { kind: 'power', size: 5, value: 600 }, previous: { value: 500, sessionId: 'day-0' } },
    ]);
  });

  it('finds a better score', async () => {
    const { records, details } = await createRecordsFixture([buildAttempt(0.5), buildAttempt(1)]);

    expect((await records.getNewRecords(details[1])).score).toMatchObject({
      score: { value: 60 },
      previous: { sessionId: 'day-0', score: { value: 30 } },
    });
  });

  it('finds no score in a paused attempt', async () => {
    const { records, details } = await createRecordsFixture([
      buildAttempt(0.5),
      { ...buildAttempt(1), pauses: [{ atSec: 25, durationMs: 60_000 }] },
    ]);

    expect((await records.getNewRecords(details[1])).score).toBeNull();
  });

  it('compares by start time, whatever the order of saving', async () => {
    const { records, details } = await createRecordsFixture([
      buildSprint(600),
      buildSprint(900),
      { ...buildSprint(500), startedAt: getStartMs(-1) },
    ]);

    expect((await records.getNewRecords(details[0])).bests).toMatchObject([
      { previous: { sessionId: 'day-2' } },
    ]);
  });
});

describe('getAttempts', () => {
  it('is null when only another structure was ridden', async () => {
    const { records } = await createRecordsFixture([buildAttempt(1)]);

    expect(await records.getAttempts(buildStructure({ rounds: 4 }))).toBeNull();
  });

  it('returns the best and the latest ranked attempt', async () => {
    const endedEarly = { structure, segments: [{ durationSec: 70, caloriesPerSec: 2 }] };
    const { records } = await createRecordsFixture([buildAttempt(1), buildAttempt(0.5), endedEarly]);

    expect(await records.getAttempts(structure)).toMatchObject({
      best: { id: 'day-0' },
      latest: { id: 'day-1' },
    });
  });

  it('breaks a tie on EMOM rounds by the shorter work time', async () => {
    const emom = buildStructure({ rounds: 1, workSec: 60, workCalorieGoal: 12, isRoundDurationFixed: true });
    const rides = [40, 30, 50].map((durationSec) => ({ ...buildTimedAttempt(durationSec), structure: emom }));
    const { records } = await createRecordsFixture(rides);

    expect((await records.getAttempts(emom))?.best.id).toBe('day-1');
  });

  it('breaks a tie on calories by work energy', async () => {
    const { records } = await createRecordsFixture([buildAttempt(1, 200), buildAttempt(1, 201)]);

    expect((await records.getAttempts(structure))?.best.id).toBe('day-1');
  });
});

describe('getBestOtherAttempt', () => {
  it('returns the second best for the best attempt, and the best for every other', async () => {
    const { records, sessions } = await createRecordsFixture([
      buildAttempt(0.25),
      buildAttempt(1),
      buildAttempt(0.5),
    ]);

    const attempts = await Promise.all(sessions.map(records.getBestOtherAttempt));

    expect(attempts.map((attempt) => attempt?.id)).toEqual(['day-1', 'day-2', 'day-1']);
  });
});

describe('getRecordSessionIds', () => {
  it('leaves out a first attempt', async () => {
    const { records } = await createRecordsFixture([buildAttempt(1), buildAttempt(0.5)]);

    expect(await records.getRecordSessionIds()).toEqual(new Set());
  });

  it('holds only the ride that has the record now', async () => {
    const { records } = await createRecordsFixture([buildSprint(500), buildSprint(600), buildSprint(700)]);

    expect(await records.getRecordSessionIds()).toEqual(new Set(['day-2']));
  });

  it('includes a ride that has only the best score', async () => {
    const { records } = await createRecordsFixture([buildTimedAttempt(120), buildTimedAttempt(110)]);

    expect(await records.getRecordSessionIds()).toEqual(new Set(['day-1']));
  });
});
