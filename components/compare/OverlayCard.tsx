import { buildElapsedAxis, buildValueAxis, getValueExtent } from '@/components/charts/chartGeometry';
import type { ChartReading } from '@/components/charts/chartTypes';
import { LineChart } from '@/components/charts/LineChart';
import {
  buildPowerAxis,
  buildSamplePoints,
  SAMPLE_METRIC_UNITS,
  type SampleMetric,
} from '@/components/charts/sampleAxes';
import { EmptyChartCard } from '@/components/history/EmptyChartCard';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDuration, formatNumber } from '@/src/utils/format';

import type { ComparedPair } from './comparedRide';

const CHART_HEIGHT = 150;
const HEART_RATE_MARGIN_BPM = 6;
const METRIC_NAMES = { watts: 'Power', hr: 'Heart rate' };

/** Both rides' power or heart rate over ride time. The axis is as long as the longer ride. */
export function OverlayCard({ metric, later, earlier }: ComparedPair & { metric: SampleMetric }) {
  const name = METRIC_NAMES[metric];
  const unit = SAMPLE_METRIC_UNITS[metric];
  const rides = [later, earlier].filter(({ samples }) => samples.some((sample) => sample[metric] !== null));
  const series = rides.map(({ samples, color }) => ({ points: buildSamplePoints(samples, metric), color }));
  const extent = getValueExtent(series.flatMap(({ points }) => points));
  if (!extent)
    return <EmptyChartCard title={name} message={`Neither ride has ${name.toLowerCase()} data.`} />;

  const [min, max] = extent;
  const durationSec = Math.max(later.samples.length, earlier.samples.length);
  const emptyRide = [later, earlier].find((ride) => !rides.includes(ride));

  function getReading(x: number): ChartReading {
    const tSec = Math.min(Math.round(x), durationSec - 1);
    const readings = rides.map((ride) => ({ ...ride, value: ride.samples[tSec]?.[metric] ?? null }));
    return {
      x: tSec,
      text: [
        formatDuration(tSec),
        ...readings.map((ride) => `${ride.name} · ${formatNumber(ride.value)} ${unit}`),
      ].join('\n'),
      markers: readings.flatMap(({ value, color }) => (value === null ? [] : [{ y: value, color }])),
    };
  }

  return (
    <Card className="gap-2">
      <CardHeader
        title={`${name}, ${unit}`}
        accessory={
          emptyRide && (
            <Text variant="caption" className="shrink">
              {emptyRide.name}: no data
            </Text>
          )
        }
      />
      <LineChart
        height={CHART_HEIGHT}
        spokenSummary={`${name} graph of ${rides.map((ride) => ride.name).join(' and ')}, from ${min} to ${max} ${unit}`}
        // The later ride is drawn on top.
        series={series.reverse()}
        xAxis={buildElapsedAxis([0, durationSec])}
        yAxis={
          metric === 'watts'
            ? buildPowerAxis(max)
            : buildValueAxis([min - HEART_RATE_MARGIN_BPM, max + HEART_RATE_MARGIN_BPM])
        }
        getReading={getReading}
      />
    </Card>
  );
}
