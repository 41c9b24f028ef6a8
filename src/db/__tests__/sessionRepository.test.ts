import { buildSessionDetail, buildStructure } from '@/test/support/buildRecording';
import { openTestDatabase } from '@/test/support/openTestDatabase';

import { insertRows } from '../insertRows';
import { insertSamples } from '../sampleRows';
import { createSessionRepository } from '../sessionRepository';
import { convertSetupToRow } from '../setupRows';

const FROM_FIRST_SAMPLE = { storedSampleCount: 0 };
const CHILD_TABLES = ['samples', 'intervals', 'pauses', 'bests'];

const intervalRide = buildSessionDetail({
  structure: buildStructure({ cooldownSec: 30, targetWatts: 200 }),
  segments: [{ durationSec: 100, hr: 140 }, { durationSec: 10, watts: null }, { durationSec: 10 }],
  pauses: [{ atSec: 95, durationMs: 4500 }],
});

async function setUp() {
  const { database, queue } = await openTestDatabase();
  const countRows = async (table: string) => (await database.selectRows(`SELECT 1 FROM ${table}`)).length;

  /** Stores `intervalRide` as the recorder leaves it while it is active. */
  async function storeActiveRide() {
    await insertRows(database, 'sessions', [
      { ...convertSetupToRow(intervalRide.session), key: 7, state: 'active' },
    ]);
    await insertRows(database, 'checkpoints', [{ session_key: 7, content: '{}' }]);
    await insertSamples(database, 7, intervalRide.samples.slice(0, 100));
  }

  return { database, repository: createSessionRepository(queue), countRows, storeActiveRide };
}

describe('saveFinishedSession', () => {
  it.each([
    ['an interval ride', intervalRide],
    ['a Zone 2 ride', buildSessionDetail({ mode: 'zone2', segments: [{ durationSec: 60, hr: 120 }] })],
    [
      'a ride that needs several insert statements',
      buildSessionDetail({ segments: [{ durationSec: 3600 }] }),
    ],
    ['a ride with no samples', buildSessionDetail({ segments: [] })],
  ])('round-trips %s', async (_name, detail) => {
    const { repository } = await setUp();

    await repository.saveFinishedSession(detail, FROM_FIRST_SAMPLE);

    expect(await repository.getSessionDetail(detail.session.id)).toEqual(detail);
  });

  it.each(["'); DROP TABLE sessions; --", '007', 'ספרינט 🔥'])(
    'keeps the workout name %s',
    async (workoutName) => {
      const { repository } = await setUp();

      await repository.saveFinishedSession(
        { ...intervalRide, session: { ...intervalRide.session, workoutName } },
        FROM_FIRST_SAMPLE,
      );

      expect((await repository.getSession('ride-1'))?.workoutName).toBe(workoutName);
    },
  );

  it('appends to the samples of an active ride', async () => {
    const { repository, storeActiveRide } = await setUp();
    await storeActiveRide();

    await repository.saveFinishedSession(intervalRide, { storedSampleCount: 100 });

    expect(await repository.getSessionDetail('ride-1')).toEqual(intervalRide);
  });

  it('removes the checkpoint', async () => {
    const { repository, storeActiveRide, countRows } = await setUp();
    await storeActiveRide();

    await repository.saveFinishedSession(intervalRide, { storedSampleCount: 100 });

    expect(await countRows('checkpoints')).toBe(0);
  });

  it('drops stored samples past the end of the ride', async () => {
    const { repository, storeActiveRide, countRows } = await setUp();
    await storeActiveRide();

    await repository.saveFinishedSession(buildSessionDetail({ segments: [{ durationSec: 40 }] }), {
      storedSampleCount: 100,
    });

    expect(await countRows('samples')).toBe(40);
  });

  it('changes nothing when it is repeated', async () => {
    const { repository } = await setUp();
    await repository.saveFinishedSession(intervalRide, FROM_FIRST_SAMPLE);

    await repository.saveFinishedSession(intervalRide, FROM_FIRST_SAMPLE);

    expect(await repository.getSessionDetail('ride-1')).toEqual(intervalRide);
  });

  it('leaves the ride recoverable when its last write fails', async () => {
    const { database, repository, storeActiveRide, countRows } = await setUp();
    await storeActiveRide();
    await database.execute(
      "CREATE TRIGGER reject_bests BEFORE INSERT ON bests BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    );

    await expect(repository.saveFinishedSession(intervalRide, { storedSampleCount: 100 })).rejects.toThrow(
      'disk full',
    );

    expect(await database.selectRows('SELECT state FROM sessions')).toEqual([{ state: 'active' }]);
    expect(await countRows('checkpoints')).toBe(1);
  });
});

describe('getSessionDetail', () => {
  it('returns null for an unknown id', async () => {
    const { repository } = await setUp();

    expect(await repository.getSessionDetail('unknown')).toBeNull();
  });

  it('returns null for a ride that is still active', async () => {
    const { repository, storeActiveRide } = await setUp();
    await storeActiveRide();

    expect(await repository.getSessionDetail('ride-1')).toBeNull();
  });
});

describe('deleteSession', () => {
  it.each(CHILD_TABLES)('cascades to %s', async (table) => {
    const { repository, countRows } = await setUp();
    await repository.saveFinishedSession(intervalRide, FROM_FIRST_SAMPLE);
    expect(await countRows(table)).toBeGreaterThan(0);

    await repository.deleteSession('ride-1');

    expect(await countRows(table)).toBe(0);
  });

  it('keeps other rides', async () => {
    const { repository } = await setUp();
    const otherRide = buildSessionDetail({ id: 'ride-2', segments: [{ durationSec: 60 }] });
    await repository.saveFinishedSession(intervalRide, FROM_FIRST_SAMPLE);
    await repository.saveFinishedSession(otherRide, FROM_FIRST_SAMPLE);

    await repository.deleteSession('ride-1');

    expect(await repository.getSessionDetail('ride-2')).toEqual(otherRide);
  });
});
