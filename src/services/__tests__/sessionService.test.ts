import { buildSessionDetail, buildStructure } from '@/test/support/buildRecording';
import { launchTestApp } from '@/test/support/launchTestApp';

const structure = buildStructure();
const draft = { ...structure, name: 'Friday Finisher', audioCues: true };

/** Launches the app with one ride of a custom workout. */
async function setUp() {
  const { app } = await launchTestApp();
  const templateId = await app.workouts.saveWorkout(draft);
  const detail = buildSessionDetail({ templateId, structure, segments: [{ durationSec: 90, hr: 140 }] });
  await app.sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 });
  return { app, templateId, detail };
}

describe('a stored ride', () => {
  it('is unchanged by an edit of its workout', async () => {
    const { app, templateId, detail } = await setUp();

    await app.workouts.saveWorkout({ ...draft, name: 'Renamed', rounds: 9 }, templateId);

    expect(await app.sessions.getSessionDetail('ride-1')).toEqual(detail);
  });

  it('is unchanged by the deletion of its workout', async () => {
    const { app, templateId, detail } = await setUp();

    await app.workouts.deleteWorkout(templateId);

    expect(await app.sessions.getSessionDetail('ride-1')).toEqual(detail);
  });

  it('is unchanged by new zones', async () => {
    const { app, detail } = await setUp();

    await app.settings.update({ maxHr: 160, zone2LowBpm: 100, zone2HighBpm: 110 });

    expect(await app.sessions.getSessionDetail('ride-1')).toEqual(detail);
  });
});

describe('deleteSession', () => {
  it('announces the change', async () => {
    const { app } = await setUp();
    const listener = jest.fn();
    app.dataChanges.subscribe(listener);

    await app.sessions.deleteSession('ride-1');

    expect(listener).toHaveBeenCalledWith('sessions');
  });
});
