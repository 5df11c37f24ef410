import { createLabels, type LabelGrid } from './grid';

/** Consecutive cells of one row that share a label. Visiting runs is several times faster than visiting cells. */
export interface Run {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  label: number;
}

/** A grid with its runs, so that a stage that already has them saves the next one a scan of every cell. */
export interface RunGrid extends LabelGrid {
  /** The runs of assigned cells, in index order. */
  runs: Run[];
}

/** Returns the result of `createItem` for each run of assigned cells, in index order. */
export function mapRuns<Item>(
  { stride, labels }: LabelGrid,
  createItem: (startIndex: number, endIndex: number, label: number) => Item,
): Item[] {
  const items: Item[] = [];
  const cellCount = stride * stride;
  for (let startIndex = 0, endIndex = 0; startIndex < cellCount; startIndex = endIndex) {
    const label = labels[startIndex];
    do {
      endIndex++;
    } while (labels[endIndex] === label);
    if (label >= 0) {
      // On Hermes, `push` takes twice as long.
      items[items.length] = createItem(startIndex, endIndex, label);
    }
  }
  return items;
}

export function findRuns(grid: LabelGrid): Run[] {
  return mapRuns(grid, (startIndex, endIndex, label) => ({ startIndex, endIndex, label }));
}

export function createRunGrid(grid: LabelGrid): RunGrid {
  return { ...grid, runs: findRuns(grid) };
}

/** Calls `visit` for each pair of runs in consecutive rows that share at least one column. */
export function forEachStackedPair<Item extends Run>(
  runs: Item[],
  stride: number,
  visit: (upper: Item, lower: Item) => void,
): void {
  let upperPosition = 0;
  let upper = runs[0];
  for (const lower of runs) {
    const startAbove = lower.startIndex - stride;
    const endAbove = lower.endIndex - stride;
    while (upper.startIndex < endAbove) {
      if (upper.endIndex > startAbove) {
        visit(upper, lower);
      }
      // A run that extends past `lower` may also lie above the next one.
      if (upper.endIndex > endAbove) {
        break;
      }
      upper = runs[++upperPosition];
    }
  }
}

/** Calls `visit` for each cell side that separates two labels, with the cells on either side and their labels. */
export function forEachBorderSide(
  runs: Run[],
  stride: number,
  visit: (firstCell: number, secondCell: number, firstLabel: number, secondLabel: number) => void,
): void {
  let previous = runs[0];
  for (const run of runs) {
    if (previous.endIndex === run.startIndex) {
      visit(run.startIndex - 1, run.startIndex, previous.label, run.label);
    }
    previous = run;
  }
  forEachStackedPair(runs, stride, (upper, lower) => {
    if (upper.label !== lower.label) {
      const endIndex = Math.min(upper.endIndex, lower.endIndex - stride);
      for (let index = Math.max(upper.startIndex, lower.startIndex - stride); index < endIndex; index++) {
        visit(index, index + stride, upper.label, lower.label);
      }
    }
  });
}

/** Returns the grid that consists of `runs`. Every other photo cell is unassigned. */
export function paintRuns(runs: Run[], stride: number, labelCount: number): RunGrid {
  const labels = createLabels(stride);
  for (const { startIndex, endIndex, label } of runs) {
    labels.fill(label, startIndex, endIndex);
  }
  return { stride, labels, labelCount, runs };
}
