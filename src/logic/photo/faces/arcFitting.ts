import type { Point } from '../../../types/geometry';

import { getPatchIndex, SAMPLE_SPACING, type FacePatch } from './facePatch';

/** A parabola in face coordinates whose middle is at `x`, `y`. */
export interface Arc extends Point {
  halfWidth: number;
  /** How far the ends lie above the middle: positive for a smile. */
  rise: number;
}

export interface FittedArc extends Arc {
  /** The mean line strength along the arc. */
  strength: number;
}

type NumberRange = [min: number, max: number];

export type ArcLimits = Record<keyof Arc, NumberRange>;

/** From -1 at the left end of an arc to 1 at its right end. */
const SAMPLE_POSITIONS = [-0.9, -0.7, -0.5, -0.3, -0.1, 0.1, 0.3, 0.5, 0.7, 0.9];
/** Under 1, so that an arc extends along a line that fades but not beyond its ends. */
const WIDTH_EXPONENT = 0.5;
/** An arc this far from where it is expected scores half. */
const HALF_SCORE_OFFSET = 0.2;

export function getArcPoint({ x, y, halfWidth, rise }: Arc, position: number): Point {
  return { x: x + position * halfWidth, y: y - rise * position * position };
}

/** Averages square roots, so that a continuous faint line beats a few dark spots. */
export function measureArc({ lineStrengths }: FacePatch, { x, y, halfWidth, rise }: Arc): FittedArc {
  let sum = 0;
  for (let index = 0; index < SAMPLE_POSITIONS.length; index++) {
    const position = SAMPLE_POSITIONS[index];
    sum += Math.sqrt(lineStrengths[getPatchIndex(x + position * halfWidth, y - rise * position * position)]);
  }
  return { x, y, halfWidth, rise, strength: (sum / SAMPLE_POSITIONS.length) ** 2 };
}

export function listSteps([min, max]: NumberRange, step = SAMPLE_SPACING): number[] {
  return Array.from({ length: Math.round((max - min) / step) + 1 }, (_, index) => min + index * step);
}

export function listPoints(xRange: NumberRange, yRange: NumberRange, step = SAMPLE_SPACING): Point[] {
  return listSteps(xRange, step).flatMap((x) => listSteps(yRange, step).map((y) => ({ x, y })));
}

/** Returns the arc within `limits` that best follows a dark line. */
export function fitArc(patch: FacePatch, limits: ArcLimits, expectedY?: number): FittedArc {
  const centres = listSteps(limits.x, 2 * SAMPLE_SPACING).flatMap((x) => listSteps(limits.y).map((y) => ({ x, y })));
  const shapes = listSteps(limits.halfWidth, 2 * SAMPLE_SPACING).flatMap((halfWidth) =>
    listSteps(limits.rise, 2 * SAMPLE_SPACING).map((rise) => ({ halfWidth, rise })),
  );
  const getScore = ({ y, halfWidth, strength }: FittedArc) =>
    (strength * halfWidth ** WIDTH_EXPONENT) / (1 + ((y - (expectedY ?? y)) / HALF_SCORE_OFFSET) ** 2);
  return shapes
    .flatMap(({ halfWidth, rise }) => centres.map(({ x, y }) => measureArc(patch, { x, y, halfWidth, rise })))
    .reduce((best, arc) => (getScore(arc) > getScore(best) ? arc : best));
}
