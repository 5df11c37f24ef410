import type { Point } from '../../../types/geometry';
import { getLabAt, type Lab } from '../../colour/lab';
import type { Ring } from '../../geometry/polygon';
import type { ToneTables } from '../analysis/toneTables';
import { getMeanColour } from '../colourClusters';
import { getNearestCellIndex, type ColourGrid } from '../grid';

import { convertFromFaceCoordinates, type Face } from './face';
import { traceFaceOutline } from './faceOutline';
import { createFacePatch } from './facePatch';
import { doFacesOverlap, findFaces, type FaceMatch } from './findFaces';
import { findLandmarks, type Landmarks } from './landmarks';
import { hasSmoothSkin, isPerson, type FaceColours } from './verification';

export interface Person {
  face: Face;
  landmarks: Landmarks;
  skinColour: Lab;
  /** In cells. */
  outline: Ring;
}

/** In face coordinates: both cheeks, the bridge of the nose and the nose. */
const SKIN_POINTS = [
  { x: -0.4, y: 0.42 },
  { x: 0.4, y: 0.42 },
  { x: 0, y: 0 },
  { x: 0, y: 0.3 },
];
/** In face coordinates: beside each corner of the mouth, and the chin. */
const JAW_POINTS = [
  { x: -0.55, y: 0.8 },
  { x: 0.55, y: 0.8 },
  { x: 0, y: 1.45 },
];

export function measureFaceColours(face: Face, colours: ColourGrid): FaceColours {
  const getColour = ({ x, y }: Point) =>
    getLabAt(colours, getNearestCellIndex(convertFromFaceCoordinates(face, x, y), colours.stride));
  return {
    skinColour: getMeanColour(SKIN_POINTS.map((point) => ({ colour: getColour(point), weight: 1 }))),
    jawColours: JAW_POINTS.map(getColour),
  };
}

function identifyPerson(match: FaceMatch, colours: ColourGrid): Person | null {
  const { face } = match;
  const patch = createFacePatch(face, colours);
  if (!hasSmoothSkin(patch)) {
    return null;
  }
  const faceColours = measureFaceColours(face, colours);
  const { skinColour } = faceColours;
  const landmarks = findLandmarks(patch);
  return isPerson(match, landmarks, faceColours)
    ? { face, landmarks, skinColour, outline: traceFaceOutline(face, skinColour, colours) }
    : null;
}

/** Finds the people who face the camera, by the geometry of their features. */
export function findPeople(tables: ToneTables): Person[] {
  const people: Person[] = [];
  for (const match of findFaces(tables)) {
    const person = people.some(({ face }) => doFacesOverlap(match.face, face))
      ? null
      : identifyPerson(match, tables.colours);
    if (person) {
      people.push(person);
    }
  }
  return people;
}
