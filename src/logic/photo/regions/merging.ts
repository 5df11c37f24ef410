import { minBy } from 'es-toolkit';
import TinyQueue from 'tinyqueue';

import type { PhotoAnalysis } from '../analysis/analysePhoto';
import { getMaterialDifference } from '../material';

import { getBorderImportance } from './borderImportance';
import { getSurvivors, mergeNode, type RegionEdge, type RegionGraph, type RegionNode } from './regionGraph';

export interface MergeLimits {
  /** The importance that a border needs on a page of `TYPICAL_REGION_COUNT` regions. A busier page needs more. */
  minImportance: number;
  minRegionCount: number;
  maxRegionCount: number;
}

const TYPICAL_REGION_COUNT = 35;
const CROWDING_EXPONENT = 0.7;
/** A queued importance goes stale as regions grow. An entry is queued again if its importance rose by this factor. */
const STALE_IMPORTANCE_RATIO = 1.03;

function listEdges(nodes: RegionNode[]): RegionEdge[] {
  const edges: RegionEdge[] = [];
  for (const node of nodes) {
    node.edges.forEach((edge) => {
      if (edge.first === node) {
        edges.push(edge);
      }
    });
  }
  return edges;
}

/** Grows with every merge that changes the importance of `edge`. */
function getAdjacentArea({ first, second }: RegionEdge): number {
  return first.area + second.area;
}

/** Removes borders, the least important first, until the rest are important enough or few enough regions remain. */
export function mergeWeakBorders(graph: RegionGraph, analysis: PhotoAnalysis, limits: MergeLimits): void {
  const nodes = getSurvivors(graph);
  const createEntry = (edge: RegionEdge) => ({
    edge,
    adjacentArea: getAdjacentArea(edge),
    importance: getBorderImportance(edge, analysis),
  });
  const queue = new TinyQueue(
    listEdges(nodes).map(createEntry),
    (first, second) => first.importance - second.importance,
  );

  let regionCount = nodes.length;
  for (let entry = queue.pop(); entry && regionCount > limits.minRegionCount; entry = queue.pop()) {
    const { first, second } = entry.edge;
    if (first.mergedInto || second.mergedInto || first.isProtected || second.isProtected) {
      continue;
    }
    const currentEntry = entry.adjacentArea === getAdjacentArea(entry.edge) ? entry : createEntry(entry.edge);
    const minImportance = limits.minImportance * (regionCount / TYPICAL_REGION_COUNT) ** CROWDING_EXPONENT;
    if (currentEntry.importance > entry.importance * STALE_IMPORTANCE_RATIO) {
      queue.push(currentEntry);
    } else if (currentEntry.importance < minImportance || regionCount > limits.maxRegionCount) {
      const changedEdges = first.area < second.area ? mergeNode(first, second) : mergeNode(second, first);
      changedEdges.forEach((edge) => queue.push(createEntry(edge)));
      regionCount--;
    }
  }
}

/** Merges `node` into a neighbour with a similar colour and a long shared border, and returns that neighbour. */
export function mergeIntoNeighbour(node: RegionNode): RegionNode | undefined {
  const nearest = minBy(Array.from(node.edges), ([neighbour, { length }]) =>
    neighbour.isProtected
      ? Number.MAX_VALUE
      : (getMaterialDifference(node.colour, neighbour.colour) + 1) / Math.sqrt(length),
  );
  if (nearest) {
    mergeNode(node, nearest[0]);
  }
  return nearest?.[0];
}

/** Merges each region that `shouldMerge` selects, the smallest first. */
export function mergeRegionsWhere(graph: RegionGraph, shouldMerge: (node: RegionNode) => boolean): void {
  for (const node of getSurvivors(graph).sort((first, second) => first.area - second.area)) {
    if (shouldMerge(node)) {
      mergeIntoNeighbour(node);
    }
  }
}
