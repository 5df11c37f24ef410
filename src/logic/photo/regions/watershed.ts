import { labelComponents } from '../components';
import { createLabels, UNASSIGNED_LABEL, type LabelGrid } from '../grid';
import { createRunGrid, type RunGrid } from '../runs';

/** A cell is on an edge when its gradient exceeds the mean of those two cells away by this ratio and this offset. */
const EDGE_GRADIENT_RATIO = 1.15;
const EDGE_GRADIENT_OFFSET = 1;
/** The count bounds the time that merging takes on a photo full of texture. */
const SEED_LIMITS = { minArea: 2, maxCount: 1000 };
const LEVELS_PER_DELTA_E = 2;
const MAX_LEVEL = 255;
/** Index 0 is a frame cell, which is never queued. */
const NO_CELL = 0;

/**
 * Returns the connected components of `clusters` without their cells on edges. Those cells blend the colours of both
 * sides, so they would form halos, or connect two objects of one colour.
 */
export function findSeeds(clusters: LabelGrid, magnitudes: Float32Array): RunGrid {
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
export function floodFromSeeds(seeds: RunGrid, magnitudes: Float32Array): RunGrid {
  const { stride } = seeds;
  const labels = seeds.labels.slice();
  // The queue of each level is a linked list. On Hermes, `Array.push` takes several times as long.
  const queues = Array.from({ length: MAX_LEVEL + 1 }, () => ({ firstCell: NO_CELL, lastCell: NO_CELL }));
  const nextCells = new Int32Array(stride * stride);
  const claimCell = (index: number, label: number, minLevel: number) => {
    const level = Math.min((magnitudes[index] * LEVELS_PER_DELTA_E) | 0, MAX_LEVEL);
    const queue = queues[level > minLevel ? level : minLevel];
    labels[index] = label;
    if (queue.firstCell === NO_CELL) {
      queue.firstCell = index;
    } else {
      nextCells[queue.lastCell] = index;
    }
    queue.lastCell = index;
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

  for (const { startIndex, endIndex, label } of seeds.runs) {
    for (let index = startIndex; index < endIndex; index++) {
      claimNeighbours(index, label, 0);
    }
  }
  queues.forEach((queue, level) => {
    for (let index = queue.firstCell; index !== NO_CELL; index = nextCells[index]) {
      claimNeighbours(index, labels[index], level);
    }
  });
  return createRunGrid({ ...seeds, labels });
}
