import {
  launchRideFixture,
  startFreeRide,
  startIntervalRide,
  type RideFixture,
} from '@/test/support/launchRideFixture';

describe("the phone's resources", () => {
  it('are held during a ride', async () => {
    const fixture = await startFreeRide();

    expect(fixture.platform.effects).toMatchObject({
      isKeptAwake: true,
      isRotationAllowed: true,
      isCuePlayerPrepared: true,
      notification: { title: 'Free Ride', text: 'Recording' },
    });
  });

  it.each<[string, (fixture: RideFixture) => unknown]>([
    ['End', (fixture) => fixture.rides.end()],
    ['Discard', (fixture) => fixture.rides.discard()],
    ['the last step', (fixture) => fixture.pedalSeconds(90)],
    [
      'the idle timeout',
      (fixture) => {
        fixture.rides.pause();
        fixture.clock.advanceWithoutTimers(3 * 60 * 60 * 1000);
      },
    ],
    ['stop', (fixture) => fixture.app.stop()],
  ])('are released by %s', async (_, exitRide) => {
    const fixture = await startIntervalRide();
    await fixture.pedalSeconds(5);

    await exitRide(fixture);
    await fixture.clock.advance(0);

    expect(fixture.platform.effects).toMatchObject({
      isKeptAwake: false,
      isRotationAllowed: false,
      isCuePlayerPrepared: false,
      notification: null,
    });
  });

  it('include the links, which stay up in the background', async () => {
    const fixture = await startFreeRide();

    fixture.platform.appState.setForeground(false);
    await fixture.pedalSeconds(90);

    expect(fixture.getState()).toMatchObject({ isBikeLost: false, calories: 90 });
  });
});

describe('the notification', () => {
  it('changes with the phase and at no other time', async () => {
    const backgroundTask = { start: jest.fn(), update: jest.fn(), stop: jest.fn() };
    const fixture = await launchRideFixture({ overrides: { backgroundTask } });
    await fixture.startWorkout({ warmupSec: 10 });

    await fixture.pedalSeconds(35);
    fixture.rides.pause();

    const texts = backgroundTask.update.mock.calls.map(([{ text }]) => text);
    expect(texts).toEqual(['Warm-up', 'Work · Round 1 of 3', 'Rest · Round 1 of 3', 'Paused']);
  });

  it('shows the zone state in Zone 2 mode', async () => {
    const fixture = await launchRideFixture();
    fixture.rides.startRide({ mode: 'zone2' });

    await fixture.pedalSeconds(1, { hr: 140 });

    expect(fixture.platform.effects.notification).toEqual({ title: 'Zone 2', text: 'Above zone' });
  });

  it('reports a lost bike', async () => {
    const fixture = await startFreeRide();

    fixture.bike.setAvailable(false);

    expect(fixture.platform.effects.notification?.text).toBe('Bike disconnected – reconnecting');
  });
});
