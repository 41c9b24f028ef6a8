import type { Unsubscribe } from '@/src/utils/emitter';
import { launchRideFixture } from '@/test/support/launchRideFixture';

const RIDE_SEC = 6 * 60 * 60;
const DROPOUT_PERIOD_SEC = 10 * 60;
const DROPOUT_SEC = 75;

/** Counts the subscriptions that are made through `source[method]` from now on and are still open. */
function trackSubscriptions(source: object, method: string) {
  const subscribe = source[method].bind(source);
  const tracker = { openCount: 0 };
  source[method] = (listener): Unsubscribe => {
    const unsubscribe = subscribe(listener);
    tracker.openCount += 1;
    return () => {
      tracker.openCount -= 1;
      unsubscribe();
    };
  };
  return tracker;
}

async function rideSixHours() {
  const fixture = await launchRideFixture();
  const { bikeLink, hrLink } = fixture.app.devices;
  const trackers = [
    ...[bikeLink, hrLink].map((link) => trackSubscriptions(link, 'subscribeToReadings')),
    ...[bikeLink.store, hrLink.store, fixture.rides.store].map((store) =>
      trackSubscriptions(store, 'subscribe'),
    ),
    trackSubscriptions(fixture.bleTransport, 'subscribeToState'),
  ];
  const countResources = () => ({
    timerCount: fixture.clock.getPendingTimerCount(),
    appStateListenerCount: fixture.platform.appState.getListenerCount(),
    dataChangeListenerCount: fixture.app.dataChanges.getListenerCount(),
    subscriptionCounts: trackers.map(({ openCount }) => openCount),
  });
  fixture.sendPackets({ hr: 130 });
  const resourcesBefore = countResources();

  fixture.rides.startRide({ mode: 'zone2' });
  for (let second = 0; second < RIDE_SEC; second += 1) {
    const periodSec = second % DROPOUT_PERIOD_SEC;
    fixture.bike.setAvailable(periodSec < 100 || periodSec >= 100 + DROPOUT_SEC);
    fixture.strap.setAvailable(periodSec < 150 || periodSec >= 150 + DROPOUT_SEC);
    fixture.clock.advanceWithoutTimers(1000);
    fixture.sendPackets({ hr: 130 });
    // Timers fire only every 5 s, as they can in the background.
    if (second % 5 === 0) await fixture.clock.advance(0);
  }
  const { session } = await fixture.endRide();
  return { fixture, session, resourcesBefore, resourcesAfter: countResources() };
}

describe('a six-hour ride with a dropout of each device every 10 minutes', () => {
  let result: Awaited<ReturnType<typeof rideSixHours>>;

  beforeAll(async () => {
    result = await rideSixHours();
  });

  it('has no timer error', () => {
    expect(result.session.activeSec).toBe(RIDE_SEC);
  });

  it('leaves the same timers, listeners and subscriptions as before Start', () => {
    expect(result.resourcesAfter).toEqual(result.resourcesBefore);
  });

  it('leaves no timer or listener once the app stops', () => {
    const { app, clock, platform } = result.fixture;

    app.stop();

    expect([clock.getPendingTimerCount(), platform.appState.getListenerCount()]).toEqual([0, 0]);
  });
});
