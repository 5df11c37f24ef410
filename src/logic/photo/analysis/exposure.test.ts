import { drawBackground, drawDiscs } from '../../../../test/photo/drawnPhotos';
import { renderColourGrid } from '../../../../test/photo/grids';

import { assertUsableExposure, getLightnessGain, measureExposure, type Exposure } from './exposure';

const BLUE_GRADIENT = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#3A7BD5"/><stop offset="1" stop-color="#CFE8FF"/></linearGradient>${drawBackground('url(#sky)')}`;

async function measureDiscs(background: string, opacity: number): Promise<Exposure> {
  return measureExposure(
    await renderColourGrid(`${drawBackground(background)}<g opacity="${opacity}">${drawDiscs()}</g>`),
  );
}

it('refuses a photo whose highlights are almost black', async () => {
  const exposure = await measureDiscs('black', 0.1);

  expect(() => assertUsableExposure(exposure)).toThrow('highlightLightness must be at least 15');
});

it('refuses a photo of almost one colour', async () => {
  const exposure = await measureDiscs('grey', 0.04);

  expect(() => assertUsableExposure(exposure)).toThrow('colourSpread must be at least 4');
});

it('refuses a smooth gradient', async () => {
  const exposure = measureExposure(await renderColourGrid(BLUE_GRADIENT));

  expect(() => assertUsableExposure(exposure)).toThrow('edgeContrast must be at least 4');
});

it('accepts a pale photo with clear shapes', async () => {
  const exposure = await measureDiscs('white', 0.25);

  expect(() => assertUsableExposure(exposure)).not.toThrow();
});

it('stretches the lightness of a pale photo', async () => {
  expect(getLightnessGain(await measureDiscs('white', 0.25))).toBeGreaterThan(3);
});

it('leaves the lightness of a contrasty photo alone', async () => {
  expect(getLightnessGain(await measureDiscs('black', 1))).toBe(1);
});
