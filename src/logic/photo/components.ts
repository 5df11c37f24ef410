import { UNASSIGNED_LABEL, type LabelGrid } from './grid';
import { findRuns, forEachStackedPair, paintRuns, type Run } from './runs';

/** A node of a union-find forest. `area` and `componentLabel` are meaningful only for a root. */
interface RunNode extends Run {
  parent: RunNode | null;
  area: number;
  componentLabel: number;
}

function createNode({ startIndex, endIndex, label }: Run): RunNode {
  return { startIndex, endIndex, label, parent: null, area: endIndex - startIndex, componentLabel: UNASSIGNED_LABEL };
}

function findRoot(node: RunNode): RunNode {
  let root = node;
  while (root.parent) {
    root = root.parent;
  }
  return root;
}

function joinNodes(first: RunNode, second: RunNode): void {
  const firstRoot = findRoot(first);
  const secondRoot = findRoot(second);
  if (firstRoot !== secondRoot) {
    const larger = firstRoot.area >= secondRoot.area ? firstRoot : secondRoot;
    const smaller = larger === firstRoot ? secondRoot : firstRoot;
    smaller.parent = larger;
    larger.area += smaller.area;
  }
}

interface ComponentLimits {
  minArea?: number;
  /** Only the largest this many components are kept. */
  maxCount?: number;
}

/**
 * Gives each 4-connected area of one label its own label, from the largest. Areas outside the limits become
 * unassigned.
 */
export function labelComponents(grid: LabelGrid, { minArea = 1, maxCount }: ComponentLimits = {}): LabelGrid {
  const { stride } = grid;
  const nodes = findRuns(grid).map(createNode);
  forEachStackedPair(nodes, stride, (upper, lower) => {
    if (upper.label === lower.label) {
      joinNodes(upper, lower);
    }
  });

  const keptRoots = nodes
    .filter(({ parent, area }) => parent === null && area >= minArea)
    .sort((first, second) => second.area - first.area)
    .slice(0, maxCount);
  keptRoots.forEach((root, label) => {
    root.componentLabel = label;
  });
  return {
    stride,
    labels: paintRuns(nodes, stride, (node) => findRoot(node).componentLabel),
    labelCount: keptRoots.length,
  };
}
