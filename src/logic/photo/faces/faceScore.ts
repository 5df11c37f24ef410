import { getLabAt } from '../../colour/lab';
import { getDistance } from '../../geometry/point';
import type { ToneTables } from '../analysis/toneTables';
import { scoreCue } from '../cues';
import { getNearestCellIndex } from '../grid';
import { getBoxMean, type SummedAreaTable } from '../summedArea';

import { convertFromFaceCoordinates, getEyeDistance, getEyeLineSlope, type Face } from './face';

/** A square in face coordinates. One that is off the midline stands for itself and its mirror image. */
interface Probe {
  x: number;
  y: number;
  radius: number;
}

const EYE: Probe = { x: 0.5, y: 0, radius: 0.14 };
const CHEEK: Probe = { x: 0.47, y: 0.42, radius: 0.11 };
const TEMPLE: Probe = { x: 0.33, y: -0.62, radius: 0.12 };
const FOREHEAD: Probe = { x: 0, y: -0.4, radius: 0.12 };
const BRIDGE: Probe = { x: 0, y: 0, radius: 0.12 };
const NOSE: Probe = { x: 0, y: 0.3, radius: 0.1 };
const PUPIL_PROBES = [0.4, 0.5, 0.6].flatMap((x) => [-0.07, 0, 0.07].map((y): Probe => ({ x, y, radius: 0.03 })));
const MOUTH_PROBES = [0.9, 1, 1.1, 1.2, 1.3].map((y): Probe => ({ x: 0.16, y, radius: 0.1 }));

const CUES = {
  eyeDetail: { worst: 4, best: 10 },
  eyeToCheekDetail: { worst: 1.2, best: 5 },
  eyeToBridgeDetail: { worst: 1.2, best: 5 },
  eyeToTempleDetail: { worst: 1.2, best: 5 },
  eyeToForeheadDetail: { worst: 1, best: 3 },
  eyeSymmetry: { worst: 0.4, best: 0.7 },
  mouthToCheekDetail: { worst: 1, best: 3.5 },
  pupilToCheekLightness: { worst: 1, best: 0.8 },
  pupilToTempleLightness: { worst: 1, best: 0.65 },
  eyeToNoseLightness: { worst: 1.5, best: 0.85 },
  skinEvenness: { worst: 0.25, best: 0.55 },
  skinChroma: { worst: 58, best: 45 },
  skinWarmth: { worst: -10, best: -2 },
  skinChromaSpread: { worst: 30, best: 15 },
  eyeDistanceCells: { worst: 7, best: 22 },
  eyeLineSlope: { worst: 0.6, best: 0.12 },
  offCentreFraction: { worst: 0.65, best: 0.15 },
};

function measureProbe(table: SummedAreaTable, face: Face, { x, y, radius }: Probe, side = 1): number {
  const radiusCells = Math.floor(radius * getEyeDistance(face));
  return getBoxMean(table, convertFromFaceCoordinates(face, side * x, y), radiusCells);
}

function measurePair(table: SummedAreaTable, face: Face, probe: Probe): { min: number; max: number; mean: number } {
  const left = measureProbe(table, face, probe, -1);
  const right = measureProbe(table, face, probe);
  return { min: Math.min(left, right), max: Math.max(left, right), mean: Math.sqrt(left * right) };
}

/** Two similar, detailed eyes with smooth skin between them. */
function scoreEyes(face: Face, { detail }: ToneTables): number {
  const eyes = measurePair(detail, face, EYE);
  return (
    scoreCue(eyes.mean, CUES.eyeDetail) *
    scoreCue(eyes.min / eyes.max, CUES.eyeSymmetry) *
    scoreCue(eyes.mean / measureProbe(detail, face, BRIDGE), CUES.eyeToBridgeDetail)
  );
}

function scoreSmoothSkin(face: Face, { detail }: ToneTables): number {
  const eyeDetail = measurePair(detail, face, EYE).mean;
  return (
    scoreCue(eyeDetail / measurePair(detail, face, CHEEK).mean, CUES.eyeToCheekDetail) *
    scoreCue(eyeDetail / measurePair(detail, face, TEMPLE).min, CUES.eyeToTempleDetail) *
    scoreCue(eyeDetail / measureProbe(detail, face, FOREHEAD), CUES.eyeToForeheadDetail)
  );
}

function scoreMouth(face: Face, { detail }: ToneTables): number {
  const mouthDetail = Math.max(...MOUTH_PROBES.map((probe) => measurePair(detail, face, probe).min));
  return scoreCue(mouthDetail / measurePair(detail, face, CHEEK).mean, CUES.mouthToCheekDetail);
}

/** Each pupil is compared with its own side of the face, because one side may be in shadow. */
function scoreShading(face: Face, { lightness }: ToneTables): number {
  const scoreSide = (side: number) => {
    const pupil = Math.min(...PUPIL_PROBES.map((probe) => measureProbe(lightness, face, probe, side)));
    return (
      scoreCue(pupil / measureProbe(lightness, face, CHEEK, side), CUES.pupilToCheekLightness) *
      scoreCue(pupil / measureProbe(lightness, face, TEMPLE, side), CUES.pupilToTempleLightness)
    );
  };
  const nose = measureProbe(lightness, face, NOSE);
  const skin = [nose, measureProbe(lightness, face, FOREHEAD), measurePair(lightness, face, CHEEK).mean];
  return (
    scoreSide(-1) *
    scoreSide(1) *
    scoreCue(measurePair(lightness, face, EYE).mean / nose, CUES.eyeToNoseLightness) *
    scoreCue(Math.min(...skin) / Math.max(...skin), CUES.skinEvenness)
  );
}

/** Skin of every tone is evenly coloured, between grey and a moderately warm colour. */
function scoreColour(face: Face, { colours }: ToneTables): number {
  const getColour = ({ x, y }: Probe, side = 1) =>
    getLabAt(colours, getNearestCellIndex(convertFromFaceCoordinates(face, side * x, y), colours.stride));
  const { a, b } = getColour(BRIDGE);
  const others = [getColour(CHEEK, -1), getColour(CHEEK), getColour(NOSE)];
  return (
    scoreCue(Math.hypot(a, b), CUES.skinChroma) *
    scoreCue(Math.min(a, b), CUES.skinWarmth) *
    scoreCue(Math.max(...others.map((other) => Math.hypot(other.a - a, other.b - b))), CUES.skinChromaSpread)
  );
}

/** A small pattern near the edge of the photo needs better evidence than one framed like a portrait. */
function scoreFraming(face: Face, { colours }: ToneTables): number {
  const size = colours.stride - 2;
  const portraitCentre = { x: size / 2, y: size / 3 };
  return (
    scoreCue(getEyeDistance(face), CUES.eyeDistanceCells) *
    scoreCue(getEyeLineSlope(face), CUES.eyeLineSlope) *
    scoreCue(getDistance(convertFromFaceCoordinates(face, 0, 0), portraitCentre) / size, CUES.offCentreFraction)
  );
}

const SCORERS = [scoreEyes, scoreSmoothSkin, scoreFraming, scoreMouth, scoreColour, scoreShading];

/** Returns how much `face` looks like one, up to 1, or 0 as soon as the score falls below `minScore`. */
export function scoreFace(face: Face, tables: ToneTables, minScore: number): number {
  let score = 1;
  const isPlausible = SCORERS.every((scorer) => {
    score *= scorer(face, tables);
    return score >= minScore;
  });
  return isPlausible ? score : 0;
}
