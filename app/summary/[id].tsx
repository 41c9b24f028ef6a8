import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { ShareRideButton } from '@/components/data/ShareRideButton';
import { openHistory } from '@/components/session/openHistory';
import { RideHeading } from '@/components/session/RideHeading';
import { RideNotFound } from '@/components/session/RideNotFound';
import { RideReport } from '@/components/session/RideReport';
import { useConfirmDelete } from '@/components/session/useConfirmDelete';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useSessionReport } from '@/src/hooks/useSessionDetail';

export default function SummaryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSessionReport(id);
  const { confirmDelete, isDeleting } = useConfirmDelete(id, openHistory);
  const isNotFound = query.status === 'ready' && query.data === null;

  const footer = (
    <View className="flex-row gap-2.5">
      <Button
        label="Delete"
        variant="danger"
        className="min-w-24"
        isDisabled={query.status !== 'ready'}
        isBusy={isDeleting}
        onPress={confirmDelete}
      />
      <Button label="Done" className="flex-1" onPress={openHistory} />
    </View>
  );

  return (
    <Screen footer={!isNotFound && footer}>
      <QueryView query={query} subject="this ride">
        {(report) =>
          report ? (
            <>
              <View className="pt-3">
                <RideHeading
                  session={report.detail.session}
                  overline={report.detail.session.score ? 'Workout complete' : 'Ride saved'}
                  accessory={<ShareRideButton sessionId={id} />}
                />
              </View>
              <RideReport report={report} />
            </>
          ) : (
            !isDeleting && <RideNotFound />
          )
        }
      </QueryView>
    </Screen>
  );
}
