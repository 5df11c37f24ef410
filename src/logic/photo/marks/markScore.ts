import { meanBy } from 'es-toolkit';

import type { SalienceEstimator } from '../analysis/salience';
import { scoreCue } from '../cues';
import { getPercentiles } from '../percentiles';

import type { FieldBlob, RimCell, ScalarField } from './blobs';
import { TONE_OFFSET } from './darkness';

export interface MarkEvidence {
  darkness: ScalarField;
  lightness: Float32Array;
  gradientMagnitudes: Float32Array;
  getSalience: SalienceEstimator;
}

const CUES = {
  areaCells: { worst: -4, best: 20 },
  peakDarkness: { worst: 0, best: 0.2 },
  enclosure: { worst: 0.1, best: 0.4 },
  sharpness: { worst: 0.18, best: 0.5 },
  isolation: { worst: 2.1, best: 3.5 },
  salience: { worst: 0.16, best: 0.65 },
};
/** A low percentile of the surrounding lightness exposes a blob that is only the corner of a larger dark area. */
const ENCLOSURE_PERCENTILE = 20;
/** The features of a face crowd one another, so a blob on the subject needs less smooth surroundings. */
const ISOLATION_PER_SALIENCE = 1.5;
const SHARPNESS_TONE_OFFSET = 16;
const SURROUND_DISTANCES_CELLS = { near: 1, far: 3 };
const TEXTURE_DISTANCES_CELLS = { near: 6, far: 10 };
const MAX_RIM_SAMPLE_COUNT = 32;

function readOutward(values: Float32Array, { index, outwardOffset }: RimCell, distance: number): number {
  return values[index + distance * outwardOffset] ?? 0;
}

/** Returns up to 1 for a dark, sharp, isolated feature of the subject, and near 0 for shadow, blur or texture. */
export function scoreMark({ cells, rim }: FieldBlob, evidence: MarkEvidence): number {
  const { darkness, lightness, gradientMagnitudes, getSalience } = evidence;
  const sampleSpacing = Math.ceil(rim.length / MAX_RIM_SAMPLE_COUNT);
  const samples = rim.filter((_, position) => position % sampleSpacing === 0);

  const tone = meanBy(cells, (index) => lightness[index]) + TONE_OFFSET;
  const peak = cells.reduce((max, index) => Math.max(max, darkness.values[index]), 0);
  const surround = samples.map((cell) =>
    Math.max(
      readOutward(lightness, cell, SURROUND_DISTANCES_CELLS.near),
      readOutward(lightness, cell, SURROUND_DISTANCES_CELLS.far),
    ),
  );
  const surroundTone = getPercentiles(surround, [ENCLOSURE_PERCENTILE])[0] + TONE_OFFSET;
  const edge = meanBy(samples, (cell) =>
    Math.max(gradientMagnitudes[cell.index], readOutward(gradientMagnitudes, cell, -1)),
  );
  const texture = meanBy(
    samples,
    (cell) =>
      (readOutward(gradientMagnitudes, cell, TEXTURE_DISTANCES_CELLS.near) +
        readOutward(gradientMagnitudes, cell, TEXTURE_DISTANCES_CELLS.far)) /
      2,
  );
  const salience = meanBy(samples, ({ index }) => getSalience(index));
  return (
    scoreCue(cells.length, CUES.areaCells) *
    scoreCue(peak - darkness.level, CUES.peakDarkness) *
    scoreCue(1 - tone / surroundTone, CUES.enclosure) *
    scoreCue(edge / (tone + SHARPNESS_TONE_OFFSET), CUES.sharpness) *
    scoreCue(edge / (texture + 1) + ISOLATION_PER_SALIENCE * salience, CUES.isolation) *
    scoreCue(salience, CUES.salience)
  );
}
