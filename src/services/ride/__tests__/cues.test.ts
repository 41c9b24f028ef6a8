import { buildWorkout } from '@/test/support/buildWorkout';
import { launchRideFixture, startIntervalRide, type RideFixture } from '@/test/support/launchRideFixture';

function describeCues(fixture: RideFixture, sinceSec = 0) {
  return fixture.cues
    .filter(({ activeTimeSec }) => activeTimeSec >= sinceSec)
    .map(({ activeTimeSec, kind }) => `${activeTimeSec} ${kind}`);
}

describe('interval cues', () => {
  it('beeps in the last 3 s of Get ready', async () => {
    const fixture = await startIntervalRide();

    expect(describeCues(fixture, -5)).toEqual([
      '-3 countdown',
      '-2 countdown',
      '-1 countdown',
      '0 workStart',
    ]);
  });

  it('counts down to each transition and to the finish', async () => {
    const fixture = await startIntervalRide({ rounds: 1, warmupSec: 5 });

    await fixture.pedalSeconds(35);

    expect(describeCues(fixture)).toEqual([
      ...['0 restStart', '2 countdown', '3 countdown', '4 countdown'],
      ...['5 workStart', '22 countdown', '23 countdown', '24 countdown'],
      ...['25 restStart', '32 countdown', '33 countdown', '34 countdown', '35 complete'],
    ]);
  });

  it('drops a countdown that coincides with a start cue', async () => {
    const fixture = await startIntervalRide({ restSec: 3 });

    await fixture.pedalSeconds(23);

    expect(describeCues(fixture, 20)).toEqual([
      '20 restStart',
      '21 countdown',
      '22 countdown',
      '23 workStart',
    ]);
  });

  it.each([
    [1000, ['20 restStart']],
    [1001, []],
  ])('plays a cue that is %i ms late as %j', async (latenessMs, expectedCues) => {
    const fixture = await startIntervalRide();

    fixture.clock.advanceWithoutTimers(20_000 + latenessMs);
    fixture.sendPackets();

    expect(describeCues(fixture, 1)).toEqual(expectedCues);
  });

  it('beeps through the Skip count', async () => {
    const fixture = await startIntervalRide();
    await fixture.pedalSeconds(5);

    fixture.rides.requestSkip();
    await fixture.pedalSeconds(3);

    expect(describeCues(fixture, 1)).toEqual(['5 countdown', '6 countdown', '7 countdown', '8 restStart']);
  });

  it('holds the cue of a skip during a pause until Resume', async () => {
    const fixture = await startIntervalRide();
    await fixture.pedalSeconds(5);
    fixture.rides.pause();
    fixture.rides.requestSkip();
    await fixture.pedalSeconds(5);
    const cuesBeforeResume = describeCues(fixture, 1);

    fixture.rides.resume();

    expect([cuesBeforeResume, describeCues(fixture, 1)]).toEqual([[], ['5 restStart']]);
  });

  it('plays nothing on a plain Resume', async () => {
    const fixture = await startIntervalRide();
    await fixture.pedalSeconds(5);

    fixture.rides.pause();
    fixture.rides.resume();

    expect(describeCues(fixture, 1)).toEqual([]);
  });
});

describe('sound, flash and haptic', () => {
  it.each([
    { isGlobalOn: true, isWorkoutOn: true, expectedToneCount: 4 },
    { isGlobalOn: false, isWorkoutOn: true, expectedToneCount: 0 },
    { isGlobalOn: true, isWorkoutOn: false, expectedToneCount: 0 },
  ])(
    'plays $expectedToneCount tones with the global switch $isGlobalOn and the workout switch $isWorkoutOn',
    async ({ isGlobalOn, isWorkoutOn, expectedToneCount }) => {
      const fixture = await launchRideFixture();
      await fixture.app.settings.update({ audioCues: isGlobalOn });

      await fixture.startWorkout({ audioCues: isWorkoutOn });

      expect(fixture.platform.effects.playedCues).toHaveLength(expectedToneCount);
    },
  );

  it('flashes and vibrates at each transition with the sound off', async () => {
    const fixture = await launchRideFixture();
    fixture.rides.startRide({ mode: 'interval', workout: buildWorkout({ rounds: 1, audioCues: false }) });

    await fixture.pedalSeconds(35);

    expect([fixture.getState().transitionCount, fixture.platform.effects.transitionHapticCount]).toEqual([
      3, 3,
    ]);
  });
});

describe('Zone 2 mode', () => {
  const BELOW = { hr: 113 };
  const IN_ZONE = { hr: 120 };
  const ABOVE = { hr: 134 };

  async function startZone2Ride() {
    const fixture = await launchRideFixture();
    fixture.rides.startRide({ mode: 'zone2' });
    return fixture;
  }

  it('counts time in zone only inside the inclusive bounds', async () => {
    const fixture = await startZone2Ride();

    for (const hr of [113, 114, 133, 134]) await fixture.pedalSeconds(5, { hr });

    expect(fixture.getState()).toMatchObject({ timeInZone2Sec: 10, zone2Position: 'above' });
  });

  it('is silent until the zone has first been reached', async () => {
    const fixture = await startZone2Ride();

    await fixture.pedalSeconds(90, BELOW);

    expect(fixture.cues).toEqual([]);
  });

  it.each([
    ['zoneAbove', ABOVE],
    ['zoneBelow', BELOW],
  ])('plays %s after 15 s outside, then once a minute', async (kind, effort) => {
    const fixture = await startZone2Ride();
    await fixture.pedalSeconds(5, IN_ZONE);

    await fixture.pedalSeconds(80, effort);

    expect(describeCues(fixture)).toEqual([`20 ${kind}`, `80 ${kind}`]);
  });

  it('restarts the 15 s on a return to the zone', async () => {
    const fixture = await startZone2Ride();

    for (let repetition = 0; repetition < 3; repetition += 1) {
      await fixture.pedalSeconds(1, IN_ZONE);
      await fixture.pedalSeconds(14, ABOVE);
    }

    expect(fixture.cues).toEqual([]);
  });

  it('does not treat a heart rate gap as outside the zone', async () => {
    const fixture = await startZone2Ride();
    await fixture.pedalSeconds(5, IN_ZONE);

    await fixture.pedalSeconds(40);

    expect(fixture.cues).toEqual([]);
  });

  it('keeps the zones that were in force at Start', async () => {
    const fixture = await startZone2Ride();

    await fixture.app.settings.update({ zone2LowBpm: 140, zone2HighBpm: 150 });
    await fixture.pedalSeconds(5, IN_ZONE);

    expect((await fixture.endRide()).session.timeInZone2Sec).toBe(5);
  });
});
