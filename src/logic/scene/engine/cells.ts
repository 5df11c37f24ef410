import { sumBy } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { findLabel, type Label } from '../../geometry/labelPoint';
import { getAngle, getDistance, getPolarPoint, interpolatePoint } from '../../geometry/point';
import {
  getBounds,
  getCombinedBounds,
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
import { findCornerRings } from './pageCorners';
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
  /** The outlines of the ink cells that this one has absorbed. */
  inkRings: Ring[];
}

export interface CellMap {
  cells: Cell[];
  /** Has no entry for an edge that faces off the page. */
  cellsByEdge: Map<Edge, Cell>;
}

/** How much nearer a restored, rounded curve can be to a label point than its chords were. */
export const RADIUS_MARGIN = 2 * FLATTENING_TOLERANCE;
export const MIN_LABEL_RADIUS = MIN_INSCRIBED_RADIUS + RADIUS_MARGIN;

/** Relative to its bounds. The area of a loop around a bare line is 0 but for rounding error. */
const MIN_RELATIVE_AREA = 1e-12;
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

/** Returns the rings that the label of a cell must keep clear of. */
export function getLabelPolygon(loops: Loop[]): Polygon {
  return loops.map(({ ring }) => ring).concat(findCornerRings(getCombinedBounds(loops)));
}

/** Returns null if `cell`, whose edges form `loops`, has no room for a label. */
export function findCellLabel(cell: Cell, loops: Loop[]): Label | null {
  if (cell.isInk || cell.area < Math.PI * MIN_LABEL_RADIUS ** 2) {
    return null;
  }
  const polygon = getLabelPolygon(loops);
  // A coarse search is several times quicker, and settles all but the borderline cells.
  const precision = Math.max(5, estimateThickness(cell) / 2);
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

function isOuterLoop({ area, bounds }: Loop): boolean {
  return area > MIN_RELATIVE_AREA * (bounds.right - bounds.left) * (bounds.bottom - bounds.top);
}

/** Returns one list for each cell: its outer loop, then its holes. */
function groupLoops(loops: Loop[]): Loop[][] {
  const groupsBySize = loops
    .filter(isOuterLoop)
    .reverse()
    .map((loop) => [loop]);
  for (const hole of loops.filter((loop) => !isOuterLoop(loop))) {
    const leftmostPoint = hole.ring.reduce((leftmost, point) => (point.x < leftmost.x ? point : leftmost));
    const probe = { x: leftmostPoint.x - PROBE_DISTANCE, y: leftmostPoint.y };
    // The loop around the outside of the page is in no group.
    groupsBySize
      .find((group) => isPointInBounds(probe, group[0].bounds) && isPointInRing(probe, group[0].ring))
      ?.push(hole);
  }
  return groupsBySize;
}

function createCell(loops: Loop[], layers: Layer[], previousMap?: CellMap): Cell {
  const edges = loops.flatMap((loop) => loop.edges);
  const previousCells = previousMap ? edges.map((edge) => previousMap.cellsByEdge.get(edge)) : [];
  const previousCell = previousCells.find(Boolean);
  if (previousCell?.edges.length === edges.length && previousCells.every((cell) => cell === previousCell)) {
    return previousCell;
  }

  const layer = previousCell?.layer ?? findTopLayer(getInteriorPoint(loops[0]), layers) ?? layers[0];
  const isInk = previousCell?.isInk ?? layer.attributes.paletteSlot === 'ink';
  const cell = { edges, area: sumBy(loops, ({ area }) => area), layer, isInk, inkRings: [], label: null };
  return { ...cell, label: findCellLabel(cell, loops) };
}

/**
 * Returns the cells of `graph` by ascending size. The first of `layers` must cover the page. Cells that are unchanged
 * since `previousMap` are not measured again.
 */
export function findCells(graph: StrokeGraph, layers: Layer[], previousMap?: CellMap): CellMap {
  const loops = traceLoops(graph.vertices.flatMap(({ edges }) => edges));
  const cells = groupLoops(loops).map((cellLoops) => createCell(cellLoops, layers, previousMap));
  const cellsByEdge = new Map<Edge, Cell>();
  cells.forEach((cell) => cell.edges.forEach((edge) => cellsByEdge.set(edge, cell)));
  return { cells, cellsByEdge };
}

/** Makes `cell` part of `neighbour`, once an edge between them has been removed from the graph. */
export function transferCell(cell: Cell, neighbour: Cell, { cells, cellsByEdge }: CellMap): void {
  cell.edges.forEach((edge) => cellsByEdge.set(edge, neighbour));
  cells.splice(cells.indexOf(cell), 1);
  neighbour.edges = neighbour.edges.concat(cell.edges).filter((edge) => !edge.isRemoved);
  neighbour.area += cell.area;
}
