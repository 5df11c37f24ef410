import { AlphaType, ColorType, FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';

import { GRID_SIZE } from '../../logic/photo/grid';
import type { PhotoPixels } from '../../logic/photo/pipeline';

function scaleOverWhite(image: SkImage, sizePx: number): SkImage {
  const surface = Skia.Surface.Make(sizePx, sizePx);
  if (!surface) {
    throw new Error(`Skia.Surface.Make returned null for sizePx ${sizePx}`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  const source = Skia.XYWHRect(0, 0, image.width(), image.height());
  canvas.drawImageRectOptions(image, source, Skia.XYWHRect(0, 0, sizePx, sizePx), FilterMode.Linear, MipmapMode.None);
  const scaledImage = surface.makeImageSnapshot();
  surface.dispose();
  return scaledImage;
}

function readRgba(image: SkImage): Uint8Array {
  const pixels = image.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!(pixels instanceof Uint8Array)) {
    throw new Error(`readPixels returned no bytes for an image of width ${image.width()}`);
  }
  return pixels;
}

export function readPhotoPixels(image: SkImage): PhotoPixels {
  const fineImage = scaleOverWhite(image, 2 * GRID_SIZE);
  const gridImage = scaleOverWhite(fineImage, GRID_SIZE);
  try {
    return { gridPixels: readRgba(gridImage) };
  } finally {
    fineImage.dispose();
    gridImage.dispose();
  }
}
