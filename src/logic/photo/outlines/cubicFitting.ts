import type { Point } from '../../../types/geometry';
import { getBezierPoint, type Bezier } from '../../geometry/bezier';
import { getDistance } from '../../geometry/point';

import type { TracedPoint } from './smoothing';

/** A curve, and its time at each of the consecutive points that it replaces, from 0 to 1. */
export interface FittedCurve {
  curve: Bezier;
  times: number[];
}

/** Points to fit, with the unit direction of travel at each end. */
export interface Span {
  points: TracedPoint[];
  startDirection: Point;
  endDirection: Point;
}

export const DIRECTION_REACH_POINTS = 4;
/** Smoothing has already used the rest of the tolerance. */
const FIT_SHARE_OF_TOLERANCE = 0.6;
/** A curve of this length may stray twice as far, so that a nick in a long edge does not break its sweep. */
const LONG_CURVE_LENGTH_CELLS = 90;
const MAX_ATTEMPT_COUNT = 3;
/** Adjusting the times cannot rescue a fit that misses by more than this many tolerances. */
const MAX_RECOVERABLE_ERROR = 4;

export function getDirection(start: Point, end: Point): Point {
  const length = getDistance(start, end) || 1;
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

function measureArc(points: Point[]): { arcLength: number; times: number[] } {
  let arcLength = 0;
  const lengths = points.map((point, index) => (arcLength += index > 0 ? getDistance(points[index - 1], point) : 0));
  return { arcLength, times: lengths.map((length) => length / (arcLength || 1)) };
}

export function fitLine(points: Point[]): FittedCurve {
  return { curve: [points[0], points[points.length - 1]], times: measureArc(points).times };
}

/** Solves by least squares for the lengths of the two handles. */
function solveCubic({ points, startDirection, endDirection }: Span, times: number[], arcLength: number): Bezier {
  const start = points[0];
  const end = points[points.length - 1];
  let startSquares = 0;
  let endSquares = 0;
  let crossProducts = 0;
  let startResidual = 0;
  let endResidual = 0;
  for (let index = 1; index < points.length - 1; index++) {
    const time = times[index];
    const { x, y } = points[index];
    const startWeight = 3 * time * (1 - time) * (1 - time);
    const endWeight = 3 * time * time * (1 - time);
    const chordFraction = endWeight + time * time * time;
    const residualX = x - start.x - (end.x - start.x) * chordFraction;
    const residualY = y - start.y - (end.y - start.y) * chordFraction;
    startSquares += startWeight * startWeight;
    endSquares += endWeight * endWeight;
    crossProducts -= startWeight * endWeight;
    startResidual += startWeight * (startDirection.x * residualX + startDirection.y * residualY);
    endResidual -= endWeight * (endDirection.x * residualX + endDirection.y * residualY);
  }
  crossProducts *= startDirection.x * endDirection.x + startDirection.y * endDirection.y;
  const determinant = startSquares * endSquares - crossProducts * crossProducts;
  let startLength = (startResidual * endSquares - endResidual * crossProducts) / determinant;
  let endLength = (endResidual * startSquares - startResidual * crossProducts) / determinant;
  // A handle that is negative, overlong or NaN would give the curve a loop.
  if (!(startLength > 0 && endLength > 0 && startLength < arcLength && endLength < arcLength)) {
    startLength = arcLength / 3;
    endLength = arcLength / 3;
  }
  return [
    start,
    { x: start.x + startDirection.x * startLength, y: start.y + startDirection.y * startLength },
    { x: end.x - endDirection.x * endLength, y: end.y - endDirection.y * endLength },
    end,
  ];
}

/** Returns the point furthest from `curve`, with its distance in tolerances. */
function findWorstPoint(points: TracedPoint[], { curve, times }: FittedCurve): { index: number; error: number } {
  const worst = { index: 0, error: 0 };
  for (let index = 1; index < points.length - 1; index++) {
    const point = points[index];
    const error = getDistance(getBezierPoint(curve, times[index]), point) / (FIT_SHARE_OF_TOLERANCE * point.tolerance);
    if (error > worst.error) {
      worst.index = index;
      worst.error = error;
    }
  }
  return worst;
}

/** Slides each time, in place, towards the nearest position on the curve, keeping the times in order. */
function adjustTimes(points: Point[], { curve, times }: FittedCurve, arcLength: number): void {
  for (let index = 1; index < points.length - 1; index++) {
    const { x, y } = getBezierPoint(curve, times[index]);
    const direction = getDirection(points[index - 1], points[index + 1]);
    const lag = (points[index].x - x) * direction.x + (points[index].y - y) * direction.y;
    times[index] = Math.min(Math.max(times[index] + lag / arcLength, times[index - 1]), 1);
  }
}

/**
 * Returns cubic curves that join smoothly and stay about within the tolerance of each point (Schneider's
 * algorithm).
 */
export function fitCubics(span: Span): FittedCurve[] {
  const { points, startDirection, endDirection } = span;
  const { arcLength, times } = measureArc(points);
  const maxError = Math.min(1 + arcLength / LONG_CURVE_LENGTH_CELLS, 2);
  let splitIndex = 0;
  for (let attempt = 1; splitIndex === 0; attempt++) {
    const fit = { curve: solveCubic(span, times, arcLength), times };
    const { index, error } = findWorstPoint(points, fit);
    if (error <= maxError) {
      return [fit];
    }
    if (error > MAX_RECOVERABLE_ERROR || attempt === MAX_ATTEMPT_COUNT) {
      splitIndex = index;
    } else {
      adjustTimes(points, fit, arcLength);
    }
  }

  const reach = Math.min(DIRECTION_REACH_POINTS, splitIndex, points.length - 1 - splitIndex);
  const direction = getDirection(points[splitIndex - reach], points[splitIndex + reach]);
  return fitCubics({ points: points.slice(0, splitIndex + 1), startDirection, endDirection: direction }).concat(
    fitCubics({ points: points.slice(splitIndex), startDirection: direction, endDirection }),
  );
}
