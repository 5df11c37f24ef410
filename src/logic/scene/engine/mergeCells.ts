import { minBy } from 'es-toolkit';

import { pageStrokeWidths } from '../../../theme/tokens';
import { MAX_REGION_COUNT } from '../../../types/lineArt';

import { estimateThickness, findCellLabel, traceLoops, type Cell, type CellMap } from './cells';
import { splitLoop } from './edgeRuns';
import { MIN_GAP_WIDTH, removeStub } from './joinStrokes';
import { getLayerName } from './layer';
import type { Repair } from './repair';
import { getTotalLength, type Edge, type StrokeGraph } from './StrokeGraph';

/** The edges between two junctions, with the cell on their other side. */
interface Border {
  edges: Edge[];
  neighbour: Cell;
  /** How much erasing the border would harm the picture. */
  cost: number;
}

/** The cost at each end of an erased border, by what becomes of the line that it was part of. */
const END_COSTS = { endedAnyway: 0, endsOnAnotherLine: 1, turnsWithinElement: 2, breaksSilhouette: 4 };
const INK_NEIGHBOUR_COST = 3;
/** From this cost, filling a sliver with ink looks better than erasing any of its borders. */
const UNACCEPTABLE_COST = 2 * END_COSTS.breaksSilhouette;
/** Small enough to decide only between borders of equal cost: the rearmost is erased. */
const COST_PER_Z_INDEX = 1e-5;

function getEndCost(edge: Edge, isWithinElement: boolean): number {
  const otherEdges = edge.start.edges.filter((other) => other !== edge);
  if (!otherEdges.some((other) => other.stroke?.path === edge.stroke?.path)) {
    return END_COSTS.endedAnyway;
  }
  if (otherEdges.length !== 2 || otherEdges.some((other) => other.stroke === null)) {
    return END_COSTS.endsOnAnotherLine;
  }
  return isWithinElement ? END_COSTS.turnsWithinElement : END_COSTS.breaksSilhouette;
}

function getErasureCost(edges: Edge[], cell: Cell, neighbour: Cell): number {
  const isWithinElement = cell.layer.attributes.element === neighbour.layer.attributes.element;
  const leavesVisibleOpening = getTotalLength(edges) > MIN_GAP_WIDTH;
  return (
    getEndCost(edges[0], isWithinElement) +
    getEndCost(edges[edges.length - 1].twin, isWithinElement) +
    (leavesVisibleOpening ? 0 : UNACCEPTABLE_COST) +
    (neighbour.isInk ? INK_NEIGHBOUR_COST : 0) +
    Math.max(...edges.map(({ stroke }) => stroke?.zIndex ?? 0)) * COST_PER_Z_INDEX
  );
}

function findCheapestBorder(cell: Cell, { cellsByEdge }: CellMap): Border | undefined {
  const borders = traceLoops(cell.edges)
    .flatMap((loop) => splitLoop(loop.edges, (_previous, edge) => edge.start.edges.length !== 2))
    .flatMap((edges) => {
      const neighbour = cellsByEdge.get(edges[0].twin);
      return neighbour && neighbour !== cell ? { edges, neighbour, cost: getErasureCost(edges, cell, neighbour) } : [];
    });
  return minBy(borders, ({ cost }) => cost);
}

function mergeAcrossBorder(cell: Cell, { edges, neighbour }: Border, graph: StrokeGraph, cellMap: CellMap): void {
  edges.forEach((edge) => graph.removeEdge(edge));
  removeStub(graph, edges[0].start);
  cell.edges.forEach((edge) => cellMap.cellsByEdge.set(edge, neighbour));
  cellMap.cells.splice(cellMap.cells.indexOf(cell), 1);

  neighbour.layer = cell.area > neighbour.area && !neighbour.label ? cell.layer : neighbour.layer;
  neighbour.edges = neighbour.edges.concat(cell.edges).filter((edge) => edge.start.edges.includes(edge));
  neighbour.area += cell.area;
  neighbour.label ??= findCellLabel(
    neighbour,
    traceLoops(neighbour.edges).map(({ ring }) => ring),
  );
}

/** Merges `cell` into a neighbour or fills it with ink. Returns no repair for a cell that its own outline covers. */
function dissolveCell(cell: Cell, graph: StrokeGraph, cellMap: CellMap): Repair[] {
  const isVisible = estimateThickness(cell) > pageStrokeWidths.outline / 2;
  const { x, y } = cell.edges[0].start;
  const border = findCheapestBorder(cell, cellMap);
  if (border && (border.cost < UNACCEPTABLE_COST || !isVisible || cell.label)) {
    mergeAcrossBorder(cell, border, graph, cellMap);
  } else {
    cell.isInk = true;
    cell.label = null;
  }
  return isVisible ? [{ kind: cell.isInk ? 'inkedSliver' : 'mergedSliver', name: getLayerName(cell.layer), x, y }] : [];
}

/**
 * Leaves only ink cells and at most `MAX_REGION_COUNT` cells with a label. A sliver loses the border whose absence
 * shows least, usually a stretch of a rear line that then seems to pass behind the shapes in front of it.
 */
export function mergeCells(graph: StrokeGraph, cellMap: CellMap): Repair[] {
  const isSliver = (cell: Cell) => !cell.label && !cell.isInk;
  // A sliver may have gained a label by its turn, through absorbing a smaller one.
  const repairs = cellMap.cells
    .filter(isSliver)
    .flatMap((cell) => (isSliver(cell) ? dissolveCell(cell, graph, cellMap) : []));

  const excessCells = cellMap.cells
    .filter((cell) => cell.label)
    .sort((first, second) => second.area - first.area)
    .slice(MAX_REGION_COUNT);
  const excessRepairs = excessCells.reverse().flatMap((cell) => dissolveCell(cell, graph, cellMap));
  return repairs.concat(excessRepairs.map((repair) => ({ ...repair, kind: 'mergedExcessRegion' })));
}
