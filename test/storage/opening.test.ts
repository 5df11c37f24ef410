import { NewerDatabaseError } from '../../src/storage/migrations';

import { openSqlJsStore, type SqlJsStore } from './openSqlJsStore';
import { createSqlJsDatabase } from './sqlJsDatabase';
import { addDrawing, listDrawingIds } from './storeHelpers';

jest.mock('../../src/services/reportError');

const DRAWING_FILES = ['drawings/drawing-1.svg', 'drawings/drawing-1.thumbnail.svg'];
const ORPHAN_FILE = 'drawings/orphan.svg';

let store: SqlJsStore;

beforeEach(async () => {
  store = await openSqlJsStore();
  await addDrawing(store);
  await store.files.writeFile(ORPHAN_FILE, '<svg');
});

describe('orphan clean-up', () => {
  it('deletes only the files that no row refers to', async () => {
    await store.restart();

    expect(await store.files.listFiles('drawings')).toEqual(DRAWING_FILES);
  });

  it('ignores files outside the drawings directory', async () => {
    await store.files.writeFile('SQLite/tinge.db', 'pages');

    await store.restart();

    expect(await store.files.readText('SQLite/tinge.db')).toBe('pages');
  });

  it('deletes nothing when the rows cannot be read', async () => {
    await store.database.runScript('ALTER TABLE drawings RENAME TO unreadable');

    await store.restart();

    expect(await store.files.listFiles('drawings')).toEqual([...DRAWING_FILES, ORPHAN_FILE]);
  });

  it.each(['listFiles', 'deleteFile'] as const)('lets the store open when %s fails', async (methodName) => {
    jest.spyOn(store.files, methodName).mockRejectedValue(new Error('Permission denied'));

    expect(await listDrawingIds(await store.restart())).toEqual(['drawing-1']);
  });
});

describe('a database from a newer release', () => {
  beforeEach(() => store.database.runScript('PRAGMA user_version = 99'));

  it('is refused without changing a byte', async () => {
    const originalBytes = store.database.readFileBytes();

    await expect(openSqlJsStore(store)).rejects.toThrow(NewerDatabaseError);

    expect(store.database.readFileBytes().equals(originalBytes)).toBe(true);
  });

  it('keeps files that this release would take for orphans', async () => {
    await expect(store.restart()).rejects.toThrow(NewerDatabaseError);

    expect(await store.files.listFiles('drawings')).toContain(ORPHAN_FILE);
  });
});

describe('a transient failure', () => {
  beforeEach(() => {
    jest.spyOn(store.database, 'queryRows').mockRejectedValueOnce(new Error('database is locked'));
  });

  it('closes the connection', async () => {
    const closeSpy = jest.spyOn(store.database, 'close');

    await expect(openSqlJsStore(store)).rejects.toThrow('database is locked');

    expect(closeSpy).toHaveBeenCalledTimes(1);
  });

  it('leaves the journal for a retry', async () => {
    await expect(store.restart()).rejects.toThrow('database is locked');

    expect(await listDrawingIds(await store.restart())).toEqual(['drawing-1']);
  });
});

describe('a corrupt database file', () => {
  it('is refused without deleting any file', async () => {
    const corruptBytes = store.database.readFileBytes().fill('x', 0, 100);
    const database = await createSqlJsDatabase(corruptBytes);

    await expect(openSqlJsStore({ database, files: store.files })).rejects.toThrow('file is not a database');

    expect(await store.files.listFiles('drawings')).toEqual([...DRAWING_FILES, ORPHAN_FILE]);
  });
});
