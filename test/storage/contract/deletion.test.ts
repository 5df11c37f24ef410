import { DamagedDrawingError } from '../../../src/types/errors';
import { buildCheckIn, buildDrawing, buildPalette } from '../../builders';
import { addDrawing, listDrawingIds } from '../storeHelpers';

import { STORE_IMPLEMENTATIONS, type TestStore } from './storeImplementations';

describe.each(STORE_IMPLEMENTATIONS)('$name', ({ openStore }) => {
  let store: TestStore;

  beforeEach(async () => {
    store = await openStore();
  });

  describe('deleteDrawing', () => {
    beforeEach(async () => {
      await addDrawing(store, buildDrawing({ id: 'kept', localDate: '2027-01-07' }));
      await addDrawing(store, buildDrawing({ id: 'deleted', localDate: '2027-01-08' }));
      await store.deleteDrawing('deleted');
    });

    it('removes only that drawing', async () => {
      expect(await listDrawingIds(store)).toEqual(['kept']);
    });

    it('removes only its check-in', async () => {
      expect(await store.listCheckInDates()).toEqual(['2027-01-07']);
    });

    it('removes its line art', async () => {
      await expect(store.readLineArt('deleted')).rejects.toThrow(DamagedDrawingError);
    });

    it('can be repeated', async () => {
      await expect(store.deleteDrawing('deleted')).resolves.toBeUndefined();
    });
  });

  describe('deleteAllData', () => {
    beforeEach(async () => {
      await addDrawing(store);
      await store.saveCheckIn(buildCheckIn({ id: 'pending' }));
      await store.savePalette(buildPalette());
      await store.updateSettings({ defaultPaletteId: 'palette-1', numberedDefault: true });
      await store.deleteAllData();
    });

    it('removes the drawings', async () => {
      expect(await listDrawingIds(store)).toEqual([]);
    });

    it('removes the check-ins', async () => {
      expect(await store.listCheckInDates()).toEqual([]);
    });

    it('removes the palettes', async () => {
      expect(await store.listPalettes()).toEqual([]);
    });

    it('resets the settings', async () => {
      expect(await store.getSettings()).toEqual({ defaultPaletteId: null, numberedDefault: false });
    });

    it('leaves the store ready for a new drawing', async () => {
      await addDrawing(store);

      expect(await listDrawingIds(store)).toEqual(['drawing-1']);
    });
  });
});
