import type { Point } from '../../../types/geometry';

import { DIRECTION_REACH_POINTS, fitCubics, fitLine, getDirection, type FittedCurve } from './cubicFitting';
import { smoothPoints, type TracedPoint } from './smoothing';
import { findStraightRuns } from './straightRuns';

/** A loop has no fixed point, so heavier smoothing would shrink it away. */
const MAX_TOLERANCE_PER_LOOP_POINT = 0.018;

/** Smooths a loop as if it had no start, by running it three times round and keeping the middle lap. */
function smoothLoop(points: TracedPoint[]): TracedPoint[] {
  const maxTolerance = MAX_TOLERANCE_PER_LOOP_POINT * points.length;
  const lap = points
    .slice(0, -1)
    .map(({ x, y, tolerance }) => ({ x, y, tolerance: Math.min(tolerance, maxTolerance) }));
  return smoothPoints(lap.concat(lap, lap)).slice(lap.length, 2 * lap.length + 1);
}

/** Fits a line to each straight run, and cubics that meet those lines without a kink to everything between. */
function fitSmoothSpan(tracedPoints: TracedPoint[], isLoop: boolean): FittedCurve[] {
  const points = isLoop ? smoothLoop(tracedPoints) : smoothPoints(tracedPoints);
  const lastIndex = points.length - 1;
  const reach = Math.min(DIRECTION_REACH_POINTS, Math.ceil(lastIndex / 4));
  const afterStart = points[reach];
  const beforeEnd = points[lastIndex - reach];

  const fits: FittedCurve[] = [];
  let fittedIndex = 0;
  let startDirection = getDirection(isLoop ? beforeEnd : points[0], afterStart);
  const fitCubicsUpTo = (index: number, endDirection: Point) => {
    if (index > fittedIndex) {
      fits.push(...fitCubics({ points: points.slice(fittedIndex, index + 1), startDirection, endDirection }));
    }
  };
  for (const { startIndex, endIndex } of findStraightRuns(points)) {
    const lineDirection = getDirection(points[startIndex], points[endIndex]);
    fitCubicsUpTo(startIndex, lineDirection);
    fits.push(fitLine(points.slice(startIndex, endIndex + 1)));
    fittedIndex = endIndex;
    startDirection = lineDirection;
  }
  fitCubicsUpTo(lastIndex, getDirection(beforeEnd, isLoop ? afterStart : points[lastIndex]));
  return fits;
}

interface FitOptions {
  cornerIndices?: number[];
  /** The points end where they start, and the curve passes smoothly through there. */
  isSmoothLoop?: boolean;
}

/** Redraws traced points as straight lines and smooth curves, with a kink only at each corner. */
export function fitPolyline(
  points: TracedPoint[],
  { cornerIndices = [], isSmoothLoop = false }: FitOptions = {},
): FittedCurve[] {
  const endIndices = cornerIndices.concat(points.length - 1);
  return endIndices.flatMap((endIndex, position) =>
    fitSmoothSpan(points.slice(position === 0 ? 0 : endIndices[position - 1], endIndex + 1), isSmoothLoop),
  );
}
