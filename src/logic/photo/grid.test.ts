import { createColourGrid, getCellCentre, getCellIndex, getNearestCellIndex } from './grid';

it('repeats the nearest pixel in the frame', () => {
  const [black, white] = [
    [0, 0, 0, 255],
    [255, 255, 255, 255],
  ];

  const { lightness } = createColourGrid(Uint8Array.from([white, black, black, black].flat()));

  expect(Array.from(lightness, (value) => Number(value > 50)).join('')).toBe('1100110000000000');
});

it('finds the cell that contains a point', () => {
  expect(getCellCentre(getCellIndex({ x: 3.9, y: 0.1 }, 10), 10)).toEqual({ x: 3.5, y: 0.5 });
});

it('finds the nearest photo cell to a point outside the photo', () => {
  expect(getCellCentre(getNearestCellIndex({ x: -5, y: 99 }, 10), 10)).toEqual({ x: 0.5, y: 7.5 });
});
