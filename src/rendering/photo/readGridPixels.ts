import { AlphaType, ColorType, FilterMode, MipmapMode, Skia, TileMode, type SkImage } from '@shopify/react-native-skia';

import { GRID_SIZE } from '../../logic/photo/grid';

/** Bilinear sampling skips pixels when it shrinks an image by more than half, so the scaling takes two steps. */
const INTERMEDIATE_SIZE_PX = 384;
/** Removes sensor noise and JPEG artefacts, and keeps eyelids. */
const BLUR_SIGMA_PX = 0.7;

/** Returns a copy of `image` that is scaled, blurred and composited over white. */
function resampleImage(image: SkImage, sizePx: number, blurSigmaPx = 0): SkImage {
  const surface = Skia.Surface.Make(sizePx, sizePx);
  if (!surface) {
    throw new Error(`Skia.Surface.Make returned null for sizePx ${sizePx}`);
  }
  const paint = Skia.Paint();
  if (blurSigmaPx > 0) {
    paint.setImageFilter(Skia.ImageFilter.MakeBlur(blurSigmaPx, blurSigmaPx, TileMode.Clamp));
  }
  const source = Skia.XYWHRect(0, 0, image.width(), image.height());
  const destination = Skia.XYWHRect(0, 0, sizePx, sizePx);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.None, paint);

  const resampledImage = surface.makeImageSnapshot();
  paint.dispose();
  surface.dispose();
  return resampledImage;
}

function readRgba(image: SkImage): Uint8Array {
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  if (!(pixels instanceof Uint8Array)) {
    throw new Error(`readPixels returned no bytes for an image of width ${size.width}`);
  }
  return pixels;
}

/** Returns `image` as blurred, opaque RGBA pixels, `GRID_SIZE` a side. */
export function readGridPixels(image: SkImage): Uint8Array {
  const blurredImage = resampleImage(image, INTERMEDIATE_SIZE_PX, BLUR_SIGMA_PX);
  const gridImage = resampleImage(blurredImage, GRID_SIZE);
  try {
    return readRgba(gridImage);
  } finally {
    blurredImage.dispose();
    gridImage.dispose();
  }
}
