import type { Point } from '../../../types/geometry';

const SHORT_ARM_POINTS = 4;
const LONG_ARM_POINTS = 10;
const MIN_CORNER_SPACING_POINTS = 7;
/** The cosine of a turn of 70°. */
const MAX_CORNER_COSINE = 0.34;
/** At a corner, short arms turn about as far as long ones. On a tight curve they turn less than half as far. */
const MIN_SHORT_TO_LONG_TURN_RATIO = 0.72;

/** Returns the cosine of the change of direction at `vertex`: 1 for straight on, -1 for a reversal. */
export function getTurnCosine(previous: Point, vertex: Point, next: Point): number {
  const inX = vertex.x - previous.x;
  const inY = vertex.y - previous.y;
  const outX = next.x - vertex.x;
  const outY = next.y - vertex.y;
  const lengthProduct = Math.sqrt((inX * inX + inY * inY) * (outX * outX + outY * outY));
  return lengthProduct === 0 ? -1 : (inX * outX + inY * outY) / lengthProduct;
}

/**
 * Returns the indices, in order, at which a line of points about one cell apart turns sharply. Its ends are
 * excluded.
 */
export function findCorners(points: Point[]): number[] {
  const lastIndex = points.length - 1;
  const getCosine = (index: number, arm: number) =>
    getTurnCosine(
      points[index > arm ? index - arm : 0],
      points[index],
      points[index + arm < lastIndex ? index + arm : lastIndex],
    );

  const candidates: { index: number; sharpness: number }[] = [];
  for (let index = MIN_CORNER_SPACING_POINTS; index <= lastIndex - MIN_CORNER_SPACING_POINTS; index++) {
    const longCosine = getCosine(index, LONG_ARM_POINTS);
    const isPeak =
      longCosine <= MAX_CORNER_COSINE &&
      longCosine <= getCosine(index - 2, LONG_ARM_POINTS) &&
      longCosine <= getCosine(index + 2, LONG_ARM_POINTS);
    if (isPeak) {
      const longTurn = Math.acos(longCosine);
      const shortTurn = Math.acos(getCosine(index, SHORT_ARM_POINTS));
      if (shortTurn >= MIN_SHORT_TO_LONG_TURN_RATIO * longTurn) {
        candidates.push({ index, sharpness: longTurn + shortTurn });
      }
    }
  }

  const corners: number[] = [];
  for (const { index } of candidates.sort((first, second) => second.sharpness - first.sharpness)) {
    if (corners.every((corner) => Math.abs(corner - index) >= MIN_CORNER_SPACING_POINTS)) {
      corners.push(index);
    }
  }
  return corners.sort((first, second) => first - second);
}
