import { buildCheckIn } from '../../builders';
import { addDrawing } from '../storeHelpers';

import { STORE_IMPLEMENTATIONS, type TestStore } from './storeImplementations';

describe.each(STORE_IMPLEMENTATIONS)('$name', ({ openStore }) => {
  let store: TestStore;

  beforeEach(async () => {
    store = await openStore();
  });

  describe('saveCheckIn', () => {
    it('stores every answer', async () => {
      const checkIn = buildCheckIn({
        feelings: ['tense', 'calm', 'low'],
        note: 'Long day',
        bodyAreas: ['hands', 'chest'],
        need: 'space',
      });

      await store.saveCheckIn(checkIn);

      expect(await store.getPendingCheckIn()).toEqual(checkIn);
    });

    it('replaces a check-in with the same id', async () => {
      await store.saveCheckIn(buildCheckIn({ need: 'rest' }));
      await store.saveCheckIn(buildCheckIn({ need: 'energy' }));

      expect(await store.listCheckIns('2027-01-08', '2027-01-08')).toMatchObject([{ need: 'energy' }]);
    });

    it('keeps the drawing of a check-in that is saved again', async () => {
      await addDrawing(store);

      await store.saveCheckIn(buildCheckIn({ id: 'drawing-1-check-in', need: 'energy' }));

      expect(await store.getDrawing('drawing-1')).toMatchObject({ checkIn: { need: 'energy' } });
    });
  });

  describe('getPendingCheckIn', () => {
    it('returns the newest check-in without a drawing', async () => {
      await store.saveCheckIn(buildCheckIn({ id: 'newer', localDate: '2027-01-07' }));
      await store.saveCheckIn(buildCheckIn({ id: 'older', localDate: '2027-01-06' }));

      expect(await store.getPendingCheckIn()).toMatchObject({ id: 'newer' });
    });

    it('ignores a check-in that has a drawing', async () => {
      await addDrawing(store);

      expect(await store.getPendingCheckIn()).toBeNull();
    });
  });

  describe('deletePendingCheckIn', () => {
    it('removes a check-in without a drawing', async () => {
      await store.saveCheckIn(buildCheckIn());

      await store.deletePendingCheckIn('check-in-1');

      expect(await store.listCheckInDates()).toEqual([]);
    });

    it('keeps a check-in that has a drawing', async () => {
      await addDrawing(store);

      await store.deletePendingCheckIn('drawing-1-check-in');

      expect(await store.listCheckInDates()).toEqual(['2027-01-08']);
    });

    it('ignores an unknown id', async () => {
      await expect(store.deletePendingCheckIn('unknown')).resolves.toBeUndefined();
    });
  });

  describe('listCheckIns', () => {
    it('includes both ends of the range, oldest first', async () => {
      for (const localDate of ['2027-01-07', '2027-01-04', '2027-01-05', '2027-01-08']) {
        await store.saveCheckIn(buildCheckIn({ id: localDate, localDate }));
      }

      const checkIns = await store.listCheckIns('2027-01-05', '2027-01-07');

      expect(checkIns).toMatchObject([{ localDate: '2027-01-05' }, { localDate: '2027-01-07' }]);
    });

    it('orders one day by time', async () => {
      await store.saveCheckIn(buildCheckIn({ id: 'evening', createdAt: '2027-01-08T20:00:00.000Z' }));
      await store.saveCheckIn(buildCheckIn({ id: 'morning', createdAt: '2027-01-08T08:00:00.000Z' }));

      expect(await store.listCheckIns('2027-01-08', '2027-01-08')).toMatchObject([
        { id: 'morning' },
        { id: 'evening' },
      ]);
    });
  });

  describe('listCheckInDates', () => {
    it('returns each date once, in ascending order', async () => {
      await store.saveCheckIn(buildCheckIn({ id: 'first', localDate: '2027-01-01' }));
      await store.saveCheckIn(buildCheckIn({ id: 'second', localDate: '2026-12-31' }));
      await store.saveCheckIn(buildCheckIn({ id: 'third', localDate: '2027-01-01' }));

      expect(await store.listCheckInDates()).toEqual(['2026-12-31', '2027-01-01']);
    });
  });
});
