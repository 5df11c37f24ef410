import { FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';

import { decodeImageBytes } from '../../src/services/decodeImageBytes';
import type { ImageFile, ImageFiles, ImageTransform } from '../../src/services/Services';
import { DiskFullError, UnreadableImageError } from '../../src/types/errors';
import type { Rectangle } from '../../src/types/geometry';

import { drawPng, type EncodedImage } from './drawPng';

export interface FakeImageFiles extends ImageFiles {
  /** While true, `transformImage` rejects with `DiskFullError`. */
  isDiskFull: boolean;
  addImage(image: EncodedImage): ImageFile;
  /** Returns the URIs of the temporary images that have not been deleted. */
  listImageUris(): string[];
}

/** Android is the strictest platform: it rejects an overhanging crop and truncates fractions. */
function assertValidCrop(crop: Rectangle, image: SkImage): void {
  const { x, y, width, height } = crop;
  const isInside = x >= 0 && y >= 0 && x + width <= image.width() && y + height <= image.height();
  if (!isInside || ![x, y, width, height].every(Number.isInteger)) {
    throw new RangeError(
      `crop must be integers inside ${image.width()} x ${image.height()}, received ${JSON.stringify(crop)}`,
    );
  }
}

function renderTransform(image: SkImage, transform: ImageTransform): EncodedImage {
  const { crop = { x: 0, y: 0, width: image.width(), height: image.height() }, width } = transform;
  assertValidCrop(crop, image);

  const height = Math.floor((width * crop.height) / crop.width);
  const source = Skia.XYWHRect(crop.x, crop.y, crop.width, crop.height);
  const destination = Skia.XYWHRect(0, 0, width, height);
  return drawPng({ width, height }, (canvas) => {
    canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.None);
  });
}

export function createFakeImageFiles(): FakeImageFiles {
  const bytesByUri = new Map<string, Uint8Array>();
  let imageCount = 0;

  function readBytes(uri: string): Promise<Uint8Array> {
    const bytes = bytesByUri.get(uri);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new UnreadableImageError(`No file exists at uri ${uri}`));
  }

  const imageFiles: FakeImageFiles = {
    isDiskFull: false,
    listImageUris: () => [...bytesByUri.keys()],

    addImage({ bytes, width, height }) {
      imageCount += 1;
      const uri = `file:///cache/image-${imageCount}.png`;
      bytesByUri.set(uri, bytes);
      return { uri, width, height };
    },

    async transformImage(uri, transform) {
      if (imageFiles.isDiskFull) {
        throw new DiskFullError('transformImage');
      }
      const image = decodeImageBytes(await readBytes(uri));
      try {
        return imageFiles.addImage(renderTransform(image, transform));
      } finally {
        image.dispose();
      }
    },

    decodeImage: async (uri) => decodeImageBytes(await readBytes(uri)),

    deleteImage(uri) {
      bytesByUri.delete(uri);
      return Promise.resolve();
    },

    deleteAllImages() {
      bytesByUri.clear();
      return Promise.resolve();
    },
  };
  return imageFiles;
}
