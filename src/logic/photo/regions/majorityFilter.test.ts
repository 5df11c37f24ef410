import { drawBackground, drawDiscs } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto, buildLabelGrid, getLabelAt } from '../../../../test/photo/grids';
import { convertHexToLab } from '../../colour/lab';

import { applyMajorityFilter } from './majorityFilter';

const GREY = convertHexToLab('#808080');
/** Two halves, with a spike 2 cells high that reaches 6 cells into the right one. */
const SPIKED_GRID = buildLabelGrid(256, (x, y) => Number(x > (Math.abs(y - 20) < 1 ? 134 : 128)));

it('removes a spike that follows no contour', async () => {
  const analysis = await analyseDrawnPhoto(drawBackground('#808080') + drawDiscs());

  expect(getLabelAt(applyMajorityFilter(SPIKED_GRID, [GREY, GREY], analysis), 132, 20)).toBe(1);
});

it('keeps a spike that follows a contour', async () => {
  const analysis = await analyseDrawnPhoto(drawBackground('#808080') + drawDiscs());
  analysis.contourSupport.fill(1);

  expect(getLabelAt(applyMajorityFilter(SPIKED_GRID, [GREY, GREY], analysis), 132, 20)).toBe(0);
});
