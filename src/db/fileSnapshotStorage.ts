import type { SnapshotStorage, SqlConnection } from './database';

/** Snapshots on a file system that SQLite can address. SQLite streams the pages, so memory use is constant. */
export function createFileSnapshotStorage(connection: SqlConnection): SnapshotStorage {
  return {
    async exportSnapshot(schemaName, filePath) {
      await connection.run(`VACUUM ${schemaName} INTO ?`, [filePath]);
    },
    async attachSnapshot(filePath) {
      await connection.run('ATTACH DATABASE ? AS snapshot', [filePath]);
    },
    detachSnapshot: () => connection.execute('DETACH DATABASE snapshot'),
  };
}
