import { Skia, type SkImage } from '@shopify/react-native-skia';

import { UnreadableImageError } from '../types/errors';

/** The caller disposes of the result. */
export function decodeImageBytes(encodedBytes: Uint8Array): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encodedBytes));
  if (!image) {
    throw new UnreadableImageError(`Skia could not decode encodedBytes of length ${encodedBytes.length}`);
  }
  return image;
}
