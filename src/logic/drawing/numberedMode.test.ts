import { buildGridLineArt, TEST_COLOURS } from '../../../test/builders';

import { getHighlightedRegions, getNumberedRegions } from './numberedMode';

describe('getNumberedRegions', () => {
  const { regions } = buildGridLineArt(3, 1);

  it('omits a region that has its matching colour', () => {
    expect(getNumberedRegions(regions, { 1: TEST_COLOURS[1] }, TEST_COLOURS).map(({ index }) => index)).toEqual([0, 2]);
  });

  it('keeps a region that has another colour', () => {
    expect(getNumberedRegions(regions, { 1: TEST_COLOURS[5] }, TEST_COLOURS).map(({ index }) => index)).toEqual([
      0, 1, 2,
    ]);
  });
});

describe('getHighlightedRegions', () => {
  it('returns only the unfilled regions of the selected number', () => {
    const { regions } = buildGridLineArt();

    expect(getHighlightedRegions(regions, { 9: TEST_COLOURS[5] }, 1).map(({ index }) => index)).toEqual([1, 17]);
  });
});
