import { drawBackground, drawRandomShapes } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto } from '../../../../test/photo/grids';
import type { Point } from '../../../types/geometry';
import { getCellIndex } from '../grid';

const BLOCK = `${drawBackground('#8899BB')}<rect x="64" y="64" width="64" height="128" fill="#CC5533"/>`;

async function getSalienceRatio(svgElements: string, first: Point, second: Point): Promise<number> {
  const { getSalience, colours } = await analyseDrawnPhoto(svgElements);
  return getSalience(getCellIndex(first, colours.stride)) / getSalience(getCellIndex(second, colours.stride));
}

it('rates a colour that is absent from the margins above one that fills them', async () => {
  expect(await getSalienceRatio(BLOCK, { x: 108, y: 128 }, { x: 148, y: 128 })).toBeGreaterThan(1.5);
});

it('rates the centre above a corner of the same colour', async () => {
  expect(await getSalienceRatio(BLOCK, { x: 148, y: 128 }, { x: 250, y: 250 })).toBeGreaterThan(2);
});

it('rates a sharp area above a blurred one', async () => {
  const shapes = drawRandomShapes(1, 1000);
  const halfBlurred = `<filter id="blur"><feGaussianBlur stdDeviation="8"/></filter>
    <g filter="url(#blur)">${shapes}</g><svg width="128" height="256">${shapes}</svg>`;

  expect(await getSalienceRatio(halfBlurred, { x: 84, y: 128 }, { x: 172, y: 128 })).toBeGreaterThan(1.5);
});
