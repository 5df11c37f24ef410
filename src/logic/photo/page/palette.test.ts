import { range } from 'es-toolkit';

import { convertHexToLab, convertLabToHex, getDeltaE } from '../../colour/lab';

import { choosePalette, type PhotoPalette, type RegionColours } from './palette';

function buildRegion(colour: string, sampleCount = 100): RegionColours {
  return { samples: range(sampleCount).map(() => convertHexToLab(colour)), importance: 1 };
}

function getSwatchError({ colours, colourIndices }: PhotoPalette, regionIndex: number, expected: string): number {
  return getDeltaE(convertHexToLab(colours[colourIndices[regionIndex]]), convertHexToLab(expected));
}

it('keeps a small vivid accent among many large greens', () => {
  const greens = range(20).map((step) =>
    buildRegion(convertLabToHex({ lightness: 15 + 4 * step, a: -25, b: 10 + 15 * (step % 3) })),
  );

  expect(getSwatchError(choosePalette([buildRegion('#E0457B', 3), ...greens]), 0, '#E0457B')).toBeLessThan(8);
});

it('is not muddied by a shadow inside a region', () => {
  const region = {
    samples: [...buildRegion('#F0F0F0', 80).samples, ...buildRegion('#000000', 20).samples],
    importance: 1,
  };

  expect(getSwatchError(choosePalette([region]), 0, '#F0F0F0')).toBeLessThan(3);
});

it('orders the swatches from light to dark', () => {
  const { colourIndices } = choosePalette([buildRegion('#000000'), buildRegion('#FFFFFF')]);

  expect(colourIndices).toEqual([7, 0]);
});
