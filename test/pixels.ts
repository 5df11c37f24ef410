import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';

import type { Rectangle } from '../src/types/geometry';
import type { HexColour } from '../src/types/palette';

const BYTES_PER_PIXEL = 4;

/** Returns the distinct colours inside `area`. */
export function listColours(image: SkImage, { x, y, width, height }: Rectangle): HexColour[] {
  const pixels = image.readPixels(x, y, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (pixels === null) {
    throw new Error(`readPixels returned null at ${x}, ${y}`);
  }

  const bytes = Buffer.from(pixels as Uint8Array);
  const colours = new Set<HexColour>();
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_PIXEL) {
    colours.add(`#${bytes.toString('hex', offset, offset + 3).toUpperCase()}`);
  }
  return [...colours];
}
