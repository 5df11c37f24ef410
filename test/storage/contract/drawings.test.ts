import { DamagedDrawingError } from '../../../src/types/errors';
import { buildDrawing, buildGridLineArt, buildPalette } from '../../builders';
import { addDrawing, buildFilledProgress } from '../storeHelpers';

import { STORE_IMPLEMENTATIONS, type TestStore } from './storeImplementations';

describe.each(STORE_IMPLEMENTATIONS)('$name', ({ openStore }) => {
  let store: TestStore;

  beforeEach(async () => {
    store = await openStore();
  });

  describe('createDrawing', () => {
    it.each(['checkin', 'photo'] as const)('stores a drawing with source %s', async (source) => {
      const drawing = await addDrawing(store, buildDrawing({ source }));

      expect(await store.getDrawing('drawing-1')).toEqual(drawing);
    });

    it('stores the largest unsigned 32-bit seed', async () => {
      await addDrawing(store, buildDrawing({ seed: 4_294_967_295 }));

      expect(await store.getDrawing('drawing-1')).toMatchObject({ seed: 4_294_967_295 });
    });

    it('stores the line art', async () => {
      await addDrawing(store, buildDrawing(), buildGridLineArt(3, 7));

      expect(await store.readLineArt('drawing-1')).toEqual(buildGridLineArt(3, 7));
    });

    it('stores a thumbnail', async () => {
      await addDrawing(store, buildDrawing(), buildGridLineArt(1, 1));

      expect(await store.readThumbnail('drawing-1')).toMatchObject({ regionPaths: ['M0 0l1000 0l0 1000l-1000 0z'] });
    });

    it('rejects a duplicate id without replacing the line art', async () => {
      const drawing = await addDrawing(store, buildDrawing({ source: 'photo' }), buildGridLineArt(2, 2));

      await expect(store.createDrawing(drawing, buildGridLineArt(3, 3))).rejects.toThrow('drawing-1 already exists');
      expect(await store.readLineArt('drawing-1')).toEqual(buildGridLineArt(2, 2));
    });

    it('rejects a check-in that was not saved', async () => {
      await expect(store.createDrawing(buildDrawing(), buildGridLineArt())).rejects.toThrow();
    });

    it('rejects a second drawing for one check-in', async () => {
      const { checkIn } = await addDrawing(store);

      await expect(store.createDrawing(buildDrawing({ id: 'second', checkIn }), buildGridLineArt())).rejects.toThrow();
    });
  });

  describe('an unknown drawing id', () => {
    it('has no drawing', async () => {
      expect(await store.getDrawing('unknown')).toBeNull();
    });

    it.each(['readLineArt', 'readThumbnail'] as const)('makes %s reject', async (methodName) => {
      await expect(store[methodName]('unknown')).rejects.toThrow(DamagedDrawingError);
    });
  });

  describe('saveProgress', () => {
    it('stores every field', async () => {
      const progress = buildFilledProgress(await addDrawing(store), {
        customPalette: buildPalette({ id: 'custom' }),
        paletteId: 'custom',
        numberedMode: true,
        finishedAt: '2027-01-08T13:00:00.000Z',
      });

      await store.saveProgress('drawing-1', progress);

      expect((await store.getDrawing('drawing-1'))?.progress).toEqual(progress);
    });

    it('leaves other drawings unchanged', async () => {
      const otherDrawing = await addDrawing(store, buildDrawing({ id: 'other' }));

      await store.saveProgress('drawing-1', buildFilledProgress(await addDrawing(store)));

      expect(await store.getDrawing('other')).toEqual(otherDrawing);
    });

    it('does not restore a deleted drawing', async () => {
      const drawing = await addDrawing(store);
      await store.deleteDrawing('drawing-1');

      await store.saveProgress('drawing-1', buildFilledProgress(drawing));

      expect(await store.getDrawing('drawing-1')).toBeNull();
    });

    it('runs concurrent calls in call order', async () => {
      const { progress } = await addDrawing(store);

      const [, firstRead, , secondRead] = await Promise.all([
        store.saveProgress('drawing-1', { ...progress, paletteId: 'first' }),
        store.getDrawing('drawing-1'),
        store.saveProgress('drawing-1', { ...progress, paletteId: 'second' }),
        store.getDrawing('drawing-1'),
      ]);

      expect([firstRead?.progress.paletteId, secondRead?.progress.paletteId]).toEqual(['first', 'second']);
    });
  });
});
