import type { Database } from '../services/database';
import { reportError } from '../services/reportError';
import { DiskFullError } from '../types/errors';

// SQLite's own wording. expo-sqlite has no error codes, and its prefix differs between platforms.
const DISK_FULL_MESSAGE = 'database or disk is full';
const NO_TRANSACTION_MESSAGE = 'no transaction is active';

/** Commits every write of `operation` or none. Rejects with `DiskFullError` when SQLite runs out of space. */
export async function runTransaction(database: Database, operation: () => Promise<void>): Promise<void> {
  try {
    await database.runScript('BEGIN IMMEDIATE');
    await operation();
    await database.runScript('COMMIT');
  } catch (error) {
    await rollBackTransaction(database);
    throw String(error).includes(DISK_FULL_MESSAGE) ? new DiskFullError('The transaction', { cause: error }) : error;
  }
}

/** Never rejects, so that the caller keeps the error that made the rollback necessary. */
async function rollBackTransaction(database: Database): Promise<void> {
  try {
    await database.runScript('ROLLBACK');
  } catch (error) {
    // After some errors, a full disk among them, SQLite has already rolled back.
    if (!String(error).includes(NO_TRANSACTION_MESSAGE)) {
      reportError(error);
    }
  }
}
