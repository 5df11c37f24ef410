import { meanBy } from 'es-toolkit';

import { getDistance } from '../../geometry/point';
import { createCircle, getMeanRadius, type Ellipse } from '../ellipse';
import { convertFromFaceCoordinates, getEyeLineSlope } from '../faces/face';

import { MAX_EYE_RADIUS_CELLS, type Spot } from './spots';

const MAX_SIZE_RATIO = 1.7;
const MAX_SLOPE = 0.3;
const MIN_NOSE_TO_EYE_RATIO = 1.25;
const EYE_DISTANCE_RADII = { min: 5.5, max: 13 };
/** In face coordinates. */
const NOSE_AREA = { y: 0.8, radius: 0.68 };
const MIN_NOSE_RADIUS = 0.17;
/** The lower part of a taller spot is the mouth. */
const MAX_NOSE_HEIGHT_RATIO = 0.9;

function isEyePair(leftEye: Ellipse, rightEye: Ellipse): boolean {
  const [minRadius, maxRadius] = [leftEye, rightEye].map(getMeanRadius).sort((first, second) => first - second);
  const width = rightEye.x - leftEye.x;
  return (
    maxRadius <= Math.min(MAX_SIZE_RATIO * minRadius, MAX_EYE_RADIUS_CELLS) &&
    width >= EYE_DISTANCE_RADII.min * maxRadius &&
    width <= EYE_DISTANCE_RADII.max * maxRadius &&
    getEyeLineSlope({ leftEye, rightEye }) <= MAX_SLOPE
  );
}

function isDogFace([leftEye, rightEye, nose]: Spot[]): boolean {
  const width = rightEye.x - leftEye.x;
  const eyeRadius = Math.max(getMeanRadius(leftEye), getMeanRadius(rightEye));
  return (
    getMeanRadius(nose) >= Math.max(MIN_NOSE_TO_EYE_RATIO * eyeRadius, MIN_NOSE_RADIUS * width) &&
    getDistance(nose, convertFromFaceCoordinates({ leftEye, rightEye }, 0, NOSE_AREA.y)) <= NOSE_AREA.radius * width &&
    isEyePair(leftEye, rightEye)
  );
}

function createEye({ x, y }: Spot, radius: number): Spot {
  return { ...createCircle({ x, y }, radius), highlight: { x: x + radius / 2, y: y - radius / 2 }, isNose: false };
}

/**
 * Returns two spots above a larger one as eyes and a nose. The eyes get the same round shape and a catchlight, because
 * unequal or matte eyes make a pet look lifeless.
 */
export function findDogFace(spots: Spot[]): Spot[] | null {
  const features = spots
    .flatMap((leftEye) => spots.flatMap((rightEye) => spots.map((nose) => [leftEye, rightEye, nose])))
    .find(isDogFace);
  if (!features) {
    return null;
  }
  const [leftEye, rightEye, nose] = features;
  const eyeRadius = meanBy([leftEye, rightEye], getMeanRadius);
  const noseRadiusY = Math.min(nose.radiusY, MAX_NOSE_HEIGHT_RATIO * nose.radiusX);
  return [
    createEye(leftEye, eyeRadius),
    createEye(rightEye, eyeRadius),
    { ...nose, y: nose.y - nose.radiusY + noseRadiusY, radiusY: noseRadiusY, isNose: true },
  ];
}
