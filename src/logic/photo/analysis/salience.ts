import { scoreCue } from '../cues';
import { getCellCentre, getSampleIndices, type LabelGrid } from '../grid';
import { getPercentiles } from '../percentiles';
import { createSummedAreaTable, getBoxMean } from '../summedArea';

import type { ToneTables } from './toneTables';

/** Estimates, from 0 to 1, how likely a photo cell is to belong to the subject. */
export type SalienceEstimator = (cellIndex: number) => number;

/** The bottom margin is left out, because people and objects often reach it. */
const MARGIN_FRACTION = 0.1;
/** A cluster with this share of its cells in the margins counts wholly as background. */
const BACKGROUND_MARGIN_SHARE = 0.35;
const BACKGROUND_DISCOUNT = 0.65;
/** Green is usually grass or foliage behind the subject. */
const GREENNESS = { worst: 0, best: -10 };
const GREEN_DISCOUNT = 0.5;
const BLOCK_SIZE_CELLS = 8;
const FOCUS_RADIUS_CELLS = 14;
const SHARP_PERCENTILE = 55;
const RELATIVE_DETAIL = { worst: -0.1, best: 1 };
const CENTRE_FRACTION = { x: 0.5, y: 0.45 };
const CENTRE_SIGMA_FRACTION = 0.36;
const SUBJECT_PERCENTILE = 92;
const MIN_SALIENCE = 0.1;
const SALIENCE_RANGE = 0.8;

function getClusterWeights({ stride, labels, labelCount }: LabelGrid): Float32Array {
  const size = stride - 2;
  const totalCounts = new Float32Array(labelCount).fill(1);
  const marginCounts = new Float32Array(labelCount);
  getSampleIndices(stride).forEach((index) => {
    const { x, y } = getCellCentre(index, stride);
    totalCounts[labels[index]]++;
    if (Math.min(x, y, size - x) < MARGIN_FRACTION * size) {
      marginCounts[labels[index]]++;
    }
  });
  return marginCounts.map(
    (marginCount, label) =>
      1 - BACKGROUND_DISCOUNT * Math.min(marginCount / totalCounts[label] / BACKGROUND_MARGIN_SHARE, 1),
  );
}

/** Returns a score for the centre of each block, in row-major order. */
function scoreBlocks(clusters: LabelGrid, { colours, detail }: ToneTables): number[] {
  const { stride, labels } = clusters;
  const clusterWeights = getClusterWeights(clusters);
  const indices = getSampleIndices(stride, BLOCK_SIZE_CELLS);
  const details = indices.map((index) => getBoxMean(detail, getCellCentre(index, stride), FOCUS_RADIUS_CELLS));
  const [sharpDetail] = getPercentiles(details, [SHARP_PERCENTILE]);
  return indices.map((index, block) => {
    const { x, y } = getCellCentre(index, stride);
    const offset = Math.hypot(x / (stride - 2) - CENTRE_FRACTION.x, y / (stride - 2) - CENTRE_FRACTION.y);
    return (
      clusterWeights[labels[index]] *
      (1 - GREEN_DISCOUNT * scoreCue(colours.a[index], GREENNESS)) *
      scoreCue(details[block] / sharpDetail, RELATIVE_DETAIL) *
      Math.exp(-((offset / CENTRE_SIGMA_FRACTION) ** 2) / 2)
    );
  });
}

/** Gives each photo cell the value of its block. */
function expandBlocks(blockValues: number[], stride: number): Float64Array {
  const values = new Float64Array(stride * stride);
  const rowValues = new Float64Array(stride);
  let block = 0;
  for (let top = 1; top < stride - 1; top += BLOCK_SIZE_CELLS) {
    for (let left = 1; left < stride - 1; left += BLOCK_SIZE_CELLS) {
      rowValues.fill(blockValues[block++], left, left + BLOCK_SIZE_CELLS);
    }
    for (let row = top; row < top + BLOCK_SIZE_CELLS; row++) {
      values.set(rowValues, row * stride);
    }
  }
  return values;
}

/** The subject tends to be central, in focus, and of a colour that is rare in the margins. */
export function createSalienceEstimator(clusters: LabelGrid, tables: ToneTables): SalienceEstimator {
  const { stride } = clusters;
  const columnCount = (stride - 2) / BLOCK_SIZE_CELLS;
  const blockStride = columnCount + 2;
  const blockIndices = getSampleIndices(blockStride, 1);
  const framedScores = new Float32Array(blockStride * blockStride);
  scoreBlocks(clusters, tables).forEach((score, block) => {
    framedScores[blockIndices[block]] = score;
  });

  const scoreTable = createSummedAreaTable(framedScores, blockStride);
  const scores = blockIndices.map((index) => getBoxMean(scoreTable, getCellCentre(index, blockStride), 1));
  const [subjectScore] = getPercentiles(scores, [SUBJECT_PERCENTILE]);
  const saliences = scores.map((score) => MIN_SALIENCE + SALIENCE_RANGE * Math.min(score / subjectScore, 1));
  const salienceByCell = expandBlocks(saliences, stride);
  return (index) => salienceByCell[index];
}
