import { maxBy, meanBy } from 'es-toolkit';

import { getLabAt } from '../../colour/lab';
import { getDistance } from '../../geometry/point';
import type { ToneTables } from '../analysis/toneTables';
import { createCircle, getMeanRadius, type Ellipse } from '../ellipse';
import { getNearestCellIndex, type ColourGrid } from '../grid';
import { getBoxMean, type SummedAreaTable } from '../summedArea';

import { findPinkNose, measureIrises } from './catFeatures';
import { convertFromFaceCoordinates, getEyeDistance, getEyeLineSlope, type Face } from './face';
import { measureFaceColours } from './people';
import { findPupils } from './pupils';

/** A cat that faces the camera, in cells. */
export interface Cat {
  face: Face;
  irisRadius: number;
  /** How much lighter the irises are than their rims, relative to the coat. */
  irisContrast: number;
  nose: Ellipse;
}

interface PupilPair {
  leftEye: Ellipse;
  rightEye: Ellipse;
}

const MAX_PUPIL_SIZE_RATIO = 1.7;
const PUPIL_DISTANCE_RADII = { min: 5, max: 18 };
const MAX_EYE_LINE_SLOPE = 0.35;
/** In fractions of the photo's side. */
const EYE_AREA = { x: 0.5, y: 0.4, radius: 0.3 };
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
/** The lowest CIELAB a and b of fur, which is never green or blue. */
const MIN_COAT_WARMTH = -3;
/** In the CIELAB a-b plane. */
const MAX_COAT_HUE_DIFFERENCE = 15;
/** Bounds the time spent on tracing irises. */
const MAX_PAIR_COUNT = 8;

function isSimilarAndLevel(pair: PupilPair): boolean {
  const pupils = [pair.leftEye, pair.rightEye];
  const radii = pupils.map(getMeanRadius);
  const distanceRadii = (pair.rightEye.x - pair.leftEye.x) / meanBy(pupils, getMeanRadius);
  return (
    Math.max(...radii) <= MAX_PUPIL_SIZE_RATIO * Math.min(...radii) &&
    distanceRadii >= PUPIL_DISTANCE_RADII.min &&
    distanceRadii <= PUPIL_DISTANCE_RADII.max &&
    getEyeLineSlope(pair) <= MAX_EYE_LINE_SLOPE
  );
}

function isCentredOnEvenCoat(face: Face, lightness: SummedAreaTable): boolean {
  const size = lightness.stride - 2;
  const offset = getDistance(convertFromFaceCoordinates(face, 0, 0), { x: EYE_AREA.x * size, y: EYE_AREA.y * size });
  const coat = COAT_POINTS.map(({ x, y }) =>
    getBoxMean(lightness, convertFromFaceCoordinates(face, x, y), getEyeDistance(face) >> 4),
  );
  return offset <= EYE_AREA.radius * size && Math.min(...coat) >= MIN_COAT_EVENNESS * Math.max(...coat);
}

function hasCoatColour(face: Face, colours: ColourGrid): boolean {
  const { skinColour } = measureFaceColours(face, colours);
  const differences = COAT_POINTS.map(({ x, y }) => {
    const { a, b } = getLabAt(colours, getNearestCellIndex(convertFromFaceCoordinates(face, x, y), colours.stride));
    return Math.hypot(a - skinColour.a, b - skinColour.b);
  });
  return Math.min(skinColour.a, skinColour.b) >= MIN_COAT_WARMTH && Math.max(...differences) <= MAX_COAT_HUE_DIFFERENCE;
}

function identifyCat(face: PupilPair, colours: ColourGrid): Cat | null {
  const coatColour = measureFaceColours(face, colours).skinColour;
  const nose = findPinkNose(face, coatColour, colours);
  if (!nose) {
    return null;
  }
  // A reflection makes one pupil measure smaller.
  const pupilRadius = Math.max(face.leftEye.radiusY, face.rightEye.radiusY);
  const pupils = [face.leftEye, face.rightEye].map((centre) => createCircle(centre, pupilRadius));
  const irises = measureIrises(pupils, coatColour, colours);
  return irises && { face, irisRadius: irises.radius, irisContrast: irises.contrast, nose };
}

/** Finds a cat by two pupils in pale irises, above a pink nose. */
export function findCat(tables: ToneTables): Cat | null {
  const { colours, lightness } = tables;
  const pupils = findPupils(tables);
  const pairs = pupils
    .flatMap((leftEye) => pupils.map((rightEye) => ({ leftEye, rightEye })))
    .filter((pair) => isSimilarAndLevel(pair) && isCentredOnEvenCoat(pair, lightness) && hasCoatColour(pair, colours));
  const cats = pairs.slice(0, MAX_PAIR_COUNT).flatMap((pair) => identifyCat(pair, colours) ?? []);
  // The dark corner of an eye can pass for its pupil, but has less iris around it.
  return maxBy(cats, ({ irisContrast }) => irisContrast) ?? null;
}
