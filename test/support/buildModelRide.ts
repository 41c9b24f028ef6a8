import { createRiderModel } from '@/dev/riderModel';
import { getEchoRpm } from '@/src/domain/echoPower';
import type { Sample, SessionDetail } from '@/src/domain/session';

import { buildRecording, summarizeRecording, type RideOptions } from './buildRecording';

/**
 * Like `buildSessionDetail`, but the rider model rides toward each segment's `watts`, with spin-up, noise and a
 * lagging heart rate. A segment with `hr` null has no heart rate.
 */
export function buildModelRide(options: RideOptions): SessionDetail {
  const rider = createRiderModel({ seed: 7 });
  const samples: Sample[] = [];
  for (const { durationSec, watts: targetWatts, hr } of options.segments) {
    for (let offsetSec = 0; offsetSec < durationSec; offsetSec += 1) {
      const { watts, rpm, totalCalories, totalDistanceM, bpm } = rider.stepTowardRpm(
        getEchoRpm(targetWatts ?? 200),
      );
      const bikeFields =
        targetWatts === null
          ? { watts: null, rpm: null, calories: null, distanceM: null }
          : { watts, rpm, calories: totalCalories, distanceM: totalDistanceM };
      samples.push({ tSec: samples.length, ...bikeFields, hr: hr === null ? null : bpm });
    }
  }
  return summarizeRecording({ ...buildRecording(options), samples });
}
