import { inRange, maxBy, mean, meanBy, range } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import type { Lab } from '../../colour/lab';
import { getPolarPoint } from '../../geometry/point';
import type { Ring } from '../../geometry/polygon';
import type { Ellipse } from '../ellipse';
import { getNearestCellIndex, type ColourGrid } from '../grid';

import { listPoints, listSteps } from './arcFitting';
import { findCheapestLoop } from './cheapestLoop';
import { convertFromFaceCoordinates, getEyeDistance, type Face } from './face';

const RAY_ANGLES = range(0, 360, 12);
/** In multiples of the pupil's height. */
const IRIS_RADII = listSteps([1.35, 2.8], 0.07);
const RIM_COST_WEIGHT = 2.5;
/** The rim of an eye is at most this light, relative to the coat. */
const MAX_RIM_TO_COAT_LIGHTNESS = 0.58;
/** A smaller iris would be too thin to colour. */
const MIN_PUPIL_RADIUS_CELLS = 5;

// In face coordinates.
const NOSE_CENTRES = listPoints([-0.3, 0.3], [0.55, 1.05]);
const NOSE_PROBE_OFFSETS = listPoints([-0.06, 0.06], [-0.06, 0.06], 0.06);
const NOSE_RADIUS_X = 0.17;
const NOSE_RADIUS_Y = 0.12;
const NOSE_SURROUND_OFFSETS = range(0, 360, 45).map((angle) => getPolarPoint({ x: 0, y: 0 }, angle, 0.33));

/** How much redder than its surround a nose is. Anything redder still is paint or a light. */
const MIN_NOSE_REDNESS = 5;
const MAX_NOSE_REDNESS = 25;

function traceDarkestLoop(
  pupil: Ellipse,
  coatColour: Lab,
  { stride, lightness }: ColourGrid,
): { ring: Ring; lightnessRatio: number } {
  const rays = RAY_ANGLES.map((angle) =>
    IRIS_RADII.map((radius) => getPolarPoint(pupil, angle, radius * pupil.radiusY)),
  );
  const ratios = rays.map((points) =>
    points.map((point) => lightness[getNearestCellIndex(point, stride)] / coatColour.lightness),
  );
  const steps = findCheapestLoop(ratios.map((rayRatios) => rayRatios.map((ratio) => RIM_COST_WEIGHT * ratio)));
  return {
    ring: steps.map((step, ray) => rays[ray][step]),
    lightnessRatio: mean(steps.map((step, ray) => ratios[ray][step])),
  };
}

/**
 * Returns the dark rim of the eye around each pupil, in cells. Eyes that are dark throughout, as a dog's are,
 * have none.
 */
export function traceIrises(pupils: Ellipse[], coatColour: Lab, colours: ColourGrid): Ring[] {
  if (pupils.some(({ radiusY }) => radiusY < MIN_PUPIL_RADIUS_CELLS)) {
    return [];
  }
  const rims = pupils.map((pupil) => traceDarkestLoop(pupil, coatColour, colours));
  return meanBy(rims, ({ lightnessRatio }) => lightnessRatio) <= MAX_RIM_TO_COAT_LIGHTNESS
    ? rims.map(({ ring }) => ring)
    : [];
}

/** Returns the reddest spot of the muzzle, in cells, if it is clearly redder than the coat around it. */
export function findPinkNose(face: Face, coatColour: Lab, { stride, a }: ColourGrid): Ellipse | null {
  const getRedness = ({ x, y }: Point) =>
    meanBy(
      NOSE_PROBE_OFFSETS,
      (offset) => a[getNearestCellIndex(convertFromFaceCoordinates(face, x + offset.x, y + offset.y), stride)],
    );
  const centre = maxBy(NOSE_CENTRES, getRedness);
  if (!centre) {
    return null;
  }
  const surround = NOSE_SURROUND_OFFSETS.map(({ x, y }) => getRedness({ x: centre.x + x, y: centre.y + y }));
  if (!inRange(getRedness(centre) - Math.max(coatColour.a, mean(surround)), MIN_NOSE_REDNESS, MAX_NOSE_REDNESS)) {
    return null;
  }
  const eyeDistance = getEyeDistance(face);
  return {
    ...convertFromFaceCoordinates(face, centre.x, centre.y),
    radiusX: NOSE_RADIUS_X * eyeDistance,
    radiusY: NOSE_RADIUS_Y * eyeDistance,
  };
}
