import { Database } from 'node-sqlite3-wasm';

import type { DatabaseAdapter, SqlValue } from '@/src/db/database';
import { createFileSnapshotStorage } from '@/src/db/fileSnapshotStorage';

/** Real SQLite under Node, configured to start as an expo-sqlite connection does. */
export class NodeDatabase implements DatabaseAdapter {
  /** While set, every write rejects with this error, as on a full disk. */
  writeError: Error | null = null;
  private connection: Database | null = null;
  private readonly snapshotStorage = createFileSnapshotStorage(this);

  exportSnapshot = this.snapshotStorage.exportSnapshot;
  attachSnapshot = this.snapshotStorage.attachSnapshot;
  detachSnapshot = this.snapshotStorage.detachSnapshot;

  constructor(readonly filePath = ':memory:') {}

  async open(): Promise<void> {
    if (this.connection) return;
    this.connection = new Database(this.filePath);
    // node-sqlite3-wasm enables foreign keys by default, and accepts WAL only with exclusive locking.
    this.connection.exec('PRAGMA foreign_keys = OFF; PRAGMA locking_mode = EXCLUSIVE');
  }

  /** Rolls back an open transaction, as the end of the process does. */
  close(): void {
    this.connection?.close();
    this.connection = null;
  }

  async execute(sql: string): Promise<void> {
    this.getConnection().exec(sql);
  }

  async run(sql: string, params: readonly SqlValue[] = []) {
    if (this.writeError) throw this.writeError;
    const { changes, lastInsertRowid } = this.getConnection().run(sql, [...params]);
    return { changeCount: changes, lastInsertRowId: Number(lastInsertRowid) };
  }

  async selectRows<Row>(sql: string, params: readonly SqlValue[] = []): Promise<Row[]> {
    return this.getConnection().all(sql, [...params]) as Row[];
  }

  private getConnection(): Database {
    if (!this.connection) throw new Error(`database ${this.filePath} is not open`);
    return this.connection;
  }
}
