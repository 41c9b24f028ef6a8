import { getPlanDurationSec } from '@/src/domain/plan';
import { findPreset } from '@/src/domain/presets';
import { getEchoRpm } from '@/src/domain/echoPower';
import type { WorkoutCategory, WorkoutStructure, WorkoutTemplate } from '@/src/domain/workout';
import { isDurationVariable } from '@/src/utils/describeWorkout';
import { formatCount, formatDuration, formatNumber, formatSpokenDuration } from '@/src/utils/format';

export const CATEGORY_LABELS: Record<WorkoutCategory, string> = {
  custom: 'My workouts',
  conditioning: 'Conditioning',
  endurance: 'Endurance',
  performance: 'Performance',
};

/** `65 rpm`. */
export function describeTargetRpm(targetWatts: number): string {
  return `${getEchoRpm(targetWatts)} rpm`;
}

/** `12 minutes` or `up to 18 minutes`, for screen readers. */
export function formatSpokenTotal(structure: WorkoutStructure): string {
  return (
    (isDurationVariable(structure) ? 'up to ' : '') + formatSpokenDuration(getPlanDurationSec(structure))
  );
}

/** One sentence on how to ride `workout`. A custom workout's follows from its structure. */
export function getGuidance(workout: WorkoutTemplate): string {
  const { id, rounds, workSec, restSec, workCalorieGoal, isRoundDurationFixed, targetWatts } = workout;
  const preset = findPreset(id);
  if (preset) return preset.guidance;

  if (workCalorieGoal !== null) {
    const goal = formatCount(workCalorieGoal, 'calorie');
    return isRoundDurationFixed
      ? `Start ${goal} every ${formatDuration(workSec + restSec)}: the sooner you finish, the longer you rest.`
      : `Ride ${goal} as fast as you can${rounds > 1 ? ' in each round' : ''}, inside the ${formatDuration(workSec)} limit.`;
  }
  if (targetWatts !== null) {
    return `Hold the fan at about ${describeTargetRpm(targetWatts)} while you work, to stay on ${formatNumber(targetWatts)} watts.`;
  }
  return rounds > 1
    ? 'Pick a pace that you can repeat, and try to make the last round as strong as the first.'
    : 'Pick a pace that you can hold evenly to the end.';
}
