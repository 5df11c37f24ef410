import { pageStrokeWidths } from '../../../theme/tokens';
import { MAX_REGION_COUNT } from '../../../types/lineArt';

import { findCheapestBorder, UNACCEPTABLE_COST, type Border } from './borders';
import {
  estimateThickness,
  findCellLabel,
  findCells,
  traceLoops,
  transferCell,
  type Cell,
  type CellMap,
} from './cells';
import { closeGapsNear, removeStub } from './joinStrokes';
import { getLayerName, type Layer } from './layer';
import type { Repair } from './repair';
import { getTotalLength, type StrokeGraph, type Vertex } from './StrokeGraph';

/** Merging can leave a new gap, and bridging that a new sliver. After this many passes, slivers are inked instead. */
const MAX_MERGING_PASS_COUNT = 2;
/** In page units. Lines drawn through one point enclose specks that vanish on the output grid. */
const MAX_SPECK_PERIMETER = 0.3;

function mergeAcrossBorder(cell: Cell, { edges, neighbour }: Border, graph: StrokeGraph, cellMap: CellMap): void {
  edges.forEach((edge) => graph.removeEdge(edge));
  removeStub(graph, edges[0].start);
  neighbour.layer = cell.area > neighbour.area && !neighbour.label ? cell.layer : neighbour.layer;
  transferCell(cell, neighbour, cellMap);
  neighbour.label ??= findCellLabel(neighbour, traceLoops(neighbour.edges));
}

function isSliver({ label, isInk, edges }: Cell): boolean {
  return !label && !isInk && getTotalLength(edges) > MAX_SPECK_PERIMETER;
}

/** Removes every sliver and the smallest excess regions. `changedVertices` are the ends of the erased borders. */
function runPass(
  graph: StrokeGraph,
  cellMap: CellMap,
  canMergeSlivers: boolean,
): { repairs: Repair[]; changedVertices: Vertex[] } {
  const repairs: Repair[] = [];
  const changedVertices: Vertex[] = [];

  const removeCell = (cell: Cell, mergeKind: Repair['kind']) => {
    const isVisible = estimateThickness(cell) > pageStrokeWidths.outline / 2;
    const { x, y } = cell.edges[0].start;
    const border = findCheapestBorder(cell, cellMap);
    if (border && (cell.label || (canMergeSlivers && (border.cost < UNACCEPTABLE_COST || !isVisible)))) {
      mergeAcrossBorder(cell, border, graph, cellMap);
      changedVertices.push(border.edges[0].start, border.edges[border.edges.length - 1].end);
    } else {
      cell.isInk = true;
    }
    if (isVisible) {
      repairs.push({ kind: cell.isInk ? 'inkedSliver' : mergeKind, name: getLayerName(cell.layer), x, y });
    }
  };

  for (let cell = cellMap.cells.find(isSliver); cell; cell = cellMap.cells.find(isSliver)) {
    removeCell(cell, 'mergedSliver');
  }
  const cellsByArea = cellMap.cells.filter(({ label }) => label).sort((first, second) => second.area - first.area);
  for (const cell of cellsByArea.slice(MAX_REGION_COUNT).reverse()) {
    removeCell(cell, 'mergedExcessRegion');
  }
  return { repairs, changedVertices };
}

/**
 * Reduces `graph` to ink cells and at most `MAX_REGION_COUNT` cells with a label. A sliver usually loses a stretch of
 * its rearmost line, which then seems to pass behind the shapes in front of it.
 */
export function mergeCells(graph: StrokeGraph, layers: Layer[]): { cellMap: CellMap; repairs: Repair[] } {
  const repairs: Repair[] = [];
  let cellMap = findCells(graph, layers);
  for (let passIndex = 0; ; passIndex++) {
    const pass = runPass(graph, cellMap, passIndex < MAX_MERGING_PASS_COUNT);
    repairs.push(...pass.repairs);
    if (passIndex > MAX_MERGING_PASS_COUNT || !closeGapsNear(graph, pass.changedVertices)) {
      return { cellMap, repairs };
    }
    cellMap = findCells(graph, layers, cellMap);
  }
}
