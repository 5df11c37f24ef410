/**
 * Files beneath one root directory. Paths are relative to that root, because iOS moves it on update.
 * Writes create missing parent directories and reject with `DiskFullError` when the device has no space.
 */
export interface FileStorage {
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Returns null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Returns root-relative paths, subdirectories included; empty when the directory does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(directoryPath: string): Promise<void>;
}
