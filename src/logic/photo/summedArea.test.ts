import { createSummedAreaTable, getBoxMean, sampleBoxMeans } from './summedArea';

const STRIDE = 7;
const COLUMN_TABLE = createSummedAreaTable(
  new Float32Array(STRIDE * STRIDE).map((_, index) => index % STRIDE),
  STRIDE,
);

it('averages the cells around a point', () => {
  expect(getBoxMean(COLUMN_TABLE, { x: 2.5, y: 2.5 }, 1)).toBe(3);
});

it('clips a box to the photo', () => {
  expect(getBoxMean(COLUMN_TABLE, { x: 0.5, y: 0.5 }, 1)).toBe(1.5);
});

it('samples the boxes that lie inside the photo', () => {
  expect([...sampleBoxMeans(COLUMN_TABLE, 1, 2).means]).toEqual([2, 4, 2, 4]);
});
