import {
  convertBoundsToRing,
  doBoundsOverlap,
  getBounds,
  getDistanceToRing,
  getPolygonArea,
  getSignedArea,
  isPointInPolygon,
} from './polygon';

const SQUARE = convertBoundsToRing({ left: 0, top: 0, right: 10, bottom: 10 });
const HOLE = convertBoundsToRing({ left: 4, top: 4, right: 6, bottom: 6 });

describe('getSignedArea', () => {
  it('is positive for a clockwise ring', () => {
    expect(getSignedArea(SQUARE)).toBe(100);
  });

  it('is negative for an anticlockwise ring', () => {
    expect(getSignedArea([...SQUARE].reverse())).toBe(-100);
  });

  it('is 0 for an empty ring', () => {
    expect(getSignedArea([])).toBe(0);
  });
});

describe('getPolygonArea', () => {
  it('subtracts holes', () => {
    expect(getPolygonArea([SQUARE, HOLE])).toBe(96);
  });
});

describe('isPointInPolygon', () => {
  it('includes a point between the outer ring and a hole', () => {
    expect(isPointInPolygon({ x: 2, y: 5 }, [SQUARE, HOLE])).toBe(true);
  });

  it('excludes a point in a hole', () => {
    expect(isPointInPolygon({ x: 5, y: 5 }, [SQUARE, HOLE])).toBe(false);
  });
});

describe('getDistanceToRing', () => {
  it('includes the closing edge', () => {
    expect(getDistanceToRing({ x: 1, y: 5 }, SQUARE)).toBe(1);
  });
});

describe('getBounds', () => {
  it('overlaps nothing for no points', () => {
    expect(doBoundsOverlap(getBounds([]), getBounds(SQUARE))).toBe(false);
  });
});
