import { range } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import type { Subpath } from '../../geometry/pathData';
import { getPolarPoint } from '../../geometry/point';
import { getBoundsCentre, type Bounds } from '../../geometry/polygon';
import type { PathSource, ScenePart } from '../sceneElement';

import { createScallops, spreadEvenly, type PathPoint } from './alongPath';
import { createLine, placePath, repeatPath } from './paths';
import { createCircle, UP_ANGLE, type Centred } from './shapes';

interface RadialRepeat extends Centred {
  count: number;
  /** The direction of the first copy; up by default. */
  startAngle?: number;
  /** The direction of the last copy. Without it, the copies go all the way round. */
  endAngle?: number;
}

/** Returns placements on a circle that turn an element that points up to point outwards. */
export function getRadialPlacements(options: RadialRepeat & { radius: number }): PathPoint[] {
  const { x = 0, y = 0, count, radius, startAngle = UP_ANGLE, endAngle = startAngle + 360 - 360 / count } = options;
  return spreadEvenly(count, startAngle, endAngle).map((angle) => ({
    ...getPolarPoint({ x, y }, angle, radius),
    rotation: angle - UP_ANGLE,
  }));
}

/** Returns rows of points over `bounds`. Staggered rows alternate as bricks do. */
export function getGridPoints(
  { left, top, right, bottom }: Bounds,
  {
    spacingX,
    spacingY = spacingX,
    isStaggered = false,
  }: { spacingX: number; spacingY?: number; isStaggered?: boolean },
): Point[] {
  return range(Math.floor((bottom - top) / spacingY) + 1).flatMap((row) => {
    const startX = left + (isStaggered && row % 2 === 1 ? spacingX / 2 : 0);
    return range(Math.floor((right - startX) / spacingX) + 1).map((column) => ({
      x: startX + column * spacingX,
      y: top + row * spacingY,
    }));
  });
}

/** Returns a dot at each of `points`, for `solidPathData`. */
export function createDots(points: Point[], radius = 4): Subpath[] {
  return points.map(({ x, y }) => createCircle({ x, y, radius }));
}

export function createRays({
  innerRadius,
  outerRadius,
  ...repeat
}: RadialRepeat & { innerRadius: number; outerRadius: number }): Subpath[] {
  const ray = createLine({ x: 0, y: 0 }, { x: 0, y: innerRadius - outerRadius });
  return repeatPath(ray, getRadialPlacements({ ...repeat, radius: innerRadius }));
}

/** Returns the lines between the petals of a rosette with the same `count`, from its centre to `radius`. */
export function createPetalDividers({ radius, ...repeat }: Centred & { count: number; radius: number }): Subpath[] {
  return createRays({ ...repeat, startAngle: UP_ANGLE + 180 / repeat.count, innerRadius: radius, outerRadius: 0 });
}

/** Returns parallel lines that cover `bounds`. They are level at `angle` 0, and `sag` lowers their middles. */
function createStripes(
  bounds: Bounds,
  { spacing, angle = 0, sag = 0 }: { spacing: number; angle?: number; sag?: number },
): Subpath[] {
  const reach = Math.hypot(bounds.right - bounds.left, bounds.bottom - bounds.top) / 2;
  const sideCount = Math.floor(reach / spacing);
  const stripes = range(-sideCount, sideCount + 1).map((index) => {
    const y = index * spacing;
    return {
      curves: [
        [
          { x: -reach, y: y - sag },
          { x: 0, y: y + sag },
          { x: reach, y: y - sag },
        ],
      ],
      isClosed: false,
    };
  });
  return placePath(stripes, { ...getBoundsCentre(bounds), rotation: angle });
}

/** Returns two crossing sets of stripes: squares at `angle` 0 and diamonds at 45. */
export function createPatchwork(
  bounds: Bounds,
  { spacing, angle = 0, sag = 0 }: { spacing: number; angle?: number; sag?: number },
): Subpath[] {
  return [angle, angle + 90].flatMap((stripeAngle) => createStripes(bounds, { spacing, angle: stripeAngle, sag }));
}

/** Returns staggered rows of arches over `bounds`. They hang like feathers, or rise like waves for a negative `depth`. */
export function createScales(
  { left, top, right, bottom }: Bounds,
  { width, depth }: { width: number; depth: number },
): Subpath[] {
  const rowLength = (Math.ceil((right - left) / width) + 1) * width;
  return range(Math.ceil((bottom - top) / Math.abs(depth)) + 1).map((row) => {
    const start = { x: left - (row % 2) * (width / 2), y: top + row * Math.abs(depth) };
    return createScallops(createLine(start, { x: start.x + rowLength, y: start.y }), { width, height: -depth });
  });
}

/** Returns `lines` as a part that divides its parent into regions from `minDensity`, and only decorates it below that. */
export function createDividers(lines: PathSource, minDensity: number): ScenePart {
  return {
    parts: [
      { minDensity, linePathData: lines },
      { maxDensity: minDensity, detailPathData: lines },
    ],
  };
}
