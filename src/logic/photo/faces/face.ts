import type { Point } from '../../../types/geometry';
import { getDistance } from '../../geometry/point';

/**
 * The eyes of a person or pet, in cells, as seen on screen. They define face coordinates: the origin is between the
 * eyes, the eyes are at x = ±0.5, and y points to the mouth, which is near y = 1.1.
 */
export interface Face {
  leftEye: Point;
  rightEye: Point;
}

export function convertFromFaceCoordinates({ leftEye, rightEye }: Face, x: number, y: number): Point {
  const axisX = rightEye.x - leftEye.x;
  const axisY = rightEye.y - leftEye.y;
  return { x: leftEye.x + (x + 0.5) * axisX - y * axisY, y: leftEye.y + (x + 0.5) * axisY + y * axisX };
}

export function getEyeDistance({ leftEye, rightEye }: Face): number {
  return getDistance(leftEye, rightEye);
}

export function getEyeLineSlope({ leftEye, rightEye }: Face): number {
  return Math.abs((rightEye.y - leftEye.y) / (rightEye.x - leftEye.x));
}
