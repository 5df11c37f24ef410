import type { Point } from '../../../types/geometry';
import { getBezierPoint, type Bezier } from '../../geometry/bezier';
import { closeCurves, type Subpath } from '../../geometry/pathData';
import { getPolylineLength } from '../../geometry/polygon';
import { createTransform, transformSubpath, type Placement } from '../../geometry/transform';
import type { Ellipse } from '../ellipse';
import { getArcPoint, type Arc } from '../faces/arcFitting';

/** The thickness of a stroke at its ends, relative to its middle. */
const END_THICKNESS_RATIO = 0.4;

function convertArcToCurve(arc: Arc): Bezier {
  return [getArcPoint(arc, -1), { x: arc.x, y: arc.y + arc.rise }, getArcPoint(arc, 1)];
}

/** Returns a rounded end from `start` to `end` that bulges to the left of that direction. */
function createCap(start: Point, end: Point): Bezier {
  return [start, { x: start.x + end.y - start.y, y: (start.y + end.y) / 2 }, end];
}

/** Returns the outline of the area between two arcs of one width. */
function encloseArcs(upperArc: Arc, lowerArc: Arc): Subpath {
  const upper = convertArcToCurve(upperArc);
  const lower = convertArcToCurve(lowerArc).reverse();
  return closeCurves([upper, createCap(upper[2], lower[0]), lower, createCap(lower[2], upper[0])]);
}

/** Moves the middle of `arc` down by `offset`, and its ends by less. */
function offsetArc(arc: Arc, offset: number): Arc {
  return { ...arc, y: arc.y + offset, rise: arc.rise + (1 - END_THICKNESS_RATIO) * offset };
}

/** Returns a brush stroke along `arc` that tapers to rounded ends. */
export function drawStroke(arc: Arc, thickness: number): Subpath {
  return encloseArcs(offsetArc(arc, -thickness / 2), offsetArc(arc, thickness / 2));
}

/** Returns the outer and inner edge of two strokes that share their ends, as in an open mouth. */
export function drawLens(upperArc: Arc, lowerArc: Arc, thickness: number): Subpath[] {
  // The inner edges are the two arcs moved together, and cut off where they cross.
  const squaredFraction = Math.max(1 - thickness / (lowerArc.y - upperArc.y), 0);
  const createInnerArc = ({ x, y, halfWidth, rise }: Arc, offset: number): Arc => ({
    x,
    y: y + offset,
    halfWidth: halfWidth * Math.sqrt(squaredFraction),
    rise: rise * squaredFraction,
  });
  return [
    encloseArcs(offsetArc(upperArc, -thickness / 2), offsetArc(lowerArc, thickness / 2)),
    encloseArcs(createInnerArc(upperArc, thickness / 2), createInnerArc(lowerArc, -thickness / 2)),
  ];
}

/** Returns points about `spacing` apart along `curves`, without the end of the last one. */
export function sampleCurves(curves: Bezier[], spacing: number): Point[] {
  const points: Point[] = [];
  curves.forEach((curve) => {
    const stepCount = Math.ceil(getPolylineLength(curve) / spacing);
    for (let step = 0; step < stepCount; step++) {
      points.push(getBezierPoint(curve, step / stepCount));
    }
  });
  return points;
}

export function placeShape(shape: Subpath[], placement: Placement): Subpath[] {
  const transform = createTransform(placement);
  return shape.map((subpath) => transformSubpath(subpath, transform));
}

/** Maps `shape` from the unit circle to the ellipse. `rotation` is in degrees. */
export function fitShapeToEllipse(shape: Subpath[], { x, y, radiusX, radiusY }: Ellipse, rotation = 0): Subpath[] {
  return placeShape(shape, { x, y, scaleX: radiusX, scaleY: radiusY, rotation });
}
