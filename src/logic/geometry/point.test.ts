import { getAngle, getDistanceToSegment, getPolarPoint } from './point';

const ORIGIN = { x: 0, y: 0 };

describe('getPolarPoint', () => {
  it('points down at 90 degrees', () => {
    expect(getPolarPoint(ORIGIN, 90, 10).y).toBe(10);
  });
});

describe('getAngle', () => {
  it('returns -90 for a point straight above', () => {
    expect(getAngle(ORIGIN, { x: 0, y: -5 })).toBe(-90);
  });
});

describe('getDistanceToSegment', () => {
  it('measures perpendicularly beside the segment', () => {
    expect(getDistanceToSegment({ x: 5, y: 3 }, ORIGIN, { x: 10, y: 0 })).toBe(3);
  });

  it('measures to the end beyond the segment', () => {
    expect(getDistanceToSegment({ x: 13, y: 4 }, ORIGIN, { x: 10, y: 0 })).toBe(5);
  });

  it('accepts a segment of length 0', () => {
    expect(getDistanceToSegment({ x: 3, y: 4 }, ORIGIN, ORIGIN)).toBe(5);
  });
});
