import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { IntervalReport } from '@/components/session/IntervalReport';
import { RideNotFound } from '@/components/session/RideNotFound';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useSessionDetail } from '@/src/hooks/useSessionDetail';
import { getIntervalTitle, getRideTitle } from '@/src/utils/labels';

/** Changes the interval in place, so that Back leaves for the ride and the scroll position is kept. */
function IntervalPager({ index, intervalCount }: { index: number; intervalCount: number }) {
  const showInterval = (nextIndex: number) => router.setParams({ index: String(nextIndex) });
  return (
    <View className="flex-row gap-2.5">
      <Button
        label="Previous"
        variant="secondary"
        size="medium"
        className="flex-1"
        isDisabled={index === 0}
        onPress={() => showInterval(index - 1)}
      />
      <Button
        label="Next"
        variant="secondary"
        size="medium"
        className="flex-1"
        isDisabled={index === intervalCount - 1}
        onPress={() => showInterval(index + 1)}
      />
    </View>
  );
}

function IntervalNotFound({ sessionId }: { sessionId: string }) {
  return (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title="Interval not found"
      message="This ride has no such interval."
    >
      <Button label="Open the ride" onPress={() => router.replace(`/session/${sessionId}`)} />
    </EmptyState>
  );
}

export default function IntervalDetailScreen() {
  const { id, index } = useLocalSearchParams<{ id: string; index: string }>();
  const query = useSessionDetail(id);
  const detail = query.status === 'ready' ? query.data : null;
  const interval = detail?.intervals[Number(index)];

  return (
    <Screen
      header={
        <BackHeader
          title={interval ? getIntervalTitle(interval) : 'Interval'}
          subtitle={detail ? getRideTitle(detail.session) : undefined}
        />
      }
      footer={interval && <IntervalPager index={interval.index} intervalCount={detail.intervals.length} />}
    >
      <QueryView query={query} subject="this interval">
        {() => {
          if (!detail) return <RideNotFound />;
          return interval ? (
            <IntervalReport detail={detail} interval={interval} />
          ) : (
            <IntervalNotFound sessionId={id} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
