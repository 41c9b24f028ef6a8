import { Badge } from '@/components/ui/Badge';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getWorkIntervals } from '@/src/domain/score';
import type { SessionDetail } from '@/src/domain/session';
import { getMaximum } from '@/src/domain/statistics';
import { INTERVAL_FILLS } from '@/src/theme/tokens';
import { formatNumber } from '@/src/utils/format';

import { RoundBars } from './RoundBars';

const EVEN_PACING_PCT = 90;

/** Watts by round with the best round highlighted, for a ride with power in two or more rounds. */
export function RoundsCard({ detail: { session, intervals } }: { detail: SessionDetail }) {
  const rounds = getWorkIntervals(intervals).filter(({ avgWatts }) => avgWatts !== null);
  const bestWatts = getMaximum(rounds.map(({ avgWatts }) => avgWatts ?? 0));
  const bestRound = rounds.find(({ avgWatts }) => avgWatts === bestWatts);
  if (rounds.length < 2 || !bestRound) return null;

  const { consistencyPct } = session;
  return (
    <Card className="gap-2">
      <CardHeader
        title="Watts by round"
        accessory={
          consistencyPct !== null && (
            <Badge
              tone={Math.round(consistencyPct) >= EVEN_PACING_PCT ? 'success' : 'muted'}
              label={`${formatNumber(consistencyPct)}% consistent`}
            />
          )
        }
      />
      <RoundBars
        series={[{ color: INTERVAL_FILLS.work, intervals }]}
        highlightedRound={bestRound.round}
        targetWatts={session.structure?.targetWatts}
      />
      <Text variant="caption">
        Average {formatNumber(session.avgWorkWatts)} W · Best {formatNumber(bestWatts)} W in round{' '}
        {bestRound.round}
      </Text>
    </Card>
  );
}
