import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { IconSquare } from '@/components/ui/IconSquare';
import { NumberText } from '@/components/ui/NumberText';
import { RIDE_ICONS } from '@/components/ui/rideIcons';
import { Text } from '@/components/ui/Text';
import type { ListedRide } from '@/src/domain/history';
import { useThemeColors } from '@/src/hooks/useTheme';
import { formatCount, formatNumber, formatRoundedDuration, formatSpokenDuration } from '@/src/utils/format';
import { formatDay } from '@/src/utils/formatDate';
import { getRideTitle } from '@/src/utils/labels';
import { mergeClasses } from '@/src/utils/mergeClasses';

interface RideRowProps {
  ride: ListedRide;
  todayMs: number;
  hasRecord: boolean;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
}

function describeRide({ ride, todayMs, hasRecord }: RideRowProps): string {
  return [
    getRideTitle(ride),
    formatDay(ride.startedAt, todayMs),
    formatSpokenDuration(ride.activeSec),
    formatCount(ride.calories, 'calorie'),
    ...(ride.avgWatts === null ? [] : [`${formatNumber(ride.avgWatts)} watts on average`]),
    ...(hasRecord ? ['holds a record'] : []),
  ].join(', ');
}

/** Without the year, which the month's header gives. */
function formatDayInMonth(timeMs: number, todayMs: number): string {
  return isSameYear(timeMs, todayMs) ? formatDay(timeMs, todayMs) : format(timeMs, 'EEE d MMM');
}

function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const colors = useThemeColors();
  return (
    <View className="h-11 w-11 items-center justify-center">
      <View
        className={mergeClasses(
          'h-7 w-7 items-center justify-center rounded-full border-2',
          isSelected ? 'border-primary bg-primary' : 'border-muted',
        )}
      >
        {isSelected && <Check size={16} color={colors.onPrimary} strokeWidth={3.2} />}
      </View>
    </View>
  );
}

export function RideRow(props: RideRowProps) {
  const { ride, todayMs, hasRecord, isSelected, onPress } = props;
  const colors = useThemeColors();
  return (
    <PressableCard
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={describeRide(props)}
      onPress={onPress}
      containerClassName="mb-2.5"
      className={mergeClasses('flex-row items-center gap-3 py-3', isSelected && 'border-primary')}
    >
      {isSelected === undefined ? (
        <IconSquare {...RIDE_ICONS[ride.mode]} />
      ) : (
        <SelectionMark isSelected={isSelected} />
      )}
      <View className="flex-1">
        <Text variant="heading">{getRideTitle(ride)}</Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="caption" className="shrink">
            {formatDayInMonth(ride.startedAt, todayMs)} · {formatRoundedDuration(ride.activeSec)}
          </Text>
          {hasRecord && (
            <View>
              <Trophy size={14} color={colors.warning} strokeWidth={2.4} />
            </View>
          )}
        </View>
      </View>
      <View className="items-end">
        <NumberText value={formatNumber(ride.calories)} unit="cal" size={22} />
        <NumberText value={formatNumber(ride.avgWatts)} unit="W avg" size={16} />
      </View>
    </PressableCard>
  );
}
