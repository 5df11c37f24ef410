import { addNoise, drawBackground, renderPhoto } from '../../../../test/photo/drawnPhotos';
import { getDistance } from '../../geometry/point';
import { getBounds } from '../../geometry/polygon';
import { createColourGrid, getCellCentre, getCellIndex } from '../grid';

import { findContours, mapContourSupport, type Contour } from './contours';
import { measureGradient } from './gradient';

const DISC = `${drawBackground('#CCCCCC')}<circle cx="128" cy="128" r="60" fill="#444444"/>`;

async function findDiscContours(noiseAmplitude: number): Promise<Contour[]> {
  const pixels = addNoise(await renderPhoto(DISC), noiseAmplitude);
  return findContours(measureGradient(createColourGrid(pixels), 1));
}

it('follows the edge of a disc all the way round', async () => {
  const [{ cells }] = await findDiscContours(0);

  const { left, top, right, bottom } = getBounds(cells.map((index) => getCellCentre(index, 258)));

  expect(Math.min(right - left, bottom - top)).toBeGreaterThanOrEqual(119);
});

it('gives no contour in noise a high prominence', async () => {
  const prominentCells = (await findDiscContours(20))
    .filter(({ prominence }) => prominence > 8)
    .flatMap(({ cells }) => cells);

  const offsets = prominentCells.map((index) =>
    Math.abs(getDistance(getCellCentre(index, 258), { x: 128, y: 128 }) - 60),
  );

  expect(offsets.length).toBeGreaterThan(300);
  expect(Math.max(...offsets)).toBeLessThan(3);
});

it('supports a border on a contour and not away from it', async () => {
  const support = mapContourSupport(await findDiscContours(0), 258);

  expect([68, 75].map((y) => support[getCellIndex({ x: 128, y }, 258)])).toEqual([1, 0]);
});
