import { DamagedDrawingError } from '../../src/types/errors';
import { buildCheckIn, buildDrawing, buildPalette } from '../builders';

import { openSqlJsStore, type SqlJsStore } from './openSqlJsStore';
import { addDrawing, listDrawingIds } from './storeHelpers';

jest.mock('../../src/services/reportError');

const drawing = buildDrawing();
let store: SqlJsStore;

beforeEach(async () => {
  store = await openSqlJsStore();
  await addDrawing(store, drawing);
});

describe.each([
  ['an invalid fill colour', `UPDATE fill_states SET fills = '{"0":"red"}'`],
  ['a truncated history', `UPDATE fill_states SET history = '[{"region":'`],
  ['a cursor beyond the history', 'UPDATE fill_states SET cursor = 1'],
  ['no fill state', 'DELETE FROM fill_states'],
  ['an invalid palette', `UPDATE drawings SET suggested_palette = '{}'`],
  ['an unknown feeling', `UPDATE check_ins SET feelings = '["unknown"]'`],
])('a drawing with %s', (_name, damagingSql) => {
  beforeEach(() => store.database.runScript(damagingSql));

  it('cannot be opened', async () => {
    await expect(store.getDrawing(drawing.id)).rejects.toThrow(DamagedDrawingError);
  });

  it('is still listed', async () => {
    expect(await listDrawingIds(store)).toEqual(['drawing-1']);
  });

  it('is not offered as the last unfinished drawing', async () => {
    expect(await store.getLastUnfinishedDrawing()).toBeNull();
  });

  it('is deleted with its check-in', async () => {
    await store.deleteDrawing(drawing.id);

    expect(await store.listCheckInDates()).toEqual([]);
  });
});

describe('drawing files', () => {
  it.each([
    ['readLineArt', 'drawings/drawing-1.svg'],
    ['readThumbnail', 'drawings/drawing-1.thumbnail.svg'],
  ] as const)('%s reports a truncated file as damage', async (methodName, path) => {
    await store.files.writeFile(path, '<svg><path d="M0');

    await expect(store[methodName](drawing.id)).rejects.toThrow(DamagedDrawingError);
  });

  it('does not report a transient read error as damage', async () => {
    jest.spyOn(store.files, 'readText').mockRejectedValueOnce(new Error('Too many open files'));

    await expect(store.readLineArt(drawing.id)).rejects.toThrow('Too many open files');
  });

  it('are not read for a list', async () => {
    const readTextSpy = jest.spyOn(store.files, 'readText');

    await listDrawingIds(store);

    expect(readTextSpy).not.toHaveBeenCalled();
  });
});

describe('other damaged rows', () => {
  it('omits a damaged check-in from the list', async () => {
    await store.saveCheckIn(buildCheckIn({ id: 'damaged' }));
    await store.database.runScript(`UPDATE check_ins SET body_areas = '' WHERE id = 'damaged'`);

    expect(await store.listCheckIns('2027-01-08', '2027-01-08')).toMatchObject([{ id: 'drawing-1-check-in' }]);
  });

  it('omits a damaged palette from the list', async () => {
    await store.savePalette(buildPalette({ id: 'intact' }));
    await store.savePalette(buildPalette({ id: 'damaged' }));
    await store.database.runScript(`UPDATE palettes SET colours = '["#FF0000"]' WHERE id = 'damaged'`);

    expect(await store.listPalettes()).toMatchObject([{ id: 'intact' }]);
  });

  it('uses the default for a damaged setting only', async () => {
    await store.updateSettings({ defaultPaletteId: 'built-in', numberedDefault: true });
    await store.database.runScript(`UPDATE settings SET value = '{' WHERE name = 'defaultPaletteId'`);

    expect(await store.getSettings()).toEqual({ defaultPaletteId: null, numberedDefault: true });
  });
});

describe('an invalid save', () => {
  it.each([
    ['colour', { fills: { 0: 'red' }, history: [], cursor: 0 }],
    ['cursor', { fills: {}, history: [], cursor: 1 }],
  ])('with a bad %s is rejected and leaves the drawing readable', async (_name, fillState) => {
    await expect(store.saveProgress(drawing.id, { ...drawing.progress, fillState })).rejects.toThrow();

    expect(await store.getDrawing(drawing.id)).toEqual(drawing);
  });
});
