import { createInMemoryDrawingStore } from '../../test/fakes/inMemoryDrawingStore';
import { addDrawing, buildFilledProgress } from '../../test/storage/storeHelpers';

import { createProgressStore } from './progressStore';

jest.mock('../services/reportError');

async function createFixture() {
  const store = createInMemoryDrawingStore();
  const drawing = await addDrawing(store);
  const { getState } = createProgressStore(store);
  return {
    store,
    getState,
    saveFill: () => getState().saveProgress(drawing.id, buildFilledProgress(drawing)),
    getStatus: () => getState().entries[drawing.id]?.saveStatus,
  };
}

it('is not saved until the latest of several writes completes', async () => {
  const { store, saveFill, getStatus } = await createFixture();
  jest.spyOn(store, 'saveProgress').mockResolvedValueOnce().mockReturnValueOnce(new Promise(jest.fn()));

  await Promise.race([saveFill(), saveFill()]);

  expect(getStatus()).toBe('saving');
});

it('keeps reporting a full disk while the next write is in progress', async () => {
  const { store, saveFill, getStatus } = await createFixture();
  store.setDiskFull(true);
  await saveFill();

  void saveFill();

  expect(getStatus()).toBe('disk_full');
});

it('is saved after a retry once space is free', async () => {
  const { store, getState, saveFill, getStatus } = await createFixture();
  store.setDiskFull(true);
  await saveFill();
  store.setDiskFull(false);

  await getState().retryFailedSaves();

  expect(getStatus()).toBe('saved');
});

it('does not restore an entry that was removed during its write', async () => {
  const { getState, saveFill } = await createFixture();

  const pendingSave = saveFill();
  getState().removeEntry('drawing-1');
  await pendingSave;

  expect(getState().entries).toEqual({});
});
