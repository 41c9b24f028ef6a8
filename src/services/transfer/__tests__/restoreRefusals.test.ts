import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { SCHEMA_VERSION } from '@/src/db/migrations';
import { PRESET_WORKOUTS } from '@/src/domain/presets';
import { buildStructure } from '@/test/support/buildRecording';
import { createTransferFixture, disposeTransferFixtures, editBackup } from '@/test/support/transferFixture';

import { MAX_BACKUP_SIZE_BYTES } from '../backupHeader';

let backup;
let oldPhone;
let phone;

beforeAll(async () => {
  oldPhone = await createTransferFixture();
  await oldPhone.saveRide({
    id: 'ride',
    structure: buildStructure(),
    segments: [{ durationSec: 90, hr: 140 }],
    pauses: [{ atSec: 40, durationMs: 5000 }],
  });
  await oldPhone.saveWorkout('workout');
  await oldPhone.settings.update({ units: 'imperial' });
  backup = await oldPhone.createBackup();
});

beforeEach(async () => {
  phone = await createTransferFixture();
  await phone.saveRide({ id: 'local' });
});

afterAll(disposeTransferFixtures);

async function expectRefusal(file, reason) {
  const rowsBefore = await phone.selectRows();

  await expect(phone.pickBackup(file)).rejects.toMatchObject({ reason });

  expect(await phone.selectRows()).toEqual(rowsBefore);
  expect(phone.fileTransfer.listFileNames()).toEqual([]);
}

it('refuses an empty file', () => expectRefusal(new Uint8Array(), 'emptyFile'));

it.each([1, 15, 99, 100, 4096, -4096, -1])('refuses a backup cut at byte %i', (endIndex) =>
  expectRefusal(backup.subarray(0, endIndex), 'truncatedFile'),
);

it('refuses a ZIP archive', () =>
  expectRefusal(Buffer.concat([Buffer.from('PK\x03\x04'), backup]), 'zipArchive'));

it('refuses a gzip file', () => expectRefusal(gzipSync(backup), 'foreignFile'));

it.each(['fit', 'csv'])('refuses a ride shared as %s', async (fileFormat) => {
  await oldPhone.transfer.shareRide('ride', fileFormat);

  await expectRefusal(oldPhone.readSharedFile(), 'foreignFile');
});

it("refuses another app's database", async () => {
  await expectRefusal(await editBackup(new Uint8Array(), 'CREATE TABLE notes (body TEXT)'), 'foreignFile');
});

it('refuses a backup of a newer version', async () => {
  await expectRefusal(
    await editBackup(backup, `PRAGMA user_version = ${SCHEMA_VERSION + 1}`),
    'newerVersion',
  );
});

it('refuses a file over the size limit without copying it', async () => {
  const pickedFile = { sizeBytes: MAX_BACKUP_SIZE_BYTES + 1, copyTo: jest.fn(), release: jest.fn() };
  phone.fileTransfer.pickFile = async () => pickedFile;

  await expectRefusal(null, 'fileTooLarge');

  expect(pickedFile.copyTo).not.toHaveBeenCalled();
  expect(pickedFile.release).toHaveBeenCalled();
});

it('refuses a file that proves to be over the size limit once it is copied', async () => {
  phone.fileTransfer.readFileStart = async () => ({ sizeBytes: MAX_BACKUP_SIZE_BYTES + 1, bytes: backup });

  await expectRefusal(backup, 'fileTooLarge');
});

it('accepts a file of exactly the size limit', async () => {
  phone.fileTransfer.readFileStart = async () => ({ sizeBytes: MAX_BACKUP_SIZE_BYTES, bytes: backup });

  expect(await phone.pickBackup(backup)).toMatchObject({ rideCount: 1 });
});

it('refuses a backup whose schema page is overwritten', () =>
  expectRefusal(Buffer.from(backup).fill(0xff, 100, 400), 'corruptFile'));

it('refuses a backup whose second half was never downloaded', () =>
  expectRefusal(Buffer.from(backup).fill(0, backup.length / 2), 'corruptFile'));

it.each([
  'CREATE TABLE extra (value TEXT)',
  'DROP TABLE pauses',
  'ALTER TABLE samples ADD COLUMN speed REAL',
  'ALTER TABLE bests RENAME TO stored; CREATE VIEW bests AS SELECT * FROM stored',
  'CREATE TRIGGER erase AFTER INSERT ON sessions BEGIN DELETE FROM samples; END',
])('refuses the altered schema: %s', async (sql) =>
  expectRefusal(await editBackup(backup, sql), 'alteredSchema'),
);

it.each([
  "UPDATE sessions SET state = 'active'",
  "UPDATE sessions SET mode = 'rowing'",
  "UPDATE sessions SET id = ''",
  'UPDATE sessions SET ended_at = NULL',
  'UPDATE sessions SET rounds = NULL',
  'UPDATE sessions SET started_at = -1',
  'UPDATE sessions SET distance_m = 9e999',
  'UPDATE sessions SET calories = 9223372036854775807',
  'DELETE FROM sessions',
  'DELETE FROM samples WHERE t_sec = 10',
  'UPDATE samples SET t_sec = 500 WHERE t_sec = 10',
  'INSERT INTO samples (session_key, t_sec) VALUES (99, 0)',
  'UPDATE samples SET watts = 3001 WHERE t_sec = 10',
  'UPDATE samples SET hr = 0 WHERE t_sec = 10',
  'UPDATE intervals SET duration_sec = 500',
  "UPDATE intervals SET kind = 'sprint'",
  'UPDATE pauses SET duration_ms = -1',
  'UPDATE bests SET session_key = 99',
  'UPDATE workouts SET rounds = 0',
  "UPDATE workouts SET name = ''",
  `UPDATE workouts SET id = '${PRESET_WORKOUTS[0].id}'`,
  'UPDATE settings SET max_hr = 231',
  'UPDATE settings SET zone2_upper_pct = zone1_upper_pct',
  'UPDATE settings SET zone2_low_bpm = 120',
  "INSERT INTO devices VALUES ('AA', 'bike', 'ECHO_BIKE_1', 0)",
  'DELETE FROM backup_status',
])('refuses the invalid rows: %s', async (sql) =>
  expectRefusal(await editBackup(backup, sql), 'invalidRows'),
);

it('either names a refusal or restores readable rides, whichever byte is damaged', () => {
  const usedOffsets = [...backup.keys()].filter((offset) => backup[offset] !== 0);
  const offsets = fc.oneof(
    fc.nat(99),
    fc.nat(usedOffsets.length - 1).map((index) => usedOffsets[index]),
  );
  return fc.assert(
    fc.asyncProperty(offsets, fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
      const damagedBackup = Buffer.from(backup);
      damagedBackup[offset] ^= mask;
      await phone.transfer.deleteAllData();

      const outcome = await phone.restoreFile(damagedBackup).then(
        () => phone.transfer.exportHistory().then(() => 'restored'),
        (error) => (error.reason ? 'refused' : error.message),
      );

      expect(outcome).toMatch(/^(restored|refused)$/);
    }),
  );
});

it('restores a valid backup after a refusal', async () => {
  await expectRefusal(await editBackup(backup, 'DROP TABLE pauses'), 'alteredSchema');

  expect(await phone.restoreFile(backup)).toEqual({ addedRideCount: 1, addedWorkoutCount: 1 });
});
