import { flattenSubpath, parsePathData, type Subpath } from '../../geometry/pathData';
import { getAngle } from '../../geometry/point';
import type { Ring } from '../../geometry/polygon';
import type { Ellipse } from '../ellipse';
import type { Animal } from '../faces/subjects';

import { isAnyCellBlocked, type BlockedCells } from './blockedCells';
import { placeShape } from './penShapes';

// The eye and the noses fill a circle of radius 1, and the inked ones have a catchlight. The mouth hangs from the nose.
const EYE = parsePathData('M-1 0a1 1 0 1 0 2 0a1 1 0 1 0-2 0Z M0-.35a.3 .3 0 1 0 .6 0a.3 .3 0 1 0-.6 0Z');
const DARK_NOSE = parsePathData(
  'M0-.9C.6-.9 1.1-.7 1.1-.2C1.1 .4 .5 1 0 1C-.5 1-1.1 .4-1.1-.2C-1.1-.7-.6-.9 0-.9Z' +
    'M-.15-.48a.36 .16 0 1 0 .72 0a.36 .16 0 1 0-.72 0Z',
);
const PINK_NOSE = parsePathData('M-1.1-.6C-.6-1 .6-1 1.1-.6C1.1 0 .4 .4 0 1.2C-.4 .4-1.1 0-1.1-.6Z');
const MOUTH = parsePathData('M0 1V1.45 M0 1.45C.3 2.1 1.3 2.1 1.7 1.4 M0 1.45C-.3 2.1-1.3 2.1-1.7 1.4');

function fitToEllipse(shape: Subpath[], { x, y, radiusX, radiusY }: Ellipse, { face }: Animal): Subpath[] {
  return placeShape(shape, { x, y, scaleX: radiusX, scaleY: radiusY, rotation: getAngle(face.leftEye, face.rightEye) });
}

/** Returns the eyes and a dark nose as solid shapes, in cells. */
export function drawAnimal(animal: Animal): Subpath[] {
  const eyes = animal.eyes.flatMap((eye) => fitToEllipse(EYE, eye, animal));
  return animal.nose?.isDark ? eyes.concat(fitToEllipse(DARK_NOSE, animal.nose, animal)) : eyes;
}

/** Returns the outline of a nose that is to be coloured rather than inked, or nothing. */
export function outlinePinkNose(animal: Animal): Ring[] {
  return animal.nose?.isDark === false ? [flattenSubpath(fitToEllipse(PINK_NOSE, animal.nose, animal)[0])] : [];
}

/** Returns the lines of a closed mouth, which fur hides. A dog's open mouth has borders of its own, and gets none. */
export function drawAnimalMouth(animal: Animal, blockedCells: BlockedCells): Subpath[] {
  const lines = animal.nose ? fitToEllipse(MOUTH, animal.nose, animal) : [];
  // The first line starts on the nose, so it may touch a border.
  return animal.nose?.isDark && isAnyCellBlocked(blockedCells, lines.slice(1)) ? [] : lines;
}
