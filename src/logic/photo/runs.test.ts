import { parseLabelGrid } from '../../../test/photo/grids';

import { findRuns, forEachBorderSide } from './runs';

it('visits each cell side between two labels once', () => {
  const grid = parseLabelGrid(['000', '010', '000']);
  const sides: number[][] = [];

  forEachBorderSide(findRuns(grid), grid.stride, (firstCell, secondCell) => sides.push([firstCell, secondCell]));

  expect(sides).toEqual([
    [11, 12],
    [12, 13],
    [7, 12],
    [12, 17],
  ]);
});
