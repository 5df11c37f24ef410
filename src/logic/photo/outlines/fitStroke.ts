import type { Point } from '../../../types/geometry';
import { sliceBezier, type Bezier } from '../../geometry/bezier';

import { isFrameBorder, type Border } from './borders';
import { findCorners } from './corners';
import type { FittedCurve } from './cubicFitting';
import { fitPolyline } from './fitPolyline';
import type { Stroke } from './strokes';

export interface CurvedBorder extends Border {
  curves: Bezier[];
}

/** Returns how far, in cells, a border may be redrawn from a traced point. */
export type ToleranceMap = (point: Point) => number;

/** Where a border is looser than this, a sharp turn is an accident of the segmentation. */
const MAX_CORNER_TOLERANCE_CELLS = 1.6;
const CORNER_ARM_POINTS = 6;

/** Returns the part of `fits` between two of the points that they replace. */
function sliceFits(fits: FittedCurve[], startIndex: number, endIndex: number): Bezier[] {
  const curves: Bezier[] = [];
  let fitStartIndex = 0;
  fits.forEach(({ curve, times }) => {
    const first = Math.max(startIndex - fitStartIndex, 0);
    const last = Math.min(endIndex - fitStartIndex, times.length - 1);
    if (first < last) {
      curves.push(sliceBezier(curve, times[first], times[last]));
    }
    fitStartIndex += times.length - 1;
  });
  return curves;
}

/** Fits curves to `stroke` as a whole, then cuts them at its junctions. */
export function fitStroke(stroke: Stroke, getTolerance: ToleranceMap): CurvedBorder[] {
  const gridPoints = stroke.flatMap(({ points }, position) => (position === 0 ? points : points.slice(1)));
  const start = gridPoints[0];
  const end = gridPoints[gridPoints.length - 1];
  if (isFrameBorder(stroke[0])) {
    return [{ ...stroke[0], curves: [[start, end]] }];
  }

  const points = gridPoints.map((point) => ({ x: point.x, y: point.y, tolerance: getTolerance(point) }));
  const cornerIndices = findCorners(points).filter(
    (index) =>
      Math.max(points[index - CORNER_ARM_POINTS].tolerance, points[index + CORNER_ARM_POINTS].tolerance) <=
      MAX_CORNER_TOLERANCE_CELLS,
  );
  const fits = fitPolyline(points, { cornerIndices, isSmoothLoop: start === end && cornerIndices.length === 0 });

  let endIndex = 0;
  return stroke.map((border) => {
    const startIndex = endIndex;
    endIndex += border.points.length - 1;
    return { ...border, curves: sliceFits(fits, startIndex, endIndex) };
  });
}
