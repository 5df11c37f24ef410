import { drawBackground } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto, buildLabelGrid } from '../../../../test/photo/grids';
import type { PhotoAnalysis } from '../analysis/analysePhoto';

import { mergeIntoNeighbour, mergeWeakBorders } from './merging';
import { buildRegionGraph, getSurvivor, getSurvivors, type RegionGraph } from './regionGraph';

/**
 * Eight upright bands of 32 cells over a photo that is red, then a slightly lighter red from 64, then blue from
 * 128.
 */
async function buildBands(): Promise<{ graph: RegionGraph; analysis: PhotoAnalysis }> {
  const analysis = await analyseDrawnPhoto(
    `${drawBackground('#2050C0')}<rect width="128" height="256" fill="#E05050"/><rect width="64" height="256" fill="#C03030"/>`,
  );
  return {
    graph: buildRegionGraph(
      buildLabelGrid(256, (x) => Math.floor(x / 32)),
      analysis,
    ),
    analysis,
  };
}

function getWidths(graph: RegionGraph): number[] {
  return getSurvivors(graph).map(({ area }) => Math.round(area / 256));
}

it('removes the borders that follow no edge', async () => {
  const { graph, analysis } = await buildBands();

  mergeWeakBorders(graph, analysis, { minImportance: 24, minRegionCount: 1, maxRegionCount: 120 });

  expect(getWidths(graph)).toEqual([64, 64, 128]);
});

it('gives up the weakest real edge to meet maxRegionCount', async () => {
  const { graph, analysis } = await buildBands();

  mergeWeakBorders(graph, analysis, { minImportance: 24, minRegionCount: 1, maxRegionCount: 2 });

  expect(getWidths(graph)).toEqual([128, 128]);
});

it('stops at minRegionCount', async () => {
  const { graph, analysis } = await buildBands();

  mergeWeakBorders(graph, analysis, { minImportance: 24, minRegionCount: 6, maxRegionCount: 120 });

  expect(getSurvivors(graph)).toHaveLength(6);
});

it('keeps the borders of a protected region', async () => {
  const { graph, analysis } = await buildBands();
  graph.nodes[7].isProtected = true;

  mergeWeakBorders(graph, analysis, { minImportance: 24, minRegionCount: 1, maxRegionCount: 120 });

  expect(getWidths(graph)).toEqual([64, 64, 96, 32]);
});

it('merges a region into the neighbour of the nearest colour', async () => {
  const { nodes } = (await buildBands()).graph;

  mergeIntoNeighbour(nodes[4]);

  expect(nodes.indexOf(getSurvivor(nodes[4]))).toBe(5);
});
