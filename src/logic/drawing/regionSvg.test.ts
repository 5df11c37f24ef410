import sharp from 'sharp';

import { buildGridLineArt } from '../../../test/builders';
import type { Point } from '../../types/geometry';

import { parseLineArt, serialiseLineArt } from './regionSvg';

const lineArt = { ...buildGridLineArt(2, 2), detailPathD: 'M100 100l200 0l0 200', solidPathD: 'M600 600h50v50h-50z' };
const svgText = serialiseLineArt(lineArt);

async function renderPixel({ x, y }: Point): Promise<string> {
  const pixel = sharp(Buffer.from(svgText)).extract({ left: x, top: y, width: 1, height: 1 });
  const channels = await pixel.removeAlpha().raw().toBuffer();
  return `#${channels.toString('hex').toUpperCase()}`;
}

describe('serialiseLineArt', () => {
  it.each([
    ['a region', { x: 750, y: 250 }, '#FFFDF9'],
    ['an outline', { x: 500, y: 250 }, '#2B2230'],
    ['a detail line', { x: 200, y: 100 }, '#2B2230'],
    ['the area inside a bent detail line', { x: 280, y: 120 }, '#FFFDF9'],
    ['a solid mark', { x: 625, y: 625 }, '#2B2230'],
  ])('gives %s its colour in an independent SVG renderer', async (_name, point, expectedColour) => {
    expect(await renderPixel(point)).toBe(expectedColour);
  });
});

describe('parseLineArt', () => {
  it('restores serialised line art', () => {
    expect(parseLineArt(svgText)).toEqual(lineArt);
  });

  it('restores empty detail layers', () => {
    expect(parseLineArt(serialiseLineArt(buildGridLineArt()))).toMatchObject({ detailPathD: '', solidPathD: '' });
  });

  it.each([`Fox's "tail"`, '"/><script>&amp;</script>', 'ends with d=', 'Moon 🌙', 'قمر'])(
    'restores the region name %s',
    (name) => {
      const namedLineArt = { ...lineArt, regions: [{ ...lineArt.regions[0], name }] };

      expect(parseLineArt(serialiseLineArt(namedLineArt)).regions[0].name).toBe(name);
    },
  );

  it('rejects a file truncated at any length', () => {
    for (let length = 0; length < svgText.length; length++) {
      expect(() => parseLineArt(svgText.slice(0, length))).toThrow();
    }
  });

  it('rejects XML that is not SVG', () => {
    expect(() => parseLineArt('<html/>')).toThrow('The root element must be svg, received html');
  });

  it.each([
    ['a removed region', /<path data-index="3".*/, '', 'data-region-count is 4, but the SVG has 3 regions'],
    ['regions out of order', 'data-index="1"', 'data-index="2"', 'data-index must be 1, received 2'],
    ['a colour index outside the palette', 'data-colour-index="1"', 'data-colour-index="8"', 'received 8'],
    ['a label point that is not a number', 'data-label-x="250"', 'data-label-x="left"', 'NaN'],
    ['a missing name', 'aria-label="Cell 0"', '', 'aria-label'],
    ['text in path data', 'h500', 'oops', 'The path data of region 0 is missing or invalid'],
    ['a removed layer', /<path id="solids".*/, '', 'The path data of layer solids is missing or invalid'],
  ])('rejects %s', (_name, pattern, replacement, expectedMessage) => {
    expect(() => parseLineArt(svgText.replace(pattern, replacement))).toThrow(expectedMessage);
  });
});
