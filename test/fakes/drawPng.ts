import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import type { Size } from '../../src/types/geometry';

export interface EncodedImage extends Size {
  bytes: Uint8Array;
}

/** Encodes whatever `draw` paints on a transparent canvas of `size`. */
export function drawPng(size: Size, draw: (canvas: SkCanvas) => void): EncodedImage {
  const { width, height } = size;
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Skia could not allocate a surface of width ${width} and height ${height}`);
  }

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  draw(canvas);

  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes();
  snapshot.dispose();
  surface.dispose();
  return { bytes, width, height };
}
