import { range, uniqWith } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { getDistance, getPolarPoint } from '../../geometry/point';
import { scoreCue } from '../cues';
import { getMeanRadius, type Ellipse } from '../ellipse';
import { getCellIndex, type ColourGrid } from '../grid';
import { getBoxMean, sampleBoxMeans, type SummedAreaTable } from '../summedArea';

/** A dark, roughly elliptical area with a lighter surround, in cells. */
export interface DarkSpot extends Ellipse {
  /** From 0 to 1: how much of the outline lies on a clear dark-to-light edge. */
  enclosure: number;
}

const SEARCH_RADII_CELLS = [2, 4, 8];
const MAX_SPOT_LIGHTNESS = 32;
const SURROUND_DISTANCE_RADII = 2.4;
const MIN_SURROUND_CONTRAST = 8;
const MAX_CANDIDATES_PER_RADIUS = 8;
const LIGHTNESS_OFFSET = 4;
/** The relative contrast is capped, so that one very strong side cannot stand in for the others. */
const EDGE_CONTRAST = { worst: 0, best: 0.5 };
const EDGE_BLUR_RADII = 0.125;
const MIN_ENCLOSURE = 0.62;
const MIN_RADIUS_CELLS = 2;
const MAX_RADIUS_CELLS = 20;
const MAX_ASPECT_RATIO = 2.4;
/** The radii that each fit starts from, in search radii: a tall pupil and a wide nose. */
const START_SHAPES = [
  { x: 1.15, y: 2 },
  { x: 1.65, y: 1.35 },
];
const SIZE_PREFERENCE_EXPONENT = 0.25;
const MIN_SPACING_RADII = 1.4;
const DIRECTION_COUNT = 16;
const DIRECTIONS = range(DIRECTION_COUNT).map((index) =>
  getPolarPoint({ x: 0, y: 0 }, (360 * index) / DIRECTION_COUNT, 1),
);
const SURROUND_DIRECTIONS = DIRECTIONS.filter((_, index) => index % 2 === 0);

function findCentres(lightness: SummedAreaTable, radius: number): Point[] {
  const { means, columnCount, getPosition } = sampleBoxMeans(lightness, radius, Math.max(2, radius / 2));
  const candidates: { centre: Point; contrast: number }[] = [];
  const endIndex = means.length - columnCount;
  for (let index = columnCount; index < endIndex; index++) {
    const mean = means[index];
    if (
      mean < MAX_SPOT_LIGHTNESS &&
      mean < means[index - 1] &&
      mean <= means[index + 1] &&
      mean < means[index - columnCount] &&
      mean <= means[index + columnCount]
    ) {
      const centre = getPosition(index);
      candidates.push({ centre, contrast: measureSurround(lightness, centre, radius) - mean });
    }
  }
  return candidates
    .filter(({ contrast }) => contrast >= MIN_SURROUND_CONTRAST)
    .sort((first, second) => second.contrast - first.contrast)
    .slice(0, MAX_CANDIDATES_PER_RADIUS)
    .map(({ centre }) => centre);
}

/** Returns the third darkest of eight directions: a pupil may touch both eyelids. */
function measureSurround(lightness: SummedAreaTable, { x, y }: Point, radius: number): number {
  const distance = SURROUND_DISTANCE_RADII * radius + 1;
  const values = SURROUND_DIRECTIONS.map((direction) =>
    getBoxMean(lightness, { x: x + distance * direction.x, y: y + distance * direction.y }, 1),
  );
  return values.sort((first, second) => first - second)[2];
}

function measureEnclosure({ stride, lightness }: ColourGrid, { x, y, radiusX, radiusY }: Ellipse): number {
  const minRadius = Math.min(radiusX, radiusY);
  const maxRadius = Math.max(radiusX, radiusY);
  const margin = 1 + EDGE_BLUR_RADII * minRadius;
  const isInPhoto = Math.min(x, y, stride - 2 - x, stride - 2 - y) > maxRadius + margin;
  if (
    !isInPhoto ||
    minRadius < MIN_RADIUS_CELLS ||
    maxRadius > Math.min(MAX_RADIUS_CELLS, MAX_ASPECT_RATIO * minRadius)
  ) {
    return 0;
  }
  const getLightness = (direction: Point, offset: number) =>
    lightness[
      getCellIndex({ x: x + (radiusX + offset) * direction.x, y: y + (radiusY + offset) * direction.y }, stride)
    ];
  let sum = 0;
  DIRECTIONS.forEach((direction) => {
    const outside = getLightness(direction, margin);
    sum += scoreCue((outside - getLightness(direction, -margin)) / (outside + LIGHTNESS_OFFSET), EDGE_CONTRAST);
  });
  return sum / DIRECTION_COUNT;
}

/** Returns the ellipses that differ from `ellipse` by one cell on one side. */
function getAdjacentEllipses({ x, y, radiusX, radiusY }: Ellipse): Ellipse[] {
  return [-0.5, 0.5].flatMap((shift) =>
    [-0.5, 0.5].flatMap((growth) => [
      { x: x + shift, y, radiusX: radiusX + growth, radiusY },
      { x, y: y + shift, radiusX, radiusY: radiusY + growth },
    ]),
  );
}

/** Climbs from `ellipse` to the nearest maximum of enclosure. */
function fitSpot(colours: ColourGrid, ellipse: Ellipse): DarkSpot {
  let best = ellipse;
  let enclosure = measureEnclosure(colours, ellipse);
  for (const adjacent of getAdjacentEllipses(ellipse)) {
    const adjacentEnclosure = measureEnclosure(colours, adjacent);
    if (adjacentEnclosure > enclosure) {
      best = adjacent;
      enclosure = adjacentEnclosure;
    }
  }
  return best === ellipse ? { ...ellipse, enclosure } : fitSpot(colours, best);
}

/** Of two fits to one feature, the larger wins unless it is clearly worse enclosed. */
function getRank(spot: DarkSpot): number {
  return spot.enclosure * getMeanRadius(spot) ** SIZE_PREFERENCE_EXPONENT;
}

function doSpotsOverlap(first: DarkSpot, second: DarkSpot): boolean {
  return getDistance(first, second) < MIN_SPACING_RADII * (getMeanRadius(first) + getMeanRadius(second));
}

/** Returns spots that are well apart, the best first. */
export function findDarkSpots(colours: ColourGrid, lightness: SummedAreaTable): DarkSpot[] {
  const fittedSpots = SEARCH_RADII_CELLS.flatMap((radius) =>
    findCentres(lightness, radius).flatMap(({ x, y }) =>
      START_SHAPES.map((shape) => fitSpot(colours, { x, y, radiusX: radius * shape.x, radiusY: radius * shape.y })),
    ),
  );
  const enclosedSpots = fittedSpots.filter(({ enclosure }) => enclosure >= MIN_ENCLOSURE);
  return uniqWith(
    enclosedSpots.sort((first, second) => getRank(second) - getRank(first)),
    doSpotsOverlap,
  );
}
