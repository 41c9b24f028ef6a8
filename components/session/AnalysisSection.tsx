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
    meaning: 'How much your power faded within a round, from its peak to its lowest point after that.',
  },
  {
    field: 'hrRecoveryBpm',
    name: 'Heart rate recovery',
    unit: 'bpm',
    fractionDigits: 0,
    meaning: 'How far your heart rate fell in the minute after the work ended.',
  },
  {
    field: 'aerobicDriftPct',
    name: 'Aerobic drift',
    unit: '%',
    fractionDigits: 1,
    meaning: 'How much less power each heartbeat gave you in the second half than in the first.',
  },
];

/** Draws nothing when no measure is valid. */
export function AnalysisSection({ analysis }: { analysis: Analysis }) {
  const measures = MEASURES.filter(({ field }) => analysis[field] !== null);
  if (measures.length === 0) return null;
  return (
    <>
      <SectionLabel title="Analysis" />
      <RowGroup>
        {measures.map(({ field, name, unit, fractionDigits, meaning }) => {
          const value = formatNumber(analysis[field], fractionDigits);
          return (
            <View
              key={field}
              accessible
              role="group"
              aria-label={`${name}, ${value} ${unit}. ${meaning}`}
              className="flex-row items-center gap-3 py-3"
            >
              <View className="flex-1 gap-0.5">
                <Text variant="heading">{name}</Text>
                <Text variant="caption">{meaning}</Text>
              </View>
              <NumberText value={value} unit={unit} size={28} className="min-w-16 text-right" />
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}
