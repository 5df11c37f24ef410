import { drawBackground } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto, buildLabelGrid } from '../../../../test/photo/grids';
import { flattenSubpath, parsePathData } from '../../geometry/pathData';
import { isPointInPolygon, type Ring } from '../../geometry/polygon';
import { traceBorders } from '../outlines/borders';
import { fitBorders } from '../outlines/fitBorders';
import { createRegionShapes } from '../page/regionShapes';
import { buildRegionGraph } from '../regions/regionGraph';

import { drawBoldBorders } from './boldBorders';

/** Faint edges at x = 64 and x = 192, and a strong one at x = 128. */
const STRIPES = `${drawBackground('#F0E0D0')}<path d="M64 0h64v256H64Z" fill="#E0D0C0"/>
  <path d="M128 0h64v256h-64Z" fill="#305080"/><path d="M192 0h64v256h-64Z" fill="#406090"/>`;

async function drawRibbons(markPathData = ''): Promise<Ring[]> {
  const analysis = await analyseDrawnPhoto(STRIPES);
  const grid = buildLabelGrid(256, (x) => Math.floor(x / 64));
  const borders = fitBorders(traceBorders(grid), () => 1);
  const graph = buildRegionGraph(grid, analysis);
  const ink = { solidMarks: parsePathData(markPathData), detailLines: [] };
  const shapes = createRegionShapes(graph, borders, ink);
  return drawBoldBorders({ borders, shapes, ink, graph, analysis }).map((ribbon) => flattenSubpath(ribbon));
}

it('thickens a strong border', async () => {
  expect(isPointInPolygon({ x: 129, y: 128 }, await drawRibbons())).toBe(true);
});

it('leaves a faint border at its normal width', async () => {
  expect(isPointInPolygon({ x: 65, y: 128 }, await drawRibbons())).toBe(false);
});

it('stops at a solid mark', async () => {
  expect(isPointInPolygon({ x: 128, y: 128 }, await drawRibbons('M124 124h8v8h-8Z'))).toBe(false);
});

it('does not resume inside a large solid mark', async () => {
  expect(isPointInPolygon({ x: 128, y: 128 }, await drawRibbons('M108 108h40v40h-40Z'))).toBe(false);
});
