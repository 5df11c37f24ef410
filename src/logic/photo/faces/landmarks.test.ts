import { round } from 'es-toolkit';

import { drawPortrait } from '../../../../test/photo/drawnPhotos';
import { renderColourGrid } from '../../../../test/photo/grids';

import { createFacePatch } from './facePatch';
import { findLandmarks, type Landmarks } from './landmarks';

const FACE = { leftEye: { x: 105, y: 103 }, rightEye: { x: 151, y: 103 } };

async function findPortraitLandmarks(mouth: 'open' | 'closed'): Promise<Landmarks> {
  return findLandmarks(createFacePatch(FACE, await renderColourGrid(drawPortrait({ mouth }))));
}

it('finds the height of the nose', async () => {
  expect((await findPortraitLandmarks('closed')).nose.y).toBeCloseTo(0.66, 1);
});

it('follows the curve of a smile', async () => {
  const { mouth } = await findPortraitLandmarks('closed');

  expect([mouth.y, mouth.rise].map((value) => round(value, 1))).toEqual([1.1, 0.1]);
});

it('finds one line for closed lips', async () => {
  expect((await findPortraitLandmarks('closed')).oppositeLip).toBeNull();
});

it('finds both lips around teeth', async () => {
  const { mouth, oppositeLip } = await findPortraitLandmarks('open');

  expect(oppositeLip && Math.abs(oppositeLip.y - mouth.y)).toBeCloseTo(0.24, 1);
});
