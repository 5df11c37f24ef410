import { flattenSubpath, parsePathData, type Subpath } from '../../geometry/pathData';
import { getAngle } from '../../geometry/point';
import type { Ring } from '../../geometry/polygon';
import { createCircle, type Ellipse } from '../ellipse';
import type { Cat } from '../faces/cat';

import { fitShapeToEllipse } from './penShapes';

// In iris radii. The pupil, which has a catchlight, is wide because a slit looks hostile.
const LEFT_IRIS = parsePathData('M-1.25-.1C-.9-1.25 1-1.3 1.2 .3C.7 1.2-1 1.25-1.25-.1Z');
const RIGHT_IRIS = parsePathData('M1.25-.1C.9-1.25-1-1.3-1.2 .3C-.7 1.2 1 1.25 1.25-.1Z');
const PUPIL = parsePathData(
  'M-.5 0a.5 .68 0 1 0 1 0a.5 .68 0 1 0-1 0Z M0-.26a.17 .17 0 1 0 .34 0a.17 .17 0 1 0-.34 0Z',
);
// In nose radii.
const NOSE = parsePathData('M-1.1-.6C-.6-1 .6-1 1.1-.6C1.1 0 .4 .4 0 1.2C-.4 .4-1.1 0-1.1-.6Z');
const MOUTH = parsePathData('M0 1V1.45 M0 1.45C.3 2.1 1.3 2.1 1.7 1.4 M0 1.45C-.3 2.1-1.3 2.1-1.7 1.4');
const WHISKERS = parsePathData('M1.5 .2L2.4-.2 M1.5 .75H2.4 M-1.5 .2L-2.4-.2 M-1.5 .75H-2.4');

function placeFeature(shape: Subpath[], area: Ellipse, { face }: Cat): Subpath[] {
  return fitShapeToEllipse(shape, area, getAngle(face.leftEye, face.rightEye));
}

function getEyes({ face, irisRadius }: Cat): Ellipse[] {
  return [face.leftEye, face.rightEye].map((centre) => createCircle(centre, irisRadius));
}

/** Returns solid shapes, in cells. */
export function drawCatPupils(cat: Cat): Subpath[] {
  return getEyes(cat).flatMap((eye) => placeFeature(PUPIL, eye, cat));
}

/** Returns the outlines of the irises and the nose, which are coloured rather than inked. */
export function outlineCatFeatures(cat: Cat): Ring[] {
  const [leftEye, rightEye] = getEyes(cat);
  return [
    ...placeFeature(LEFT_IRIS, leftEye, cat),
    ...placeFeature(RIGHT_IRIS, rightEye, cat),
    ...placeFeature(NOSE, cat.nose, cat),
  ].map((outline) => flattenSubpath(outline));
}

/** Returns the lines of the whiskers and of a closed mouth, which fur hides in the photo. */
export function drawCatMuzzle(cat: Cat): Subpath[] {
  return placeFeature(MOUTH.concat(WHISKERS), cat.nose, cat);
}
