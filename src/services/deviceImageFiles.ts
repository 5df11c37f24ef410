import { Directory, File, Paths } from 'expo-file-system';

import { decodeImageBytes } from './decodeImageBytes';
import { detectDiskFull } from './detectDiskFull';
import { deleteIfExists } from './deviceFileStorage';
import type { ImageFiles } from './Services';
import { transformImage } from './transformImage';

/** The cache subdirectories that expo-image-picker and expo-image-manipulator write to. */
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export const deviceImageFiles: ImageFiles = {
  transformImage: (uri, transform) => detectDiskFull('transformImage', () => transformImage(uri, transform)),

  // `Skia.Data.fromURI` is unsuitable: on a phone it never rejects, even when the file is missing.
  decodeImage: async (uri) => decodeImageBytes(await new File(uri).bytes()),

  deleteImage: (uri) => deleteIfExists(new File(uri)),

  async deleteAllImages() {
    await Promise.all(TEMPORARY_DIRECTORY_NAMES.map((name) => deleteIfExists(new Directory(Paths.cache, name))));
  },
};
