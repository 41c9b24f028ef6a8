import {
  ConsoleCounter,
  MAX_CALORIE_RATE_PER_SEC,
  MAX_DISTANCE_RATE_M_PER_SEC,
  type CounterIncrease,
} from '@/src/domain/ConsoleCounter';
import {
  BIKE_READING_MAX_AGE_MS,
  HR_READING_MAX_AGE_MS,
  type BikeReading,
  type HrReading,
} from '@/src/domain/readings';

/** What one bike packet adds to a ride. */
export interface BikeUpdate {
  isPedalling: boolean;
  distance: CounterIncrease | null;
  calories: CounterIncrease | null;
}

export interface SensorValues {
  watts: number | null;
  rpm: number | null;
  speedKmh: number | null;
  hr: number | null;
}

class ExpiringValue {
  private value: number | null = null;
  private expiresAtMs = 0;

  constructor(private readonly maxAgeMs: number) {}

  /** A null `value` is an invalid field: the previous value stays until it expires. */
  set(value: number | null, nowMs: number): void {
    if (value === null) return;
    this.value = value;
    this.expiresAtMs = nowMs + this.maxAgeMs;
  }

  get(atMs: number): number | null {
    return atMs <= this.expiresAtMs ? this.value : null;
  }

  expire(): void {
    this.value = null;
  }
}

/** The latest values from both devices. It outlives rides, because a ride's baselines predate Start. */
export class SensorReadings {
  private readonly watts = new ExpiringValue(BIKE_READING_MAX_AGE_MS);
  private readonly rpm = new ExpiringValue(BIKE_READING_MAX_AGE_MS);
  private readonly speedKmh = new ExpiringValue(BIKE_READING_MAX_AGE_MS);
  private readonly hr = new ExpiringValue(HR_READING_MAX_AGE_MS);
  private readonly distanceCounter = new ConsoleCounter(MAX_DISTANCE_RATE_M_PER_SEC);
  private readonly calorieCounter = new ConsoleCounter(MAX_CALORIE_RATE_PER_SEC);

  addBikeReading(reading: BikeReading, nowMs: number): BikeUpdate {
    this.watts.set(reading.watts, nowMs);
    this.rpm.set(reading.rpm, nowMs);
    this.speedKmh.set(reading.speedKmh, nowMs);
    return {
      isPedalling: (reading.rpm ?? 0) > 0,
      distance: this.distanceCounter.addValue(reading.totalDistanceM, nowMs),
      calories: this.calorieCounter.addValue(reading.totalCalories, nowMs),
    };
  }

  addHrReading(reading: HrReading, nowMs: number): void {
    this.hr.set(reading.bpm, nowMs);
  }

  /** The values that have not expired at `atMs`, which must not precede the last reading. */
  getValues(atMs: number): SensorValues {
    const rpm = this.rpm.get(atMs);
    return {
      watts: this.watts.get(atMs),
      // The packet's resolution is 0.5 rpm.
      rpm: rpm === null ? null : Math.round(rpm),
      speedKmh: this.speedKmh.get(atMs),
      hr: this.hr.get(atMs),
    };
  }

  expireBikeValues(): void {
    this.watts.expire();
    this.rpm.expire();
    this.speedKmh.expire();
  }

  expireHrValue(): void {
    this.hr.expire();
  }

  clearCounterBaselines(): void {
    this.distanceCounter.clearBaseline();
    this.calorieCounter.clearBaseline();
  }
}
