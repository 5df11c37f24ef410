import { reportError } from '../../src/services/reportError';
import { DiskFullError } from '../../src/types/errors';
import { buildCheckIn, buildDrawing, buildPalette } from '../builders';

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
  const RESERVE_FILE = 'reserved-space.txt';
  const DRAWING_FILE = 'drawings/drawing-1.svg';

  function failCommitsWhileFileExists(path: string): void {
    const originalDatabase = { ...store.database };
    jest.spyOn(store.database, 'runScript').mockImplementation(async (sql) => {
      if (sql === 'COMMIT' && store.files.readBytes(path)) {
        throw new Error('database or disk is full');
      }
      await originalDatabase.runScript(sql);
    });
  }

  it('deletes a drawing in the reserved space', async () => {
    failCommitsWhileFileExists(RESERVE_FILE);

    await store.deleteDrawing(drawing.id);

    expect(await listDrawingIds(store)).toEqual([]);
  });

  it('deletes a pending check-in in the reserved space', async () => {
    await store.saveCheckIn(buildCheckIn());
    failCommitsWhileFileExists(RESERVE_FILE);

    await store.deletePendingCheckIn('check-in-1');

    expect(await store.getPendingCheckIn()).toBeNull();
  });

  it('deletes a palette in the reserved space', async () => {
    await store.savePalette(buildPalette());
    failCommitsWhileFileExists(RESERVE_FILE);

    await store.deletePalette('palette-1');

    expect(await store.listPalettes()).toEqual([]);
  });

  it('reserves the space again for the next deletion', async () => {
    failCommitsWhileFileExists(RESERVE_FILE);

    await store.deleteDrawing(drawing.id);

    expect(store.files.listAllFiles()).toEqual([RESERVE_FILE]);
  });

  it('keeps a drawing whole when the reserved space is not enough', async () => {
    failCommitsWhileFileExists(DRAWING_FILE);

    await expect(store.deleteDrawing(drawing.id)).rejects.toThrow(DiskFullError);

    expect((await store.readLineArt(drawing.id)).regions).toHaveLength(25);
  });

  it('deletes all data by freeing the files first when the reserved space is not enough', async () => {
    failCommitsWhileFileExists(DRAWING_FILE);

    await store.deleteAllData();

    expect(await listDrawingIds(store)).toEqual([]);
  });
});
