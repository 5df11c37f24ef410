import { enhanceSwatch } from './swatchEnhancement';

it('saturates a muted colour', () => {
  expect(enhanceSwatch({ lightness: 50, a: 0, b: 15 }).b).toBeCloseTo(18);
});

it('keeps the chroma of a vivid colour', () => {
  expect(enhanceSwatch({ lightness: 50, a: 60, b: 0 }).a).toBe(60);
});

it('lightens a colour that would hide the outlines', () => {
  expect(enhanceSwatch({ lightness: 15, a: 5, b: -5 }).lightness).toBe(23);
});

it('keeps a black sky black', () => {
  expect(enhanceSwatch({ lightness: 3, a: 0, b: 0 }).lightness).toBe(3);
});
