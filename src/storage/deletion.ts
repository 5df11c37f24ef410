import type { Database } from '../services/database';
import { reportError } from '../services/reportError';
import { DiskFullError } from '../types/errors';

import { deletePendingCheckInRow, rewriteCheckInTable } from './checkInQueries';
import { deleteAllDrawingFiles, deleteDrawingFiles } from './drawingFiles';
import { getFilePaths } from './drawingQueries';
import { deleteDrawingRows } from './drawingWrites';
import { recreateTables } from './migrations';
import { runDeletionTransaction } from './reservedSpace';
import type { StorageBackend } from './StorageBackend';
import { runTransaction } from './transaction';

/** Succeeds once the rows are gone: the next launch removes any file that remains. */
export async function deleteDrawing(backend: StorageBackend, drawingId: string): Promise<void> {
  const { database, files } = backend;
  const filePaths = await getFilePaths(database, drawingId);
  if (!filePaths) {
    return;
  }
  await runDeletionTransaction(backend, () => deleteDrawingRows(database, drawingId));
  await deleteDrawingFiles(files, filePaths).catch(reportError);
  await eraseDeletedNotes(database);
}

export async function deletePendingCheckIn(backend: StorageBackend, checkInId: string): Promise<void> {
  await runDeletionTransaction(backend, () => deletePendingCheckInRow(backend.database, checkInId));
  await eraseDeletedNotes(backend.database);
}

export async function deleteAllData(backend: StorageBackend): Promise<void> {
  const { database, files } = backend;
  const deleteAllRows = () => runDeletionTransaction(backend, () => recreateTables(database));
  try {
    await deleteAllRows();
    await deleteAllDrawingFiles(files).catch(reportError);
  } catch (error) {
    if (!(error instanceof DiskFullError)) {
      throw error;
    }
    // This rollback journal is as large as the database. Only the drawings' own files can free that much space.
    await deleteAllDrawingFiles(files);
    await deleteAllRows();
  }
  // secure_delete has already zeroed the freed pages; this only returns their space to the device.
  await database.runScript('VACUUM').catch(reportError);
}

/** A separate transaction, because it can need more space than is reserved and must not block a deletion. */
function eraseDeletedNotes(database: Database): Promise<void> {
  return runTransaction(database, () => rewriteCheckInTable(database)).catch(reportError);
}
