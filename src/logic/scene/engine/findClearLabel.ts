import { maxBy, range } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { findLabel, type Label } from '../../geometry/labelPoint';
import { getPolarPoint } from '../../geometry/point';
import {
  doBoundsOverlap,
  expandBounds,
  getBounds,
  getDistanceToPolyline,
  getDistanceToRing,
  isPointInPolygon,
  isPointInRing,
  type Bounds,
  type Polygon,
  type Polyline,
} from '../../geometry/polygon';

import { MIN_LABEL_RADIUS } from './cells';
import type { PathSection } from './flatPath';
import type { RegionShape } from './regionShapes';

/** A detail line or the outline of a mark. */
export interface Obstacle extends PathSection {
  bounds: Bounds;
  isMark: boolean;
}

/** In page units. A label with this much room is not worth moving. */
const AMPLE_RADIUS = 18;
const SIDESTEP_ANGLES = range(0, 360, 45);
const MAX_SIDESTEP_LENGTH = 30;
const SEARCH_PRECISIONS = [6, 2];

function getDistanceToObstacle(point: Point, { samples, isMark }: Obstacle): number {
  return isMark && isPointInRing(point, samples) ? 0 : getDistanceToPolyline(point, samples);
}

/** Returns the distance from `point` to the nearest of `obstacles`, or `maxDistance` if that is less. */
export function getClearance(point: Point, obstacles: Obstacle[], maxDistance: number): number {
  const reach = expandBounds(getBounds([point]), maxDistance);
  return obstacles.reduce(
    (clearance, obstacle) =>
      doBoundsOverlap(obstacle.bounds, reach) ? Math.min(clearance, getDistanceToObstacle(point, obstacle)) : clearance,
    maxDistance,
  );
}

/** Tries a few points around the middle of the region, which is usually enough to step off a line. */
function sidestepObstacles({ label, polygon }: RegionShape, obstacles: Obstacle[]): Label[] {
  const stepLength = Math.min(MAX_SIDESTEP_LENGTH, 0.7 * label.inscribedRadius);
  const reach = expandBounds(getBounds([label.labelPoint]), stepLength + label.inscribedRadius);
  const nearObstacles = obstacles.filter(({ bounds }) => doBoundsOverlap(bounds, reach));
  return SIDESTEP_ANGLES.flatMap((angle) => {
    const labelPoint = getPolarPoint(label.labelPoint, angle, stepLength);
    const clearance = getClearance(labelPoint, nearObstacles, label.inscribedRadius);
    if (clearance < MIN_LABEL_RADIUS) {
      return [];
    }
    const knownRoom = label.inscribedRadius - stepLength;
    const outlineDistances =
      knownRoom >= AMPLE_RADIUS ? [knownRoom] : polygon.map((ring) => getDistanceToRing(labelPoint, ring));
    return { labelPoint, inscribedRadius: Math.min(clearance, ...outlineDistances) };
  });
}

function searchPolygon(polygon: Polygon, obstacles: Obstacle[], precision: number): Label {
  const polygonBounds = getBounds(polygon[0]);
  const detailLines: Polyline[] = [];
  const solidMarks: Polyline[] = [];
  obstacles
    .filter(({ bounds }) => doBoundsOverlap(bounds, polygonBounds))
    .forEach(({ samples, isMark }) => {
      if (!isMark) {
        detailLines.push(samples);
      } else if (isPointInPolygon(samples[0], polygon)) {
        solidMarks.push(samples);
      }
    });
  return findLabel(polygon, { detailLines, solidMarks, precision });
}

/** Tries searches of increasing cost until one finds enough room between `obstacles`, and returns the best found. */
export function findClearLabel(shape: RegionShape, obstacles: Obstacle[]): Label {
  const { labelPoint, inscribedRadius } = shape.label;
  let bestLabel = { labelPoint, inscribedRadius: getClearance(labelPoint, obstacles, inscribedRadius) };
  const keepBest = (labels: Label[]) => {
    bestLabel = maxBy([bestLabel, ...labels], (label) => label.inscribedRadius);
  };

  if (bestLabel.inscribedRadius < Math.min(AMPLE_RADIUS, inscribedRadius)) {
    keepBest(sidestepObstacles(shape, obstacles));
  }
  for (const precision of SEARCH_PRECISIONS) {
    if (bestLabel.inscribedRadius < MIN_LABEL_RADIUS) {
      keepBest([searchPolygon(shape.polygon, obstacles, precision)]);
    }
  }
  return bestLabel;
}
