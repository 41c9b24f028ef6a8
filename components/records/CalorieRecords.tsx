import { View } from 'react-native';

import { openRide } from '@/components/history/openRide';
import { Card, PressableCard } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { Text } from '@/components/ui/Text';
import { BEST_SIZES } from '@/src/domain/bests';
import type { BestRecord } from '@/src/domain/records';
import { formatCount, formatSpokenDuration, MISSING_VALUE } from '@/src/utils/format';
import { formatBestParts } from '@/src/utils/formatBest';
import { formatShortDate } from '@/src/utils/formatDate';

const KINDS = ['calories', 'time'] as const;
const VALUE_SIZE = 32;

interface RecordTileProps {
  title: string;
  record: BestRecord | undefined;
  todayMs: number;
}

function RecordTile({ title, record, todayMs }: RecordTileProps) {
  if (!record) {
    return (
      <View className="flex-1">
        <Card accessible role="group" aria-label={`${title}, no record yet`} className="grow py-3">
          <Text variant="label">{title}</Text>
          <NumberText value={MISSING_VALUE} size={VALUE_SIZE} className="text-muted" />
          <Text variant="caption">No record yet</Text>
        </Card>
      </View>
    );
  }

  const date = formatShortDate(record.startedAt, todayMs);
  const spokenValue =
    record.kind === 'time' ? formatSpokenDuration(record.value) : formatCount(record.value, 'calorie');
  return (
    <PressableCard
      aria-label={`${title}, best ${spokenValue}, ${date}`}
      onPress={() => openRide(record.sessionId)}
      containerClassName="flex-1"
      className="py-3"
    >
      <Text variant="label">{title}</Text>
      <NumberText {...formatBestParts(record)} size={VALUE_SIZE} />
      <Text variant="caption">{date}</Text>
    </PressableCard>
  );
}

/** The most calories in a fixed time, over the least time for fixed calories. */
export function CalorieRecords({ records, todayMs }: { records: readonly BestRecord[]; todayMs: number }) {
  return KINDS.map((kind) => (
    <View key={kind} className="flex-row gap-2.5">
      {BEST_SIZES[kind].map((size) => (
        <RecordTile
          key={size}
          title={kind === 'calories' ? formatSpokenDuration(size) : formatCount(size, 'calorie')}
          record={records.find((record) => record.kind === kind && record.size === size)}
          todayMs={todayMs}
        />
      ))}
    </View>
  ));
}
