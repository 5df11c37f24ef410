import type { Point } from '../../../types/geometry';
import type { ColourGrid } from '../grid';
import { sampleBoxMeans, type SummedAreaTable } from '../summedArea';

/** Added to lightness before dividing by it, so that noise in shadows is not amplified without limit. */
const LIGHTNESS_OFFSET = 30;
const SLOPE_WEIGHT = 0.15;
/** Keeps ratios finite on a perfectly smooth surface. */
const MIN_DETAIL = 0.4;
/** Stops one very strong edge from outweighing an area of fine lines. */
const MAX_DETAIL = 25;
const MIN_EYE_DETAIL = 3.5;
const MIN_EYE_TO_CHEEK_RATIO = 1.6;
const CHEEK_DISTANCE_RADII = 3.3;
const MAX_CANDIDATE_COUNT = 70;

/**
 * Returns, for each cell, the strength of fine horizontal lines such as eyelids and lips, as a percentage of the cell's
 * lightness. Being relative, it is similar on light and dark skin.
 */
export function measureDetail({ stride, lightness }: ColourGrid): Float32Array {
  const detail = new Float32Array(lightness.length);
  for (let column = 1; column < stride - 1; column++) {
    const endIndex = column + (stride - 1) * stride;
    let previousStep = 0;
    let current = lightness[column + stride];
    for (let index = column + stride; index < endIndex; index += stride) {
      const step = lightness[index + stride] - current;
      const curvature = step > previousStep ? step - previousStep : previousStep - step;
      const slope = step > -previousStep ? step + previousStep : -step - previousStep;
      const value = MIN_DETAIL + (100 * (curvature + SLOPE_WEIGHT * slope)) / (current + LIGHTNESS_OFFSET);
      detail[index] = value < MAX_DETAIL ? value : MAX_DETAIL;
      previousStep = step;
      current += step;
    }
  }
  return detail;
}

/** Returns the peaks of detail, about `radius` cells in size, that have a smoother area below them. */
export function findEyeCandidates(detail: SummedAreaTable, radius: number): Point[] {
  const spacing = Math.max(2, Math.round(radius / 3));
  const { means, columnCount, getPosition } = sampleBoxMeans(detail, radius, spacing);
  const cheekOffset = Math.round((CHEEK_DISTANCE_RADII * radius) / spacing) * columnCount;
  const endIndex = means.length - cheekOffset;
  const candidates: { index: number; ratio: number }[] = [];
  for (let index = columnCount; index < endIndex; index++) {
    const mean = means[index];
    const isPeak =
      mean >= MIN_EYE_DETAIL &&
      mean > means[index - columnCount] &&
      mean >= means[index + columnCount] &&
      mean > means[index - 1] &&
      mean >= means[index + 1];
    if (isPeak) {
      candidates.push({ index, ratio: mean / means[index + cheekOffset] });
    }
  }
  return candidates
    .filter(({ ratio }) => ratio >= MIN_EYE_TO_CHEEK_RATIO)
    .sort((first, second) => second.ratio - first.ratio)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ index }) => getPosition(index));
}
