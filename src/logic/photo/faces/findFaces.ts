import { range, sumBy, uniqWith } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { getDistance } from '../../geometry/point';
import type { ToneTables } from '../analysis/toneTables';
import { getBoxMean, type SummedAreaTable } from '../summedArea';

import { findEyeCandidates } from './eyeCandidates';
import { convertFromFaceCoordinates, getEyeDistance, type Face } from './face';
import { scoreFace } from './faceScore';

export interface FaceMatch {
  face: Face;
  /** From `scoreFace`. */
  score: number;
}

const EYE_RADII_CELLS = [2, 3, 5, 8, 12];
const MIN_EYE_DISTANCE_RADII = 4.5;
const MAX_EYE_DISTANCE_RADII = 12;
const MAX_EYE_LINE_SLOPE = 0.45;
const MIN_FACE_SCORE = 0.08;
const MAX_MATCH_COUNT = 12;
const MAX_SAME_EYE_OFFSET = 0.25;
const SHIFT_ITERATION_COUNT = 3;
/** Offsets, in eye distances, that cover one eye and stop short of its brow. */
const EYE_WINDOW = range(-4, 5).flatMap((column) => range(-1, 2).map((row) => ({ x: 0.07 * column, y: 0.07 * row })));

function pairEyes(eyes: Point[], radius: number): Face[] {
  const faces: Face[] = [];
  for (const leftEye of eyes) {
    for (const rightEye of eyes) {
      const width = rightEye.x - leftEye.x;
      if (
        width >= MIN_EYE_DISTANCE_RADII * radius &&
        width <= MAX_EYE_DISTANCE_RADII * radius &&
        Math.abs(rightEye.y - leftEye.y) <= MAX_EYE_LINE_SLOPE * width
      ) {
        faces.push({ leftEye, rightEye });
      }
    }
  }
  return faces;
}

export function doFacesOverlap(first: Face, second: Face): boolean {
  const distance = getDistance(convertFromFaceCoordinates(first, 0, 0.5), convertFromFaceCoordinates(second, 0, 0.5));
  return distance < getEyeDistance(first) + getEyeDistance(second);
}

function haveSameEyes(first: Face, second: Face): boolean {
  const offset = Math.max(getDistance(first.leftEye, second.leftEye), getDistance(first.rightEye, second.rightEye));
  return offset < MAX_SAME_EYE_OFFSET * getEyeDistance(first);
}

function getCentroid(samples: { point: Point; weight: number }[]): Point {
  const totalWeight = sumBy(samples, ({ weight }) => weight);
  return {
    x: sumBy(samples, ({ point, weight }) => point.x * weight) / totalWeight,
    y: sumBy(samples, ({ point, weight }) => point.y * weight) / totalWeight,
  };
}

/**
 * One match may sit on the corner of an eye. This averages the similar matches, then shifts to the centre of
 * detail.
 */
function refineFace(face: Face, matches: FaceMatch[], detail: SummedAreaTable): Face {
  const eyeDistance = getEyeDistance(face);
  const similarMatches = matches.filter((match) => haveSameEyes(face, match.face));
  const refineEye = (side: keyof Face) => {
    let eye = getCentroid(similarMatches.map((match) => ({ point: match.face[side], weight: match.score })));
    for (let iteration = 0; iteration < SHIFT_ITERATION_COUNT; iteration++) {
      const points = EYE_WINDOW.map(({ x, y }) => ({ x: eye.x + x * eyeDistance, y: eye.y + y * eyeDistance }));
      eye = getCentroid(points.map((point) => ({ point, weight: getBoxMean(detail, point, 1) ** 2 })));
    }
    return eye;
  };
  return { leftEye: refineEye('leftEye'), rightEye: refineEye('rightEye') };
}

/** Returns roughly upright patterns that could be faces, the best first. They may overlap, and each needs verifying. */
export function findFaces(tables: ToneTables): FaceMatch[] {
  const { detail } = tables;
  const matches = EYE_RADII_CELLS.flatMap((radius) => pairEyes(findEyeCandidates(detail, radius), radius))
    .map((face) => ({ face, score: scoreFace(face, tables, MIN_FACE_SCORE) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
  return uniqWith(matches, (first, second) => haveSameEyes(first.face, second.face))
    .slice(0, MAX_MATCH_COUNT)
    .map(({ face, score }) => ({ face: refineFace(face, matches, detail), score }));
}
