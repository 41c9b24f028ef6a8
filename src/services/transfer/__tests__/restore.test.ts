import { statSync } from 'node:fs';

import { APPLICATION_ID } from '@/src/db/migrations';
import { SCHEMA_V1 } from '@/src/db/schemaV1';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';
import { buildStructure, RIDE_START_MS } from '@/test/support/buildRecording';
import {
  createTransferFixture,
  DAY_MS,
  disposeTransferFixtures,
  editBackup,
} from '@/test/support/transferFixture';

let oldPhone;
let phone;

beforeEach(async () => {
  oldPhone = await createTransferFixture();
  await oldPhone.saveRide({ id: 'free', startedAt: RIDE_START_MS - DAY_MS });
  await oldPhone.saveRide({
    id: 'intervals',
    structure: buildStructure(),
    segments: [{ durationSec: 90, watts: 300 }],
    pauses: [{ atSec: 40, durationMs: 5000 }],
  });
  await oldPhone.saveWorkout('workout');
  await oldPhone.settings.update({ units: 'imperial' });
  phone = await createTransferFixture();
});

afterEach(disposeTransferFixtures);

describe('pickBackup', () => {
  it('previews what the file holds and what is new', async () => {
    await phone.saveRide({ id: 'free' });

    const preview = await phone.pickBackup(await oldPhone.createBackup());

    expect(preview).toEqual({
      createdAt: oldPhone.clock.getWallClockMs(),
      rideCount: 2,
      newRideCount: 1,
      firstRideAt: RIDE_START_MS - DAY_MS,
      lastRideAt: RIDE_START_MS,
      workoutCount: 1,
      newWorkoutCount: 1,
    });
  });

  it('accepts a backup whatever its name', async () => {
    await oldPhone.fileTransfer.writeFile('holiday (1) 100%.jpg', await oldPhone.createBackup());

    const preview = await phone.pickBackup(await oldPhone.fileTransfer.resolvePath('holiday (1) 100%.jpg'));

    expect(preview.rideCount).toBe(2);
  });

  it('accepts a backup of schema version 1', async () => {
    const backup = await editBackup(
      new Uint8Array(),
      `${SCHEMA_V1}; PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = 1;
       INSERT INTO backup_status VALUES (1, 1000, NULL)`,
    );

    expect(await phone.pickBackup(backup)).toMatchObject({
      createdAt: 1000,
      rideCount: 0,
      firstRideAt: null,
    });
  });

  it('resolves to null when the rider cancels the picker', async () => {
    expect(await phone.pickBackup(null)).toBeNull();
  });

  it('changes nothing and keeps no file when the preview is cancelled', async () => {
    const rowsBefore = await phone.selectRows();
    await phone.pickBackup(await oldPhone.createBackup());

    await phone.transfer.cancelRestore();

    expect(await phone.selectRows()).toEqual(rowsBefore);
    expect(phone.fileTransfer.listFileNames()).toEqual([]);
  });
});

