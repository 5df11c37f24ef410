import { mapValues, noop } from 'es-toolkit';

import type { Services } from '../src/services/Services';
import type { DrawingStore } from '../src/storage/DrawingStore';
import { DamagedDrawingError, DiskFullError } from '../src/types/errors';

export type FaultName =
  | 'crash'
  | 'damaged-files'
  | 'disk-full'
  | 'open-error'
  | 'photo-denied'
  | 'read-error'
  | 'read-hang'
  | 'write-error'
  | 'write-hang';

async function applyFaults(faults: Set<FaultName>, access: 'read' | 'write'): Promise<void> {
  if (faults.has(`${access}-hang`)) {
    await new Promise(noop);
  }
  if (faults.has(`${access}-error`)) {
    throw new Error(`Injected fault: ${access}-error`);
  }
  if (access === 'write' && faults.has('disk-full')) {
    throw new DiskFullError('Injected fault: write');
  }
}

export function addStoreFaults(store: DrawingStore, faults: Set<FaultName>): DrawingStore {
  return mapValues(store, (method, methodName) => async (...methodArguments: unknown[]) => {
    await applyFaults(faults, /^(get|list|read)/.test(methodName) ? 'read' : 'write');
    if (faults.has('damaged-files') && methodName.startsWith('read')) {
      throw new DamagedDrawingError(String(methodArguments[0]));
    }
    return Reflect.apply(method, store, methodArguments) as unknown;
  }) as DrawingStore;
}

export function addServiceFaults(services: Services, faults: Set<FaultName>): Services {
  const { imageFiles, photoLibrary } = services;
  return {
    ...services,
    imageFiles: {
      ...imageFiles,
      async transformImage(uri, transform) {
        await applyFaults(faults, 'write');
        return imageFiles.transformImage(uri, transform);
      },
    },
    photoLibrary: {
      ...photoLibrary,
      requestPermission: async () => !faults.has('photo-denied') && (await photoLibrary.requestPermission()),
    },
    async shareImage(cachePath) {
      await applyFaults(faults, 'write');
      await services.shareImage(cachePath);
    },
    // Screens call this while rendering, so its exception reaches the root error boundary.
    getCalendarPreferences() {
      if (faults.has('crash')) {
        throw new Error('Injected fault: crash');
      }
      return services.getCalendarPreferences();
    },
  };
}
