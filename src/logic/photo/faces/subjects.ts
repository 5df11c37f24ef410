import { getLabAt, type Lab } from '../../colour/lab';
import type { Ring } from '../../geometry/polygon';
import { getMeanColour } from '../colourClusters';
import type { Ellipse } from '../ellipse';
import { getNearestCellIndex, type ColourGrid } from '../grid';
import { createSummedAreaTable } from '../summedArea';

import { findAnimalEyes, findDarkNose, findPupilPairs } from './animals';
import { findPinkNose, traceIrises } from './catFeatures';
import { findDarkSpots, type DarkSpot } from './darkSpots';
import { convertFromFaceCoordinates, type Face } from './face';
import { traceFaceOutline } from './faceOutline';
import { createFacePatch, type FacePatch } from './facePatch';
import { doFacesOverlap, findFaces, type FaceMatch } from './findFaces';
import { findLandmarks, type Landmarks } from './landmarks';
import { hasSmoothSkin, isCoatColour, isPerson, measureSymmetry } from './verification';

export interface Person {
  kind: 'person';
  face: Face;
  landmarks: Landmarks;
  /** In cells. */
  outline: Ring;
}

export interface Animal {
  kind: 'animal';
  face: Face;
  /** These three are in cells. `eyes` are the pupils where there are `irises`. */
  eyes: Ellipse[];
  irises: Ring[];
  nose: (Ellipse & { isDark: boolean }) | null;
}

export type Subject = Person | Animal;

/** In face coordinates: both cheeks, the bridge of the nose and the nose. */
const SKIN_POINTS = [
  { x: -0.4, y: 0.42 },
  { x: 0.4, y: 0.42 },
  { x: 0, y: 0 },
  { x: 0, y: 0.3 },
];
const MIN_ANIMAL_SYMMETRY = 0.5;
/** Of irises, a nose and symmetry. */
const MIN_ANIMAL_SIGN_COUNT = 2;

export function measureSkinColour(face: Face, colours: ColourGrid): Lab {
  const cells = SKIN_POINTS.map(({ x, y }) =>
    getNearestCellIndex(convertFromFaceCoordinates(face, x, y), colours.stride),
  );
  return getMeanColour(cells.map((index) => ({ colour: getLabAt(colours, index), weight: 1 })));
}

function createAnimal(face: Face, colours: ColourGrid, spots: DarkSpot[]): Animal {
  const skinColour = measureSkinColour(face, colours);
  const eyes = findAnimalEyes(face, spots);
  const darkNose = findDarkNose(face, spots);
  const nose = darkNose ?? findPinkNose(face, skinColour, colours);
  return {
    kind: 'animal',
    face,
    eyes,
    irises: traceIrises(eyes, skinColour, colours),
    nose: nose && { ...nose, isDark: nose === darkNose },
  };
}

function identifyPupils(face: Face, colours: ColourGrid, spots: DarkSpot[]): Animal | null {
  const animal = createAnimal(face, colours, spots);
  const isSymmetrical = measureSymmetry(createFacePatch(face, colours)) >= MIN_ANIMAL_SYMMETRY;
  const signs = [animal.irises.length > 0, animal.nose !== null, isSymmetrical];
  const hasEnoughSigns = signs.filter(Boolean).length >= MIN_ANIMAL_SIGN_COUNT;
  return hasEnoughSigns && isCoatColour(measureSkinColour(face, colours)) ? animal : null;
}

function identifyPerson(match: FaceMatch, patch: FacePatch, colours: ColourGrid): Person | null {
  const { face } = match;
  const skinColour = measureSkinColour(face, colours);
  const landmarks = findLandmarks(patch);
  return isPerson(match, landmarks, skinColour)
    ? { kind: 'person', face, landmarks, outline: traceFaceOutline(face, skinColour, colours) }
    : null;
}

function identifyFace(match: FaceMatch, colours: ColourGrid, spots: DarkSpot[]): Subject | null {
  const patch = createFacePatch(match.face, colours);
  const person = hasSmoothSkin(patch) ? identifyPerson(match, patch, colours) : null;
  if (person) {
    return person;
  }
  const isAnimal = findDarkNose(match.face, spots) && measureSymmetry(patch) >= MIN_ANIMAL_SYMMETRY;
  return isAnimal ? createAnimal(match.face, colours, spots) : null;
}

/** Finds the people and animals that face the camera, by the geometry of their features. */
export function findSubjects(colours: ColourGrid): Subject[] {
  const lightness = createSummedAreaTable(colours.lightness, colours.stride);
  const spots = findDarkSpots(colours, lightness);
  const subjects: Subject[] = [];
  const addSubject = (face: Face, identify: () => Subject | null) => {
    const subject = subjects.some((other) => doFacesOverlap(face, other.face)) ? null : identify();
    if (subject) {
      subjects.push(subject);
    }
  };
  findFaces(colours, lightness).forEach((match) => addSubject(match.face, () => identifyFace(match, colours, spots)));
  findPupilPairs(spots, lightness).forEach((face) => addSubject(face, () => identifyPupils(face, colours, spots)));
  return subjects;
}
