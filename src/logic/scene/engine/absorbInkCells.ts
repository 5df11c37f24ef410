import type { Subpath } from '../../geometry/pathData';
import { getDistance, interpolatePoint } from '../../geometry/point';
import type { Polygon } from '../../geometry/polygon';
import { getDistanceToSegments } from '../../geometry/segment';

import { transferCell, type Cell, type CellMap } from './cells';
import { traceCell } from './regionShapes';
import { SEARCH_RADIUS } from './SegmentGrid';
import type { Edge, StrokeGraph } from './StrokeGraph';

export interface InkShape {
  polygon: Polygon;
  subpaths: Subpath[];
}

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

/** Returns the distance from the middle of `edge` to the nearest other edge, which could block an opening there. */
function measureOpeningClearance(edge: Edge, graph: StrokeGraph): number {
  const midpoint = interpolatePoint(edge.start, edge.end, 0.5);
  const otherEdges = graph.grid.findNearPoint(midpoint).filter((other) => other !== edge && other !== edge.twin);
  return Math.min(SEARCH_RADIUS, getDistanceToSegments(midpoint, otherEdges));
}

function findNextOpening(edges: Edge[], { cellsByEdge }: CellMap): { edge: Edge; inkCell: Cell; region: Cell } | null {
  for (const edge of edges) {
    const inkCell = cellsByEdge.get(edge);
    const region = inkCell?.isInk && cellsByEdge.get(edge.twin);
    if (region && region.label) {
      return { edge, inkCell, region };
    }
  }
  return null;
}

/** Makes each ink cell part of a neighbouring region, because regions must cover the page. Returns the ink's shapes. */
export function absorbInkCells(graph: StrokeGraph, cellMap: CellMap): InkShape[] {
  const inkCells = cellMap.cells.filter(({ isInk }) => isInk);
  const inkShapes = inkCells.map(traceCell);
  const edgesByClearance = inkCells
    .flatMap(({ edges }) => edges.map((edge) => ({ edge, clearance: measureOpeningClearance(edge, graph) })))
    .sort((first, second) => second.clearance - first.clearance)
    .map(({ edge }) => edge);

  // A cell amid other ink has no region beside it until that ink has been absorbed.
  let opening = findNextOpening(edgesByClearance, cellMap);
  while (opening) {
    const { edge, inkCell, region } = opening;
    inkCell.edges.push(...openEdge(edge, graph));
    region.inkRings.push(...inkShapes[inkCells.indexOf(inkCell)].polygon);
    transferCell(inkCell, region, cellMap);
    opening = findNextOpening(edgesByClearance, cellMap);
  }
  return inkShapes;
}
