import type { FileStorage } from '../../src/services/fileStorage';
import { DiskFullError } from '../../src/types/errors';

export interface InMemoryFileStorage extends FileStorage {
  /** While true, `writeFile` rejects with `DiskFullError`. */
  isDiskFull: boolean;
  /** Returns null when the file does not exist. */
  readBytes(path: string): Uint8Array | null;
  /** Returns the sorted paths of the files in every directory. */
  listAllFiles(): string[];
}

export function createInMemoryFileStorage(): InMemoryFileStorage {
  const bytesByPath = new Map<string, Uint8Array>();

  function listDescendants(directoryPath: string): string[] {
    return storage.listAllFiles().filter((path) => path.startsWith(`${directoryPath}/`));
  }

  const storage: InMemoryFileStorage = {
    isDiskFull: false,
    readBytes: (path) => bytesByPath.get(path) ?? null,
    listAllFiles: () => [...bytesByPath.keys()].sort(),

    writeFile(path, content) {
      if (storage.isDiskFull) {
        return Promise.reject(new DiskFullError(`writeFile(${path})`));
      }
      bytesByPath.set(path, new Uint8Array(Buffer.from(content)));
      return Promise.resolve();
    },

    readText(path) {
      const bytes = bytesByPath.get(path);
      return Promise.resolve(bytes ? Buffer.from(bytes).toString('utf8') : null);
    },

    listFiles: (directoryPath) => Promise.resolve(listDescendants(directoryPath)),

    deleteFile(path) {
      bytesByPath.delete(path);
      return Promise.resolve();
    },

    deleteDirectory(directoryPath) {
      listDescendants(directoryPath).forEach((path) => bytesByPath.delete(path));
      return Promise.resolve();
    },
  };
  return storage;
}
