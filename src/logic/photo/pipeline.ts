import type { ColouringPage } from '../../types/lineArt';

import { analysePhoto } from './analysis/analysePhoto';
import { createColourGrid } from './grid';
import { drawInk } from './ink/drawInk';
import { traceBorders } from './outlines/borders';
import { createToleranceMap } from './outlines/borderTolerance';
import { fitBorders } from './outlines/fitBorders';
import { assemblePage } from './page/assemblePage';
import { createRegionShapes } from './page/regionShapes';
import { buildRegionGraph } from './regions/regionGraph';
import { draftRegions, selectRegions, tidyRegions } from './regions/segmentation';
import { assertRegionCount } from './rejection';

/** Awaited between stages with the fraction of the work that is done. Rejecting abandons the conversion. */
export type StageListener = (fraction: number) => Promise<void>;

/**
 * Converts opaque RGBA pixels, `GRID_SIZE` a side, to a colouring page. Rejects with `PhotoRejectedError` if they give
 * no clear shapes. docs/photo-conversion.md describes the stages.
 */
export async function convertPixels(rgbaPixels: Uint8Array, onStageEnd?: StageListener): Promise<ColouringPage> {
  const analysis = analysePhoto(createColourGrid(rgbaPixels));
  await onStageEnd?.(0.35);

  const draft = draftRegions(analysis);
  await onStageEnd?.(0.6);

  const grid = selectRegions(tidyRegions(draft, analysis), analysis);
  await onStageEnd?.(0.75);

  const borders = fitBorders(traceBorders(grid), createToleranceMap(analysis));
  const ink = drawInk(borders, analysis);
  await onStageEnd?.(0.9);

  const graph = buildRegionGraph(grid, analysis);
  const shapes = createRegionShapes(graph, borders, ink);
  assertRegionCount(shapes.length);
  return assemblePage({ shapes, ink, graph, analysis });
}
