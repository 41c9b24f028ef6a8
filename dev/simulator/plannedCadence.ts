import { getRpmForHeartRate } from '@/dev/riderModel';
import { getEchoRpm } from '@/src/domain/echoPower';
import type { RideState } from '@/src/services/ride/rideState';

const IDLE_RPM = 45;
const RECOVERY_RPM = { warmup: 47, rest: 32, cooldown: 38 };
const CALORIE_GOAL_RPM = 72;
const FREE_RIDE_RPM = { mean: 57, amplitude: 5, periodSec: 90 };

/** The cadence that the rider can hold for `durationSec`. */
function getWorkRpm(durationSec: number): number {
  if (durationSec <= 30) return 80;
  if (durationSec <= 120) return 70;
  return durationSec <= 600 ? 62 : 55;
}

/** The cadence of a rider who does what the ride asks. */
export function getPlannedRpm({ status, mode, step, structure, zone2Range, elapsedSec }: RideState): number {
  if (status === 'paused') return 0;
  if (status !== 'active') return IDLE_RPM;
  if (mode === 'zone2') return getRpmForHeartRate((zone2Range.lowBpm + zone2Range.highBpm) / 2);
  if (!step || !structure) {
    const { mean, amplitude, periodSec } = FREE_RIDE_RPM;
    return mean + amplitude * Math.sin((2 * Math.PI * elapsedSec) / periodSec);
  }

  if (step.kind !== 'work') return RECOVERY_RPM[step.kind];
  if (structure.targetWatts !== null) return getEchoRpm(structure.targetWatts);
  return structure.workCalorieGoal === null ? getWorkRpm(step.durationSec) : CALORIE_GOAL_RPM;
}
