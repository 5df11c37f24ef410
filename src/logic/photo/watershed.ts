import { UNASSIGNED_LABEL, type ColourGrid, type LabelGrid } from './grid';

/** A cell is on an edge when its gradient exceeds the lowest gradient nearby by this ratio and this offset. */
const EDGE_GRADIENT_RATIO = 1.05;
const EDGE_GRADIENT_OFFSET = 1;
const LEVELS_PER_DELTA_E = 2;
const LEVEL_COUNT = 256;

/**
 * Unassigns the cells on edges. Their colour is a blend of both sides, so they would otherwise form halos, or connect
 * two objects of one colour.
 */
export function unassignEdgeCells(grid: LabelGrid, gradient: Float32Array): LabelGrid {
  const { stride } = grid;
  const labels = grid.labels.slice();
  const endIndex = labels.length - 2 * stride;
  for (let index = 2 * stride; index < endIndex; index++) {
    const limit = (2 * (gradient[index] - EDGE_GRADIENT_OFFSET)) / EDGE_GRADIENT_RATIO;
    const isOnEdge =
      gradient[index - 2] + gradient[index + 2] < limit ||
      gradient[index - 2 * stride] + gradient[index + 2 * stride] < limit;
    if (isOnEdge && labels[index] >= 0) {
      labels[index] = UNASSIGNED_LABEL;
    }
  }
  labels.fill(UNASSIGNED_LABEL, stride + 1, 2 * stride - 1);
  labels.fill(UNASSIGNED_LABEL, endIndex + 1, endIndex + stride - 1);
  return { ...grid, labels };
}

const QUEUED_LABEL = -3;

/** Assigns every unassigned cell in order of rising gradient, so that regions meet on the crest of each edge. */
export function floodUnassignedCells(grid: LabelGrid, colours: ColourGrid, gradient: Float32Array): LabelGrid {
  const { stride, lightness, a, b } = colours;
  const labels = grid.labels.slice();
  const offsets = [-1, 1, -stride, stride];
  const queues = Array.from({ length: LEVEL_COUNT }, (): number[] => []);
  const enqueueCell = (index: number, minLevel: number) => {
    const level = (gradient[index] * LEVELS_PER_DELTA_E) | 0;
    labels[index] = QUEUED_LABEL;
    queues[Math.min(Math.max(level, minLevel), LEVEL_COUNT - 1)].push(index);
  };

  for (let index = stride; index < labels.length - stride; index++) {
    if (
      labels[index] === UNASSIGNED_LABEL &&
      (labels[index - 1] >= 0 || labels[index + 1] >= 0 || labels[index - stride] >= 0 || labels[index + stride] >= 0)
    ) {
      enqueueCell(index, 0);
    }
  }
  queues.forEach((queue, level) => {
    for (let position = 0; position < queue.length; position++) {
      const index = queue[position];
      let minDistance = Infinity;
      for (let direction = 0; direction < 4; direction++) {
        const neighbour = index + offsets[direction];
        const label = labels[neighbour];
        if (label === UNASSIGNED_LABEL) {
          enqueueCell(neighbour, level);
        } else if (label >= 0) {
          const distance =
            (lightness[index] - lightness[neighbour]) ** 2 +
            (a[index] - a[neighbour]) ** 2 +
            (b[index] - b[neighbour]) ** 2;
          if (distance < minDistance) {
            minDistance = distance;
            labels[index] = label;
          }
        }
      }
    }
  });
  return { ...grid, labels };
}
