import Info from 'lucide-react-native/icons/info';

import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { Notice } from '@/components/ui/Notice';
import { analyzeSession } from '@/src/domain/analysis';
import { getWorkIntervals } from '@/src/domain/score';
import type { SessionDetail } from '@/src/domain/session';
import { getSum } from '@/src/domain/statistics';
import { TARGET_TOLERANCE_PCT } from '@/src/domain/target';
import type { SessionReport } from '@/src/hooks/useSessionDetail';
import { INTERVAL_FILLS, ZONE_FILLS } from '@/src/theme/tokens';
import { formatNumber } from '@/src/utils/format';
import { formatBpmRange } from '@/src/utils/labels';

import { AnalysisSection } from './AnalysisSection';
import { IntervalTable } from './IntervalTable';
import { NewRecordsCard } from './NewRecordsCard';
import { RoundsCard } from './RoundsCard';
import { SampleGraphs } from './SampleGraphs';
import { ScoreCard } from './ScoreCard';
import { StatisticsCard } from './StatisticsCard';
import { TimeInRangeCard } from './TimeInRangeCard';
import { ZonesCard } from './ZonesCard';

function Zone2Card({ detail: { session } }: { detail: SessionDetail }) {
  if (session.timeInZone2Sec === null) return null;
  return (
    <TimeInRangeCard
      title="Time in Zone 2"
      rangeLabel={`${formatBpmRange(session.zone2Range)} bpm`}
      inRangeSec={session.timeInZone2Sec}
      totalSec={session.activeSec}
      color={ZONE_FILLS[2]}
    />
  );
}

function TargetCard({ detail: { session, intervals } }: { detail: SessionDetail }) {
  const workSec = getSum(getWorkIntervals(intervals).map((interval) => interval.durationSec));
  if (session.timeOnTargetSec === null || !session.structure) return null;
  return (
    <TimeInRangeCard
      title="Time on target"
      rangeLabel={`${formatNumber(session.structure.targetWatts)} W ± ${TARGET_TOLERANCE_PCT}%`}
      inRangeSec={session.timeOnTargetSec}
      totalSec={workSec}
      color={INTERVAL_FILLS.work}
    />
  );
}

function ClosingCards({ detail }: { detail: SessionDetail }) {
  const { session } = detail;
  return (
    <>
      {session.avgHr !== null && <ZonesCard session={session} />}
      <AnalysisSection analysis={analyzeSession(detail)} />
      <IntervalTable detail={detail} />
      {session.avgWatts !== null && (
        <Notice
          icon={Info}
          tone="muted"
          title="Why the console shows fewer watts"
          message="The bike works out average watts from your average rpm. Squall averages the watts of every second, so hard efforts count in full."
        />
      )}
    </>
  );
}

/** The cards of Summary and Session Detail. */
export function RideReport({ report }: { report: SessionReport }) {
  const { detail, newRecords, bestOtherAttempt } = report;
  const { session, samples, intervals } = detail;
  return (
    <>
      {session.structure && (
        <ScoreCard detail={detail} structure={session.structure} bestOtherAttempt={bestOtherAttempt} />
      )}
      <Zone2Card detail={detail} />
      <NewRecordsCard newRecords={newRecords} />
      <StatisticsCard statistics={session} samples={samples} pausedSec={session.pausedSec} />
      <RoundsCard detail={detail} />
      <TargetCard detail={detail} />
      <SampleGraphs
        session={session}
        samples={samples}
        intervals={intervals}
        targetWatts={session.structure?.targetWatts}
      />
      <AfterFirstPaint>
        <ClosingCards detail={detail} />
      </AfterFirstPaint>
    </>
  );
}
