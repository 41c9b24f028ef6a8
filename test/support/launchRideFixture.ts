import { encodeEchoBikePacket, encodeHeartRatePacket } from '@/dev/bluetooth/packetEncoders';
import { createScriptedDevices, SCRIPTED_BIKE, SCRIPTED_STRAP } from '@/dev/replay/scriptedDevices';
import { VirtualClock } from '@/dev/VirtualClock';
import type { WorkoutTemplate } from '@/src/domain/workout';
import type { RideCue } from '@/src/services/ride/rideState';

import { buildWorkout, GET_READY_SEC } from './buildWorkout';
import { launchTestApp, type TestAppOptions } from './launchTestApp';

interface Effort {
  watts?: number;
  rpm?: number;
  speedKmh?: number;
  metersPerSec?: number;
  caloriesPerSec?: number;
  /** The strap is silent when this is omitted. */
  hr?: number;
}

export const STOPPED: Effort = { watts: 0, rpm: 0, speedKmh: 0, metersPerSec: 0, caloriesPerSec: 0 };

/** The whole app with a connected bike and strap that send exactly the packets that a test asks for. */
export async function launchRideFixture({
  clock = new VirtualClock(),
  database,
  overrides,
}: TestAppOptions = {}) {
  const { bleTransport, bike, strap } = createScriptedDevices(clock);
  const { app, platform } = await launchTestApp({
    clock,
    database,
    overrides: { ...overrides, bleTransport },
  });
  const { rides } = app;
  const cues: RideCue[] = [];
  const counters = { totalDistanceM: 0, totalCalories: 0 };
  rides.subscribeToCues((cue) => cues.push(cue));

  /** Adds one second of `effort` to the console's counters and sends its packets, without moving the clock. */
  function sendPackets(effort: Effort = {}): void {
    const { watts = 200, rpm = 60, speedKmh = 36, metersPerSec = 10, caloriesPerSec = 1, hr } = effort;
    counters.totalDistanceM += metersPerSec;
    counters.totalCalories += caloriesPerSec;
    bike.notify(encodeEchoBikePacket({ watts, rpm, speedKmh, ...counters }));
    if (hr !== undefined) strap.notify(encodeHeartRatePacket(hr));
  }

  /** Sends packets in the middle of each second. The counters run on while the bike is out of range. */
  async function pedalSeconds(durationSec: number, effort?: Effort): Promise<void> {
    for (let second = 0; second < durationSec; second += 1) {
      await clock.advance(500);
      sendPackets(effort);
      await clock.advance(500);
    }
  }

  /** Resolves when "Get ready" is over. */
  async function startWorkout(workoutOverrides?: Partial<WorkoutTemplate>): Promise<void> {
    rides.startRide({ mode: 'interval', workout: buildWorkout(workoutOverrides) });
    await pedalSeconds(GET_READY_SEC, STOPPED);
  }

  async function getSavedRide(sessionId?: string | null) {
    await clock.advance(0);
    const { outcome } = rides.store.getState();
    const savedId = sessionId ?? (outcome?.kind === 'saved' ? outcome.sessionId : null);
    const detail = savedId && (await app.sessions.getSessionDetail(savedId));
    if (!detail) throw new Error(`expected a saved ride, received outcome ${JSON.stringify(outcome)}`);
    return detail;
  }

  function endRide() {
    rides.end();
    return getSavedRide();
  }

  async function countRows(table: 'sessions' | 'samples' | 'intervals' | 'checkpoints') {
    await clock.advance(0);
    const [row] = await platform.database.selectRows<{ count: number }>(
      `SELECT count(*) AS count FROM ${table}`,
    );
    return row?.count;
  }

  /** Kills this app and launches another on its database, `awayMs` later. */
  async function relaunchApp(awayMs = 0) {
    await clock.advance(0);
    app.stop();
    return launchRideFixture({
      clock: new VirtualClock(clock.getWallClockMs() + awayMs),
      database: platform.database,
    });
  }

  await app.devices.connect(SCRIPTED_BIKE);
  await app.devices.connect(SCRIPTED_STRAP);
  sendPackets(STOPPED);

  const getState = rides.store.getState;
  return {
    app,
    rides,
    platform,
    clock,
    bleTransport,
    bike,
    strap,
    counters,
    cues,
    getState,
    getSavedRide,
    countRows,
    sendPackets,
    pedalSeconds,
    startWorkout,
    endRide,
    relaunchApp,
  };
}

export type RideFixture = Awaited<ReturnType<typeof launchRideFixture>>;

export async function startFreeRide(): Promise<RideFixture> {
  const fixture = await launchRideFixture();
  fixture.rides.startRide({ mode: 'free' });
  return fixture;
}

/** Resolves when "Get ready" is over. */
export async function startIntervalRide(overrides?: Partial<WorkoutTemplate>): Promise<RideFixture> {
  const fixture = await launchRideFixture();
  await fixture.startWorkout(overrides);
  return fixture;
}
