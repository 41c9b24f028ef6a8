import { Text } from '@/components/ui/Text';
import { useWeekTotals } from '@/src/hooks/useHistory';
import { formatCount, formatNumber } from '@/src/utils/format';

export function WeekTotals() {
  const query = useWeekTotals();
  if (query.status !== 'ready') return null;

  const { rideCount, calories } = query.data;
  return (
    <Text variant="caption">
      {rideCount === 0
        ? 'No rides this week'
        : `This week · ${formatCount(rideCount, 'ride')} · ${formatNumber(calories)} cal`}
    </Text>
  );
}
