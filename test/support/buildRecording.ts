import { buildIntervalPlan } from '@/src/domain/plan';
import type {
  IntervalBoundary,
  Pause,
  Recording,
  Sample,
  SessionDetail,
  SessionSetup,
} from '@/src/domain/session';
import { summarizeSession } from '@/src/domain/summary';
import type { WorkoutStructure } from '@/src/domain/workout';

export const RIDE_START_MS = Date.UTC(2027, 0, 10, 12);

/** `durationSec` samples with constant readings. With `watts` null they are missing, but the counters run on. */
export interface Segment {
  durationSec: number;
  watts?: number | null;
  rpm?: number;
  hr?: number | null;
  caloriesPerSec?: number;
  metersPerSec?: number;
}

export interface RideOptions extends Partial<SessionSetup> {
  segments: readonly Segment[];
  /** Defaults to the plan of `structure`, with every step ended by time. */
  boundaries?: readonly IntervalBoundary[];
  pauses?: readonly Pause[];
}

export function buildSamples(segments: readonly Segment[]): Sample[] {
  const samples: Sample[] = [];
  let calories = 0;
  let distanceM = 0;
  for (const segment of segments) {
    const {
      durationSec,
      watts = 200,
      rpm = 60,
      hr = null,
      caloriesPerSec = 0.25,
      metersPerSec = 10,
    } = segment;
    for (let offsetSec = 0; offsetSec < durationSec; offsetSec += 1) {
      calories += caloriesPerSec;
      distanceM += metersPerSec;
      const tSec = samples.length;
      samples.push(
        watts === null
          ? { tSec, watts, rpm: null, calories: null, distanceM: null, hr }
          : { tSec, watts, rpm, calories: Math.floor(calories), distanceM, hr },
      );
    }
  }
  return samples;
}

/** Three rounds of 20 s work and 10 s rest, unless overridden. */
export function buildStructure(overrides: Partial<WorkoutStructure> = {}): WorkoutStructure {
  return {
    rounds: 3,
    workSec: 20,
    restSec: 10,
    warmupSec: 0,
    cooldownSec: 0,
    workCalorieGoal: null,
    isRoundDurationFixed: false,
    targetWatts: null,
    ...overrides,
  };
}

/** Lays `steps` end to end. A step ends by time unless it has an `endReason`. */
export function buildBoundaries(
  steps: readonly (Omit<IntervalBoundary, 'startSec' | 'endReason'> & Partial<IntervalBoundary>)[],
): IntervalBoundary[] {
  let endSec = 0;
  return steps.map((step) => {
    const startSec = endSec;
    endSec += step.durationSec;
    return { endReason: 'time', ...step, startSec };
  });
}

/** An interval ride when `structure` is given, and otherwise a free ride. */
export function buildRecording({ segments, boundaries, pauses = [], ...setup }: RideOptions): Recording {
  const structure = setup.structure ?? null;
  return {
    setup: {
      id: 'ride-1',
      mode: structure ? 'interval' : 'free',
      templateId: structure && 'workout-1',
      workoutName: structure && 'Friday Finisher',
      structure,
      zoneUpperBpm: [114, 133, 152, 171],
      zone2Range: { lowBpm: 114, highBpm: 133 },
      startedAt: RIDE_START_MS,
      ...setup,
    },
    samples: buildSamples(segments),
    boundaries: boundaries ?? (structure ? buildBoundaries(buildIntervalPlan(structure)) : []),
    pauses,
  };
}

export function summarizeRecording(recording: Recording): SessionDetail {
  let idCount = 0;
  return summarizeSession(recording, {
    createId: () => `${recording.setup.id}-interval-${(idCount += 1)}`,
    healthSyncState: 'off',
  });
}

export function buildSessionDetail(options: RideOptions): SessionDetail {
  return summarizeRecording(buildRecording(options));
}

/** The segments of `buildStructure()`: for each entry of `rounds`, 20 s of that work and 10 s of easy rest. */
export function buildRoundSegments(rounds: readonly Omit<Segment, 'durationSec'>[]): Segment[] {
  return rounds.flatMap((work) => [
    { ...work, durationSec: 20 },
    { durationSec: 10, watts: 50, caloriesPerSec: 0, hr: work.hr },
  ]);
}
