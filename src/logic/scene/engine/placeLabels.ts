import type { Point } from '../../../types/geometry';
import { findLabel, type Label } from '../../geometry/labelPoint';
import { roundToGrid } from '../../geometry/pathData';
import { getDistance, getDistanceToSegment, interpolatePoint } from '../../geometry/point';
import {
  convertBoundsToRing,
  doBoundsOverlap,
  expandBounds,
  getBounds,
  getDistanceToPolyline,
  getDistanceToRing,
  isPointInPolygon,
  type Bounds,
  type Polygon,
} from '../../geometry/polygon';

import { MIN_LABEL_RADIUS, RADIUS_MARGIN } from './cells';
import { interpolateSample, type PathSample, type PathSection } from './flatPath';
import type { RegionShape } from './regionShapes';
import type { Repair } from './repair';
import { isWorthDrawing, type DetailInk } from './trimDetails';

/** A detail line or the outline of a mark. */
interface Obstacle extends PathSection {
  bounds: Bounds;
  isMark: boolean;
}

/** In page units. A label with this much room is not worth moving. */
const AMPLE_RADIUS = 20;
/** Half the side of the square that is searched first in a large region; searching all of its texture is slow. */
const LOCAL_SEARCH_RADIUS = 50;
const SEARCH_PRECISIONS = [5, 1.5];
const STEP_LENGTH = 1.5;

function findNearObstacles(obstacles: Obstacle[], point: Point, radius: number): Obstacle[] {
  const bounds = expandBounds(getBounds([point]), radius);
  return obstacles.filter((obstacle) => doBoundsOverlap(obstacle.bounds, bounds));
}

/** Returns `label` with its radius reduced to clear `obstacles`. */
function limitRadius({ labelPoint, inscribedRadius }: Label, obstacles: Obstacle[]): Label {
  const distances = findNearObstacles(obstacles, labelPoint, inscribedRadius).map(({ samples }) =>
    getDistanceToPolyline(labelPoint, samples),
  );
  return { labelPoint, inscribedRadius: Math.min(inscribedRadius, ...distances) };
}

function searchPolygon(polygon: Polygon, obstacles: Obstacle[], precision: number): Label {
  const bounds = getBounds(polygon[0]);
  const detailLines: PathSample[][] = [];
  const solidMarks: PathSample[][] = [];
  obstacles
    .filter((obstacle) => doBoundsOverlap(obstacle.bounds, bounds))
    .forEach(({ samples, isMark }) =>
      (isMark && isPointInPolygon(samples[0], polygon) ? solidMarks : detailLines).push(samples),
    );
  return findLabel(polygon, { detailLines, solidMarks, precision });
}

/** Tries searches of increasing cost until one finds enough room between `obstacles`. */
function findClearLabel({ label, polygon }: RegionShape, obstacles: Obstacle[]): Label {
  let bestLabel = limitRadius(label, obstacles);
  if (bestLabel.inscribedRadius >= Math.min(AMPLE_RADIUS, Math.max(MIN_LABEL_RADIUS, 0.7 * label.inscribedRadius))) {
    return bestLabel;
  }

  const searches = SEARCH_PRECISIONS.map((precision) => ({ area: polygon, precision }));
  if (label.inscribedRadius > LOCAL_SEARCH_RADIUS * Math.SQRT2) {
    const square = convertBoundsToRing(expandBounds(getBounds([label.labelPoint]), LOCAL_SEARCH_RADIUS));
    searches.unshift({ area: [square], precision: SEARCH_PRECISIONS[0] });
  }
  for (const { area, precision } of searches) {
    const foundLabel = searchPolygon(area, obstacles, precision);
    bestLabel = foundLabel.inscribedRadius > bestLabel.inscribedRadius ? foundLabel : bestLabel;
    if (bestLabel.inscribedRadius >= MIN_LABEL_RADIUS) {
      break;
    }
  }
  return bestLabel;
}

/** Returns the first point on the way from `start` to the middle of `shape` that is far enough from the outline. */
function moveClearOfOutline(start: Point, { label, polygon }: RegionShape): Point {
  const distance = getDistance(start, label.labelPoint);
  for (let offset = 0; offset < distance; offset += STEP_LENGTH) {
    const point = interpolatePoint(start, label.labelPoint, offset / distance);
    if (
      isPointInPolygon(point, polygon) &&
      polygon.every((ring) => getDistanceToRing(point, ring) >= MIN_LABEL_RADIUS)
    ) {
      return point;
    }
  }
  return label.labelPoint;
}

/** Ends the line before it enters the label at `centre`: a shorter vein looks intended, and a broken one does not. */
function shortenLine(samples: PathSample[], centre: Point): PathSample[] {
  const endIndex = samples.findIndex(
    (sample, index) => getDistanceToSegment(centre, samples[Math.max(0, index - 1)], sample) < MIN_LABEL_RADIUS,
  );
  if (endIndex <= 0) {
    return endIndex === 0 ? [] : samples;
  }
  const start = samples[endIndex - 1];
  const safeLength = getDistance(start, centre) - MIN_LABEL_RADIUS;
  return samples
    .slice(0, endIndex)
    .concat(interpolateSample(start, samples[endIndex], safeLength / getDistance(start, samples[endIndex])));
}

function roundLabel({ labelPoint, inscribedRadius }: Label): Label {
  return {
    labelPoint: roundToGrid(labelPoint),
    inscribedRadius: Math.max(0, Math.round((inscribedRadius - RADIUS_MARGIN) * 10) / 10),
  };
}

/** Finds a label for each shape that is clear of all ink, shortening detail lines where they leave no room for one. */
export function placeLabels(
  shapes: RegionShape[],
  ink: DetailInk,
): { labels: Label[]; details: PathSection[]; repairs: Repair[] } {
  const lines = ink.details.map(({ path, samples }) => ({ path, samples, bounds: getBounds(samples), isMark: false }));
  const marks = ink.marks.map((path) => ({ path, samples: path.samples, bounds: path.bounds, isMark: true }));
  const obstacles = lines.concat(marks);
  const repairs: Repair[] = [];

  const labels = shapes.map((shape) => {
    const label = findClearLabel(
      shape,
      obstacles.filter(({ samples }) => samples.length > 0),
    );
    if (label.inscribedRadius >= MIN_LABEL_RADIUS) {
      return label;
    }
    const labelPoint = moveClearOfOutline(label.labelPoint, shape);
    for (const line of findNearObstacles(lines, labelPoint, MIN_LABEL_RADIUS)) {
      line.samples = shortenLine(line.samples, labelPoint);
    }
    repairs.push({ kind: 'shortenedDetail', name: shape.name, ...labelPoint });
    // A mark may be an eye, so it stays even if the label must shrink.
    return limitRadius({ labelPoint, inscribedRadius: MIN_LABEL_RADIUS }, marks);
  });
  return { labels: labels.map(roundLabel), details: lines.filter(isWorthDrawing), repairs };
}
