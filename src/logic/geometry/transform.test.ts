import { roundToGrid } from './pathData';
import { composeTransforms, createTransform } from './transform';

describe('createTransform', () => {
  it('mirrors and scales, then rotates, then moves', () => {
    const transform = createTransform({ x: 100, y: 100, scale: 2, rotation: 90, isMirrored: true });

    expect(roundToGrid(transform({ x: 10, y: 0 }))).toEqual({ x: 100, y: 80 });
  });
});

describe('composeTransforms', () => {
  it('applies the inner transform first', () => {
    const transform = composeTransforms(createTransform({ scale: 2 }), createTransform({ x: 5 }));

    expect(transform({ x: 1, y: 1 })).toEqual({ x: 12, y: 2 });
  });
});
