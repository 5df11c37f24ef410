import { reportError } from '../../src/services/reportError';
import { DiskFullError } from '../../src/types/errors';
import { buildDrawing } from '../builders';

import { openSqlJsStore, type SqlJsStore } from './openSqlJsStore';
import { addDrawing, listDrawingIds } from './storeHelpers';

jest.mock('../../src/services/reportError');

const drawing = buildDrawing();
let store: SqlJsStore;

beforeEach(async () => {
  jest.clearAllMocks();
  store = await openSqlJsStore();
  await addDrawing(store, drawing);
});

describe('a save that exceeds max_page_count', () => {
  const history = Array.from({ length: 200 }, () => ({ region: 0, from: '#00FF00', to: '#FF0000' }));
  const saveLongHistory = () =>
    store.saveProgress(drawing.id, {
      ...drawing.progress,
      numberedMode: true,
      fillState: { fills: {}, history, cursor: 0 },
    });

  beforeEach(() => store.database.runScript('PRAGMA max_page_count = 1'));

  it("rejects with SQLite's error as the cause", async () => {
    await expect(saveLongHistory()).rejects.toMatchObject({
      name: 'DiskFullError',
      cause: { message: 'database or disk is full' },
    });
  });

  it('also rolls back the statement that did fit', async () => {
    await expect(saveLongHistory()).rejects.toThrow();

    expect(await store.getDrawing(drawing.id)).toEqual(drawing);
  });

  it('does not log the rollback that SQLite has already performed', async () => {
    await expect(saveLongHistory()).rejects.toThrow();

    expect(reportError).not.toHaveBeenCalled();
  });
});

describe('a launch on a full disk', () => {
  beforeEach(async () => {
    store.setDiskFull(true);
    store = await store.restart();
  });

  it('reads the existing journal', async () => {
    expect(await store.getDrawing(drawing.id)).toEqual(drawing);
  });

  it('rejects a save', async () => {
    await expect(store.updateSettings({ numberedDefault: true })).rejects.toThrow(DiskFullError);
  });
});

describe('a disk with no space for the rollback journal', () => {
  beforeEach(async () => {
    const { database, files } = store;
    const runScript = (sql: string) =>
      sql === 'COMMIT' && files.listAllFiles().length > 0
        ? Promise.reject(new Error('database or disk is full'))
        : database.runScript(sql);
    store = await openSqlJsStore({ database: { ...database, runScript }, files });
  });

  it('deletes a drawing by freeing its files first', async () => {
    await store.deleteDrawing(drawing.id);

    expect(await listDrawingIds(store)).toEqual([]);
  });

  it('deletes all data by freeing the files first', async () => {
    await store.deleteAllData();

    expect(await listDrawingIds(store)).toEqual([]);
  });
});
