import { clamp } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { getDistance } from '../../geometry/point';
import { createCircle, getMeanRadius, isPointInEllipse, type Ellipse } from '../ellipse';
import { getBoxMean, type SummedAreaTable } from '../summedArea';

import type { DarkSpot } from './darkSpots';
import { convertFromFaceCoordinates, convertToFaceCoordinates, getEyeDistance, type Face } from './face';

/** In face coordinates. It is wide because a muzzle swings far to the side when the head turns. */
const MUZZLE: Ellipse = { x: 0, y: 0.8, radiusX: 0.9, radiusY: 0.32 };
const MIN_NOSE_RADIUS = 0.14;
const MAX_NOSE_RADIUS = 0.4;
const MAX_EYE_OFFSET = 0.2;
const MIN_EYE_RADIUS = 0.075;
const DEFAULT_EYE_RADIUS = 0.12;
const MAX_EYE_RADIUS = 0.2;

const MIN_PUPIL_ENCLOSURE = 0.8;
const MIN_PUPIL_RADIUS_CELLS = 3;
const MAX_PUPIL_WIDTH_RATIO = 1.4;
const MAX_PUPIL_SIZE_RATIO = 1.7;
const MIN_PUPIL_DISTANCE_RADII = 5;
const MAX_PUPIL_DISTANCE_RADII = 16;
const MAX_PUPIL_LINE_SLOPE = 0.35;
const MAX_PUPIL_OFFSET_FRACTION = 0.3;
/** In face coordinates: the forehead, the bridge of the nose and the cheeks. */
const COAT_POINTS = [
  { x: -0.3, y: -0.4 },
  { x: 0.3, y: -0.4 },
  { x: 0, y: 0 },
  { x: 0, y: 0.3 },
  { x: -0.45, y: 0.4 },
  { x: 0.45, y: 0.4 },
];
const MIN_COAT_EVENNESS = 0.5;

/** Returns the large dark nose that marks `face` as an animal's, if there is one. */
export function findDarkNose(face: Face, spots: DarkSpot[]): DarkSpot | null {
  const eyeDistance = getEyeDistance(face);
  const nose = spots.find(
    (spot) =>
      Math.min(spot.radiusX, spot.radiusY) >= MIN_NOSE_RADIUS * eyeDistance &&
      getMeanRadius(spot) <= MAX_NOSE_RADIUS * eyeDistance &&
      isPointInEllipse(convertToFaceCoordinates(face, spot), MUZZLE),
  );
  return nose ?? null;
}

/** Returns two eyes of one size, because a reflection in one of them makes its dark spot smaller. */
export function findAnimalEyes(face: Face, spots: DarkSpot[]): Ellipse[] {
  const eyeDistance = getEyeDistance(face);
  const minRadius = MIN_EYE_RADIUS * eyeDistance;
  const isEyeAt = (spot: DarkSpot, eye: Point) =>
    getDistance(spot, eye) <= MAX_EYE_OFFSET * eyeDistance && getMeanRadius(spot) <= MAX_EYE_RADIUS * eyeDistance;
  const [left, right] = [face.leftEye, face.rightEye].map(
    (eye) => spots.find((spot) => isEyeAt(spot, eye)) ?? createCircle(eye, DEFAULT_EYE_RADIUS * eyeDistance),
  );
  const radiusY = Math.max(left.radiusY, right.radiusY, minRadius);
  const radiusX = clamp(Math.max(left.radiusX, right.radiusX), minRadius, radiusY);
  return [left, right].map(({ x, y }) => ({ x, y, radiusX, radiusY }));
}

function areSimilarAndLevel(left: DarkSpot, right: DarkSpot): boolean {
  const radii = [getMeanRadius(left), getMeanRadius(right)];
  const distanceRadii = (2 * getDistance(left, right)) / (radii[0] + radii[1]);
  return (
    Math.max(...radii) <= MAX_PUPIL_SIZE_RATIO * Math.min(...radii) &&
    distanceRadii >= MIN_PUPIL_DISTANCE_RADII &&
    distanceRadii <= MAX_PUPIL_DISTANCE_RADII &&
    Math.abs(right.y - left.y) <= MAX_PUPIL_LINE_SLOPE * (right.x - left.x)
  );
}

function isCentredOnEvenCoat(face: Face, lightness: SummedAreaTable): boolean {
  const size = lightness.stride - 2;
  const coat = COAT_POINTS.map(({ x, y }) =>
    getBoxMean(lightness, convertFromFaceCoordinates(face, x, y), getEyeDistance(face) >> 4),
  );
  return (
    getDistance(convertFromFaceCoordinates(face, 0, 0), { x: size / 2, y: 0.4 * size }) <=
      MAX_PUPIL_OFFSET_FRACTION * size && Math.min(...coat) >= MIN_COAT_EVENNESS * Math.max(...coat)
  );
}

/** Returns pairs of spots that could be pupils, the largest first. Unlike `findFaces`, this needs no smooth skin. */
export function findPupilPairs(spots: DarkSpot[], lightness: SummedAreaTable): Face[] {
  const pupils = spots
    .filter((spot) => spot.enclosure >= MIN_PUPIL_ENCLOSURE && getMeanRadius(spot) >= MIN_PUPIL_RADIUS_CELLS)
    .filter(({ radiusX, radiusY }) => radiusX <= MAX_PUPIL_WIDTH_RATIO * radiusY)
    .sort((first, second) => getMeanRadius(second) - getMeanRadius(first));
  return pupils
    .flatMap((leftEye) =>
      pupils.filter((rightEye) => areSimilarAndLevel(leftEye, rightEye)).map((rightEye) => ({ leftEye, rightEye })),
    )
    .filter((face) => isCentredOnEvenCoat(face, lightness));
}
