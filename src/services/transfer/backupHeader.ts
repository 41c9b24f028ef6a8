import { APPLICATION_ID, SCHEMA_VERSION } from '@/src/db/migrations';
import { TransferRefusedError } from '@/src/domain/transfer';

import type { FileStart } from './fileTransfer';

export const MAX_BACKUP_SIZE_BYTES = 2_000_000_000;

/** https://www.sqlite.org/fileformat.html#the_database_header */
export const HEADER_SIZE_BYTES = 100;
const SQLITE_SIGNATURE = 'SQLite format 3\0';
const PAGE_SIZE_OFFSET = 16;
const PAGE_COUNT_OFFSET = 28;
const USER_VERSION_OFFSET = 60;
const APPLICATION_ID_OFFSET = 68;

const ZIP_SIGNATURE = 'PK\x03\x04';

export function checkBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new TransferRefusedError(
      'fileTooLarge',
      `sizeBytes must be at most ${MAX_BACKUP_SIZE_BYTES}, received ${sizeBytes}`,
    );
  }
}

function checkMinimumSize(sizeBytes: number, expectedSizeBytes: number): void {
  if (sizeBytes < expectedSizeBytes) {
    throw new TransferRefusedError(
      'truncatedFile',
      `sizeBytes must be at least ${expectedSizeBytes}, received ${sizeBytes}`,
    );
  }
}

/** Refuses a file by its size and its first `HEADER_SIZE_BYTES` bytes, before SQLite opens it. */
export function checkBackupHeader({ sizeBytes, bytes }: FileStart): void {
  if (sizeBytes === 0) throw new TransferRefusedError('emptyFile', 'sizeBytes is 0');
  checkBackupSize(sizeBytes);

  const signature = String.fromCharCode(...bytes.subarray(0, SQLITE_SIGNATURE.length));
  if (signature.startsWith(ZIP_SIGNATURE)) {
    throw new TransferRefusedError('zipArchive', 'file starts with the ZIP signature');
  }
  if (!SQLITE_SIGNATURE.startsWith(signature)) {
    throw new TransferRefusedError('foreignFile', 'file does not start with the SQLite signature');
  }
  checkMinimumSize(sizeBytes, HEADER_SIZE_BYTES);

  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const applicationId = header.getUint32(APPLICATION_ID_OFFSET);
  if (applicationId !== APPLICATION_ID) {
    throw new TransferRefusedError(
      'foreignFile',
      `application_id must be ${APPLICATION_ID}, received ${applicationId}`,
    );
  }
  const version = header.getUint32(USER_VERSION_OFFSET);
  if (version > SCHEMA_VERSION) {
    throw new TransferRefusedError(
      'newerVersion',
      `user_version must be at most ${SCHEMA_VERSION}, received ${version}`,
    );
  }
  checkMinimumSize(sizeBytes, header.getUint16(PAGE_SIZE_OFFSET) * header.getUint32(PAGE_COUNT_OFFSET));
}
