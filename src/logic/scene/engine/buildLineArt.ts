import type { PaletteSlot } from '../../../data/kindPalettes';
import type { LineArt } from '../../../types/lineArt';
import { PALETTE_SIZE } from '../../../types/palette';
import { encodePathData } from '../../geometry/pathData';
import { orderSlots } from '../scenePalette';

import { absorbInkCells, type InkShape } from './absorbInkCells';
import { convertSectionToSubpath } from './flatPath';
import { joinStrokes } from './joinStrokes';
import type { Layer } from './layer';
import { mergeCells } from './mergeCells';
import { placeLabels } from './placeLabels';
import {
  assertPageIsCovered,
  createRegionShapes,
  listClosedGaps,
  measureSubjectBlending,
  type RegionShape,
} from './regionShapes';
import type { Repair } from './repair';
import { straightenCusps } from './straightenCusps';
import type { StrokeGraph } from './StrokeGraph';
import { trimDetails } from './trimDetails';
import { findVisibleInk, type VisibleInk } from './visibleInk';

/** The regions of a page before its details and labels, which is enough to decide whether to keep it. */
export interface PagePartition {
  visibleInk: VisibleInk;
  graph: StrokeGraph;
  inkShapes: InkShape[];
  /** By descending area. */
  shapes: RegionShape[];
  /** The fraction of the subject's silhouette that has the same colour index on both sides. */
  subjectBlending: number;
  mergeRepairs: Repair[];
}

export interface LineArtBuild {
  lineArt: LineArt;
  /** The palette slot of each colour index. */
  slotOrder: PaletteSlot[];
  repairs: Repair[];
}

/** Joins the visible lines of `layers`, the first of which must cover the page, and makes a region of each cell. */
export function partitionPage(layers: Layer[]): PagePartition {
  const visibleInk = findVisibleInk(layers);
  const graph = joinStrokes(visibleInk.strokes);
  const { cellMap, repairs: mergeRepairs } = mergeCells(graph, layers);
  const inkShapes = absorbInkCells(graph, cellMap);
  straightenCusps(graph);
  const shapes = createRegionShapes(cellMap);
  assertPageIsCovered(shapes);
  return {
    visibleInk,
    graph,
    inkShapes,
    shapes,
    subjectBlending: measureSubjectBlending(shapes, cellMap),
    mergeRepairs,
  };
}

/** Adds the details and labels to a partitioned page, and encodes it. */
export function buildLineArt({ visibleInk, graph, inkShapes, shapes, mergeRepairs }: PagePartition): LineArtBuild {
  const detailInk = trimDetails(
    visibleInk,
    graph,
    inkShapes.map(({ polygon }) => polygon),
  );
  const { labels, details, marks, repairs: labelRepairs } = placeLabels(shapes, detailInk);

  const regions = shapes.map(({ subpaths, name }, index) => ({
    index,
    pathD: encodePathData(subpaths),
    suggestedColourIndex: index % PALETTE_SIZE,
    ...labels[index],
    name,
  }));
  return {
    lineArt: {
      regions,
      detailPathD: encodePathData(details.map(convertSectionToSubpath)),
      solidPathD: encodePathData(inkShapes.flatMap(({ subpaths }) => subpaths).concat(marks)),
    },
    slotOrder: orderSlots(shapes.map(({ area, cell }) => ({ area, ...cell.layer.attributes }))),
    repairs: mergeRepairs.concat(shapes.flatMap(listClosedGaps), labelRepairs),
  };
}
