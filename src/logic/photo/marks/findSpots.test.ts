import { drawBackground } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto } from '../../../../test/photo/grids';

import type { Spot } from './spots';

const EYE = '<circle cx="128" cy="120" r="6" fill="#080604"/>';

async function findSpotsOnCoat(svgElements: string, coatColour = '#D9B98A'): Promise<Spot[]> {
  const coat = `${drawBackground('#4E8F45')}<circle cx="128" cy="122" r="90" fill="${coatColour}"/>`;
  return (await analyseDrawnPhoto(coat + svgElements)).spots;
}

it.each(['#F4EFE6', '#B07A45', '#40342C'])('finds a single eye on a coat of colour %s', async (coatColour) => {
  const spots = await findSpotsOnCoat(EYE, coatColour);

  expect(spots.map(({ x, y }) => [x, y].map(Math.round))).toEqual([[128, 120]]);
});

it('leaves the streak at the corner of an eye out of its spot', async () => {
  const [spot] = await findSpotsOnCoat(`${EYE}<path d="M130 120h14" stroke="#080604" stroke-width="2"/>`);

  expect(spot.radiusX).toBeLessThan(9);
});

it('leaves a dark line to the borders and detail lines', async () => {
  const mouth = '<path d="M100 150q28 20 56 0" fill="none" stroke="#201410" stroke-width="3"/>';

  expect(await findSpotsOnCoat(mouth)).toEqual([]);
});

it('leaves a large dark patch to be coloured', async () => {
  expect(await findSpotsOnCoat('<circle cx="128" cy="120" r="40" fill="#201410"/>')).toEqual([]);
});

it('ignores a spot that is out of focus', async () => {
  const blurredEye = `<filter id="blur" x="-2" y="-2" width="5" height="5"><feGaussianBlur stdDeviation="6"/></filter>
    <g filter="url(#blur)">${EYE}</g>`;

  expect(await findSpotsOnCoat(blurredEye)).toEqual([]);
});

it('ignores a spot in a corner of the background', async () => {
  expect(await findSpotsOnCoat('<circle cx="20" cy="236" r="6"/>')).toEqual([]);
});

it('ignores a branching shadow', async () => {
  expect(await findSpotsOnCoat('<path d="M108 120h40M128 100v40" stroke="#080604" stroke-width="5"/>')).toEqual([]);
});

it('ignores a spot of saturated colour', async () => {
  expect(await findSpotsOnCoat('<circle cx="128" cy="120" r="6" fill="#700010"/>')).toEqual([]);
});

it('ignores a field of spots', async () => {
  const seeds = [68, 88, 108, 128, 148, 168, 188].map((x) => `<circle cx="${x}" cy="120" r="4"/>`).join('');

  expect(await findSpotsOnCoat(seeds)).toEqual([]);
});

describe('two unequal spots side by side', () => {
  const eyes = '<circle cx="105" cy="100" r="5"/><ellipse cx="150" cy="100" rx="8" ry="5"/>';

  async function countHighlights(svgElements: string): Promise<number> {
    return (await findSpotsOnCoat(svgElements)).filter(({ highlight }) => highlight).length;
  }

  it('get catchlights above a nose', async () => {
    expect(await countHighlights(`${eyes}<circle cx="128" cy="135" r="11"/>`)).toBe(2);
  });

  it('make the spot below them a nose', async () => {
    const spots = await findSpotsOnCoat(`${eyes}<circle cx="128" cy="135" r="11"/>`);

    expect(spots.map(({ isNose }) => isNose)).toEqual([false, false, true]);
  });

  it('stay matte without a nose', async () => {
    expect(await countHighlights(eyes)).toBe(0);
  });
});
