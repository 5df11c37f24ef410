import type { Point } from '../../types/geometry';
import type { Bezier } from '../geometry/bezier';
import type { Subpath } from '../geometry/pathData';

import { traceBorders } from './borders';
import { smoothBorders } from './borderSmoothing';
import { findCorners } from './corners';
import { fitCurves } from './curveFitting';
import { FRAME_LABEL, type LabelGrid } from './grid';

const FIT_TOLERANCE_CELLS = 0.55;

function fitBorder(points: Point[], corners: Set<Point>): Bezier[] {
  const curves: Bezier[] = [];
  let startIndex = 0;
  for (let index = 1; index < points.length; index++) {
    if (index === points.length - 1 || corners.has(points[index])) {
      const isSmoothLoop = points[startIndex] === points[index] && !corners.has(points[index]);
      curves.push(...fitCurves(points.slice(startIndex, index + 1), FIT_TOLERANCE_CELLS, isSmoothLoop));
      startIndex = index;
    }
  }
  return curves;
}

function reverseCurves(curves: Bezier[]): Bezier[] {
  return curves.map((curve) => curve.slice().reverse()).reverse();
}

function getEndPoint(curves: Bezier[]): Point {
  const lastCurve = curves[curves.length - 1];
  return lastCurve[lastCurve.length - 1];
}

/** Joins the borders of one region, which all have it on their right, into closed rings. */
function joinIntoRings(borders: Bezier[][]): Subpath[] {
  const remainingBorders = [...borders];
  const rings: Subpath[] = [];
  for (let curves = remainingBorders.pop(); curves; curves = remainingBorders.pop()) {
    while (getEndPoint(curves) !== curves[0][0]) {
      const endPoint = getEndPoint(curves);
      const nextIndex = remainingBorders.findIndex((border) => border[0][0] === endPoint);
      curves = curves.concat(remainingBorders.splice(nextIndex, 1)[0]);
    }
    rings.push({ curves, isClosed: true });
  }
  return rings;
}

/** Returns, by label, the rings of each region in cell coordinates. Neighbours share the very same curves. */
export function traceOutlines(grid: LabelGrid): Subpath[][] {
  const borders = traceBorders(grid);
  const corners = new Set(borders.flatMap(({ points }) => findCorners(points)));
  smoothBorders(borders, corners);

  const bordersByLabel = Array.from({ length: grid.labelCount }, (): Bezier[][] => []);
  for (const { leftLabel, rightLabel, points } of borders) {
    const curves = fitBorder(points, corners);
    if (rightLabel !== FRAME_LABEL) {
      bordersByLabel[rightLabel].push(curves);
    }
    if (leftLabel !== FRAME_LABEL) {
      bordersByLabel[leftLabel].push(reverseCurves(curves));
    }
  }
  return bordersByLabel.map(joinIntoRings);
}

export function scaleSubpath({ curves, isClosed }: Subpath, scale: number): Subpath {
  return { curves: curves.map((curve) => curve.map(({ x, y }) => ({ x: x * scale, y: y * scale }))), isClosed };
}
