import { buildWorkout, launchRideRig, type RideRig } from '@/test/support/launchRideRig';

function describeCues(rig: RideRig, sinceSec = 0) {
  return rig.cues
    .filter(({ activeTimeSec }) => activeTimeSec >= sinceSec)
    .map(({ activeTimeSec, kind }) => `${activeTimeSec} ${kind}`);
}

describe('interval cues', () => {
  it('beeps in the last 3 s of Get ready', async () => {
    const rig = await launchRideRig();

    await rig.startWorkout();

    expect(describeCues(rig, -5)).toEqual(['-3 countdown', '-2 countdown', '-1 countdown', '0 workStart']);
  });

  it('counts down to each transition and to the finish', async () => {
    const rig = await launchRideRig();
    await rig.startWorkout({ rounds: 1, warmupSec: 5 });

    await rig.pedal(35);

    expect(describeCues(rig)).toEqual([
      ...['0 restStart', '2 countdown', '3 countdown', '4 countdown'],
      ...['5 workStart', '22 countdown', '23 countdown', '24 countdown'],
      ...['25 restStart', '32 countdown', '33 countdown', '34 countdown', '35 complete'],
    ]);
  });

  it('drops a countdown that coincides with a start cue', async () => {
    const rig = await launchRideRig();
    await rig.startWorkout({ restSec: 3 });

    await rig.pedal(23);

    expect(describeCues(rig, 20)).toEqual(['20 restStart', '21 countdown', '22 countdown', '23 workStart']);
  });

  it.each([
    [1000, ['20 restStart']],
    [1001, []],
  ])('plays a cue that is %i ms late as %j', async (latenessMs, expectedCues) => {
    const rig = await launchRideRig();
    await rig.startWorkout();

    rig.clock.advanceWithoutTimers(20_000 + latenessMs);
    rig.sendPackets();

    expect(describeCues(rig, 1)).toEqual(expectedCues);
  });

  it('beeps through the Skip count', async () => {
    const rig = await launchRideRig();
    await rig.startWorkout();
    await rig.pedal(5);

    rig.rides.requestSkip();
    await rig.pedal(3);

    expect(describeCues(rig, 1)).toEqual(['5 countdown', '6 countdown', '7 countdown', '8 restStart']);
  });

  it('holds the cue of a skip during a pause until Resume', async () => {
    const rig = await launchRideRig();
    await rig.startWorkout();
    await rig.pedal(5);
    rig.rides.pause();
    rig.rides.requestSkip();
    await rig.pedal(5);
    const cuesBeforeResume = describeCues(rig, 1);

    rig.rides.resume();

    expect([cuesBeforeResume, describeCues(rig, 1)]).toEqual([[], ['5 restStart']]);
  });

  it('plays nothing on a plain Resume', async () => {
    const rig = await launchRideRig();
    await rig.startWorkout();
    await rig.pedal(5);

    rig.rides.pause();
    rig.rides.resume();

    expect(describeCues(rig, 1)).toEqual([]);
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
      const rig = await launchRideRig();
      await rig.app.settings.update({ audioCues: isGlobalOn });

      await rig.startWorkout({ audioCues: isWorkoutOn });

      expect(rig.platform.effects.playedCues).toHaveLength(expectedToneCount);
    },
  );

  it('flashes and vibrates at each transition with the sound off', async () => {
    const rig = await launchRideRig();
    rig.rides.startRide({ mode: 'interval', workout: buildWorkout({ rounds: 1, audioCues: false }) });

    await rig.pedal(35);

    expect([rig.getState().transitionCount, rig.platform.effects.transitionHapticCount]).toEqual([3, 3]);
  });
});

describe('Zone 2 mode', () => {
  const BELOW = { hr: 113 };
  const IN_ZONE = { hr: 120 };
  const ABOVE = { hr: 134 };

  async function startZone2Ride() {
    const rig = await launchRideRig();
    rig.rides.startRide({ mode: 'zone2' });
    return rig;
  }

  it('counts time in zone only inside the inclusive bounds', async () => {
    const rig = await startZone2Ride();

    for (const hr of [113, 114, 133, 134]) await rig.pedal(5, { hr });

    expect(rig.getState()).toMatchObject({ timeInZone2Sec: 10, zone2Position: 'above' });
  });

  it('is silent until the zone has first been reached', async () => {
    const rig = await startZone2Ride();

    await rig.pedal(90, BELOW);

    expect(rig.cues).toEqual([]);
  });

  it.each([
    ['zoneAbove', ABOVE],
    ['zoneBelow', BELOW],
  ])('plays %s after 15 s outside, then once a minute', async (kind, effort) => {
    const rig = await startZone2Ride();
    await rig.pedal(5, IN_ZONE);

    await rig.pedal(80, effort);

    expect(describeCues(rig)).toEqual([`20 ${kind}`, `80 ${kind}`]);
  });

  it('restarts the 15 s on a return to the zone', async () => {
    const rig = await startZone2Ride();

    for (let repetition = 0; repetition < 3; repetition += 1) {
      await rig.pedal(1, IN_ZONE);
      await rig.pedal(14, ABOVE);
    }

    expect(rig.cues).toEqual([]);
  });

  it('does not treat a heart rate gap as outside the zone', async () => {
    const rig = await startZone2Ride();
    await rig.pedal(5, IN_ZONE);

    await rig.pedal(40);

    expect(rig.cues).toEqual([]);
  });

  it('keeps the zones that were in force at Start', async () => {
    const rig = await startZone2Ride();

    await rig.app.settings.update({ zone2LowBpm: 140, zone2HighBpm: 150 });
    await rig.pedal(5, IN_ZONE);

    expect((await rig.endRide()).session.timeInZone2Sec).toBe(5);
  });
});
