import type { Sample } from '@/src/domain/session';

/** A ride's average and peak power so far, at a constant cost per sample. */
export class PowerTracker {
  maxWatts: number | null = null;
  private wattSum = 0;
  private sampleCount = 0;

  constructor(earlierSamples: readonly Sample[]) {
    for (const sample of earlierSamples) this.addSample(sample);
  }

  addSample({ watts }: Sample): void {
    if (watts === null) return;
    this.wattSum += watts;
    this.sampleCount += 1;
    this.maxWatts = Math.max(this.maxWatts ?? 0, watts);
  }

  getAvgWatts(): number | null {
    return this.sampleCount > 0 ? Math.round(this.wattSum / this.sampleCount) : null;
  }
}
