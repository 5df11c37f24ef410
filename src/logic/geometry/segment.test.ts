import { findCrossingFraction } from './segment';

const LEVEL_SEGMENT = { start: { x: 0, y: 0 }, end: { x: 8, y: 0 } };

describe('findCrossingFraction', () => {
  it('returns the fraction of the first segment', () => {
    expect(findCrossingFraction(LEVEL_SEGMENT, { start: { x: 2, y: -1 }, end: { x: 2, y: 1 } })).toBe(0.25);
  });

  it('returns null for segments that share an end', () => {
    expect(findCrossingFraction(LEVEL_SEGMENT, { start: { x: 8, y: 0 }, end: { x: 2, y: 5 } })).toBeNull();
  });
});
