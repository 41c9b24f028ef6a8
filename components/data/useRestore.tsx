import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { createStore } from 'zustand/vanilla';

import type { BackupPreview, RestoreOptions, RestoreResult } from '@/src/domain/transfer';
import { useShowDialog } from '@/src/hooks/useDialog';
import { useShowToast } from '@/src/hooks/useToast';
import { useTransfer } from '@/src/hooks/useTransfer';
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

/**
 * The returned function opens the file picker, previews the chosen backup and restores it once confirmed.
 * It keeps no React state, so the preview opens even if the caller unmounts while the file is being checked.
 */
export function useRestore(): () => void {
  const { pickBackup, restoreBackup, cancelRestore } = useTransfer();
  const showDialog = useShowDialog();
  const showFailure = useShowFailure();
  const showToast = useShowToast();

  async function confirmRestore(options: RestoreOptions) {
    try {
      const result = await restoreBackup(options);
      if (result)
        showToast({ tone: 'success', message: describeResult(result, options.shouldReplaceSettings) });
    } catch (error) {
      showFailure(error, RESTORE_FAILURE);
    }
  }

  function showPreview(preview: BackupPreview) {
    const optionsStore = createStore<RestoreOptions>(() => ({ shouldReplaceSettings: false }));
    showDialog({
      icon: ArchiveRestore,
      tone: 'info',
      title: 'Restore this backup?',
      content: <RestorePreview preview={preview} optionsStore={optionsStore} />,
      actions: [
        { label: 'Restore', variant: 'primary', onPress: () => void confirmRestore(optionsStore.getState()) },
        { label: 'Cancel', onPress: () => void cancelRestore() },
      ],
      onDismiss: () => void cancelRestore(),
    });
  }

  return () =>
    void pickBackup().then(
      (preview) => preview && showPreview(preview),
      (error: unknown) => showFailure(error, READ_FAILURE),
    );
}
