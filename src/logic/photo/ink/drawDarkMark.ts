import { clamp, maxBy, range } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { parsePathData, type Subpath } from '../../geometry/pathData';
import { getAngle, getDistance, getPolarPoint } from '../../geometry/point';
import { getSignedArea, type Ring } from '../../geometry/polygon';
import type { Ellipse } from '../ellipse';
import type { DarkMark } from '../marks/darkMarks';
import { MAX_EYE_RADIUS_CELLS, type Spot } from '../marks/spots';

import { drawSmoothLoop, placeShape } from './penShapes';

const UNIT_CIRCLE = parsePathData('M-1 0a1 1 0 1 0 2 0a1 1 0 1 0-2 0Z');
// Both are relative to the smaller radius of the spot.
const CATCHLIGHT_RADIUS = 0.3;
const CATCHLIGHT_OFFSET = { min: 0.3, max: 0.45 };
const MAX_CATCHLIGHT_RADIUS_CELLS = 1.9;
/** The hull of a smaller spot is too angular for an eye. */
const MAX_DOT_RADIUS_CELLS = 8.5;
const MIN_HOLE_AREA_CELLS = 8;
/** Each pass moves a point towards its neighbours by this fraction. Negative passes undo the shrinkage (Taubin). */
const SMOOTHING_WEIGHTS = [0.5, 0.5, -1.1];
/** A long ring is smoothed at a lower resolution, which removes longer wobbles. */
const MAX_POINT_STEP = 3;
const POINT_COUNT_PER_STEP = 14;
const HULL_MARGIN_CELLS = 0.7;
/** None is horizontal or vertical, where a whole row of cells would tie. */
const HULL_DIRECTIONS = range(22.5, 360, 45).map((angle) => getPolarPoint({ x: 0, y: 0 }, angle, 1));

function relaxRing(ring: Ring, weight: number): Ring {
  return ring.map(({ x, y }, index) => {
    const previous = ring[(index + ring.length - 1) % ring.length];
    const next = ring[(index + 1) % ring.length];
    return { x: x + weight * ((previous.x + next.x) / 2 - x), y: y + weight * ((previous.y + next.y) / 2 - y) };
  });
}

function smoothRing(ring: Ring): Ring {
  const step = Math.min(Math.ceil(ring.length / POINT_COUNT_PER_STEP), MAX_POINT_STEP);
  const points = ring.filter((_, index) => index % step === 0);
  return SMOOTHING_WEIGHTS.concat(SMOOTHING_WEIGHTS).reduce(relaxRing, points);
}

/** Returns the rounded convex hull of the cells of `spot`. */
function drawHull(spot: Spot): Subpath[] {
  const hull = HULL_DIRECTIONS.map((direction) => {
    const { x, y } = maxBy(spot.core, (point) => point.x * direction.x + point.y * direction.y) ?? spot;
    return { x: x + HULL_MARGIN_CELLS * direction.x, y: y + HULL_MARGIN_CELLS * direction.y };
  });
  return [drawSmoothLoop(hull)];
}

function drawOval({ x, y, radiusX, radiusY }: Ellipse): Subpath[] {
  return placeShape(UNIT_CIRCLE, { x, y, scaleX: radiusX, scaleY: radiusY });
}

function drawCatchlight(spot: Ellipse, highlight: Point): Subpath[] {
  const radius = Math.min(spot.radiusX, spot.radiusY);
  const offset = clamp(getDistance(spot, highlight), CATCHLIGHT_OFFSET.min * radius, CATCHLIGHT_OFFSET.max * radius);
  return placeShape(UNIT_CIRCLE, {
    ...getPolarPoint(spot, getAngle(spot, highlight), offset),
    scale: Math.min(CATCHLIGHT_RADIUS * radius, MAX_CATCHLIGHT_RADIUS_CELLS),
  });
}

function drawSpot(spot: Spot): Subpath[] {
  const maxOvalRadius = spot.highlight ? MAX_EYE_RADIUS_CELLS : MAX_DOT_RADIUS_CELLS;
  const shape = Math.max(spot.radiusX, spot.radiusY) <= maxOvalRadius ? drawOval(spot) : drawHull(spot);
  return spot.highlight ? shape.concat(drawCatchlight(spot, spot.highlight)) : shape;
}

/** Returns a solid shape, in cells. A spot is idealised, because a traced eye or nose looks ragged. */
export function drawDarkMark({ rings, spot }: DarkMark): Subpath[] {
  if (spot) {
    return drawSpot(spot);
  }
  return rings
    .filter((ring) => getSignedArea(ring) > 0 || -getSignedArea(ring) >= MIN_HOLE_AREA_CELLS)
    .map((ring) => drawSmoothLoop(smoothRing(ring)));
}
