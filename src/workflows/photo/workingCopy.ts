import { assertCropSize } from '../../logic/photo/rejection';
import type { ImageFile, ImageFiles } from '../../services/Services';
import { UnreadableImageError } from '../../types/errors';
import type { Size } from '../../types/geometry';

/** Decoding takes 4 bytes a pixel, and running out of memory ends the process without an exception. */
export const MAX_PHOTO_MEGAPIXELS = 65;
const PIXELS_PER_MEGAPIXEL = 1_000_000;

/** A budget by area, so that a panorama keeps enough height for a sharp square crop. */
const WORKING_COPY_PIXEL_COUNT = 2048 * 1536;
const MAX_WORKING_COPY_SIDE_PX = 4096;

export class PhotoTooLargeError extends Error {
  override readonly name = 'PhotoTooLargeError';
}

function assertPhotoSize({ width, height }: Size): void {
  if (width <= 0 || height <= 0) {
    throw new UnreadableImageError(`Photo dimensions must be positive, received ${width} × ${height} px`);
  }
  if (width * height > MAX_PHOTO_MEGAPIXELS * PIXELS_PER_MEGAPIXEL) {
    throw new PhotoTooLargeError(`Photo must be at most ${MAX_PHOTO_MEGAPIXELS} MP, received ${width} × ${height} px`);
  }
  assertCropSize(Math.min(width, height));
}

/** Decodes `photo` once, into the upright, downscaled copy that is previewed and cropped. */
export async function createWorkingCopy(imageFiles: ImageFiles, photo: ImageFile): Promise<ImageFile> {
  assertPhotoSize(photo);
  const scale = Math.min(
    1,
    Math.sqrt(WORKING_COPY_PIXEL_COUNT / (photo.width * photo.height)),
    MAX_WORKING_COPY_SIDE_PX / Math.max(photo.width, photo.height),
  );
  return await imageFiles.transformImage(photo.uri, { width: Math.round(photo.width * scale) });
}
