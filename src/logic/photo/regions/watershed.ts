import { labelComponents } from '../components';
import { createLabels, UNASSIGNED_LABEL, type LabelGrid } from '../grid';

/** A cell is on an edge when its gradient exceeds the mean of those two cells away by this ratio and this offset. */
const EDGE_GRADIENT_RATIO = 1.15;
const EDGE_GRADIENT_OFFSET = 1;
/** The count bounds the time that merging takes on a photo full of texture. */
const SEED_LIMITS = { minArea: 2, maxCount: 1000 };
const LEVELS_PER_DELTA_E = 2;
const MAX_LEVEL = 255;

/**
 * Returns the connected components of `clusters` without their cells on edges. Those cells blend the colours of both
 * sides, so they would form halos, or connect two objects of one colour.
 */
export function findSeeds(clusters: LabelGrid, magnitudes: Float32Array): LabelGrid {
  const { stride, labels: clusterLabels } = clusters;
  const labels = createLabels(stride);
  for (let row = 2; row < stride - 2; row++) {
    const endIndex = (row + 1) * stride - 2;
    for (let index = row * stride + 2; index < endIndex; index++) {
      const minFlankSum = (2 * (magnitudes[index] - EDGE_GRADIENT_OFFSET)) / EDGE_GRADIENT_RATIO;
      if (
        magnitudes[index - 2] + magnitudes[index + 2] >= minFlankSum &&
        magnitudes[index - 2 * stride] + magnitudes[index + 2 * stride] >= minFlankSum
      ) {
        labels[index] = clusterLabels[index];
      }
    }
  }
  return labelComponents({ ...clusters, labels }, SEED_LIMITS);
}

/** Grows `seeds` over every cell in order of rising gradient, so that regions meet on the crest of each edge. */
export function floodFromSeeds(seeds: LabelGrid, magnitudes: Float32Array): LabelGrid {
  const { stride, labels: seedLabels } = seeds;
  const labels = seedLabels.slice();
  const queues = Array.from({ length: MAX_LEVEL + 1 }, (): number[] => []);
  const claimCell = (index: number, label: number, minLevel: number) => {
    const level = Math.min((magnitudes[index] * LEVELS_PER_DELTA_E) | 0, MAX_LEVEL);
    labels[index] = label;
    queues[level > minLevel ? level : minLevel].push(index);
  };
  const claimNeighbours = (index: number, label: number, level: number) => {
    if (labels[index - 1] === UNASSIGNED_LABEL) {
      claimCell(index - 1, label, level);
    }
    if (labels[index + 1] === UNASSIGNED_LABEL) {
      claimCell(index + 1, label, level);
    }
    if (labels[index - stride] === UNASSIGNED_LABEL) {
      claimCell(index - stride, label, level);
    }
    if (labels[index + stride] === UNASSIGNED_LABEL) {
      claimCell(index + stride, label, level);
    }
  };

  for (let index = 0; index < stride * stride; index++) {
    const label = seedLabels[index];
    if (label >= 0) {
      claimNeighbours(index, label, 0);
    }
  }
  queues.forEach((queue, level) => {
    for (let position = 0; position < queue.length; position++) {
      const index = queue[position];
      claimNeighbours(index, labels[index], level);
    }
  });
  return { ...seeds, labels };
}
