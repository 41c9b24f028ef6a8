import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback } from 'react';

import { TransferRefusedError } from '@/src/domain/transfer';
import { useShowDialog } from '@/src/hooks/useDialog';

import { REFUSAL_MESSAGES, type FailureMessage } from './refusalMessages';

/** The returned function explains a refusal, and shows `failure` for any other error. */
export function useShowFailure(): (error: unknown, failure: FailureMessage) => void {
  const showDialog = useShowDialog();
  return useCallback(
    (error, failure) => {
      const isRefusal = error instanceof TransferRefusedError;
      showDialog({
        ...(isRefusal ? REFUSAL_MESSAGES[error.reason] : failure),
        icon: TriangleAlert,
        tone: isRefusal ? 'warning' : 'danger',
        actions: [{ label: 'OK' }],
      });
    },
    [showDialog],
  );
}
