import { DamagedDrawingError, DiskFullError } from '../../../src/types/errors';
import { buildCheckIn, buildDrawing, buildPalette } from '../../builders';
import { addDrawing, buildFilledProgress, FIRST_PAGE, listDrawingIds } from '../storeHelpers';

import { STORE_IMPLEMENTATIONS, type TestStore } from './storeImplementations';

jest.mock('../../../src/services/reportError');

describe.each(STORE_IMPLEMENTATIONS)('$name', ({ openStore }) => {
  let store: TestStore;

  beforeEach(async () => {
    store = await openStore();
  });

  describe('on a full disk', () => {
    const filledProgress = buildFilledProgress(buildDrawing());

    beforeEach(async () => {
      await addDrawing(store);
      store.setDiskFull(true);
    });

    it.each([
      ['saveCheckIn', () => store.saveCheckIn(buildCheckIn())],
      ['createDrawing', () => addDrawing(store, buildDrawing({ id: 'photo', source: 'photo' }))],
      ['saveProgress', () => store.saveProgress('drawing-1', filledProgress)],
      ['savePalette', () => store.savePalette(buildPalette())],
      ['updateSettings', () => store.updateSettings({ numberedDefault: true })],
    ])('rejects %s with DiskFullError', async (_methodName, runSave) => {
      await expect(runSave()).rejects.toThrow(DiskFullError);
    });

    it('keeps the previous progress after a rejected save', async () => {
      await expect(store.saveProgress('drawing-1', filledProgress)).rejects.toThrow();

      expect(await store.getDrawing('drawing-1')).toEqual(buildDrawing());
    });

    it('accepts a retry once there is space', async () => {
      await expect(store.saveProgress('drawing-1', filledProgress)).rejects.toThrow();

      store.setDiskFull(false);
      await store.saveProgress('drawing-1', filledProgress);

      expect((await store.getDrawing('drawing-1'))?.progress).toEqual(filledProgress);
    });

    it('deletes a drawing', async () => {
      await store.deleteDrawing('drawing-1');

      expect(await listDrawingIds(store)).toEqual([]);
    });

    it('deletes all data', async () => {
      await store.deleteAllData();

      expect(await listDrawingIds(store)).toEqual([]);
    });
  });

  describe('with a damaged drawing', () => {
    beforeEach(async () => {
      await addDrawing(store, buildDrawing({ id: 'intact', localDate: '2027-01-07' }));
      await addDrawing(store, buildDrawing({ id: 'damaged', localDate: '2027-01-08' }));
      store.damageDrawing('damaged');
    });

    it.each(['getDrawing', 'readLineArt', 'readThumbnail'] as const)('rejects %s', async (methodName) => {
      await expect(store[methodName]('damaged')).rejects.toThrow(DamagedDrawingError);
    });

    it('lists it as damaged beside the others', async () => {
      expect(await store.listDrawings(FIRST_PAGE)).toMatchObject([
        { id: 'damaged', isDamaged: true },
        { id: 'intact', isDamaged: false },
      ]);
    });

    it('skips it as the last unfinished drawing', async () => {
      expect(await store.getLastUnfinishedDrawing()).toMatchObject({ id: 'intact' });
    });

    it('deletes it', async () => {
      await store.deleteDrawing('damaged');

      expect(await listDrawingIds(store)).toEqual(['intact']);
    });
  });
});
