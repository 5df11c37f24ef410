import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { FileStorage } from '../../src/services/fileStorage';
import { DiskFullError } from '../../src/types/errors';

export interface BrowserFileStorage extends FileStorage {
  /** Returns null when the file does not exist. */
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
}

/** Stands in for a device directory. Files are records in an IndexedDB database, so they survive a reload. */
export function createBrowserFileStorage(name: string): BrowserFileStorage {
  const store = createStore(`tinge-${name}`, 'files');

  async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
    return (await get<Uint8Array<ArrayBuffer>>(path, store)) ?? null;
  }

  async function listFiles(directoryPath: string): Promise<string[]> {
    const paths = await keys<string>(store);
    return paths.filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    readBytes,
    listFiles,

    async writeFile(path, content) {
      try {
        await set(path, typeof content === 'string' ? new TextEncoder().encode(content) : content, store);
      } catch (error) {
        const isQuotaExceeded = error instanceof DOMException && error.name === 'QuotaExceededError';
        throw isQuotaExceeded ? new DiskFullError(`writeFile(${path})`, { cause: error }) : error;
      }
    },

    async readText(path) {
      const bytes = await readBytes(path);
      return bytes && new TextDecoder().decode(bytes);
    },

    deleteFile: (path) => del(path, store),
    deleteDirectory: async (directoryPath) => delMany(await listFiles(directoryPath), store),
  };
}
