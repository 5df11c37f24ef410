import { Directory, File, Paths } from 'expo-file-system';

import { DiskFullError } from '../types/errors';

import { detectDiskFull } from './detectDiskFull';
import type { FileStorage } from './fileStorage';

/** Most of expo-file-system is synchronous; this turns its exceptions into rejections. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

/** `delete` throws when the entry is missing. */
export function deleteIfExists(entry: File | Directory): Promise<void> {
  return runAsPromise(() => {
    if (entry.exists) {
      entry.delete();
    }
  });
}

function writeContent(file: File, content: string | Uint8Array): void {
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  file.write(content);

  // Android ignores the count of bytes written, so a write that fills the disk is truncated without an error.
  if (typeof content !== 'string' && file.size !== content.byteLength) {
    throw new DiskFullError(`Writing ${content.byteLength} bytes to ${file.name}`);
  }
}

function listFilePaths(root: Directory, directoryPath: string): string[] {
  const directory = new Directory(root, directoryPath);
  if (!directory.exists) {
    return [];
  }
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listFilePaths(root, path) : [path];
  });
}

function createDeviceFileStorage(root: Directory): FileStorage {
  return {
    writeFile: (path, content) =>
      detectDiskFull(`writeFile(${path})`, () => writeContent(new File(root, path), content)),

    async readText(path) {
      const file = new File(root, path);
      return file.exists ? await file.text() : null;
    },

    listFiles: (directoryPath) => runAsPromise(() => listFilePaths(root, directoryPath)),
    deleteFile: (path) => deleteIfExists(new File(root, path)),
    deleteDirectory: (directoryPath) => deleteIfExists(new Directory(root, directoryPath)),
  };
}

/** Files that persist until the app deletes them. */
export function createDocumentFileStorage(): FileStorage {
  return createDeviceFileStorage(Paths.document);
}

/** Files that the operating system may delete when space is low. */
export function createCacheFileStorage(): FileStorage {
  return createDeviceFileStorage(Paths.cache);
}
