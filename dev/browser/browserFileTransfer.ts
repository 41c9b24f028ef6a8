import type { FileTransfer } from '@/src/services/transfer/fileTransfer';

import type { MemoryFiles } from './memoryFiles';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function openFileInput(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export function createBrowserFileTransfer(files: MemoryFiles): FileTransfer {
  return {
    resolvePath: async (fileName) => fileName,
    async writeFile(fileName, content) {
      files.set(fileName, typeof content === 'string' ? new TextEncoder().encode(content) : content);
    },
    async readFileStart(fileName, byteCount) {
      const bytes = files.read(fileName);
      return { sizeBytes: bytes.length, bytes: bytes.subarray(0, byteCount) };
    },
    async shareFile(fileName, { mimeType }) {
      downloadBlob(new Blob([files.read(fileName).slice()], { type: mimeType }), fileName);
    },
    async pickFile() {
      const file = await openFileInput();
      if (!file) return null;
      return {
        sizeBytes: file.size,
        copyTo: async (fileName) => void files.set(fileName, new Uint8Array(await file.arrayBuffer())),
        release: async () => undefined,
      };
    },
    removeFile: async (fileName) => void files.delete(fileName),
    removeAllFiles: async () => files.clear(),
  };
}
