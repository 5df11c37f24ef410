import type { Point } from '../../../types/geometry';
import type { Bezier } from '../../geometry/bezier';
import { closeCurves, convertPolylineToSubpath, type Subpath } from '../../geometry/pathData';
import { getAngle, getDistance, getPolarPoint, RADIANS_PER_DEGREE } from '../../geometry/point';
import { createTransform, transformSubpath, type Placement, type Transform } from '../../geometry/transform';
import { getSubpaths, type PathSource } from '../sceneElement';

/** In page units. Ends that are closer than this need no line between them. */
const JOIN_TOLERANCE = 0.01;

/** Returns straight lines through `points`. */
export function createLine(...points: Point[]): Subpath {
  return convertPolylineToSubpath(points);
}

/** Returns a curve without corners through `points`. */
export function createSmoothPath(points: Point[], { isClosed = false } = {}): Subpath {
  const getPoint = (index: number) => points[(index + points.length) % points.length];
  const tangents = points.map((_point, index) => getAngle(getPoint(index - 1), getPoint(index + 1)));
  if (!isClosed) {
    // An end continues the bend of its neighbour, as an arc would.
    const getEndTangent = (chordAngle: number, neighbourIndex: number) =>
      points.length > 2 ? 2 * chordAngle - tangents[neighbourIndex] : chordAngle;
    tangents[0] = getEndTangent(getAngle(points[0], points[1]), 1);
    tangents[points.length - 1] = getEndTangent(getAngle(getPoint(-2), getPoint(-1)), points.length - 2);
  }

  const curves = points.slice(isClosed ? 0 : 1).map((_point, index) => {
    const start = getPoint(index);
    const end = getPoint(index + 1);
    const getHandle = (anchor: Point, tangent: number, direction: number) => {
      // This length gives a circular arc when both ends turn equally.
      const cosine = Math.max(0, Math.cos((tangent - getAngle(start, end)) * RADIANS_PER_DEGREE));
      return getPolarPoint(anchor, tangent, (direction * 2 * getDistance(start, end)) / (3 * (1 + cosine)));
    };
    return [
      start,
      getHandle(start, tangents[index], 1),
      getHandle(end, tangents[(index + 1) % points.length], -1),
      end,
    ];
  });
  return { curves, isClosed };
}

/** Maps every point and control point of `source`, for example to bend a flat pattern over a fold. */
export function warpPath(source: PathSource, transform: Transform): Subpath[] {
  return getSubpaths(source).map((subpath) => transformSubpath(subpath, transform));
}

/** Does for a path what `placeElement` does for an element. */
export function placePath(source: PathSource, placement: Placement): Subpath[] {
  return warpPath(source, createTransform(placement));
}

/** Returns a copy of `source` at each of `placements`. */
export function repeatPath(source: PathSource, placements: Placement[]): Subpath[] {
  const subpaths = getSubpaths(source);
  return placements.flatMap((placement) => placePath(subpaths, placement));
}

/** Returns `source` and its mirror image about x = 0. */
export function addMirrorImage(source: PathSource): Subpath[] {
  return repeatPath(source, [{}, { isMirrored: true }]);
}

export function reversePath(source: PathSource): Subpath[] {
  return getSubpaths(source).map(({ curves, isClosed }) => ({
    curves: curves.map((curve) => curve.slice().reverse()).reverse(),
    isClosed,
  }));
}

/** Connects open paths end to start with straight lines, and closes the result. */
export function joinIntoShape(...sources: PathSource[]): Subpath {
  const curves: Bezier[] = [];
  for (const subpath of getSubpaths(sources)) {
    const start = subpath.curves[0][0];
    const previousEnd = curves.length > 0 ? curves[curves.length - 1].slice(-1)[0] : start;
    if (getDistance(previousEnd, start) > JOIN_TOLERANCE) {
      curves.push([previousEnd, start]);
    }
    curves.push(...subpath.curves);
  }
  return closeCurves(curves);
}

/** Completes a shape from one half of its outline by mirroring it about x = 0. */
export function createSymmetricShape(halfOutline: PathSource): Subpath {
  return joinIntoShape(halfOutline, reversePath(placePath(halfOutline, { isMirrored: true })));
}
