import { useStore } from 'zustand';

import type { BackupStatus } from '@/src/domain/transfer';
import type { TransferActivity, TransferService } from '@/src/services/transfer/transferService';

import { useApp } from './useApp';
import { useDataQuery, type DataQuery } from './useDataQuery';

const BACKUP_STATUS_TOPICS = ['sessions', 'backupStatus'] as const;

export function useTransfer(): TransferService {
  return useApp().transfer;
}

export function useTransferActivity(): TransferActivity | null {
  return useStore(useTransfer().store, (state) => state.activity);
}

export function useBackupStatus(): DataQuery<BackupStatus> {
  return useDataQuery(useTransfer().getBackupStatus, BACKUP_STATUS_TOPICS);
}
