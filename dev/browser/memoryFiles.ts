/** The browser preview's temporary directory. A file's path is its name. */
export class MemoryFiles extends Map<string, Uint8Array> {
  read(fileName: string): Uint8Array {
    const bytes = this.get(fileName);
    if (!bytes) throw new Error(`file ${fileName} does not exist`);
    return bytes;
  }
}
