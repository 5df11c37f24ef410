import { range } from 'es-toolkit';

import { getPolarPoint } from '../../geometry/point';
import {
  convertBoundsToRing,
  convertPolylineToRing,
  doBoundsOverlap,
  expandBounds,
  getBounds,
  type Bounds,
  type Ring,
} from '../../geometry/polygon';

import { PAGE_BOUNDS, PAGE_CORNER_RADIUS } from './page';

/** In degrees, for the top left corner. */
const ARC_ANGLES = range(180, 271, 15);

const CORNER_ARCS = convertBoundsToRing(expandBounds(PAGE_BOUNDS, -PAGE_CORNER_RADIUS)).map((centre, cornerIndex) => {
  const arc = ARC_ANGLES.map((angle) => getPolarPoint(centre, angle + 90 * cornerIndex, PAGE_CORNER_RADIUS));
  return { ring: convertPolylineToRing(arc), bounds: getBounds(arc) };
});

/**
 * Returns the rounded corners of the page that reach into `bounds`, as rings with no area. A label that keeps clear of
 * them is larger than what a corner hides, so most of its region stays visible.
 */
export function findCornerRings(bounds: Bounds): Ring[] {
  return CORNER_ARCS.filter((arc) => doBoundsOverlap(arc.bounds, bounds)).map(({ ring }) => ring);
}
