import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer, PickedFile } from '@/src/services/transfer/fileTransfer';

const DIRECTORY_NAME = 'transfer';
const FILE_SCHEME = 'file://';

function getDirectory(): Directory {
  return new Directory(Paths.cache, DIRECTORY_NAME);
}

/** The system can purge the cache at any time, so the directory is created on each use. */
function resolveFile(fileName: string): File {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function createPickedFile(asset: DocumentPickerAsset): PickedFile {
  return {
    sizeBytes: asset.size ?? null,
    copyTo: async (fileName) => new File(asset.uri).copy(resolveFile(fileName), { overwrite: true }),
    async release() {
      // iOS returns its own copy as a file URI. Android returns the rider's original as a content URI.
      if (asset.uri.startsWith(FILE_SCHEME)) removeIfPresent(new File(asset.uri));
    },
  };
}

export function createFileTransfer(): FileTransfer {
  return {
    // expo-file-system uses percent-encoded URIs, and SQLite takes a plain path.
    resolvePath: async (fileName) => decodeURIComponent(resolveFile(fileName).uri.slice(FILE_SCHEME.length)),

    async writeFile(fileName, content) {
      const file = resolveFile(fileName);
      file.create({ overwrite: true });
      file.write(content);
    },

    async readFileStart(fileName, byteCount) {
      const file = resolveFile(fileName);
      const sizeBytes = file.size;
      const handle = file.open(FileMode.ReadOnly);
      try {
        return { sizeBytes, bytes: handle.readBytes(byteCount) };
      } finally {
        handle.close();
      }
    },

    shareFile: async (fileName, { mimeType, uti }) =>
      shareAsync(resolveFile(fileName).uri, { mimeType, UTI: uti }),

    async pickFile() {
      // copyToCacheDirectory copies a file of any size, on the UI thread, before its size can be checked.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      const asset = assets?.[0];
      return asset ? createPickedFile(asset) : null;
    },

    removeFile: async (fileName) => removeIfPresent(resolveFile(fileName)),

    removeAllFiles: async () => removeIfPresent(getDirectory()),
  };
}
