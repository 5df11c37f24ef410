import { meanBy } from 'es-toolkit';
import simplify from 'simplify-js';

import type { Point } from '../../../types/geometry';
import { getDistance } from '../../geometry/point';

import { getDirection } from './cubicFitting';
import type { TracedPoint } from './smoothing';

export interface IndexRange {
  startIndex: number;
  /** Inclusive. */
  endIndex: number;
}

// Lengths and distances are in multiples of the tolerance.
const MAX_WOBBLE = 1.2;
const MIN_RUN_LENGTH = 22;
/** A run from corner to corner may be shorter than one within a curve. */
const MIN_WHOLE_RUN_LENGTH = 17;
/** An arc, however shallow, lies to one side of its chord. The first limit of that offset is relative to the chord. */
const MAX_BOW_RATIO = 0.008;
const MAX_BOW = 0.35;
/** This fraction of a run is left to each neighbouring curve, so that it has room to turn. */
const TRANSITION_FRACTION = 0.14;

function isBowed(points: Point[], tolerance: number): boolean {
  const start = points[0];
  const end = points[points.length - 1];
  const direction = getDirection(start, end);
  const getOffset = ({ x, y }: Point) => (x - start.x) * direction.y - (y - start.y) * direction.x;
  const getMeanOffset = (startFraction: number, endFraction: number) =>
    meanBy(points.slice(Math.floor(startFraction * points.length), Math.ceil(endFraction * points.length)), getOffset);
  const bow = getMeanOffset(0.35, 0.65) - (getMeanOffset(0.05, 0.25) + getMeanOffset(0.75, 0.95)) / 2;
  return Math.abs(bow) > Math.min(MAX_BOW_RATIO * getDistance(start, end), MAX_BOW * tolerance);
}

/** Returns the stretches of a smoothed line that are straight apart from noise, in order. */
export function findStraightRuns(points: TracedPoint[]): IndexRange[] {
  const tolerance = points.reduce((min, point) => Math.min(min, point.tolerance), Infinity);
  const lastIndex = points.length - 1;
  const vertices = new Set(simplify(points, MAX_WOBBLE * tolerance));
  const runs: IndexRange[] = [];
  let startIndex = 0;
  for (let endIndex = 1; endIndex <= lastIndex; endIndex++) {
    if (vertices.has(points[endIndex])) {
      const minLength = tolerance * (vertices.size === 2 ? MIN_WHOLE_RUN_LENGTH : MIN_RUN_LENGTH);
      const isLong = getDistance(points[startIndex], points[endIndex]) >= minLength;
      if (isLong && !isBowed(points.slice(startIndex, endIndex + 1), tolerance)) {
        const transition = Math.ceil(TRANSITION_FRACTION * (endIndex - startIndex));
        runs.push({
          startIndex: startIndex === 0 ? 0 : startIndex + transition,
          endIndex: endIndex === lastIndex ? lastIndex : endIndex - transition,
        });
      }
      startIndex = endIndex;
    }
  }
  return runs.filter((run) => run.startIndex < run.endIndex);
}
