import type { LucideIcon } from 'lucide-react-native';
import HeartOff from 'lucide-react-native/icons/heart-off';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { View } from 'react-native';

import { buildElapsedAxis } from '@/components/charts/chartGeometry';
import { buildIntervalBands } from '@/components/charts/sampleAxes';
import { SampleChart } from '@/components/charts/SampleChart';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { Card, CardHeader } from '@/components/ui/Card';
import { IconSquare } from '@/components/ui/IconSquare';
import { Text } from '@/components/ui/Text';
import type { Interval, Sample, Session } from '@/src/domain/session';
import { INTERVAL_FILLS } from '@/src/theme/tokens';
import { formatNumber } from '@/src/utils/format';
import { INTERVAL_KIND_LABELS } from '@/src/utils/labels';

const CHART_HEIGHT = 150;

function MissingGraph({ icon, title, message }: { icon: LucideIcon; title: string; message: string }) {
  return (
    <Card className="flex-row items-center gap-3">
      <IconSquare icon={icon} tone="muted" />
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="caption">{message}</Text>
      </View>
    </Card>
  );
}

function IntervalLegend({ intervals }: { intervals: readonly Interval[] }) {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3.5">
      {[...new Set(intervals.map(({ kind }) => kind))].map((kind) => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: INTERVAL_FILLS[kind] }} />
          <Text variant="caption" className="text-[12px]">
            {INTERVAL_KIND_LABELS[kind]}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface SampleGraphsProps {
  session: Session;
  /** Consecutive seconds: the whole ride or one interval. */
  samples: readonly Sample[];
  /** Shaded behind the power graph. */
  intervals?: readonly Interval[];
  targetWatts?: number | null;
}

/** The power and heart rate graphs. One that has no data says so instead. */
export function SampleGraphs({ session, samples, intervals = [], targetWatts = null }: SampleGraphsProps) {
  const startSec = samples[0]?.tSec ?? 0;
  const xAxis = buildElapsedAxis([startSec, startSec + Math.max(1, samples.length - 1)]);
  const chartProps = { samples, zoneUpperBpm: session.zoneUpperBpm, height: CHART_HEIGHT };

  return (
    <>
      {samples.some(({ watts }) => watts !== null) ? (
        <Card className="gap-2">
          <CardHeader
            title="Power, W"
            accessory={
              targetWatts !== null && <Text variant="caption">Target {formatNumber(targetWatts)} W</Text>
            }
          />
          <SampleChart
            {...chartProps}
            metric="watts"
            xAxis={{ ...xAxis, bands: buildIntervalBands(intervals) }}
            targetWatts={targetWatts}
          />
          {intervals.length > 0 && <IntervalLegend intervals={intervals} />}
        </Card>
      ) : (
        <MissingGraph icon={ZapOff} title="No power data" message="The bike sent nothing during this time." />
      )}
      {samples.some(({ hr }) => hr !== null) ? (
        <AfterFirstPaint>
          <Card className="gap-2">
            <CardHeader title="Heart rate, bpm" />
            <SampleChart {...chartProps} metric="hr" xAxis={xAxis} />
          </Card>
        </AfterFirstPaint>
      ) : (
        <MissingGraph
          icon={HeartOff}
          title="No heart rate"
          message={
            session.avgHr === null
              ? 'Ride with a strap or watch to see your heart rate and zones.'
              : 'Your strap or watch sent nothing during this time.'
          }
        />
      )}
    </>
  );
}
