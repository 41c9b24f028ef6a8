import { createDeviceRepository } from '@/src/db/deviceRepository';
import { buildStructure } from '@/test/support/buildRecording';
import { createTransferFixture, disposeTransferFixtures } from '@/test/support/transferFixture';

afterEach(disposeTransferFixtures);

async function saveRides(phone, rideCount) {
  for (let index = 0; index < rideCount; index += 1) {
    await phone.clock.advance(60_000);
    const startedAt = phone.clock.getWallClockMs();
    await phone.saveRide({ id: `ride-${startedAt}`, startedAt });
  }
}

describe('the backup file', () => {
  it('holds no byte of a remembered device', async () => {
    const phone = await createTransferFixture();
    const device = { id: 'AA:BB:CC', kind: 'bike', name: 'ECHO_BIKE_012345', lastConnectedAt: 0 };
    await createDeviceRepository(phone.queue).saveDevice(device);

    const backup = await phone.createBackup();

    expect(backup.toString('latin1')).not.toMatch(/AA:BB:CC|ECHO_BIKE/);
  });

  it.each(['active', 'paused', 'discarded'])('holds no byte of a ride that is %s', async (state) => {
    const phone = await createTransferFixture();
    await phone.saveRide({ id: 'kept-ride' });
    await phone.saveRide({ id: 'secret-ride', structure: buildStructure(), workoutName: 'secret name' });
    await phone.database.run("UPDATE sessions SET state = ? WHERE id = 'secret-ride'", [state]);
    await phone.database.run("INSERT INTO checkpoints VALUES (2, 'secret checkpoint')");

    const content = (await phone.createBackup()).toString('latin1');

    expect(content).toContain('kept-ride');
    expect(content).not.toContain('secret');
  });

  it('holds no byte of a deleted ride', async () => {
    const phone = await createTransferFixture();
    await phone.saveRide({ id: 'secret-ride' });
    await phone.sessionRepository.deleteSession('secret-ride');

    expect((await phone.createBackup()).toString('latin1')).not.toContain('secret');
  });
});

describe('backUp', () => {
  it('changes no row', async () => {
    const phone = await createTransferFixture();
    await phone.saveRide();
    await phone.database.run("UPDATE sessions SET state = 'active'");
    await phone.database.run("INSERT INTO devices VALUES ('AA', 'bike', 'ECHO_BIKE_1', 0)");
    const rowsBefore = await phone.selectRows();

    await phone.transfer.backUp();

    expect(await phone.selectRows()).toEqual(rowsBefore);
  });

  it('leaves one temporary file after two backups on one day', async () => {
    const phone = await createTransferFixture();

    await phone.transfer.backUp();
    await phone.transfer.backUp();

    expect(phone.fileTransfer.listFileNames()).toEqual([
      expect.stringMatching(/^squall-backup-[\d-]+\.squall$/),
    ]);
  });

  it('is refused during a ride', async () => {
    const phone = await createTransferFixture();
    phone.ride.isInProgress = true;

    await expect(phone.transfer.backUp()).rejects.toMatchObject({ reason: 'rideInProgress' });
  });

  it('reports its activity until the share sheet closes', async () => {
    const phone = await createTransferFixture();
    const activities = [];
    phone.transfer.store.subscribe(({ activity }) => activities.push(activity));

    await phone.transfer.backUp();

    expect(activities).toEqual(['backingUp', null]);
  });

  it('leaves no file and records no backup when the disk fills up', async () => {
    const phone = await createTransferFixture();
    const { exportSnapshot } = phone.database;
    phone.database.exportSnapshot = async (schemaName, filePath) => {
      await exportSnapshot(schemaName, filePath);
      if (schemaName === 'snapshot') throw new Error('database or disk is full');
    };

    await expect(phone.transfer.backUp()).rejects.toThrow('disk is full');

    expect(phone.fileTransfer.listFileNames()).toEqual([]);
    expect(await phone.transfer.getBackupStatus()).toMatchObject({ lastBackupAt: null });
  });
});

describe('the backup status', () => {
  it('records when a confirmed backup was made, not when it was confirmed', async () => {
    const phone = await createTransferFixture();
    const createdAt = phone.clock.getWallClockMs();
    const backup = await phone.transfer.backUp();
    await phone.clock.advance(60_000);

    await phone.transfer.confirmBackup(backup);

    expect(await phone.transfer.getBackupStatus()).toMatchObject({ lastBackupAt: createdAt });
  });

  it.each([
    [19, false],
    [20, true],
  ])('after %i rides without a backup has isReminderDue %s', async (rideCount, isReminderDue) => {
    const phone = await createTransferFixture();

    await saveRides(phone, rideCount);

    expect(await phone.transfer.getBackupStatus()).toMatchObject({
      ridesSinceBackupCount: rideCount,
      isReminderDue,
    });
  });

  it('counts only the rides since the last backup', async () => {
    const phone = await createTransferFixture();
    await saveRides(phone, 20);
    await phone.createBackup();

    await saveRides(phone, 2);

    expect(await phone.transfer.getBackupStatus()).toMatchObject({
      ridesSinceBackupCount: 2,
      isReminderDue: false,
    });
  });

  it.each([
    [19, false],
    [20, true],
  ])('%i rides after a dismissal has isReminderDue %s', async (rideCount, isReminderDue) => {
    const phone = await createTransferFixture();
    await saveRides(phone, 20);
    await phone.transfer.dismissBackupReminder();

    await saveRides(phone, rideCount);

    expect(await phone.transfer.getBackupStatus()).toMatchObject({
      ridesSinceBackupCount: 20 + rideCount,
      isReminderDue,
    });
  });
});
