import type { IntervalKind } from './session';
import type { WorkoutStructure } from './workout';

export interface PlanStep {
  kind: IntervalKind;
  /** 1-based; 0 for the warm-up and the cool-down. */
  round: number;
  durationSec: number;
}

/** The steps of `structure` when every work interval runs to its time limit. Steps of 0 s are omitted. */
export function buildIntervalPlan(structure: WorkoutStructure): PlanStep[] {
  const steps: PlanStep[] = [{ kind: 'warmup', round: 0, durationSec: structure.warmupSec }];
  for (let round = 1; round <= structure.rounds; round += 1) {
    steps.push({ kind: 'work', round, durationSec: structure.workSec });
    steps.push({ kind: 'rest', round, durationSec: structure.restSec });
  }
  steps.push({ kind: 'cooldown', round: 0, durationSec: structure.cooldownSec });
  return steps.filter((step) => step.durationSec > 0);
}

export function getPlanDurationSec(structure: WorkoutStructure): number {
  const { warmupSec, rounds, workSec, restSec, cooldownSec } = structure;
  return warmupSec + rounds * (workSec + restSec) + cooldownSec;
}
