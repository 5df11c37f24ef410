import { partition } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import type { Label } from '../../geometry/labelPoint';
import { roundToGrid } from '../../geometry/pathData';
import { getDistance, getDistanceToSegment, interpolatePoint } from '../../geometry/point';
import { getBounds, getDistanceToRing, isPointInPolygon } from '../../geometry/polygon';

import { MIN_LABEL_RADIUS, RADIUS_MARGIN } from './cells';
import { findClearLabel, getClearance, type Obstacle } from './findClearLabel';
import { interpolateSample, type PathSample } from './flatPath';
import type { RegionShape } from './regionShapes';
import type { Repair } from './repair';
import { isWorthDrawing, type DetailInk } from './trimDetails';

const STEP_LENGTH = 1.5;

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

/** Returns what is left of `obstacle` once it makes room for a label at `centre`. */
function clearObstacle(obstacle: Obstacle, centre: Point): Obstacle[] {
  const shortenedLine = { ...obstacle, samples: shortenLine(obstacle.samples, centre) };
  return !obstacle.isMark && isWorthDrawing(shortenedLine) ? [shortenedLine] : [];
}

/** Finds a label for each shape that is clear of all ink. Where there is no room, details give way. */
export function placeLabels(shapes: RegionShape[], ink: DetailInk): DetailInk & { labels: Label[]; repairs: Repair[] } {
  let obstacles: Obstacle[] = [
    ...ink.details.map(({ path, samples }) => ({ path, samples, bounds: getBounds(samples), isMark: false })),
    ...ink.marks.map((path) => ({ path, samples: path.samples, bounds: path.bounds, isMark: true })),
  ];
  const repairs: Repair[] = [];

  const labels = shapes.map((shape) => {
    const label = findClearLabel(shape, obstacles);
    if (label.inscribedRadius >= MIN_LABEL_RADIUS) {
      return label;
    }
    const labelPoint = moveClearOfOutline(label.labelPoint, shape);
    obstacles = obstacles.flatMap((obstacle) => {
      if (getClearance(labelPoint, [obstacle], MIN_LABEL_RADIUS) === MIN_LABEL_RADIUS) {
        return obstacle;
      }
      repairs.push({ kind: obstacle.isMark ? 'droppedMark' : 'shortenedDetail', name: shape.name, ...labelPoint });
      return clearObstacle(obstacle, labelPoint);
    });
    return { labelPoint, inscribedRadius: MIN_LABEL_RADIUS };
  });

  const [marks, details] = partition(obstacles, ({ isMark }) => isMark);
  return { labels: labels.map(roundLabel), details, marks: marks.map(({ path }) => path), repairs };
}
