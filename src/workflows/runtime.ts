import type { SkTypeface } from '@shopify/react-native-skia';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { reportError } from '../services/reportError';
import type { ImageFile, Services } from '../services/Services';
import type { DrawingStore } from '../storage/DrawingStore';
import type { CheckIn } from '../types/checkIn';

import { createProgressStore, type ProgressState } from './progressStore';
import { deleteExports } from './shareDrawing';

/** Inputs that are waiting to become a drawing. They are kept out of route parameters, which any link can set. */
export interface PendingInputs {
  /** Oldest first. There are several only when storing them has failed. */
  checkIns: CheckIn[];
  photo: ImageFile | null;
}

/** The objects that live from launch until the app is closed. */
export interface Runtime {
  services: Services;
  store: DrawingStore;
  typeface: SkTypeface;
  /** The route name of the tab that was open when the app was last closed. */
  initialTabName: string | null;
  progressStore: StoreApi<ProgressState>;
  pendingInputs: StoreApi<PendingInputs>;
}

export async function deleteTemporaryFiles(services: Services): Promise<void> {
  await Promise.all([deleteExports(services), services.imageFiles.deleteAllImages()]);
}

/** The journal opens even when temporary files or flags are inaccessible; those failures are only logged. */
export async function startRuntime(services: Services, openStore: () => Promise<DrawingStore>): Promise<Runtime> {
  const [store, typeface, tabName] = await Promise.all([
    openStore(),
    services.loadTypeface(),
    services.flags.getFlag('lastOpenedTab').catch(reportError),
    deleteTemporaryFiles(services).catch(reportError),
  ]);
  // This call creates a temporary copy of the photo, so it must follow the clean-up.
  const photo = await services.photoLibrary.getPendingPhoto().catch(reportError);

  return {
    services,
    store,
    typeface,
    initialTabName: tabName ?? null,
    progressStore: createProgressStore(store),
    pendingInputs: createStore<PendingInputs>(() => ({ checkIns: [], photo: photo ?? null })),
  };
}
