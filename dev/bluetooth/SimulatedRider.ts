import { createRiderModel, type RiderSample } from '@/dev/riderModel';
import type { Clock } from '@/src/utils/clock';

const RIDER_SEED = 1;
const DEFAULT_RPM = 55;

/** Longer absences are skipped: by then the fan and the heart rate have settled. */
const MAX_CATCH_UP_SEC = 300;

export type Effort = { rpm: number } | { watts: number };

/** Runs the rider model on a clock, so that the bike and the strap report the same body. */
export class SimulatedRider {
  private readonly model = createRiderModel({ seed: RIDER_SEED });
  private plannedRpm = DEFAULT_RPM;
  private effort: Effort | null = null;
  private sample = this.model.stepTowardRpm(0);
  private simulatedSec: number | null = null;

  constructor(private readonly clock: Clock) {}

  /** The cadence that the rider holds while no effort is set. */
  setPlannedRpm(rpm: number): void {
    if (this.simulatedSec !== null) this.getSample();
    this.plannedRpm = rpm;
  }

  /** Overrides the planned cadence. Null returns to it. */
  setEffort(effort: Effort | null): void {
    if (this.simulatedSec !== null) this.getSample();
    this.effort = effort;
  }

  resetCounters(): void {
    this.getSample();
    this.model.resetCounters();
  }

  /** The rider's state now. The rider starts to pedal at the first call. */
  getSample(): RiderSample {
    const nowSec = Math.floor(this.clock.getMonotonicMs() / 1000);
    const stepCount = Math.min(nowSec - (this.simulatedSec ?? nowSec), MAX_CATCH_UP_SEC);
    const { model } = this;
    const effort = this.effort ?? { rpm: this.plannedRpm };
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      this.sample = 'watts' in effort ? model.stepAtWatts(effort.watts) : model.stepTowardRpm(effort.rpm);
    }
    this.simulatedSec = nowSec;
    return this.sample;
  }
}
