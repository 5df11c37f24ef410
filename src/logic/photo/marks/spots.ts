import { maxBy, mean, meanBy, range } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { getPolarPoint } from '../../geometry/point';
import { getCellsInEllipse, isPointInEllipse, scaleEllipse, type Ellipse } from '../ellipse';
import { getCellCentre, getNearestCellIndex, type ColourGrid } from '../grid';

import { TONE_OFFSET } from './darkness';

/** A compact dark mark, such as an eye, a nose or a seed, in cells. */
export interface Spot extends Ellipse {
  /** The reflection in a glossy spot. */
  highlight: Point | null;
  isNose: boolean;
}

/** The variance of a position that is uniform over one cell. */
const CELL_VARIANCE = 1 / 12;
/** Cells beyond this multiple of the ellipse belong to a tail, such as the corner of an eye. */
export const CORE_SCALE = 1.15;
const MIN_CORE_SHARE = 0.68;
const MAX_ASPECT_RATIO = 1.6;
const MIN_COVERAGE = 0.8;
/** A reflection takes a part out of a glossy spot. */
const MIN_GLOSSY_COVERAGE = 0.58;
export const MAX_EYE_RADIUS_CELLS = 11;
const HIGHLIGHT_RADIUS_CELLS = 2;
const HIGHLIGHT_AREA_SCALE = 0.85;
const MIN_HIGHLIGHT_CONTRAST = 7;
/** In radii. */
const SURROUND_OFFSETS = range(0, 360, 20).map((angle) => getPolarPoint({ x: 0, y: 0 }, angle, 1.5));
const MIN_SURROUND_TONE_RATIO = 1.3;
const MIN_LIGHT_SURROUND_SHARE = 0.8;

/** Returns the centre and radius along one axis. The extent limits the radius of a ring, whose variance is large. */
function fitAxis(positions: number[]): { centre: number; radius: number } {
  const centre = mean(positions);
  const variance = CELL_VARIANCE + meanBy(positions, (position) => (position - centre) * (position - centre));
  const extent = Math.max(...positions) - Math.min(...positions) + 1;
  return { centre, radius: Math.min(2 * Math.sqrt(variance), extent / 2) };
}

/** Returns the upright ellipse with the centroid and variance of `points`. */
function fitEllipse(points: Point[]): Ellipse {
  const horizontal = fitAxis(points.map(({ x }) => x));
  const vertical = fitAxis(points.map(({ y }) => y));
  return { x: horizontal.centre, y: vertical.centre, radiusX: horizontal.radius, radiusY: vertical.radius };
}

function trimTails(points: Point[]): Point[] {
  const { x, y, radiusX, radiusY } = scaleEllipse(fitEllipse(points), CORE_SCALE);
  const maxRadius = MAX_ASPECT_RATIO * Math.min(radiusX, radiusY);
  const limit = { x, y, radiusX: Math.min(radiusX, maxRadius), radiusY: Math.min(radiusY, maxRadius) };
  return points.filter((point) => isPointInEllipse(point, limit));
}

/** Returns the sharpest glint inside `ellipse`: a cell that is lighter than those a short way off on all sides. */
function findHighlight(ellipse: Ellipse, { stride, lightness }: ColourGrid): Point | null {
  const right = HIGHLIGHT_RADIUS_CELLS;
  const down = HIGHLIGHT_RADIUS_CELLS * stride;
  const getContrast = (index: number) =>
    lightness[index] -
    Math.max(lightness[index - right], lightness[index + right], lightness[index - down], lightness[index + down]);
  const peak = maxBy(getCellsInEllipse(scaleEllipse(ellipse, HIGHLIGHT_AREA_SCALE), stride), getContrast);
  return peak !== undefined && getContrast(peak) >= MIN_HIGHLIGHT_CONTRAST ? getCellCentre(peak, stride) : null;
}

/** Returns whether light areas surround most of `ellipse`, unlike the paw or ear of a dark animal. */
function isFreeStanding(
  cells: number[],
  { x, y, radiusX, radiusY }: Ellipse,
  { stride, lightness }: ColourGrid,
): boolean {
  const minTone = MIN_SURROUND_TONE_RATIO * (meanBy(cells, (index) => lightness[index]) + TONE_OFFSET);
  const lightDirections = SURROUND_OFFSETS.filter((offset) => {
    const index = getNearestCellIndex({ x: x + offset.x * (radiusX + 1), y: y + offset.y * (radiusY + 1) }, stride);
    return lightness[index] + TONE_OFFSET >= minTone;
  });
  return lightDirections.length >= MIN_LIGHT_SURROUND_SHARE * SURROUND_OFFSETS.length;
}

/** Returns null when `cells` are elongated, branching or attached to a dark area. */
export function fitSpot(cells: number[], colours: ColourGrid): Spot | null {
  // A long tail widens the first ellipse, so part of it survives one pass.
  const core = trimTails(trimTails(cells.map((index) => getCellCentre(index, colours.stride))));
  if (core.length < MIN_CORE_SHARE * cells.length) {
    return null;
  }
  const ellipse = fitEllipse(core);
  const maxRadius = Math.max(ellipse.radiusX, ellipse.radiusY);
  const highlight = findHighlight(ellipse, colours);
  const coverage = core.length / (Math.PI * ellipse.radiusX * ellipse.radiusY);
  const minCoverage = highlight && maxRadius <= MAX_EYE_RADIUS_CELLS ? MIN_GLOSSY_COVERAGE : MIN_COVERAGE;
  return coverage >= minCoverage && isFreeStanding(cells, ellipse, colours)
    ? { ...ellipse, highlight, isNose: false }
    : null;
}
