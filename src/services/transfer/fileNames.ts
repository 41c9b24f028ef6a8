import { format } from 'date-fns/format';

import type { Session } from '@/src/domain/session';
import { getRideTitle } from '@/src/utils/labels';

import type { FileType } from './fileTransfer';

export const FILE_TYPES = {
  fit: { mimeType: 'application/octet-stream', uti: 'public.data' },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  backup: { mimeType: 'application/octet-stream', uti: 'public.data' },
} satisfies Record<string, FileType>;

export type RideFileFormat = 'fit' | 'csv';

/** Such as `squall-2027-01-10-0730-tabata-20-10.fit`. Only ASCII letters and digits of the title are kept. */
export function getRideFileName(session: Session, fileFormat: RideFileFormat): string {
  const title = getRideTitle(session).toLowerCase();
  const words =
    title
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .match(/[a-z0-9]+/g) ?? [];
  return `${['squall', format(session.startedAt, 'yyyy-MM-dd-HHmm'), ...words].join('-')}.${fileFormat}`;
}

export function getHistoryFileName(nowMs: number): string {
  return `squall-history-${format(nowMs, 'yyyy-MM-dd')}.csv`;
}

export function getBackupFileName(nowMs: number): string {
  return `squall-backup-${format(nowMs, 'yyyy-MM-dd')}.squall`;
}
