import {
  DeviceType,
  ExerciseType,
  RecordingMethod,
  type HealthConnectRecord,
} from 'react-native-health-connect';

import type {
  HealthDataKind,
  HealthIncrement,
  HealthPoint,
  HealthWorkout,
} from '@/src/services/health/healthSink';

/** Keeps a record far below Health Connect's limit of 1 MB. */
const MAX_SAMPLES_PER_RECORD = 1000;
const SAMPLE_DURATION_MS = 1000;

interface SeriesChunk {
  startMs: number;
  endMs: number;
  points: HealthPoint[];
}

function splitSeries(points: readonly HealthPoint[]): SeriesChunk[] {
  const chunks: SeriesChunk[] = [];
  for (const point of points) {
    const chunk = chunks[chunks.length - 1];
    if (chunk && chunk.points.length < MAX_SAMPLES_PER_RECORD) {
      chunk.points.push(point);
      chunk.endMs = point.timeMs;
    } else {
      chunks.push({ startMs: point.timeMs - SAMPLE_DURATION_MS, endMs: point.timeMs, points: [point] });
    }
  }
  return chunks;
}

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/**
 * The records of `workout` by kind. Each has a `clientRecordId` that is the same on every attempt, so
 * inserting it again with a higher `version` replaces it.
 */
export function buildHealthConnectRecords(
  workout: HealthWorkout,
  version: number,
): Record<HealthDataKind, HealthConnectRecord[]> {
  function buildBase<Type extends HealthConnectRecord['recordType']>(
    recordType: Type,
    { startMs, endMs }: Pick<HealthIncrement, 'startMs' | 'endMs'>,
    index: number,
  ) {
    return {
      recordType,
      startTime: formatTime(startMs),
      endTime: formatTime(endMs),
      metadata: {
        clientRecordId: `${workout.sessionId}:${recordType}:${index}`,
        clientRecordVersion: version,
        recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
        device: { type: DeviceType.TYPE_PHONE },
      },
    };
  }

  return {
    workout: [
      {
        ...buildBase('ExerciseSession', workout, 0),
        exerciseType: ExerciseType.BIKING_STATIONARY,
        title: workout.title,
      },
    ],
    activeEnergy: workout.calorieIncrements.map((increment, index) => ({
      ...buildBase('ActiveCaloriesBurned', increment, index),
      energy: { value: increment.value, unit: 'kilocalories' },
    })),
    distance: workout.distanceIncrements.map((increment, index) => ({
      ...buildBase('Distance', increment, index),
      distance: { value: increment.value, unit: 'meters' },
    })),
    heartRate: splitSeries(workout.heartRateBpm).map((chunk, index) => ({
      ...buildBase('HeartRate', chunk, index),
      samples: chunk.points.map(({ timeMs, value }) => ({ time: formatTime(timeMs), beatsPerMinute: value })),
    })),
    power: splitSeries(workout.powerWatts).map((chunk, index) => ({
      ...buildBase('Power', chunk, index),
      samples: chunk.points.map(({ timeMs, value }) => ({
        time: formatTime(timeMs),
        power: { value, unit: 'watts' as const },
      })),
    })),
    cadence: splitSeries(workout.cadenceRpm).map((chunk, index) => ({
      ...buildBase('CyclingPedalingCadence', chunk, index),
      samples: chunk.points.map(({ timeMs, value }) => ({
        time: formatTime(timeMs),
        revolutionsPerMinute: value,
      })),
    })),
  };
}
