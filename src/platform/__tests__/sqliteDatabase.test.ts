import { openDatabaseAsync } from 'expo-sqlite';

import { NodeDatabase } from '@/dev/NodeDatabase';
import { NodeFileTransfer } from '@/dev/NodeFileTransfer';

import { createSqliteDatabase } from '../sqliteDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** The part of expo-sqlite's `SQLiteDatabase` that the adapter calls, over real SQLite. */
async function openHandleDouble() {
  const database = new NodeDatabase();
  await database.open();
  return {
    execAsync: (sql) => database.execute(sql),
    getAllAsync: (sql, params) => database.selectRows(sql, params),
    async runAsync(sql, params) {
      const { changeCount, lastInsertRowId } = await database.run(sql, params);
      return { changes: changeCount, lastInsertRowId };
    },
  };
}

async function openNotesDatabase() {
  const database = createSqliteDatabase();
  await database.open();
  await database.execute('CREATE TABLE notes (body TEXT)');
  return database;
}

const files = new NodeFileTransfer();

beforeEach(() => openDatabaseAsync.mockReset().mockImplementation(openHandleDouble));
afterEach(() => files.removeAllFiles());

it('opens one connection of its own, once', async () => {
  const database = createSqliteDatabase();

  await database.open();
  await database.open();

  expect(openDatabaseAsync.mock.calls).toEqual([['squall.db', { useNewConnection: true }]]);
});

it('rejects a query before it is open', async () => {
  await expect(createSqliteDatabase().selectRows('SELECT 1')).rejects.toThrow('is not open');
});

it('reports the changes of a statement', async () => {
  const database = await openNotesDatabase();

  const result = await database.run('INSERT INTO notes VALUES (?), (?)', ['first', 'second']);

  expect(result).toEqual({ changeCount: 2, lastInsertRowId: 2 });
});

it('attaches a snapshot that it exported to a path with a quote', async () => {
  const database = await openNotesDatabase();
  await database.run('INSERT INTO notes VALUES (?)', ['kept']);
  const filePath = await files.resolvePath("rider's backup.db");

  await database.exportSnapshot('main', filePath);
  await database.attachSnapshot(filePath);

  expect(await database.selectRows('SELECT body FROM snapshot.notes')).toEqual([{ body: 'kept' }]);
  await database.detachSnapshot();
});
