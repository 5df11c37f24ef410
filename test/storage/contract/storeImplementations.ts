import type { DrawingStore } from '../../../src/storage/DrawingStore';
import { createInMemoryDrawingStore, type DrawingStoreControls } from '../../fakes/inMemoryDrawingStore';
import { openSqlJsStore } from '../openSqlJsStore';

export type TestStore = DrawingStore & DrawingStoreControls;

/** Every contract test runs on both, so that the fake cannot drift from the real store. */
export const STORE_IMPLEMENTATIONS: { name: string; openStore: () => Promise<TestStore> }[] = [
  { name: 'the in-memory store', openStore: () => Promise.resolve(createInMemoryDrawingStore()) },
  { name: 'the SQLite store', openStore: openSqlJsStore },
];
