import { View } from 'react-native';

import { useNowMs } from '@/src/hooks/usePlatform';
import { useUnits } from '@/src/hooks/useSettings';
import type { InterruptedRide } from '@/src/services/ride/rideState';
import {
  DISTANCE_UNIT_LABELS,
  formatDistance,
  formatDuration,
  formatNumber,
  formatSpokenDuration,
} from '@/src/utils/format';
import { formatDayAndTime } from '@/src/utils/formatDate';
import { getRideTitle } from '@/src/utils/labels';

import { formatSpokenValue } from '../ui/formatSpokenValue';
import { NumberText } from '../ui/NumberText';
import { Text } from '../ui/Text';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  spokenValue?: string;
}

function Figure({ label, value, unit, spokenValue = formatSpokenValue(value, unit) }: FigureProps) {
  return (
    <View accessible role="group" aria-label={`${label}, ${spokenValue}`} className="gap-0.5">
      <Text variant="label">{label}</Text>
      <NumberText value={value} unit={unit} size={21} />
    </View>
  );
}

/** What was stored of an interrupted ride. */
export function InterruptedRideCard({ ride }: { ride: InterruptedRide }) {
  const units = useUnits();
  const nowMs = useNowMs();
  return (
    <View className="gap-3 rounded-card border border-border bg-background p-3.5">
      <View className="gap-0.5">
        <Text variant="heading">{getRideTitle(ride)}</Text>
        <Text variant="caption">{formatDayAndTime(ride.startedAt, nowMs)}</Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-2">
        <Figure
          label="Time"
          value={formatDuration(ride.activeSec)}
          spokenValue={formatSpokenDuration(ride.activeSec)}
        />
        <Figure label="Calories" value={formatNumber(ride.calories)} />
        <Figure
          label="Distance"
          value={formatDistance(ride.distanceM, units)}
          unit={DISTANCE_UNIT_LABELS[units]}
        />
      </View>
    </View>
  );
}
