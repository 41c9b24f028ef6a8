import Activity from 'lucide-react-native/icons/activity';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ActionRow } from '@/components/ui/Row';
import { useDialog } from '@/src/hooks/useDialog';
import { useTransfer, useTransferActivity } from '@/src/hooks/useTransfer';
import type { RideFileFormat } from '@/src/services/transfer/fileNames';
import type { Dialog } from '@/src/store/dialogStore';

import { useShowFailure } from './useShowFailure';

const SHARE_FAILURE = {
  title: 'Couldn’t share this ride',
  message: 'The ride is still saved. Check that your phone has free space, then try again.',
};

export function ShareRideButton({ sessionId }: { sessionId: string }) {
  const { shareRide } = useTransfer();
  const isBusy = useTransferActivity() !== null;
  const showFailure = useShowFailure();
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);

  const formatDialog = useMemo((): Dialog => {
    const closeDialog = () => setIsChoosingFormat(false);
    function shareAs(fileFormat: RideFileFormat) {
      closeDialog();
      shareRide(sessionId, fileFormat).catch((error: unknown) => showFailure(error, SHARE_FAILURE));
    }
    return {
      icon: Share,
      tone: 'primary',
      title: 'Share this ride',
      content: (
        <View className="pt-1">
          <Divider />
          <ActionRow
            icon={Activity}
            tone="info"
            title="FIT file"
            subtitle="For Strava, Garmin Connect and other training apps"
            onPress={() => shareAs('fit')}
          />
          <Divider />
          <ActionRow
            icon={Sheet}
            tone="success"
            title="CSV file"
            subtitle="For a spreadsheet, with a row for every second"
            onPress={() => shareAs('csv')}
          />
        </View>
      ),
      actions: [{ label: 'Cancel', onPress: closeDialog }],
      onDismiss: closeDialog,
    };
  }, [sessionId, shareRide, showFailure]);
  useDialog(isChoosingFormat ? formatDialog : null);

  return (
    <IconButton
      icon={Share}
      spokenLabel="Share ride"
      isDisabled={isBusy}
      onPress={() => setIsChoosingFormat(true)}
    />
  );
}
