import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';

import { ShareRideButton } from '@/components/data/ShareRideButton';
import { RideHeading } from '@/components/session/RideHeading';
import { RideNotFound } from '@/components/session/RideNotFound';
import { RideReport } from '@/components/session/RideReport';
import { useConfirmDelete } from '@/components/session/useConfirmDelete';
import { BackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useSessionReport } from '@/src/hooks/useSessionDetail';

export default function SessionDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSessionReport(id);
  const { confirmDelete, isDeleting } = useConfirmDelete(id, useGoBack());

  const actions = query.status === 'ready' && query.data && (
    <View className="flex-row gap-2">
      <ShareRideButton sessionId={id} />
      <IconButton
        icon={Trash}
        spokenLabel="Delete ride"
        isDestructive
        isDisabled={isDeleting}
        onPress={confirmDelete}
      />
    </View>
  );

  return (
    <Screen header={<BackHeader title="Ride details" accessory={actions} />}>
      <QueryView query={query} subject="this ride">
        {(report) =>
          report ? (
            <>
              <RideHeading session={report.detail.session} />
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
