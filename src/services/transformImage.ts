import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { UnreadableImageError } from '../types/errors';

import type { ImageFile, ImageTransform } from './Services';

/** The caller releases the result. */
async function renderImage(uri: string, { crop, width }: ImageTransform): Promise<ImageRef> {
  // Contexts are never reused: on iOS, `reset` discards the orientation correction.
  const context = ImageManipulator.manipulate(uri);
  try {
    if (crop) {
      context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    }
    context.resize({ width });
    return await context.renderAsync();
  } catch (error) {
    throw new UnreadableImageError(`The image at uri ${uri} could not be rendered`, { cause: error });
  } finally {
    context.release();
  }
}

export async function transformImage(uri: string, transform: ImageTransform): Promise<ImageFile> {
  const image = await renderImage(uri, transform);
  try {
    // The default format, JPEG, has no alpha channel.
    const output = await image.saveAsync({ format: SaveFormat.PNG });
    return { uri: output.uri, width: output.width, height: output.height };
  } finally {
    image.release();
  }
}
