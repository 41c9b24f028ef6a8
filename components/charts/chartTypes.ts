export type Domain = readonly [min: number, max: number];

/** A null `y` is a gap. */
export interface ChartPoint {
  x: number;
  y: number | null;
}

export interface ChartSeries {
  /** In increasing `x`. */
  points: readonly ChartPoint[];
  color: string;
  hasArea?: boolean;
  /** `all` rings every point; `last` marks the newest value. */
  markers?: 'all' | 'last';
}

export interface ChartTick {
  value: number;
  label: string;
}

/** A shaded range of one axis. */
export interface ChartBand {
  from: number;
  to: number;
  color: string;
}

export interface ChartAxis {
  domain: Domain;
  ticks: readonly ChartTick[];
  bands?: readonly ChartBand[];
}

/** What a touch on the chart reads. */
export interface ChartReading {
  /** The cursor snaps to this. */
  x: number;
  text: string;
  markers: readonly { y: number; color: string }[];
}
