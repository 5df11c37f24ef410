import { attemptAsync } from 'es-toolkit';

import type { DrawingStore } from '../../src/storage/DrawingStore';
import { buildCheckIn, buildDrawing, buildGridLineArt, buildPalette } from '../builders';

import { createFaultInjector, type WriteFault } from './faultInjection';
import { openSqlJsStore } from './openSqlJsStore';
import { readSnapshot } from './readSnapshot';
import { addDrawing, buildFilledProgress } from './storeHelpers';

jest.mock('../../src/services/reportError');

type Operation = (store: DrawingStore) => Promise<void>;

const drawing = buildDrawing();
const pendingCheckIn = buildCheckIn({ id: 'pending' });

const OPERATIONS: Record<string, Operation> = {
  'saving a check-in': (store) => store.saveCheckIn(buildCheckIn({ id: 'new' })),
  'creating a drawing': (store) =>
    store.createDrawing(buildDrawing({ id: 'new', checkIn: pendingCheckIn }), buildGridLineArt()),
  'saving a fill': (store) => store.saveProgress(drawing.id, buildFilledProgress(drawing)),
  'finishing a drawing': (store) =>
    store.saveProgress(drawing.id, buildFilledProgress(drawing, { finishedAt: '2027-01-08T13:00:00.000Z' })),
  'deleting a drawing': (store) => store.deleteDrawing(drawing.id),
  'deleting the default palette': (store) => store.deletePalette('palette-1'),
  'deleting all data': (store) => store.deleteAllData(),
};

/** Runs `operation` on a small journal with `fault` injected, then restarts and reads what is stored. */
async function runAndRestart(operation: Operation, fault: WriteFault | null = null) {
  const faultInjector = createFaultInjector(await openSqlJsStore());
  const store = await openSqlJsStore(faultInjector);
  await addDrawing(store, drawing);
  await addDrawing(store, buildDrawing({ id: 'photo', source: 'photo' }));
  await store.saveCheckIn(pendingCheckIn);
  await store.savePalette(buildPalette());
  await store.updateSettings({ defaultPaletteId: 'palette-1' });

  faultInjector.setFault(fault);
  const [error] = await attemptAsync(() => operation(store));
  const writeCount = faultInjector.getWriteCount();
  faultInjector.setFault(null);

  return { isAcknowledged: error === null, writeCount, snapshot: await readSnapshot(await store.restart()) };
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  it.each(['error', 'crash'] as const)(
    'is complete if acknowledged, and otherwise absent, after any %s',
    async (kind) => {
      const unchanged = await runAndRestart(() => Promise.resolve());
      const completed = await runAndRestart(operation);
      expect(completed.snapshot).not.toEqual(unchanged.snapshot);

      for (let writeIndex = 0; writeIndex < completed.writeCount; writeIndex++) {
        const { isAcknowledged, snapshot } = await runAndRestart(operation, { writeIndex, kind });

        const expectedSnapshot = isAcknowledged ? completed.snapshot : unchanged.snapshot;
        expect({ writeIndex, snapshot }).toEqual({ writeIndex, snapshot: expectedSnapshot });
      }
    },
  );
});

describe('without a restart', () => {
  it.each(['deleting a drawing', 'deleting all data'])('%s leaves no row or file', async (operationName) => {
    const store = await openSqlJsStore();
    await addDrawing(store, drawing);

    await OPERATIONS[operationName](store);

    expect(await readSnapshot(store)).toEqual({
      check_ins: [],
      drawings: [],
      fill_states: [],
      palettes: [],
      settings: [],
    });
  });

  it('a drawing whose row is rejected leaves no file', async () => {
    const store = await openSqlJsStore();
    store.database.setDiskFull(true);

    await expect(addDrawing(store, buildDrawing({ source: 'photo' }))).rejects.toThrow();

    expect(await store.files.listFiles('drawings')).toEqual([]);
  });
});
