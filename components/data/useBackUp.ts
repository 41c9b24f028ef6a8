import { useTransfer } from '@/src/hooks/useTransfer';

import { useShowFailure } from './useShowFailure';

const BACKUP_FAILURE = {
  title: 'Couldn’t make a backup',
  message: 'Your rides are still on this phone. Check that it has free space, then try again.',
};

export function useBackUp(): () => void {
  const { backUp } = useTransfer();
  const showFailure = useShowFailure();
  return () => void backUp().catch((error: unknown) => showFailure(error, BACKUP_FAILURE));
}
