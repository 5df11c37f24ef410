import { range, uniq } from 'es-toolkit';

import { flattenPathData } from '../../../test/flattenPathData';
import { findLineArtViolations } from '../../../test/lineArtInvariants';
import {
  addNoise,
  drawBackground,
  drawCat,
  drawDiscs,
  drawPortrait,
  drawPuppy,
  drawRandomShapes,
  renderPhoto,
} from '../../../test/photo/drawnPhotos';
import { parseLineArt, serialiseLineArt } from '../drawing/regionSvg';
import { getDistanceToRing } from '../geometry/polygon';

import { convertPixels } from './pipeline';

const LIMITS = { minRegionCount: 10, minInscribedRadius: 10 };
const DISCS = drawBackground('#F5F0E6') + drawDiscs();

async function convertDrawing(svgElements: string) {
  return convertPixels(await renderPhoto(svgElements));
}

/** Adds enough regions for a plain drawing to convert. */
const TILES = range(12)
  .map((index) => `<rect x="${22 * index}" width="22" height="24" fill="${index % 2 ? '#E0E8F0' : '#4070C0'}"/>`)
  .join('');

describe('a page', () => {
  it('has one region for each shape and one for the background', async () => {
    const { lineArt } = await convertDrawing(DISCS);

    expect(lineArt.regions).toHaveLength(13);
  });

  it('has no detail line where a border already runs', async () => {
    const { lineArt } = await convertDrawing(DISCS);

    expect(lineArt.detailPathD).toBe('');
  });

  it('gives shapes of one colour the same number', async () => {
    const { lineArt } = await convertDrawing(DISCS);

    expect(uniq(lineArt.regions.map((region) => region.suggestedColourIndex))).toHaveLength(5);
  });

  it('leaves out a shape of under 0.1 % of the photo', async () => {
    const { lineArt } = await convertDrawing(`${DISCS}<circle cx="128" cy="20" r="4" fill="black"/>`);

    expect(lineArt.regions).toHaveLength(13);
  });

  it('is the same each time for the same photo', async () => {
    expect(await convertDrawing(drawPortrait())).toEqual(await convertDrawing(drawPortrait()));
  });

  it('survives being stored as a region SVG', async () => {
    const { lineArt } = await convertDrawing(drawPortrait());

    expect(parseLineArt(serialiseLineArt(lineArt))).toEqual(lineArt);
  });

  it.each([
    ['a portrait', drawPortrait({ mouth: 'open' })],
    ['a puppy', drawPuppy() + TILES],
    ['a cat', drawCat() + TILES],
  ])('of %s keeps every label clear of ink', async (_name, svgElements) => {
    const { lineArt } = await convertDrawing(svgElements);
    const marks = flattenPathData(lineArt.solidPathD);

    const clearances = lineArt.regions.flatMap(({ labelPoint }) =>
      marks.map((mark) => getDistanceToRing(labelPoint, mark)),
    );

    expect(marks).not.toEqual([]);
    expect(Math.min(...clearances)).toBeGreaterThanOrEqual(10);
  });
});

describe('the regions partition the page and are large enough to tap', () => {
  it.each([20, 45, 100, 300, 1000])('for %i random shapes', async (shapeCount) => {
    const { lineArt } = await convertDrawing(drawRandomShapes(shapeCount, shapeCount));

    expect(findLineArtViolations(lineArt, LIMITS)).toEqual([]);
  });

  it('for pure noise', async () => {
    const { lineArt } = await convertPixels(addNoise(await renderPhoto(drawBackground('grey')), 128));

    expect(findLineArtViolations(lineArt, LIMITS)).toEqual([]);
  });

  it('for a chequerboard of more than 120 squares', async () => {
    const squares = range(128).map(
      (index) =>
        `<rect x="${32 * (index % 8) + 16 * ((index >> 3) % 2)}" y="${16 * (index >> 3)}" width="16" height="16"/>`,
    );

    const { lineArt } = await convertDrawing(drawBackground('white') + squares.join(''));

    expect(findLineArtViolations(lineArt, LIMITS)).toEqual([]);
  });
});

it('refuses a photo with fewer than 10 shapes', async () => {
  const conversion = convertDrawing(`${drawBackground('white')}<circle cx="128" cy="128" r="60" fill="red"/>`);

  await expect(conversion).rejects.toMatchObject({ reason: 'too_few_regions' });
});
