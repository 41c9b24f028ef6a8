import type { Totals } from '@/src/domain/checkpoint';
import type { CounterIncrease } from '@/src/domain/ConsoleCounter';
import { BIKE_READING_MAX_AGE_MS } from '@/src/domain/readings';

import type { ActiveTimeline } from './ActiveTimeline';
import type { BikeUpdate } from './SensorReadings';

/** Absorbs the floating-point error of a sum of dropout shares. */
const CALORIE_EPSILON = 1e-6;

function isDropout({ fromMs, toMs }: CounterIncrease): boolean {
  return toMs - fromMs > BIKE_READING_MAX_AGE_MS;
}

/** Accumulates the counter increases that belong to a ride's active time. */
export class RideTotals {
  private readonly totals: Totals;
  private caloriesSinceSample = 0;

  constructor(
    private readonly timeline: ActiveTimeline,
    initialTotals: Totals,
  ) {
    this.totals = { ...initialTotals };
  }

  addUpdate({ distance, calories }: BikeUpdate, context: { isActive: boolean; stepStartSec: number }): void {
    const getShare = (increase: CounterIncrease | null, sinceSec: number) => {
      if (!increase) return 0;
      if (isDropout(increase)) return this.getDropoutShare(increase, sinceSec);
      return context.isActive ? increase.amount : 0;
    };
    const rideCalories = getShare(calories, 0);
    this.totals.distanceM += getShare(distance, 0);
    this.totals.calories += rideCalories;
    this.totals.stepCalories += getShare(calories, context.stepStartSec);
    if (calories && !isDropout(calories)) this.caloriesSinceSample += rideCalories;
  }

  markSample(): void {
    this.caloriesSinceSample = 0;
  }

  /** A step begins at the last sample, so the calories received since then are its own. */
  beginStep(): void {
    this.totals.stepCalories = this.caloriesSinceSample;
  }

  getDistanceM(): number {
    return this.totals.distanceM;
  }

  getCalories(): number {
    return Math.round(this.totals.calories);
  }

  /** Rounded down, so that a fraction never completes a goal. */
  getStepCalories(): number {
    return Math.floor(this.totals.stepCalories + CALORIE_EPSILON);
  }

  /** The step's calories at the last sample. */
  getSampledStepCalories(): number {
    return this.getStepCalories() - this.caloriesSinceSample;
  }

  getSnapshot(): Totals {
    return { ...this.totals };
  }

  /** Spreads `amount` evenly over the dropout, and returns the part in active time after `sinceSec`. */
  private getDropoutShare({ amount, fromMs, toMs }: CounterIncrease, sinceSec: number): number {
    const fromActiveMs = Math.max(this.timeline.getActiveMs(fromMs), sinceSec * 1000);
    return (amount * (this.timeline.getActiveMs(toMs) - fromActiveMs)) / (toMs - fromMs);
  }
}
