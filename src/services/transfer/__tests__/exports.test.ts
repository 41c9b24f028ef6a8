import { RIDE_START_MS } from '@/test/support/buildRecording';
import { createTransferFixture, disposeTransferFixtures } from '@/test/support/transferFixture';

afterEach(disposeTransferFixtures);

it('shares a ride as a FIT file', async () => {
  const phone = await createTransferFixture();
  await phone.saveRide({ id: 'ride' });

  await phone.transfer.shareRide('ride', 'fit');

  expect(phone.fileTransfer.sharedFiles[0].fileName).toMatch(/-free-ride\.fit$/);
  expect(phone.readSharedFile().toString('latin1', 8, 12)).toBe('.FIT');
});

it('shares a ride as a CSV file', async () => {
  const phone = await createTransferFixture();
  await phone.saveRide({ id: 'ride' });

  await phone.transfer.shareRide('ride', 'csv');

  expect(phone.fileTransfer.sharedFiles[0].fileType.mimeType).toBe('text/csv');
  expect(phone.readSharedFile().toString().trim().split('\r\n')).toHaveLength(11);
});

it('refuses to share a ride that does not exist', async () => {
  const phone = await createTransferFixture();

  await expect(phone.transfer.shareRide('deleted', 'fit')).rejects.toMatchObject({ reason: 'rideNotFound' });
});

it('exports the finished rides, oldest first', async () => {
  const phone = await createTransferFixture();
  await phone.saveRide({ id: 'ride-new', startedAt: RIDE_START_MS + 60_000 });
  await phone.saveRide({ id: 'ride-old' });
  await phone.saveRide({ id: 'ride-discarded' });
  await phone.database.run("UPDATE sessions SET state = 'discarded' WHERE id = 'ride-discarded'");

  await phone.transfer.exportHistory();

  expect(
    phone
      .readSharedFile()
      .toString()
      .match(/ride-\w+/g),
  ).toEqual(['ride-old', 'ride-new']);
});

it('refuses to export an empty history', async () => {
  const phone = await createTransferFixture();

  await expect(phone.transfer.exportHistory()).rejects.toMatchObject({ reason: 'noRides' });
});

it('ignores a second action while one is running', async () => {
  const phone = await createTransferFixture();
  await phone.saveRide();

  await Promise.all([
    phone.transfer.exportHistory(),
    phone.transfer.exportHistory(),
    phone.transfer.backUp(),
  ]);

  expect(phone.fileTransfer.sharedFiles).toHaveLength(1);
});

it('keeps a shared file for the receiving app until the next launch', async () => {
  const phone = await createTransferFixture();
  await phone.saveRide();
  await phone.transfer.exportHistory();
  expect(phone.fileTransfer.listFileNames()).toHaveLength(1);

  await phone.transfer.start();

  expect(phone.fileTransfer.listFileNames()).toEqual([]);
});
