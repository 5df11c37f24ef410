import { MAX_REGION_COUNT } from '../../../types/lineArt';
import type { PhotoAnalysis } from '../analysis/analysePhoto';
import { getCellsInEllipse, scaleEllipse } from '../ellipse';
import { GRID_SIZE } from '../grid';
import { CORE_SCALE } from '../marks/spots';
import { assertRegionCount } from '../rejection';
import type { RunGrid } from '../runs';

import { flattenCatFace } from './catRegions';
import { findFaceNodes, getFaceOutlines, paintFaceRegions } from './faceRegions';
import { isHalo } from './halos';
import { applyMajorityFilter } from './majorityFilter';
import { mergeRegionsWhere, mergeWeakBorders, type MergeLimits } from './merging';
import { removeNarrowParts } from './narrowParts';
import { buildRegionGraph, convertGraphToGrid, getSurvivors, type RegionGraph } from './regionGraph';
import { flattenSpotSurrounds } from './spotSurrounds';
import { findSeeds, floodFromSeeds } from './watershed';

/** Lenient, because tidying the shapes removes regions too. */
const DRAFT_LIMITS: MergeLimits = { minImportance: 7, minRegionCount: 60, maxRegionCount: 200 };
/** `minRegionCount` leaves room for regions that turn out too thin once their outlines are smoothed. */
const FINAL_LIMITS: MergeLimits = { minImportance: 13, minRegionCount: 20, maxRegionCount: MAX_REGION_COUNT };
/** A little over 0.1 % of the page, because smoothing shrinks a small region. */
const MIN_AREA_CELLS = 0.0013 * GRID_SIZE ** 2;

/** Splits the photo into hundreds of pieces along its edges, and merges them into rough regions. */
export function draftRegions(analysis: PhotoAnalysis): RegionGraph {
  const seeds = findSeeds(analysis.clusters, analysis.gradientMagnitudes);
  assertRegionCount(seeds.labelCount);

  const graph = buildRegionGraph(floodFromSeeds(seeds, analysis.gradientMagnitudes), analysis);
  mergeWeakBorders(graph, analysis, DRAFT_LIMITS);
  return graph;
}

/** Rounds ragged borders, removes narrow parts, and clears the areas where faces and spots will be drawn. */
export function tidyRegions(draft: RegionGraph, analysis: PhotoAnalysis): RunGrid {
  const regionColours = getSurvivors(draft).map(({ colour }) => colour);
  const roundedGrid = applyMajorityFilter(convertGraphToGrid(draft), regionColours, analysis);
  const { spots, cat } = analysis;
  const flattenedGrid = flattenSpotSurrounds(
    cat ? flattenCatFace(roundedGrid, cat) : roundedGrid,
    regionColours,
    spots,
  );
  const inkedCells = spots.flatMap((spot) => getCellsInEllipse(scaleEllipse(spot, CORE_SCALE), draft.stride));
  const grid = removeNarrowParts(paintFaceRegions(flattenedGrid, getFaceOutlines(analysis)), inkedCells);
  assertRegionCount(grid.labelCount);
  return grid;
}

/** Merges tidied regions until all are large and important enough, and there are at most `MAX_REGION_COUNT`. */
export function selectRegions(grid: RunGrid, analysis: PhotoAnalysis): RunGrid {
  const graph = buildRegionGraph(grid, analysis);
  for (const node of findFaceNodes(graph, getFaceOutlines(analysis))) {
    node.isProtected = true;
  }
  mergeRegionsWhere(graph, (node) => node.area < MIN_AREA_CELLS || (!node.isProtected && isHalo(node)));
  mergeWeakBorders(graph, analysis, FINAL_LIMITS);
  return convertGraphToGrid(graph);
}
