import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { SampleMetric } from '@/components/charts/sampleAxes';
import { SampleChart } from '@/components/charts/SampleChart';
import { Card } from '@/components/ui/Card';
import { getEchoRpm } from '@/src/domain/echoPower';
import { useRideGraphWindow, useRideState } from '@/src/hooks/useRide';
import { formatNumber } from '@/src/utils/format';

import { LiveText } from './LiveText';

const WINDOW_NOTE = 'Last 5 min';

function GraphCard({ title, note, children }: { title: string; note: string; children: ReactNode }) {
  return (
    <Card className="flex-1 gap-0.5 px-[11px] py-2">
      <View className="flex-row items-center justify-between gap-2">
        <LiveText variant="label">{title}</LiveText>
        <LiveText size={11} className="shrink font-bold text-muted">
          {note}
        </LiveText>
      </View>
      {children}
    </Card>
  );
}

function WindowChart({ metric, targetWatts }: { metric: SampleMetric; targetWatts?: number | null }) {
  const { samples, domainSec } = useRideGraphWindow();
  const zoneUpperBpm = useRideState((state) => state.zoneUpperBpm);
  // Memoized, so that only the deferred render draws the chart.
  return useMemo(
    () => (
      <SampleChart
        isLive
        metric={metric}
        samples={samples}
        xAxis={{ domain: domainSec, ticks: [] }}
        zoneUpperBpm={zoneUpperBpm}
        targetWatts={targetWatts}
      />
    ),
    [metric, samples, domainSec, zoneUpperBpm, targetWatts],
  );
}

export function HeartRateGraph() {
  const hasHrSource = useRideState((state) => state.hasHrSource);
  return (
    <GraphCard title="Heart rate, bpm" note={WINDOW_NOTE}>
      {hasHrSource ? (
        <WindowChart metric="hr" />
      ) : (
        <View className="flex-1 items-center justify-center">
          <LiveText variant="heading" className="text-muted">
            No HR source
          </LiveText>
        </View>
      )}
    </GraphCard>
  );
}

export function PowerGraph() {
  const targetWatts = useRideState((state) => state.structure?.targetWatts ?? null);
  const note =
    targetWatts === null
      ? WINDOW_NOTE
      : `Target ${formatNumber(targetWatts)} W · ${formatNumber(getEchoRpm(targetWatts))} rpm`;
  return (
    <GraphCard title="Power, W" note={note}>
      <WindowChart metric="watts" targetWatts={targetWatts} />
    </GraphCard>
  );
}
