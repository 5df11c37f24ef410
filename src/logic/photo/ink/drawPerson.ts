import { clamp, meanBy } from 'es-toolkit';

import { parsePathData, type Subpath } from '../../geometry/pathData';
import { transformSubpath } from '../../geometry/transform';
import type { Arc } from '../faces/arcFitting';
import { convertFromFaceCoordinates, getEyeDistance } from '../faces/face';
import type { Landmarks } from '../faces/landmarks';
import type { Person } from '../faces/people';

import { drawLens, drawStroke, placeShape } from './penShapes';

/** The upper lid and iris of the eye on the right, about the centre of the iris, in hundredths of the eye distance. */
const EYE = parsePathData(
  'M-21 4C-15-13 12-16 25 1Q25 3 22 2C19-1 15-3 10.5-4.5C14 13-14 13-10.5-3.5C-14-1-16 2-18.5 5Q-21 6-21 4Z',
);
const CATCHLIGHT = parsePathData('M.4-2.5a2.9 2.9 0 1 0 5.8 0a2.9 2.9 0 1 0-5.8 0Z');
const EYE_SCALE = 0.01;
const MIN_STROKE_THICKNESS_CELLS = 1.2;

// In face coordinates.
const STROKE_THICKNESS = 0.042;
const MIN_BROW_HEIGHT = 0.27;
const MAX_BROW_HEIGHT = 0.36;
const BROW_RISE = -0.07;
const BROW_SPREAD = 1.04;
const BROW_THICKNESS_PER_STRENGTH = 0.5;
const MAX_BROW_THICKNESS = 0.085;
const NOSE_HALF_WIDTH = 0.18;
const NOSE_RISE = 0.07;
/** Drawn as a line, a relaxed mouth looks stern, so its corners are lifted at least this far. */
const MIN_SMILE_RISE = 0.07;
const LOWER_LIP_DROP = 0.17;
const LOWER_LIP_WIDTH_RATIO = 0.4;

function drawEyes({ irises, brows }: Landmarks, thickness: number): Subpath[] {
  // Both sides share one height and weight: measurement noise would otherwise read as a squint or a raised brow.
  const y = meanBy(irises, (iris) => iris.y);
  const browHeight = clamp(y - meanBy(brows, (brow) => brow.y), MIN_BROW_HEIGHT, MAX_BROW_HEIGHT);
  const browStrength = meanBy(brows, ({ strength }) => strength);
  const browThickness = clamp(BROW_THICKNESS_PER_STRENGTH * browStrength, thickness, MAX_BROW_THICKNESS);
  return irises.flatMap(({ x }, side) => [
    ...placeShape(EYE, { x, y, scale: EYE_SCALE, isMirrored: x < 0 }),
    ...placeShape(CATCHLIGHT, { x, y, scale: EYE_SCALE }),
    drawStroke({ ...brows[side], x: BROW_SPREAD * x, y: y - browHeight, rise: BROW_RISE }, browThickness),
  ]);
}

function drawClosedMouth(mouth: Arc, thickness: number): Subpath[] {
  const smile = { ...mouth, rise: Math.max(mouth.rise, MIN_SMILE_RISE) };
  const lowerLip = {
    x: mouth.x,
    y: mouth.y + LOWER_LIP_DROP,
    halfWidth: LOWER_LIP_WIDTH_RATIO * mouth.halfWidth,
    rise: MIN_SMILE_RISE / 2,
  };
  return [drawStroke(smile, thickness), drawStroke(lowerLip, thickness)];
}

function drawOpenMouth(lips: Arc[], thickness: number): Subpath[] {
  const [upper, lower] = [...lips].sort((first, second) => first.y - second.y);
  const lift = Math.max(MIN_SMILE_RISE - upper.rise, 0);
  return drawLens({ ...upper, rise: upper.rise + lift }, { ...lower, rise: lower.rise + lift }, thickness);
}

/** Returns eyes, brows, nose and mouth as clean solid shapes at their measured positions, in cells. */
export function drawPerson({ face, landmarks }: Pick<Person, 'face' | 'landmarks'>): Subpath[] {
  const { nose, mouth, oppositeLip } = landmarks;
  const thickness = Math.max(STROKE_THICKNESS, MIN_STROKE_THICKNESS_CELLS / getEyeDistance(face));
  return [
    ...drawEyes(landmarks, thickness),
    drawStroke({ ...nose, halfWidth: NOSE_HALF_WIDTH, rise: NOSE_RISE }, thickness),
    ...(oppositeLip ? drawOpenMouth([mouth, oppositeLip], thickness) : drawClosedMouth(mouth, thickness)),
  ].map((subpath) => transformSubpath(subpath, ({ x, y }) => convertFromFaceCoordinates(face, x, y)));
}
