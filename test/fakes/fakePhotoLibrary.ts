import type { PhotoLibrary } from '../../src/services/Services';

import type { EncodedImage } from './drawPng';
import type { FakeImageFiles } from './fakeImageFiles';

export interface FakePhotoLibrary extends PhotoLibrary {
  isPermissionGranted: boolean;
  /**
   * The result of `pickPhoto`, usually from `drawPng`; null cancels the picker.
   * `width` and `height` are reported as given, so a test can describe an oversized or unreadable photo.
   */
  chosenPhoto: EncodedImage | null;
  /** The result of the next `getPendingPhoto` call. */
  pendingPhoto: EncodedImage | null;
}

/** Like the real picker, it adds a temporary copy to `imageFiles` for each selection. */
export function createFakePhotoLibrary(imageFiles: FakeImageFiles): FakePhotoLibrary {
  const library: FakePhotoLibrary = {
    isPermissionGranted: true,
    chosenPhoto: null,
    pendingPhoto: null,

    requestPermission: () => Promise.resolve(library.isPermissionGranted),

    pickPhoto: () => Promise.resolve(library.chosenPhoto && imageFiles.addImage(library.chosenPhoto)),

    getPendingPhoto() {
      const { pendingPhoto } = library;
      library.pendingPhoto = null;
      return Promise.resolve(pendingPhoto && imageFiles.addImage(pendingPhoto));
    },
  };
  return library;
}
