import { encodePathData, flattenSubpath } from '../../geometry/pathData';

import { createSmoothPath, createSymmetricShape, joinIntoShape } from './paths';
import { getRadialPlacements } from './patterns';

describe('createSmoothPath', () => {
  it('draws a circle through four points of one', () => {
    const path = createSmoothPath(getRadialPlacements({ count: 4, radius: 100 }), { isClosed: true });

    expect(new Set(flattenSubpath(path).map(({ x, y }) => Math.round(Math.hypot(x, y))))).toEqual(new Set([100]));
  });
});

describe('joinIntoShape', () => {
  it('connects the ends with straight lines', () => {
    expect(encodePathData([joinIntoShape('M0 0H10', 'M10 5H0')])).toBe('M0 0l10 0l0 5l-10 0l0-5z');
  });
});

describe('createSymmetricShape', () => {
  it('completes a diamond from its left half', () => {
    expect(encodePathData([createSymmetricShape('M0 0L-5 5L0 10')])).toBe('M0 0l-5 5l5 5l5-5l-5-5z');
  });
});
