import type { Point } from '../../../types/geometry';
import { findLabel, type Label } from '../../geometry/labelPoint';
import { getAngle, getDistance, getPolarPoint, interpolatePoint } from '../../geometry/point';
import {
  getBounds,
  getSignedArea,
  isPointInBounds,
  isPointInRing,
  type Bounds,
  type Polygon,
  type Ring,
} from '../../geometry/polygon';

import { FLATTENING_TOLERANCE } from './flatPath';
import { findTopLayer, type Layer } from './layer';
import { MIN_INSCRIBED_RADIUS } from './page';
import { getTotalLength, type Edge, type StrokeGraph } from './StrokeGraph';

/** A closed walk along edges. Along a line with the same cell on both sides, it runs out and back. */
export interface Loop {
  edges: Edge[];
  ring: Ring;
  bounds: Bounds;
  /** Positive for the outside of a cell, and otherwise for a hole. */
  area: number;
}

export interface Cell {
  edges: Edge[];
  area: number;
  layer: Layer;
  /** Null for a sliver: a cell without room for a label. */
  label: Label | null;
  /** An ink cell is filled with the outline colour. */
  isInk: boolean;
}

export interface CellMap {
  cells: Cell[];
  /** Has no entry for an edge that faces off the page. */
  cellsByEdge: Map<Edge, Cell>;
}

/** How much nearer a restored, rounded curve can be to a label point than its chords were. */
export const RADIUS_MARGIN = 2 * FLATTENING_TOLERANCE;
export const MIN_LABEL_RADIUS = MIN_INSCRIBED_RADIUS + RADIUS_MARGIN;

/** The area of a loop around a bare line is 0 but for rounding error. */
const MIN_CELL_AREA = 1e-7;
const PROBE_DISTANCE = 0.02;
const FINE_LABEL_PRECISION = 0.7;

function getNextEdge(edge: Edge): Edge {
  const { edges } = edge.end;
  return edges[(edges.indexOf(edge.twin) + edges.length - 1) % edges.length];
}

/** Returns the loops that `edges` form, by descending area. */
export function traceLoops(edges: Edge[]): Loop[] {
  const visitedEdges = new Set<Edge>();
  const loops: Loop[] = [];
  edges.forEach((firstEdge) => {
    if (visitedEdges.has(firstEdge)) {
      return;
    }
    const loopEdges: Edge[] = [];
    let edge = firstEdge;
    do {
      visitedEdges.add(edge);
      loopEdges.push(edge);
      edge = getNextEdge(edge);
    } while (edge !== firstEdge);
    const ring = loopEdges.map(({ start }) => start);
    loops.push({ edges: loopEdges, ring, bounds: getBounds(ring), area: getSignedArea(ring) });
  });
  return loops.sort((first, second) => second.area - first.area);
}

/** Returns the inscribed radius of a round or triangular cell, and the width of a long one. */
export function estimateThickness({ area, edges }: Cell): number {
  return (2 * area) / getTotalLength(edges);
}

/** Returns null if `cell`, whose shape is `polygon`, has no room for a label. */
export function findCellLabel(cell: Cell, polygon: Polygon): Label | null {
  if (cell.isInk || cell.area < Math.PI * MIN_LABEL_RADIUS ** 2) {
    return null;
  }
  // A coarse search is several times quicker, and settles all but the borderline cells.
  const precision = Math.max(3, estimateThickness(cell) / 3);
  let label = findLabel(polygon, { precision });
  if (label.inscribedRadius < MIN_LABEL_RADIUS && label.inscribedRadius + precision >= MIN_LABEL_RADIUS) {
    label = findLabel(polygon, { precision: FINE_LABEL_PRECISION });
  }
  return label.inscribedRadius >= MIN_LABEL_RADIUS ? label : null;
}

function getInteriorPoint({ edges }: Loop): Point {
  const getLength = (edge: Edge) => getDistance(edge.start, edge.end);
  const { start, end } = edges.reduce((longest, edge) => (getLength(edge) > getLength(longest) ? edge : longest));
  return getPolarPoint(interpolatePoint(start, end, 0.5), getAngle(start, end) + 90, PROBE_DISTANCE);
}

/** Returns one list for each cell: its outer loop, then its holes. */
function groupLoops(loops: Loop[]): Loop[][] {
  const groupsBySize = loops
    .filter(({ area }) => area > MIN_CELL_AREA)
    .reverse()
    .map((loop) => [loop]);
  for (const hole of loops.filter(({ area }) => area <= MIN_CELL_AREA)) {
    const leftmostPoint = hole.ring.reduce((leftmost, point) => (point.x < leftmost.x ? point : leftmost));
    const probe = { x: leftmostPoint.x - PROBE_DISTANCE, y: leftmostPoint.y };
    // The loop around the outside of the page is in no group.
    groupsBySize
      .find((group) => isPointInBounds(probe, group[0].bounds) && isPointInRing(probe, group[0].ring))
      ?.push(hole);
  }
  return groupsBySize;
}

/** Returns the cells of `graph` by ascending size. The first of `layers` must cover the page. */
export function findCells(graph: StrokeGraph, layers: Layer[]): CellMap {
  graph.vertices
    .filter(({ edges }) => edges.length > 2)
    .forEach((vertex) =>
      vertex.edges.sort((first, second) => getAngle(vertex, first.end) - getAngle(vertex, second.end)),
    );

  const cellsByEdge = new Map<Edge, Cell>();
  const cells = groupLoops(traceLoops(graph.vertices.flatMap(({ edges }) => edges))).map((loops) => {
    const layer = findTopLayer(getInteriorPoint(loops[0]), layers) ?? layers[0];
    const cell: Cell = {
      edges: loops.flatMap(({ edges }) => edges),
      area: loops.reduce((area, loop) => area + loop.area, 0),
      layer,
      label: null,
      isInk: layer.attributes.paletteSlot === 'ink',
    };
    cell.label = findCellLabel(
      cell,
      loops.map(({ ring }) => ring),
    );
    cell.edges.forEach((edge) => cellsByEdge.set(edge, cell));
    return cell;
  });
  return { cells, cellsByEdge };
}
