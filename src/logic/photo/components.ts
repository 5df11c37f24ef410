import { createLabels, UNASSIGNED_LABEL, type LabelGrid } from './grid';

/** Consecutive cells of one row with one label, as a node of a union-find forest. */
interface Run {
  startIndex: number;
  endIndex: number;
  sourceLabel: number;
  parent: Run | null;
  /** For a root, the cell count of its component. */
  area: number;
  componentLabel: number;
}

function findRuns(labels: Int32Array): Run[] {
  const runs: Run[] = [];
  const cellCount = labels.length;
  let startIndex = 0;
  let sourceLabel = labels[0];
  for (let endIndex = 1; endIndex < cellCount; endIndex++) {
    if (labels[endIndex] !== sourceLabel) {
      if (sourceLabel >= 0) {
        const area = endIndex - startIndex;
        runs.push({ startIndex, endIndex, sourceLabel, parent: null, area, componentLabel: UNASSIGNED_LABEL });
      }
      startIndex = endIndex;
      sourceLabel = labels[endIndex];
    }
  }
  return runs;
}

function findRoot(run: Run): Run {
  let root = run;
  while (root.parent) {
    root = root.parent;
  }
  return root;
}

function joinRuns(first: Run, second: Run): void {
  const firstRoot = findRoot(first);
  const secondRoot = findRoot(second);
  if (firstRoot !== secondRoot) {
    const larger = firstRoot.area >= secondRoot.area ? firstRoot : secondRoot;
    const smaller = larger === firstRoot ? secondRoot : firstRoot;
    smaller.parent = larger;
    larger.area += smaller.area;
  }
}

function joinTouchingRuns(runs: Run[], stride: number): void {
  let firstAbove = 0;
  runs.forEach((run) => {
    while (runs[firstAbove].endIndex <= run.startIndex - stride) {
      firstAbove++;
    }
    for (let above = firstAbove; runs[above].startIndex < run.endIndex - stride; above++) {
      if (runs[above].sourceLabel === run.sourceLabel) {
        joinRuns(runs[above], run);
      }
    }
  });
}

/** Gives each 4-connected area of one label its own label. Areas of under `minArea` cells become unassigned. */
export function labelComponents({ stride, labels: sourceLabels }: LabelGrid, minArea = 1): LabelGrid {
  const runs = findRuns(sourceLabels);
  joinTouchingRuns(runs, stride);

  const labels = createLabels(stride);
  let labelCount = 0;
  runs.forEach((run) => {
    const root = findRoot(run);
    if (root.area >= minArea) {
      if (root.componentLabel === UNASSIGNED_LABEL) {
        root.componentLabel = labelCount++;
      }
      labels.fill(root.componentLabel, run.startIndex, run.endIndex);
    }
  });
  return { stride, labels, labelCount };
}
