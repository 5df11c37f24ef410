import { portableServices } from '../../src/services/portableServices';
import type { Services } from '../../src/services/Services';

import { createBrowserFileStorage, type BrowserFileStorage } from './browserFileStorage';
import { createBrowserPhotoServices } from './browserPhotoServices';

/** Stands in for the system share sheet. */
async function downloadImage(cacheFiles: BrowserFileStorage, cachePath: string): Promise<void> {
  const bytes = await cacheFiles.readBytes(cachePath);
  if (!bytes) {
    throw new Error(`No file exists at cachePath ${cachePath}`);
  }

  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'image/png' }));
  link.download = cachePath.slice(cachePath.lastIndexOf('/') + 1);
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stands in for the app's page in the system settings. */
function showSystemSettingsNotice(): Promise<void> {
  window.alert('On a phone, this opens the settings for Tinge.');
  return Promise.resolve();
}

export function createPreviewServices(): Services {
  const cacheFiles = createBrowserFileStorage('cache');
  return {
    ...portableServices,
    ...createBrowserPhotoServices(),
    cacheFiles,
    openSystemSettings: showSystemSettingsNotice,
    shareImage: (cachePath) => downloadImage(cacheFiles, cachePath),
  };
}
