import type { Point } from '../../types/geometry';

import type { Subpath } from './pathData';
import { RADIANS_PER_DEGREE } from './point';

export type Transform = (point: Point) => Point;

/** Applied about the origin in this order: mirror and scale, rotate, then move to `x`, `y`. */
export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** A further horizontal factor. */
  scaleX?: number;
  /** A further vertical factor; a negative one gives a reflection in water. */
  scaleY?: number;
  /** In degrees, clockwise. */
  rotation?: number;
  /** Swaps left and right. */
  isMirrored?: boolean;
}

export function createTransform(placement: Placement): Transform {
  const { x = 0, y = 0, scale = 1, scaleX = 1, scaleY = 1, rotation = 0, isMirrored = false } = placement;
  const cosine = Math.cos(rotation * RADIANS_PER_DEGREE);
  const sine = Math.sin(rotation * RADIANS_PER_DEGREE);
  const factorX = scale * scaleX * (isMirrored ? -1 : 1);
  const factorY = scale * scaleY;
  return (point) => {
    const scaledX = point.x * factorX;
    const scaledY = point.y * factorY;
    return { x: x + scaledX * cosine - scaledY * sine, y: y + scaledX * sine + scaledY * cosine };
  };
}

/** Returns a transform that applies `inner`, if there is one, and then `outer`. */
export function composeTransforms(outer: Transform, inner: Transform | undefined): Transform {
  return inner ? (point) => outer(inner(point)) : outer;
}

export function transformSubpath({ curves, isClosed }: Subpath, transform: Transform): Subpath {
  return { curves: curves.map((curve) => curve.map(transform)), isClosed };
}
