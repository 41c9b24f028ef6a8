import { buildIntervalPlan } from '@/src/domain/plan';
import type { WorkoutStructure } from '@/src/domain/workout';

import { buildModelRide } from '../support/buildModelRide';
import {
  buildBoundaries,
  buildSessionDetail,
  buildStructure,
  type RideOptions,
} from '../support/buildRecording';

const TODAY_MS = Date.parse('2027-01-10T06:20:00Z');
const EARLIER_MS = Date.parse('2026-12-30T18:05:00Z');
const EASY_WATTS = { warmup: 150, rest: 70, cooldown: 100 };

const TABATA = buildStructure({ rounds: 8, warmupSec: 300, cooldownSec: 180 });

function buildWorkoutRide(
  structure: WorkoutStructure,
  getWorkWatts: (round: number) => number | null,
  options: Partial<RideOptions>,
) {
  const segments = (options.boundaries ?? buildIntervalPlan(structure)).map(
    ({ kind, round, durationSec }) => ({
      durationSec,
      watts: kind === 'work' ? getWorkWatts(round) : EASY_WATTS[kind],
    }),
  );
  return buildModelRide({
    startedAt: TODAY_MS,
    workoutName: 'Tabata 20/10',
    structure,
    segments,
    ...options,
  });
}

export const earlierTabata = buildWorkoutRide(TABATA, (round) => 560 - round * 12, {
  id: 'earlier',
  startedAt: EARLIER_MS,
});

export const recordTabata = buildWorkoutRide(TABATA, (round) => 610 - round * 14, { id: 'record' });

export const targetRideWithDropout = buildWorkoutRide(
  buildStructure({
    rounds: 4,
    workSec: 240,
    restSec: 180,
    warmupSec: 600,
    cooldownSec: 300,
    targetWatts: 260,
  }),
  (round) => (round === 3 ? null : 270 - round * 5),
  { id: 'dropout', workoutName: 'Norwegian 4 × 4', pauses: [{ atSec: 200, durationMs: 48_000 }] },
);

export const emomRide = buildWorkoutRide(
  buildStructure({ rounds: 10, workSec: 60, restSec: 0, workCalorieGoal: 12, isRoundDurationFixed: true }),
  (round) => (round === 8 || round === 9 ? 220 : 520 - round * 15),
  {
    id: 'emom',
    workoutName: 'EMOM 10 × 12 Cal',
    boundaries: buildBoundaries(
      [32, 31, 32, 33, 34, 35, 37, 60, 60, 39].flatMap((workSec, index) =>
        workSec === 60
          ? [{ kind: 'work', round: index + 1, durationSec: workSec }]
          : [
              { kind: 'work', round: index + 1, durationSec: workSec, endReason: 'goal' },
              { kind: 'rest', round: index + 1, durationSec: 60 - workSec },
            ],
      ),
    ),
  },
);

export const fiftyRoundRide = buildWorkoutRide(
  buildStructure({ rounds: 50, workSec: 30, restSec: 30, warmupSec: 300, cooldownSec: 300 }),
  (round) => 420 - round * 2,
  { id: 'fifty', workoutName: 'Wednesday Morning Marathon With Everyone' },
);

export const zone2Ride = buildModelRide({
  id: 'zone2',
  mode: 'zone2',
  startedAt: TODAY_MS,
  segments: [
    { durationSec: 240, watts: 100 },
    { durationSec: 1300, watts: 145 },
    { durationSec: 60, watts: 145, hr: null },
    { durationSec: 200, watts: 175 },
    { durationSec: 900, watts: 148 },
  ],
});

export const rideWithoutHr = buildModelRide({
  id: 'free',
  startedAt: TODAY_MS,
  segments: [140, 210, 320, 160, null, 230, 120].map((watts) => ({
    durationSec: watts ? 200 : 60,
    watts,
    hr: null,
  })),
});

export const widestRide = buildSessionDetail({
  id: 'widest',
  startedAt: TODAY_MS - 12 * 3_600_000,
  workoutName: 'Ten Hours',
  structure: buildStructure({ rounds: 10, workSec: 3600, restSec: 0 }),
  segments: [
    { durationSec: 36_000, watts: 1888, rpm: 128, hr: 188, caloriesPerSec: 0.5, metersPerSec: 3.4292 },
  ],
});
