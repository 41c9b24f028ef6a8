import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import { Button } from '@/components/ui/Button';
import { useTransferActivity } from '@/src/hooks/useTransfer';

import { ACTIVITY_LABELS } from './activityLabels';
import { useRestore } from './useRestore';

export function RestoreButton() {
  const startRestore = useRestore();
  const activity = useTransferActivity();
  const isBusy = activity === 'readingBackup' || activity === 'restoring';
  return (
    <Button
      label={isBusy ? ACTIVITY_LABELS[activity] : 'Restore a backup'}
      variant="secondary"
      icon={ArchiveRestore}
      isBusy={isBusy}
      isDisabled={activity !== null && !isBusy}
      onPress={startRestore}
    />
  );
}
