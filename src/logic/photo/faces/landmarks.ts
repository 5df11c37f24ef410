import { maxBy, meanBy, minBy } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { interpolateNumber } from '../../geometry/point';

import { fitArc, listPoints, listSteps, measureArc, type Arc, type ArcLimits, type FittedArc } from './arcFitting';
import { getPatchIndex, type FacePatch } from './facePatch';

/** The features of a person's face, in face coordinates. Pairs run from left to right. */
export interface Landmarks {
  irises: Point[];
  eyelids: FittedArc[];
  brows: FittedArc[];
  nose: FittedArc;
  /** The line between the lips, or the darker edge of an open mouth. */
  mouth: FittedArc;
  /** The other edge of a mouth that shows teeth. It shares its ends with `mouth`. */
  oppositeLip: Arc | null;
}

const EYE_CENTRES_X = [-0.5, 0.5];
const IRIS_OFFSETS = listPoints([-0.1, 0.1], [-0.03, 0.1]);
const PROBE_OFFSETS = listPoints([-0.045, 0.045], [-0.045, 0.045], 0.045);
const EYELID_LIMITS: Omit<ArcLimits, 'x'> = { y: [-0.1, 0.07], halfWidth: [0.2, 0.2], rise: [-0.07, 0] };
const BROW_LIMITS: Omit<ArcLimits, 'x'> = { y: [-0.45, -0.18], halfWidth: [0.25, 0.25], rise: [-0.1, -0.03] };
const NOSE_LIMITS: ArcLimits = { x: [-0.2, 0.2], y: [0.52, 0.82], halfWidth: [0.2, 0.2], rise: [0.03, 0.03] };
const MOUTH_LIMITS: ArcLimits = { x: [-0.13, 0.13], y: [0.88, 1.3], halfWidth: [0.33, 0.53], rise: [-0.07, 0.2] };
const MIN_NOSE_TO_MOUTH = 0.22;
const TYPICAL_NOSE_TO_MOUTH = 0.38;
const MIN_NOSE_TO_UPPER_LIP = 0.18;
const MIN_UPPER_LIP_RISE = -0.14;
const MOUTH_OPENINGS = listSteps([0.13, 0.3]).flatMap((opening) => [-opening, opening]);
/** As fractions of the way from one lip to the other. */
const TEETH_POSITIONS = [0.35, 0.5, 0.65];
const CHEEK_Y = 0.45;
const MIN_TEETH_TO_CHEEK_TONE = 0.86;
/** On a narrower mouth, a light band is more likely the shine of the lower lip. */
const MIN_OPEN_MOUTH_HALF_WIDTH = 0.37;
/** Measured at the middle of the lip, because its ends lie on the other lip. */
const MIN_LIP_STRENGTH = 0.02;

function getMeanTone({ tones }: FacePatch, { x, y }: Point): number {
  return meanBy(PROBE_OFFSETS, (offset) => tones[getPatchIndex(x + offset.x, y + offset.y)]);
}

function findIris(patch: FacePatch, eyeX: number): Point {
  const centres = IRIS_OFFSETS.map(({ x, y }) => ({ x: eyeX + x, y }));
  return minBy(centres, (centre) => getMeanTone(patch, centre)) ?? { x: eyeX, y: 0 };
}

/** When the head turns, the mouth moves sideways about half as far as the nose. */
function findMouth(patch: FacePatch, nose: Arc): FittedArc {
  const { x, y } = MOUTH_LIMITS;
  const limits: ArcLimits = {
    ...MOUTH_LIMITS,
    x: [x[0] + nose.x / 2, x[1] + nose.x / 2],
    y: [Math.max(y[0], nose.y + MIN_NOSE_TO_MOUTH), y[1]],
  };
  return fitArc(patch, limits, nose.y + TYPICAL_NOSE_TO_MOUTH);
}

function findOppositeLip(patch: FacePatch, mouth: FittedArc, nose: Arc): Arc | null {
  const cheekTone = meanBy(EYE_CENTRES_X, (x) => getMeanTone(patch, { x, y: CHEEK_Y }));
  const showsTeeth = (lip: Arc) =>
    TEETH_POSITIONS.some(
      (fraction) =>
        patch.tones[getPatchIndex(lip.x, interpolateNumber(mouth.y, lip.y, fraction))] >=
        MIN_TEETH_TO_CHEEK_TONE * cheekTone,
    );
  const lips = MOUTH_OPENINGS.map((opening) =>
    measureArc(patch, { ...mouth, y: mouth.y + opening, rise: mouth.rise + opening }),
  )
    .filter(({ y, rise }) => y >= nose.y + MIN_NOSE_TO_UPPER_LIP && rise >= MIN_UPPER_LIP_RISE)
    .filter((lip) => patch.lineStrengths[getPatchIndex(lip.x, lip.y)] >= MIN_LIP_STRENGTH && showsTeeth(lip));
  return maxBy(lips, ({ strength }) => strength) ?? null;
}

export function findLandmarks(patch: FacePatch): Landmarks {
  const nose = fitArc(patch, NOSE_LIMITS);
  const mouth = findMouth(patch, nose);
  return {
    irises: EYE_CENTRES_X.map((eyeX) => findIris(patch, eyeX)),
    eyelids: EYE_CENTRES_X.map((eyeX) => fitArc(patch, { ...EYELID_LIMITS, x: [eyeX, eyeX] })),
    brows: EYE_CENTRES_X.map((eyeX) => fitArc(patch, { ...BROW_LIMITS, x: [eyeX, eyeX] })),
    nose,
    mouth,
    oppositeLip: mouth.halfWidth >= MIN_OPEN_MOUTH_HALF_WIDTH ? findOppositeLip(patch, mouth, nose) : null,
  };
}
