import { minBy } from 'es-toolkit';

import type { Point } from '../../types/geometry';

import type { Border } from './borders';
import { getTurnAngle } from './corners';
import { FRAME_LABEL } from './grid';

/** A point that is drawn towards the middle of its two neighbours. */
export interface Link {
  point: Point;
  previous: Point;
  next: Point;
}

/** The start of a border, seen from a junction. */
interface Branch {
  nearPoint: Point;
  farPoint: Point;
}

const SMOOTHING_PASS_COUNT = 10;
const BRANCH_LENGTH_POINTS = 8;
const MAX_THROUGH_TURN_RADIANS = 0.8;

export function relaxLinks(links: Link[], passCount: number): void {
  for (let pass = 0; pass < passCount; pass++) {
    for (let index = 0; index < links.length; index++) {
      const { point, previous, next } = links[index];
      point.x = (previous.x + 2 * point.x + next.x) / 4;
      point.y = (previous.y + 2 * point.y + next.y) / 4;
    }
    // Alternating the direction stops points from drifting along the line.
    links.reverse();
  }
}

export function linkInteriorPoints(points: Point[]): Link[] {
  return points.slice(1, -1).map((point, index) => ({ point, previous: points[index], next: points[index + 2] }));
}

/** Links each junction along its two straightest branches, so that an outline does not kink where another meets it. */
function linkJunctions(borders: Border[]): Link[] {
  const branchesByJunction = new Map<Point, Branch[]>();
  for (const points of borders.flatMap((border) => [border.points, border.points.slice().reverse()])) {
    const branch = { nearPoint: points[1], farPoint: points[Math.min(BRANCH_LENGTH_POINTS, points.length - 1)] };
    branchesByJunction.set(points[0], [...(branchesByJunction.get(points[0]) ?? []), branch]);
  }
  return [...branchesByJunction].flatMap(([point, branches]) => {
    const pairs = branches.flatMap((first, index) =>
      branches.slice(index + 1).map((second) => ({
        link: { point, previous: first.nearPoint, next: second.nearPoint },
        turn: getTurnAngle(first.farPoint, point, second.farPoint),
      })),
    );
    const straightest = minBy(pairs, ({ turn }) => turn);
    return straightest && (branches.length === 2 || straightest.turn <= MAX_THROUGH_TURN_RADIANS)
      ? [straightest.link]
      : [];
  });
}

export function isFrameBorder({ leftLabel, rightLabel }: Border): boolean {
  return leftLabel === FRAME_LABEL || rightLabel === FRAME_LABEL;
}

/** Moves the points of `borders` in place to remove the grid's steps. `corners` and the frame stay where they are. */
export function smoothBorders(borders: Border[], corners: Set<Point>): void {
  const innerBorders = borders.filter((border) => !isFrameBorder(border));
  const frameJunctions = new Set(
    borders.filter(isFrameBorder).flatMap(({ points }) => [points[0], points[points.length - 1]]),
  );
  const junctionLinks = linkJunctions(innerBorders).filter(({ point }) => !frameJunctions.has(point));
  const links = innerBorders.flatMap(({ points }) => linkInteriorPoints(points)).concat(junctionLinks);
  relaxLinks(
    links.filter(({ point }) => !corners.has(point)),
    SMOOTHING_PASS_COUNT,
  );
}
