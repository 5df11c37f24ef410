import type { Database } from '../services/database';
import { reportError } from '../services/reportError';
import { DiskFullError } from '../types/errors';

import { deletePendingCheckInRow, rewriteCheckInTable } from './checkInQueries';
import { deleteAllDrawingFiles, deleteDrawingFiles } from './drawingFiles';
import { getFilePaths } from './drawingQueries';
import { deleteDrawingRows } from './drawingWrites';
import { recreateTables } from './migrations';
import type { StorageBackend } from './StorageBackend';
import { runTransaction } from './transaction';

interface DeletionSteps {
  deleteRows: () => Promise<void>;
  deleteFiles: () => Promise<void>;
}

export async function deleteDrawing({ database, files }: StorageBackend, drawingId: string): Promise<void> {
  const filePaths = await getFilePaths(database, drawingId);
  if (filePaths) {
    await runDeletion(database, {
      deleteRows: () => deleteDrawingRows(database, drawingId),
      deleteFiles: () => deleteDrawingFiles(files, filePaths),
    });
    await eraseDeletedNotes(database);
  }
}

export async function deletePendingCheckIn(database: Database, checkInId: string): Promise<void> {
  await runTransaction(database, () => deletePendingCheckInRow(database, checkInId));
  await eraseDeletedNotes(database);
}

export async function deleteAllData({ database, files }: StorageBackend): Promise<void> {
  await runDeletion(database, {
    deleteRows: () => recreateTables(database),
    deleteFiles: () => deleteAllDrawingFiles(files),
  });
  // secure_delete has already zeroed the freed pages; this only returns their space to the device.
  await database.runScript('VACUUM').catch(reportError);
}

/** The deletion is complete once the rows are gone: the next launch removes any file that remains. */
async function runDeletion(database: Database, { deleteRows, deleteFiles }: DeletionSteps): Promise<void> {
  try {
    await runTransaction(database, deleteRows);
    await deleteFiles().catch(reportError);
  } catch (error) {
    if (!(error instanceof DiskFullError)) {
      throw error;
    }
    // Even a deletion needs space for SQLite's rollback journal. Reversing the order frees some.
    await deleteFiles();
    await runTransaction(database, deleteRows);
  }
}

/** A separate transaction, because it needs free space and a deletion must succeed without any. */
function eraseDeletedNotes(database: Database): Promise<void> {
  return runTransaction(database, () => rewriteCheckInTable(database)).catch(reportError);
}
