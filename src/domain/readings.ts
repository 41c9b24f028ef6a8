/** The fields of one bike packet. A field is null when it is absent, truncated or out of range. */
export interface BikeReading {
  watts: number | null;
  rpm: number | null;
  speedKmh: number | null;
  /** The console's counters, which can reset at any time. */
  totalDistanceM: number | null;
  totalCalories: number | null;
}

export interface HrReading {
  /** Null when the packet is truncated, out of range or flagged "contact lost". */
  bpm: number | null;
}

export const BIKE_READING_MAX_AGE_MS = 3000;
export const HR_READING_MAX_AGE_MS = 5000;
