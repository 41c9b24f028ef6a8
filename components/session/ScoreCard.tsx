import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card, CardHeader } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { Text } from '@/components/ui/Text';
import type { RankedSession } from '@/src/domain/records';
import { compareScores, getUnrankedReason, type UnrankedReason } from '@/src/domain/score';
import type { Score, SessionDetail } from '@/src/domain/session';
import type { WorkoutStructure } from '@/src/domain/workout';
import { useNowMs } from '@/src/hooks/usePlatform';
import { formatShortDate } from '@/src/utils/formatDate';
import { formatScore, formatScoreDifference, formatScoreParts, SCORE_LABELS } from '@/src/utils/formatScore';

import { RoundOutcomes } from './RoundOutcomes';

const UNRANKED_MESSAGES: Record<UnrankedReason, string> = {
  incomplete: 'An interval was skipped or cut short. Ride every round in full to get a score.',
  paused: 'The ride was paused during the rounds. Ride them in one go to get a score.',
  dropout: 'The bike’s signal dropped during the rounds, so this attempt can’t be compared fairly.',
  goalMissed: 'The time limit came first. Reach the calorie goal in every round to get a score.',
};

function RankedScore({ score, other }: { score: Score; other: RankedSession | null }) {
  const nowMs = useNowMs();
  const { value, unit } = formatScoreParts(score);
  const isBest = other !== null && compareScores(score, other.score) > 0;
  return (
    <View className="-mb-1">
      <CardHeader title={`Score · ${SCORE_LABELS[score.kind]}`} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View
          accessible
          role="group"
          aria-label={`Score, ${formatScore(score)}`}
          className="flex-row items-baseline gap-1.5"
        >
          <NumberText value={value} size={52} className="text-primary" />
          {unit ? <Text className="font-bold text-muted">{unit}</Text> : null}
        </View>
        <View className="grow items-end gap-1">
          <Badge
            tone={isBest ? 'success' : 'muted'}
            label={other ? formatScoreDifference(score, other.score) : 'First attempt'}
          />
          <Text variant="caption">
            {other
              ? `${isBest ? 'Next best' : 'Best'} ${formatScore(other.score)} · ${formatShortDate(other.startedAt, nowMs)}`
              : 'The score to beat'}
          </Text>
        </View>
      </View>
    </View>
  );
}

function UnrankedScore({ detail, structure }: { detail: SessionDetail; structure: WorkoutStructure }) {
  // A step skipped before its first sample is not stored, so the stored intervals can show no reason.
  const reason = getUnrankedReason(structure, { ...detail, boundaries: detail.intervals }) ?? 'incomplete';
  return (
    <View className="gap-0.5">
      <Text variant="heading">No score this time</Text>
      <Text variant="caption">{UNRANKED_MESSAGES[reason]}</Text>
    </View>
  );
}

interface ScoreCardProps {
  detail: SessionDetail;
  structure: WorkoutStructure;
  bestOtherAttempt: RankedSession | null;
}

export function ScoreCard({ detail, structure, bestOtherAttempt }: ScoreCardProps) {
  const { score } = detail.session;
  return (
    <Card className="gap-2.5">
      {score ? (
        <RankedScore score={score} other={bestOtherAttempt} />
      ) : (
        <UnrankedScore detail={detail} structure={structure} />
      )}
      {structure.workCalorieGoal !== null && structure.rounds > 1 && (
        <RoundOutcomes
          roundCount={structure.rounds}
          intervals={detail.intervals}
          goalCalories={structure.workCalorieGoal}
        />
      )}
    </Card>
  );
}
