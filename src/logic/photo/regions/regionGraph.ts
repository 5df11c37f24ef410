import { interpolateLab, type Lab } from '../../colour/lab';
import type { PhotoAnalysis } from '../analysis/analysePhoto';
import { forEachBorderSide, paintRuns, type Run, type RunGrid } from '../runs';

/** Areas are in cells, lengths are in cell sides, and each sum is over those cells or sides. */
export interface RegionNode {
  area: number;
  /** Excludes the frame. */
  perimeter: number;
  colour: Lab;
  salienceSum: number;
  gradientSum: number;
  edges: Map<RegionNode, RegionEdge>;
  /** The region keeps its borders however weak they are. */
  isProtected: boolean;
  mergedInto: RegionNode | null;
}

/** The whole border between two regions. */
export interface RegionEdge {
  first: RegionNode;
  second: RegionNode;
  length: number;
  gradientSum: number;
  supportSum: number;
  lengthNearSpots: number;
}

/** A region adjacency graph. Merging changes it in place. */
export interface RegionGraph {
  stride: number;
  /** The original label of each cell. */
  labels: Int32Array;
  runs: Run[];
  /** By original label, including the nodes that have been merged. */
  nodes: RegionNode[];
}

function createNode(): RegionNode {
  const colour = { lightness: 0, a: 0, b: 0 };
  return {
    area: 0,
    perimeter: 0,
    colour,
    salienceSum: 0,
    gradientSum: 0,
    edges: new Map(),
    isProtected: false,
    mergedInto: null,
  };
}

/** Means are estimated from one cell in this many, and at least one a run. */
const SAMPLE_SPACING_CELLS = 6;

function addRuns(nodes: RegionNode[], runs: Run[], { colours, gradientMagnitudes, getSalience }: PhotoAnalysis): void {
  const { lightness, a, b } = colours;
  for (const { startIndex, endIndex, label } of runs) {
    const node = nodes[label];
    const { colour } = node;
    const weight = (endIndex - startIndex) / Math.ceil((endIndex - startIndex) / SAMPLE_SPACING_CELLS);
    for (let position = startIndex + weight / 2; position < endIndex; position += weight) {
      const index = position | 0;
      node.area += weight;
      node.salienceSum += weight * getSalience(index);
      node.gradientSum += weight * gradientMagnitudes[index];
      const share = weight / node.area;
      colour.lightness += share * (lightness[index] - colour.lightness);
      colour.a += share * (a[index] - colour.a);
      colour.b += share * (b[index] - colour.b);
    }
  }
}

function getOrCreateEdge(first: RegionNode, second: RegionNode): RegionEdge {
  let edge = first.edges.get(second);
  if (!edge) {
    edge = { first, second, length: 0, gradientSum: 0, supportSum: 0, lengthNearSpots: 0 };
    first.edges.set(second, edge);
    second.edges.set(first, edge);
  }
  return edge;
}

export function buildRegionGraph(grid: RunGrid, analysis: PhotoAnalysis): RegionGraph {
  const { stride, labels, labelCount, runs } = grid;
  const { gradientMagnitudes, contourSupport, isNearSpot } = analysis;
  const nodes = Array.from({ length: labelCount }, createNode);
  addRuns(nodes, runs, analysis);
  forEachBorderSide(runs, stride, (firstCell, secondCell, firstLabel, secondLabel) => {
    const edge = getOrCreateEdge(nodes[firstLabel], nodes[secondLabel]);
    edge.length++;
    edge.first.perimeter++;
    edge.second.perimeter++;
    const firstMagnitude = gradientMagnitudes[firstCell];
    const secondMagnitude = gradientMagnitudes[secondCell];
    edge.gradientSum += firstMagnitude > secondMagnitude ? firstMagnitude : secondMagnitude;
    const firstSupport = contourSupport[firstCell];
    const secondSupport = contourSupport[secondCell];
    edge.supportSum += firstSupport > secondSupport ? firstSupport : secondSupport;
    edge.lengthNearSpots += isNearSpot[firstCell];
  });
  return { stride, labels, runs, nodes };
}

/** Merges `source` into its neighbour `target`, and returns the edges that were created or lengthened. */
export function mergeNode(source: RegionNode, target: RegionNode): RegionEdge[] {
  source.mergedInto = target;
  target.area += source.area;
  target.colour = interpolateLab(target.colour, source.colour, source.area / target.area);
  target.salienceSum += source.salienceSum;
  target.gradientSum += source.gradientSum;

  const changedEdges: RegionEdge[] = [];
  source.edges.forEach(({ length, gradientSum, supportSum, lengthNearSpots }, neighbour) => {
    neighbour.edges.delete(source);
    if (neighbour === target) {
      target.perimeter -= length;
      return;
    }
    const edge = getOrCreateEdge(target, neighbour);
    edge.length += length;
    edge.gradientSum += gradientSum;
    edge.supportSum += supportSum;
    edge.lengthNearSpots += lengthNearSpots;
    target.perimeter += length;
    changedEdges.push(edge);
  });
  return changedEdges;
}

/** Returns the width of a strip with the same area and perimeter, in cells. */
export function getThickness({ area, perimeter }: RegionNode): number {
  return (2 * area) / perimeter;
}

/** Returns the unmerged node that contains `node`. */
export function getSurvivor(node: RegionNode): RegionNode {
  return node.mergedInto ? getSurvivor(node.mergedInto) : node;
}

export function getNodeAt({ labels, nodes }: RegionGraph, cellIndex: number): RegionNode {
  return getSurvivor(nodes[labels[cellIndex]]);
}

export function getSurvivors({ nodes }: RegionGraph): RegionNode[] {
  return nodes.filter(({ mergedInto }) => mergedInto === null);
}

/** Returns the grid of the merged regions, labelled in the order of `getSurvivors`. */
export function convertGraphToGrid(graph: RegionGraph): RunGrid {
  const { stride, runs, nodes } = graph;
  const survivors = getSurvivors(graph);
  const newLabels = nodes.map((node) => survivors.indexOf(getSurvivor(node)));
  const mergedRuns: Run[] = [];
  let lastRun: Run | undefined;
  for (const { startIndex, endIndex, label } of runs) {
    const newLabel = newLabels[label];
    if (lastRun?.label === newLabel && lastRun.endIndex === startIndex) {
      lastRun.endIndex = endIndex;
    } else {
      lastRun = { startIndex, endIndex, label: newLabel };
      mergedRuns.push(lastRun);
    }
  }
  return paintRuns(mergedRuns, stride, survivors.length);
}
