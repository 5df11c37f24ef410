import { createLabels, type LabelGrid } from './grid';

/** Consecutive cells of one row that share a label. Visiting runs is several times faster than visiting cells. */
export interface Run {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  label: number;
}

/** Returns the runs of assigned cells, in index order. */
export function findRuns({ stride, labels }: LabelGrid): Run[] {
  const runs: Run[] = [];
  const cellCount = stride * stride;
  for (let startIndex = 0, endIndex = 0; startIndex < cellCount; startIndex = endIndex) {
    const label = labels[startIndex];
    do {
      endIndex++;
    } while (labels[endIndex] === label);
    if (label >= 0) {
      runs.push({ startIndex, endIndex, label });
    }
  }
  return runs;
}

/** Calls `visit` for each pair of runs in consecutive rows that share at least one column. */
export function forEachStackedPair<Item extends Run>(
  runs: Item[],
  stride: number,
  visit: (upper: Item, lower: Item) => void,
): void {
  let firstUpper = 0;
  runs.forEach((lower) => {
    while (runs[firstUpper].endIndex <= lower.startIndex - stride) {
      firstUpper++;
    }
    for (let upper = firstUpper; runs[upper].startIndex < lower.endIndex - stride; upper++) {
      visit(runs[upper], lower);
    }
  });
}

/** Calls `visit` with the cells on either side of each cell side that separates two labels. */
export function forEachBorderSide(
  runs: Run[],
  stride: number,
  visit: (firstCell: number, secondCell: number) => void,
): void {
  for (let position = 1; position < runs.length; position++) {
    const { startIndex } = runs[position];
    if (runs[position - 1].endIndex === startIndex) {
      visit(startIndex - 1, startIndex);
    }
  }
  forEachStackedPair(runs, stride, (upper, lower) => {
    if (upper.label !== lower.label) {
      const endIndex = Math.min(upper.endIndex, lower.endIndex - stride);
      for (let index = Math.max(upper.startIndex, lower.startIndex - stride); index < endIndex; index++) {
        visit(index, index + stride);
      }
    }
  });
}

/** Returns labels in which each run holds the result of `getLabel`, and every other photo cell is unassigned. */
export function paintRuns<Item extends Run>(runs: Item[], stride: number, getLabel: (run: Item) => number): Int32Array {
  const labels = createLabels(stride);
  runs.forEach((run) => labels.fill(getLabel(run), run.startIndex, run.endIndex));
  return labels;
}
