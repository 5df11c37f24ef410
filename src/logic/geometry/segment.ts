import type { Point } from '../../types/geometry';

import { getDistanceToSegment, interpolatePoint, projectOntoSegment } from './point';

export interface Segment {
  start: Point;
  end: Point;
}

/** Returns twice the signed area of the triangle; its sign tells on which side of `segment` the point lies. */
function getSide({ start, end }: Segment, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** Returns the fraction of `segment` at which `other` crosses it, or null. Segments that only touch do not cross. */
export function findCrossingFraction(segment: Segment, other: Segment): number | null {
  const startSide = getSide(other, segment.start);
  const endSide = getSide(other, segment.end);
  if (startSide * endSide >= 0 || getSide(segment, other.start) * getSide(segment, other.end) >= 0) {
    return null;
  }
  return startSide / (startSide - endSide);
}

export function getNearestPoint(point: Point, { start, end }: Segment): Point {
  return interpolatePoint(start, end, projectOntoSegment(point, start, end));
}

/** Returns Infinity for no segments. */
export function getDistanceToSegments(point: Point, segments: Segment[]): number {
  let minDistance = Infinity;
  for (let index = 0; index < segments.length; index++) {
    minDistance = Math.min(minDistance, getDistanceToSegment(point, segments[index].start, segments[index].end));
  }
  return minDistance;
}
