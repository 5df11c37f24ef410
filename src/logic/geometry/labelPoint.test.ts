import { flattenPathData } from '../../../test/flattenPathData';

import { findLabel } from './labelPoint';

const SQUARE = flattenPathData('M0 0H100V100H0Z');

describe('findLabel', () => {
  it('finds the centre of a square', () => {
    expect(findLabel(SQUARE)).toEqual({ labelPoint: { x: 50, y: 50 }, inscribedRadius: 50 });
  });

  it('moves to the wider side of a detail line', () => {
    const { labelPoint } = findLabel(SQUARE, { detailLines: flattenPathData('M20 0V50V100'), precision: 0.1 });

    expect(labelPoint.x).toBeCloseTo(60, 0);
  });

  it('stays outside a solid mark', () => {
    const { labelPoint } = findLabel(SQUARE, { solidMarks: flattenPathData('M1 1H80V99H1Z'), precision: 0.1 });

    expect(labelPoint.x).toBeCloseTo(90, 0);
  });

  it('returns radius 0 for a ring with no area', () => {
    expect(findLabel(flattenPathData('M0 0H100Z')).inscribedRadius).toBe(0);
  });
});
