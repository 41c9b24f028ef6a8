import { INITIAL_CHECKPOINT, type UnfinishedRide } from '@/src/domain/checkpoint';
import type { Settings } from '@/src/domain/settings';
import type { WorkoutStructure, WorkoutTemplate } from '@/src/domain/workout';
import { getZone2Range, getZoneUpperBpm } from '@/src/domain/zones';

import type { RideRequest } from './rideState';

const GET_READY_SEC = 5;

export function getLeadInSec(request: RideRequest): number {
  return request.mode === 'interval' ? GET_READY_SEC : 0;
}

function copyStructure(workout: WorkoutTemplate): WorkoutStructure {
  return {
    rounds: workout.rounds,
    workSec: workout.workSec,
    restSec: workout.restSec,
    warmupSec: workout.warmupSec,
    cooldownSec: workout.cooldownSec,
    workCalorieGoal: workout.workCalorieGoal,
    isRoundDurationFixed: workout.isRoundDurationFixed,
    targetWatts: workout.targetWatts,
  };
}

/** An empty ride that holds its own copy of the workout and the zones. It starts after "Get ready". */
export function buildNewRide(
  request: RideRequest,
  { id, settings, wallClockMs }: { id: string; settings: Settings; wallClockMs: number },
): UnfinishedRide {
  const workout = request.mode === 'interval' ? request.workout : null;
  return {
    setup: {
      id,
      mode: request.mode,
      templateId: workout && workout.id,
      workoutName: workout && workout.name,
      structure: workout && copyStructure(workout),
      zoneUpperBpm: getZoneUpperBpm(settings),
      zone2Range: getZone2Range(settings),
      startedAt: Math.round(wallClockMs) + getLeadInSec(request) * 1000,
    },
    samples: [],
    checkpoint: { ...INITIAL_CHECKPOINT, hasAudioCues: workout?.audioCues ?? true },
  };
}
