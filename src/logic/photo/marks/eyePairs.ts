import { meanBy } from 'es-toolkit';

import { getDistance } from '../../geometry/point';
import { getMeanRadius } from '../ellipse';
import { convertFromFaceCoordinates, getEyeLineSlope } from '../faces/face';

import { MAX_EYE_RADIUS_CELLS, type Spot } from './spots';

/** Among more spots, such as windows or seeds, chance pairs are common. */
const MAX_SPOT_COUNT = 6;
const MAX_SIZE_RATIO = 1.7;
const MAX_SLOPE = 0.3;
const MIN_NOSE_TO_EYE_RATIO = 1.25;
const EYE_DISTANCE_RADII = { min: 5.5, max: 13 };
/** In face coordinates. */
const NOSE_AREA = { y: 0.8, radius: 0.68 };
const MIN_NOSE_RADIUS = 0.17;

function isEyePair(leftEye: Spot, rightEye: Spot, spots: Spot[]): boolean {
  const face = { leftEye, rightEye };
  const [minRadius, maxRadius] = [leftEye, rightEye].map(getMeanRadius).sort((first, second) => first - second);
  const width = rightEye.x - leftEye.x;
  const noseCentre = convertFromFaceCoordinates(face, 0, NOSE_AREA.y);
  const isNose = (spot: Spot) =>
    getMeanRadius(spot) >= Math.max(MIN_NOSE_TO_EYE_RATIO * maxRadius, MIN_NOSE_RADIUS * width) &&
    getDistance(spot, noseCentre) <= NOSE_AREA.radius * width;
  return (
    maxRadius <= Math.min(MAX_SIZE_RATIO * minRadius, MAX_EYE_RADIUS_CELLS) &&
    width >= EYE_DISTANCE_RADII.min * maxRadius &&
    width <= EYE_DISTANCE_RADII.max * maxRadius &&
    getEyeLineSlope(face) <= MAX_SLOPE &&
    spots.some(isNose)
  );
}

/**
 * Gives two spots above a larger one the same round shape and a catchlight, in place. Unequal or matte eyes make a pet
 * look lifeless.
 */
export function matchEyePair(spots: Spot[]): void {
  if (spots.length > MAX_SPOT_COUNT) {
    return;
  }
  const eyes = spots
    .flatMap((leftEye) => spots.map((rightEye) => [leftEye, rightEye]))
    .find(([leftEye, rightEye]) => isEyePair(leftEye, rightEye, spots));
  if (eyes) {
    const radius = meanBy(eyes, getMeanRadius);
    for (const eye of eyes) {
      eye.radiusX = radius;
      eye.radiusY = radius;
      eye.highlight = { x: eye.x + radius / 2, y: eye.y - radius / 2 };
    }
  }
}
