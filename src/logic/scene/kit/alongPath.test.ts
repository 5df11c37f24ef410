import { encodePathData, flattenSubpath, roundToGrid } from '../../geometry/pathData';
import { getBounds, getPolygonArea } from '../../geometry/polygon';

import { createDashes, createRibbon, createScallops, measurePath } from './alongPath';

describe('measurePath', () => {
  it('finds a point by its fraction of the length', () => {
    expect(roundToGrid(measurePath('M0 0H30V70').getPoint(0.5))).toEqual({ x: 30, y: 20 });
  });

  it('offsets to the right of the direction of travel', () => {
    expect(roundToGrid(measurePath('M0 0H100').getPoint(0.5, 10))).toEqual({ x: 50, y: 10 });
  });
});

describe('createRibbon', () => {
  it('tapers a straight spine to a triangle', () => {
    expect(getPolygonArea([flattenSubpath(createRibbon('M0 0H100', [40, 0]))])).toBeCloseTo(2000);
  });
});

describe('createScallops', () => {
  it('rises by its height above a line drawn rightwards', () => {
    expect(getBounds(flattenSubpath(createScallops('M0 0H120', { width: 40, height: 15 }))).top).toBeCloseTo(-15, 0);
  });
});

describe('createDashes', () => {
  it('centres the dashes along the path', () => {
    expect(encodePathData(createDashes('M0 0H40', { dashLength: 10, gapLength: 10 }))).toBe('M5 0l10 0M25 0l10 0');
  });
});
