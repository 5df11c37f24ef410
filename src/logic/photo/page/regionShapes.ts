import { partition } from 'es-toolkit';

import type { Point } from '../../../types/geometry';
import { findLabel, type Label } from '../../geometry/labelPoint';
import { flattenSubpath, type Subpath } from '../../geometry/pathData';
import {
  convertRingToPolyline,
  doBoundsOverlap,
  getBounds,
  getPolygonArea,
  getSignedArea,
  isPointInPolygon,
  type Polygon,
  type Polyline,
  type Ring,
} from '../../geometry/polygon';
import { getNearestCellIndex, GRID_SIZE, PAGE_UNITS_PER_CELL } from '../grid';
import type { Ink } from '../ink/drawInk';
import type { CurvedBorder } from '../outlines/fitStroke';
import { assembleRings } from '../outlines/rings';
import { mergeIntoNeighbour } from '../regions/merging';
import { getNodeAt, getSurvivor, getSurvivors, type RegionGraph, type RegionNode } from '../regions/regionGraph';

/** A finished region, in cells. */
export interface RegionShape extends Label {
  node: RegionNode;
  rings: Subpath[];
  detailLines: Subpath[];
}

/** In page units. A thinner region is too hard to tap and has no room for its number. */
const MIN_INSCRIBED_RADIUS = 10;
const MIN_AREA_CELLS = 0.001 * GRID_SIZE ** 2;

const FLATTENING_TOLERANCE_CELLS = 0.12;
/** Allows for flattening, and for rounding the path data. */
const MIN_RADIUS_CELLS = MIN_INSCRIBED_RADIUS / PAGE_UNITS_PER_CELL + 1.5 * FLATTENING_TOLERANCE_CELLS;
/** The label point of a large region need not be exact: the precision is this fraction of the root of the area. */
const LABEL_PRECISION_RATIO = 0.05;

function flattenOutline(subpath: Subpath): Ring {
  return flattenSubpath(subpath, FLATTENING_TOLERANCE_CELLS);
}

/** `solidMarks` start inside `polygon`. `otherMarks` start in another region, but may reach into this one. */
function findClearLabel(polygon: Polygon, lines: Polyline[], [solidMarks, otherMarks]: Ring[][]): Label | null {
  const detailLines = lines.concat(otherMarks.map(convertRingToPolyline));
  const precision = LABEL_PRECISION_RATIO * Math.sqrt(getPolygonArea(polygon));
  const label = findLabel(polygon, { detailLines, solidMarks, precision });
  const isClear =
    isPointInPolygon(label.labelPoint, polygon) && !isPointInPolygon(label.labelPoint, solidMarks.concat(otherMarks));
  return isClear && label.inscribedRadius >= MIN_RADIUS_CELLS ? label : null;
}

/**
 * Outlines each region and places its label clear of all ink. A region without room for a label gives up its detail
 * lines and, if that is not enough, is merged into a neighbour in `graph`.
 */
export function createRegionShapes(graph: RegionGraph, borders: CurvedBorder[], ink: Ink): RegionShape[] {
  const marks = ink.solidMarks.map(flattenOutline).map((ring) => ({ ring, bounds: getBounds(ring) }));
  const featureLines = ink.featureLines.map(flattenOutline);
  const getOwner = (point: Point) => getNodeAt(graph, getNearestCellIndex(point, graph.stride));
  const lines = ink.detailLines.map((line) => ({ line, owner: getOwner(line.curves[0][0]) }));

  const createShape = (node: RegionNode): RegionShape | null => {
    const labels = new Set(graph.nodes.flatMap((part, label) => (getSurvivor(part) === node ? label : [])));
    const rings = assembleRings(borders, labels);
    const polygon = rings.map(flattenOutline).sort((first, second) => getSignedArea(second) - getSignedArea(first));
    if (getPolygonArea(polygon) < MIN_AREA_CELLS) {
      return null;
    }
    const regionBounds = getBounds(polygon[0]);
    const nearbyRings = marks.filter(({ bounds }) => doBoundsOverlap(bounds, regionBounds)).map(({ ring }) => ring);
    const markGroups = partition(nearbyRings, (ring) => getOwner(ring[0]) === node);
    const placeLabel = (detailLines: Subpath[]): RegionShape | null => {
      const label = findClearLabel(polygon, detailLines.map(flattenOutline).concat(featureLines), markGroups);
      return label && { ...label, node, rings, detailLines };
    };
    const ownLines = lines.filter(({ owner }) => getSurvivor(owner) === node).map(({ line }) => line);
    return placeLabel(ownLines) ?? (ownLines.length > 0 ? placeLabel([]) : null);
  };

  const shapes = new Map<RegionNode, RegionShape>();
  const pendingNodes = new Set(getSurvivors(graph).sort((first, second) => first.area - second.area));
  // A set's iteration includes items added meanwhile, so a neighbour that grows is outlined again.
  pendingNodes.forEach((node) => {
    pendingNodes.delete(node);
    const shape = createShape(node);
    if (shape) {
      shapes.set(node, shape);
      return;
    }
    shapes.delete(node);
    const neighbour = mergeIntoNeighbour(node);
    if (neighbour) {
      pendingNodes.add(neighbour);
    }
  });
  return [...shapes.values()];
}
