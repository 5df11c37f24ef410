import { drawBackground } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto, buildLabelGrid, getLabelAt } from '../../../../test/photo/grids';

import { buildRegionGraph, convertGraphToGrid, mergeNode, type RegionGraph } from './regionGraph';

/** Three upright bands, 64, 64 and 128 cells wide, over a photo whose left half is black. */
async function buildBandGraph(): Promise<RegionGraph> {
  const analysis = await analyseDrawnPhoto(`${drawBackground('white')}<rect width="128" height="256"/>`);
  return buildRegionGraph(
    buildLabelGrid(256, (x) => Math.min(Math.floor(x / 64), 2)),
    analysis,
  );
}

it('measures the area of each region', async () => {
  expect((await buildBandGraph()).nodes.map(({ area }) => Math.round(area))).toEqual([16_384, 16_384, 32_768]);
});

it('leaves the frame out of a perimeter', async () => {
  expect((await buildBandGraph()).nodes.map(({ perimeter }) => perimeter)).toEqual([256, 512, 256]);
});

it('passes the neighbours of a merged region to its target', async () => {
  const [left, middle, right] = (await buildBandGraph()).nodes;

  mergeNode(middle, left);

  expect(right.edges.get(left)?.length).toBe(256);
});

it('weights the colour of a merged region by area', async () => {
  const [, middle, right] = (await buildBandGraph()).nodes;

  mergeNode(middle, right);

  expect(right.colour.lightness).toBeCloseTo(66.7, 0);
});

it('renumbers the regions that survive', async () => {
  const graph = await buildBandGraph();

  mergeNode(graph.nodes[0], graph.nodes[1]);

  expect([10, 100, 200].map((x) => getLabelAt(convertGraphToGrid(graph), x, 0))).toEqual([0, 0, 1]);
});

it('joins the adjacent runs of merged regions', async () => {
  const graph = await buildBandGraph();

  mergeNode(graph.nodes[0], graph.nodes[1]);

  expect(convertGraphToGrid(graph).runs[0]).toEqual({ startIndex: 259, endIndex: 387, label: 0 });
});
