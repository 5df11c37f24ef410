import { drawBackground } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto } from '../../../../test/photo/grids';

import type { DarkMark } from './darkMarks';

const EYE = '<circle cx="128" cy="120" r="6" fill="#080604"/>';

async function findMarksOnCoat(svgElements: string, coatColour = '#D9B98A'): Promise<DarkMark[]> {
  const coat = `${drawBackground('#4E8F45')}<circle cx="128" cy="122" r="90" fill="${coatColour}"/>`;
  return (await analyseDrawnPhoto(coat + svgElements)).darkMarks;
}

it.each(['#F4EFE6', '#B07A45', '#40342C'])('finds a single eye on a coat of colour %s', async (coatColour) => {
  const marks = await findMarksOnCoat(EYE, coatColour);

  expect(marks.map(({ spot }) => spot && [spot.x, spot.y].map(Math.round))).toEqual([[128, 120]]);
});

it('leaves the streak at the corner of an eye out of its spot', async () => {
  const [{ spot }] = await findMarksOnCoat(`${EYE}<path d="M130 120h14" stroke="#080604" stroke-width="2"/>`);

  expect(spot?.radiusX).toBeLessThan(9);
});

it('keeps a mouth line as a mark that is not a spot', async () => {
  const mouth = '<path d="M100 150q28 20 56 0" fill="none" stroke="#201410" stroke-width="3"/>';

  expect(await findMarksOnCoat(mouth)).toMatchObject([{ spot: null }]);
});

it('leaves a large dark patch to be coloured', async () => {
  expect(await findMarksOnCoat('<circle cx="128" cy="120" r="40" fill="#201410"/>')).toEqual([]);
});

it('ignores a spot that is out of focus', async () => {
  const blurredEye = `<filter id="blur" x="-2" y="-2" width="5" height="5"><feGaussianBlur stdDeviation="6"/></filter>
    <g filter="url(#blur)">${EYE}</g>`;

  expect(await findMarksOnCoat(blurredEye)).toEqual([]);
});

it('ignores a spot in a corner of the background', async () => {
  expect(await findMarksOnCoat('<circle cx="20" cy="236" r="6"/>')).toEqual([]);
});

describe('two unequal spots side by side', () => {
  const eyes = '<circle cx="105" cy="100" r="5"/><ellipse cx="150" cy="100" rx="8" ry="5"/>';

  async function countHighlights(svgElements: string): Promise<number> {
    return (await findMarksOnCoat(svgElements)).filter(({ spot }) => spot?.highlight).length;
  }

  it('get catchlights above a nose', async () => {
    expect(await countHighlights(`${eyes}<circle cx="128" cy="135" r="11"/>`)).toBe(2);
  });

  it('stay matte among many spots', async () => {
    const windows = [80, 112, 144, 176].map((x) => `<circle cx="${x}" cy="165" r="5"/>`).join('');

    expect(await countHighlights(`${eyes}<circle cx="128" cy="135" r="11"/>${windows}`)).toBe(0);
  });

  it('stay matte without a nose', async () => {
    expect(await countHighlights(eyes)).toBe(0);
  });
});
