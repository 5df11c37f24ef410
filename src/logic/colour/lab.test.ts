import fc from 'fast-check';

import { convertHexToLab, convertLabToHex, getDeltaE, interpolateLab } from './lab';

describe('convertHexToLab', () => {
  it.each([
    ['#000000', 0, 0, 0],
    ['#FFFFFF', 100, 0, 0],
    ['#FF0000', 53.24, 80.09, 67.2],
    ['#0000FF', 32.3, 79.19, -107.86],
  ])('converts %s to its reference value', (colour, lightness, a, b) => {
    expect(getDeltaE(convertHexToLab(colour), { lightness, a, b })).toBeLessThan(0.1);
  });
});

describe('convertLabToHex', () => {
  it('inverts convertHexToLab to within an invisible difference', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 0xffffff }), (value) => {
        const colour = convertHexToLab(`#${value.toString(16).padStart(6, '0')}`);

        expect(getDeltaE(convertHexToLab(convertLabToHex(colour)), colour)).toBeLessThan(0.5);
      }),
      { seed: 1 },
    );
  });

  it('clips a colour outside the sRGB gamut', () => {
    expect(convertLabToHex({ lightness: 54, a: 110, b: 100 })).toBe('#FF0000');
  });
});

it('measures ΔE as the Euclidean distance', () => {
  expect(getDeltaE({ lightness: 50, a: 0, b: 0 }, { lightness: 52, a: 3, b: -6 })).toBe(7);
});

it('interpolates each channel', () => {
  const colour = interpolateLab({ lightness: 0, a: 0, b: 40 }, { lightness: 100, a: -20, b: 0 }, 0.25);

  expect(colour).toEqual({ lightness: 25, a: -5, b: 30 });
});
