import {
  closeSync,
  copyFileSync,
  fstatSync,
  mkdtempSync,
  openSync,
  readdirSync,
  readSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { FileStart, FileTransfer, FileType, PickedFile } from '@/src/services/transfer/fileTransfer';

interface SharedFile {
  fileName: string;
  fileType: FileType;
  filePath: string;
}

/** Real files in a temporary directory, which exists from the first use until `removeAllFiles`. */
export class NodeFileTransfer implements FileTransfer {
  /** What reached the share sheet, oldest first. */
  readonly sharedFiles: SharedFile[] = [];
  /** What the rider picks: a file's path or its content. Null cancels the picker. */
  fileToPick: string | Uint8Array | null = null;
  private directoryPath: string | null = null;

  listFileNames(): string[] {
    return this.directoryPath === null ? [] : readdirSync(this.directoryPath);
  }

  async resolvePath(fileName: string): Promise<string> {
    this.directoryPath ??= mkdtempSync(join(tmpdir(), 'squall-transfer-'));
    return join(this.directoryPath, fileName);
  }

  async writeFile(fileName: string, content: Uint8Array | string): Promise<void> {
    writeFileSync(await this.resolvePath(fileName), content);
  }

  async readFileStart(fileName: string, byteCount: number): Promise<FileStart> {
    const descriptor = openSync(await this.resolvePath(fileName), 'r');
    try {
      const buffer = new Uint8Array(byteCount);
      const readCount = readSync(descriptor, buffer);
      return { sizeBytes: fstatSync(descriptor).size, bytes: buffer.subarray(0, readCount) };
    } finally {
      closeSync(descriptor);
    }
  }

  async shareFile(fileName: string, fileType: FileType): Promise<void> {
    this.sharedFiles.push({ fileName, fileType, filePath: await this.resolvePath(fileName) });
  }

  async pickFile(): Promise<PickedFile | null> {
    const source = this.fileToPick;
    if (source === null) return null;
    const isPath = typeof source === 'string';
    return {
      sizeBytes: isPath ? statSync(source).size : source.length,
      copyTo: async (fileName) =>
        isPath ? copyFileSync(source, await this.resolvePath(fileName)) : this.writeFile(fileName, source),
      release: async () => undefined,
    };
  }

  async removeFile(fileName: string): Promise<void> {
    if (this.directoryPath !== null) rmSync(join(this.directoryPath, fileName), { force: true });
  }

  async removeAllFiles(): Promise<void> {
    if (this.directoryPath !== null) rmSync(this.directoryPath, { recursive: true, force: true });
    this.directoryPath = null;
  }
}
