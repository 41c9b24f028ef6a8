import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { PressableCard, RowGroup } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { Attempts, RankedSession } from '@/src/domain/records';
import { useNowMs } from '@/src/hooks/usePlatform';
import { useThemeColors } from '@/src/hooks/useTheme';
import { formatDay } from '@/src/utils/formatDate';
import { formatScore, formatScoreDifference, formatScoreParts, SCORE_LABELS } from '@/src/utils/formatScore';

interface AttemptCardProps {
  title: string;
  attempt: RankedSession;
  note: string;
  hasTrophy?: boolean;
}

function AttemptCard({ title, attempt, note, hasTrophy = false }: AttemptCardProps) {
  const colors = useThemeColors();
  const day = formatDay(attempt.startedAt, useNowMs());
  return (
    <PressableCard
      aria-label={`${title}, ${formatScore(attempt.score)}, ${day}, ${note}`}
      containerClassName="flex-1"
      onPress={() => router.navigate(`/session/${attempt.id}`)}
    >
      <View className="flex-row items-center gap-1.5">
        {hasTrophy && <Trophy size={14} color={colors.warning} strokeWidth={2.4} />}
        <Text variant="label" className="flex-1">
          {title}
        </Text>
        <ChevronRight size={16} color={colors.muted} />
      </View>
      <NumberText {...formatScoreParts(attempt.score)} size={34} />
      <Text variant="caption" className="text-foreground">
        {note}
      </Text>
      <Text variant="caption">{day}</Text>
    </PressableCard>
  );
}

/** The best and latest scores at a workout, each opening its ride. */
export function AttemptCards({ attempts }: { attempts: Attempts | null }) {
  if (!attempts) {
    return (
      <RowGroup>
        <Row
          icon={Trophy}
          tone="muted"
          title="No score yet"
          subtitle="Finish it without a pause or a skip, then race that ride next time."
        />
      </RowGroup>
    );
  }

  const { best, latest } = attempts;
  return (
    <>
      <SectionLabel title="Your scores" note={SCORE_LABELS[best.score.kind]} />
      <View className="flex-row gap-2.5">
        <AttemptCard title="Best" attempt={best} note="The one to beat" hasTrophy />
        <AttemptCard
          title="Latest"
          attempt={latest}
          note={latest.id === best.id ? 'Your best' : formatScoreDifference(latest.score, best.score)}
        />
      </View>
    </>
  );
}
