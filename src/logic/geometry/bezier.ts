import type { Point } from '../../types/geometry';

import { interpolatePoint } from './point';

/** The start, control points and end of a line (2 points), a quadratic curve (3) or a cubic curve (4). */
export type Bezier = Point[];

/** Without it, rounding error can give the two regions along one curve different chords. */
const CHORD_COUNT_EPSILON = 1e-6;

/** Returns the point of `curve` at `time`, which runs from 0 to 1. */
export function getBezierPoint(curve: Bezier, time: number): Point {
  if (curve.length === 2) {
    return interpolatePoint(curve[0], curve[1], time);
  }
  if (curve.length === 3) {
    return interpolatePoint(
      interpolatePoint(curve[0], curve[1], time),
      interpolatePoint(curve[1], curve[2], time),
      time,
    );
  }
  const remainder = 1 - time;
  const startWeight = remainder * remainder * remainder;
  const firstWeight = 3 * remainder * remainder * time;
  const secondWeight = 3 * remainder * time * time;
  const endWeight = time * time * time;
  const start = curve[0];
  const first = curve[1];
  const second = curve[2];
  const end = curve[3];
  return {
    x: startWeight * start.x + firstWeight * first.x + secondWeight * second.x + endWeight * end.x,
    y: startWeight * start.y + firstWeight * first.y + secondWeight * second.y + endWeight * end.y,
  };
}

/** Returns how many equal time steps keep every chord within `tolerance` of `curve` (Wang's formula). */
export function getChordCount(curve: Bezier, tolerance: number): number {
  let maxSecondDifference = 0;
  for (let index = 2; index < curve.length; index++) {
    const differenceX = curve[index].x - 2 * curve[index - 1].x + curve[index - 2].x;
    const differenceY = curve[index].y - 2 * curve[index - 1].y + curve[index - 2].y;
    maxSecondDifference = Math.max(maxSecondDifference, Math.hypot(differenceX, differenceY));
  }
  const degree = curve.length - 1;
  const exactCount = Math.sqrt((degree * (degree - 1) * maxSecondDifference) / (8 * tolerance));
  return Math.max(1, Math.ceil(exactCount - CHORD_COUNT_EPSILON));
}

/** Returns the section of `curve` from `startTime` to `endTime` as a curve of the same degree. */
export function sliceBezier(curve: Bezier, startTime: number, endTime: number): Bezier {
  if (startTime === 0 && endTime === 1) {
    return curve;
  }
  // Control point k of the section is de Casteljau's construction with `endTime` in k steps and `startTime` in the rest.
  return curve.map((_point, controlIndex) => {
    const points = curve.slice();
    for (let step = 1; step < curve.length; step++) {
      for (let index = 0; index < curve.length - step; index++) {
        points[index] = interpolatePoint(points[index], points[index + 1], step <= controlIndex ? endTime : startTime);
      }
    }
    return points[0];
  });
}

function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

/** Returns the signed area between `curve` and the origin. Summed over a closed subpath, it is the exact area. */
export function getSweptArea(curve: Bezier): number {
  const cross = (firstIndex: number, secondIndex: number) => getCrossProduct(curve[firstIndex], curve[secondIndex]);
  if (curve.length === 2) {
    return cross(0, 1) / 2;
  }
  if (curve.length === 3) {
    return (2 * cross(0, 1) + cross(0, 2) + 2 * cross(1, 2)) / 6;
  }
  return (6 * cross(0, 1) + 3 * cross(0, 2) + cross(0, 3) + 3 * cross(1, 2) + 3 * cross(1, 3) + 6 * cross(2, 3)) / 20;
}
