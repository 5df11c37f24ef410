import { interpolateNumber } from '../../geometry/point';
import { getNearestCellIndex, type ColourGrid } from '../grid';

import { convertFromFaceCoordinates, type Face } from './face';

/** A face, turned upright and scaled to a standard size. Both arrays are indexed by `getPatchIndex`. */
export interface FacePatch {
  /** Lightness, lowered by redness so that lips stand out from skin. */
  tones: Float32Array;
  /** How much darker a sample is than both the area above and the area below, relative to those. */
  lineStrengths: Float32Array;
}

const SAMPLES_PER_UNIT = 30;
/** The distance between samples, in face coordinates. */
export const SAMPLE_SPACING = 1 / SAMPLES_PER_UNIT;
const COLUMN_COUNT = 73;
const ROW_COUNT = 76;
const ORIGIN_COLUMN = 36;
const ORIGIN_ROW = 21;
const REDNESS_WEIGHT = 0.5;
/** Added to a tone before dividing by it, so that noise in shadows is not amplified without limit. */
export const TONE_OFFSET = 15;
const NEAR_FLANK_ROWS = 2;
const FAR_FLANK_ROWS = 4;

/** Returns the index of the sample nearest to a point in face coordinates. */
export function getPatchIndex(x: number, y: number): number {
  return (
    ((ORIGIN_ROW + y * SAMPLES_PER_UNIT + 0.5) | 0) * COLUMN_COUNT + ((ORIGIN_COLUMN + x * SAMPLES_PER_UNIT + 0.5) | 0)
  );
}

function sampleTones(face: Face, { stride, lightness, a }: ColourGrid): Float32Array {
  const getTone = (index: number) => lightness[index] - REDNESS_WEIGHT * a[index];
  return new Float32Array(COLUMN_COUNT * ROW_COUNT).map((_, sampleIndex) => {
    const column = (sampleIndex % COLUMN_COUNT) - ORIGIN_COLUMN;
    const row = ((sampleIndex / COLUMN_COUNT) | 0) - ORIGIN_ROW;
    const { x, y } = convertFromFaceCoordinates(face, column * SAMPLE_SPACING, row * SAMPLE_SPACING);
    const topLeft = getNearestCellIndex({ x: x - 0.5, y: y - 0.5 }, stride);
    const fractionX = (x + 0.5) % 1;
    const top = interpolateNumber(getTone(topLeft), getTone(topLeft + 1), fractionX);
    const bottom = interpolateNumber(getTone(topLeft + stride), getTone(topLeft + stride + 1), fractionX);
    return Math.max(interpolateNumber(top, bottom, (y + 0.5) % 1), 0);
  });
}

export function createFacePatch(face: Face, colours: ColourGrid): FacePatch {
  const tones = sampleTones(face, colours);
  const lineStrengths = new Float32Array(tones.length);
  const near = NEAR_FLANK_ROWS * COLUMN_COUNT;
  const far = FAR_FLANK_ROWS * COLUMN_COUNT;
  for (let index = far; index < tones.length - far; index++) {
    const flank = Math.min(
      Math.max(tones[index - near], tones[index - far]),
      Math.max(tones[index + near], tones[index + far]),
    );
    lineStrengths[index] = Math.max(flank - tones[index], 0) / (flank + TONE_OFFSET);
  }
  return { tones, lineStrengths };
}
