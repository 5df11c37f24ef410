import { sumBy } from 'es-toolkit';

import { PAGE_SIZE } from '../../../types/lineArt';
import { PALETTE_SIZE } from '../../../types/palette';
import { getSweptArea } from '../../geometry/bezier';
import type { Label } from '../../geometry/labelPoint';
import type { Subpath } from '../../geometry/pathData';
import { getDistance } from '../../geometry/point';
import type { Polygon } from '../../geometry/polygon';

import { getLabelPolygon, traceLoops, type Cell, type CellMap } from './cells';
import { restoreCurves } from './edgeRuns';
import { getLayerName } from './layer';
import type { Repair } from './repair';

export interface RegionShape {
  cell: Cell;
  name: string;
  /** Clear of the outline, but not yet of detail lines. */
  label: Label;
  /** Where a label can be seen: the chords of the cell, less its ink and the rounded corners of the page. */
  polygon: Polygon;
  /** The final outline. */
  subpaths: Subpath[];
  /** The exact area of `subpaths`. */
  area: number;
}

/** In page units. A loop smaller than this both ways vanishes on the output grid. */
const MIN_LOOP_SIZE = 0.1;
/** Lines that were closer than this were drawn to meet. */
const MIN_REPORTED_GAP_WIDTH = 3;
/** In square page units. Rounding to the output grid leaves specks of less in total. */
const MAX_AREA_ERROR = 5;

export function traceCell(cell: Cell): Pick<RegionShape, 'polygon' | 'subpaths' | 'area'> {
  const loops = traceLoops(cell.edges).filter(
    ({ bounds }) => Math.max(bounds.right - bounds.left, bounds.bottom - bounds.top) >= MIN_LOOP_SIZE,
  );
  const subpaths = loops.map(({ edges }) => restoreCurves(edges));
  return {
    polygon: getLabelPolygon(loops).concat(cell.inkRings),
    subpaths,
    area: sumBy(subpaths, ({ curves }) => sumBy(curves, getSweptArea)),
  };
}

/** Returns the regions by descending area. */
export function createRegionShapes({ cells }: CellMap): RegionShape[] {
  return cells
    .flatMap((cell) =>
      cell.label ? { cell, name: getLayerName(cell.layer), label: cell.label, ...traceCell(cell) } : [],
    )
    .sort((first, second) => second.area - first.area);
}

/** Throws unless the areas of `shapes` sum to that of the page, so that a broken partition is never stored. */
export function assertPageIsCovered(shapes: RegionShape[]): void {
  const totalArea = sumBy(shapes, ({ area }) => area);
  const isCovered = Math.abs(totalArea - PAGE_SIZE ** 2) <= MAX_AREA_ERROR;
  if (!isCovered) {
    throw new RangeError(`totalArea of the regions must be ${PAGE_SIZE ** 2}, measured ${totalArea}`);
  }
}

/** Returns the fraction of the subject's silhouette that has the same colour index on both sides. */
export function measureSubjectBlending(shapesByArea: RegionShape[], { cellsByEdge }: CellMap): number {
  const colourIndices = new Map(shapesByArea.map(({ cell }, rank) => [cell, rank % PALETTE_SIZE]));
  let silhouetteLength = 0;
  let blendedLength = 0;
  for (const { cell } of shapesByArea.filter((shape) => shape.cell.layer.attributes.isSubject)) {
    cell.edges.forEach(({ start, end, twin }) => {
      const neighbour = cellsByEdge.get(twin);
      if (neighbour && !neighbour.layer.attributes.isSubject) {
        const length = getDistance(start, end);
        silhouetteLength += length;
        blendedLength += colourIndices.get(neighbour) === colourIndices.get(cell) ? length : 0;
      }
    });
  }
  return silhouetteLength > 0 ? blendedLength / silhouetteLength : 0;
}

/** Lists the places where two lines around `shape` nearly touched and were joined. */
export function listClosedGaps({ cell, name }: RegionShape): Repair[] {
  return cell.edges
    .filter(
      ({ stroke, start, end, startPosition }) =>
        !stroke && startPosition === 0 && getDistance(start, end) > MIN_REPORTED_GAP_WIDTH,
    )
    .map(({ start }) => ({ kind: 'closedGap', name, x: start.x, y: start.y }));
}
