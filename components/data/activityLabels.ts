import type { TransferActivity } from '@/src/services/transfer/transferService';

export const ACTIVITY_LABELS: Record<TransferActivity, string> = {
  sharingRide: 'Sharing…',
  exportingHistory: 'Exporting…',
  backingUp: 'Backing up…',
  readingBackup: 'Checking the file…',
  restoring: 'Restoring…',
  deletingData: 'Deleting…',
};
