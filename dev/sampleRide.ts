import { getEchoRpm } from '@/src/domain/echoPower';
import type { PlanStep } from '@/src/domain/plan';
import type { IntervalBoundary, Recording, Sample, SessionSetup } from '@/src/domain/session';
import { getNextStep } from '@/src/domain/steps';

import { createRiderModel } from './riderModel';

const EASY_WATTS = { warmup: 125, rest: 70, cooldown: 85 };
/** A steady effort swells and eases by this share, once every 2π × `SURGE_TIME_SEC` seconds. */
const SURGE_RATIO = 0.05;
const SURGE_TIME_SEC = 45;

export interface SampleEffort {
  seed: number;
  fitness: number;
  /** The power at the start of the work. */
  watts: number;
  /** The share of `watts` that is lost by the last round, or by the end of a single effort. */
  fadeRatio: number;
  /** The length of a ride that has no structure. */
  durationSec: number;
  hasStrap: boolean;
  /** The bike sends nothing from `startSec` until `endSec`. */
  dropout: { startSec: number; endSec: number } | null;
}

/** Rides `setup` on the rider model, one sample a second. */
export function simulateRecording(setup: SessionSetup, effort: SampleEffort): Recording {
  const { structure } = setup;
  const rider = createRiderModel(effort);
  const samples: Sample[] = [];
  const boundaries: IntervalBoundary[] = [];
  let totalCalories = 0;

  function rideSecond(targetWatts: number) {
    const tSec = samples.length;
    const surge = 1 + SURGE_RATIO * Math.sin(effort.seed + tSec / SURGE_TIME_SEC);
    const { watts, rpm, bpm, ...counters } = rider.stepTowardRpm(getEchoRpm(targetWatts * surge));
    const hr = effort.hasStrap ? bpm : null;
    const isMissing = effort.dropout && tSec >= effort.dropout.startSec && tSec < effort.dropout.endSec;
    totalCalories = counters.totalCalories;
    samples.push(
      isMissing
        ? { tSec, watts: null, rpm: null, calories: null, distanceM: null, hr }
        : { tSec, watts, rpm, calories: totalCalories, distanceM: counters.totalDistanceM, hr },
    );
  }

  function rideStep(step: PlanStep, roundCount: number, calorieGoal: number | null): IntervalBoundary {
    const startSec = samples.length;
    const goalCalories =
      step.kind === 'work' && calorieGoal !== null ? totalCalories + calorieGoal : Infinity;
    for (let elapsedSec = 0; elapsedSec < step.durationSec && totalCalories < goalCalories; elapsedSec += 1) {
      const progress = (step.round - 1 + elapsedSec / step.durationSec) / roundCount;
      rideSecond(
        step.kind === 'work' ? effort.watts * (1 - effort.fadeRatio * progress) : EASY_WATTS[step.kind],
      );
    }
    const endReason = totalCalories >= goalCalories ? 'goal' : 'time';
    return { ...step, startSec, durationSec: samples.length - startSec, endReason };
  }

  if (structure) {
    for (
      let step = getNextStep(structure, undefined);
      step;
      step = getNextStep(structure, boundaries.at(-1))
    ) {
      boundaries.push(rideStep(step, structure.rounds, structure.workCalorieGoal));
    }
  } else {
    rideStep({ kind: 'work', round: 1, durationSec: effort.durationSec }, 1, null);
  }
  return { setup, samples, boundaries, pauses: [] };
}
