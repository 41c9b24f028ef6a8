import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { formatSpokenValue } from '@/components/ui/formatSpokenValue';
import { NumberText } from '@/components/ui/NumberText';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/src/hooks/useSettings';

import type { ComparedPair } from './comparedRide';
import { buildComparisonRows, type ComparisonRow } from './comparisonRows';

const VALUE_SIZE = 20;
/** Keeps `10:00:00` inside its column. */
const LONG_VALUE_SIZE = 16;
const MAX_SHORT_VALUE_LENGTH = 6;

function describeRow(
  { label, laterText, earlierText, difference }: ComparisonRow,
  { later, earlier }: ComparedPair,
) {
  const values = `${label}: ${later.name} ${formatSpokenValue(laterText)}, ${earlier.name} ${formatSpokenValue(earlierText)}`;
  return difference ? `${values}, ${difference.text}` : values;
}

function ValueCell({ text, colorClass }: { text: string; colorClass: string }) {
  return (
    <NumberText
      adjustsFontSizeToFit
      value={text}
      size={text.length > MAX_SHORT_VALUE_LENGTH ? LONG_VALUE_SIZE : VALUE_SIZE}
      className={`flex-[2.05] text-right ${colorClass}`}
    />
  );
}

export function ComparisonTable(pair: ComparedPair) {
  const rows = buildComparisonRows(pair.later.session, pair.earlier.session, useUnits());
  return (
    <Card className="pb-0.5">
      <View aria-hidden className="flex-row items-end pb-2.5">
        <View className="flex-[3.2]" />
        {[pair.later, pair.earlier].map(({ name, color }) => (
          <Text
            key={color}
            variant="label"
            maxFontSizeMultiplier={1.1}
            className="flex-[2.05] text-right tracking-[0.3px]"
            style={{ color }}
          >
            {name}
          </Text>
        ))}
        <View className="flex-[2.6]" />
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={describeRow(row, pair)}
          className="min-h-11 flex-row items-center border-t border-border py-1.5"
        >
          <Text variant="caption" className="flex-[3.2] font-bold text-foreground">
            {row.label}
          </Text>
          <ValueCell text={row.laterText} colorClass="text-foreground" />
          <ValueCell text={row.earlierText} colorClass="text-muted" />
          <View className="flex-[2.6] flex-row justify-end">
            {row.difference && <Badge label={row.difference.text} tone={row.difference.tone} />}
          </View>
        </View>
      ))}
    </Card>
  );
}
