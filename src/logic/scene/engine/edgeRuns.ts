import type { Point } from '../../../types/geometry';
import { sliceBezier, type Bezier } from '../../geometry/bezier';
import { roundToGrid, type Subpath } from '../../geometry/pathData';

import type { Edge } from './StrokeGraph';

/** Splits the closed walk `edges` into runs, starting one at each edge for which `startsRun` holds. */
export function splitLoop(edges: Edge[], startsRun: (previous: Edge, edge: Edge) => boolean): Edge[][] {
  const startIndices: number[] = [];
  edges.forEach((edge, index) => {
    if (startsRun(edges[(index || edges.length) - 1], edge)) {
      startIndices.push(index);
    }
  });
  if (startIndices.length === 0) {
    return [edges];
  }
  return startIndices.map((startIndex, runIndex) =>
    runIndex + 1 < startIndices.length
      ? edges.slice(startIndex, startIndices[runIndex + 1])
      : edges.slice(startIndex).concat(edges.slice(0, startIndices[0])),
  );
}

/** A curve also ends at every junction, so that the cells on both sides of it get the same pieces. */
function startsCurve(previous: Edge, edge: Edge): boolean {
  return (
    Number.isInteger(edge.startPosition) ||
    edge.start.edges.length !== 2 ||
    edge.isStraightened ||
    previous.isStraightened ||
    edge.stroke !== previous.stroke ||
    edge.startPosition !== previous.endPosition
  );
}

function moveControlPoint(controlPoint: Point, oldAnchor: Point, newAnchor: Point): Point {
  return { x: controlPoint.x + newAnchor.x - oldAnchor.x, y: controlPoint.y + newAnchor.y - oldAnchor.y };
}

/** Returns the curve that the edges from `firstEdge` to `lastEdge` stand for. */
export function restoreCurve(firstEdge: Edge, lastEdge: Edge): Bezier {
  const { stroke, start, startPosition } = firstEdge;
  const { end, endPosition } = lastEdge;
  if (!stroke || firstEdge.isStraightened || startPosition === endPosition) {
    return [start, end];
  }
  if (startPosition > endPosition) {
    return restoreCurve(lastEdge.twin, firstEdge.twin).reverse();
  }

  const curveIndex = Math.floor(startPosition);
  const curve = sliceBezier(stroke.path.curves[curveIndex], startPosition - curveIndex, endPosition - curveIndex);
  if (curve.length < 4) {
    return curve.length === 2 ? [start, end] : [start, curve[1], end];
  }
  // A junction lies on a chord, slightly off the curve. Its control point moves with it to keep the tangent.
  return [start, moveControlPoint(curve[1], curve[0], start), moveControlPoint(curve[2], curve[3], end), end];
}

/** Replaces the chords of the closed walk `edges` with the curves that they came from, on the output grid. */
export function restoreCurves(edges: Edge[]): Subpath {
  const curves = splitLoop(edges, startsCurve).map((run) => restoreCurve(run[0], run[run.length - 1]).map(roundToGrid));
  return { curves, isClosed: true };
}
