import { range, sumBy } from 'es-toolkit';

import { getAngle } from '../src/logic/geometry/point';
import { getPolylineLength, type Polyline } from '../src/logic/geometry/polygon';
import { createTransform } from '../src/logic/geometry/transform';
import type { LineArt } from '../src/types/lineArt';

import { flattenPathData } from './flattenPathData';
import {
  findInscribedDisc,
  findPaperCells,
  inkPixel,
  isInked,
  rasteriseInk,
  type InkRaster,
  type PaperCell,
} from './inkRaster';

/** In square page units. Smaller specks of paper, as in the tip of a wedge, do not read as cells. */
const MIN_CELL_AREA = 30;
/** In page units. A patch of paper with room for this disc invites a tap. */
const COLOURABLE_RADIUS = 13;
/** A reader overlooks a gap at the end of a line up to this many page units and this fraction of the line's length. */
const MAX_OVERLOOKED_GAP = 13;
const MAX_OVERLOOKED_GAP_FRACTION = 0.33;
/** Points just off the ink of a detail line that ends at the origin, pointing right. */
const POINTS_AROUND_CAP = range(-4, 3)
  .flatMap((x) => [
    { x, y: -2.7 },
    { x, y: 2.7 },
  ])
  .concat({ x: 3, y: 0 });
const CAP_LENGTH = 3;

/** Continues `line` backwards from its first point, if it meets ink across a gap that a reader would overlook. */
function bridgeGap(line: Polyline, raster: InkRaster, bridgedRaster: InkRaster): void {
  const placeAtEnd = createTransform({ ...line[0], rotation: getAngle(line[1], line[0]) });
  const isJoined = POINTS_AROUND_CAP.some((point) => isInked(raster, placeAtEnd(point)));
  const maxGap = Math.min(MAX_OVERLOOKED_GAP, MAX_OVERLOOKED_GAP_FRACTION * getPolylineLength(line));
  const points = range(Math.floor(maxGap) + 1).map((x) => placeAtEnd({ x, y: 0 }));
  const inkIndex = points.findIndex((point, distance) => distance >= CAP_LENGTH && isInked(raster, point));
  if (!isJoined && inkIndex >= 0) {
    points.slice(0, inkIndex).forEach((point) => inkPixel(bridgedRaster, point));
  }
}

function describeClosedCell({ runs, labelCount }: PaperCell): string[] {
  const area = sumBy(runs, ({ length }) => length);
  return area >= MIN_CELL_AREA && labelCount !== 1
    ? [`cell of area ${area} at ${runs[0].x},${runs[0].y} holds ${labelCount} label points`]
    : [];
}

function describeNearlyClosedCell(cell: PaperCell): string[] {
  const centre = cell.labelCount === 0 && findInscribedDisc(cell, COLOURABLE_RADIUS);
  return centre ? [`detail lines nearly close a cell at ${centre.x},${centre.y}`] : [];
}

/**
 * Draws the page and flood-fills its paper, independently of the geometry that made it. Describes each closed cell
 * that does not hold the label point of exactly one region or, if there is none, each cell that only looks closed.
 */
export async function findFalseCells(lineArt: LineArt): Promise<string[]> {
  const raster = await rasteriseInk(lineArt);
  const labelPoints = lineArt.regions.map(({ labelPoint }) => labelPoint);
  const descriptions = lineArt.regions
    .filter(({ labelPoint }) => isInked(raster, labelPoint))
    .map(({ name }) => `labelPoint of ${name} is under ink`)
    .concat(findPaperCells(raster, labelPoints).flatMap(describeClosedCell));
  if (descriptions.length > 0) {
    return descriptions;
  }

  const bridgedRaster = raster.slice();
  flattenPathData(lineArt.detailPathD)
    .flatMap((line) => [line, [...line].reverse()])
    .forEach((line) => bridgeGap(line, raster, bridgedRaster));
  return findPaperCells(bridgedRaster, labelPoints).flatMap(describeNearlyClosedCell);
}
