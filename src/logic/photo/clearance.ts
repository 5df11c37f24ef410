import type { LabelGrid } from './grid';

/** Returns the photo cells that have a different label on one of their four sides. */
export function findBorderCells({ stride, labels }: LabelGrid): number[] {
  const cells: number[] = [];
  const endIndex = labels.length - stride;
  for (let index = stride; index < endIndex; index++) {
    const label = labels[index];
    if (
      label >= 0 &&
      (labels[index - 1] !== label ||
        labels[index + 1] !== label ||
        labels[index - stride] !== label ||
        labels[index + stride] !== label)
    ) {
      cells.push(index);
    }
  }
  return cells;
}

function propagateDistances(distances: Float32Array, stride: number, step: 1 | -1): void {
  const firstIndex = stride + 1;
  const lastIndex = distances.length - stride - 2;
  const endIndex = step === 1 ? lastIndex + 1 : firstIndex - 1;
  let distance = 0;
  for (let index = step === 1 ? firstIndex : lastIndex; index !== endIndex; index += step) {
    const previousRow = index - step * stride;
    distance = Math.min(
      distances[index],
      distance + 1,
      distances[previousRow] + 1,
      distances[previousRow - 1] + Math.SQRT2,
      distances[previousRow + 1] + Math.SQRT2,
    );
    distances[index] = distance;
  }
}

/** Returns the chamfer distance, in cells, from the centre of each cell to the nearest border or obstacle cell. */
export function measureClearance(grid: LabelGrid, obstacleCells: number[] = []): Float32Array {
  const clearance = new Float32Array(grid.labels.length).fill(grid.stride);
  for (const index of findBorderCells(grid)) {
    clearance[index] = 0.5;
  }
  for (const index of obstacleCells) {
    clearance[index] = 0;
  }
  propagateDistances(clearance, grid.stride, 1);
  propagateDistances(clearance, grid.stride, -1);
  return clearance;
}

/** Returns, by label, the index of the cell with the most clearance. */
export function findDeepestCells({ labels, labelCount }: LabelGrid, clearance: Float32Array): number[] {
  const cells = new Array<number>(labelCount).fill(0);
  const maxima = new Array<number>(labelCount).fill(-1);
  for (let index = 0; index < labels.length; index++) {
    const label = labels[index];
    if (label >= 0 && clearance[index] > maxima[label]) {
      maxima[label] = clearance[index];
      cells[label] = index;
    }
  }
  return cells;
}
