import type { Point, Rectangle, Size } from '../../types/geometry';

// These functions also run on the UI thread. A worklet is not hoisted, so each is declared before its callers.

export const MAX_ZOOM = 6;

export interface Viewport {
  zoom: number;
  /** Displacement of the content's centre from the frame's centre, in points. */
  offsetX: number;
  offsetY: number;
}

export interface ViewportLayout {
  frame: Size;
  /** The size of the content at zoom 1. */
  content: Size;
  maxZoom: number;
}

export const INITIAL_VIEWPORT: Viewport = { zoom: 1, offsetX: 0, offsetY: 0 };

/** Content shorter than the frame stays centred; longer content always covers the frame. */
function clampOffset(offset: number, contentLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = (contentLength - frameLength) / 2;
  return maxOffset <= 0 ? 0 : Math.min(Math.max(offset, -maxOffset), maxOffset);
}

export function panViewport(viewport: Viewport, layout: ViewportLayout, translation: Point): Viewport {
  'worklet';
  const { zoom } = viewport;
  return {
    zoom,
    offsetX: clampOffset(viewport.offsetX + translation.x, layout.content.width * zoom, layout.frame.width),
    offsetY: clampOffset(viewport.offsetY + translation.y, layout.content.height * zoom, layout.frame.height),
  };
}

/** Multiplies the zoom by `factor`, keeping the content under `focalPoint` stationary where the bounds allow. */
export function zoomViewport(viewport: Viewport, layout: ViewportLayout, factor: number, focalPoint: Point): Viewport {
  'worklet';
  const zoom = Math.min(Math.max(viewport.zoom * factor, 1), layout.maxZoom);
  const growth = zoom / viewport.zoom - 1;
  return panViewport({ ...viewport, zoom }, layout, {
    x: (layout.frame.width / 2 + viewport.offsetX - focalPoint.x) * growth,
    y: (layout.frame.height / 2 + viewport.offsetY - focalPoint.y) * growth,
  });
}

/** Returns the bounds of the content in frame coordinates. */
export function getContentBounds(viewport: Viewport, layout: ViewportLayout): Rectangle {
  'worklet';
  const width = layout.content.width * viewport.zoom;
  const height = layout.content.height * viewport.zoom;
  return {
    x: (layout.frame.width - width) / 2 + viewport.offsetX,
    y: (layout.frame.height - height) / 2 + viewport.offsetY,
    width,
    height,
  };
}

/** Converts a point in the frame to the coordinates of content that is `sourceWidth` units wide. */
export function toSourcePoint(framePoint: Point, contentBounds: Rectangle, sourceWidth: number): Point {
  'worklet';
  const unitsPerPoint = sourceWidth / contentBounds.width;
  return { x: (framePoint.x - contentBounds.x) * unitsPerPoint, y: (framePoint.y - contentBounds.y) * unitsPerPoint };
}
