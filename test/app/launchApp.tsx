import { act, render, screen } from '@testing-library/react-native';

import { Root } from '../../src/Root';
import type { DrawingStore } from '../../src/storage/DrawingStore';
import type { Drawing } from '../../src/types/drawing';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { openSqlJsStore, type SqlJsStore } from '../storage/openSqlJsStore';
import { addDrawing } from '../storage/storeHelpers';

/** Friday 8 January 2027, 19:00 local time. */
const LAUNCH_TIME = new Date(2027, 0, 8, 19);

/** A render can start a query whose result causes another render; this many rounds complete every such chain. */
const FLUSH_ROUND_COUNT = 5;
const FLUSH_ROUND_DURATION_MS = 20;

export interface TestApp {
  store: SqlJsStore;
  services: FakeServices;
}

beforeEach(() => {
  jest.useFakeTimers({ now: LAUNCH_TIME, doNotFake: ['nextTick', 'setImmediate'] });
});

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await advanceTime(FLUSH_ROUND_DURATION_MS);
  }
}

export async function renderRoot(services: FakeServices, openStore: () => Promise<DrawingStore>): Promise<void> {
  render(<Root services={services} openStore={openStore} />);
  await flushUpdates();
}

/** Starts the whole app on the real SQL store, with `drawings` already in the journal. */
export async function launchApp(drawings: Drawing[] = [], services = createFakeServices()): Promise<TestApp> {
  const store = await openSqlJsStore();
  for (const drawing of drawings) {
    await addDrawing(store, drawing);
  }
  await renderRoot(services, () => Promise.resolve(store));
  return { store, services };
}

/** Discards everything held in memory and starts the app again on the same files. */
export async function restartApp({ store, services }: TestApp): Promise<TestApp> {
  screen.unmount();
  const reopenedStore = await store.restart();
  await renderRoot(services, () => Promise.resolve(reopenedStore));
  return { store: reopenedStore, services };
}
