import polylabel from 'polylabel';

import type { Point } from '../../types/geometry';

import { convertPolylineToRing, doBoundsOverlap, getBounds, type Polygon, type Polyline, type Ring } from './polygon';

export interface Label {
  labelPoint: Point;
  inscribedRadius: number;
}

interface LabelOptions {
  /** Lines to keep clear of. They may lie anywhere on the page. */
  detailLines?: Polyline[];
  /** Filled marks to keep clear of. Each must lie inside the polygon, because it is treated as a hole. */
  solidMarks?: Ring[];
  /** The returned radius is at most this much smaller than the largest possible one. */
  precision?: number;
}

/** Returns the centre and radius of the largest circle inside `polygon` that touches no line or mark. */
export function findLabel(
  polygon: Polygon,
  { detailLines = [], solidMarks = [], precision = 1 }: LabelOptions = {},
): Label {
  const bounds = getBounds(polygon[0]);
  const lineRings = detailLines.filter((line) => doBoundsOverlap(bounds, getBounds(line))).map(convertPolylineToRing);
  const rings = polygon.concat(solidMarks, lineRings).map((ring) => ring.map(({ x, y }) => [x, y]));
  const pole = polylabel(rings, precision);
  return { labelPoint: { x: pole[0], y: pole[1] }, inscribedRadius: pole.distance };
}
