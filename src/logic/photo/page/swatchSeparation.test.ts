import fc from 'fast-check';

import { convertHexToLab, convertLabToHex, getChroma, getDeltaE, type Lab } from '../../colour/lab';

import { separateSwatches } from './swatchSeparation';

function separateColours(colours: string[]): Lab[] {
  return separateSwatches(colours.map((colour, index) => ({ colour: convertHexToLab(colour), weight: 100 ** -index })));
}

function getSmallestGap(swatches: Lab[]): number {
  return Math.min(
    ...swatches.flatMap((first, index) => swatches.slice(index + 1).map((second) => getDeltaE(first, second))),
  );
}

it('returns 8 swatches at least ΔE 10 apart for any colours', () => {
  const colourArbitrary = fc
    .integer({ min: 0, max: 0xffffff })
    .map((value) => `#${value.toString(16).padStart(6, '0')}`);

  fc.assert(
    fc.property(fc.array(colourArbitrary, { minLength: 1, maxLength: 8 }), (colours) => {
      const swatches = separateColours(colours);

      expect(swatches).toHaveLength(8);
      expect(getSmallestGap(swatches)).toBeGreaterThanOrEqual(10);
    }),
    { seed: 1 },
  );
});

it('keeps the swatches of a black-and-white photo grey', () => {
  const swatches = separateColours(['#404040', '#484848', '#505050', '#C0C0C0', '#C8C8C8']);

  expect(Math.max(...swatches.map(getChroma))).toBeLessThan(1);
});

it('moves the colour of the smaller area', () => {
  expect(convertLabToHex(separateColours(['#808080', '#888888'])[0])).toBe('#808080');
});
