import { PAGE_SIZE } from '../../types/lineArt';

import type { ViewportLayout } from './viewport';

const OUTLINE_WIDTH_PT = 2;

/** A digit of this font size, relative to the inscribed radius, fits inside the inscribed circle. */
const NUMBER_SIZE_PER_RADIUS = 1.6;
const MAX_NUMBER_SIZE_UNITS = 38;
const MAX_NUMBER_SIZE_PT = 22;

/** Returns the on-screen length of one page unit. */
export function getPointsPerUnit(layout: ViewportLayout, zoom: number): number {
  'worklet';
  return (layout.content.width * zoom) / PAGE_SIZE;
}

/** The outline thickens more slowly than the page grows: 2 pt at zoom 1 and 4.9 pt at zoom 6. */
export function getOutlineWidthPt(zoom: number): number {
  'worklet';
  return OUTLINE_WIDTH_PT * Math.sqrt(zoom);
}

export function getNumberSizePt(inscribedRadius: number, pointsPerUnit: number): number {
  'worklet';
  const sizeUnits = Math.min(inscribedRadius * NUMBER_SIZE_PER_RADIUS, MAX_NUMBER_SIZE_UNITS);
  return Math.min(sizeUnits * pointsPerUnit, MAX_NUMBER_SIZE_PT);
}
