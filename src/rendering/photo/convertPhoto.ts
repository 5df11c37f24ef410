import type { SkImage } from '@shopify/react-native-skia';
import { delay } from 'es-toolkit';

import { runConversion } from '../../logic/photo/pipeline';
import type { ColouringPage } from '../../types/lineArt';

import { readPhotoPixels } from './readPhotoPixels';

/** Side length of the square image that `convertPhoto` expects. */
export const CONVERSION_SIZE_PX = 768;

interface ConversionOptions {
  signal?: AbortSignal;
  /** Receives rising fractions up to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * Converts a square photo to a colouring page, yielding to the event loop between stages. The caller disposes `image`.
 * Rejects with `PhotoRejectedError` for an unusable photo, and with an `AbortError` once `signal` is aborted.
 */
export async function convertPhoto(
  image: SkImage,
  { signal, onProgress }: ConversionOptions = {},
): Promise<ColouringPage> {
  await delay(0, { signal });
  const stages = runConversion(readPhotoPixels(image));
  for (;;) {
    await delay(0, { signal });
    const stage = stages.next();
    if (stage.done) {
      onProgress?.(1);
      return stage.value;
    }
    onProgress?.(stage.value);
  }
}
