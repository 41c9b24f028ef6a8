import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Sheet from 'lucide-react-native/icons/sheet';

import { RowGroup } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useNowMs } from '@/src/hooks/usePlatform';
import { useBackupStatus, useTransfer } from '@/src/hooks/useTransfer';
import { formatDay } from '@/src/utils/formatDate';

import { DeleteAllDataRow } from './DeleteAllDataRow';
import { TransferRow } from './TransferRow';
import { useBackUp } from './useBackUp';
import { useRestore } from './useRestore';
import { useShowFailure } from './useShowFailure';

const EXPORT_FAILURE = {
  title: 'Couldn’t export your history',
  message: 'Your rides are still on this phone. Check that it has free space, then try again.',
};

function useLastBackupText(): string {
  const query = useBackupStatus();
  const nowMs = useNowMs();
  if (query.status !== 'ready') return 'Save everything to one file';
  const { lastBackupAt } = query.data;
  return lastBackupAt === null ? 'No backup yet' : `Last backup: ${formatDay(lastBackupAt, nowMs)}`;
}

export function DataSection() {
  const { exportHistory } = useTransfer();
  const lastBackupText = useLastBackupText();
  const startBackup = useBackUp();
  const startRestore = useRestore();
  const showFailure = useShowFailure();

  return (
    <>
      <SectionLabel title="Your data" />
      <RowGroup>
        <TransferRow
          icon={Archive}
          tone="info"
          title="Back up"
          subtitle={lastBackupText}
          activities={['backingUp']}
          onPress={startBackup}
        />
        <TransferRow
          icon={ArchiveRestore}
          tone="info"
          title="Restore"
          subtitle="Add rides from a backup file"
          activities={['readingBackup', 'restoring']}
          onPress={startRestore}
        />
        <TransferRow
          icon={Sheet}
          tone="success"
          title="Export history"
          subtitle="A CSV file for spreadsheets"
          activities={['exportingHistory']}
          onPress={() => void exportHistory().catch((error: unknown) => showFailure(error, EXPORT_FAILURE))}
        />
        <DeleteAllDataRow />
      </RowGroup>
    </>
  );
}
