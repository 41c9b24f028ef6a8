import type { Checkpoint } from '@/src/domain/checkpoint';
import type { PlanStep } from '@/src/domain/plan';
import type { RoundResult } from '@/src/domain/race';
import { getSampleValues } from '@/src/domain/samples';
import type { IntervalBoundary, IntervalEndReason, Sample } from '@/src/domain/session';
import { getMean } from '@/src/domain/statistics';
import { closeOpenStep, getNextStep, getOpenStepStartSec } from '@/src/domain/steps';
import type { WorkoutStructure } from '@/src/domain/workout';

/** A ride's position in its workout. With no `structure`, or after the last step, `step` is null. */
export class IntervalSequencer {
  boundaries: readonly IntervalBoundary[];
  lastRound: RoundResult | null;
  step: PlanStep | null = null;
  /** What follows `step` if it runs to its time. */
  nextStep: PlanStep | null = null;

  constructor(
    private readonly structure: WorkoutStructure | null,
    checkpoint: Pick<Checkpoint, 'boundaries' | 'lastRound'>,
  ) {
    this.boundaries = checkpoint.boundaries;
    this.lastRound = checkpoint.lastRound;
    this.openStep();
  }

  getStepStartSec(): number {
    return getOpenStepStartSec(this.boundaries);
  }

  getRemainingSec(sampleCount: number): number | null {
    return this.step && this.getStepStartSec() + this.step.durationSec - sampleCount;
  }

  getCalorieGoal(): number | null {
    return this.step?.kind === 'work' ? (this.structure?.workCalorieGoal ?? null) : null;
  }

  /** Why the step ends at this sample, or null when it goes on. */
  getEndReason(sampleCount: number, stepCalories: number): IntervalEndReason | null {
    if (stepCalories >= (this.getCalorieGoal() ?? Infinity)) return 'goal';
    return this.getRemainingSec(sampleCount) === 0 ? 'time' : null;
  }

  closeStep(samples: readonly Sample[], stepCalories: number, endReason: IntervalEndReason): void {
    if (!this.structure || !this.step) return;
    const stepSamples = samples.slice(this.getStepStartSec());
    if (this.step.kind === 'work' && stepSamples.length > 0) {
      this.lastRound = {
        round: this.step.round,
        durationSec: stepSamples.length,
        calories: stepCalories,
        avgWatts: getMean(getSampleValues(stepSamples, 'watts')),
      };
    }
    this.boundaries = closeOpenStep(this.structure, this.boundaries, { endSec: samples.length, endReason });
    this.openStep();
  }

  private openStep(): void {
    if (!this.structure) return;
    this.step = getNextStep(this.structure, this.boundaries.at(-1));
    this.nextStep = this.step && getNextStep(this.structure, this.step);
  }
}
