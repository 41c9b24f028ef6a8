import { createApp, type App } from '@/src/createApp';
import { getLeadInSec } from '@/src/services/ride/newRide';
import type { RideCue, RideRequest } from '@/src/services/ride/rideState';

import { createHeadlessPlatform } from '../createHeadlessPlatform';
import { VirtualClock } from '../VirtualClock';
import type { Capture, CaptureEvent } from './capture';
import {
  createScriptedDevices,
  SCRIPTED_BIKE,
  SCRIPTED_STRAP,
  type ScriptedDevices,
} from './scriptedDevices';

type ReplayEvent = CaptureEvent | { offsetMs: number; type: 'start'; request: RideRequest };

function buildRideRequest(capture: Capture): RideRequest {
  if (capture.mode !== 'interval') return { mode: capture.mode };
  const workout = {
    ...capture.template,
    id: 'replay',
    name: 'Replay',
    isPreset: false,
    category: 'custom' as const,
    targetWatts: null,
    audioCues: true,
    createdAt: 0,
    updatedAt: 0,
  };
  return { mode: 'interval', workout };
}

/** The capture's events in time order, with the press of Start that makes recording begin at offset 0. */
function buildSchedule(capture: Capture): ReplayEvent[] {
  const request = buildRideRequest(capture);
  const start: ReplayEvent = { offsetMs: -1000 * getLeadInSec(request), type: 'start', request };
  return [start, ...capture.events].sort((first, second) => first.offsetMs - second.offsetMs);
}

function applyEvent(event: ReplayEvent, { rides }: App, { bike, strap }: ScriptedDevices): void {
  switch (event.type) {
    case 'start':
      return void rides.startRide(event.request);
    case 'bikePacket':
      return bike.notify(Uint8Array.from(Buffer.from(event.hex, 'hex')));
    case 'hrPacket':
      return strap.notify(Uint8Array.from(Buffer.from(event.hex, 'hex')));
    case 'bikeDisconnect':
    case 'bikeAvailable':
      return bike.setAvailable(event.type === 'bikeAvailable');
    case 'hrDisconnect':
    case 'hrAvailable':
      return strap.setAvailable(event.type === 'hrAvailable');
    case 'pause':
      return rides.pause();
    case 'resume':
      return rides.resume();
    case 'skip':
      return rides.skipNow();
    case 'end':
      return rides.end();
  }
}

async function readRide({ rides, sessions }: App) {
  const { outcome, status } = rides.store.getState();
  if (outcome?.kind === 'discarded') return { session: { state: 'discarded' }, intervals: [], samples: [] };

  const detail = outcome && (await sessions.getSessionDetail(outcome.sessionId));
  if (!detail) throw new Error(`the ride was not saved: status is ${status}`);
  return { session: detail.session, intervals: detail.intervals, samples: detail.samples };
}

/** Runs `capture` through the whole app, and reads the result back from its database. */
export async function replayCapture(capture: Capture) {
  const clock = new VirtualClock();
  const devices = createScriptedDevices(clock);
  const platform = createHeadlessPlatform({ clock, bleTransport: devices.bleTransport });
  let idCount = 0;
  // Sequential ids make two runs of one capture print the same line.
  const app = createApp({ ...platform, createId: () => `id-${(idCount += 1)}` });
  const cues: RideCue[] = [];
  app.rides.subscribeToCues((cue) => {
    if (cue.activeTimeSec >= 0) cues.push(cue);
  });

  try {
    await app.launch.start();
    await app.devices.connect(SCRIPTED_BIKE);
    if (capture.events.some(({ type }) => type === 'hrPacket')) await app.devices.connect(SCRIPTED_STRAP);

    let previousOffsetMs: number | undefined;
    for (const event of buildSchedule(capture)) {
      await clock.advance(event.offsetMs - (previousOffsetMs ?? event.offsetMs));
      if (app.rides.store.getState().outcome) break;
      previousOffsetMs = event.offsetMs;
      applyEvent(event, app, devices);
    }
    app.rides.end();
    await clock.advance(0);
    return { ...(await readRide(app)), cues };
  } finally {
    app.stop();
    platform.database.close();
  }
}
