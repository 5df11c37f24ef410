import type { Point } from '../../types/geometry';

import { getDistance, getDistanceToSegment } from './point';

/** The vertices of a closed outline. The last connects to the first, which is not repeated. */
export type Ring = Point[];

/** The vertices of an open line. */
export type Polyline = Point[];

/** An outer ring followed by its holes. */
export type Polygon = Ring[];

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns a positive area for a ring that runs clockwise on screen, where y points down. */
export function getSignedArea(ring: Ring): number {
  // Measuring from the first vertex keeps the area of a tiny ring far from the origin precise.
  const origin = ring[0];
  let doubledArea = 0;
  for (let index = 2; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    doubledArea += (start.x - origin.x) * (end.y - origin.y) - (end.x - origin.x) * (start.y - origin.y);
  }
  return doubledArea / 2;
}

/** Returns the area inside the outer ring and outside the holes, whichever way each ring runs. */
export function getPolygonArea([outerRing, ...holes]: Polygon): number {
  return holes.reduce((area, hole) => area - Math.abs(getSignedArea(hole)), Math.abs(getSignedArea(outerRing)));
}

/** For no points, returns inverted infinite bounds, which overlap nothing. */
export function getBounds(points: Point[]): Bounds {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    left = x < left ? x : left;
    top = y < top ? y : top;
    right = x > right ? x : right;
    bottom = y > bottom ? y : bottom;
  }
  return { left, top, right, bottom };
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.left <= second.right && second.left <= first.right && first.top <= second.bottom && second.top <= first.bottom
  );
}

export function isPointInBounds({ x, y }: Point, bounds: Bounds): boolean {
  return x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom;
}

export function isPointInRing({ x, y }: Point, ring: Ring): boolean {
  let isInside = false;
  let start = ring[ring.length - 1];
  for (const end of ring) {
    if (start.y > y !== end.y > y && x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y)) {
      isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

/** Applies the even-odd rule, so the order of `rings` does not matter. */
export function isPointInPolygon(point: Point, rings: Ring[]): boolean {
  return rings.reduce((isInside, ring) => isInside !== isPointInRing(point, ring), false);
}

export function getDistanceToPolyline(point: Point, polyline: Polyline): number {
  let minDistance = Infinity;
  for (let index = 1; index < polyline.length; index++) {
    minDistance = Math.min(minDistance, getDistanceToSegment(point, polyline[index - 1], polyline[index]));
  }
  return minDistance;
}

export function convertRingToPolyline(ring: Ring): Polyline {
  return ring.concat(ring[0]);
}

/** Traces `polyline` out and back. As a hole, the ring has no area: it limits distances and excludes no point. */
export function convertPolylineToRing(polyline: Polyline): Ring {
  return polyline.concat(polyline.slice(1, -1).reverse());
}

export function getDistanceToRing(point: Point, ring: Ring): number {
  return getDistanceToPolyline(point, convertRingToPolyline(ring));
}

export function getPolylineLength(polyline: Polyline): number {
  let length = 0;
  for (let index = 1; index < polyline.length; index++) {
    length += getDistance(polyline[index - 1], polyline[index]);
  }
  return length;
}

export function expandBounds({ left, top, right, bottom }: Bounds, margin: number): Bounds {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

/** Returns the corners of `bounds`, clockwise from the top left. */
export function convertBoundsToRing({ left, top, right, bottom }: Bounds): Ring {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function getBoundsCentre({ left, top, right, bottom }: Bounds): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Returns the smallest bounds that contain the bounds of all `items`. */
export function getCombinedBounds(items: { bounds: Bounds }[]): Bounds {
  const combined = getBounds([]);
  items.forEach(({ bounds }) => {
    combined.left = Math.min(combined.left, bounds.left);
    combined.top = Math.min(combined.top, bounds.top);
    combined.right = Math.max(combined.right, bounds.right);
    combined.bottom = Math.max(combined.bottom, bounds.bottom);
  });
  return combined;
}

/** Tests the bounding box of each segment, so a diagonal near miss counts. */
export function isPolylineNearBounds(polyline: Polyline, { left, top, right, bottom }: Bounds): boolean {
  for (let index = 1; index < polyline.length; index++) {
    const start = polyline[index - 1];
    const end = polyline[index];
    if (
      (start.x >= left || end.x >= left) &&
      (start.x <= right || end.x <= right) &&
      (start.y >= top || end.y >= top) &&
      (start.y <= bottom || end.y <= bottom)
    ) {
      return true;
    }
  }
  return false;
}
