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
  private effort: Effort = { rpm: DEFAULT_RPM };
  private sample = this.model.stepTowardRpm(0);
  private simulatedSec: number | null = null;

  constructor(private readonly clock: Clock) {}

  setEffort(effort: Effort): void {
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
    const { effort, model } = this;
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      this.sample = 'watts' in effort ? model.stepAtWatts(effort.watts) : model.stepTowardRpm(effort.rpm);
    }
    this.simulatedSec = nowSec;
    return this.sample;
  }
}
