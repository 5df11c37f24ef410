import { flattenPathData } from '../../../../test/flattenPathData';
import { drawCat, drawPortrait } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto, buildLabelGrid, getLabelAt } from '../../../../test/photo/grids';

import { getCellsInRing, getFaceOutlines, paintFaceRegions } from './faceRegions';

const HALVES = buildLabelGrid(256, (x) => Number(x > 128));

it('lists the cells of a ring that are inside the photo', () => {
  expect(getCellsInRing(flattenPathData('M-5-5H3V2H-5Z')[0], 12)).toEqual([13, 14, 15, 25, 26, 27]);
});

it('makes a face one region', async () => {
  const grid = paintFaceRegions(HALVES, getFaceOutlines(await analyseDrawnPhoto(drawPortrait())));

  expect([100, 156].map((x) => getLabelAt(grid, x, 125))).toEqual([2, 2]);
});

it('gives a cat a region for each iris and one for its nose', async () => {
  const grid = paintFaceRegions(HALVES, getFaceOutlines(await analyseDrawnPhoto(drawCat())));

  expect([getLabelAt(grid, 62, 100), getLabelAt(grid, 194, 100), getLabelAt(grid, 128, 178)]).toEqual([2, 3, 4]);
});
