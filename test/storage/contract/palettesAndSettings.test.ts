import { buildDrawing, buildPalette, TEST_COLOURS } from '../../builders';
import { addDrawing } from '../storeHelpers';

import { STORE_IMPLEMENTATIONS, type TestStore } from './storeImplementations';

describe.each(STORE_IMPLEMENTATIONS)('$name', ({ openStore }) => {
  let store: TestStore;

  beforeEach(async () => {
    store = await openStore();
  });

  describe('palettes', () => {
    it('lists the newest first', async () => {
      await store.savePalette(buildPalette({ id: 'older' }));
      await store.savePalette(buildPalette({ id: 'newer' }));

      expect(await store.listPalettes()).toMatchObject([{ id: 'newer' }, { id: 'older' }]);
    });

    it('updates a palette without moving it', async () => {
      const editedPalette = buildPalette({ id: 'older', name: 'Dusk', colours: TEST_COLOURS.toReversed() });
      await store.savePalette(buildPalette({ id: 'older' }));
      await store.savePalette(buildPalette({ id: 'newer' }));

      await store.savePalette(editedPalette);

      expect(await store.listPalettes()).toEqual([buildPalette({ id: 'newer' }), editedPalette]);
    });

    it('does not list the palettes of a drawing', async () => {
      await addDrawing(store, buildDrawing({ progress: { customPalette: buildPalette() } }));

      expect(await store.listPalettes()).toEqual([]);
    });

    it('deletes one palette', async () => {
      await store.savePalette(buildPalette({ id: 'kept' }));
      await store.savePalette(buildPalette({ id: 'deleted' }));

      await store.deletePalette('deleted');

      expect(await store.listPalettes()).toMatchObject([{ id: 'kept' }]);
    });

    it("keeps a drawing's copy of a deleted palette", async () => {
      await store.savePalette(buildPalette());
      const drawing = await addDrawing(store, buildDrawing({ progress: { customPalette: buildPalette() } }));

      await store.deletePalette('palette-1');

      expect(await store.getDrawing('drawing-1')).toEqual(drawing);
    });
  });

  describe('settings', () => {
    it('starts with the suggested palette and numbered mode off', async () => {
      expect(await store.getSettings()).toEqual({ defaultPaletteId: null, numberedDefault: false });
    });

    it('changes only the given setting', async () => {
      await store.updateSettings({ defaultPaletteId: 'built-in', numberedDefault: true });

      await store.updateSettings({ defaultPaletteId: null });

      expect(await store.getSettings()).toEqual({ defaultPaletteId: null, numberedDefault: true });
    });

    it('resets the default palette when it is deleted', async () => {
      await store.savePalette(buildPalette());
      await store.updateSettings({ defaultPaletteId: 'palette-1' });

      await store.deletePalette('palette-1');

      expect(await store.getSettings()).toMatchObject({ defaultPaletteId: null });
    });

    it('keeps the default palette when another is deleted', async () => {
      await store.savePalette(buildPalette());
      await store.updateSettings({ defaultPaletteId: 'built-in' });

      await store.deletePalette('palette-1');

      expect(await store.getSettings()).toMatchObject({ defaultPaletteId: 'built-in' });
    });
  });
});