describe('restoreBackup', () => {
  it('adds rides whose integer keys are taken by other rides', async () => {
    await phone.saveRide({ id: 'local-1' });
    await phone.saveRide({ id: 'local-2' });
    const localRide = await phone.sessionRepository.getSessionDetail('local-2');

    await phone.restoreFile(await oldPhone.createBackup());

    expect(await phone.sessionRepository.getSessionDetail('local-2')).toEqual(localRide);
    expect(await phone.sessionRepository.getSessionDetail('intervals')).toEqual(
      await oldPhone.sessionRepository.getSessionDetail('intervals'),
    );
  });

  it('leaves a ride that is already on the phone as it is', async () => {
    await phone.saveRide({ id: 'intervals' });
    const localRide = await phone.sessionRepository.getSessionDetail('intervals');

    const result = await phone.restoreFile(await oldPhone.createBackup());

    expect(result).toEqual({ addedRideCount: 1, addedWorkoutCount: 1 });
    expect(await phone.sessionRepository.getSessionDetail('intervals')).toEqual(localRide);
  });

  it('leaves a workout that is already on the phone as it is', async () => {
    await phone.saveWorkout('workout', 'Renamed');

    await phone.restoreFile(await oldPhone.createBackup());

    expect(await phone.database.selectRows('SELECT name FROM workouts')).toEqual([{ name: 'Renamed' }]);
  });

  it('changes nothing the second time', async () => {
    const backup = await oldPhone.createBackup();
    await phone.restoreFile(backup);
    const rowsBefore = await phone.selectRows();

    const result = await phone.restoreFile(backup);

    expect(result).toEqual({ addedRideCount: 0, addedWorkoutCount: 0 });
    expect(await phone.selectRows()).toEqual(rowsBefore);
  });

  it.each(['sessions', 'samples', 'bests', 'workouts', 'settings'])(
    'changes nothing when writing %s fails',
    async (table) => {
      await phone.saveRide({ id: 'local' });
      await phone.settings.update({ maxHr: 170 });
      const rowsBefore = await phone.selectRows();
      await phone.pickBackup(await oldPhone.createBackup());
      await phone.database.execute(
        `CREATE TEMP TRIGGER fail AFTER INSERT ON main.${table} BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
      );

      await expect(phone.transfer.restoreBackup({ shouldReplaceSettings: true })).rejects.toThrow(
        'disk is full',
      );

      expect(await phone.selectRows()).toEqual(rowsBefore);
    },
  );

  it('keeps the settings by default', async () => {
    await phone.restoreFile(await oldPhone.createBackup());

    await phone.settings.load();
    expect(phone.settings.store.getState()).toEqual(DEFAULT_SETTINGS);
  });

  it('replaces and publishes the settings when asked to', async () => {
    await phone.settings.update({ maxHr: 170 });

    await phone.restoreFile(await oldPhone.createBackup(), { shouldReplaceSettings: true });

    expect(phone.settings.store.getState()).toEqual({ ...DEFAULT_SETTINGS, units: 'imperial' });
  });

  it.each([
    ['pending', 'off'],
    ['failed', 'off'],
    ['saved', 'saved'],
  ])('restores the health sync state %s as %s', async (storedState, expectedState) => {
    await oldPhone.database.run('UPDATE sessions SET health_sync_state = ?', [storedState]);

    await phone.restoreFile(await oldPhone.createBackup());

    expect(await phone.sessionRepository.getSession('free')).toMatchObject({
      healthSyncState: expectedState,
    });
  });

  it('leaves a local ride pending for the health store', async () => {
    await phone.saveRide({ id: 'local' });
    await phone.database.run("UPDATE sessions SET health_sync_state = 'pending'");

    await phone.restoreFile(await oldPhone.createBackup());

    expect(await phone.sessionRepository.getSession('local')).toMatchObject({ healthSyncState: 'pending' });
  });

  it('counts the file as the last backup when it holds every ride', async () => {
    await phone.restoreFile(await oldPhone.createBackup());

    expect(await phone.transfer.getBackupStatus()).toMatchObject({
      lastBackupAt: oldPhone.clock.getWallClockMs(),
    });
  });

  it('keeps the time of a later backup', async () => {
    await phone.clock.advance(DAY_MS);
    await phone.createBackup();

    await phone.restoreFile(await oldPhone.createBackup());

    expect(await phone.transfer.getBackupStatus()).toMatchObject({
      lastBackupAt: phone.clock.getWallClockMs(),
    });
  });

  it('does not count the file as a backup of rides that it lacks', async () => {
    await phone.saveRide({ id: 'local' });

    await phone.restoreFile(await oldPhone.createBackup());

    expect(await phone.transfer.getBackupStatus()).toMatchObject({ lastBackupAt: null });
  });

  it('announces the new rides and workouts', async () => {
    await phone.restoreFile(await oldPhone.createBackup());

    expect(phone.emittedTopics).toEqual(['sessions', 'workouts', 'backupStatus']);
  });

  it('removes its copy of the file', async () => {
    await phone.restoreFile(await oldPhone.createBackup());

    expect(phone.fileTransfer.listFileNames()).toEqual([]);
  });

  it('leaves no second copy of the rides in the write-ahead log', async () => {
    const diskPhone = await createTransferFixture({ isOnDisk: true });

    await diskPhone.restoreFile(await oldPhone.createBackup());

    expect(statSync(`${diskPhone.database.filePath}-wal`).size).toBe(0);
  });

  it('is refused during a ride', async () => {
    await phone.pickBackup(await oldPhone.createBackup());
    phone.ride.isInProgress = true;

    const restore = phone.transfer.restoreBackup({ shouldReplaceSettings: false });

    await expect(restore).rejects.toMatchObject({ reason: 'rideInProgress' });
  });
});
