import { buildIntervalPlan } from '@/src/domain/plan';
import type { IntervalKind } from '@/src/domain/session';
import type { WorkoutStructure } from '@/src/domain/workout';

/** A warm-up or cool-down is drawn at most this long, relative to all rounds, so that short rounds stay legible. */
const MAX_EASY_STEP_RATIO = 0.5;

interface ProfileBar {
  kind: IntervalKind;
  /** The bar's width, relative to the other bars. */
  weight: number;
}

/** One bar per step of `structure`, from left to right. */
export function buildProfileBars(structure: WorkoutStructure): ProfileBar[] {
  const maxEasySec = structure.rounds * (structure.workSec + structure.restSec) * MAX_EASY_STEP_RATIO;
  return buildIntervalPlan(structure).map(({ kind, round, durationSec }) => ({
    kind,
    weight: round === 0 ? Math.min(durationSec, maxEasySec) : durationSec,
  }));
}
