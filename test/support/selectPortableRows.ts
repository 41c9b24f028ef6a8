import type { SqlConnection } from '@/src/db/database';

type Row = Record<string, unknown>;

/** Every row of every table, in a fixed order, with each ride's UUID in place of its integer key. */
export async function selectPortableRows(connection: SqlConnection): Promise<Record<string, string[]>> {
  const sessions = await connection.selectRows<Row>('SELECT key, id FROM sessions');
  const idByKey = new Map(sessions.map(({ key, id }) => [key, id]));
  const replaceKeys = (column: string, value: unknown) =>
    column === 'key' || column === 'session_key' ? idByKey.get(value) : value;

  const tables = await connection.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable: Record<string, string[]> = {};
  for (const { name } of tables) {
    const rows = await connection.selectRows<Row>(`SELECT * FROM ${name}`);
    rowsByTable[name] = rows.map((row) => JSON.stringify(row, replaceKeys)).sort();
  }
  return rowsByTable;
}
