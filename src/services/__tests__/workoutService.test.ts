import { PRESET_WORKOUTS } from '@/src/domain/presets';
import { buildSessionDetail, buildStructure } from '@/test/support/buildRecording';
import { launchTestApp, type TestApp } from '@/test/support/launchTestApp';

const [PRESET] = PRESET_WORKOUTS;
const DRAFT = {
  ...buildStructure({
    warmupSec: 60,
    cooldownSec: 30,
    workCalorieGoal: 12,
    isRoundDurationFixed: true,
    targetWatts: 400,
  }),
  name: 'Friday Finisher',
  audioCues: false,
};

let app: TestApp['app'];
let clock: TestApp['clock'];

beforeEach(async () => ({ app, clock } = await launchTestApp()));
afterEach(() => app.stop());

function saveRide(templateId: string | null, startedAt: number) {
  const detail = buildSessionDetail({
    id: `ride-${startedAt}`,
    startedAt,
    templateId,
    structure: templateId ? buildStructure() : null,
    segments: [{ durationSec: 90 }],
  });
  return app.sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 });
}

it('stores every field of a workout', async () => {
  const nowMs = clock.getWallClockMs();

  const id = await app.workouts.saveWorkout(DRAFT);

  expect(await app.workouts.getWorkout(id)).toEqual({
    ...DRAFT,
    id,
    isPreset: false,
    category: 'custom',
    createdAt: nowMs,
    updatedAt: nowMs,
  });
});

it.each([`Rob's "); DROP TABLE workouts; --`, '🚴🏽‍♀️ Sprints 🔥', 'تمرين الصباح', '007'])(
  'stores the name %j unchanged',
  async (name) => {
    await app.workouts.saveWorkout({ ...DRAFT, name });

    expect(await app.workouts.listCustomWorkouts()).toMatchObject([{ name }]);
  },
);

it('keeps the id and creation time of an edited workout', async () => {
  const createdAt = clock.getWallClockMs();
  const id = await app.workouts.saveWorkout(DRAFT);
  await clock.advance(5000);

  await app.workouts.saveWorkout({ ...DRAFT, rounds: 9 }, id);

  expect(await app.workouts.listCustomWorkouts()).toMatchObject([
    { id, rounds: 9, createdAt, updatedAt: createdAt + 5000 },
  ]);
});

it('lists the newest workout first', async () => {
  await app.workouts.saveWorkout({ ...DRAFT, name: 'Older' });
  await clock.advance(1000);
  await app.workouts.saveWorkout({ ...DRAFT, name: 'Newer' });

  expect(await app.workouts.listCustomWorkouts()).toMatchObject([{ name: 'Newer' }, { name: 'Older' }]);
});

it('keeps the rides of a deleted workout', async () => {
  const id = await app.workouts.saveWorkout(DRAFT);
  await saveRide(id, 1000);

  await app.workouts.deleteWorkout(id);

  expect((await app.sessions.getSessionDetail('ride-1000')).session.workoutName).toBe('Friday Finisher');
});

describe('presets', () => {
  it('finds each of the 14 by its own id', async () => {
    const workouts = await Promise.all(PRESET_WORKOUTS.map(({ id }) => app.workouts.getWorkout(id)));

    expect(new Set(workouts.map(({ name }) => name)).size).toBe(14);
  });

  it('rejects an edit', async () => {
    await expect(app.workouts.saveWorkout(DRAFT, PRESET.id)).rejects.toThrow('read-only');
  });

  it('rejects a deletion', async () => {
    await expect(app.workouts.deleteWorkout(PRESET.id)).rejects.toThrow('read-only');
  });
});

describe('getLastUsedWorkout', () => {
  it('is null before the first ride', async () => {
    await app.workouts.saveWorkout(DRAFT);

    expect(await app.workouts.getLastUsedWorkout()).toBeNull();
  });

  it('is the workout of the latest interval ride', async () => {
    const id = await app.workouts.saveWorkout(DRAFT);
    await saveRide(id, 2000);
    await saveRide(PRESET.id, 1000);
    await saveRide(null, 3000);

    expect(await app.workouts.getLastUsedWorkout()).toMatchObject({ id });
  });

  it('falls back to the workout before a deleted one', async () => {
    const id = await app.workouts.saveWorkout(DRAFT);
    await saveRide(PRESET.id, 1000);
    await saveRide(id, 2000);

    await app.workouts.deleteWorkout(id);

    expect(await app.workouts.getLastUsedWorkout()).toEqual(PRESET);
  });

  it('is null once the only ridden workout is deleted', async () => {
    const id = await app.workouts.saveWorkout(DRAFT);
    await saveRide(id, 1000);

    await app.workouts.deleteWorkout(id);

    expect(await app.workouts.getLastUsedWorkout()).toBeNull();
  });
});
