import { minBy } from 'es-toolkit';

import { traceLoops, type Cell, type CellMap } from './cells';
import { splitLoop } from './edgeRuns';
import { MIN_GAP_WIDTH } from './joinStrokes';
import { getTotalLength, type Edge } from './StrokeGraph';

/** The edges between two junctions, with the cell on their other side. */
export interface Border {
  edges: Edge[];
  neighbour: Cell;
  /** How much erasing the border would harm the picture. */
  cost: number;
}

/** The cost at each end of an erased border, by what becomes of the line that it was part of. */
const END_COSTS = { endedAnyway: 0, turnsWithinElement: 1, endsOnAnotherLine: 2.5, breaksSilhouette: 4 };

/** Erasing part of a stem leaves whatever it carries floating. */
const FREE_LINE_COST = 6;
/** From this cost, filling a sliver with ink looks better than erasing any of its borders. */
export const UNACCEPTABLE_COST = 2 * END_COSTS.breaksSilhouette;
/** Exceeds the sum of all other costs. */
const LAST_RESORT_COST = 100;
/** Small enough to decide only between borders of equal cost: the rearmost is erased. */
const COST_PER_Z_INDEX = 1e-5;

function getEndCost(edge: Edge, isWithinElement: boolean): number {
  const otherEdges = edge.start.edges.filter((other) => other !== edge);
  if (!otherEdges.some((other) => other.stroke?.path === edge.stroke?.path)) {
    return END_COSTS.endedAnyway;
  }
  if (isWithinElement) {
    return END_COSTS.turnsWithinElement;
  }
  const isCrossingOrBridge = otherEdges.length !== 2 || otherEdges.some((other) => other.stroke === null);
  return isCrossingOrBridge ? END_COSTS.endsOnAnotherLine : END_COSTS.breaksSilhouette;
}

function getErasureCost(edges: Edge[], cell: Cell, neighbour: Cell): number {
  // An erased bridge would only be built again.
  if (edges.every(({ stroke }) => !stroke)) {
    return Infinity;
  }
  const { element } = cell.layer.attributes;
  const isWithinElement =
    neighbour.layer.attributes.element === element && edges.some(({ stroke }) => stroke?.element === element);
  const leavesVisibleOpening = getTotalLength(edges) > MIN_GAP_WIDTH;
  return (
    getEndCost(edges[0], isWithinElement) +
    getEndCost(edges[edges.length - 1].twin, isWithinElement) +
    (leavesVisibleOpening && !neighbour.isInk ? 0 : LAST_RESORT_COST) +
    (edges.some(({ stroke }) => stroke?.isFreeLine) ? FREE_LINE_COST : 0) +
    Math.max(...edges.map(({ stroke }) => stroke?.zIndex ?? 0)) * COST_PER_Z_INDEX
  );
}

/** Returns the border of `cell` whose absence would show least. */
export function findCheapestBorder(cell: Cell, { cellsByEdge }: CellMap): Border | undefined {
  const borders = traceLoops(cell.edges)
    .flatMap((loop) => splitLoop(loop.edges, (_previous, edge) => edge.start.edges.length !== 2))
    .flatMap((edges) => {
      const neighbour = cellsByEdge.get(edges[0].twin);
      return neighbour && neighbour !== cell ? { edges, neighbour, cost: getErasureCost(edges, cell, neighbour) } : [];
    });
  return minBy(borders, ({ cost }) => cost);
}
