import { createSqliteDatabase } from '@/src/platform/sqliteDatabase';
import type { PlatformServices } from '@/src/services/platformServices';

import { createBrowserFileTransfer } from './browserFileTransfer';
import { MemoryFiles } from './memoryFiles';
import { createMemorySnapshotStorage } from './memorySnapshotStorage';

export function createBrowserStorage(): Pick<PlatformServices, 'database' | 'fileTransfer'> {
  const files = new MemoryFiles();
  const database = createSqliteDatabase();
  return {
    database: { ...database, ...createMemorySnapshotStorage(database.getHandle, files) },
    fileTransfer: createBrowserFileTransfer(files),
  };
}
