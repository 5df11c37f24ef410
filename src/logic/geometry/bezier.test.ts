import { getBezierPoint, getChordCount, getSweptArea, sliceBezier } from './bezier';

const ARCH = [
  { x: 0, y: 0 },
  { x: 0, y: -40 },
  { x: 80, y: -40 },
  { x: 80, y: 0 },
];

describe('getBezierPoint', () => {
  it('returns the apex of an arch at time 0.5', () => {
    expect(getBezierPoint(ARCH, 0.5)).toEqual({ x: 40, y: -30 });
  });
});

describe('getChordCount', () => {
  it('needs one chord for a line', () => {
    expect(getChordCount([ARCH[0], ARCH[3]], 0.1)).toBe(1);
  });

  it('ignores rounding error in a curve that exactly meets the tolerance', () => {
    const curve = [
      { x: 946.6, y: 672.5 },
      { x: 973.3, y: 674.9 },
      { x: 1000, y: 677.7 },
    ];

    expect(getChordCount(curve, 0.1)).toBe(1);
  });
});

describe('sliceBezier', () => {
  it('returns the control points of the second half', () => {
    expect(sliceBezier(ARCH, 0.5, 1)).toEqual([
      { x: 40, y: -30 },
      { x: 60, y: -30 },
      { x: 80, y: -20 },
      { x: 80, y: 0 },
    ]);
  });
});

describe('getSweptArea', () => {
  it('measures a cubic arch exactly', () => {
    expect(getSweptArea(ARCH)).toBe(1920);
  });

  it('measures a parabola as two thirds of its control triangle', () => {
    expect(
      getSweptArea([
        { x: 0, y: 0 },
        { x: 30, y: -30 },
        { x: 60, y: 0 },
      ]),
    ).toBe(600);
  });
});
