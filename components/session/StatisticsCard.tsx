import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { formatSpokenValue } from '@/components/ui/formatSpokenValue';
import { NumberText } from '@/components/ui/NumberText';
import { Text } from '@/components/ui/Text';
import { isSampleMissing } from '@/src/domain/samples';
import type { Sample, SampleStatistics } from '@/src/domain/session';
import { getAveragePaceSecPerKm } from '@/src/domain/summary';
import { useUnits } from '@/src/hooks/useSettings';
import {
  DISTANCE_UNIT_LABELS,
  formatDistance,
  formatDuration,
  formatNumber,
  formatPace,
  formatSpokenDuration,
} from '@/src/utils/format';

import { getKnownTotals } from './knownTotals';

/** Longer totals, such as 1:00:00 or 123.45, need the smaller size to fit a third of a narrow phone. */
const MAX_LARGE_TOTAL_LENGTH = 5;

interface TotalProps {
  label: string;
  value: string;
  size: number;
  unit?: string;
  spokenValue?: string;
}

function Total({ label, value, size, unit, spokenValue = formatSpokenValue(value, unit) }: TotalProps) {
  return (
    <View accessible role="group" aria-label={`${label}, ${spokenValue}`} className="flex-1 gap-0.5">
      <Text variant="label">{label}</Text>
      <NumberText adjustsFontSizeToFit value={value} unit={unit} size={size} />
    </View>
  );
}

function Average({
  label,
  average,
  maximum,
}: {
  label: string;
  average: number | null;
  maximum: number | null;
}) {
  const spokenValue =
    average === null ? 'no data' : `average ${formatNumber(average)}, maximum ${formatNumber(maximum)}`;
  return (
    <View accessible role="group" aria-label={`${label}, ${spokenValue}`} className="flex-1">
      <Text variant="label" className="pb-0.5">
        {label}
      </Text>
      <NumberText
        adjustsFontSizeToFit
        value={formatNumber(average)}
        unit={average === null ? undefined : 'avg'}
        size={22}
      />
      {maximum !== null && (
        <NumberText
          adjustsFontSizeToFit
          value={formatNumber(maximum)}
          unit="max"
          size={16}
          className="text-muted"
        />
      )}
    </View>
  );
}

function DetailLine({ label, value, unit }: { label: string; value: string; unit?: string }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${formatSpokenValue(value, unit)}`}
      className="flex-row items-center justify-between gap-3"
    >
      <Text variant="caption" className="shrink">
        {label}
      </Text>
      <NumberText value={value} unit={unit} size={17} />
    </View>
  );
}

interface StatisticsCardProps {
  statistics: SampleStatistics;
  /** The samples that `statistics` summarizes. */
  samples: readonly Sample[];
  pausedSec?: number;
}

/** The totals, averages and maxima of a ride or of one interval. */
export function StatisticsCard({ statistics, samples, pausedSec = 0 }: StatisticsCardProps) {
  const units = useUnits();
  const unit = DISTANCE_UNIT_LABELS[units];
  const durationSec = samples.length;
  const missingSec = samples.filter(isSampleMissing).length;
  const time = formatDuration(durationSec);
  const { calories, distanceM } = getKnownTotals(statistics);
  const distance = formatDistance(distanceM, units);
  const pace = formatPace(getAveragePaceSecPerKm(durationSec, statistics.distanceM), units);
  const totalSize = Math.max(time.length, distance.length) > MAX_LARGE_TOTAL_LENGTH ? 24 : 32;

  return (
    <Card className="gap-2.5">
      <View className="flex-row gap-1">
        <Total label="Time" value={time} spokenValue={formatSpokenDuration(durationSec)} size={totalSize} />
        <Total label="Calories" value={formatNumber(calories)} size={totalSize} />
        <Total label="Distance" value={distance} unit={unit} size={totalSize} />
      </View>
      <Divider />
      <View className="flex-row gap-1">
        <Average label="Watts" average={statistics.avgWatts} maximum={statistics.maxWatts} />
        <Average label="Heart rate" average={statistics.avgHr} maximum={statistics.maxHr} />
        <Average label="RPM" average={statistics.avgRpm} maximum={statistics.maxRpm} />
      </View>
      <Divider />
      <View className="gap-1">
        <DetailLine label="Average pace" value={pace} unit={`/${unit}`} />
        {pausedSec > 0 && <DetailLine label="Paused" value={formatDuration(pausedSec)} />}
        {missingSec > 0 && <DetailLine label="No bike data" value={formatDuration(missingSec)} />}
      </View>
    </Card>
  );
}
