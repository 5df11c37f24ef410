import { getNumberSizePt, getOutlineWidthPt } from './pageMetrics';

const POINTS_PER_UNIT_ON_PHONE = 0.366;

it('draws outlines 2 pt wide at zoom 1', () => {
  expect(getOutlineWidthPt(1)).toBe(2);
});

it('draws outlines at most 5 pt wide at zoom 6', () => {
  expect(getOutlineWidthPt(6)).toBeLessThanOrEqual(5);
});

it('draws the number of the smallest region at 11 pt or more from zoom 2', () => {
  expect(getNumberSizePt(10, 2 * POINTS_PER_UNIT_ON_PHONE)).toBeGreaterThanOrEqual(11);
});

it('limits a number to 22 pt', () => {
  expect(getNumberSizePt(200, 6 * POINTS_PER_UNIT_ON_PHONE)).toBe(22);
});
