import { buildIntervalPlan, type PlanStep } from '@/src/domain/plan';
import type { IntervalKind } from '@/src/domain/session';
import { getSum } from '@/src/domain/statistics';
import type { WorkoutStructure } from '@/src/domain/workout';

const HEIGHT_RATIOS: Record<IntervalKind, number> = { warmup: 0.4, work: 1, rest: 0.28, cooldown: 0.4 };
const MAX_GAP = 2;
const MAX_RADIUS = 3;
/** The part of the width that all gaps together may take. */
const MAX_GAP_SHARE = 0.25;
/** A warm-up or cool-down is drawn at most this long, relative to all rounds, so that short rounds stay legible. */
const MAX_EASY_STEP_RATIO = 0.5;
const MIN_BAR_WIDTH = 1;

interface ProfileBar {
  kind: IntervalKind;
  x: number;
  y: number;
  width: number;
  height: number;
  radius: number;
}

/** One bar per step of `structure`, from left to right, together filling `width`. */
export function layOutProfileBars(
  structure: WorkoutStructure,
  { width, height }: { width: number; height: number },
): ProfileBar[] {
  const steps = buildIntervalPlan(structure);
  const roundsSec = structure.rounds * (structure.workSec + structure.restSec);
  const getDrawnSec = ({ round, durationSec }: PlanStep) =>
    round === 0 ? Math.min(durationSec, roundsSec * MAX_EASY_STEP_RATIO) : durationSec;

  const gap = Math.min(MAX_GAP, (width * MAX_GAP_SHARE) / steps.length);
  const spareWidth = Math.max(0, width + gap - steps.length * (gap + MIN_BAR_WIDTH));
  const widthPerSec = spareWidth / getSum(steps.map(getDrawnSec));

  let nextX = 0;
  return steps.map((step) => {
    const x = nextX;
    const barWidth = MIN_BAR_WIDTH + getDrawnSec(step) * widthPerSec;
    const barHeight = height * HEIGHT_RATIOS[step.kind];
    nextX += barWidth + gap;
    return {
      kind: step.kind,
      x,
      y: height - barHeight,
      width: barWidth,
      height: barHeight,
      radius: Math.min(MAX_RADIUS, barWidth / 2),
    };
  });
}
