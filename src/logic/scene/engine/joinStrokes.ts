import { minBy, uniq } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { convertRingToSubpath } from '../../geometry/pathData';
import { getDistance, getDistanceToSegment } from '../../geometry/point';
import { convertBoundsToRing } from '../../geometry/polygon';
import { getNearestPoint } from '../../geometry/segment';

import { createFlatPath } from './flatPath';
import { PAGE_BOUNDS } from './page';
import { SEARCH_RADIUS } from './SegmentGrid';
import { getTotalLength, StrokeGraph, type Edge, type Vertex } from './StrokeGraph';
import type { Stroke } from './visibleInk';

/** In page units, between centre lines. Two outlines that come closer than this appear to touch. */
export const MIN_GAP_WIDTH = SEARCH_RADIUS;
const MIN_FREE_END_LENGTH = 10;
/** Points this close differ only by rounding error. */
const SAME_POINT_DISTANCE = 1e-9;

/** Removes the line that ends at `vertex` if it sticks out too little to look intended. */
export function removeStub(graph: StrokeGraph, vertex: Vertex): void {
  if (vertex.edges.length !== 1) {
    return;
  }
  let lastEdge = vertex.edges[0];
  const stubEdges = [lastEdge];
  while (getTotalLength(stubEdges) < MIN_FREE_END_LENGTH) {
    const { edges } = lastEdge.end;
    if (edges.length !== 2) {
      stubEdges.forEach((edge) => graph.removeEdge(edge));
      return;
    }
    lastEdge = edges[0] === lastEdge.twin ? edges[1] : edges[0];
    stubEdges.push(lastEdge);
  }
}

function hasEdgeTowards(vertex: Vertex, target: Point): boolean {
  const { x, y, edges } = vertex;
  for (let index = 0; index < edges.length; index++) {
    const { end } = edges[index];
    const dotProduct = (end.x - x) * (target.x - x) + (end.y - y) * (target.y - y);
    // At the foot of an erased bridge the edges are perpendicular, but for rounding error.
    if (dotProduct > SAME_POINT_DISTANCE * getDistance(vertex, end)) {
      return true;
    }
  }
  return false;
}

function findEndVertex({ start, end }: Edge, point: Point): Vertex | undefined {
  return [start, end].find((vertex) => getDistance(vertex, point) < SAME_POINT_DISTANCE);
}

/**
 * Returns the nearest edge across a gap from `vertex`. A gap is a local minimum of the distance between two lines;
 * the sides of a wedge are as close, but keep converging until they meet.
 */
function findGap(graph: StrokeGraph, vertex: Vertex): { edge: Edge; nearestPoint: Point } | null {
  let gap = null;
  let gapWidth = MIN_GAP_WIDTH;
  const edges = graph.grid.findNearPoint(vertex);
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    if (edge.start === vertex || edge.end === vertex) {
      continue;
    }
    const nearestPoint = getNearestPoint(vertex, edge);
    const width = getDistance(vertex, nearestPoint);
    if (width < SAME_POINT_DISTANCE || width >= gapWidth || hasEdgeTowards(vertex, nearestPoint)) {
      continue;
    }
    const endVertex = findEndVertex(edge, nearestPoint);
    if (!endVertex || !hasEdgeTowards(endVertex, vertex)) {
      gap = { edge, nearestPoint };
      gapWidth = width;
    }
  }
  return gap;
}

/** A bridge that replaces an erased one passes exactly through the vertices of that one's crossings. */
function findVertexOnBridge(graph: StrokeGraph, start: Vertex, end: Point): Vertex | undefined {
  const vertices = graph.grid
    .findNearPoint(start)
    .flatMap((edge) => [edge.start, edge.end])
    .filter((vertex) => getDistance(vertex, start) >= SAME_POINT_DISTANCE)
    .filter((vertex) => getDistanceToSegment(vertex, start, end) < SAME_POINT_DISTANCE);
  return minBy(vertices, (vertex) => getDistance(vertex, start));
}

/** Bridges each gap at `vertex`, so that what looks closed is closed. Returns true if there was one. */
function closeGaps(graph: StrokeGraph, vertex: Vertex): boolean {
  const gap = vertex.edges.length > 0 ? findGap(graph, vertex) : null;
  if (!gap) {
    return false;
  }
  const { edge, nearestPoint } = gap;
  const target =
    findVertexOnBridge(graph, vertex, nearestPoint) ??
    findEndVertex(edge, nearestPoint) ??
    graph.splitEdge(edge, nearestPoint);
  graph.addChord(vertex, target, { stroke: null, startPosition: 0, endPosition: 1 });
  // The bridge is a line too, and may leave a gap of its own.
  closeGapsNear(graph, [vertex]);
  return true;
}

/** Bridges each gap within reach of `points`. Returns true if there was one. */
export function closeGapsNear(graph: StrokeGraph, points: Point[]): boolean {
  const edges = points.flatMap((point) => graph.grid.findNearPoint(point));
  return uniq(edges.flatMap(({ start, end }) => [start, end]))
    .map((vertex) => closeGaps(graph, vertex))
    .includes(true);
}

/** Joins `strokes` and the edge of the page into a graph whose cells are the cells that a reader sees. */
export function joinStrokes(strokes: Stroke[]): StrokeGraph {
  const graph = new StrokeGraph();
  const pageEdge = createFlatPath(convertRingToSubpath(convertBoundsToRing(PAGE_BOUNDS)), () => 0);
  graph.addStroke({ path: pageEdge, samples: pageEdge.samples, zIndex: Infinity, element: null, isFreeLine: false });
  strokes.forEach((stroke) => graph.addStroke(stroke));
  graph.vertices.forEach((vertex) => removeStub(graph, vertex));
  graph.vertices.forEach((vertex) => closeGaps(graph, vertex));
  return graph;
}
