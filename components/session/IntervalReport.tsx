import { useMemo } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { analyzeInterval } from '@/src/domain/analysis';
import { getRangeEndSec, sliceSamples } from '@/src/domain/samples';
import type { Interval, SessionDetail } from '@/src/domain/session';
import { INTERVAL_FILLS } from '@/src/theme/tokens';
import { formatDuration } from '@/src/utils/format';

import { AnalysisSection } from './AnalysisSection';
import { getIntervalOutcome } from './intervalOutcome';
import { RoundComparisonCard } from './RoundComparisonCard';
import { SampleGraphs } from './SampleGraphs';
import { StatisticsCard } from './StatisticsCard';

const DIMMED_OPACITY = 0.3;

interface IntervalReportProps {
  detail: SessionDetail;
  interval: Interval;
}

/** The ride as a strip of its intervals, with this one raised. */
function IntervalPosition({ detail: { session, intervals }, interval }: IntervalReportProps) {
  const outcome = getIntervalOutcome(interval, session);
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row items-center">
        {intervals.map(({ id, kind, durationSec }) => (
          <View
            key={id}
            className={id === interval.id ? 'h-5 min-w-1 rounded-sm' : 'h-2'}
            style={{
              flex: durationSec,
              backgroundColor: INTERVAL_FILLS[kind],
              opacity: id === interval.id ? 1 : DIMMED_OPACITY,
            }}
          />
        ))}
      </View>
      <View className="min-h-6 flex-row items-center justify-between gap-3">
        <Text variant="caption" className="shrink">
          Interval {interval.index + 1} of {intervals.length} · {formatDuration(interval.startSec)} to{' '}
          {formatDuration(getRangeEndSec(interval))}
        </Text>
        {outcome && <Badge {...outcome} />}
      </View>
    </View>
  );
}

/** The cards of Interval Detail. */
export function IntervalReport({ detail, interval }: IntervalReportProps) {
  const { session } = detail;
  const samples = useMemo(() => sliceSamples(detail.samples, interval), [detail, interval]);
  const isWork = interval.kind === 'work';
  return (
    <>
      <IntervalPosition detail={detail} interval={interval} />
      <StatisticsCard statistics={interval} samples={samples} />
      <SampleGraphs
        key={interval.id}
        session={session}
        samples={samples}
        targetWatts={isWork ? session.structure?.targetWatts : null}
      />
      {isWork && interval.avgWatts !== null && <RoundComparisonCard detail={detail} interval={interval} />}
      <AnalysisSection analysis={analyzeInterval(detail, interval)} />
    </>
  );
}
