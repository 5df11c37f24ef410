import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { ImageFile, PhotoLibrary } from './Services';

/** With these options the picker copies the file without decoding it, so its pixel count can be checked first. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

function getSelectedImage(result: ImagePickerResult): ImageFile | null {
  if (result.canceled) {
    return null;
  }
  const [{ uri, width, height }] = result.assets;
  return { uri, width, height };
}

export const photoLibrary: PhotoLibrary = {
  async requestPermission() {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    return granted;
  },

  async pickPhoto() {
    return getSelectedImage(await launchImageLibraryAsync(PICKER_OPTIONS));
  },

  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    if (!result) {
      return null;
    }
    if ('code' in result) {
      throw new Error(`The pending photo selection failed with code ${result.code}: ${result.message}`);
    }
    return getSelectedImage(result);
  },
};
