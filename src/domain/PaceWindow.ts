import { getMean } from './statistics';

const PACE_WINDOW_SEC = 30;
const SECONDS_PER_HOUR = 3600;

/** Live pace, from the speed field: the distance counter moves in 16 m steps, which makes pace jump. */
export class PaceWindow {
  private readonly speedsKmh: (number | null)[] = [];

  /** Call it once per sample. A second with no speed is left out of the mean, not counted as a stop. */
  addSpeed(speedKmh: number | null): void {
    this.speedsKmh.push(speedKmh);
    if (this.speedsKmh.length > PACE_WINDOW_SEC) this.speedsKmh.shift();
  }

  /** Null when the window covers no distance. */
  getPaceSecPerKm(): number | null {
    const meanSpeedKmh = getMean(this.speedsKmh.filter((speedKmh) => speedKmh !== null));
    return meanSpeedKmh ? SECONDS_PER_HOUR / meanSpeedKmh : null;
  }
}
