import { range } from 'es-toolkit';

import { getPolarPoint } from '../../geometry/point';
import type { SalienceEstimator } from '../analysis/salience';
import type { ToneTables } from '../analysis/toneTables';
import { getBoxMean } from '../summedArea';

import type { ScalarField } from './blobs';

/** A tone is lightness plus this offset. Tones are compared as ratios, so that an eye shows in dark and pale fur. */
export const TONE_OFFSET = 9;
/** A cell is ink when its tone is under this fraction of the tone all around it. */
const SPOT_TONE_RATIO = 0.7;
/** A cell is ink when its tone is under this fraction of the tone on two opposite sides. */
const LINE_TONE_RATIO = 0.82;
const MAX_TONE_TO_MEAN_RATIO = 0.92;
const MEAN_RADIUS_CELLS = 14;
const MAX_INK_TONE = 68;
const MIN_SALIENCE = 0.22;

const RAY_COUNT = 8;
const PROBE_DISTANCES_CELLS = [2, 4, 8, 14, 24];
/** The two furthest probes count for less, so that a large spot must be darker than a small one. */
const FAR_PROBE_WEIGHT = 0.9;
const FURTHEST_PROBE_WEIGHT = 0.6;
const MARGIN_CELLS = 5;

const INK_LEVEL = 0.25;
const MAX_DARKNESS = 0.75;
/** Each cell passes this share of its darkness to each of its four neighbours, which smooths the outlines. */
const NEIGHBOUR_SHARE = 0.15;

/** The index offsets of the probes in one direction. */
interface Ray {
  nearest: number;
  near: number;
  middle: number;
  far: number;
  furthest: number;
}

function createRay(angle: number, stride: number): Ray {
  const [nearest, near, middle, far, furthest] = PROBE_DISTANCES_CELLS.map((distance) => {
    const { x, y } = getPolarPoint({ x: 0, y: 0 }, angle, distance);
    return Math.round(y) * stride + Math.round(x);
  });
  return { nearest, near, middle, far, furthest };
}

/** Returns a function that gives the tone under which a cell is part of a line or a spot. */
function createThresholdProbe(lightness: Float32Array, stride: number): (cellIndex: number) => number {
  const rays = range(0, 360, 360 / RAY_COUNT).map((angle) => createRay(angle, stride));
  const nearRims = new Float32Array(RAY_COUNT / 2);
  return (index) => {
    let lineRim = 0;
    let darkestRim = Infinity;
    let secondDarkestRim = Infinity;
    let rayIndex = 0;
    for (const ray of rays) {
      const nearestLightness = lightness[index + ray.nearest];
      const nearLightness = lightness[index + ray.near];
      const nearRim = nearestLightness > nearLightness ? nearestLightness : nearLightness;
      if (rayIndex < RAY_COUNT / 2) {
        nearRims[rayIndex] = nearRim;
      } else if (nearRim > lineRim) {
        lineRim = Math.max(lineRim, Math.min(nearRim, nearRims[rayIndex - RAY_COUNT / 2]));
      }
      rayIndex++;
      // A ray that is already light enough cannot be one of the two darkest.
      if (nearRim < secondDarkestRim) {
        const rim = Math.max(
          nearRim,
          lightness[index + ray.middle] ?? 0,
          FAR_PROBE_WEIGHT * (lightness[index + ray.far] ?? 0),
          FURTHEST_PROBE_WEIGHT * (lightness[index + ray.furthest] ?? 0),
        );
        if (rim < darkestRim) {
          secondDarkestRim = darkestRim;
          darkestRim = rim;
        } else if (rim < secondDarkestRim) {
          secondDarkestRim = rim;
        }
      }
    }
    // One ray may stay dark, as where a nose joins the mouth.
    return Math.max(SPOT_TONE_RATIO * (secondDarkestRim + TONE_OFFSET), LINE_TONE_RATIO * (lineRim + TONE_OFFSET));
  };
}

/**
 * Returns a field that is above its level in dark spots and lines. The edge of a large dark area is neither, so the
 * field does not repeat borders. Each 2 × 2 block shares the threshold of its darkest cell.
 */
export function measureDarkness(tables: ToneTables, getSalience: SalienceEstimator): ScalarField {
  const { stride, lightness } = tables.colours;
  const values = new Float32Array(stride * stride);
  const getThreshold = createThresholdProbe(lightness, stride);

  const addDarkness = (index: number, threshold: number) => {
    const darkness = INK_LEVEL + 1 - (lightness[index] + TONE_OFFSET) / threshold;
    if (darkness > 0) {
      const cappedDarkness = Math.min(darkness, MAX_DARKNESS);
      const share = NEIGHBOUR_SHARE * cappedDarkness;
      values[index] += cappedDarkness - 4 * share;
      values[index - 1] += share;
      values[index + 1] += share;
      values[index - stride] += share;
      values[index + stride] += share;
    }
  };

  for (let y = MARGIN_CELLS; y < stride - MARGIN_CELLS - 1; y += 2) {
    for (let x = MARGIN_CELLS; x < stride - MARGIN_CELLS - 1; x += 2) {
      const top = y * stride + x;
      const bottom = top + stride;
      const darkerTop = lightness[top] < lightness[top + 1] ? top : top + 1;
      const darkerBottom = lightness[bottom] < lightness[bottom + 1] ? bottom : bottom + 1;
      const darkest = lightness[darkerTop] < lightness[darkerBottom] ? darkerTop : darkerBottom;
      const tone = lightness[darkest] + TONE_OFFSET;
      if (tone > MAX_INK_TONE || getSalience(darkest) < MIN_SALIENCE) {
        continue;
      }
      const maxTone =
        MAX_TONE_TO_MEAN_RATIO * (getBoxMean(tables.lightness, { x, y }, MEAN_RADIUS_CELLS) + TONE_OFFSET);
      if (tone < maxTone) {
        const threshold = Math.min(getThreshold(darkest), maxTone, MAX_INK_TONE);
        addDarkness(top, threshold);
        addDarkness(top + 1, threshold);
        addDarkness(bottom, threshold);
        addDarkness(bottom + 1, threshold);
      }
    }
  }
  return { stride, values, level: INK_LEVEL };
}
