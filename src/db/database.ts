export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, params?: readonly SqlValue[]): Promise<{ changeCount: number; lastInsertRowId: number }>;
  selectRows<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

/** `main` is the app's database, and `snapshot` is the file given to `attachSnapshot`. */
export type SchemaName = 'main' | 'snapshot';

/** A snapshot is a standalone database file. None of these methods can run inside a transaction. */
export interface SnapshotStorage {
  /** Writes the live rows of `schemaName`, and no deleted ones, to a new file at `filePath`. */
  exportSnapshot(schemaName: SchemaName, filePath: string): Promise<void>;
  /** Makes the file available to SQL as the schema `snapshot`. */
  attachSnapshot(filePath: string): Promise<void>;
  detachSnapshot(): Promise<void>;
}

/** One SQLite connection. Only the query queue calls it. */
export interface DatabaseAdapter extends SqlConnection, SnapshotStorage {
  /** Opens the connection. Does nothing when it is already open. */
  open(): Promise<void>;
}
