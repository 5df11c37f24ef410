import { drawBackground } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto, buildLabelGrid } from '../../../../test/photo/grids';

import { isHalo } from './halos';
import { buildRegionGraph } from './regionGraph';

async function isBandHalo(bandColour: string, blurRadius: number): Promise<boolean> {
  const analysis = await analyseDrawnPhoto(`${drawBackground('white')}
    <filter id="lens"><feGaussianBlur stdDeviation="${blurRadius}"/></filter>
    <g filter="url(#lens)"><rect width="132" height="256" fill="${bandColour}"/><rect width="125" height="256"/></g>`);
  return isHalo(
    buildRegionGraph(
      buildLabelGrid(256, (x) => Number(x > 125) + Number(x > 132)),
      analysis,
    ).nodes[1],
  );
}

it('recognises the blur between black and white', async () => {
  expect(await isBandHalo('grey', 4)).toBe(true);
});

it('accepts a stripe with sharp edges', async () => {
  expect(await isBandHalo('grey', 0.1)).toBe(false);
});

it('accepts a blurred stripe of a third colour', async () => {
  expect(await isBandHalo('red', 2)).toBe(false);
});
