import { labelComponents } from '../components';
import { UNASSIGNED_LABEL, type LabelGrid } from '../grid';
import { findRuns, forEachBorderSide, type RunGrid } from '../runs';

/** Twice the depth of the erosion, which restores corners down to about 60°. */
const REGROWTH_STEP_COUNT = 4;

/** Unassigns two layers of cells on each side of every border, and `coveredCells`. Returns all those cells. */
function erodeRegions(grid: LabelGrid, coveredCells: number[]): Int32Array {
  const { stride, labels } = grid;
  const erodedCells = new Int32Array(labels.length);
  let erodedCount = 0;
  const erodeCell = (index: number) => {
    if (labels[index] >= 0) {
      labels[index] = UNASSIGNED_LABEL;
      erodedCells[erodedCount++] = index;
    }
  };
  forEachBorderSide(findRuns(grid), stride, (firstCell, secondCell) => {
    const step = secondCell - firstCell;
    erodeCell(firstCell - step);
    erodeCell(firstCell);
    erodeCell(secondCell);
    erodeCell(secondCell + step);
  });
  coveredCells.forEach(erodeCell);
  return erodedCells.subarray(0, erodedCount);
}

/** Assigns the result of `chooseLabel` to all `cells` at once, and returns those that are still unassigned. */
function growOneStep(labels: Int32Array, cells: Int32Array, chooseLabel: (index: number) => number): Int32Array {
  const cellCount = cells.length;
  const chosenLabels = cells.map(chooseLabel);
  const remainingCells = new Int32Array(cellCount);
  let remainingCount = 0;
  for (let position = 0; position < cellCount; position++) {
    const label = chosenLabels[position];
    if (label >= 0) {
      labels[cells[position]] = label;
    } else {
      remainingCells[remainingCount++] = cells[position];
    }
  }
  return remainingCells.subarray(0, remainingCount);
}

/**
 * Shares out tails, necks and slivers under five cells wide, and also `coveredCells`, among the regions beside them.
 * Every region of the result is connected.
 */
export function removeNarrowParts(grid: LabelGrid, coveredCells: number[] = []): RunGrid {
  const { stride } = grid;
  const labels = grid.labels.slice();
  const originalLabels = grid.labels.slice();
  let cells = erodeRegions({ ...grid, labels }, coveredCells);
  for (const index of coveredCells) {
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
