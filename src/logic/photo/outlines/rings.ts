import type { Point } from '../../../types/geometry';
import type { Bezier } from '../../geometry/bezier';
import type { Subpath } from '../../geometry/pathData';

import type { CurvedBorder } from './fitStroke';

function reverseCurves(curves: Bezier[]): Bezier[] {
  return curves.map((curve) => curve.toReversed()).reverse();
}

function getEndPoint(curves: Bezier[]): Point {
  const lastCurve = curves[curves.length - 1];
  return lastCurve[lastCurve.length - 1];
}

/** Returns the closed outlines of the area that `labels` cover together. Outer rings run clockwise. */
export function assembleRings(borders: CurvedBorder[], labels: Set<number>): Subpath[] {
  const sections = borders
    .filter(({ leftLabel, rightLabel }) => labels.has(leftLabel) !== labels.has(rightLabel))
    .map(({ rightLabel, curves }) => (labels.has(rightLabel) ? curves : reverseCurves(curves)));

  const rings: Subpath[] = [];
  for (let curves = sections.pop(); curves; curves = sections.pop()) {
    while (getEndPoint(curves) !== curves[0][0]) {
      const endPoint = getEndPoint(curves);
      const nextIndex = sections.findIndex((section) => section[0][0] === endPoint);
      curves = curves.concat(sections.splice(nextIndex, 1)[0]);
    }
    rings.push({ curves, isClosed: true });
  }
  return rings;
}
