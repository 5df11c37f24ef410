import type { Point } from '../../types/geometry';
import { getBezierPoint, type Bezier } from '../geometry/bezier';
import { getDistance, getDistanceToSegment } from '../geometry/point';

/** Points to fit, with unit tangents that both point into the curve. */
interface Span {
  points: Point[];
  startTangent: Point;
  endTangent: Point;
}

const TANGENT_REACH_POINTS = 3;
const REFIT_COUNT = 2;

export function getDirection(start: Point, end: Point): Point {
  const length = getDistance(start, end) || 1;
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

function getCumulativeLengths(points: Point[]): number[] {
  const lengths = [0];
  for (let index = 1; index < points.length; index++) {
    lengths.push(lengths[index - 1] + getDistance(points[index - 1], points[index]));
  }
  return lengths;
}

/** Solves by least squares for the lengths of the two handles, given the curve time of each point. */
function fitCubic({ points, startTangent, endTangent }: Span, times: number[], arcLength: number): Bezier {
  const start = points[0];
  const end = points[points.length - 1];
  let startSquares = 0;
  let endSquares = 0;
  let crossProducts = 0;
  let startResidual = 0;
  let endResidual = 0;
  for (let index = 1; index < points.length - 1; index++) {
    const time = times[index];
    const startWeight = 3 * time * (1 - time) * (1 - time);
    const endWeight = 3 * time * time * (1 - time);
    const chordFraction = endWeight + time * time * time;
    const residualX = points[index].x - start.x - (end.x - start.x) * chordFraction;
    const residualY = points[index].y - start.y - (end.y - start.y) * chordFraction;
    startSquares += startWeight * startWeight;
    endSquares += endWeight * endWeight;
    crossProducts += startWeight * endWeight;
    startResidual += startWeight * (startTangent.x * residualX + startTangent.y * residualY);
    endResidual += endWeight * (endTangent.x * residualX + endTangent.y * residualY);
  }
  crossProducts *= startTangent.x * endTangent.x + startTangent.y * endTangent.y;
  const determinant = startSquares * endSquares - crossProducts * crossProducts;
  const solution = [
    (startResidual * endSquares - endResidual * crossProducts) / determinant,
    (endResidual * startSquares - startResidual * crossProducts) / determinant,
  ];
  // A handle that is negative, overlong or NaN would give the curve a loop.
  const isUsable = solution.every((length) => length > 0 && length < arcLength);
  const [startLength, endLength] = isUsable ? solution : [arcLength / 3, arcLength / 3];
  return [
    start,
    { x: start.x + startTangent.x * startLength, y: start.y + startTangent.y * startLength },
    { x: end.x + endTangent.x * endLength, y: end.y + endTangent.y * endLength },
    end,
  ];
}

function fitSpan(span: Span, tolerance: number): Bezier[] {
  const { points } = span;
  const lastIndex = points.length - 1;
  const lengths = getCumulativeLengths(points);
  const arcLength = lengths[lastIndex];
  const times = lengths.map((length) => length / arcLength);
  let splitIndex = 0;
  for (let attempt = 0; attempt <= REFIT_COUNT; attempt++) {
    const curve = fitCubic(span, times, arcLength);
    let maxError = 0;
    for (let index = 1; index < lastIndex; index++) {
      const point = getBezierPoint(curve, times[index]);
      const error = getDistance(point, points[index]);
      if (error > maxError) {
        maxError = error;
        splitIndex = index;
      }
      const tangent = getDirection(points[index - 1], points[index + 1]);
      times[index] += ((points[index].x - point.x) * tangent.x + (points[index].y - point.y) * tangent.y) / arcLength;
    }
    if (maxError <= tolerance) {
      return [curve];
    }
    if (maxError > 4 * tolerance) {
      break;
    }
  }
  const reach = Math.min(TANGENT_REACH_POINTS, splitIndex, lastIndex - splitIndex);
  const before = points[splitIndex - reach];
  const after = points[splitIndex + reach];
  return [
    ...fitSpan(
      { ...span, points: points.slice(0, splitIndex + 1), endTangent: getDirection(after, before) },
      tolerance,
    ),
    ...fitSpan({ ...span, points: points.slice(splitIndex), startTangent: getDirection(before, after) }, tolerance),
  ];
}

/**
 * Returns one line if that passes within `tolerance` of all `points`, and otherwise cubic curves that join smoothly
 * (Schneider's algorithm).
 */
export function fitCurves(points: Point[], tolerance: number, isSmoothLoop = false): Bezier[] {
  const lastIndex = points.length - 1;
  const start = points[0];
  const end = points[lastIndex];
  const lineTolerance = Math.min(1.5 * tolerance, 0.035 * getDistance(start, end));
  if (points.every((point) => getDistanceToSegment(point, start, end) <= lineTolerance)) {
    return [[start, end]];
  }
  const reach = Math.min(TANGENT_REACH_POINTS, Math.floor(lastIndex / 2));
  const afterStart = points[reach];
  const beforeEnd = points[lastIndex - reach];
  const startTangent = getDirection(isSmoothLoop ? beforeEnd : start, afterStart);
  const endTangent = getDirection(isSmoothLoop ? afterStart : end, beforeEnd);
  return fitSpan({ points, startTangent, endTangent }, tolerance);
}
