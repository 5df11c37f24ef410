import { drawBackground, drawDiscs } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto, buildLabelGrid } from '../../../../test/photo/grids';
import { parsePathData } from '../../geometry/pathData';
import type { Ink } from '../ink/drawInk';
import { traceBorders } from '../outlines/borders';
import { fitBorders } from '../outlines/fitBorders';
import { buildRegionGraph } from '../regions/regionGraph';

import { createRegionShapes, type RegionShape } from './regionShapes';

/** Returns the shapes, narrowest first, of a page with a strip of `stripWidth` cells down its left side. */
async function createStripShapes(stripWidth: number, ink: Partial<Ink> = {}): Promise<RegionShape[]> {
  const grid = buildLabelGrid(256, (x) => Number(x > stripWidth));
  const graph = buildRegionGraph(grid, await analyseDrawnPhoto(drawBackground('white') + drawDiscs()));
  return createRegionShapes(
    graph,
    fitBorders(traceBorders(grid), () => 1),
    { solidMarks: [], featureLines: [], detailLines: [], ...ink },
  );
}

it('keeps a region with an inscribed radius of 11.7 units', async () => {
  expect(await createStripShapes(6)).toHaveLength(2);
});

it('merges a region with an inscribed radius of 9.8 units', async () => {
  expect(await createStripShapes(5)).toHaveLength(1);
});

it('drops a detail line that leaves no room for the label', async () => {
  const shapes = await createStripShapes(8, { detailLines: parsePathData('M4 1V255') });

  expect(shapes.map(({ detailLines }) => detailLines)).toEqual([[], []]);
});

it('puts the label beside a solid mark that is wider than the space around it', async () => {
  const [strip] = await createStripShapes(60, { solidMarks: parsePathData('M1 1H48V255H1Z') });

  expect(Math.abs(strip.labelPoint.x - 54)).toBeLessThan(4);
});
