import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { NumberText } from '@/components/ui/NumberText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { Analysis } from '@/src/domain/analysis';
import { formatNumber } from '@/src/utils/format';

interface Measure {
  field: keyof Analysis;
  name: string;
  unit: string;
  fractionDigits: number;
  meaning: string;
  /** Replaces `meaning` for a value below 0. */
  negativeMeaning?: string;
}

const MEASURES: readonly Measure[] = [
  {
    field: 'powerDropOffPct',
    name: 'Power drop-off',
    unit: '%',
    fractionDigits: 1,
    meaning: 'How far your average round fell below your best one.',
  },
  {
    field: 'fatigueIndexPct',
    name: 'Fatigue index',
    unit: '%',
    fractionDigits: 0,
    meaning: 'How far your power fell from its peak within a round.',
  },
  {
    field: 'hrRecoveryBpm',
    name: 'Heart rate recovery',
    unit: 'bpm',
    fractionDigits: 0,
    meaning: 'How far your heart rate fell in the minute after the work ended.',
    negativeMeaning: 'Your heart rate kept rising in the minute after the work ended.',
  },
  {
    field: 'aerobicDriftPct',
    name: 'Aerobic drift',
    unit: '%',
    fractionDigits: 1,
    meaning: 'How much less power each heartbeat gave you in the second half than in the first.',
    negativeMeaning: 'Each heartbeat gave you more power in the second half than in the first.',
  },
];

function MeasureRow({ measure, value }: { measure: Measure; value: number }) {
  const { name, unit, fractionDigits, meaning, negativeMeaning = meaning } = measure;
  const valueText = formatNumber(value, fractionDigits);
  const sentence = Number(value.toFixed(fractionDigits)) < 0 ? negativeMeaning : meaning;
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${valueText} ${unit}. ${sentence}`}
      className="flex-row items-center gap-3 py-3"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{name}</Text>
        <Text variant="caption">{sentence}</Text>
      </View>
      <NumberText value={valueText} unit={unit} size={28} className="min-w-16 text-right" />
    </View>
  );
}

/** Draws nothing when no measure is valid. */
export function AnalysisSection({ analysis }: { analysis: Analysis }) {
  const rows = MEASURES.flatMap((measure) => {
    const value = analysis[measure.field];
    return value === null ? [] : [<MeasureRow key={measure.field} measure={measure} value={value} />];
  });
  if (rows.length === 0) return null;
  return (
    <>
      <SectionLabel title="Analysis" />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}
