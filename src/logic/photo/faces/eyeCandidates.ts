import type { Point } from '../../../types/geometry';
import { sampleBoxMeans, type SummedAreaTable } from '../summedArea';

const MIN_EYE_DETAIL = 3.5;
const MIN_EYE_TO_CHEEK_RATIO = 1.6;
const CHEEK_DISTANCE_RADII = 3.3;
const MAX_CANDIDATE_COUNT = 70;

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
