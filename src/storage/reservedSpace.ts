import type { FileStorage } from '../services/fileStorage';
import { reportError } from '../services/reportError';
import { DiskFullError } from '../types/errors';

import type { StorageBackend } from './StorageBackend';
import { runTransaction } from './transaction';

const RESERVE_FILE_PATH = 'reserved-space.txt';

/** Deleting one of several thousand drawings writes a rollback journal of about a quarter of this size. */
const RESERVE_SIZE_BYTES = 256 * 1024;

/** Keeps a padding file on disk, because even a deletion needs space for SQLite's rollback journal. */
export async function reserveSpace(files: FileStorage): Promise<void> {
  const content = await files.readText(RESERVE_FILE_PATH);
  if (content?.length !== RESERVE_SIZE_BYTES) {
    await files.writeFile(RESERVE_FILE_PATH, ' '.repeat(RESERVE_SIZE_BYTES));
  }
}

/** Runs `deleteRows` in a transaction. On a full disk, retries it once in the reserved space. */
export async function runDeletionTransaction(
  { database, files }: StorageBackend,
  deleteRows: () => Promise<void>,
): Promise<void> {
  try {
    await runTransaction(database, deleteRows);
  } catch (error) {
    if (!(error instanceof DiskFullError)) {
      throw error;
    }
    await files.deleteFile(RESERVE_FILE_PATH);
    await runTransaction(database, deleteRows).finally(() => reserveSpace(files).catch(reportError));
  }
}
