import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileTransfer } from '../fileTransfer';

// expo-file-system runs over the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileTransfer = createFileTransfer();
const getTemporaryFile = (fileName) => new File(Paths.cache, 'transfer', fileName);

function pickDocument(uri, size) {
  const original = new File(uri);
  original.create({ intermediates: true, overwrite: true });
  original.write('backup');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, size }] });
  return original;
}

afterEach(() => fileTransfer.removeAllFiles());

it('gives SQLite a plain path in a directory that exists', async () => {
  const path = await fileTransfer.resolvePath('100% é.db');

  expect(path).toBe('/mock/cache/transfer/100% é.db');
  expect(new Directory(Paths.cache, 'transfer').exists).toBe(true);
});

it('replaces a file of the same name', async () => {
  await fileTransfer.writeFile('ride.csv', 'a longer first version');

  await fileTransfer.writeFile('ride.csv', 'second');

  expect(await getTemporaryFile('ride.csv').text()).toBe('second');
});

it('reads the start of a file and its whole size', async () => {
  await fileTransfer.writeFile('ride.fit', new Uint8Array([1, 2, 3, 4, 5]));

  const { sizeBytes, bytes } = await fileTransfer.readFileStart('ride.fit', 2);

  expect([sizeBytes, [...bytes]]).toEqual([5, [1, 2]]);
});

it('shares a file by its URI and leaves it for the receiving app', async () => {
  await fileTransfer.writeFile('ride.csv', 'content');

  await fileTransfer.shareFile('ride.csv', { mimeType: 'text/csv', uti: 'public.text' });

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/transfer/ride.csv', {
    mimeType: 'text/csv',
    UTI: 'public.text',
  });
  expect(getTemporaryFile('ride.csv').exists).toBe(true);
});

it('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileTransfer.pickFile()).toBeNull();
});

it('offers files of every type and reports the size before any copy', async () => {
  pickDocument('file:///mock/tmp/Inbox/backup', 6);

  const pickedFile = await fileTransfer.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
  expect(pickedFile.sizeBytes).toBe(6);
});

it('copies a picked file over an earlier copy', async () => {
  await fileTransfer.writeFile('restore.db', 'earlier');
  pickDocument('file:///mock/tmp/Inbox/my%20backup');

  await (await fileTransfer.pickFile()).copyTo('restore.db');

  expect(await getTemporaryFile('restore.db').text()).toBe('backup');
});

it("removes the iOS picker's copy on release", async () => {
  const pickerCopy = pickDocument('file:///mock/tmp/Inbox/backup');

  await (await fileTransfer.pickFile()).release();

  expect(pickerCopy.exists).toBe(false);
});

it("keeps the rider's original behind an Android content URI on release", async () => {
  const original = pickDocument('content://downloads/document/primary%3Abackup');

  await (await fileTransfer.pickFile()).release();

  expect(original.exists).toBe(true);
});

it('accepts the removal of a file that does not exist', async () => {
  await expect(fileTransfer.removeFile('absent')).resolves.toBeUndefined();
});

it('removes its own files and no others from the cache', async () => {
  const font = new File(Paths.cache, 'font.ttf');
  font.create();
  await fileTransfer.writeFile('ride.csv', 'content');

  await fileTransfer.removeAllFiles();

  expect([getTemporaryFile('ride.csv').exists, font.exists]).toEqual([false, true]);
});
