import { meanBy } from 'es-toolkit';

import { getChroma, type Lab } from '../../colour/lab';
import { scoreCue } from '../cues';

import { listPoints } from './arcFitting';
import { getEyeLineSlope } from './face';
import { getPatchIndex, SAMPLE_SPACING, TONE_OFFSET, type FacePatch } from './facePatch';
import type { FaceMatch } from './findFaces';
import type { Landmarks } from './landmarks';

export interface FaceColours {
  skinColour: Lab;
  jawColours: Lab[];
}

const CUES = {
  eyelidStrength: { worst: -0.3, best: 0.2 },
  browStrength: { worst: 0, best: 0.035 },
  noseStrength: { worst: 0.03, best: 0.2 },
  mouthStrength: { worst: 0.03, best: 0.14 },
  eyeLineSlope: { worst: 0.55, best: 0.15 },
  monochromeLightness: { worst: 99, best: 92 },
  skinRedness: { worst: 1, best: 6 },
  skinYellowToRed: { worst: 5, best: 2.5 },
  jawDifference: { worst: 9, best: 4.5 },
};
/** Only a black-and-white photo has a surface this neutral. */
const MAX_MONOCHROME_CHROMA = 0.5;
/** The lower face is often in shadow, so its lightness counts for less than its hue. */
const JAW_LIGHTNESS_WEIGHT = 0.4;
const MAX_SKIN_ROUGHNESS = 0.25;
const MIN_CONFIDENCE = 0.12;
/** A match this clear needs no brows or skin colour, which a fringe or coloured light can hide. */
const CLEAR_MATCH = { score: 0.7, noseStrength: 0.08, mouthStrength: 0.2 };

const POINT_SPACING = 2 * SAMPLE_SPACING;
const SMOOTH_SKIN_POINTS = [
  ...listPoints([-0.63, -0.37], [0.27, 0.53], POINT_SPACING),
  ...listPoints([0.37, 0.63], [0.27, 0.53], POINT_SPACING),
  ...listPoints([-0.13, 0.13], [-0.5, 0.33], POINT_SPACING),
];

/** Returns the mean relative curvature of tone, in any direction, over the cheeks and the forehead. */
function measureRoughness({ tones }: FacePatch): number {
  const getTone = (x: number, y: number) => tones[getPatchIndex(x, y)];
  return meanBy(SMOOTH_SKIN_POINTS, ({ x, y }) => {
    const tone = getTone(x, y);
    const horizontal = getTone(x - POINT_SPACING, y) + getTone(x + POINT_SPACING, y) - 2 * tone;
    const vertical = getTone(x, y - POINT_SPACING) + getTone(x, y + POINT_SPACING) - 2 * tone;
    return Math.hypot(horizontal, vertical) / (tone + TONE_OFFSET);
  });
}

/** A cheap first test that rules out fur, foliage and machinery. */
export function hasSmoothSkin(patch: FacePatch): boolean {
  return measureRoughness(patch) <= MAX_SKIN_ROUGHNESS;
}

/** Skin of every tone has much the same hue. */
function scoreSkinColour(colour: Lab): number {
  if (getChroma(colour) <= MAX_MONOCHROME_CHROMA) {
    return scoreCue(colour.lightness, CUES.monochromeLightness);
  }
  return scoreCue(colour.a, CUES.skinRedness) * scoreCue(colour.b / colour.a, CUES.skinYellowToRed);
}

/** Some part of a person's lower face matches the cheeks. A muzzle, or an object behind a chance pattern, does not. */
function scoreJaw({ skinColour, jawColours }: FaceColours): number {
  const differences = jawColours.map(({ lightness, a, b }) =>
    Math.hypot(JAW_LIGHTNESS_WEIGHT * (lightness - skinColour.lightness), a - skinColour.a, b - skinColour.b),
  );
  return scoreCue(Math.min(...differences), CUES.jawDifference);
}

/** This is strict, because a face drawn where there is none spoils a page more than a face without features does. */
export function isPerson({ face, score }: FaceMatch, landmarks: Landmarks, colours: FaceColours): boolean {
  const { eyelids, brows, nose, mouth } = landmarks;
  if (
    score >= CLEAR_MATCH.score &&
    nose.strength >= CLEAR_MATCH.noseStrength &&
    mouth.strength >= CLEAR_MATCH.mouthStrength
  ) {
    return true;
  }
  const confidence =
    Math.sqrt(score) *
    scoreCue(Math.min(eyelids[0].strength, eyelids[1].strength), CUES.eyelidStrength) *
    scoreCue(Math.min(brows[0].strength, brows[1].strength), CUES.browStrength) *
    scoreCue(nose.strength, CUES.noseStrength) *
    scoreCue(mouth.strength, CUES.mouthStrength) *
    scoreCue(getEyeLineSlope(face), CUES.eyeLineSlope) *
    scoreSkinColour(colours.skinColour) *
    scoreJaw(colours);
  return confidence >= MIN_CONFIDENCE;
}
