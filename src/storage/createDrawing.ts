import { reportError } from '../services/reportError';
import type { Drawing } from '../types/drawing';
import type { LineArt } from '../types/lineArt';

import { deleteOrphanFiles, serialiseDrawingFiles, writeDrawingFiles } from './drawingFiles';
import { getFilePaths } from './drawingQueries';
import { insertDrawingRows } from './drawingWrites';
import type { StorageBackend } from './StorageBackend';
import { runTransaction } from './transaction';

/** Writes files before rows, so that an interruption can leave an orphan file but never a drawing without files. */
export async function createDrawing(backend: StorageBackend, drawing: Drawing, lineArt: LineArt): Promise<void> {
  const { database, files } = backend;
  // The primary key would reject the duplicate only after the existing files had been overwritten.
  if (await getFilePaths(database, drawing.id)) {
    throw new Error(`drawing.id ${drawing.id} already exists`);
  }

  try {
    const filePaths = await writeDrawingFiles(files, drawing.id, serialiseDrawingFiles(lineArt));
    const regionCount = lineArt.regions.length;
    await runTransaction(database, () => insertDrawingRows(database, { drawing, filePaths, regionCount }));
  } catch (error) {
    await deleteOrphanFiles(backend).catch(reportError);
    throw error;
  }
}
