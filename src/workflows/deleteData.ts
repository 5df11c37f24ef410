import { deleteTemporaryFiles, type Runtime } from './runtime';
import { deleteExports } from './shareDrawing';

export async function deleteDrawing({ services, store, progressStore }: Runtime, drawingId: string): Promise<void> {
  await deleteExports(services);
  await store.deleteDrawing(drawingId);
  progressStore.getState().removeEntry(drawingId);
}

export async function deleteAllData({ services, store, progressStore, pendingInputs }: Runtime): Promise<void> {
  await deleteTemporaryFiles(services);
  await store.deleteAllData();
  progressStore.getState().removeAllEntries();
  pendingInputs.setState({ checkIns: [], photo: null });
  // Clearing flags writes a file, which on a full disk succeeds only after the deletions.
  await services.flags.clearFlags();
}
