import Archive from 'lucide-react-native/icons/archive';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useShowToast } from '@/src/hooks/useToast';
import { useBackupStatus, useTransfer, useTransferActivity } from '@/src/hooks/useTransfer';
import { formatCount } from '@/src/utils/format';

import { ACTIVITY_LABELS } from './activityLabels';
import { useBackUp } from './useBackUp';

/** Draws nothing until the reminder is due. */
export function BackupReminder() {
  const query = useBackupStatus();
  const { dismissBackupReminder } = useTransfer();
  const activity = useTransferActivity();
  const isBackingUp = activity === 'backingUp';
  const startBackup = useBackUp();
  const showToast = useShowToast();

  function dismissReminder() {
    dismissBackupReminder().catch(() =>
      showToast({ tone: 'danger', message: 'Couldn’t hide the reminder. Try again.' }),
    );
  }

  if (query.status !== 'ready' || !query.data.isReminderDue) return null;
  return (
    <Card className="gap-3">
      <Row
        icon={Archive}
        tone="warning"
        title={`${formatCount(query.data.ridesSinceBackupCount, 'ride')} not backed up`}
        subtitle="They’re only on this phone. Keep a copy somewhere else."
        className="py-0"
      />
      <View className="flex-row gap-2.5">
        <Button
          label="Not now"
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={dismissReminder}
        />
        <Button
          label={isBackingUp ? ACTIVITY_LABELS.backingUp : 'Back up now'}
          size="small"
          className="flex-1"
          isBusy={isBackingUp}
          isDisabled={activity !== null && !isBackingUp}
          onPress={startBackup}
        />
      </View>
    </Card>
  );
}
