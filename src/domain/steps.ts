import { buildIntervalPlan, type PlanStep } from './plan';
import { getRangeEndSec } from './samples';
import type { IntervalBoundary, IntervalEndReason } from './session';
import type { WorkoutStructure } from './workout';

function getStepOrder({ kind, round }: PlanStep): number {
  if (kind === 'cooldown') return Infinity;
  return 2 * round + (kind === 'rest' ? 1 : 0);
}

/**
 * The step that follows `previous`, whose `durationSec` is the time that it really took.
 * The first step when there is no `previous`, and null after the last.
 */
export function getNextStep(structure: WorkoutStructure, previous: PlanStep | undefined): PlanStep | null {
  if (previous?.kind === 'work' && structure.isRoundDurationFixed) {
    const restSec = structure.restSec + structure.workSec - previous.durationSec;
    if (restSec > 0) return { kind: 'rest', round: previous.round, durationSec: restSec };
  }
  const previousOrder = previous ? getStepOrder(previous) : -1;
  return buildIntervalPlan(structure).find((step) => getStepOrder(step) > previousOrder) ?? null;
}

export function getOpenStepStartSec(boundaries: readonly IntervalBoundary[]): number {
  const lastBoundary = boundaries.at(-1);
  return lastBoundary ? getRangeEndSec(lastBoundary) : 0;
}

/** `boundaries` followed by the step in progress, if there is one, closed at `endSec`. */
export function closeOpenStep(
  structure: WorkoutStructure,
  boundaries: readonly IntervalBoundary[],
  { endSec, endReason }: { endSec: number; endReason: IntervalEndReason },
): readonly IntervalBoundary[] {
  const step = getNextStep(structure, boundaries.at(-1));
  if (!step) return boundaries;
  const startSec = getOpenStepStartSec(boundaries);
  return [...boundaries, { ...step, startSec, durationSec: Math.max(0, endSec - startSec), endReason }];
}
