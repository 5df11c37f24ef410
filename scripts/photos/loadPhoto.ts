import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import sharp from 'sharp';

import { assertCropSize } from '../../src/logic/photo/rejection';
import { CONVERSION_SIZE_PX } from '../../src/rendering/photo/convertPhoto';
import { UnreadableImageError } from '../../src/types/errors';

/**
 * Returns the RGBA pixels of the upright centre square of a photo, `CONVERSION_SIZE_PX` a side. This stands where the
 * app uses the image manipulator, which Node lacks.
 */
export async function decodeCentreSquare(encodedPhoto: Uint8Array): Promise<Uint8Array> {
  const throwUnreadable = (cause: unknown): never => {
    throw new UnreadableImageError(`encodedPhoto of ${encodedPhoto.length} bytes could not be decoded`, { cause });
  };
  const readMetadata = async () => sharp(encodedPhoto).metadata();

  const { width, height } = await readMetadata().catch(throwUnreadable);
  assertCropSize(Math.min(width, height));
  return sharp(encodedPhoto)
    .autoOrient()
    .resize(CONVERSION_SIZE_PX, CONVERSION_SIZE_PX)
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer()
    .catch(throwUnreadable);
}

/** Wraps the result of `decodeCentreSquare`. The caller disposes the image. */
export function createSkiaImage(rgbaPixels: Uint8Array): SkImage {
  const size = { width: CONVERSION_SIZE_PX, height: CONVERSION_SIZE_PX };
  const image = Skia.Image.MakeImage(
    { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul },
    Skia.Data.fromBytes(rgbaPixels),
    4 * CONVERSION_SIZE_PX,
  );
  if (!image) {
    throw new Error(`Skia.Image.MakeImage returned null for rgbaPixels of length ${rgbaPixels.length}`);
  }
  return image;
}
