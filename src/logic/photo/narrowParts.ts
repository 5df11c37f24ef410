import { measureClearance } from './clearance';
import { labelComponents } from './components';
import { UNASSIGNED_LABEL, type LabelGrid } from './grid';

const MIN_CORE_CLEARANCE_CELLS = 1.8;
const REGROWTH_STEP_COUNT = 4;

function growLabels({ stride, labels }: LabelGrid, cells: number[], original: Int32Array | null): number[] {
  const offsets = [-1, 1, -stride, stride];
  const grown = cells.map((index) => {
    for (const offset of offsets) {
      if (labels[index + offset] >= 0 && (!original || original[index + offset] === original[index])) {
        return labels[index + offset];
      }
    }
    return UNASSIGNED_LABEL;
  });
  cells.forEach((index, position) => {
    labels[index] = grown[position];
  });
  return cells.filter((index) => labels[index] === UNASSIGNED_LABEL);
}

/** Gives tails, necks and slivers to the regions beside them. */
export function removeNarrowParts(grid: LabelGrid): LabelGrid {
  const clearance = measureClearance(grid);
  const opened = { ...grid, labels: grid.labels.slice() };
  let cells: number[] = [];
  for (let index = 0; index < clearance.length; index++) {
    if (clearance[index] < MIN_CORE_CLEARANCE_CELLS && grid.labels[index] >= 0) {
      opened.labels[index] = UNASSIGNED_LABEL;
      cells.push(index);
    }
  }
  for (let step = 0; step < REGROWTH_STEP_COUNT; step++) {
    cells = growLabels(opened, cells, grid.labels);
  }
  for (let step = 0; step < 2 * grid.stride && cells.length > 0; step++) {
    cells = growLabels(opened, cells, null);
  }
  return labelComponents(opened);
}
