import { buildDrawing } from '../../builders';
import { addDrawing, buildFilledProgress, FIRST_PAGE, listDrawingIds } from '../storeHelpers';

import { STORE_IMPLEMENTATIONS, type TestStore } from './storeImplementations';

const FINISHED_AT = '2027-01-08T13:00:00.000Z';

describe.each(STORE_IMPLEMENTATIONS)('$name', ({ openStore }) => {
  let store: TestStore;

  beforeEach(async () => {
    store = await openStore();
  });

  async function addDrawingsOnDates(localDates: string[]): Promise<void> {
    for (const localDate of localDates) {
      await addDrawing(store, buildDrawing({ id: localDate, localDate }));
    }
  }

  describe('listDrawings', () => {
    it('summarises the latest progress', async () => {
      const drawing = await addDrawing(store);
      await store.saveProgress('drawing-1', buildFilledProgress(drawing, { finishedAt: FINISHED_AT }));

      expect(await store.listDrawings(FIRST_PAGE)).toEqual([
        {
          id: 'drawing-1',
          source: 'checkin',
          createdAt: '2027-01-08T12:00:00.000Z',
          localDate: '2027-01-08',
          checkIn: drawing.checkIn,
          status: 'finished',
          fills: { 0: '#FF0000' },
          isDamaged: false,
        },
      ]);
    });

    it('orders by local date even when travel reversed the instants', async () => {
      await addDrawing(
        store,
        buildDrawing({ id: 'auckland', localDate: '2027-01-09', createdAt: '2027-01-08T12:00:00.000Z' }),
      );
      await addDrawing(
        store,
        buildDrawing({ id: 'honolulu', localDate: '2027-01-08', createdAt: '2027-01-08T23:00:00.000Z' }),
      );

      expect(await listDrawingIds(store)).toEqual(['auckland', 'honolulu']);
    });

    it('orders one day by time, newest first', async () => {
      await addDrawing(store, buildDrawing({ id: 'evening', createdAt: '2027-01-08T20:00:00.000Z' }));
      await addDrawing(store, buildDrawing({ id: 'morning', createdAt: '2027-01-08T08:00:00.000Z' }));

      expect(await listDrawingIds(store)).toEqual(['evening', 'morning']);
    });

    it('filters by month', async () => {
      await addDrawingsOnDates(['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01']);

      expect(await listDrawingIds(store, { month: '2026-12' })).toEqual(['2026-12-31', '2026-12-01']);
    });

    it('returns the requested page', async () => {
      await addDrawingsOnDates(['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04', '2027-01-05']);

      expect(await listDrawingIds(store, { offset: 1, limit: 2 })).toEqual(['2027-01-04', '2027-01-03']);
    });
  });

  describe('listDrawingMonths', () => {
    it('returns each month once, newest first', async () => {
      await addDrawingsOnDates(['2026-10-05', '2027-01-01', '2026-10-20']);

      expect(await store.listDrawingMonths()).toEqual(['2027-01', '2026-10']);
    });
  });

  describe('getLastUnfinishedDrawing', () => {
    it('returns the drawing created last', async () => {
      await addDrawingsOnDates(['2027-01-08', '2027-01-07']);

      expect(await store.getLastUnfinishedDrawing()).toMatchObject({ id: '2027-01-07' });
    });

    it('prefers an older drawing that was saved since', async () => {
      const olderDrawing = await addDrawing(store, buildDrawing({ id: 'older' }));
      await addDrawing(store, buildDrawing({ id: 'newer' }));

      await store.saveProgress('older', buildFilledProgress(olderDrawing));

      expect(await store.getLastUnfinishedDrawing()).toMatchObject({ id: 'older' });
    });

    it('returns null when every drawing is finished', async () => {
      await addDrawing(store, buildDrawing({ progress: { finishedAt: FINISHED_AT } }));

      expect(await store.getLastUnfinishedDrawing()).toBeNull();
    });
  });
});
