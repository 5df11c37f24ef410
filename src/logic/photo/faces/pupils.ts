import { range, uniqWith } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { getDistance, getPolarPoint } from '../../geometry/point';
import type { ToneTables } from '../analysis/toneTables';
import { scoreCue } from '../cues';
import { getMeanRadius, type Ellipse } from '../ellipse';
import type { ColourGrid } from '../grid';
import { getBoxMean, sampleBoxMeans, type SummedAreaTable } from '../summedArea';

/** A dark, roughly elliptical area with a lighter surround, in cells. */
interface PupilFit extends Ellipse {
  /** From 0 to 1: how much of the outline lies on a clear dark-to-light edge. */
  enclosure: number;
}

const SEARCH_RADIUS_CELLS = 4;
const SEARCH_SPACING_CELLS = 3;
const MAX_PUPIL_LIGHTNESS = 32;
/** In fractions of the photo's height. */
const SEARCH_ROWS = { start: 0.12, end: 0.72 };
const SURROUND_DISTANCES_CELLS = [9, 13];
const MIN_SURROUND_CONTRAST = 8;
const MAX_CANDIDATE_COUNT = 14;
const LIGHTNESS_OFFSET = 4;
/** The relative contrast is capped, so that one very strong side cannot stand in for the others. */
const EDGE_CONTRAST = { worst: 0, best: 0.5 };
const EDGE_BLUR_RADII = 0.125;
const MIN_ENCLOSURE = 0.75;
const MIN_RADIUS_CELLS = 2.5;
const MAX_RADIUS_CELLS = 20;
const MAX_ASPECT_RATIO = 2.4;
const MAX_WIDTH_RATIO = 1.4;
/** The radii that each fit starts from. */
const START_RADII_CELLS = [
  { radiusX: 4, radiusY: 6 },
  { radiusX: 7, radiusY: 12 },
];
/** The changes to an ellipse that move one of its sides by one cell. */
const ELLIPSE_STEPS = [-0.5, 0.5].flatMap((shift) =>
  [-0.5, 0.5].flatMap((growth) => [
    { x: shift, y: 0, radiusX: growth, radiusY: 0 },
    { x: 0, y: shift, radiusX: 0, radiusY: growth },
  ]),
);
const SIZE_PREFERENCE_EXPONENT = 0.4;
const MIN_SPACING_CELLS = 5;
const DIRECTION_COUNT = 16;
const DIRECTIONS = range(DIRECTION_COUNT).map((index) =>
  getPolarPoint({ x: 0, y: 0 }, (360 * index) / DIRECTION_COUNT, 1),
);
const SURROUND_DIRECTIONS = DIRECTIONS.filter((_, index) => index % 2 === 0);

function findCentres(lightness: SummedAreaTable): Point[] {
  const { means, columnCount, getPosition } = sampleBoxMeans(lightness, SEARCH_RADIUS_CELLS, SEARCH_SPACING_CELLS);
  const candidates: { centre: Point; contrast: number }[] = [];
  const startIndex = Math.ceil(SEARCH_ROWS.start * columnCount) * columnCount;
  const endIndex = Math.floor(SEARCH_ROWS.end * columnCount) * columnCount;
  for (let index = startIndex; index < endIndex; index++) {
    const mean = means[index];
    if (
      mean < MAX_PUPIL_LIGHTNESS &&
      mean < means[index - 1] &&
      mean <= means[index + 1] &&
      mean < means[index - columnCount] &&
      mean <= means[index + columnCount]
    ) {
      const centre = getPosition(index);
      candidates.push({ centre, contrast: measureSurround(lightness, centre) - mean });
    }
  }
  return candidates
    .filter(({ contrast }) => contrast >= MIN_SURROUND_CONTRAST)
    .sort((first, second) => second.contrast - first.contrast)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ centre }) => centre);
}

/** Returns the third darkest of eight directions: a pupil may touch both eyelids. */
function measureSurround(lightness: SummedAreaTable, { x, y }: Point): number {
  const values = SURROUND_DIRECTIONS.map((direction) =>
    Math.max(
      ...SURROUND_DISTANCES_CELLS.map((distance) =>
        getBoxMean(lightness, { x: x + distance * direction.x, y: y + distance * direction.y }, 1),
      ),
    ),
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
  const getLightness = (direction: Point, offset: number) => {
    const column = Math.floor(x + (radiusX + offset) * direction.x) + 1;
    const row = Math.floor(y + (radiusY + offset) * direction.y) + 1;
    return lightness[row * stride + column];
  };
  let sum = 0;
  for (const direction of DIRECTIONS) {
    const outside = getLightness(direction, margin);
    sum += scoreCue((outside - getLightness(direction, -margin)) / (outside + LIGHTNESS_OFFSET), EDGE_CONTRAST);
  }
  return sum / DIRECTION_COUNT;
}

/** Climbs from `start` to the nearest maximum of enclosure. */
function fitPupil(colours: ColourGrid, start: Ellipse): PupilFit {
  let best = { ...start, enclosure: measureEnclosure(colours, start) };
  for (let current: PupilFit | null = null; current !== best;) {
    current = best;
    for (const step of ELLIPSE_STEPS) {
      const adjacent = {
        x: current.x + step.x,
        y: current.y + step.y,
        radiusX: current.radiusX + step.radiusX,
        radiusY: current.radiusY + step.radiusY,
      };
      const enclosure = measureEnclosure(colours, adjacent);
      if (enclosure > best.enclosure) {
        best = { ...adjacent, enclosure };
      }
    }
  }
  return best;
}

/** Of two fits to one feature, the larger wins unless it is clearly worse enclosed. */
function getRank(fit: PupilFit): number {
  return fit.enclosure * getMeanRadius(fit) ** SIZE_PREFERENCE_EXPONENT;
}

/** Returns dark, upright ellipses, the best first. They may overlap and, unlike spots, touch the eyelids. */
export function findPupils({ colours, lightness }: ToneTables): Ellipse[] {
  const fits = findCentres(lightness)
    .flatMap((centre) => START_RADII_CELLS.map((radii) => fitPupil(colours, { ...centre, ...radii })))
    .filter(({ enclosure, radiusX, radiusY }) => enclosure >= MIN_ENCLOSURE && radiusX <= MAX_WIDTH_RATIO * radiusY)
    .sort((first, second) => getRank(second) - getRank(first));
  return uniqWith(fits, (first, second) => getDistance(first, second) < MIN_SPACING_CELLS);
}
