export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, params?: readonly SqlValue[]): Promise<{ changeCount: number; lastInsertRowId: number }>;
  selectRows<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection. Only the query queue calls it. */
export interface DatabaseAdapter extends SqlConnection {
  /** Opens the connection. Does nothing when it is already open. */
  open(): Promise<void>;
}
