import type { CueKind } from '@/src/domain/cue';
import type { Sample } from '@/src/domain/session';
import { getBpmPosition, type BpmRange } from '@/src/domain/zones';

const OUTSIDE_CUE_DELAY_SEC = 15;
const MIN_CUE_INTERVAL_SEC = 60;

/** Counts the time in zone, and decides when a rider who has left the zone hears about it. */
export class Zone2Tracker {
  timeInZoneSec = 0;
  private outsideSec = 0;
  private lastCueSec = -Infinity;

  constructor(
    private readonly range: BpmRange,
    earlierSamples: readonly Sample[],
  ) {
    for (const sample of earlierSamples) this.addSample(sample);
  }

  /** Returns the cue that `sample` makes due. A sample with no heart rate restarts the delay. */
  addSample({ tSec, hr }: Sample): CueKind | null {
    const position = hr === null ? null : getBpmPosition(hr, this.range);
    if (position === 'in') this.timeInZoneSec += 1;
    this.outsideSec = position === 'above' || position === 'below' ? this.outsideSec + 1 : 0;

    const isCueDue =
      this.timeInZoneSec > 0 &&
      this.outsideSec >= OUTSIDE_CUE_DELAY_SEC &&
      tSec - this.lastCueSec >= MIN_CUE_INTERVAL_SEC;
    if (!isCueDue) return null;
    this.lastCueSec = tSec;
    return position === 'above' ? 'zoneAbove' : 'zoneBelow';
  }
}
