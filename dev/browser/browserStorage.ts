import { createSqliteDatabase } from '@/src/platform/sqliteDatabase';
import type { PlatformServices } from '@/src/services/platformServices';

import { createBrowserFileTransfer } from './browserFileTransfer';
import { MemoryFiles } from './memoryFiles';
import { createMemorySnapshotStorage } from './memorySnapshotStorage';

/**
 * The browser build has no WAL, so by default it would create, flush and delete a journal for every write.
 * With these settings it still survives a reload in the middle of a write, but not a power failure.
 */
const BROWSER_PRAGMAS = 'PRAGMA synchronous = OFF; PRAGMA journal_mode = TRUNCATE';

export function createBrowserStorage(): Pick<PlatformServices, 'database' | 'fileTransfer'> {
  const files = new MemoryFiles();
  const database = createSqliteDatabase();
  return {
    database: {
      ...database,
      ...createMemorySnapshotStorage(database.getHandle, files),
      async open() {
        await database.open();
        await database.execute(BROWSER_PRAGMAS);
      },
    },
    fileTransfer: createBrowserFileTransfer(files),
  };
}
