import type { SqlConnection, SqlValue } from './database';

/** SQLite binds at most 32,766 parameters to a statement. */
const MAX_PARAMETER_COUNT = 8000;

/**
 * Inserts `rows` with multi-row statements, and replaces a stored row that has the same primary key.
 * The rows' keys are the column names. `table` and those keys are constants, never user input.
 */
export async function insertRows<Row extends Record<keyof Row, SqlValue>>(
  connection: SqlConnection,
  table: string,
  rows: readonly Row[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.keys(firstRow) as (keyof Row & string)[];
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let offset = 0; offset < rows.length; offset += batchSize) {
    const batch = rows.slice(offset, offset + batchSize);
    await connection.run(
      `INSERT OR REPLACE INTO ${table} (${columns.join(',')}) VALUES ${batch.map(() => rowPlaceholders).join(',')}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}
