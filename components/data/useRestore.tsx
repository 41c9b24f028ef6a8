import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useMemo, useState } from 'react';

import type { BackupPreview, RestoreResult } from '@/src/domain/transfer';
import { useDialog } from '@/src/hooks/useDialog';
import { useShowToast } from '@/src/hooks/useToast';
import { useTransfer } from '@/src/hooks/useTransfer';
import type { Dialog } from '@/src/store/dialogStore';
import { formatCount } from '@/src/utils/format';

import { RestorePreview } from './RestorePreview';
import { useShowFailure } from './useShowFailure';

const READ_FAILURE = {
  title: 'Couldn’t open this file',
  message: 'Check that it has finished downloading and that your phone has free space, then try again.',
};

const RESTORE_FAILURE = {
  title: 'Couldn’t restore this backup',
  message: 'Nothing on this phone was changed. Check that it has free space, then try again.',
};

function describeResult({ addedRideCount, addedWorkoutCount }: RestoreResult, hasReplacedSettings: boolean) {
  const parts = [
    addedRideCount > 0 && formatCount(addedRideCount, 'ride'),
    addedWorkoutCount > 0 && formatCount(addedWorkoutCount, 'workout'),
    hasReplacedSettings && 'your settings',
  ].filter((part) => part !== false);
  const lastPart = parts.pop();
  if (!lastPart) return 'Everything in the backup is already here';
  return parts.length > 0 ? `Restored ${parts.join(', ')} and ${lastPart}` : `Restored ${lastPart}`;
}

/** The returned function opens the file picker, previews the chosen backup and restores it once confirmed. */
export function useRestore(): () => void {
  const { pickBackup, restoreBackup, cancelRestore } = useTransfer();
  const showFailure = useShowFailure();
  const showToast = useShowToast();
  const [preview, setPreview] = useState<BackupPreview | null>(null);
  const [shouldReplaceSettings, setShouldReplaceSettings] = useState(false);

  const previewDialog = useMemo((): Dialog | null => {
    if (!preview) return null;

    async function confirmPreview() {
      setPreview(null);
      try {
        const result = await restoreBackup({ shouldReplaceSettings });
        if (result) showToast({ tone: 'success', message: describeResult(result, shouldReplaceSettings) });
      } catch (error) {
        showFailure(error, RESTORE_FAILURE);
      }
    }

    function cancelPreview() {
      setPreview(null);
      void cancelRestore();
    }

    return {
      icon: ArchiveRestore,
      tone: 'info',
      title: 'Restore this backup?',
      content: (
        <RestorePreview
          preview={preview}
          shouldReplaceSettings={shouldReplaceSettings}
          onChangeReplaceSettings={setShouldReplaceSettings}
        />
      ),
      actions: [
        { label: 'Restore', variant: 'primary', onPress: () => void confirmPreview() },
        { label: 'Cancel', onPress: cancelPreview },
      ],
      onDismiss: cancelPreview,
    };
  }, [preview, shouldReplaceSettings, restoreBackup, cancelRestore, showToast, showFailure]);
  useDialog(previewDialog);

  return () => {
    setShouldReplaceSettings(false);
    pickBackup().then(setPreview, (error: unknown) => showFailure(error, READ_FAILURE));
  };
}
