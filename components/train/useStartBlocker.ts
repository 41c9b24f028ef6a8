import { ACTIVITY_LABELS } from '@/components/data/activityLabels';
import { useLinkStatus } from '@/src/hooks/useDevices';
import { useTransferActivity } from '@/src/hooks/useTransfer';

interface StartBlocker {
  cause: 'bike' | 'transfer';
  message: string;
}

/** Why Start is disabled, or null when a ride can start. */
export function useStartBlocker(): StartBlocker | null {
  const { state } = useLinkStatus('bike');
  const activity = useTransferActivity();

  if (state === 'connecting' || state === 'lost') return { cause: 'bike', message: 'Waiting for your bike…' };
  if (state !== 'connected') return { cause: 'bike', message: 'Connect your bike to start' };
  return activity && { cause: 'transfer', message: `${ACTIVITY_LABELS[activity]} Start in a moment.` };
}
