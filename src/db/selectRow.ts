import type { SqlConnection, SqlValue } from './database';

/** For a query that always has a result, such as one of aggregates. */
export async function selectRow<Row>(
  connection: SqlConnection,
  sql: string,
  params?: readonly SqlValue[],
): Promise<Row> {
  const [row] = await connection.selectRows<Row>(sql, params);
  if (row === undefined) throw new Error(`query returned no row: ${sql}`);
  return row;
}
