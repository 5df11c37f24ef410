import { decodeImageBytes } from '../../src/services/decodeImageBytes';
import { photoLibrary } from '../../src/services/photoLibrary';
import type { ImageFile, Services } from '../../src/services/Services';
import { transformImage } from '../../src/services/transformImage';

/** Runs the real picker and manipulator. Their temporary files are object URLs, which are deleted by revoking them. */
export function createBrowserPhotoServices(): Pick<Services, 'imageFiles' | 'photoLibrary'> {
  const objectUrls = new Set<string>();

  function trackImage(image: ImageFile): ImageFile {
    objectUrls.add(image.uri);
    return image;
  }

  function revokeImage(uri: string): void {
    URL.revokeObjectURL(uri);
    objectUrls.delete(uri);
  }

  return {
    photoLibrary: {
      ...photoLibrary,

      async pickPhoto() {
        const photo = await photoLibrary.pickPhoto();
        return photo && trackImage(photo);
      },
    },

    imageFiles: {
      transformImage: async (uri, transform) => trackImage(await transformImage(uri, transform)),

      async decodeImage(uri) {
        const response = await fetch(uri);
        return decodeImageBytes(new Uint8Array(await response.arrayBuffer()));
      },

      deleteImage(uri) {
        revokeImage(uri);
        return Promise.resolve();
      },

      deleteAllImages() {
        objectUrls.forEach(revokeImage);
        return Promise.resolve();
      },
    },
  };
}
