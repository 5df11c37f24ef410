import type { Point } from '../../../types/geometry';
import { flattenSubpath } from '../../geometry/pathData';

import type { Border } from './borders';
import { findCrossingPolylines } from './crossings';
import { fitStroke, type CurvedBorder, type ToleranceMap } from './fitStroke';
import { joinIntoStrokes } from './strokes';

/** A stroke that crosses another is fitted again with the next factor. The last one follows the cell sides. */
const TOLERANCE_FACTORS = [1, 0.6, 0.3, 0.15, 0.02];
const FLATTENING_TOLERANCE_CELLS = 0.08;

/** Makes the borders that meet at a junction end at one point: on the stroke that passes through, if there is one. */
function weldJunctions(strokes: CurvedBorder[][]): CurvedBorder[] {
  const positions = new Map<Point, Point>();
  const passingBorders = strokes.flatMap((stroke) => {
    const isClosed = stroke[0].points[0] === stroke[stroke.length - 1].points.at(-1);
    return isClosed ? stroke : stroke.slice(1);
  });
  passingBorders.forEach(({ points, curves }) => positions.set(points[0], curves[0][0]));
  const getPosition = (junction: Point) => positions.get(junction) ?? junction;

  return strokes.flat().map((border) => {
    const { points } = border;
    const curves = border.curves.map((curve) => curve.slice());
    const lastCurve = curves[curves.length - 1];
    // Two copies of one point could differ by a rounding error, and so be written differently by the two regions.
    curves.forEach((curve, index) => {
      const previousCurve = curves[index - 1];
      curve[0] = index === 0 ? getPosition(points[0]) : previousCurve[previousCurve.length - 1];
    });
    lastCurve[lastCurve.length - 1] = getPosition(points[points.length - 1]);
    return { ...border, curves };
  });
}

/** Redraws `borders` as curves that do not cross. Curves that meet share one `Point` object. */
export function fitBorders(borders: Border[], getTolerance: ToleranceMap): CurvedBorder[] {
  const fits = joinIntoStrokes(borders).map((stroke) => ({
    stroke,
    attempt: 0,
    result: fitStroke(stroke, getTolerance),
  }));
  const fitByBorder = fits.flatMap((fit) => fit.stroke.map(() => fit));
  for (;;) {
    const curvedBorders = weldJunctions(fits.map(({ result }) => result));
    const polylines = curvedBorders.map(({ curves }) =>
      flattenSubpath({ curves, isClosed: false }, FLATTENING_TOLERANCE_CELLS),
    );
    const crossingFits = Array.from(findCrossingPolylines(polylines), (index) => fitByBorder[index]);
    const fitsToRetry = new Set(crossingFits.filter(({ attempt }) => attempt < TOLERANCE_FACTORS.length - 1));
    if (fitsToRetry.size === 0) {
      return curvedBorders;
    }
    fitsToRetry.forEach((fit) => {
      fit.attempt++;
      fit.result = fitStroke(fit.stroke, (point) => TOLERANCE_FACTORS[fit.attempt] * getTolerance(point));
    });
  }
}
