import { range } from 'es-toolkit';

import { drawBackground, drawDiscs } from '../../../../test/photo/drawnPhotos';
import { analyseDrawnPhoto, formatLabelGrid, getLabelAt, parseLabelGrid } from '../../../../test/photo/grids';
import { UNASSIGNED_LABEL } from '../grid';

import { findSeeds, floodFromSeeds } from './watershed';

it('makes two regions meet at the strongest gradient rather than halfway', () => {
  const seeds = parseLabelGrid(range(7).map(() => '0.....1'));
  const magnitudes = new Float32Array(81).map((_, index) => [0, 0, 1, 1, 1, 20, 9, 0, 0][index % 9]);

  expect(formatLabelGrid(floodFromSeeds(seeds, magnitudes))[3]).toBe('0000011');
});

it('leaves the blended cells of an edge out of the seeds', async () => {
  const { clusters, gradientMagnitudes } = await analyseDrawnPhoto(drawBackground('white') + drawDiscs());

  expect(getLabelAt(findSeeds(clusters, gradientMagnitudes), 58, 58)).toBe(UNASSIGNED_LABEL);
});
