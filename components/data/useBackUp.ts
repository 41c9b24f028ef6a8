import Archive from 'lucide-react-native/icons/archive';

import type { SharedBackup } from '@/src/domain/transfer';
import { useShowDialog } from '@/src/hooks/useDialog';
import { useTransfer } from '@/src/hooks/useTransfer';

import { useShowFailure } from './useShowFailure';

const BACKUP_FAILURE = {
  title: 'Couldn’t make a backup',
  message: 'Your rides are still on this phone. Check that it has free space, then try again.',
};

const CONFIRMATION_FAILURE = {
  title: 'Couldn’t note this backup',
  message:
    'The file that you saved is fine, but Settings won’t show its date. Check that your phone has free space.',
};

/** The returned function shares a backup, then asks whether it was saved: the share sheet does not report that. */
export function useBackUp(): () => void {
  const { backUp, confirmBackup } = useTransfer();
  const showDialog = useShowDialog();
  const showFailure = useShowFailure();

  function showConfirmation(backup: SharedBackup) {
    showDialog({
      icon: Archive,
      tone: 'info',
      title: 'Did you save the backup?',
      message:
        'Your rides are safe once the file is somewhere other than this phone, like your cloud storage.',
      actions: [
        {
          label: 'Yes, it’s saved',
          variant: 'primary',
          onPress: () =>
            void confirmBackup(backup).catch((error: unknown) => showFailure(error, CONFIRMATION_FAILURE)),
        },
        { label: 'Not yet' },
      ],
    });
  }

  return () =>
    void backUp().then(
      (backup) => backup && showConfirmation(backup),
      (error: unknown) => showFailure(error, BACKUP_FAILURE),
    );
}
