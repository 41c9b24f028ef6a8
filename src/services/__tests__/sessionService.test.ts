import { buildSessionDetail, buildStructure } from '@/test/support/buildRecording';
import { startFreeRide } from '@/test/support/launchRideFixture';
import { launchTestApp } from '@/test/support/launchTestApp';

const structure = buildStructure();
const draft = { ...structure, name: 'Friday Finisher', audioCues: true };

async function launchWithWorkoutRide() {
  const { app } = await launchTestApp();
  const templateId = await app.workouts.saveWorkout(draft);
  const detail = buildSessionDetail({ templateId, structure, segments: [{ durationSec: 90, hr: 140 }] });
  await app.sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 });
  return { app, templateId, detail };
}

describe('a stored ride', () => {
  it('is unchanged by an edit of its workout', async () => {
    const { app, templateId, detail } = await launchWithWorkoutRide();

    await app.workouts.saveWorkout({ ...draft, name: 'Renamed', rounds: 9 }, templateId);

    expect(await app.sessions.getSessionDetail('ride-1')).toEqual(detail);
  });

  it('is unchanged by the deletion of its workout', async () => {
    const { app, templateId, detail } = await launchWithWorkoutRide();

    await app.workouts.deleteWorkout(templateId);

    expect(await app.sessions.getSessionDetail('ride-1')).toEqual(detail);
  });

  it('is unchanged by new zones', async () => {
    const { app, detail } = await launchWithWorkoutRide();

    await app.settings.update({ maxHr: 160, zone2LowBpm: 100, zone2HighBpm: 110 });

    expect(await app.sessions.getSessionDetail('ride-1')).toEqual(detail);
  });
});

describe('deleteSession', () => {
  it('announces the change', async () => {
    const { app } = await launchWithWorkoutRide();
    const listener = jest.fn();
    app.dataChanges.subscribe(listener);

    await app.sessions.deleteSession('ride-1');

    expect(listener).toHaveBeenCalledWith('sessions');
  });

  it('keeps a ride deleted when its health save finishes afterwards', async () => {
    const fixture = await startFreeRide();
    fixture.platform.healthSink.setBehavior('stall');
    await fixture.pedalSeconds(5);
    const { session } = await fixture.endRide();

    await fixture.app.sessions.deleteSession(session.id);
    fixture.platform.healthSink.setBehavior('grant');

    expect(await fixture.countRows('sessions')).toBe(0);
    expect(fixture.platform.healthSink.workouts.has(session.id)).toBe(true);
  });

  it('keeps a ride that awaits the health permission out of the health store', async () => {
    const fixture = await startFreeRide();
    fixture.platform.healthSink.setBehavior('deny');
    await fixture.pedalSeconds(5);
    const { session } = await fixture.endRide();

    await fixture.app.sessions.deleteSession(session.id);
    fixture.platform.healthSink.setBehavior('grant');
    await fixture.app.healthSync.requestPermission();
    await fixture.clock.advance(0);

    expect(fixture.platform.healthSink.saveCount).toBe(0);
  });
});
