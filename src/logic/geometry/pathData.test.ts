import { flattenPathData } from '../../../test/flattenPathData';

import { encodePathData, parsePathData } from './pathData';

describe('parsePathData', () => {
  it('returns no subpaths for empty text', () => {
    expect(parsePathData('')).toEqual([]);
  });

  it('rejects invalid text', () => {
    expect(() => parsePathData('M0 0C1 2')).toThrow('pathData is invalid');
  });
});

describe('flattenPathData', () => {
  it('does not repeat the first vertex of a closed subpath', () => {
    expect(flattenPathData('M0 0h10v10z')).toEqual([
      [
        { x: 0, y: 0 },
        { x: 10, y: 0 },
        { x: 10, y: 10 },
      ],
    ]);
  });

  it('follows an arc', () => {
    const [points] = flattenPathData('M-100 0A100 100 0 0 1 100 0');

    expect(new Set(points.map(({ x, y }) => Math.round(Math.hypot(x, y))))).toEqual(new Set([100]));
  });
});

describe('encodePathData', () => {
  it('writes lines and curves as relative commands', () => {
    expect(encodePathData(parsePathData('M10 10L20 5Q30 5 30 15C30 20 20 25 10 10Z'))).toBe(
      'M10 10l10-5q10 0 10 10c0 5-10 10-20-5z',
    );
  });

  it('does not accumulate rounding error', () => {
    expect(encodePathData(parsePathData('M0 0H1.04H2.08H3.12'))).toBe('M0 0l1 0l1.1 0l1 0');
  });

  it('omits a curve that rounds to a point', () => {
    expect(encodePathData(parsePathData('M0 0H0.01H5'))).toBe('M0 0l5 0');
  });
});
