import Trash from 'lucide-react-native/icons/trash';

import { useShowDialog } from '@/src/hooks/useDialog';
import { useShowToast } from '@/src/hooks/useToast';
import { useTransfer } from '@/src/hooks/useTransfer';

import { TransferRow } from './TransferRow';
import { useShowFailure } from './useShowFailure';

const DELETE_FAILURE = {
  title: 'Couldn’t finish deleting',
  message: 'Some data may still be on this phone. Check that it has free space, then try again.',
};

export function DeleteAllDataRow() {
  const { deleteAllData } = useTransfer();
  const showDialog = useShowDialog();
  const showFailure = useShowFailure();
  const showToast = useShowToast();

  async function deleteData() {
    try {
      if (await deleteAllData()) showToast({ tone: 'success', message: 'All data deleted' });
    } catch (error) {
      showFailure(error, DELETE_FAILURE);
    }
  }

  function confirmDeletion() {
    showDialog({
      icon: Trash,
      tone: 'danger',
      title: 'Delete all data?',
      message:
        'Every ride, custom workout, setting and remembered device will be erased from this phone. This can’t be undone.\n\nYour health records stay, and so do backups that you saved elsewhere.',
      actions: [
        { label: 'Delete everything', variant: 'dangerSolid', onPress: () => void deleteData() },
        { label: 'Cancel' },
      ],
    });
  }

  return (
    <TransferRow
      icon={Trash}
      tone="danger"
      title="Delete all data"
      subtitle="Rides, workouts and settings"
      activities={['deletingData']}
      onPress={confirmDeletion}
    />
  );
}
