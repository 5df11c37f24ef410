import { listRegionNames } from '../../../../test/drawParts';

import { createDividers, getGridPoints, getRadialPlacements } from './patterns';

describe('getRadialPlacements', () => {
  it('turns each copy outwards, starting from the top', () => {
    expect(getRadialPlacements({ count: 4, radius: 10 }).map(({ rotation }) => rotation)).toEqual([0, 90, 180, 270]);
  });
});

describe('getGridPoints', () => {
  it('shifts every other staggered row by half a space', () => {
    const points = getGridPoints({ left: 0, top: 0, right: 10, bottom: 10 }, { spacingX: 10, isStaggered: true });

    expect(points.map(({ x }) => x)).toEqual([0, 10, 5]);
  });
});

describe('createDividers', () => {
  const dividedBox = { pathData: 'M300 300H700V700H300Z', parts: [createDividers('M500 0V1000', 0.5)] };

  it('divides its parent from the given density', () => {
    expect(listRegionNames([dividedBox], { density: 0.5 })).toHaveLength(3);
  });

  it('leaves its parent whole below that density', () => {
    expect(listRegionNames([dividedBox], { density: 0.4 })).toHaveLength(2);
  });
});
