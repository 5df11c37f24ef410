import type { SkImage } from '@shopify/react-native-skia';
import { delay } from 'es-toolkit';

import { convertPixels } from '../../logic/photo/pipeline';
import type { ColouringPage } from '../../types/lineArt';

import { readGridPixels } from './readGridPixels';

/** Side length of the square image that `convertPhoto` expects. */
export const CONVERSION_SIZE_PX = 768;

interface ConversionOptions {
  signal?: AbortSignal;
  /** Receives rising fractions from 0 to 1. */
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
  const endStage = (fraction: number) => {
    onProgress?.(fraction);
    return delay(0, { signal });
  };

  await endStage(0);
  const page = await convertPixels(readGridPixels(image), endStage);
  await endStage(1);
  return page;
}
