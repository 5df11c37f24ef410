import { clamp } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { parsePathData, type Subpath } from '../../geometry/pathData';
import { getAngle, getDistance, getPolarPoint } from '../../geometry/point';
import type { Ellipse } from '../ellipse';
import type { Spot } from '../marks/spots';

import { fitShapeToEllipse, placeShape } from './penShapes';

const UNIT_CIRCLE = parsePathData('M-1 0a1 1 0 1 0 2 0a1 1 0 1 0-2 0Z');
/** Fills a circle of radius 1, and has a catchlight. */
const DOG_NOSE = parsePathData(
  'M0-.9C.6-.9 1.1-.7 1.1-.2C1.1 .4 .5 1 0 1C-.5 1-1.1 .4-1.1-.2C-1.1-.7-.6-.9 0-.9Z' +
    'M-.15-.48a.36 .16 0 1 0 .72 0a.36 .16 0 1 0-.72 0Z',
);
// Both are relative to the smaller radius of the spot.
const CATCHLIGHT_RADIUS = 0.3;
const CATCHLIGHT_OFFSET = { min: 0.3, max: 0.45 };
const MAX_CATCHLIGHT_RADIUS_CELLS = 1.9;

function drawCatchlight(spot: Ellipse, highlight: Point): Subpath[] {
  const radius = Math.min(spot.radiusX, spot.radiusY);
  const offset = clamp(getDistance(spot, highlight), CATCHLIGHT_OFFSET.min * radius, CATCHLIGHT_OFFSET.max * radius);
  return placeShape(UNIT_CIRCLE, {
    ...getPolarPoint(spot, getAngle(spot, highlight), offset),
    scale: Math.min(CATCHLIGHT_RADIUS * radius, MAX_CATCHLIGHT_RADIUS_CELLS),
  });
}

/** Returns a solid shape, in cells. It is idealised, because a traced eye or nose looks ragged. */
export function drawSpot(spot: Spot): Subpath[] {
  if (spot.isNose) {
    return fitShapeToEllipse(DOG_NOSE, spot);
  }
  const oval = fitShapeToEllipse(UNIT_CIRCLE, spot);
  return spot.highlight ? oval.concat(drawCatchlight(spot, spot.highlight)) : oval;
}
