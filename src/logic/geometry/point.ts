import type { Point } from '../../types/geometry';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function getDistance(first: Point, second: Point): number {
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns the point at `distance` from `origin`. `angle` is in degrees: 0 points right and 90 points down. */
export function getPolarPoint(origin: Point, angle: number, distance: number): Point {
  const radians = angle * RADIANS_PER_DEGREE;
  return { x: origin.x + Math.cos(radians) * distance, y: origin.y + Math.sin(radians) * distance };
}

/** Returns the direction from `start` to `end` in degrees, between -180 and 180. */
export function getAngle(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x) / RADIANS_PER_DEGREE;
}

/** Returns the position, from 0 at `start` to 1 at `end`, of the segment's nearest point to `point`. */
export function projectOntoSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  if (dotProduct <= 0) {
    return 0;
  }
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  return dotProduct >= squaredLength ? 1 : dotProduct / squaredLength;
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const fraction = projectOntoSegment(point, start, end);
  const deltaX = start.x + (end.x - start.x) * fraction - point.x;
  const deltaY = start.y + (end.y - start.y) * fraction - point.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}
