import type { WorkoutStructure } from '@/src/domain/workout';

import { formatCount, formatDuration, formatNumber } from './format';

function describeWork({
  rounds,
  workSec,
  restSec,
  workCalorieGoal,
  isRoundDurationFixed,
}: WorkoutStructure): string[] {
  const work = formatDuration(workSec);
  const rest = restSec > 0 ? [`${formatDuration(restSec)} off`] : [];
  if (workCalorieGoal === null) {
    return rounds === 1 && restSec === 0 ? [`${work} continuous`] : [`${work} on`, ...rest];
  }
  const goal = `${formatNumber(workCalorieGoal)} cal`;
  if (isRoundDurationFixed) return [`${goal} every ${formatDuration(workSec + restSec)}`];
  return rounds === 1 ? [`${goal} for time`, `${work} limit`, ...rest] : [goal, ...rest];
}

/** `8 rounds · 0:20 on · 0:10 off`, `30:00 continuous` or `10 rounds · 12 cal every 1:00`. */
export function describeWorkout(structure: WorkoutStructure): string {
  const { rounds, targetWatts } = structure;
  return [
    ...(rounds > 1 ? [formatCount(rounds, 'round')] : []),
    ...describeWork(structure),
    ...(targetWatts === null ? [] : [`${formatNumber(targetWatts)} W`]),
  ].join(' · ');
}

/** True when reaching a calorie goal early shortens the workout, so that its planned duration is a maximum. */
export function isDurationVariable({ workCalorieGoal, isRoundDurationFixed }: WorkoutStructure): boolean {
  return workCalorieGoal !== null && !isRoundDurationFixed;
}
