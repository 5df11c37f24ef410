import type { DrawingStore } from '../../src/storage/DrawingStore';
import { openDrawingStore } from '../../src/storage/openDrawingStore';
import type { DrawingStoreControls } from '../fakes/inMemoryDrawingStore';
import { createInMemoryFileStorage, type InMemoryFileStorage } from '../fakes/inMemoryFileStorage';

import { createSqlJsDatabase, type SqlJsDatabase } from './sqlJsDatabase';

export interface SqlJsBackend {
  database: SqlJsDatabase;
  files: InMemoryFileStorage;
}

/** The app's real store on sql.js, with the same test controls as the in-memory fake. */
export interface SqlJsStore extends DrawingStore, DrawingStoreControls, SqlJsBackend {
  /** Simulates a force-quit and a launch. Use the returned store from then on. */
  restart(): Promise<SqlJsStore>;
}

/** Opens a fresh install, unless `backend` supplies existing data. */
export async function openSqlJsStore(backend: Partial<SqlJsBackend> = {}): Promise<SqlJsStore> {
  const database = backend.database ?? (await createSqlJsDatabase());
  const files = backend.files ?? createInMemoryFileStorage();
  const store = await openDrawingStore({ openDatabase: () => Promise.resolve(database), files });

  return {
    ...store,
    database,
    files,
    setDiskFull(isFull) {
      database.setDiskFull(isFull);
      files.isDiskFull = isFull;
    },
    damageDrawing(drawingId) {
      // Both backends apply a write before they return its promise.
      void database.runStatement(`UPDATE fill_states SET fills = '{' WHERE drawing_id = $id`, { $id: drawingId });
      void files.deleteFile(`drawings/${drawingId}.svg`);
      void files.deleteFile(`drawings/${drawingId}.thumbnail.svg`);
    },
    async restart() {
      await database.close();
      return openSqlJsStore({ database, files });
    },
  };
}
