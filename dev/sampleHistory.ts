import { addMinutes } from 'date-fns/addMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { App } from '@/src/createApp';
import type { SessionDetail } from '@/src/domain/session';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';
import { summarizeSession } from '@/src/domain/summary';
import { getZone2Range, getZoneUpperBpm } from '@/src/domain/zones';

import { createSeededRandom } from './riderModel';
import { simulateRecording } from './sampleRide';
import { getSampleWorkout } from './sampleWorkouts';

const SEED = 20_270_110;
const SIX_MONTHS = { rideCount: 90, dayCount: 182 };

const START_FITNESS = 0.9;
const FITNESS_GAIN = 0.18;
/** The rider also learns to pace: by the last ride, this share of the fade is gone. */
const PACING_GAIN = 0.55;
const DAILY_VARIATION = 0.03;
const STRAPLESS_RIDE_PERIOD = 13;
const DROPOUT_RIDE_PERIOD = 17;

interface SampleRideOptions {
  /** The last ride is on the day before this time at the latest. */
  nowMs: number;
  /** At most `dayCount`. */
  rideCount: number;
  dayCount: number;
}

/** A UUID that depends only on its arguments, so that a second load finds the rides of the first. */
function buildSampleId(rideIndex: number, partIndex: number): string {
  return `5a3b1e00-0000-4000-9000-${String(rideIndex).padStart(8, '0')}${String(partIndex).padStart(4, '0')}`;
}

function buildSampleRide(rideIndex: number, options: SampleRideOptions): SessionDetail {
  const { nowMs, rideCount, dayCount } = options;
  const workout = getSampleWorkout(rideIndex, rideCount);
  const seed = SEED + rideIndex;
  const getRandom = createSeededRandom(seed);
  const getVariation = () => 1 + (getRandom() * 2 - 1) * DAILY_VARIATION;
  const progress = rideIndex / rideCount;

  const dayIndex = Math.floor(((rideIndex + getRandom()) * dayCount) / rideCount);
  // Mornings and evenings alternate, so that two rides on one day never overlap.
  const startHour = setHours(startOfDay(subDays(nowMs, dayCount - dayIndex)), rideIndex % 2 === 0 ? 6 : 17);
  const setup = {
    ...workout.setup,
    id: buildSampleId(rideIndex, 0),
    startedAt: addMinutes(startHour, Math.floor(getRandom() * 120)).getTime(),
    zoneUpperBpm: getZoneUpperBpm(DEFAULT_SETTINGS),
    zone2Range: getZone2Range(DEFAULT_SETTINGS),
  };
  const fitness = START_FITNESS + FITNESS_GAIN * progress;
  const recording = simulateRecording(setup, {
    seed,
    fitness: fitness * getVariation(),
    watts: workout.watts * fitness * getVariation(),
    fadeRatio: workout.fadeRatio * (1 - PACING_GAIN * progress) * (0.75 + getRandom() / 2),
    durationSec: Math.round((setup.mode === 'zone2' ? 1800 : 720) + getRandom() * 900),
    hasStrap: (rideIndex + 1) % STRAPLESS_RIDE_PERIOD !== 0,
    dropout: (rideIndex + 1) % DROPOUT_RIDE_PERIOD === 0 ? { startSec: 140, endSec: 165 } : null,
  });

  let intervalCount = 0;
  return summarizeSession(recording, {
    createId: () => buildSampleId(rideIndex, (intervalCount += 1)),
    healthSyncState: 'off',
  });
}

/** Yields the rides of a rider who improves, oldest first. The same options always give the same rides. */
export function* generateSampleRides(options: SampleRideOptions): Generator<SessionDetail> {
  for (let rideIndex = 0; rideIndex < options.rideCount; rideIndex += 1) {
    yield buildSampleRide(rideIndex, options);
  }
}

/** Stores six months of training. A ride that an earlier call stored is left as it is. */
export async function loadSampleHistory({
  sessionRepository,
  dataChanges,
  clock,
}: Pick<App, 'sessionRepository' | 'dataChanges' | 'clock'>): Promise<void> {
  for (const detail of generateSampleRides({ nowMs: clock.getWallClockMs(), ...SIX_MONTHS })) {
    const isStored = (await sessionRepository.getSession(detail.session.id)) !== null;
    if (!isStored) await sessionRepository.saveFinishedSession(detail, { storedSampleCount: 0 });
  }
  dataChanges.emit('sessions');
}
