import { openSettings } from 'expo-linking';

import { detectDiskFull } from './detectDiskFull';
import { createCacheFileStorage } from './deviceFileStorage';
import { deviceImageFiles } from './deviceImageFiles';
import { photoLibrary } from './photoLibrary';
import { portableServices } from './portableServices';
import type { Services } from './Services';
import { shareImage } from './shareImage';

export function createPhoneServices(): Services {
  return {
    ...portableServices,
    cacheFiles: createCacheFileStorage(),
    imageFiles: deviceImageFiles,
    photoLibrary: {
      ...photoLibrary,
      // Both copy the photo into the cache directory.
      pickPhoto: () => detectDiskFull('pickPhoto', () => photoLibrary.pickPhoto()),
      getPendingPhoto: () => detectDiskFull('getPendingPhoto', () => photoLibrary.getPendingPhoto()),
    },
    openSystemSettings: openSettings,
    shareImage,
  };
}
