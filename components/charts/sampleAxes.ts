import type { IntervalBoundary, Sample } from '@/src/domain/session';
import type { ZoneBounds } from '@/src/domain/settings';
import { ZONES } from '@/src/domain/zones';
import { INTERVAL_FILLS, ZONE_FILLS } from '@/src/theme/tokens';

import { buildValueAxis, downsamplePoints } from './chartGeometry';
import type { ChartAxis, ChartBand, ChartPoint, Domain } from './chartTypes';

const POWER_AXIS_STEP_WATTS = 100;
const POWER_HEADROOM_RATIO = 1.08;
const HEART_RATE_MARGIN_BPM = 8;
const HEART_RATE_AXIS_STEP_BPM = 10;

export type SampleMetric = 'watts' | 'hr';

export const SAMPLE_METRIC_UNITS = { watts: 'W', hr: 'bpm' };

export function buildSamplePoints(samples: readonly Sample[], metric: SampleMetric): readonly ChartPoint[] {
  return downsamplePoints(samples.map((sample) => ({ x: sample.tSec, y: sample[metric] })));
}

/** From 0 to a round number above `peakWatts`, so that the live axis changes only in large steps. */
export function buildPowerAxis(peakWatts: number): ChartAxis {
  const stepCount = Math.max(1, Math.ceil((peakWatts * POWER_HEADROOM_RATIO) / POWER_AXIS_STEP_WATTS));
  const { domain, ticks } = buildValueAxis([0, stepCount * POWER_AXIS_STEP_WATTS]);
  return { domain, ticks: ticks.filter(({ value }) => value > 0) };
}

/** Covers `bpmExtent` and zone 2, with a band per zone and a tick at each zone bound. */
export function buildHeartRateAxis(bpmExtent: Domain | null, zoneUpperBpm: ZoneBounds): ChartAxis {
  const [zone1UpperBpm, zone2UpperBpm] = zoneUpperBpm;
  const lowestBpm = Math.min(bpmExtent?.[0] ?? Infinity, zone1UpperBpm) - HEART_RATE_MARGIN_BPM;
  const highestBpm = Math.max(bpmExtent?.[1] ?? 0, zone2UpperBpm) + HEART_RATE_MARGIN_BPM;
  const minBpm = Math.floor(lowestBpm / HEART_RATE_AXIS_STEP_BPM) * HEART_RATE_AXIS_STEP_BPM;
  const maxBpm = Math.ceil(highestBpm / HEART_RATE_AXIS_STEP_BPM) * HEART_RATE_AXIS_STEP_BPM;
  return {
    domain: [minBpm, maxBpm],
    ticks: zoneUpperBpm.filter((bpm) => bpm <= maxBpm).map((value) => ({ value, label: String(value) })),
    bands: ZONES.map((zone) => ({
      from: zoneUpperBpm[zone - 2] ?? minBpm,
      to: zoneUpperBpm[zone - 1] ?? maxBpm,
      color: ZONE_FILLS[zone],
    })),
  };
}

export function buildIntervalBands(intervals: readonly IntervalBoundary[]): ChartBand[] {
  return intervals.map(({ kind, startSec, durationSec }) => ({
    from: startSec,
    to: startSec + durationSec,
    color: INTERVAL_FILLS[kind],
  }));
}
