import { drawBackground } from '../../../../test/photo/drawnPhotos';
import { renderColourGrid } from '../../../../test/photo/grids';
import { createSummedAreaTable } from '../summedArea';

import { findDarkSpots, type DarkSpot } from './darkSpots';

async function findDrawnSpots(svgElements: string): Promise<DarkSpot[]> {
  const colours = await renderColourGrid(drawBackground('#D8C8A8') + svgElements);
  return findDarkSpots(colours, createSummedAreaTable(colours.lightness, colours.stride));
}

it('fits an ellipse to a dark spot', async () => {
  const spots = await findDrawnSpots('<ellipse cx="100" cy="80" rx="7" ry="13"/>');

  const errors = spots.flatMap(({ x, y, radiusX, radiusY }) => [x - 100, y - 80, radiusX - 7, radiusY - 13]);

  expect(spots).toHaveLength(1);
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(2.5);
});

it('ignores the edge of a large dark area', async () => {
  expect(await findDrawnSpots('<rect width="128" height="256"/>')).toEqual([]);
});
