import { readFileSync } from 'node:fs';

import { DEFAULT_SETTINGS } from '@/src/domain/settings';
import { buildStructure } from '@/test/support/buildRecording';
import { createTransferFixture, disposeTransferFixtures } from '@/test/support/transferFixture';

let phone;

beforeEach(async () => {
  phone = await createTransferFixture({ isOnDisk: true });
  await phone.saveRide({ id: 'secret-ride', structure: buildStructure(), segments: [{ durationSec: 900 }] });
  await phone.saveWorkout('workout', 'secret workout');
  await phone.database.run("INSERT INTO devices VALUES ('secret-device', 'bike', 'ECHO_BIKE_1', 0)");
  await phone.settings.update({ maxHr: 170 });
});

afterEach(disposeTransferFixtures);

const readDatabaseFiles = () =>
  ['', '-wal'].map((suffix) => readFileSync(phone.database.filePath + suffix, 'latin1'));

it('leaves the rows of a fresh install', async () => {
  await phone.transfer.backUp();

  await phone.transfer.deleteAllData();

  expect(await phone.selectRows()).toEqual(await (await createTransferFixture()).selectRows());
});

it('leaves no trace in the database file or its write-ahead log', async () => {
  await phone.database.execute('PRAGMA wal_checkpoint');
  expect(readDatabaseFiles()).toEqual([expect.stringContaining('secret'), expect.stringContaining('secret')]);

  await phone.transfer.deleteAllData();

  expect(readDatabaseFiles().join()).not.toContain('secret');
});

it('removes the temporary files', async () => {
  await phone.transfer.backUp();
  await phone.transfer.shareRide('secret-ride', 'fit');

  await phone.transfer.deleteAllData();

  expect(phone.fileTransfer.listFileNames()).toEqual([]);
});

it('resets the state that is held in memory', async () => {
  await phone.transfer.deleteAllData();

  expect(phone.settings.store.getState()).toEqual(DEFAULT_SETTINGS);
  expect(phone.emittedTopics).toEqual(['sessions', 'healthSync', 'workouts', 'backupStatus']);
});

it('leaves foreign keys enforced', async () => {
  await phone.transfer.deleteAllData();

  expect(await phone.database.selectRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

it('deletes no row when one table cannot be emptied', async () => {
  const rowsBefore = await phone.selectRows();
  await phone.database.execute(
    "CREATE TEMP TRIGGER fail AFTER DELETE ON main.samples BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END",
  );

  await expect(phone.transfer.deleteAllData()).rejects.toThrow('disk I/O error');

  expect(await phone.selectRows()).toEqual(rowsBefore);
});

it('is refused during a ride', async () => {
  phone.ride.isInProgress = true;

  await expect(phone.transfer.deleteAllData()).rejects.toMatchObject({ reason: 'rideInProgress' });

  expect(await phone.sessionRepository.getSession('secret-ride')).not.toBeNull();
});
