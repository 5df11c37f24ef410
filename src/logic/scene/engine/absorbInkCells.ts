import { maxBy } from 'es-toolkit';

import type { Subpath } from '../../geometry/pathData';
import { getDistance, interpolatePoint } from '../../geometry/point';

import { transferCell, type CellMap } from './cells';
import { traceCell } from './regionShapes';
import type { Edge, StrokeGraph } from './StrokeGraph';

/** In page units. Narrow enough for the round ends of the outline on both sides to cover it. */
const OPENING_WIDTH = 2;

/** Cuts an opening in the middle of `edge`, and returns the edges that replace it and its twin. */
function openEdge(edge: Edge, graph: StrokeGraph): Edge[] {
  const { start, end } = edge;
  const halfFraction = Math.min(0.25, OPENING_WIDTH / 2 / getDistance(start, end));
  const firstVertex = graph.splitEdge(edge, interpolatePoint(start, end, 0.5 - halfFraction));
  const secondVertex = graph.splitEdge(firstVertex.edges[1], interpolatePoint(start, end, 0.5 + halfFraction));
  graph.removeEdge(secondVertex.edges[0]);
  return [firstVertex, secondVertex].flatMap(({ edges }) => [edges[0], edges[0].twin]);
}

/** Makes each ink cell part of a neighbouring region, because regions must cover the page. Returns the ink's outlines. */
export function absorbInkCells(graph: StrokeGraph, cellMap: CellMap): Subpath[] {
  const pendingCells = cellMap.cells.filter(({ isInk }) => isInk);
  const inkSubpaths = pendingCells.flatMap((cell) => traceCell(cell).subpaths);

  // A cell amid other ink has no region beside it until that ink has been absorbed, so it may take several passes.
  for (let passCount = pendingCells.length; passCount > 0; passCount--) {
    for (const cell of pendingCells.splice(0)) {
      const sharedEdges = cell.edges.filter(({ twin }) => cellMap.cellsByEdge.get(twin)?.label);
      const edge = maxBy(sharedEdges, ({ start, end }) => getDistance(start, end));
      const neighbour = edge && cellMap.cellsByEdge.get(edge.twin);
      if (edge && neighbour) {
        cell.edges.push(...openEdge(edge, graph));
        transferCell(cell, neighbour, cellMap);
      } else {
        pendingCells.push(cell);
      }
    }
  }
  return inkSubpaths;
}
