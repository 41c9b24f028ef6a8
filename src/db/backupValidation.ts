import { TransferRefusedError } from '@/src/domain/transfer';

import { FILE_CONDITIONS, ROW_CONDITIONS } from './backupRowConditions';
import type { SchemaName, SqlConnection } from './database';
import { selectRow } from './selectRow';

async function getSchemaSql(connection: SqlConnection, schemaName: SchemaName): Promise<string> {
  return JSON.stringify(
    await connection.selectRows(`SELECT type, name, sql FROM ${schemaName}.sqlite_schema ORDER BY name`),
  );
}

/** Runs before any table is read, so that no view, trigger or expression from the file is ever evaluated. */
async function validateSchema(connection: SqlConnection): Promise<void> {
  if ((await getSchemaSql(connection, 'snapshot')) !== (await getSchemaSql(connection, 'main'))) {
    throw new TransferRefusedError('alteredSchema', 'snapshot.sqlite_schema differs from main.sqlite_schema');
  }
}

/** Covers the page structure, the indexes, and each column's type and NOT NULL constraint. */
async function validateIntegrity(connection: SqlConnection): Promise<void> {
  const { integrity_check: result } = await selectRow<{ integrity_check: string }>(
    connection,
    'PRAGMA snapshot.integrity_check(1)',
  );
  if (result !== 'ok') throw new TransferRefusedError('corruptFile', `integrity_check returned: ${result}`);
}

async function validateConditions(connection: SqlConnection, source: string, conditions: readonly string[]) {
  const isValidSql = conditions.map((condition) => `(${condition})`).join(' AND ');
  const invalidRows = await connection.selectRows(
    `SELECT 1 FROM ${source} WHERE (${isValidSql}) IS NOT TRUE LIMIT 1`,
  );
  if (invalidRows.length > 0) {
    throw new TransferRefusedError('invalidRows', `a row of ${source} does not satisfy ${isValidSql}`);
  }
}

/** Rejects with `TransferRefusedError` unless the attached snapshot is one that this app could have written. */
export async function validateSnapshot(connection: SqlConnection): Promise<void> {
  await validateSchema(connection);
  await validateIntegrity(connection);
  for (const [table, conditions] of Object.entries(ROW_CONDITIONS)) {
    await validateConditions(connection, `snapshot.${table} AS row`, conditions);
  }
  await validateConditions(connection, '(SELECT 1)', FILE_CONDITIONS);
}
