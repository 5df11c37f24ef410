import { inRange, maxBy, mean, meanBy, range } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import type { Lab } from '../../colour/lab';
import { getDistance, getPolarPoint, interpolatePoint } from '../../geometry/point';
import type { Ellipse } from '../ellipse';
import { getNearestCellIndex, type ColourGrid } from '../grid';

import { listPoints, listSteps } from './arcFitting';
import { findCheapestLoop } from './cheapestLoop';
import { convertFromFaceCoordinates, getEyeDistance, type Face } from './face';

/** The means over both eyes. */
export interface IrisMeasurement {
  /** In cells. */
  radius: number;
  contrast: number;
}

interface EyeRim {
  radius: number;
  lightnessRatio: number;
  irisContrast: number;
}

const RAY_ANGLES = range(0, 360, 12);
/** In multiples of the pupil's height. */
const IRIS_RADII = listSteps([1.35, 2.8], 0.07);
const RIM_COST_WEIGHT = 2.5;
/** The rim of an eye is at most this light, relative to the coat. */
const MAX_RIM_TO_COAT_LIGHTNESS = 0.74;
/** An iris is at least this much lighter than its rim, relative to the coat. */
const MIN_IRIS_CONTRAST = 0.17;
/** Where the iris is sampled, in fractions of the distance from the centre to the rim. */
const IRIS_PROBE_FRACTIONS = [0.55, 0.65, 0.75, 0.85];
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

function traceRim(pupil: Ellipse, coatColour: Lab, { stride, lightness }: ColourGrid): EyeRim {
  const getRatio = (point: Point) => lightness[getNearestCellIndex(point, stride)] / coatColour.lightness;
  const getIrisRatio = (rimPoint: Point) =>
    Math.max(...IRIS_PROBE_FRACTIONS.map((fraction) => getRatio(interpolatePoint(pupil, rimPoint, fraction))));
  const rays = RAY_ANGLES.map((angle) =>
    IRIS_RADII.map((radius) => getPolarPoint(pupil, angle, radius * pupil.radiusY)),
  );
  const steps = findCheapestLoop(rays.map((points) => points.map((point) => RIM_COST_WEIGHT * getRatio(point))));
  const ring = steps.map((step, ray) => rays[ray][step]);
  const lightnessRatio = meanBy(ring, getRatio);
  return {
    radius: meanBy(ring, (point) => getDistance(point, pupil)),
    lightnessRatio,
    irisContrast: meanBy(ring, getIrisRatio) - lightnessRatio,
  };
}

/** Returns null unless a pale iris with a dark rim surrounds each pupil. A dog's eyes are dark throughout. */
export function measureIrises(pupils: Ellipse[], coatColour: Lab, colours: ColourGrid): IrisMeasurement | null {
  if (pupils.some(({ radiusY }) => radiusY < MIN_PUPIL_RADIUS_CELLS)) {
    return null;
  }
  const rims = pupils.map((pupil) => traceRim(pupil, coatColour, colours));
  const areRimsDark = meanBy(rims, ({ lightnessRatio }) => lightnessRatio) <= MAX_RIM_TO_COAT_LIGHTNESS;
  const areIrisesPale = rims.every(({ irisContrast }) => irisContrast >= MIN_IRIS_CONTRAST);
  return areRimsDark && areIrisesPale
    ? { radius: meanBy(rims, ({ radius }) => radius), contrast: meanBy(rims, ({ irisContrast }) => irisContrast) }
    : null;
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
