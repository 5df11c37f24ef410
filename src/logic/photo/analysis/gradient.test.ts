import { drawBackground } from '../../../../test/photo/drawnPhotos';
import { renderColourGrid } from '../../../../test/photo/grids';
import { getCellIndex } from '../grid';

import { measureGradient } from './gradient';

it('finds an edge between two colours of equal lightness', async () => {
  const colours = await renderColourGrid(`${drawBackground('#C06060')}<rect width="128" height="256" fill="#3F9050"/>`);

  const { magnitudes, stride } = measureGradient(colours, 1);

  expect(magnitudes[getCellIndex({ x: 128, y: 50 }, stride)]).toBeGreaterThan(50);
});

it('finds no edge along the frame', async () => {
  const { magnitudes } = measureGradient(await renderColourGrid(drawBackground('#C06060')), 1);

  expect(new Set(magnitudes)).toEqual(new Set([0]));
});
