import type { Database } from '../services/database';
import type { FileStorage } from '../services/fileStorage';
import { reportError } from '../services/reportError';

import { getPendingCheckIn, listCheckInDates, listCheckIns, saveCheckIn } from './checkInQueries';
import { createDrawing } from './createDrawing';
import { deleteAllData, deleteDrawing, deletePendingCheckIn } from './deletion';
import { deleteOrphanFiles, readLineArt, readThumbnail } from './drawingFiles';
import { getDrawing, getLastUnfinishedDrawing, listDrawingMonths, listDrawings } from './drawingQueries';
import type { DrawingStore } from './DrawingStore';
import { saveProgress } from './drawingWrites';
import { migrateDatabase } from './migrations';
import { deletePalette, listPalettes, savePalette } from './paletteQueries';
import { reserveSpace, runDeletionTransaction } from './reservedSpace';
import { createSerialQueue } from './serialQueue';
import { getSettings, updateSettings } from './settingsQueries';
import type { StorageBackend } from './StorageBackend';
import { runTransaction } from './transaction';

export interface DrawingStoreOptions {
  openDatabase: () => Promise<Database>;
  files: FileStorage;
}

/** The journal mode stays at its default, DELETE, because a write-ahead log would retain deleted notes. */
const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY;';

/**
 * Rejects with `NewerDatabaseError` for a database from a later release.
 * After any rejection the stored data is unchanged and the connection is closed, so the call can be retried.
 */
export async function openDrawingStore({ openDatabase, files }: DrawingStoreOptions): Promise<DrawingStore> {
  const database = await openDatabase();
  try {
    await database.runScript(CONNECTION_PRAGMAS);
    await migrateDatabase(database);
  } catch (error) {
    await database.close().catch(reportError);
    throw error;
  }

  const backend = { database, files };
  await deleteOrphanFiles(backend).catch(reportError);
  await reserveSpace(files).catch(reportError);
  return createDrawingStore(backend);
}

function createDrawingStore(backend: StorageBackend): DrawingStore {
  const { database } = backend;
  // Reads are queued too: on a shared connection they would otherwise see uncommitted rows.
  const enqueueTask = createSerialQueue();
  const enqueueTransaction = (operation: () => Promise<void>) => enqueueTask(() => runTransaction(database, operation));

  return {
    saveCheckIn: (checkIn) => enqueueTransaction(() => saveCheckIn(database, checkIn)),
    getPendingCheckIn: () => enqueueTask(() => getPendingCheckIn(database)),
    deletePendingCheckIn: (checkInId) => enqueueTask(() => deletePendingCheckIn(backend, checkInId)),
    listCheckIns: (startDate, endDate) => enqueueTask(() => listCheckIns(database, startDate, endDate)),
    listCheckInDates: () => enqueueTask(() => listCheckInDates(database)),

    createDrawing: (drawing, lineArt) => enqueueTask(() => createDrawing(backend, drawing, lineArt)),
    getDrawing: (drawingId) => enqueueTask(() => getDrawing(database, drawingId)),
    readLineArt: (drawingId) => enqueueTask(() => readLineArt(backend, drawingId)),
    readThumbnail: (drawingId) => enqueueTask(() => readThumbnail(backend, drawingId)),
    saveProgress: (drawingId, progress) => enqueueTransaction(() => saveProgress(database, drawingId, progress)),
    listDrawings: (query) => enqueueTask(() => listDrawings(database, query)),
    listDrawingMonths: () => enqueueTask(() => listDrawingMonths(database)),
    getLastUnfinishedDrawing: () => enqueueTask(() => getLastUnfinishedDrawing(database)),
    deleteDrawing: (drawingId) => enqueueTask(() => deleteDrawing(backend, drawingId)),

    listPalettes: () => enqueueTask(() => listPalettes(database)),
    savePalette: (palette) => enqueueTransaction(() => savePalette(database, palette)),
    deletePalette: (paletteId) =>
      enqueueTask(() => runDeletionTransaction(backend, () => deletePalette(database, paletteId))),

    getSettings: () => enqueueTask(() => getSettings(database)),
    updateSettings: (changes) => enqueueTransaction(() => updateSettings(database, changes)),

    deleteAllData: () => enqueueTask(() => deleteAllData(backend)),
  };
}
