import type { SqlConnection, SqlValue } from './database';
import { selectRow } from './selectRow';

/** The SQL expression of each field of `Row`. */
export type ColumnExpressions<Row> = Record<keyof Row & string, string>;

/**
 * For thousands of rows. They leave SQLite as one JSON text, because the driver's cost per value exceeds that of
 * the query itself. `source` is what follows FROM. The order is unspecified, and a REAL keeps 15 digits.
 */
export async function selectManyRows<Row>(
  connection: SqlConnection,
  columns: ColumnExpressions<Row>,
  source: string,
  params?: readonly SqlValue[],
): Promise<Row[]> {
  const { json } = await selectRow<{ json: string }>(
    connection,
    `SELECT json_group_array(json_array(${Object.values(columns).join(', ')})) AS json FROM ${source}`,
    params,
  );
  const fields = Object.keys(columns);
  return (JSON.parse(json) as unknown[][]).map((values) => {
    const row: Record<string, unknown> = {};
    fields.forEach((field, index) => (row[field] = values[index]));
    return row as Row;
  });
}
