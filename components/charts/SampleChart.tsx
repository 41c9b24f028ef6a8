import { useMemo } from 'react';

import type { Sample } from '@/src/domain/session';
import type { ZoneBounds } from '@/src/domain/settings';
import { useThemeColors } from '@/src/hooks/useTheme';
import { formatDuration, formatNumber } from '@/src/utils/format';

import { getValueExtent } from './chartGeometry';
import type { ChartAxis, ChartReading, ChartSeries, Domain } from './chartTypes';
import { LineChart } from './LineChart';
import {
  buildHeartRateAxis,
  buildPowerAxis,
  buildSamplePoints,
  SAMPLE_METRIC_UNITS,
  type SampleMetric,
} from './sampleAxes';

const SPOKEN_NAMES = { watts: ['Power', 'watts'], hr: ['Heart rate', 'beats per minute'] };

interface SampleChartProps {
  metric: SampleMetric;
  /** Consecutive seconds. */
  samples: readonly Sample[];
  xAxis: ChartAxis;
  zoneUpperBpm: ZoneBounds;
  /** Drawn as a line on the power chart. */
  targetWatts?: number | null;
  /** A live chart marks its newest value and ignores touches. */
  isLive?: boolean;
  height?: number;
}

function describeExtent(metric: SampleMetric, extent: Domain | null): string {
  const [name, unit] = SPOKEN_NAMES[metric];
  return `${name} graph, ${extent ? `from ${extent[0]} to ${extent[1]} ${unit}` : 'no data'}`;
}

/** One ride's power, or its heart rate over the zone bands. */
export function SampleChart({
  metric,
  samples,
  xAxis,
  zoneUpperBpm,
  targetWatts = null,
  isLive = false,
  height,
}: SampleChartProps) {
  const colors = useThemeColors();
  const points = useMemo(() => buildSamplePoints(samples, metric), [samples, metric]);
  const extent = getValueExtent(points);
  const isPower = metric === 'watts';
  const series: ChartSeries = isPower
    ? { points, color: colors.primary, hasArea: true }
    : { points, color: colors.foreground, markers: isLive ? 'last' : undefined };

  function getReading(tSec: number): ChartReading | null {
    const index = Math.round(tSec) - (samples[0]?.tSec ?? 0);
    const sample = samples[Math.min(index, samples.length - 1)];
    if (!sample) return null;
    const value = sample[metric];
    const valueText = value === null ? 'No data' : `${formatNumber(value)} ${SAMPLE_METRIC_UNITS[metric]}`;
    return {
      x: sample.tSec,
      text: `${valueText} · ${formatDuration(sample.tSec)}`,
      markers: value === null ? [] : [{ y: value, color: series.color }],
    };
  }

  return (
    <LineChart
      series={[series]}
      xAxis={xAxis}
      yAxis={
        isPower
          ? buildPowerAxis(Math.max(extent?.[1] ?? 0, targetWatts ?? 0))
          : buildHeartRateAxis(extent, zoneUpperBpm)
      }
      referenceY={isPower ? targetWatts : null}
      getReading={isLive ? undefined : getReading}
      spokenSummary={describeExtent(metric, extent)}
      height={height}
    />
  );
}
