import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { useShowDialog } from '@/src/hooks/useDialog';
import { useHealthStore } from '@/src/hooks/useHealthSync';
import { useDeleteSession } from '@/src/hooks/useSessionDetail';
import { useShowToast } from '@/src/hooks/useToast';

/** `isDeleting` stays true after the delete, while `onDeleted` takes the screen away. */
export function useConfirmDelete(sessionId: string, onDeleted: () => void) {
  const deleteSession = useDeleteSession();
  const { storeName } = useHealthStore();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteRide() {
    setIsDeleting(true);
    try {
      await deleteSession(sessionId);
    } catch {
      setIsDeleting(false);
      showToast({ tone: 'danger', message: 'That ride wasn’t deleted. Try again.' });
      return;
    }
    showToast({ tone: 'success', message: 'Ride deleted' });
    onDeleted();
  }

  function confirmDelete() {
    showDialog({
      icon: Trash,
      tone: 'danger',
      title: 'Delete this ride?',
      message: `It’s removed from your history, trends and records for good. Its ${storeName} record stays, if it has one.`,
      actions: [
        { label: 'Delete', variant: 'dangerSolid', onPress: () => void deleteRide() },
        { label: 'Keep ride', variant: 'secondary' },
      ],
    });
  }

  return { confirmDelete, isDeleting };
}
