import { labelComponents } from '../components';
import { UNASSIGNED_LABEL, type LabelGrid } from '../grid';
import { findRuns, forEachBorderSide } from '../runs';

/** Twice the depth of the erosion, which restores corners down to about 60°. */
const REGROWTH_STEP_COUNT = 4;

/** Unassigns two layers of cells on each side of every border, and returns those cells. */
function erodeRegions(grid: LabelGrid): number[] {
  const { stride, labels } = grid;
  const erodedCells: number[] = [];
  forEachBorderSide(findRuns(grid), stride, (firstCell, secondCell) => {
    const step = secondCell - firstCell;
    for (let index = firstCell - step; index <= secondCell + step; index += step) {
      if (labels[index] >= 0) {
        labels[index] = UNASSIGNED_LABEL;
        erodedCells.push(index);
      }
    }
  });
  return erodedCells;
}

/** Assigns the result of `chooseLabel` to all `cells` at once, and returns those that are still unassigned. */
function growOneStep(labels: Int32Array, cells: number[], chooseLabel: (index: number) => number): number[] {
  const chosenLabels = cells.map(chooseLabel);
  const remainingCells: number[] = [];
  cells.forEach((index, position) => {
    if (chosenLabels[position] >= 0) {
      labels[index] = chosenLabels[position];
    } else {
      remainingCells.push(index);
    }
  });
  return remainingCells;
}

/**
 * Shares out tails, necks and slivers under five cells wide, and also `coveredCells`, among the regions beside them.
 * Every region of the result is connected.
 */
export function removeNarrowParts(grid: LabelGrid, coveredCells: number[] = []): LabelGrid {
  const { stride } = grid;
  const labels = grid.labels.slice();
  const originalLabels = grid.labels.slice();
  let cells = erodeRegions({ ...grid, labels }).concat(coveredCells);
  for (const index of coveredCells) {
    labels[index] = UNASSIGNED_LABEL;
    originalLabels[index] = UNASSIGNED_LABEL;
  }

  const chooseOriginalLabel = (index: number) => {
    const label = originalLabels[index];
    const isAdjacent =
      labels[index - 1] === label ||
      labels[index + 1] === label ||
      labels[index - stride] === label ||
      labels[index + stride] === label;
    return isAdjacent ? label : UNASSIGNED_LABEL;
  };
  for (let step = 0; step < REGROWTH_STEP_COUNT; step++) {
    cells = growOneStep(labels, cells, chooseOriginalLabel);
  }

  const chooseAnyLabel = (index: number) =>
    Math.max(labels[index - 1], labels[index + 1], labels[index - stride], labels[index + stride]);
  for (let previousCount = Infinity; cells.length < previousCount;) {
    previousCount = cells.length;
    cells = growOneStep(labels, cells, chooseAnyLabel);
  }
  return labelComponents({ ...grid, labels });
}
