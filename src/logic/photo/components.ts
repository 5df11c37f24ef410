import { UNASSIGNED_LABEL, type LabelGrid } from './grid';
import { forEachStackedPair, mapRuns, paintRuns, type Run, type RunGrid } from './runs';

/** A node of a union-find forest. `area` and `componentLabel` are meaningful only for a root. */
interface RunNode extends Run {
  parent: RunNode | null;
  area: number;
  componentLabel: number;
}

function createNode(startIndex: number, endIndex: number, label: number): RunNode {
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
export function labelComponents(grid: LabelGrid, { minArea = 1, maxCount }: ComponentLimits = {}): RunGrid {
  const { stride } = grid;
  const nodes = mapRuns(grid, createNode);
  forEachStackedPair(nodes, stride, (upper, lower) => {
    if (upper.label === lower.label) {
      joinNodes(upper, lower);
    }
  });

  const roots: RunNode[] = [];
  for (const node of nodes) {
    if (node.parent === null && node.area >= minArea) {
      roots.push(node);
    }
  }
  const keptRoots = roots.sort((first, second) => second.area - first.area).slice(0, maxCount);
  keptRoots.forEach((root, label) => {
    root.componentLabel = label;
  });
  for (const node of nodes) {
    node.label = findRoot(node).componentLabel;
  }
  const keptRuns = nodes.filter(({ label }) => label !== UNASSIGNED_LABEL);
  return paintRuns(keptRuns, stride, keptRoots.length);
}
