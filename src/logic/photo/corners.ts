import type { Point } from '../../types/geometry';

const SHORT_ARM_POINTS = 4;
const LONG_ARM_POINTS = 10;
const MIN_TURN_RADIANS = 0.9;
const MIN_TURN_RATIO = 0.68;

/** Returns the change of direction at `vertex`, from 0 for straight on to π for a reversal. */
export function getTurnAngle(previous: Point, vertex: Point, next: Point): number {
  const inX = vertex.x - previous.x;
  const inY = vertex.y - previous.y;
  const outX = next.x - vertex.x;
  const outY = next.y - vertex.y;
  return Math.abs(Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY));
}

/** Returns the points where a line turns sharply. At a corner, unlike a tight curve, short arms turn as far as long ones. */
export function findCorners(points: Point[]): Point[] {
  const lastIndex = points.length - 1;
  const isLoop = points[0] === points[lastIndex];
  if (lastIndex < 2 * LONG_ARM_POINTS) {
    return [];
  }
  const getPoint = (index: number) =>
    points[isLoop ? (index + lastIndex) % lastIndex : Math.min(Math.max(index, 0), lastIndex)];
  const getTurn = (index: number, arm: number) =>
    getTurnAngle(getPoint(index - arm), points[index], getPoint(index + arm));

  const candidates: { index: number; turn: number }[] = [];
  const margin = isLoop ? 0 : SHORT_ARM_POINTS + 2;
  for (let index = margin; index < lastIndex - margin; index++) {
    const longTurn = getTurn(index, LONG_ARM_POINTS);
    if (longTurn >= MIN_TURN_RADIANS) {
      const shortTurn = getTurn(index, SHORT_ARM_POINTS);
      if (
        shortTurn >= MIN_TURN_RATIO * longTurn &&
        longTurn >= getTurn(index - 2 < 0 ? index : index - 2, LONG_ARM_POINTS) &&
        longTurn >= getTurn(Math.min(index + 2, lastIndex), LONG_ARM_POINTS)
      ) {
        candidates.push({ index, turn: longTurn + shortTurn });
      }
    }
  }
  const cornerIndices: number[] = [];
  for (const { index } of candidates.sort((first, second) => second.turn - first.turn)) {
    if (
      cornerIndices.every(
        (other) => Math.min(Math.abs(other - index), lastIndex - Math.abs(other - index)) > SHORT_ARM_POINTS + 2,
      )
    ) {
      cornerIndices.push(index);
    }
  }
  return cornerIndices.map((index) => points[index]);
}
