import { clamp } from 'es-toolkit';

import type { Rectangle, Size } from '../../types/geometry';
import { MIN_CROP_SIDE_PX } from '../photo/rejection';

import { getContentBounds, MAX_ZOOM, toSourcePoint, type Viewport, type ViewportLayout } from './viewport';

/** Scales `image` to cover a square frame. The zoom stops where the crop would become too small to convert. */
export function createCropLayout(image: Size, frameSide: number): ViewportLayout {
  const shortSidePx = Math.min(image.width, image.height);
  const pointsPerPixel = frameSide / shortSidePx;
  return {
    frame: { width: frameSide, height: frameSide },
    content: { width: image.width * pointsPerPixel, height: image.height * pointsPerPixel },
    maxZoom: clamp(shortSidePx / MIN_CROP_SIDE_PX, 1, MAX_ZOOM),
  };
}

/** Returns the framed square in whole pixels inside `image`. Android rejects a crop that overhangs. */
export function getCropRectangle(image: Size, viewport: Viewport, layout: ViewportLayout): Rectangle {
  const sidePx = Math.round(Math.min(image.width, image.height) / viewport.zoom);
  const origin = toSourcePoint({ x: 0, y: 0 }, getContentBounds(viewport, layout), image.width);
  return {
    x: clamp(Math.round(origin.x), 0, image.width - sidePx),
    y: clamp(Math.round(origin.y), 0, image.height - sidePx),
    width: sidePx,
    height: sidePx,
  };
}
