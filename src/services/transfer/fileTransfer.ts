export interface FileType {
  mimeType: string;
  /** The Uniform Type Identifier, for iOS. */
  uti: string;
}

/** A file that the rider chose. The app never changes the original. */
export interface PickedFile {
  /** Null when the storage provider does not report it. */
  sizeBytes: number | null;
  copyTo(fileName: string): Promise<void>;
  /** Removes any copy that the system picker made. */
  release(): Promise<void>;
}

export interface FileStart {
  /** The size of the whole file. */
  sizeBytes: number;
  bytes: Uint8Array;
}

/** Moves files in and out of the app. Every `fileName` names a file in one private temporary directory. */
export interface FileTransfer {
  /** Creates the temporary directory if needed, and returns the path by which SQLite opens `fileName`. */
  resolvePath(fileName: string): Promise<string>;
  /** Replaces any file of that name. A string is written as UTF-8. */
  writeFile(fileName: string, content: Uint8Array | string): Promise<void>;
  /** Reads at most `byteCount` bytes. */
  readFileStart(fileName: string, byteCount: number): Promise<FileStart>;
  /**
   * Resolves when the share sheet closes, whether or not the rider cancelled.
   * The receiving app may read the file after that, so the caller must not remove it yet.
   */
  shareFile(fileName: string, fileType: FileType): Promise<void>;
  /** Resolves to null when the rider cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Does nothing when the file does not exist. */
  removeFile(fileName: string): Promise<void>;
  removeAllFiles(): Promise<void>;
}
