import type { ExportRepository } from '@/src/db/exportRepository';
import type { SessionRepository } from '@/src/db/sessionRepository';
import { TransferRefusedError } from '@/src/domain/transfer';
import type { Clock } from '@/src/utils/clock';

import { FILE_TYPES, getHistoryFileName, getRideFileName, type RideFileFormat } from './fileNames';
import type { FileTransfer } from './fileTransfer';
import { encodeFitActivity } from './fitActivity';
import { formatHistoryCsv } from './historyCsv';
import { formatRideCsv } from './rideCsv';

export interface ExportDependencies {
  sessionRepository: Pick<SessionRepository, 'getSessionDetail'>;
  exportRepository: ExportRepository;
  fileTransfer: FileTransfer;
  clock: Clock;
}

export function createExportActions({
  sessionRepository,
  exportRepository,
  fileTransfer,
  clock,
}: ExportDependencies) {
  return {
    async shareRide(sessionId: string, fileFormat: RideFileFormat): Promise<void> {
      const detail = await sessionRepository.getSessionDetail(sessionId);
      if (!detail) throw new TransferRefusedError('rideNotFound', `no finished session has id ${sessionId}`);

      const fileName = getRideFileName(detail.session, fileFormat);
      await fileTransfer.writeFile(
        fileName,
        fileFormat === 'fit' ? encodeFitActivity(detail) : formatRideCsv(detail),
      );
      await fileTransfer.shareFile(fileName, FILE_TYPES[fileFormat]);
    },

    async exportHistory(): Promise<void> {
      const sessions = await exportRepository.getFinishedSessions();
      if (sessions.length === 0) throw new TransferRefusedError('noRides', 'no session is finished');

      const fileName = getHistoryFileName(clock.getWallClockMs());
      await fileTransfer.writeFile(fileName, formatHistoryCsv(sessions));
      await fileTransfer.shareFile(fileName, FILE_TYPES.csv);
    },
  };
}
