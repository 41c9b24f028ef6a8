import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { NodeDatabase } from '@/dev/NodeDatabase';
import { openTestDatabase } from '@/test/support/openTestDatabase';

import { APPLICATION_ID, NewerSchemaError, openDatabase, SCHEMA_VERSION } from '../migrations';
import { createQueryQueue } from '../queryQueue';

let directory: string;
let filePath: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'squall-'));
  filePath = join(directory, 'squall.db');
});

afterEach(() => rmSync(directory, { recursive: true }));

async function createDatabaseFile(sql: string) {
  const database = new NodeDatabase(filePath);
  await database.open();
  await database.execute(sql);
  database.close();
  return database;
}

describe('openDatabase', () => {
  it('marks a new database with the schema version and the application id', async () => {
    const { database } = await openTestDatabase();

    expect(await database.selectRows('SELECT * FROM pragma_user_version, pragma_application_id')).toEqual([
      { user_version: SCHEMA_VERSION, application_id: APPLICATION_ID },
    ]);
  });

  it('enforces foreign keys', async () => {
    const { database } = await openTestDatabase();

    await expect(database.run('INSERT INTO samples (session_key, t_sec) VALUES (1, 0)')).rejects.toThrow(
      'FOREIGN KEY',
    );
  });

  it('keeps the rows of a current database', async () => {
    const { database, queue } = await openTestDatabase(filePath);
    await database.run('INSERT INTO backup_status (singleton, last_backup_at) VALUES (1, 5)');
    database.close();

    await openDatabase(queue);

    expect(await database.selectRows('SELECT last_backup_at FROM backup_status')).toEqual([
      { last_backup_at: 5 },
    ]);
    database.close();
  });

  it('refuses a newer version and leaves its file untouched', async () => {
    const database = await createDatabaseFile(
      `CREATE TABLE future (id); PRAGMA user_version = ${SCHEMA_VERSION + 1}`,
    );
    const originalBytes = readFileSync(filePath);

    await expect(openDatabase(createQueryQueue(database))).rejects.toThrow(NewerSchemaError);

    database.close();
    expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
  });

  it('rolls back a migration that fails part-way', async () => {
    const database = await createDatabaseFile('CREATE TABLE bests (id)');

    await expect(openDatabase(createQueryQueue(database))).rejects.toThrow('already exists');

    expect(await database.selectRows('SELECT name FROM sqlite_schema')).toEqual([{ name: 'bests' }]);
    database.close();
  });
});
